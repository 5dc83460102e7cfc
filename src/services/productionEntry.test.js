import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { openDatabaseAsync } from 'expo-sqlite';

import bundledMeta from '../../assets/catalog/meta.json';
import '../../index.js';
import { openTestDatabase } from '../../testing/openTestDatabase.js';
import { runAndSettle } from '../../testing/renderApp.js';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-file-system/legacy', () => ({
  readDirectoryAsync: async () => [],
  getInfoAsync: async () => ({ exists: true, isDirectory: true, size: 0 }),
}));
jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  addNetworkStateListener: () => ({ remove: jest.fn() }),
  getNetworkStateAsync: async () => ({
    type: 'NONE',
    isConnected: false,
    isInternetReachable: false,
  }),
}));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

beforeEach(() => {
  hideSplashScreen.mockClear();
  openDatabaseAsync.mockImplementation(openTestDatabase);
});

function renderRoot() {
  const [Root] = registerRootComponent.mock.lastCall;
  render(<Root />);
}

async function waitForText(text) {
  await screen.findByText(text, {}, { timeout: 30_000 });
  await runAndSettle(() => {});
}

test('the entry keeps the splash screen up while the database opens', async () => {
  openDatabaseAsync.mockImplementation(() => new Promise(() => {}));
  await runAndSettle(renderRoot);
  expect(preventAutoHideAsync).toHaveBeenCalled();
  expect(hideSplashScreen).not.toHaveBeenCalled();
});

test('a first launch with no network lists the bundled catalog', async () => {
  renderRoot();
  await waitForText('Timeline');
  expect(screen.getByText(`${bundledMeta.recipeCount} recipes`)).toBeOnTheScreen();
});

test('a successful launch hides the splash screen', async () => {
  renderRoot();
  await waitForText('Timeline');
  expect(hideSplashScreen).toHaveBeenCalled();
});

test('a failed launch hides the splash screen', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  openDatabaseAsync.mockRejectedValue(new Error('Could not open database'));
  renderRoot();
  await waitForText('Something went wrong');
  expect(hideSplashScreen).toHaveBeenCalled();
});
