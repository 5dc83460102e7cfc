import { toSortKey } from '../../../src/domain/search/foldText.js';
import { groupRows } from '../rows.js';

/** Spellings that differ only in case, accents, spacing or punctuation have the same key. */
export function toSpellingKey(text) {
  return toSortKey(text).replaceAll(' ', '');
}

function isMixedCase(text) {
  return text !== text.toLowerCase() && text !== text.toUpperCase();
}

function hasAccent(text) {
  return text !== text.normalize('NFD');
}

/**
 * Prefers "Rum" to "rum" and "RUM", then "Cachaça" to "Cachaca", then the most frequent spelling.
 * Row order has no effect.
 */
function chooseSpelling(spellings) {
  const groups = [...groupRows(spellings.toSorted(), (spelling) => spelling).values()];
  groups.sort(
    (first, second) =>
      isMixedCase(second[0]) - isMixedCase(first[0]) ||
      hasAccent(second[0]) - hasAccent(first[0]) ||
      second.length - first.length,
  );
  return groups[0][0];
}

/** Returns a function that maps each of `values` to its canonical spelling, and null to null. */
export function createSpellingNormalizer(values) {
  const groups = groupRows(values.filter(Boolean), toSpellingKey);
  const spellingsByKey = new Map([...groups].map(([key, group]) => [key, chooseSpelling(group)]));
  return (value) => value && spellingsByKey.get(toSpellingKey(value));
}
