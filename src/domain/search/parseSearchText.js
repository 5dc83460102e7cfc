import { getDecadeRange } from '../years.js';
import { foldWords } from './foldText.js';
import { PAGE_KEYWORDS } from './keywords.js';

// Search text beyond either limit is ignored, which bounds the work of a keystroke.
export const MAX_SEARCH_LENGTH = 120;
export const MAX_WORD_COUNT = 14;

const PAGE_PATTERN = new RegExp(`(?:^|[\\s,(])(?:${PAGE_KEYWORDS.join('|')})\\.?\\s*(\\d{1,4})\\b`);

// The app shows an approximate year as "c. 1919".
const CIRCA_PATTERN = /(^|\s)(?:c|ca|circa)\.?\s*(?=[12]\d\d)/g;

// Tried in order; each takes its matches out of the text.
const DATE_FORMATS = [
  {
    pattern: /\b(?:before|pre)[\s-]*(\d{4})s?\b/g,
    toRange: (year) => ({ from: -Infinity, to: Number(year) - 1 }),
  },
  {
    pattern: /\b(?:after|post)[\s-]*(\d{4}s?)\b/g,
    toRange: (date) => ({ from: parseLastYear(date) + 1, to: Infinity }),
  },
  {
    pattern: /\bsince\s*(\d{4})s?\b/g,
    toRange: (year) => ({ from: Number(year), to: Infinity }),
  },
  { pattern: /\b(\d{4})s?\s*(?:[-–—]|to(?=\s+\d))\s*(\d{4}s?\b|\d{1,3}\b|$)/g, toRange: parseSpan },
  { pattern: /\b(\d{3}0)s\b/g, toRange: (decade) => getDecadeRange(Number(decade)) },
  { pattern: /\b([2-9]0)s\b/g, toRange: (decade) => getDecadeRange(1900 + Number(decade)) },
];

/**
 * Splits `searchText` into a page (`{ text, number }` or null), date ranges (`{ text, from, to }`)
 * and the remaining folded words. Pages and ranges go first because folding drops their
 * punctuation. A single year stays a word, so that it can also match a number in a name.
 */
export function parseSearchText(searchText) {
  let text = searchText.trimStart().slice(0, MAX_SEARCH_LENGTH).toLowerCase();
  text = text.replace(/(\d)['’]s/g, '$1s').replace(CIRCA_PATTERN, '$1');

  const pageMatch = PAGE_PATTERN.exec(text);
  const page = pageMatch && { text: `page ${pageMatch[1]}`, number: Number(pageMatch[1]) };
  text = text.replace(PAGE_PATTERN, ' ');

  const dateRanges = [];
  for (const { pattern, toRange } of DATE_FORMATS) {
    text = text.replace(pattern, (match, ...groups) => {
      dateRanges.push({ text: match.trim(), ...toRange(...groups) });
      return ' ';
    });
  }
  return {
    words: foldWords(text).slice(0, MAX_WORD_COUNT),
    isLastWordComplete: text.endsWith(' '),
    dateRanges,
    page,
  };
}

/** The inverse of `parseSearchText`, up to folding and order. */
export function formatSearchText({ words, dateRanges, page }) {
  const parts = page ? [page, ...dateRanges] : dateRanges;
  return [...words, ...parts.map(({ text }) => text)].join(' ');
}

function parseLastYear(yearOrDecade) {
  const year = parseInt(yearOrDecade, 10);
  return yearOrDecade.endsWith('s') ? getDecadeRange(year).to : year;
}

/** "1920-1933" in either order, or "1920-33". With a half-typed `endText` the range has no end. */
function parseSpan(startText, endText) {
  const start = Number(startText);
  if (endText.length >= 4) {
    const end = parseLastYear(endText);
    return { from: Math.min(start, end), to: Math.max(start, end) };
  }
  const endInSameCentury = Number(startText.slice(0, 2) + endText);
  const isAbbreviated = /^(?!19|20)\d\d$/.test(endText) && endInSameCentury >= start;
  return isAbbreviated
    ? { from: start, to: endInSameCentury }
    : { from: start, to: Infinity, isHalfTyped: true };
}
