import { isTapEntry, toTapEntryId } from '../../domain/journal.js';
import {
  commentSchema,
  decrementRating,
  getEditableMark,
  getRatingCount,
  incrementRating,
  setMarkField,
} from '../../domain/marks.js';
import { parseUserInput } from '../../domain/userError.js';
import { findUnusedEntryTime, queryJournalEntries } from '../journalRepository.js';
import { popRatingTap, pushRatingTap } from '../ratingTapRepository.js';
import { readLiveRow, readRow } from '../rowRepository.js';

async function readMark(connection, recipeId) {
  const storedMark = await readRow(connection, 'recipeMarks', { recipeId });
  return { storedMark, mark: getEditableMark(recipeId, storedMark) };
}

/** An unchanged value is not saved: its new edit time would override another device's edit. */
export async function saveMarkField(editor, recipeId, field, value) {
  const { storedMark, mark } = await readMark(editor.connection, recipeId);
  if (mark[field] === value) return;
  const editedMark = setMarkField(mark, field, value, editor.getEditTime(storedMark));
  await editor.saveRow('recipeMarks', storedMark, editedMark);
}

export function saveComment(editor, recipeId, text) {
  return saveMarkField(editor, recipeId, 'comment', parseUserInput(commentSchema, text));
}

export async function addRating(editor, recipeId, rating, tapTime) {
  const { connection } = editor;
  const { storedMark, mark } = await readMark(connection, recipeId);
  await editor.saveRow('recipeMarks', storedMark, incrementRating(mark, rating));

  // The server lowers every future time in a push to one value, which would lose the taps' order.
  const entryTime = Math.min(tapTime, editor.getEditTime(null));
  const entry = await editor.saveRow('journalEntries', null, {
    id: toTapEntryId(editor.createId()),
    recipeId,
    occurredAt: await findUnusedEntryTime(connection, recipeId, entryTime),
    note: '',
    rating,
  });
  await pushRatingTap(connection, { recipeId, rating, entryId: entry.id });
}

/** Finds the entry of the recipe's Nth tap, for a tap that this device's undo stack lacks. */
async function findTapEntry(connection, { recipeId, rating, tapNumber }) {
  const entries = await queryJournalEntries(connection, { recipeId, rating });
  return entries.filter(isTapEntry).reverse()[tapNumber - 1];
}

export async function undoRating(editor, recipeId, rating) {
  const { connection } = editor;
  const { storedMark, mark } = await readMark(connection, recipeId);
  const tapNumber = getRatingCount(mark, rating);
  if (tapNumber === 0) return;

  const tap = await popRatingTap(connection, recipeId, rating);
  const wasSent = tap?.wasSent ?? true;
  await editor.saveRow('recipeMarks', storedMark, decrementRating(mark, rating, { wasSent }));

  if (tap?.wasEntryEdited) return;
  const entry =
    (tap && (await readLiveRow(connection, 'journalEntries', { id: tap.entryId }))) ??
    (await findTapEntry(connection, { recipeId, rating, tapNumber }));
  if (entry?.note === '' && entry.recipeId === recipeId && entry.rating === rating) {
    // The earliest possible time lets a note that another device has yet to sync win.
    await editor.saveRow('journalEntries', entry, { deleted: true }, entry.updatedAt + 1);
  }
}
