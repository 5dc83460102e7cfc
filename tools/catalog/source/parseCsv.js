import { isUtf8 } from 'node:buffer';

import { CsvError, parse } from 'csv-parse/sync';

import { toNameKey } from '../text.js';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 30;
const PARSER_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  trim: true,
};

function countKnownColumns(cells, columnKeys) {
  return new Set(cells.map(toNameKey).filter((key) => columnKeys.has(key))).size;
}

function findMaxIndex(numbers) {
  return numbers.indexOf(Math.max(...numbers));
}

/** The delimiter is the one that splits a leading line into the most known column names. */
function detectDelimiter(text, columnKeys) {
  const lines = text.split(/\r\n|\n|\r/, MAX_HEADER_ROW_NUMBER);
  const scores = DELIMITERS.map((delimiter) =>
    Math.max(...lines.map((line) => countKnownColumns(line.split(delimiter), columnKeys))),
  );
  return DELIMITERS[findMaxIndex(scores)];
}

function cleanCell(text) {
  return text
    .normalize('NFC')
    .replace(/\r\n?|[\v\u2028\u2029]/g, '\n')
    .replace(/[\u00ad\u200b\u200e\u200f\u2060\ufeff]|[^\P{Cc}\s]/gu, '')
    .replace(/[^\S\n]+/g, ' ')
    .trim();
}

/**
 * Parses `bytes` into `{ header, records }`, each record `{ rowNumber, cells }` with the row number
 * that a spreadsheet shows. Title rows and empty rows are dropped. Returns null after an error.
 */
export function parseCsv(bytes, { fileName, columns }, problemLog) {
  if (!isUtf8(bytes)) {
    problemLog.addError(
      { fileName },
      'This file is not UTF-8 text. In the spreadsheet, save it as "CSV UTF-8".',
    );
    return null;
  }
  const text = new TextDecoder().decode(bytes);
  const columnKeys = new Set(columns.map(toNameKey));

  let parsedRows;
  try {
    parsedRows = parse(text, { ...PARSER_OPTIONS, delimiter: detectDelimiter(text, columnKeys) });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    problemLog.addError(
      { fileName, rowNumber: error.records + 1, column: error.index + 1 },
      'A quotation mark (") is misplaced or never closed. Correct the cell in the spreadsheet and save it as "CSV UTF-8".',
    );
    return null;
  }

  const records = parsedRows
    .map((cells, index) => ({ rowNumber: index + 1, cells: cells.map(cleanCell) }))
    .filter(({ cells }) => cells.some(Boolean));
  const scores = records
    .slice(0, MAX_HEADER_ROW_NUMBER)
    .map(({ cells }) => countKnownColumns(cells, columnKeys));
  if (!scores.some(Boolean)) {
    problemLog.addError(
      { fileName },
      `No row of column names was found. The first row should name the columns: ${columns.join(', ')}.`,
    );
    return null;
  }
  const [header, ...dataRecords] = records.slice(findMaxIndex(scores));
  return { header, records: dataRecords };
}
