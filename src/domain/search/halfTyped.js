import {
  CONJUNCTIONS,
  CONNECTIVES,
  DATE_KEYWORDS,
  EXCLUSION_KEYWORDS,
  PAGE_KEYWORDS,
  PLACEHOLDER_NOUNS,
} from './keywords.js';

// "to" continues a range of years.
const KEYWORDS = [...CONNECTIVES, ...DATE_KEYWORDS, ...PAGE_KEYWORDS, ...PLACEHOLDER_NOUNS, 'to'];
// "19t" and "21s" are the start of a century.
const DATE_START_PATTERN = /^(?:[12]|(?:1[6-9]|20)[\dt]?|21s?)$/;
const SPAN_START_PATTERN = /^(?:between|from) (\d{4})$/;

/** Whether `prefix` is too short to tell which word is being typed. */
export function isAmbiguousPrefix(prefix) {
  return prefix.length <= 2;
}

/**
 * The parsed `query` without what may be the start of a date, page or exclusion ("193", "befo",
 * "before 19", "1920-19", "but no", "no s"). Its page number is read as the first digits of one,
 * and a final "from 1920" as a range without an end.
 */
export function relaxHalfTypedParts(query) {
  const words = isLastWordHalfTyped(query) ? query.words.slice(0, -1) : [...query.words];
  const dateRanges = query.dateRanges.filter((range) => !range.isHalfTyped);
  // "anything wi" loses both words.
  if (words.length === 1 && PLACEHOLDER_NOUNS.includes(words[0])) words.pop();
  const spanStart = SPAN_START_PATTERN.exec(words.slice(-2).join(' '));
  if (spanStart) {
    words.splice(-2);
    dateRanges.push({ text: `since ${spanStart[1]}`, from: Number(spanStart[1]), to: Infinity });
  }
  return {
    words: words.filter((word) => !DATE_START_PATTERN.test(word) && !DATE_KEYWORDS.includes(word)),
    isLastWordComplete: true,
    dateRanges,
    page: query.page && { ...query.page, isHalfTyped: true },
  };
}

function isLastWordHalfTyped({ words, isLastWordComplete }) {
  const lastWord = words.at(-1) ?? '';
  const isNegated = [...EXCLUSION_KEYWORDS, ...CONJUNCTIONS].includes(words.at(-2));
  return (
    KEYWORDS.some((keyword) => keyword.startsWith(lastWord)) ||
    (isNegated && !isLastWordComplete && isAmbiguousPrefix(lastWord))
  );
}
