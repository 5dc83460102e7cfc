const DATE_KEYWORDS = ['after', 'before', 'since'];
const KEYWORDS = [...DATE_KEYWORDS, 'and', 'not', 'or', 'page', 'pg', 'to', 'without'];
const YEAR_START_PATTERN = /^(?:[12]|(?:1[6-9]|20)\d?)$/;

/**
 * The parsed query without what may be the start of a date, page or exclusion ("193", "befo",
 * "before 19", "1920-19", "no"), and with its page number read as the first digits of one.
 */
export function relaxHalfTypedParts({ words, dateRanges, page }) {
  const isHalfTyped = (word, position) =>
    YEAR_START_PATTERN.test(word) ||
    DATE_KEYWORDS.includes(word) ||
    (position === words.length - 1 && KEYWORDS.some((keyword) => keyword.startsWith(word)));
  return {
    words: words.filter((word, position) => !isHalfTyped(word, position)),
    dateRanges: dateRanges.filter((range) => !range.isHalfTyped),
    page: page && { ...page, isHalfTyped: true },
  };
}
