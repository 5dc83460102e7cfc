import { groupByKeys, sortByKey } from '../../src/domain/collections.js';

export function indexRows(rows, field) {
  return new Map(rows.map((row) => [row[field], row]));
}

export function groupRows(rows, getKey) {
  return groupByKeys(rows, (row) => [getKey(row)]);
}

/** Sorts a copy of `rows`, stably and independently of the machine's locale. */
export function sortRows(rows, field) {
  return sortByKey(rows, (row) => row[field]);
}
