import { z } from 'zod';

import { UserError } from './userError.js';
import { rowsByTableSchema, serializeRowsByTable } from './userTables.js';

const BACKUP_FORMAT = 'second-pour-backup';
const BACKUP_VERSION = 1;
const MAX_BACKUP_MEGABYTES = 100;

const UNREADABLE_MESSAGE =
  'This file is damaged or is not a Second Pour backup. Nothing was changed.';
const NEWER_VERSION_MESSAGE =
  'This backup was made by a newer version of Second Pour. Update the app, then import it again.';

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().positive() });

/** Tombstones are included so that deletions carry over, but without the deleted notes' text. */
export function formatBackup(rowsByTable, exportTime) {
  const journalEntries = rowsByTable.journalEntries.map((entry) =>
    entry.deleted ? { ...entry, note: '' } : entry,
  );
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: new Date(exportTime).toISOString(),
    ...serializeRowsByTable({ ...rowsByTable, journalEntries }),
  });
}

/** Refuses a file, such as a video picked by mistake, before it is read into memory. */
export function checkBackupSize(byteCount) {
  if (byteCount > MAX_BACKUP_MEGABYTES * 1e6) {
    throw new UserError(
      `This file is too large to be a backup (over ${MAX_BACKUP_MEGABYTES} MB). Nothing was changed.`,
    );
  }
}

/** Returns the backup's rows by table, or throws a UserError if any part is invalid. */
export function parseBackup(text) {
  try {
    // Removes a byte order mark, which some editors add and JSON.parse rejects.
    const backup = JSON.parse(text.trimStart());
    if (headerSchema.parse(backup).version <= BACKUP_VERSION) {
      return rowsByTableSchema.parse(backup);
    }
  } catch (cause) {
    throw new UserError(UNREADABLE_MESSAGE, { cause });
  }
  throw new UserError(NEWER_VERSION_MESSAGE);
}
