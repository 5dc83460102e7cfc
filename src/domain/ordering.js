import { sortByKey } from './collections.js';

// Positions are spaced apart so that a move normally rewrites one row. Every rewritten row
// competes, by last-write-wins, with edits to it on other devices.
const POSITION_GAP = 1024;

/** Returns `rows` ordered by the integer `field`; equal positions are ordered by id. */
export function sortByPosition(rows, field) {
  const rowsInIdOrder = sortByKey(rows, ({ id }) => id);
  return sortByKey(rowsInIdOrder, (row) => row[field]);
}

export function getNextPosition(rows, field) {
  return rows.reduce((highest, row) => Math.max(highest, row[field]), 0) + POSITION_GAP;
}

/** Returns the `{ row, position }` updates that put `movedRow`, one of `rows`, at `toIndex`. */
export function planMove(rows, field, movedRow, toIndex) {
  const sortedRows = sortByPosition(rows, field);
  const index = Math.min(Math.max(toIndex, 0), rows.length - 1);
  if (sortedRows[index] === movedRow) return [];

  const otherRows = sortedRows.filter((row) => row !== movedRow);
  if (index === otherRows.length) {
    return [{ row: movedRow, position: getNextPosition(otherRows, field) }];
  }
  const lowerBound = index === 0 ? -1 : otherRows[index - 1][field];
  const midpoint = Math.floor((lowerBound + otherRows[index][field]) / 2);
  let position = Math.max(midpoint, lowerBound + 1);
  const updates = [{ row: movedRow, position }];

  // With no free position between the neighbours, the following rows shift until there is a gap.
  for (const row of otherRows.slice(index)) {
    if (row[field] > position) break;
    position += 1;
    updates.push({ row, position });
  }
  return updates;
}
