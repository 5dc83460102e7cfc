import { selectRows } from './rowRepository.js';

const NO_LIMIT = -1;

/**
 * Returns live entries, newest first. An entry matches a search term `{ word, recipeIds }` when
 * its folded note contains `word` or its recipe is in `recipeIds`; it must match every term.
 */
export function queryJournalEntries(connection, { searchTerms = [], id, rating, recipeId, limit }) {
  const conditions = ['deleted = 0'];
  const params = [];
  for (const [column, value] of Object.entries({ id, rating, recipeId })) {
    if (!value) continue;
    conditions.push(`${column} = ?`);
    params.push(value);
  }
  for (const { word, recipeIds } of searchTerms) {
    conditions.push('(instr(foldedNote, ?) > 0 OR recipeId IN (SELECT value FROM json_each(?)))');
    params.push(word, JSON.stringify(recipeIds));
  }
  return selectRows(connection, 'journalEntries', {
    clauses: `WHERE ${conditions.join(' AND ')} ORDER BY occurredAt DESC, id DESC LIMIT ?`,
    params: [...params, limit ?? NO_LIMIT],
  });
}

/** Returns the ids of the recipes that have a live entry. */
export async function readJournalRecipeIds(connection) {
  const rows = await connection.getAllAsync(
    'SELECT DISTINCT recipeId FROM journalEntries WHERE deleted = 0',
    [],
  );
  return rows.map((row) => row.recipeId);
}

export async function hasJournalEntry(connection, recipeId) {
  const entries = await queryJournalEntries(connection, { recipeId, limit: 1 });
  return entries.length > 0;
}

/** Returns the first millisecond from `time` on that no entry or tombstone of the recipe has. */
export async function findUnusedEntryTime(connection, recipeId, time) {
  const rows = await connection.getAllAsync(
    'SELECT occurredAt FROM journalEntries WHERE recipeId = ? AND occurredAt >= ?',
    [recipeId, time],
  );
  const usedTimes = new Set(rows.map((row) => row.occurredAt));
  let unusedTime = time;
  while (usedTimes.has(unusedTime)) unusedTime += 1;
  return unusedTime;
}
