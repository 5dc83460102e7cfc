import { UserError } from '../domain/userError.js';
import { MIGRATIONS } from './migrations.js';
import { createTaskQueue } from './taskQueue.js';

const NEWER_DATABASE_MESSAGE =
  'Your records were saved by a newer version of Second Pour. Update the app to open them. Nothing was changed.';

async function migrateSchema(connection) {
  const { user_version: storedVersion } = await connection.getFirstAsync('PRAGMA user_version', []);
  if (storedVersion > MIGRATIONS.length) throw new UserError(NEWER_DATABASE_MESSAGE);

  await connection.execAsync('PRAGMA journal_mode = WAL');
  for (let version = storedVersion; version < MIGRATIONS.length; version += 1) {
    await connection.withTransactionAsync(() =>
      connection.execAsync(`${MIGRATIONS[version]} PRAGMA user_version = ${version + 1};`),
    );
  }
}

/**
 * Migrates an expo-sqlite connection and returns the only way to use it. `read` and `write` pass
 * the connection to one task at a time, because `withTransactionAsync` would otherwise capture
 * unrelated queries. `write` runs its task in a transaction.
 */
export async function initializeDatabase(connection) {
  await migrateSchema(connection);
  const enqueueTask = createTaskQueue();
  return {
    read: (task) => enqueueTask(() => task(connection)),
    write: (task) =>
      enqueueTask(async () => {
        let result;
        await connection.withTransactionAsync(async () => {
          result = await task(connection);
        });
        return result;
      }),
  };
}
