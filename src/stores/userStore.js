import { createStore } from 'zustand/vanilla';

import { exportRows, importRows } from '../data/backupRepository.js';
import { setIngredientStocked } from '../data/edits/inventoryEdits.js';
import { saveJournalEntry, setJournalEntryDeleted } from '../data/edits/journalEdits.js';
import * as listEdits from '../data/edits/listEdits.js';
import * as markEdits from '../data/edits/markEdits.js';
import { queryJournalEntries } from '../data/journalRepository.js';
import { formatBackup, parseBackup } from '../domain/backup.js';
import { createJournalFormSchema } from '../domain/journal.js';
import { buildJournalSearchTerms } from '../domain/journalSearch.js';
import { parseUserInput } from '../domain/userError.js';
import { attemptSave, toUserError } from './failures.js';
import { createRecordCache } from './recordCache.js';

const IMPORT_FAILED_MESSAGE =
  'The backup could not be saved on this device. Check that it has free space. Nothing was changed.';

/**
 * The user's inventory, marks, lists and journal. An edit action resolves to a truthy value once
 * it is saved; if it is invalid or the write fails, it shows a notice and resolves to false.
 */
export function createUserStore({
  services,
  database,
  records,
  snapshot,
  catalogStore,
  noticeStore,
}) {
  const { getTime } = services;
  const journalFormSchema = createJournalFormSchema(getTime);
  const cache = createRecordCache();
  cache.applyChange(snapshot);

  const publishState = () => store.setState(cache.deriveState());

  /** Calls `edit(editor, ...args)` in a transaction. */
  const runEdit = (edit, ...args) =>
    attemptSave(noticeStore, () => records.editRows((editor) => edit(editor, ...args)));

  /** Shows `fields` on a row of `table` until `pendingSave` settles. */
  async function showOptimistically(table, fields, pendingSave) {
    const removeUpdate = cache.addOptimisticUpdate(table, fields);
    publishState();
    const result = await pendingSave;
    removeUpdate();
    publishState();
    return result;
  }

  function toggleMarkField(recipeId, field) {
    const value = !store.getState().marks.get(recipeId)?.[field];
    const pendingSave = runEdit(markEdits.saveMarkField, recipeId, field, value);
    return showOptimistically('recipeMarks', { recipeId, [field]: value }, pendingSave);
  }

  const store = createStore(() => ({
    ...cache.deriveState(),

    setIngredientStocked(ingredientId, have) {
      const pendingSave = runEdit(setIngredientStocked, ingredientId, have);
      return showOptimistically('inventoryItems', { ingredientId, have }, pendingSave);
    },

    toggleFavorite: (recipeId) => toggleMarkField(recipeId, 'favorite'),
    toggleFlag: (recipeId) => toggleMarkField(recipeId, 'flagged'),
    saveComment: (recipeId, text) =>
      attemptSave(noticeStore, () =>
        records.editRows((editor) => markEdits.saveComment(editor, recipeId, text), {
          isKeystroke: true,
        }),
      ),
    addRating: (recipeId, rating) => runEdit(markEdits.addRating, recipeId, rating, getTime()),
    undoRating: (recipeId, rating) => runEdit(markEdits.undoRating, recipeId, rating),

    createList: (name) => runEdit(listEdits.createList, name),
    renameList: (id, name) => runEdit(listEdits.renameList, id, name),
    moveList: (id, toIndex) => runEdit(listEdits.moveList, id, toIndex),
    deleteList: (id) => runEdit(listEdits.deleteList, id),
    addRecipeToList: (listId, recipeId) => runEdit(listEdits.addRecipeToList, listId, recipeId),
    removeRecipeFromList: (listId, recipeId) =>
      runEdit(listEdits.removeRecipeFromList, listId, recipeId),
    moveRecipeInList: (listId, recipeId, toIndex) =>
      runEdit(listEdits.moveRecipeInList, listId, recipeId, toIndex),

    saveJournalEntry: ({ id, ...fields }) =>
      runEdit((editor) => saveJournalEntry(editor, id, parseUserInput(journalFormSchema, fields))),
    deleteJournalEntry: (id) => runEdit(setJournalEntryDeleted, id, true),
    restoreJournalEntry: (id) => runEdit(setJournalEntryDeleted, id, false),
    readJournalEntries({ searchText = '', ...filters } = {}) {
      const searchTerms = buildJournalSearchTerms(catalogStore.getState().index, searchText);
      return database.read((connection) =>
        queryJournalEntries(connection, { ...filters, searchTerms }),
      );
    },

    exportBackup: async () => formatBackup(await database.write(exportRows), getTime()),
    async importBackup(text) {
      try {
        const rowsByTable = parseBackup(text);
        const changedRowCount = await records.writeInBulk((connection) =>
          importRows(connection, rowsByTable),
        );
        return { changedRowCount };
      } catch (error) {
        throw toUserError(error, IMPORT_FAILED_MESSAGE);
      }
    },
  }));

  records.subscribe((change) => {
    cache.applyChange(change);
    publishState();
  });
  return store;
}
