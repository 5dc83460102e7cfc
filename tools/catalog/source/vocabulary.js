import { groupRows } from '../collections.js';

/** Spellings that differ only in case, spacing or punctuation have the same key. */
export function toSpellingKey(text) {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll('&', 'and')
    .replace(/[\s\p{P}]/gu, '');
}

function isMixedCase(text) {
  return text !== text.toLowerCase() && text !== text.toUpperCase();
}

/** Prefers "Rum" to "rum" and "RUM", then the most frequent spelling. Row order has no effect. */
function chooseSpelling(spellings) {
  const groups = [...groupRows(spellings.toSorted(), (spelling) => spelling).values()];
  groups.sort(
    (first, second) =>
      isMixedCase(second[0]) - isMixedCase(first[0]) || second.length - first.length,
  );
  return groups[0][0];
}

/** Returns a function that maps each of `values` to its canonical spelling, and null to null. */
export function createSpellingNormalizer(values) {
  const groups = groupRows(values.filter(Boolean), toSpellingKey);
  const spellingsByKey = new Map([...groups].map(([key, group]) => [key, chooseSpelling(group)]));
  return (value) => value && spellingsByKey.get(toSpellingKey(value));
}
