import { millisecondsInDay } from 'date-fns/constants';

import { runOnTables } from './rowRepository.js';

const TOMBSTONE_RETENTION_MS = 90 * millisecondsInDay;

/** Deletes old tombstones, except those that an account has yet to receive. */
export function purgeTombstones(connection, now) {
  return runOnTables(
    connection,
    (table) =>
      `DELETE FROM ${table} WHERE deleted = 1 AND updatedAt < ?
       AND (dirty = 0 OR (SELECT ownerUserId FROM syncState) IS NULL)`,
    { params: [now - TOMBSTONE_RETENTION_MS] },
  );
}
