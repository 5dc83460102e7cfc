import { act, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createScreenServices, pressButton, renderApp } from '../testing/renderApp.js';
import { App } from './App.js';

describe('when the database does not open', () => {
  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const services = createScreenServices();
    jest.spyOn(services, 'openDatabase').mockRejectedValueOnce(new Error('disk I/O error'));
    render(<App services={services} />);
    await screen.findByText('Something went wrong');
  });

  test('the message says that nothing was deleted', () => {
    expect(screen.getByText(/could not open its records\. Nothing was deleted/)).toBeOnTheScreen();
  });

  test('"Try again" launches the app', async () => {
    await pressButton('Try again');
    expect(await screen.findByText('4 recipes', {}, { timeout: 30_000 })).toBeOnTheScreen();
  });
});

test('a recipe link opens the recipe', async () => {
  const addListener = jest.spyOn(Linking, 'addEventListener');
  await renderApp();
  const [, openUrl] = addListener.mock.lastCall;
  await act(async () => openUrl({ url: 'secondpour://recipes/gimlet' }));
  expect(screen.getByRole('heading', { name: 'Gimlet' })).toBeOnTheScreen();
});
