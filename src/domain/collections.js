/** Maps each key to its items, in the order of `items`. `getKeys` returns an item's distinct keys. */
export function groupByKeys(items, getKeys) {
  const groups = new Map();
  items.forEach((item) => {
    getKeys(item).forEach((key) => {
      const group = groups.get(key);
      if (group) group.push(item);
      else groups.set(key, [item]);
    });
  });
  return groups;
}

export function mapById(items) {
  return new Map(items.map((item) => [item.id, item]));
}

export function listDistinct(values) {
  return [...new Set(values)];
}

/** A stably sorted copy of `items`. `getKey` runs once per item and returns a string or a number. */
export function sortByKey(items, getKey, direction = 'asc') {
  const sign = direction === 'asc' ? 1 : -1;
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((left, right) => {
      if (left.key === right.key) return 0;
      return left.key < right.key ? -sign : sign;
    })
    .map(({ item }) => item);
}

/** A copy of the indexed recipes or ingredients in `items`, in name order. */
export function sortByName(items) {
  return sortByKey(items, ({ sortKey }) => sortKey);
}
