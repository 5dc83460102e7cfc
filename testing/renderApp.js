import { act, configure, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { App } from '../src/App.js';
import { createTestServices } from './createTestServices.js';
import { launchStores } from './launchStores.js';
import { buildScreenRelease } from './screenRelease.js';

configure({ asyncUtilTimeout: 30_000 });

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };

export function createScreenServices(overrides) {
  const sharing = {
    shareText: jest.fn(async () => {}),
    shareJsonFile: jest.fn(async () => {}),
    pickFile: jest.fn(),
  };
  return createTestServices({
    release: buildScreenRelease(),
    sharing,
    setNativeAppearance: jest.fn(),
    ...overrides,
  });
}

/** Launches the whole app on real SQLite. `prepare(userStore state)` first stores earlier edits. */
export async function renderApp({ services = createScreenServices(), prepare, size = PHONE } = {}) {
  Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } });
  if (prepare) await prepare((await launchStores(services)).user);
  render(<App services={services} />);
  await screen.findByText('Timeline');
  await runAndSettle(() => {});
  return services;
}

/** Runs `action`, then lets the SQLite writes and the renders that it started finish. */
export async function runAndSettle(action) {
  action();
  await act(() => new Promise((resolve) => setTimeout(resolve)));
}

export function pressByRole(role, name) {
  return runAndSettle(() => fireEvent.press(screen.getByRole(role, { name })));
}

export const pressButton = (name) => pressByRole('button', name);
export const toggleCheckbox = (name) => pressByRole('checkbox', name);
export const openView = (name) => pressByRole('tab', name);
// A bottom tab's role differs between iOS and Android.
export const openTab = (label) => runAndSettle(() => fireEvent.press(screen.getByLabelText(label)));

export function enterText(label, text) {
  return runAndSettle(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export function enterSearch(text) {
  return runAndSettle(() => fireEvent.changeText(screen.getByRole('searchbox'), text));
}

/** The title of each row with `testID`, in the order of the list's data. */
export function listRowTitles(testID = 'recipe-row') {
  const getCellIndex = (node) => (node ? (node.props.index ?? getCellIndex(node.parent)) : 0);
  return screen
    .queryAllByTestId(testID)
    .sort((first, second) => getCellIndex(first) - getCellIndex(second))
    .map((row) => within(row).getAllByText(/./)[0].props.children);
}
