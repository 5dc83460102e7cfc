import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';

import { enterText } from '../../../testing/renderApp.js';
import { UserError } from '../../domain/userError.js';
import { AppContext } from '../../hooks/useStores.js';
import { ThemeProvider } from '../../theme/ThemeProvider.js';
import { CodeStep } from './CodeStep.js';

const EMAIL = 'owner@example.com';

function renderCodeStep() {
  const actions = { verifyCode: jest.fn(async () => {}), requestCode: jest.fn(async () => {}) };
  render(
    <AppContext
      value={{ services: { getTime: () => Date.now() }, accountStore: createStore(() => actions) }}
    >
      <ThemeProvider>
        <CodeStep email={EMAIL} />
      </ThemeProvider>
    </AppContext>,
  );
  return actions;
}

afterEach(() => jest.useRealTimers());

test('a pasted code is verified whole', async () => {
  const { verifyCode } = renderCodeStep();
  await enterText('Code', '123456');
  expect(verifyCode).toHaveBeenCalledWith(EMAIL, '123456');
});

test('a backspace in the empty field leaves it usable', async () => {
  renderCodeStep();
  fireEvent(screen.getByLabelText('Code'), 'keyPress', { nativeEvent: { key: 'Backspace' } });
  await enterText('Code', '12');
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('12');
});

test('a refused code shows the reason', async () => {
  renderCodeStep().verifyCode.mockRejectedValue(new UserError('Code expired, send again'));
  await enterText('Code', '123456');
  expect(screen.getByRole('alert')).toHaveTextContent('Code expired, send again');
});

test('a code can be sent again after a minute', async () => {
  jest.useFakeTimers();
  const { requestCode } = renderCodeStep();
  expect(screen.getByText('Send again in 60 s')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(60_000));
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Send again' })));
  expect(requestCode).toHaveBeenCalledWith(EMAIL);
});
