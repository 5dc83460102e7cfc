import { endOfDay } from 'date-fns/endOfDay';
import { set as setDateParts } from 'date-fns/set';
import { z } from 'zod';

import { createTextSchema, MAX_NOTE_LENGTH } from './text.js';

const UUID_VERSION_INDEX = 14;
const TAP_ENTRY_UUID_VERSION = '8';

export const noteSchema = createTextSchema('Note', MAX_NOTE_LENGTH);
export const ratingSchema = z.enum(['like', 'dislike', 'none']);

/**
 * The rules of the journal form. The user picks a local day, not a time, so any time today is
 * accepted and then lowered to now.
 */
export function createJournalFormSchema(getTime) {
  return z.object({
    recipeId: z.string('Choose a recipe').min(1, 'Choose a recipe'),
    occurredAt: z
      .int('Choose a date')
      .refine((time) => time <= endOfDay(getTime()).getTime(), 'Date cannot be in the future')
      .transform((time) => Math.min(time, getTime())),
    note: noteSchema,
    rating: ratingSchema,
  });
}

/** Moves `time` to the local day of `date`, and keeps its time of day. */
export function replaceLocalDay(time, date) {
  const dayParts = { year: date.getFullYear(), month: date.getMonth(), date: date.getDate() };
  return setDateParts(time, dayParts).getTime();
}

/**
 * Turns a random UUID into the id of an entry that a like or dislike tap creates. It has version 8
 * (application-defined), by which every device recognises such an entry with no extra wire field.
 */
export function toTapEntryId(uuid) {
  return (
    uuid.slice(0, UUID_VERSION_INDEX) + TAP_ENTRY_UUID_VERSION + uuid.slice(UUID_VERSION_INDEX + 1)
  );
}

export function isTapEntry(entry) {
  return entry.id[UUID_VERSION_INDEX] === TAP_ENTRY_UUID_VERSION;
}
