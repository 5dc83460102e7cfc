import { screen } from '@testing-library/react-native';

import {
  createScreenServices,
  enterText,
  pressButton,
  pressByRole,
  renderApp,
} from '../../../testing/renderApp.js';
import { darkTheme } from '../../theme/themes.js';

async function openSettings(overrides) {
  const services = await renderApp({ services: createScreenServices(overrides) });
  await pressButton('Settings');
  return services;
}

test('choosing Dark overrides the system appearance', async () => {
  await openSettings();
  await pressByRole('radio', 'Dark');
  expect(screen.getByText('Appearance')).toHaveStyle({ color: darkTheme.colors.text });
});

test('a damaged backup gets a message', async () => {
  const { sharing } = await openSettings();
  sharing.pickFile.mockResolvedValue({ size: 1, text: async () => '{' });
  await pressButton('Import');
  expect(screen.getByRole('alert')).toHaveTextContent(/damaged or is not a Second Pour backup/);
});

test('an oversized file is refused without being read', async () => {
  const { sharing } = await openSettings();
  const file = { size: 2e9, text: jest.fn() };
  sharing.pickFile.mockResolvedValue(file);
  await pressButton('Import');
  expect(screen.getByRole('alert')).toHaveTextContent(/too large/);
  expect(file.text).not.toHaveBeenCalled();
});

test('a full disk stops the photo download with a message', async () => {
  const { photoFiles } = await openSettings();
  photoFiles.getFreeByteCount = async () => 0;
  await pressByRole('radio', 'All photos');
  expect(screen.getByText(/out of space/)).toBeOnTheScreen();
});

test('an invalid email address is refused beside its field', async () => {
  await openSettings();
  await pressButton('Sign in');
  await enterText('Email', 'not an address');
  await pressButton('Send code');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a valid email address');
});
