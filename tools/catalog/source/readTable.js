import { findIntendedText, toNameKey } from '../text.js';
import { parseCsv } from './parseCsv.js';
import { locateCell } from './ProblemLog.js';

const EMPTY_MARKER_PATTERN = /^(n\/a|null|[-–—])$/i;
const FORMULA_ERROR_PATTERN = /^#(REF!|N\/A|NAME\?|VALUE!|DIV\/0!|NUM!|NULL!|SPILL!|ERROR!|##+)$/;

/** Maps each column of the header to its cell index. */
function indexColumns(header, { fileName, columns, requiredColumns }, problemLog) {
  const location = { fileName, rowNumber: header.rowNumber };
  const headerKeys = header.cells.map(toNameKey);
  const absentColumns = columns.filter((column) => !headerKeys.includes(toNameKey(column)));
  const columnIndexes = new Map();

  for (const [index, title] of header.cells.entries()) {
    const column = columns.find((name) => toNameKey(name) === headerKeys[index]);
    const columnLocation = { ...location, column: title };
    if (columnIndexes.has(column)) {
      problemLog.addError(columnLocation, 'This column appears twice. Remove or rename one.');
    } else if (column) {
      columnIndexes.set(column, index);
    } else if (title) {
      // Ignoring a misspelled optional column would publish the catalog without its data.
      const intendedColumn = findIntendedText(title.toLowerCase(), absentColumns);
      if (intendedColumn) {
        problemLog.addError(
          columnLocation,
          `This column is not known. Did you mean "${intendedColumn}"?`,
        );
      } else {
        problemLog.addWarning(columnLocation, 'This column is not known, so it is ignored.');
      }
    }
  }
  for (const column of absentColumns.filter((name) => name in requiredColumns)) {
    problemLog.addError({ ...location, column }, 'This required column is missing.');
  }
  return columnIndexes;
}

/** Reports records that an unquoted delimiter has shifted to the right. */
function checkRecordWidths({ header, records }, fileName, problemLog) {
  const minWidth = records.reduce((width, { cells }) => Math.min(width, cells.length), Infinity);
  // An empty extra cell on every record is only a trailing delimiter.
  const maxWidth = Math.max(header.cells.length, minWidth);
  for (const { rowNumber, cells } of records) {
    const value = cells.slice(header.cells.findLastIndex(Boolean) + 1).find(Boolean);
    if (value || cells.length > maxWidth) {
      problemLog.addError(
        { fileName, rowNumber, value },
        'This row has more cells than there are column names. Name the extra column, or put quotation marks around text that contains a comma or semicolon.',
      );
    }
  }
}

/** Returns the parsed value, or null for an empty or invalid cell. */
function parseCell(row, column, { schemas, requiredColumns }, problemLog) {
  const text = row.origin.cells[column];
  const reportError = (message) => problemLog.addError(locateCell(row, column), message);
  if (!text) {
    if (column in requiredColumns) reportError('This cell must be filled in.');
    return null;
  }
  if (FORMULA_ERROR_PATTERN.test(text)) {
    reportError('The spreadsheet saved an error instead of a value. Retype the cell.');
    return null;
  }
  const { data = null, error } = schemas[column].safeParse(text);
  if (error) reportError(error.issues[0].message);
  return data;
}

/**
 * Parses one CSV file into rows with a property for each column of `definition`, plus `origin` for
 * `locateCell`. Returns null if the file as a whole is unreadable.
 */
export function readTable(bytes, definition, problemLog) {
  const { fileName, requiredColumns, optionalColumns } = definition;
  const schemas = { ...requiredColumns, ...optionalColumns };
  const table = { fileName, requiredColumns, schemas, columns: Object.keys(schemas) };

  const csv = parseCsv(bytes, table, problemLog);
  if (!csv) return null;
  const columnIndexes = indexColumns(csv.header, table, problemLog);
  if (!Object.keys(requiredColumns).every((column) => columnIndexes.has(column))) return null;
  checkRecordWidths(csv, fileName, problemLog);

  const isRepeatedHeader = ({ cells }) =>
    csv.header.cells.every((title, index) => title === cells[index]);
  return csv.records
    .filter((record) => !isRepeatedHeader(record))
    .map(({ rowNumber, cells }) => {
      const row = { origin: { fileName, rowNumber, cells: {} } };
      for (const column of table.columns) {
        const text = cells[columnIndexes.get(column)] ?? '';
        // In a required column "N/A" is a value: bars use it for "non-alcoholic".
        const isEmptyMarker = !(column in requiredColumns) && EMPTY_MARKER_PATTERN.test(text);
        row.origin.cells[column] = isEmptyMarker ? '' : text;
        row[column] = parseCell(row, column, table, problemLog);
      }
      return row;
    });
}
