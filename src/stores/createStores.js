import { createApiClient } from '../api/apiClient.js';
import { initializeDatabase } from '../data/database.js';
import { loadPreferences } from '../data/preferences.js';
import { purgeTombstones } from '../data/tombstoneRepository.js';
import { createUserRecords, readSnapshot } from '../data/userRecords.js';
import { createAccountStore } from './accountStore.js';
import { createCatalogStore } from './catalogStore.js';
import { toUserError } from './failures.js';
import { createListStateStore } from './listStateStore.js';
import { createNoticeStore } from './noticeStore.js';
import { createPhotoStore } from './photoStore.js';
import { createSettingsStore } from './settingsStore.js';
import { createUserStore } from './userStore.js';

const OPEN_FAILED_MESSAGE =
  'Second Pour could not open its records. Nothing was deleted. Check that your device has free space, then try again.';

async function loadStores(services) {
  const [database, preferences] = await Promise.all([
    services.openDatabase().then(initializeDatabase),
    loadPreferences(services.keyValueStorage),
  ]);
  const { createId, getTime } = services;
  const records = createUserRecords({ database, createId, getTime });
  const noticeStore = createNoticeStore();
  const api = createApiClient(services.apiUrl);
  const context = { services, api, database, preferences, records, noticeStore };

  const catalogStore = await createCatalogStore(context);
  const snapshot = await database.read(readSnapshot);
  const { accountStore, startAutomaticSync } = await createAccountStore({
    ...context,
    catalogStore,
  });

  const settingsStore = createSettingsStore({ ...context, snapshot });
  const { photoStore, startPhotoDownloads } = createPhotoStore({
    ...context,
    catalogStore,
    settingsStore,
  });

  /** Starts sync, photo downloads and the update check without waiting. Returns a stop function. */
  function startBackgroundWork() {
    const { checkForUpdateIfDue } = catalogStore.getState();
    const stopAutomaticSync = startAutomaticSync();
    const stopPhotoDownloads = startPhotoDownloads();
    const unsubscribeAppState = services.appState.subscribe((isActive) => {
      if (isActive) checkForUpdateIfDue().catch(console.error);
    });
    checkForUpdateIfDue().catch(console.error);
    database.write((connection) => purgeTombstones(connection, getTime())).catch(console.error);
    return () => {
      stopAutomaticSync();
      stopPhotoDownloads();
      unsubscribeAppState();
    };
  }

  return {
    startBackgroundWork,
    noticeStore,
    catalogStore,
    accountStore,
    userStore: createUserStore({ ...context, snapshot, catalogStore }),
    settingsStore,
    photoStore,
    listStateStore: createListStateStore(),
  };
}

/**
 * Opens and migrates the database, installs a newer bundled release and loads the zustand stores.
 * Uses no network. Rejects with a message for the user, and deletes nothing, if any step fails.
 */
export async function createStores(services) {
  try {
    return await loadStores(services);
  } catch (error) {
    throw toUserError(error, OPEN_FAILED_MESSAGE);
  }
}
