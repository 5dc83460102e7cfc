export function indexRows(rows, field) {
  return new Map(rows.map((row) => [row[field], row]));
}

export function groupRows(rows, getKey) {
  const groups = new Map();
  for (const row of rows) {
    const key = getKey(row);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(row);
  }
  return groups;
}

/** Sorts a copy of `rows`, stably and independently of the machine's locale. */
export function sortRows(rows, field) {
  return rows.toSorted(
    (first, second) => Number(first[field] > second[field]) - Number(first[field] < second[field]),
  );
}
