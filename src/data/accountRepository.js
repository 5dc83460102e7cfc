// Transfers the device's rows to the account that signs in.
import { USER_TABLE_NAMES } from '../domain/userTables.js';
import { clearRatingTaps } from './ratingTapRepository.js';
import { runOnTables } from './rowRepository.js';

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
  // The user consents to uploading the visible records, which deleted notes are not.
  await connection.runAsync(
    "UPDATE journalEntries SET note = '', foldedNote = '' WHERE deleted = 1",
    [],
  );
  return runOnTables(
    connection,
    (table) => `UPDATE ${table} SET dirty = 1, rejectionMessage = NULL`,
  );
}

/**
 * Deletes the device's rows without leaving tombstones; returns the row count. With `keepSettings`,
 * the settings row stays and becomes clean, so that the first pull replaces it with the account's.
 */
export async function deleteLocalRows(connection, { keepSettings }) {
  await clearRatingTaps(connection);
  await connection.runAsync('UPDATE settings SET dirty = 0', []);
  const tables = USER_TABLE_NAMES.filter((table) => !keepSettings || table !== 'settings');
  return runOnTables(connection, (table) => `DELETE FROM ${table}`, { tables });
}
