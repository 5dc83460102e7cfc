import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

import { network } from './network.js';

jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
  getNetworkStateAsync: jest.fn(),
}));

const WIFI = { type: 'WIFI', isConnected: true, isInternetReachable: true };
const CELLULAR = { ...WIFI, type: 'CELLULAR' };
const OFFLINE = { type: 'NONE', isConnected: false, isInternetReachable: false };

test.each([
  [WIFI, { isConnected: true, isWifi: true }],
  [
    { ...WIFI, type: 'ETHERNET' },
    { isConnected: true, isWifi: true },
  ],
  [CELLULAR, { isConnected: true, isWifi: false }],
  [OFFLINE, { isConnected: false, isWifi: false }],
])('getState maps %j to %j', async (nativeState, expectedState) => {
  getNetworkStateAsync.mockResolvedValue(nativeState);
  expect(await network.getState()).toEqual(expectedState);
});

describe('subscribe', () => {
  let listener;
  let unsubscribe;

  beforeEach(() => {
    listener = jest.fn();
    unsubscribe = network.subscribe(listener);
  });

  function emitNativeStates(...nativeStates) {
    const [nativeListener] = addNetworkStateListener.mock.lastCall;
    for (const nativeState of nativeStates) nativeListener({ ...nativeState });
  }

  async function enterForeground(nativeState) {
    getNetworkStateAsync.mockResolvedValue(nativeState);
    const [, appStateListener] = AppState.addEventListener.mock.lastCall;
    appStateListener('active');
  }

  test('drops a repeated state', () => {
    emitNativeStates(WIFI, WIFI, WIFI);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reports a change of network type', () => {
    emitNativeStates(WIFI, CELLULAR);
    expect(listener).toHaveBeenLastCalledWith({ isConnected: true, isWifi: false });
  });

  test('reports a network that becomes reachable, as after a captive portal', () => {
    emitNativeStates({ ...WIFI, isInternetReachable: false }, WIFI);
    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('reports in the foreground a reconnection that had no event', async () => {
    emitNativeStates(OFFLINE);
    await enterForeground(WIFI);
    expect(listener).toHaveBeenLastCalledWith({ isConnected: true, isWifi: true });
  });

  test('drops a foreground read that resolves after unsubscribing', async () => {
    const pendingRead = enterForeground(WIFI);
    unsubscribe();
    await pendingRead;
    expect(listener).not.toHaveBeenCalled();
  });

  test('removes both native subscriptions on unsubscribe', () => {
    unsubscribe();
    for (const addListener of [addNetworkStateListener, AppState.addEventListener]) {
      expect(addListener.mock.results.at(-1).value.remove).toHaveBeenCalled();
    }
  });
});
