import { millisecondsInDay } from 'date-fns/constants';

import { runOnTables } from './rowRepository.js';

const TOMBSTONE_RETENTION_MS = 90 * millisecondsInDay;
const EPOCH_CURSOR = new Date(0).toISOString();
const IS_EXPIRED_TOMBSTONE = `deleted = 1 AND updatedAt < ?
  AND (dirty = 0 OR (SELECT ownerUserId FROM syncState) IS NULL)`;

async function purgeItemsOfExpiredLists(connection, cutoffTime) {
  const { changes } = await connection.runAsync(
    `DELETE FROM recipeListItems
     WHERE listId IN (SELECT id FROM recipeLists WHERE ${IS_EXPIRED_TOMBSTONE})`,
    [cutoffTime],
  );
  if (changes === 0) return;
  // If another device has restored such a list, only a full pull returns its unchanged items.
  await connection.runAsync('UPDATE syncState SET pullCursor = ? WHERE pullCursor IS NOT NULL', [
    EPOCH_CURSOR,
  ]);
}

/** Deletes old tombstones, except those that an account has yet to receive, and their lists' items. */
export async function purgeTombstones(connection, now) {
  const cutoffTime = now - TOMBSTONE_RETENTION_MS;
  await purgeItemsOfExpiredLists(connection, cutoffTime);
  await runOnTables(connection, (table) => `DELETE FROM ${table} WHERE ${IS_EXPIRED_TOMBSTONE}`, {
    params: [cutoffTime],
  });
}
