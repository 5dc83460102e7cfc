import { createStores } from '../src/stores/createStores.js';
import { createTestServices } from './createTestServices.js';

/** Creates the app's stores. `user`, `settings` and the like return each store's current state. */
export async function launchStores(services = createTestServices()) {
  const stores = await createStores(services);
  return {
    services,
    stores,
    get user() {
      return stores.userStore.getState();
    },
    get settings() {
      return stores.settingsStore.getState();
    },
    get catalog() {
      return stores.catalogStore.getState();
    },
    get account() {
      return stores.accountStore.getState();
    },
    get photos() {
      return stores.photoStore.getState();
    },
    get noticeText() {
      return stores.noticeStore.getState().notice?.text ?? null;
    },
  };
}

/** Makes SQLite fail every insert into `table`, as a full disk would. Returns the undo function. */
export async function failWritesTo(services, table) {
  const connection = await services.openDatabase();
  await connection.execAsync(
    `CREATE TRIGGER failWrites BEFORE INSERT ON ${table}
     BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`,
  );
  return () => connection.execAsync('DROP TRIGGER failWrites');
}
