import { USER_TABLE_NAMES } from '../domain/userTables.js';
import { runOnTables, savePulledRows } from './rowRepository.js';
import { readSyncState, updateSyncState } from './syncStateRepository.js';

/** Marks the device's settings for upload if the first pull has none; returns the row count. */
async function queueSettingsForNewAccount(connection, response) {
  const { pullCursor } = await readSyncState(connection);
  if (pullCursor !== null || response.settings.length > 0) return 0;
  return (await connection.runAsync('UPDATE settings SET dirty = 1 WHERE dirty = 0', [])).changes;
}

/** Stores a pull response and its cursor; returns the number of changed rows. */
export async function storePull(connection, response) {
  // A reset has every row of the account, so it restores each clean row that the server still has.
  let changedRowCount = response.resetRequired
    ? await runOnTables(connection, (table) => `DELETE FROM ${table} WHERE dirty = 0`)
    : 0;
  for (const table of USER_TABLE_NAMES) {
    changedRowCount += await savePulledRows(connection, table, response[table]);
  }
  changedRowCount += await queueSettingsForNewAccount(connection, response);
  await updateSyncState(connection, { pullCursor: response.nextSince });
  return changedRowCount;
}
