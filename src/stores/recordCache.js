import { shallow } from 'zustand/vanilla/shallow';

import { buildLists } from '../domain/lists.js';
import { getRowKey } from '../domain/userTables.js';

const EMPTY_MARK = { favorite: false, flagged: false, likes: 0, dislikes: 0, comment: '' };

/** Keeps the identity of unchanged values, which screens and the query cache compare by. */
const reuseIfEqual = (previous, next) => (shallow(previous, next) ? previous : next);

/**
 * An in-memory copy of the committed personal rows, except the journal, from which the user
 * store's state is derived. Optimistic updates override it until their writes settle, so a
 * failed write needs no rollback.
 */
export function createRecordCache() {
  const tables = {
    inventoryItems: new Map(),
    recipeMarks: new Map(),
    recipeLists: new Map(),
    recipeListItems: new Map(),
  };
  const journalRecipeIds = new Set();
  const optimisticUpdates = new Set();
  const staleTables = new Set();
  let state = { userState: {}, marks: new Map(), lists: [], journalVersion: 0 };

  function listRows(table) {
    const rows = new Map(tables[table]);
    for (const update of optimisticUpdates) {
      if (update.table !== table) continue;
      const key = getRowKey(table, update.fields);
      rows.set(key, { ...rows.get(key), ...update.fields });
    }
    return [...rows.values()];
  }

  function deriveMarks() {
    const entries = listRows('recipeMarks').map((row) => {
      const { favorite, flagged, likes, dislikes, comment } = { ...EMPTY_MARK, ...row };
      const mark = { favorite, flagged, likes, dislikes, comment };
      return [row.recipeId, reuseIfEqual(state.marks.get(row.recipeId), mark)];
    });
    return reuseIfEqual(state.marks, new Map(entries));
  }

  function deriveUserState(marks) {
    const idsByName = {};
    if (staleTables.has('inventoryItems')) {
      const stockedItems = listRows('inventoryItems').filter((item) => item.have);
      idsByName.stockedIngredientIds = stockedItems.map((item) => item.ingredientId);
    }
    if (staleTables.has('recipeMarks')) {
      idsByName.favoriteRecipeIds = [...marks.keys()].filter((id) => marks.get(id).favorite);
      idsByName.flaggedRecipeIds = [...marks.keys()].filter((id) => marks.get(id).flagged);
    }
    if (staleTables.has('journalEntries')) idsByName.triedRecipeIds = journalRecipeIds;

    const userState = { ...state.userState };
    for (const [name, ids] of Object.entries(idsByName)) {
      userState[name] = reuseIfEqual(userState[name], new Set(ids));
    }
    return reuseIfEqual(state.userState, userState);
  }

  return {
    /** @param {import('../data/userRecords.js').RecordChange} change */
    applyChange({ isSnapshot, rowsByTable, hasEntryByRecipeId }) {
      for (const [table, rows] of Object.entries(tables)) {
        if (!rowsByTable[table]) continue;
        staleTables.add(table);
        if (isSnapshot) rows.clear();
        for (const row of rowsByTable[table]) {
          if (row.deleted) rows.delete(getRowKey(table, row));
          else rows.set(getRowKey(table, row), row);
        }
      }
      if (isSnapshot || rowsByTable.journalEntries) staleTables.add('journalEntries');
      if (isSnapshot) journalRecipeIds.clear();
      for (const [recipeId, hasEntry] of hasEntryByRecipeId) {
        if (hasEntry) journalRecipeIds.add(recipeId);
        else journalRecipeIds.delete(recipeId);
      }
    },

    /** Overrides a row with `fields`, which include its key. Returns a function that removes them. */
    addOptimisticUpdate(table, fields) {
      const update = { table, fields };
      optimisticUpdates.add(update);
      staleTables.add(table);
      return () => {
        optimisticUpdates.delete(update);
        staleTables.add(table);
      };
    },

    /** Returns `{ userState, marks, lists, journalVersion }`, recomputing only the stale parts. */
    deriveState() {
      const marks = staleTables.has('recipeMarks') ? deriveMarks() : state.marks;
      const areListsStale = staleTables.has('recipeLists') || staleTables.has('recipeListItems');
      state = {
        marks,
        userState: deriveUserState(marks),
        lists: areListsStale
          ? buildLists(listRows('recipeLists'), listRows('recipeListItems'))
          : state.lists,
        journalVersion: state.journalVersion + (staleTables.has('journalEntries') ? 1 : 0),
      };
      staleTables.clear();
      return state;
    },
  };
}
