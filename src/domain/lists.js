import { z } from 'zod';

import { sortByKey } from './collections.js';
import { sortByPosition } from './ordering.js';
import { cleanText, createTextSchema, MAX_LIST_NAME_LENGTH } from './text.js';

export const listNameSchema = createTextSchema('Name', MAX_LIST_NAME_LENGTH).min(1, 'Enter a name');

const normalizeSpacing = (name) => cleanText(name).replace(/\s+/g, ' ').trim();

/** Two names are duplicates when their keys are equal. */
const getNameKey = (name) => normalizeSpacing(name).normalize('NFC').toLowerCase();

/** The rules of the list form. `otherLists` are the live lists except the one being renamed. */
export function createListFormSchema(otherLists) {
  const usedKeys = new Set(otherLists.map((list) => getNameKey(list.name)));
  return z.object({
    name: z
      .string()
      .overwrite(normalizeSpacing)
      .pipe(listNameSchema)
      .refine((name) => !usedKeys.has(getNameKey(name)), 'Name already used'),
  });
}

/**
 * Maps list id to a unique display name. Sync can deliver two lists with one name; the suffix is
 * assigned in id order, so it is the same on every device and survives a reorder.
 */
function assignDisplayNames(listRows) {
  const storedKeys = new Set(listRows.map((list) => getNameKey(list.name)));
  const assignedKeys = new Set();
  const displayNames = new Map();
  for (const { id, name } of sortByKey(listRows, (list) => list.id)) {
    const isTaken = (candidate) =>
      assignedKeys.has(getNameKey(candidate)) ||
      (candidate !== name && storedKeys.has(getNameKey(candidate)));
    let displayName = name;
    for (let suffix = 2; isTaken(displayName); suffix += 1) displayName = `${name} (${suffix})`;
    assignedKeys.add(getNameKey(displayName));
    displayNames.set(id, displayName);
  }
  return displayNames;
}

/** Joins live list rows and item rows into ordered `{ id, name, displayName, recipeIds }`. */
export function buildLists(listRows, itemRows) {
  const displayNames = assignDisplayNames(listRows);
  const itemsByListId = new Map(listRows.map((list) => [list.id, []]));
  for (const item of itemRows) itemsByListId.get(item.listId)?.push(item);
  return sortByPosition(listRows, 'sortIndex').map(({ id, name }) => ({
    id,
    name,
    displayName: displayNames.get(id),
    recipeIds: sortByPosition(itemsByListId.get(id), 'position').map((item) => item.recipeId),
  }));
}
