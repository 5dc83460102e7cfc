// The undo stack of the like and dislike taps made on this device. It is not synced.

export function pushRatingTap(connection, { recipeId, rating, entryId }) {
  return connection.runAsync(
    'INSERT INTO ratingTaps (recipeId, rating, entryId) VALUES (?, ?, ?)',
    [recipeId, rating, entryId],
  );
}

/** Removes and returns the latest tap for the recipe and rating, or null. */
export async function popRatingTap(connection, recipeId, rating) {
  const tap = await connection.getFirstAsync(
    `SELECT id, entryId, wasSent, wasEntryEdited FROM ratingTaps
     WHERE recipeId = ? AND rating = ? ORDER BY id DESC LIMIT 1`,
    [recipeId, rating],
  );
  if (!tap) return null;
  await connection.runAsync('DELETE FROM ratingTaps WHERE id = ?', [tap.id]);
  return {
    entryId: tap.entryId,
    wasSent: tap.wasSent === 1,
    wasEntryEdited: tap.wasEntryEdited === 1,
  };
}

export function markTapEntryEdited(connection, entryId) {
  return connection.runAsync('UPDATE ratingTaps SET wasEntryEdited = 1 WHERE entryId = ?', [
    entryId,
  ]);
}

/** Records that the taps counted in `marks` are leaving the device, in a push or a backup. */
export function markRatingTapsSent(connection, marks) {
  return connection.runAsync(
    `UPDATE ratingTaps SET wasSent = 1
     WHERE wasSent = 0 AND recipeId IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(marks.map((mark) => mark.recipeId))],
  );
}

export function clearRatingTaps(connection) {
  return connection.runAsync('DELETE FROM ratingTaps', []);
}
