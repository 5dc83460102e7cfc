import {
  CONJUNCTIONS,
  DATE_KEYWORDS,
  EXCLUSION_KEYWORDS,
  PAGE_KEYWORDS,
  STOP_WORDS,
} from './keywords.js';

// "to" continues a range of years.
const KEYWORDS = [
  ...CONJUNCTIONS,
  ...DATE_KEYWORDS,
  ...EXCLUSION_KEYWORDS,
  ...PAGE_KEYWORDS,
  ...STOP_WORDS,
  'to',
];
const YEAR_START_PATTERN = /^(?:[12]|(?:1[6-9]|20)\d?)$/;

/**
 * The parsed `query` without what may be the start of a date, page or exclusion ("193", "befo",
 * "before 19", "1920-19", "but no"), and with its page number read as the first digits of one.
 */
export function relaxHalfTypedParts(query) {
  const words = [...query.words];
  const lastWord = words.at(-1) ?? '';
  if (KEYWORDS.some((keyword) => keyword.startsWith(lastWord))) words.pop();
  return {
    words: words.filter((word) => !YEAR_START_PATTERN.test(word) && !DATE_KEYWORDS.includes(word)),
    isLastWordComplete: true,
    dateRanges: query.dateRanges.filter((range) => !range.isHalfTyped),
    page: query.page && { ...query.page, isHalfTyped: true },
  };
}
