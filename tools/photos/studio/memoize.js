/** Caches the results of a function of one primitive argument. */
export function memoizeByKey(computeValue) {
  const valuesByKey = new Map();
  return (key) => {
    if (!valuesByKey.has(key)) valuesByKey.set(key, computeValue(key));
    return valuesByKey.get(key);
  };
}
