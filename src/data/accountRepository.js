// Operations on all of the device's rows: storing a pull, and handing the rows to an account.
import { millisecondsInDay } from 'date-fns/constants';

import { USER_TABLE_NAMES } from '../domain/userTables.js';
import { clearRatingTaps } from './ratingTapRepository.js';
import { savePulledRows } from './rowRepository.js';
import { updateSyncState } from './syncStateRepository.js';

const TOMBSTONE_RETENTION_MS = 90 * millisecondsInDay;

/** Runs `getSql(table)` on each of `tables` and returns the number of changed rows. */
async function runOnTables(connection, getSql, { tables = USER_TABLE_NAMES, params = [] } = {}) {
  let changedRowCount = 0;
  for (const table of tables) {
    changedRowCount += (await connection.runAsync(getSql(table), params)).changes;
  }
  return changedRowCount;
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
  await updateSyncState(connection, { pullCursor: response.nextSince });
  return changedRowCount;
}

/** Counts the records that the user can see; tombstones, unticked rows and settings are not. */
export async function countVisibleRecords(connection) {
  const { recordCount } = await connection.getFirstAsync(
    `SELECT (SELECT count(*) FROM inventoryItems WHERE deleted = 0 AND have)
          + (SELECT count(*) FROM recipeMarks
             WHERE deleted = 0 AND (favorite OR flagged OR likes OR dislikes OR comment <> ''))
          + (SELECT count(*) FROM recipeLists WHERE deleted = 0)
          + (SELECT count(*) FROM recipeListItems
             WHERE deleted = 0 AND listId IN (SELECT id FROM recipeLists WHERE deleted = 0))
          + (SELECT count(*) FROM journalEntries WHERE deleted = 0) AS recordCount`,
    [],
  );
  return recordCount;
}

/** Marks every row for upload to an account that has not seen it; returns the row count. */
export async function prepareRowsForMerge(connection) {
  // These undos refer to taps that the new account never had; they would cancel its own taps.
  await connection.runAsync('UPDATE recipeMarks SET likeUndoCount = 0, dislikeUndoCount = 0', []);
  return runOnTables(
    connection,
    (table) => `UPDATE ${table} SET dirty = 1, rejectionMessage = NULL`,
  );
}

/** Deletes the device's rows without leaving tombstones; returns the row count. */
export async function deleteLocalRows(connection, { keepSettings }) {
  await clearRatingTaps(connection);
  const tables = USER_TABLE_NAMES.filter((table) => !keepSettings || table !== 'settings');
  return runOnTables(connection, (table) => `DELETE FROM ${table}`, { tables });
}

/** Deletes old tombstones, except those that an account has yet to receive. */
export function purgeTombstones(connection, now) {
  return runOnTables(
    connection,
    (table) =>
      `DELETE FROM ${table} WHERE deleted = 1 AND updatedAt < ?
       AND (dirty = 0 OR (SELECT ownerUserId FROM syncState) IS NULL)`,
    { params: [now - TOMBSTONE_RETENTION_MS] },
  );
}
