import { markTapEntryEdited } from '../ratingTapRepository.js';
import { readRow } from '../rowRepository.js';

/**
 * Creates an entry, or updates entry `id`, from validated `fields` and returns its id. Saving an
 * entry that sync deleted while its form was open restores it.
 */
export async function saveJournalEntry(editor, id, fields) {
  const storedEntry = id ? await readRow(editor.connection, 'journalEntries', { id }) : null;
  const isUnchanged =
    storedEntry?.deleted === false &&
    Object.entries(fields).every(([field, value]) => storedEntry[field] === value);
  if (isUnchanged) return id;
  if (storedEntry) await markTapEntryEdited(editor.connection, id);
  const entry = await editor.saveRow('journalEntries', storedEntry, fields);
  return entry.id;
}

export async function setJournalEntryDeleted(editor, id, deleted) {
  const entry = await readRow(editor.connection, 'journalEntries', { id });
  if (entry && entry.deleted !== deleted)
    await editor.saveRow('journalEntries', entry, { deleted });
}
