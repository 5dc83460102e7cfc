import { MARK_TIME_FIELDS } from '../../src/domain/marks.js';
import { mergeRows } from '../../src/domain/merge.js';
import {
  getRowKey,
  mapUserTables,
  serializeRow,
  SETTINGS_ID,
  USER_TABLE_NAMES,
  USER_TABLES,
} from '../../src/domain/userTables.js';

const isStorableValue = (value) =>
  typeof value !== 'string' || (value.isWellFormed() && !value.includes('\0'));

/** One account's rows. Tombstones are never purged, because the process does not last 90 days. */
export function createRowStore() {
  const tables = mapUserTables(() => new Map());
  let lastChangedAt = 0;

  function addMarkDefaults(mark) {
    const storedMark = tables.recipeMarks.get(mark.recipeId)?.row;
    return {
      ...Object.fromEntries(
        Object.values(MARK_TIME_FIELDS).map((field) => [field, mark.updatedAt]),
      ),
      likeUndoCount: storedMark?.likeUndoCount ?? 0,
      dislikeUndoCount: storedMark?.dislikeUndoCount ?? 0,
      ...mark,
    };
  }

  function addDefaults(table, wireRow) {
    if (table === 'recipeMarks') return addMarkDefaults(wireRow);
    return table === 'settings' ? { id: SETTINGS_ID, ...wireRow } : wireRow;
  }

  /** Merges one pushed row. Returns the reason if it is rejected. */
  function storeRow(table, wireRow) {
    if (!Object.values(wireRow).every(isStorableValue))
      return 'text holds NUL or an unpaired surrogate';
    const { rowSchema, timeFields } = USER_TABLES[table];
    const { data: row, error } = rowSchema.safeParse(addDefaults(table, wireRow));
    if (error) return `${error.issues[0].path}: ${error.issues[0].message}`;

    const now = Date.now();
    for (const field of timeFields) row[field] = Math.min(row[field], now);
    const key = getRowKey(table, row);
    const storedRow = tables[table].get(key)?.row ?? row;
    // The first version wins a tie; ordering them makes the winner independent of arrival order.
    const versions =
      JSON.stringify(storedRow) > JSON.stringify(row) ? [storedRow, row] : [row, storedRow];
    tables[table].set(key, { row: mergeRows(table, ...versions), changedAt: lastChangedAt });
    return null;
  }

  return {
    pushRows(rowsByTable) {
      lastChangedAt = Math.max(Date.now(), lastChangedAt + 1);
      const rejectedRows = [];
      for (const table of USER_TABLE_NAMES) {
        for (const wireRow of rowsByTable[table] ?? []) {
          const message = storeRow(table, { ...wireRow });
          if (message) rejectedRows.push({ table, id: wireRow?.id ?? null, message });
        }
      }
      return { serverTime: new Date(), rejectedRows };
    },

    pullRows(since) {
      const cursor = since > Math.max(Date.now(), lastChangedAt) ? 0 : since;
      const listChangedRows = (table) =>
        [...tables[table].values()]
          .filter(({ changedAt }) => changedAt > cursor)
          .map(({ row }) => serializeRow(table, row));
      return {
        ...mapUserTables(listChangedRows),
        nextSince: new Date(lastChangedAt),
        serverTime: new Date(),
        resetRequired: false,
      };
    },
  };
}
