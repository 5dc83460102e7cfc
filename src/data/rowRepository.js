// Reads and writes shared by all personal tables. Table and column names come from USER_TABLES
// or from literals in the calling code; values are always bound parameters.
import { foldText } from '../domain/search/foldText.js';
import { USER_TABLE_NAMES, USER_TABLES } from '../domain/userTables.js';

/** Selects rows of `table`; `clauses` is the SQL that follows `FROM table`. */
export async function selectRows(
  connection,
  table,
  { clauses = '', params = [], extraColumns = [] } = {},
) {
  const { fields, booleanFields } = USER_TABLES[table];
  const rows = await connection.getAllAsync(
    `SELECT ${[...fields, ...extraColumns].join(', ')} FROM ${table} ${clauses}`,
    params,
  );
  for (const row of rows) {
    for (const field of booleanFields) row[field] = row[field] === 1;
  }
  return rows;
}

export function readLiveRows(connection, table) {
  return selectRows(connection, table, { clauses: 'WHERE deleted = 0' });
}

/** Returns the row, live or tombstone, that has the key fields of `key`, or null. */
export async function readRow(connection, table, key) {
  const { keyFields } = USER_TABLES[table];
  const [row] = await selectRows(connection, table, {
    clauses: `WHERE ${keyFields.map((field) => `${field} = ?`).join(' AND ')}`,
    params: keyFields.map((field) => key[field]),
  });
  return row ?? null;
}

export async function readLiveRow(connection, table, key) {
  const row = await readRow(connection, table, key);
  return row?.deleted ? null : row;
}

async function upsertRows(connection, table, rows, { isLocalEdit }) {
  if (rows.length === 0) return 0;
  const { fields, keyFields } = USER_TABLES[table];
  const isJournal = table === 'journalEntries';
  const columns = isJournal ? [...fields, 'foldedNote'] : fields;
  const storedRows = isJournal
    ? rows.map((row) => ({ ...row, foldedNote: foldText(row.note) }))
    : rows;

  const columnList = columns.join(', ');
  const newValueList = columns.map((column) => `excluded.${column}`).join(', ');
  const conflictClause = isLocalEdit
    ? ', dirty = 1, revision = revision + 1, rejectionMessage = NULL'
    : `WHERE dirty = 0 AND (${columnList}) <> (${newValueList})`;
  const { changes } = await connection.runAsync(
    `INSERT INTO ${table} (${columnList}, dirty)
     SELECT ${columns.map((column) => `value ->> '${column}'`).join(', ')}, ?
     FROM json_each(?) WHERE true
     ON CONFLICT (${keyFields.join(', ')})
     DO UPDATE SET (${columnList}) = (${newValueList}) ${conflictClause}`,
    [Number(isLocalEdit), JSON.stringify(storedRows)],
  );
  return changes;
}

/** Stores rows changed on this device and marks them for upload. */
export function saveLocalRows(connection, table, rows) {
  return upsertRows(connection, table, rows, { isLocalEdit: true });
}

/** Stores the server's rows except where the local row is dirty; returns how many changed. */
export function savePulledRows(connection, table, rows) {
  return upsertRows(connection, table, rows, { isLocalEdit: false });
}

/** Runs `getSql(table)` on each of `tables` and returns the number of changed rows. */
export async function runOnTables(
  connection,
  getSql,
  { tables = USER_TABLE_NAMES, params = [] } = {},
) {
  let changedRowCount = 0;
  for (const table of tables) {
    changedRowCount += (await connection.runAsync(getSql(table), params)).changes;
  }
  return changedRowCount;
}
