import { hasJournalEntry, readJournalRecipeIds } from './journalRepository.js';
import { readLiveRows, saveLocalRows } from './rowRepository.js';
import { readSyncState } from './syncStateRepository.js';

const IN_MEMORY_TABLE_NAMES = [
  'inventoryItems',
  'recipeMarks',
  'recipeLists',
  'recipeListItems',
  'settings',
];

/**
 * @typedef {object} RecordChange
 * @property {boolean} isSnapshot True if the change replaces all earlier state.
 * @property {boolean} [isKeystroke] True for text that is saved as it is typed.
 * @property {Record<string, object[]>} rowsByTable The changed rows. A snapshot has no journal rows.
 * @property {Map<string, boolean>} hasEntryByRecipeId For each recipe whose journal entries
 *   changed, whether it still has one.
 */

/** @returns {Promise<RecordChange>} */
export async function readSnapshot(connection) {
  const rowsByTable = {};
  for (const table of IN_MEMORY_TABLE_NAMES) {
    rowsByTable[table] = await readLiveRows(connection, table);
  }
  const recipeIds = await readJournalRecipeIds(connection);
  const hasEntryByRecipeId = new Map(recipeIds.map((recipeId) => [recipeId, true]));
  return { isSnapshot: true, rowsByTable, hasEntryByRecipeId };
}

/** Stamps and saves the rows of one edit, and collects them into a RecordChange. */
function createEditor({ connection, createId, serverTime, isKeystroke }) {
  const change = { isSnapshot: false, isKeystroke, rowsByTable: {}, hasEntryByRecipeId: new Map() };

  /** An edit is always later than the version it replaces, whatever the device's clock says. */
  const getEditTime = (storedRow) => Math.max(serverTime, (storedRow?.updatedAt ?? 0) + 1);

  /** Saves `storedRow` (null for a new row) with `fields` applied; live unless `fields.deleted`. */
  async function saveRow(table, storedRow, fields, updatedAt = getEditTime(storedRow)) {
    const row = {
      ...(storedRow ?? { id: createId() }),
      deleted: false,
      ...fields,
      updatedAt,
    };
    await saveLocalRows(connection, table, [row]);
    (change.rowsByTable[table] ??= []).push(row);
    if (table === 'journalEntries') {
      for (const recipeId of new Set([row.recipeId, (storedRow ?? row).recipeId])) {
        change.hasEntryByRecipeId.set(recipeId, await hasJournalEntry(connection, recipeId));
      }
    }
    return row;
  }

  const getChange = () => (Object.keys(change.rowsByTable).length > 0 ? change : null);
  return { connection, createId, getEditTime, saveRow, getChange };
}

/** The write path for personal rows. Listeners receive each RecordChange once it is committed. */
export function createUserRecords({ database, createId, getTime }) {
  const listeners = new Set();

  async function commitChange(task) {
    const { result, change } = await database.write(task);
    if (change) listeners.forEach((listener) => listener(change));
    return result;
  }

  return {
    /** Runs `task(editor)` in a transaction and returns its result. */
    editRows: (task, { isKeystroke = false } = {}) =>
      commitChange(async (connection) => {
        const { serverOffsetMs } = await readSyncState(connection);
        const serverTime = getTime() + serverOffsetMs;
        const editor = createEditor({ connection, createId, serverTime, isKeystroke });
        const result = await task(editor);
        return { result, change: editor.getChange() };
      }),

    /** Runs a pull or an import: `task(connection)` returns the number of rows that it changed. */
    writeInBulk: (task) =>
      commitChange(async (connection) => {
        const changedRowCount = await task(connection);
        const change = changedRowCount > 0 ? await readSnapshot(connection) : null;
        return { result: changedRowCount, change };
      }),

    subscribe(listener) {
      listeners.add(listener);
    },
  };
}
