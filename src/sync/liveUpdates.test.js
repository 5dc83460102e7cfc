import { connectLiveUpdates } from './liveUpdates.js';

let sockets;
let onChange;
let disconnect;

async function failLatestSocket() {
  const socket = sockets.at(-1);
  socket.onerror({});
  socket.onclose({ code: 1006 });
  await jest.runOnlyPendingTimersAsync();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: 0 });
  jest.spyOn(Math, 'random').mockReturnValue(1);
  sockets = [];
  onChange = jest.fn();
  disconnect = connectLiveUpdates(async () => {
    sockets.push({ createdAt: Date.now() / 1000, close: jest.fn() });
    return sockets.at(-1);
  }, onChange);
  await jest.advanceTimersByTimeAsync(0);
});
afterEach(() => jest.useRealTimers().restoreAllMocks());

test('reconnects once per failure, with a delay that doubles up to 20 seconds', async () => {
  for (let count = 0; count < 7; count += 1) await failLatestSocket();
  expect(sockets.map(({ createdAt }) => createdAt)).toEqual([0, 1, 3, 7, 15, 31, 51, 71]);
});

test('an opened socket requests a sync', () => {
  sockets[0].onopen();
  expect(onChange).toHaveBeenCalledTimes(1);
});

test('an opened socket resets the reconnect delay', async () => {
  await failLatestSocket();
  sockets.at(-1).onopen();
  await failLatestSocket();
  expect(sockets.map(({ createdAt }) => createdAt)).toEqual([0, 1, 2]);
});

test('disconnecting closes the socket without reconnecting', async () => {
  disconnect();
  await failLatestSocket();
  expect(sockets).toHaveLength(1);
  expect(sockets[0].close).toHaveBeenCalled();
});
