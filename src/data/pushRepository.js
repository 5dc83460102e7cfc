// The upload side of the personal tables. A row is pending while it is dirty and not rejected.
import { USER_TABLE_NAMES, USER_TABLES } from '../domain/userTables.js';
import { markRatingTapsSent } from './ratingTapRepository.js';
import { selectRows } from './rowRepository.js';

const IS_PENDING = 'dirty = 1 AND rejectionMessage IS NULL';
const MAX_BATCH_ROW_COUNT = 1000;
// In UTF-16 code units of JSON, so at most 1.5 MB: under the server's 8 MB, and small enough to
// upload on a slow connection before the request times out.
const MAX_BATCH_LENGTH = 500_000;

/** The times that resolve conflicts. `occurredAt` is the user's own date. */
const listEditTimeFields = (table) =>
  USER_TABLES[table].timeFields.filter((field) => field !== 'occurredAt');

export async function countPendingRows(connection) {
  const counts = USER_TABLE_NAMES.map(
    (table) => `(SELECT count(*) FROM ${table} WHERE ${IS_PENDING})`,
  );
  const { rowCount } = await connection.getFirstAsync(
    `SELECT ${counts.join(' + ')} AS rowCount`,
    [],
  );
  return rowCount;
}

/** Lowers the edit times of pending rows to at most `maxTime`. */
export async function lowerEditTimes(connection, maxTime) {
  for (const table of USER_TABLE_NAMES) {
    const assignments = listEditTimeFields(table).map((field) => `${field} = min(${field}, ?1)`);
    await connection.runAsync(
      `UPDATE ${table} SET ${assignments.join(', ')} WHERE ${IS_PENDING} AND updatedAt > ?1`,
      [maxTime],
    );
  }
}

async function readBatch(connection) {
  const batch = { rowsByTable: {}, rowCount: 0, hasMore: false };
  let length = 0;
  for (const table of USER_TABLE_NAMES) {
    const rows = await selectRows(connection, table, {
      clauses: `WHERE ${IS_PENDING} LIMIT ?`,
      params: [MAX_BATCH_ROW_COUNT - batch.rowCount + 1],
      extraColumns: ['revision'],
    });
    for (const row of rows) {
      if (batch.rowCount === MAX_BATCH_ROW_COUNT || length >= MAX_BATCH_LENGTH) {
        return { ...batch, hasMore: true };
      }
      (batch.rowsByTable[table] ??= []).push(row);
      batch.rowCount += 1;
      length += JSON.stringify(row).length;
    }
  }
  return batch;
}

/** Returns `{ rowsByTable, rowCount, hasMore }` for the next push. */
export async function prepareBatch(connection) {
  const batch = await readBatch(connection);
  // Taps count as sent from now on: the server may store them even if its response is lost.
  await markRatingTapsSent(connection, batch.rowsByTable.recipeMarks ?? []);
  return batch;
}

/** Cleans the accepted rows of a push and flags the rejected ones, unless edited since. */
export async function acknowledgeBatch(connection, { rowsByTable }, rejectedRows) {
  const messages = new Map(
    rejectedRows.map(({ table, id, message }) => [`${table}/${id}`, message]),
  );
  for (const [table, rows] of Object.entries(rowsByTable)) {
    const matchFields = [...USER_TABLES[table].keyFields, 'revision'];
    const outcomes = rows.map((row) => ({
      ...Object.fromEntries(matchFields.map((field) => [field, row[field]])),
      message: messages.get(`${table}/${row.id}`),
    }));
    await connection.runAsync(
      `UPDATE ${table}
       SET rejectionMessage = value ->> 'message', dirty = value ->> 'message' IS NOT NULL
       FROM json_each(?)
       WHERE ${matchFields.map((field) => `${table}.${field} = value ->> '${field}'`).join(' AND ')}`,
      [JSON.stringify(outcomes)],
    );
  }
}

/** Returns `{ table, row }` for each rejected row. */
export async function readRejectedRows(connection) {
  const rejectedRows = [];
  for (const table of USER_TABLE_NAMES) {
    const rows = await selectRows(connection, table, {
      clauses: 'WHERE dirty = 1 AND rejectionMessage IS NOT NULL',
    });
    for (const row of rows) rejectedRows.push({ table, row });
  }
  return rejectedRows;
}
