import { createTextSchema, MAX_COMMENT_LENGTH } from './text.js';

export const commentSchema = createTextSchema('Comment', MAX_COMMENT_LENGTH);

/** Each of these mark fields is merged by its own edit time; 0 means never edited. */
export const MARK_TIME_FIELDS = {
  favorite: 'favoriteUpdatedAt',
  flagged: 'flaggedUpdatedAt',
  comment: 'commentUpdatedAt',
};

const RATING_FIELDS = {
  like: { countField: 'likes', undoCountField: 'likeUndoCount' },
  dislike: { countField: 'dislikes', undoCountField: 'dislikeUndoCount' },
};

/**
 * Returns the mark that an edit starts from. A sister app can delete a mark: its fields then count
 * as cleared just after the deletion and its taps as undone, so a merge does not bring them back.
 */
export function getEditableMark(recipeId, storedMark) {
  if (storedMark && !storedMark.deleted) return storedMark;
  const clearedAt = storedMark ? storedMark.updatedAt + 1 : 0;
  return {
    recipeId,
    favorite: false,
    flagged: false,
    comment: '',
    likes: 0,
    dislikes: 0,
    favoriteUpdatedAt: clearedAt,
    flaggedUpdatedAt: clearedAt,
    commentUpdatedAt: clearedAt,
    likeUndoCount: storedMark ? countTaps(storedMark, RATING_FIELDS.like) : 0,
    dislikeUndoCount: storedMark ? countTaps(storedMark, RATING_FIELDS.dislike) : 0,
  };
}

/** All taps ever made, undone or not. Unlike the visible count, this only grows. */
function countTaps(mark, { countField, undoCountField }) {
  return mark[countField] + mark[undoCountField];
}

export function setMarkField(mark, field, value, editTime) {
  return { ...mark, [field]: value, [MARK_TIME_FIELDS[field]]: editTime };
}

export function getRatingCount(mark, rating) {
  return mark[RATING_FIELDS[rating].countField];
}

export function incrementRating(mark, rating) {
  const { countField } = RATING_FIELDS[rating];
  return { ...mark, [countField]: mark[countField] + 1 };
}

/**
 * Removes one tap. A tap that has left the device is also counted as undone, because merging by
 * maximum would restore it. Counting an unsent one would cancel another device's tap.
 */
export function decrementRating(mark, rating, { wasSent }) {
  const { countField, undoCountField } = RATING_FIELDS[rating];
  return {
    ...mark,
    [countField]: mark[countField] - 1,
    [undoCountField]: mark[undoCountField] + (wasSent ? 1 : 0),
  };
}

/** Merges two versions of one mark field by field. On equal times `stored` wins. */
export function mergeMarks(stored, incoming) {
  const merged = { ...(incoming.updatedAt > stored.updatedAt ? incoming : stored) };
  for (const [field, timeField] of Object.entries(MARK_TIME_FIELDS)) {
    const winner = incoming[timeField] > stored[timeField] ? incoming : stored;
    merged[field] = winner[field];
    merged[timeField] = winner[timeField];
  }
  for (const fields of Object.values(RATING_FIELDS)) {
    const undoCount = Math.max(stored[fields.undoCountField], incoming[fields.undoCountField]);
    const tapCount = Math.max(countTaps(stored, fields), countTaps(incoming, fields));
    merged[fields.undoCountField] = undoCount;
    merged[fields.countField] = tapCount - undoCount;
  }
  return merged;
}
