import { initializeDatabase } from '../data/database.js';
import { loadPreferences } from '../data/preferences.js';
import { createUserRecords, readSnapshot } from '../data/userRecords.js';
import { createCatalogStore } from './catalogStore.js';
import { toUserError } from './failures.js';
import { createNoticeStore } from './noticeStore.js';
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
  const context = { services, database, preferences, records, noticeStore };

  const catalogStore = await createCatalogStore(context);
  const snapshot = await database.read(readSnapshot);
  return {
    noticeStore,
    catalogStore,
    userStore: createUserStore({ ...context, snapshot, catalogStore }),
    settingsStore: createSettingsStore({ ...context, snapshot }),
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
