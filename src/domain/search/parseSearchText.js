import { extractDateRanges } from './dateRanges.js';
import { foldWords } from './foldText.js';
import { EXCLUSION_KEYWORDS, PAGE_KEYWORDS } from './keywords.js';

// Search text beyond either limit is ignored, which bounds the work of a keystroke.
export const MAX_SEARCH_LENGTH = 120;
const MAX_WORD_COUNT = 14;

const PAGE_PATTERN = new RegExp(`(?:^|[\\s,(])(?:${PAGE_KEYWORDS.join('|')})\\.?\\s*(\\d{1,4})\\b`);
const NEGATION_PATTERN = new RegExp(`\\b(?:${EXCLUSION_KEYWORDS.join('|')})\\s`);

/**
 * Splits `searchText` into a page (`{ text, number }` or null), date ranges and the remaining
 * folded words. Pages and ranges go first because folding drops their punctuation. A single year or
 * a century stays words, so that it can also match a name.
 */
export function parseSearchText(searchText) {
  const typedText = searchText.trimStart().slice(0, MAX_SEARCH_LENGTH).toLowerCase();
  const spelledText = typedText.replace(/\bw\/o\b/g, 'without').replace(/\band\/or\b/g, 'or');
  const text = replaceAlternativeCommas(replaceExclusionCommas(spelledText));
  const pageMatch = PAGE_PATTERN.exec(text);
  const { dateRanges, remainingText } = extractDateRanges(text.replace(PAGE_PATTERN, ' '));
  return {
    words: foldWords(remainingText).slice(0, MAX_WORD_COUNT),
    isLastWordComplete: /[\s,]$/.test(remainingText),
    dateRanges,
    page: pageMatch && { text: `page ${pageMatch[1]}`, number: Number(pageMatch[1]) },
  };
}

/** The inverse of `parseSearchText`, up to folding and order. */
export function formatSearchText({ words, dateRanges, page }) {
  const parts = page ? [page, ...dateRanges] : dateRanges;
  return [...words, ...parts.map(({ text }) => text)].join(' ');
}

/**
 * "no egg, cream" → "no egg and cream". When a comma also precedes the negation, commas separate
 * criteria ("mezcal, no egg, ginger"), unless an "or" shows a list ("gin, no egg, milk or cream").
 */
function replaceExclusionCommas(text) {
  const negationStart = text.search(NEGATION_PATTERN);
  if (negationStart === -1) return text;
  const head = text.slice(0, negationStart);
  const tail = text.slice(negationStart);
  const listLength = head.includes(',') ? tail.lastIndexOf(' or ') + 1 : tail.length;
  const list = tail.slice(0, listLength).replace(/,\s*(?!(?:and|n?or)\b)(?=\S)/g, ' and ');
  return head + list + tail.slice(listLength);
}

/** "gin, vodka or rum" → "gin or vodka or rum". */
function replaceAlternativeCommas(text) {
  return text.replace(/^(.*?),?(?=\sor\s)/, (match, list) =>
    NEGATION_PATTERN.test(list) ? match : list.replaceAll(',', ' or '),
  );
}
