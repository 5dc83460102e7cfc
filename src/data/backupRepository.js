import { mergeRows } from '../domain/merge.js';
import { getRowKey, USER_TABLE_NAMES } from '../domain/userTables.js';
import { markRatingTapsSent } from './ratingTapRepository.js';
import { saveLocalRows, selectRows } from './rowRepository.js';

export async function exportRows(connection) {
  const rowsByTable = {};
  for (const table of USER_TABLE_NAMES) rowsByTable[table] = await selectRows(connection, table);
  await markRatingTapsSent(connection, rowsByTable.recipeMarks);
  return rowsByTable;
}

/** Merges a backup's rows, which keep their edit times, and returns how many rows changed. */
export async function importRows(connection, rowsByTable) {
  let changedRowCount = 0;
  for (const table of USER_TABLE_NAMES) {
    const storedRows = await selectRows(connection, table);
    const storedRowsByKey = new Map(storedRows.map((row) => [getRowKey(table, row), row]));
    const changedRowsByKey = new Map();
    for (const incomingRow of rowsByTable[table]) {
      const key = getRowKey(table, incomingRow);
      const currentRow = changedRowsByKey.get(key) ?? storedRowsByKey.get(key);
      const mergedRow = mergeRows(table, currentRow, incomingRow);
      if (mergedRow !== currentRow) changedRowsByKey.set(key, mergedRow);
    }
    changedRowCount += await saveLocalRows(connection, table, [...changedRowsByKey.values()]);
  }
  return changedRowCount;
}
