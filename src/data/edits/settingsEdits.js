import { SETTINGS_ID } from '../../domain/userTables.js';
import { readRow } from '../rowRepository.js';

/**
 * The row is created, from `defaults`, by the first change. An untouched device therefore has no
 * row with which to overwrite the account's settings.
 */
export async function saveSettings(editor, changes, defaults) {
  const storedRow = await readRow(editor.connection, 'settings', { id: SETTINGS_ID });
  const isLive = storedRow !== null && !storedRow.deleted;
  const fields = isLive ? changes : { id: SETTINGS_ID, ...defaults, ...changes };
  await editor.saveRow('settings', storedRow, fields);
}
