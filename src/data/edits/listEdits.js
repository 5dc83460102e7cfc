import { createListFormSchema } from '../../domain/lists.js';
import { getNextPosition, planMove } from '../../domain/ordering.js';
import { parseUserInput, UserError } from '../../domain/userError.js';
import { readLiveRow, readLiveRows, readRow, selectRows } from '../rowRepository.js';

/** Sync can delete a list while a screen still shows it. */
function assertListExists(list) {
  if (!list) throw new UserError('This list has been deleted.');
}

function readListItems(connection, listId) {
  return selectRows(connection, 'recipeListItems', {
    clauses: 'WHERE listId = ? AND deleted = 0',
    params: [listId],
  });
}

export async function createList(editor, name) {
  const lists = await readLiveRows(editor.connection, 'recipeLists');
  const list = await editor.saveRow('recipeLists', null, {
    ...parseUserInput(createListFormSchema(lists), { name }),
    sortIndex: getNextPosition(lists, 'sortIndex'),
  });
  return list.id;
}

export async function renameList(editor, id, name) {
  const lists = await readLiveRows(editor.connection, 'recipeLists');
  const list = lists.find((row) => row.id === id);
  assertListExists(list);
  const otherLists = lists.filter((row) => row !== list);
  const fields = parseUserInput(createListFormSchema(otherLists), { name });
  if (fields.name !== list.name) await editor.saveRow('recipeLists', list, fields);
}

export async function moveList(editor, id, toIndex) {
  const lists = await readLiveRows(editor.connection, 'recipeLists');
  const list = lists.find((row) => row.id === id);
  assertListExists(list);
  for (const { row, position } of planMove(lists, 'sortIndex', list, toIndex)) {
    await editor.saveRow('recipeLists', row, { sortIndex: position });
  }
}

/** The items stay, so the list is complete if a later edit from another device restores it. */
export async function deleteList(editor, id) {
  const list = await readLiveRow(editor.connection, 'recipeLists', { id });
  if (list) await editor.saveRow('recipeLists', list, { deleted: true });
}

export async function addRecipeToList(editor, listId, recipeId) {
  const { connection } = editor;
  assertListExists(await readLiveRow(connection, 'recipeLists', { id: listId }));
  const storedItem = await readRow(connection, 'recipeListItems', { listId, recipeId });
  if (storedItem && !storedItem.deleted) return;
  const position = getNextPosition(await readListItems(connection, listId), 'position');
  await editor.saveRow('recipeListItems', storedItem, { listId, recipeId, position });
}

export async function removeRecipeFromList(editor, listId, recipeId) {
  const item = await readLiveRow(editor.connection, 'recipeListItems', { listId, recipeId });
  if (item) await editor.saveRow('recipeListItems', item, { deleted: true });
}

export async function moveRecipeInList(editor, listId, recipeId, toIndex) {
  const items = await readListItems(editor.connection, listId);
  const item = items.find((row) => row.recipeId === recipeId);
  if (!item) throw new UserError('This recipe is no longer on the list.');
  for (const { row, position } of planMove(items, 'position', item, toIndex)) {
    await editor.saveRow('recipeListItems', row, { position });
  }
}
