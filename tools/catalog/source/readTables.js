import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { groupRows } from '../rows.js';
import { listFileNames } from '../files.js';
import { formatSuggestion, toNameKey } from '../text.js';
import { readTable } from './readTable.js';
import { TABLE_DEFINITIONS } from './tableDefinitions.js';

const SPREADSHEET_FILE_PATTERN = /\.(csv|tsv|xlsx?|ods|numbers)$/i;

function reportIgnoredFiles(fileNames, problemLog) {
  const knownNames = Object.values(TABLE_DEFINITIONS).map(({ fileName }) => fileName);
  const knownKeys = new Set(knownNames.map(toNameKey));
  for (const fileName of fileNames) {
    if (SPREADSHEET_FILE_PATTERN.test(fileName) && !knownKeys.has(toNameKey(fileName))) {
      problemLog.addWarning(
        { fileName },
        `This is not one of the catalog's CSV files, so it is ignored.${formatSuggestion(fileName, knownNames)}`,
      );
    }
  }
}

async function readTableFile(directory, fileNames, definition, problemLog) {
  const [fileName, duplicateName] = fileNames;
  if (!fileName) {
    if (!definition.isRequired) return [];
    problemLog.addError({ fileName: definition.fileName }, 'This required file is missing.');
    return null;
  }
  if (duplicateName) {
    problemLog.addError(
      { fileName },
      `There is also a file named ${duplicateName}. Keep only one.`,
    );
    return null;
  }
  const bytes = await readFile(path.join(directory, fileName));
  const rows = readTable(bytes, { ...definition, fileName }, problemLog);
  if (definition.isRequired && rows?.length === 0) {
    problemLog.addError({ fileName }, 'This file has no rows under the column names.');
    return null;
  }
  return rows;
}

/** Returns the rows of each table of TABLE_DEFINITIONS, or null for an unreadable table. */
export async function readTables(directory, problemLog) {
  const fileNames = await listFileNames(directory);
  reportIgnoredFiles(fileNames, problemLog);
  const fileNamesByKey = groupRows(fileNames, toNameKey);
  const tables = {};
  for (const [tableName, definition] of Object.entries(TABLE_DEFINITIONS)) {
    const matchingNames = fileNamesByKey.get(toNameKey(definition.fileName)) ?? [];
    tables[tableName] = await readTableFile(directory, matchingNames, definition, problemLog);
  }
  return tables;
}
