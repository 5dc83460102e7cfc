/**
 * @typedef {object} SyncState
 * @property {string | null} ownerUserId The account that the local rows belong to. Kept on sign-out.
 * @property {string | null} signedInEmail Null while signed out.
 * @property {string | null} pullCursor The server's `nextSince`; null requests every row.
 * @property {number} serverOffsetMs Server time minus device time.
 * @property {number | null} lastSyncAt Device time of the last completed sync.
 * @property {number | null} tokenIssuedAt Device time at which the stored token arrived.
 */

/** @returns {Promise<SyncState>} */
export function readSyncState(connection) {
  return connection.getFirstAsync('SELECT * FROM syncState', []);
}

/** @param {Partial<SyncState>} changes */
export function updateSyncState(connection, changes) {
  const assignments = Object.keys(changes).map((column) => `${column} = ?`);
  return connection.runAsync(
    `UPDATE syncState SET ${assignments.join(', ')}`,
    Object.values(changes),
  );
}
