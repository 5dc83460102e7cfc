import { sortRows } from '../rows.js';

const MAX_QUOTED_VALUE_LENGTH = 60;

function quoteValue(value) {
  const text = value.replace(/\s+/g, ' ');
  const isTruncated = text.length > MAX_QUOTED_VALUE_LENGTH;
  return `"${text.slice(0, MAX_QUOTED_VALUE_LENGTH)}${isTruncated ? '…' : ''}"`;
}

function formatProblem({ severity, fileName, rowNumber, column, value, message }) {
  const location = [
    fileName,
    rowNumber && `row ${rowNumber}`,
    column && `column ${column}`,
    value && `value ${quoteValue(value)}`,
  ];
  return `${severity}: ${location.filter(Boolean).join(', ')}: ${message}`;
}

/** Returns the location of one cell of a row that `readTable` returned. */
export function locateCell(row, column) {
  const { fileName, rowNumber, cells } = row.origin;
  return { fileName, rowNumber, column, value: cells[column] };
}

/**
 * Collects the problems of one run, so that the editor sees all of them at once.
 * A location is `{ fileName, rowNumber?, column?, value? }`.
 */
export class ProblemLog {
  #errors = [];
  #warnings = [];

  addError(location, message) {
    this.#errors.push({ severity: 'Error', rowNumber: 0, ...location, message });
  }

  addWarning(location, message) {
    this.#warnings.push({ severity: 'Warning', rowNumber: 0, ...location, message });
  }

  get errorCount() {
    return this.#errors.length;
  }

  /** Returns one line per problem: warnings, then errors, each in file and row order. */
  formatLines() {
    return [this.#warnings, this.#errors]
      .flatMap((problems) => sortRows(sortRows(problems, 'rowNumber'), 'fileName'))
      .map(formatProblem);
  }
}
