import { closest, distance } from 'fastest-levenshtein';

const MAX_TYPO_DISTANCE = 2;
const MAX_LISTED_ITEM_COUNT = 8;

/** Keeps only lower-case letters and digits, so "Recipe ID" and "recipe_id" have one key. */
export function toNameKey(name) {
  return name.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

/** Returns the member of `candidates` of which `text` is probably a misspelling, or null. */
export function findIntendedText(text, candidates) {
  if (candidates.length === 0) return null;
  const candidate = closest(text, candidates);
  const maxDistance = Math.min(MAX_TYPO_DISTANCE, Math.floor(candidate.length / 3));
  return distance(text, candidate) <= maxDistance ? candidate : null;
}

/** Returns a sentence to append to a message, or '' when no candidate is close to `text`. */
export function formatSuggestion(text, candidates) {
  const intendedText = findIntendedText(text, candidates);
  return intendedText ? ` Did you mean "${intendedText}"?` : '';
}

export function formatTruncatedList(items) {
  const omittedCount = items.length - MAX_LISTED_ITEM_COUNT;
  const text = items.slice(0, MAX_LISTED_ITEM_COUNT).join(', ');
  return omittedCount > 0 ? `${text} and ${omittedCount} more` : text;
}
