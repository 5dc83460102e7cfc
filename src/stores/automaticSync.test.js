import { createTestServices } from '../../testing/createTestServices.js';
import { launchStores } from '../../testing/launchStores.js';
import { createApiClient } from '../api/apiClient.js';
import { updateSyncState } from '../data/syncStateRepository.js';
import { mapUserTables } from '../domain/userTables.js';

jest.mock('../api/apiClient.js');

const KEYSTROKE_INTERVAL_MS = 300;

let app;
let socket;
let pushedMarks;
let stopBackgroundWork;

const createRecordingApi = () => ({
  async pushRows({ recipeMarks = [] }) {
    pushedMarks.push(...recipeMarks);
    return { serverTime: Date.now(), rejectedRows: [] };
  },
  pullRows: async () => ({ ...mapUserTables(() => []), nextSince: null, serverTime: Date.now() }),
  getLiveUrl: () => 'ws://api.example.com/sync/live',
  fetchCatalogMeta: async () => ({ release: 1 }),
});

async function typeComment(text, afterKeystroke) {
  for (let length = 1; length <= text.length; length += 1) {
    await app.user.saveComment('negroni', text.slice(0, length));
    afterKeystroke?.();
    await jest.advanceTimersByTimeAsync(KEYSTROKE_INTERVAL_MS);
  }
}

beforeEach(async () => {
  pushedMarks = [];
  socket = { close: jest.fn() };
  createApiClient.mockImplementation(createRecordingApi);
  const { services } = await launchStores(
    createTestServices({ apiUrl: 'http://api.example.com', openLiveSocket: () => socket }),
  );
  await updateSyncState(await services.openDatabase(), {
    ownerUserId: 'user',
    signedInEmail: 'bartender@example.com',
    tokenIssuedAt: Date.now(),
  });
  app = await launchStores(services);
  jest.useFakeTimers();
  stopBackgroundWork = app.stores.startBackgroundWork();
  await app.account.syncNow();
});
afterEach(() => {
  stopBackgroundWork();
  jest.useRealTimers();
});

test('a tap is pushed at once', async () => {
  await app.user.toggleFavorite('negroni');
  await jest.advanceTimersByTimeAsync(0);
  expect(pushedMarks).toMatchObject([{ favorite: true }]);
});

test('a typed comment is pushed once, when the typing pauses', async () => {
  await typeComment('Stir');
  await jest.advanceTimersByTimeAsync(1000);
  expect(pushedMarks).toMatchObject([{ comment: 'Stir' }]);
});

test('live updates during typing wait for the same pause', async () => {
  await typeComment('Stir', socket.onmessage);
  await jest.advanceTimersByTimeAsync(1000);
  expect(pushedMarks).toMatchObject([{ comment: 'Stir' }]);
});

test('moving to the background pushes a comment without waiting for the pause', async () => {
  await typeComment('Stir');
  app.services.appState.setActive(false);
  await jest.advanceTimersByTimeAsync(0);
  expect(pushedMarks).toMatchObject([{ comment: 'Stir' }]);
});
