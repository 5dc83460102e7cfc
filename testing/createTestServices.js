import { randomUUID } from 'node:crypto';

import { buildRelease } from './buildRelease.js';
import { createPhotoFiles } from './createPhotoFiles.js';
import { openTestDatabase } from './openTestDatabase.js';

const TEST_RECIPES = [
  { name: 'Daiquiri', lines: ['rum', 'lime-juice', 'simple-syrup'] },
  { name: 'Negroni', baseSpirit: 'Gin', lines: ['gin', 'campari', 'sweet-vermouth'] },
  { name: 'Vieux Carré', baseSpirit: 'Whiskey', lines: ['rye', 'cognac', 'sweet-vermouth'] },
];

function createEventSource() {
  const listeners = new Set();
  return {
    emit: (value) => listeners.forEach((listener) => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

function createKeyValueStorage() {
  const items = new Map();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
  };
}

function createTokenStore() {
  let storedToken = null;
  return {
    readToken: async () => storedToken,
    writeToken: async (token) => void (storedToken = token),
    deleteToken: async () => void (storedToken = null),
  };
}

function createNetwork() {
  const { emit, subscribe } = createEventSource();
  let state = { isConnected: true, isWifi: true };
  return {
    subscribe,
    getState: async () => state,
    setState(changes) {
      state = { ...state, ...changes };
      emit(state);
    },
  };
}

function createAppState() {
  const { emit, subscribe } = createEventSource();
  return { subscribe, setActive: emit };
}

/**
 * The services of one in-memory device with `release` bundled and no server. Its storage lasts as
 * long as the returned object, so a second `createStores(services)` is a restart of the app.
 * Tests drive it with `network.setState({ isConnected })` and `appState.setActive(isActive)`.
 */
export function createTestServices({
  release = buildRelease({ recipes: TEST_RECIPES }),
  ...overrides
} = {}) {
  let pendingConnection;
  return {
    openDatabase: () => (pendingConnection ??= openTestDatabase()),
    keyValueStorage: createKeyValueStorage(),
    createId: () => randomUUID(),
    getTime: () => Date.now(),
    bundledCatalog: createBundledCatalog(release),
    tokenStore: createTokenStore(),
    network: createNetwork(),
    appState: createAppState(),
    photoFiles: createPhotoFiles(),
    ...overrides,
  };
}

export function createBundledCatalog(release) {
  return { meta: release.meta, loadRelease: () => release, thumbnails: {} };
}
