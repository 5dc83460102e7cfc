import { AppState } from 'react-native';
import { version as getUuidVersion } from 'uuid';

import { createDeviceServices } from './createDeviceServices.js';

describe('apiUrl', () => {
  afterEach(() => delete process.env.EXPO_PUBLIC_API_URL);

  test('is EXPO_PUBLIC_API_URL without its trailing slash', () => {
    process.env.EXPO_PUBLIC_API_URL = 'https://api.example/';
    expect(createDeviceServices().apiUrl).toBe('https://api.example');
  });

  test('is undefined without EXPO_PUBLIC_API_URL', () => {
    delete process.env.EXPO_PUBLIC_API_URL;
    expect(createDeviceServices().apiUrl).toBeUndefined();
  });
});

test('createId returns a version 4 UUID without the crypto global, which Hermes lacks', () => {
  delete globalThis.crypto;
  expect(getUuidVersion(createDeviceServices().createId())).toBe(4);
});

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('appState reports "%s" as isActive %s', (nativeState, expectedIsActive) => {
  const listener = jest.fn();
  createDeviceServices().appState.subscribe(listener);
  const [, nativeListener] = AppState.addEventListener.mock.lastCall;
  nativeListener(nativeState);
  expect(listener).toHaveBeenCalledWith(expectedIsActive);
});

test('openLiveSocket sends the token in the Authorization header', () => {
  globalThis.WebSocket = jest.fn();
  createDeviceServices().openLiveSocket('wss://api.example/sync/live', 'token-1');
  expect(WebSocket).toHaveBeenCalledWith('wss://api.example/sync/live', null, {
    headers: { Authorization: 'Bearer token-1' },
  });
});

test('no two thumbnails have the same Android resource name', () => {
  const photoKeys = Object.keys(createDeviceServices().bundledCatalog.thumbnails);
  // A release build names each drawable after its path, without the characters outside [a-z0-9_].
  const resourceNames = photoKeys.map((photoKey) => photoKey.toLowerCase().replace(/\W/g, ''));
  expect([...new Set(resourceNames)]).toEqual(resourceNames);
});
