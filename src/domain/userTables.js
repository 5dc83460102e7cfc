import { z } from 'zod';

import { UNITS } from './amounts.js';
import { noteSchema, ratingSchema } from './journal.js';
import { listNameSchema } from './lists.js';
import { commentSchema } from './marks.js';

/** A user has one settings row, so every device stores it under the same id. */
export const SETTINGS_ID = '00000000-0000-4000-8000-000000000001';

/** ISO 8601 on the wire and in backups; epoch milliseconds once parsed. */
export const timeSchema = z.iso.datetime({ offset: true }).transform((text) => Date.parse(text));

const uuidSchema = z.guid().toLowerCase();
const catalogIdSchema = z.string().min(1);
const booleanSchema = z.boolean();
const countSchema = z.int().nonnegative();

function defineTable(keyFields, ownShape) {
  const shape = { id: uuidSchema, updatedAt: timeSchema, deleted: booleanSchema, ...ownShape };
  const fields = Object.keys(shape);
  return {
    keyFields,
    fields,
    timeFields: fields.filter((field) => shape[field] === timeSchema),
    booleanFields: fields.filter((field) => shape[field] === booleanSchema),
    rowSchema: z.object(shape),
  };
}

/** The personal tables. SQLite, the wire format and backups share these table and field names. */
export const USER_TABLES = {
  inventoryItems: defineTable(['ingredientId'], {
    ingredientId: catalogIdSchema,
    have: booleanSchema,
  }),
  recipeMarks: defineTable(['recipeId'], {
    recipeId: catalogIdSchema,
    favorite: booleanSchema,
    flagged: booleanSchema,
    likes: countSchema,
    dislikes: countSchema,
    comment: commentSchema,
    favoriteUpdatedAt: timeSchema,
    flaggedUpdatedAt: timeSchema,
    commentUpdatedAt: timeSchema,
    likeUndoCount: countSchema,
    dislikeUndoCount: countSchema,
  }),
  recipeLists: defineTable(['id'], { name: listNameSchema, sortIndex: z.int() }),
  recipeListItems: defineTable(['listId', 'recipeId'], {
    listId: uuidSchema,
    recipeId: catalogIdSchema,
    position: z.int(),
  }),
  journalEntries: defineTable(['id'], {
    recipeId: catalogIdSchema,
    occurredAt: timeSchema,
    note: noteSchema,
    rating: ratingSchema,
  }),
  settings: defineTable(['id'], {
    id: uuidSchema.transform(() => SETTINGS_ID),
    unit: z.enum(UNITS),
    photoMode: z.enum(['all', 'onDemand']),
  }),
};

export const USER_TABLE_NAMES = Object.keys(USER_TABLES);

/** Builds `{ [table]: getValue(table) }` for every personal table. */
export function mapUserTables(getValue) {
  return Object.fromEntries(USER_TABLE_NAMES.map((table) => [table, getValue(table)]));
}

/** Parses `{ [table]: serialized rows }` with every table present. */
export const rowsByTableSchema = z.object(
  mapUserTables((table) => z.array(USER_TABLES[table].rowSchema)),
);

/** The row's identity within its table. Two devices can give the same record different ids. */
export function getRowKey(table, row) {
  return USER_TABLES[table].keyFields.map((field) => row[field]).join('/');
}

/** Converts a row to its wire and backup form, leaving out device-only fields. */
export function serializeRow(table, row) {
  const { fields, timeFields } = USER_TABLES[table];
  const serializedRow = {};
  for (const field of fields) serializedRow[field] = row[field];
  for (const field of timeFields) serializedRow[field] = new Date(row[field]).toISOString();
  return serializedRow;
}

export function serializeRowsByTable(rowsByTable) {
  return mapUserTables((table) =>
    (rowsByTable[table] ?? []).map((row) => serializeRow(table, row)),
  );
}
