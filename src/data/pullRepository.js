import { USER_TABLE_NAMES } from '../domain/userTables.js';
import { runOnTables, savePulledRows } from './rowRepository.js';
import { updateSyncState } from './syncStateRepository.js';

/** Stores a pull response and its cursor; returns the number of changed rows. */
export async function storePull(connection, response) {
  // A reset has every row of the account, so it restores each clean row that the server still has.
  let changedRowCount = response.resetRequired
    ? await runOnTables(connection, (table) => `DELETE FROM ${table} WHERE dirty = 0`)
    : 0;
  for (const table of USER_TABLE_NAMES) {
    changedRowCount += await savePulledRows(connection, table, response[table]);
  }
  await updateSyncState(connection, { pullCursor: response.nextSince });
  return changedRowCount;
}
