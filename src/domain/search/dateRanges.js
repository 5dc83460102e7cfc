import { getDecadeRange } from '../years.js';
import { CONJUNCTIONS, EXCLUSION_KEYWORDS } from './keywords.js';

// The app shows an approximate year as "c. 1919".
const CIRCA_PATTERN = /(^|\s)(?:c|ca|circa)\.?\s*(?=[12]\d\d)/g;
const BETWEEN_PATTERN = /\bbetween\s+(?:the\s+)?(\d{4}s?|\d0s)\s*(?:and|&)\s*(?:the\s+)?(?=\d)/g;
const CONJUNCTION_SOURCE = `\\b(?:${CONJUNCTIONS.join('|')})\\b`;
const NEGATION_SOURCE = `\\b(?:${EXCLUSION_KEYWORDS.join('|')})\\s+(?:(?:from|in|the)\\s+)*`;
const SEPARATOR_SOURCE = `\\s+(?:${CONJUNCTION_SOURCE}(?:\\s+the)?|n?or\\s+(?:before|after|since))\\s+`;
// "not 1920s or 1930s" negates both dates; "not 1920s and before 1950" only the first.
const NEGATED_LIST_PATTERN = new RegExp(
  `${NEGATION_SOURCE}(?:(?:before|after|since)\\s+)?\\d[\\ds-]*(?:${SEPARATOR_SOURCE}\\d[\\ds-]*)+`,
  'g',
);
// "1920s and 1930s" means either decade.
const DECADE_LIST_PATTERN = /(\d0s)\s+(?:and|&)\s+(?=(?:the\s+)?(?:\d{4}|\d0s))/g;

// Tried in order; each takes its matches out of the text.
const DATE_FORMATS = [
  {
    pattern: /\b(?:before|pre)[\s-]*(\d{4}s?)\b/,
    toRange: (date) => ({ from: -Infinity, to: parseDate(date).from - 1 }),
  },
  {
    pattern: /\b(?:after|post)[\s-]*(\d{4}s?)\b/,
    toRange: (date) => ({ from: parseDate(date).to + 1, to: Infinity }),
  },
  {
    pattern: /\bsince\s*(\d{4}s?)\b/,
    toRange: (date) => ({ from: parseDate(date).from, to: Infinity }),
  },
  {
    pattern: /\b(\d{4}s?|[2-9]0s)\s*(?:[-–—]|to(?:\s+the)?(?=\s+\d))\s*(\d{1,4}s?\b|$)/,
    toRange: parseSpan,
  },
  { pattern: /\b(\d{3}0s|[2-9]0s)\b/, toRange: (decade) => parseDate(decade) },
].map(({ pattern, toRange }) => ({
  pattern: new RegExp(`(${NEGATION_SOURCE})?(${pattern.source})`, 'g'),
  toRange,
}));

/**
 * Splits lower-case `text` into `dateRanges`, each `{ text, from, to }`, and the `remainingText`.
 * A negated range ("not 1930s") also has an `exclusionLabel`. A range beside an "or" is only one
 * alternative, so it stays in the text as a single word for `parseDateWord`.
 */
export function extractDateRanges(text) {
  const dateRanges = [];
  let remainingText = text
    .replace(/(\d)['’]s/g, '$1s')
    .replace(/['‘’](?=\d0s)/g, '')
    .replace(CIRCA_PATTERN, '$1')
    .replace(BETWEEN_PATTERN, '$1 to ')
    .replace(NEGATED_LIST_PATTERN, (list) =>
      list.replace(new RegExp(CONJUNCTION_SOURCE, 'g'), 'not'),
    )
    .replace(DECADE_LIST_PATTERN, '$1 or ');
  for (const { pattern, toRange } of DATE_FORMATS) {
    remainingText = remainingText.replace(pattern, (match, negation, dateText, ...dates) => {
      const [offset, wholeText] = dates.splice(-2);
      if (!negation && isBesideOr(wholeText, offset, offset + match.length))
        return toDateWord(dateText);
      const exclusionLabel = negation ? dateText.trim() : null;
      dateRanges.push({ text: match.trim(), exclusionLabel, ...toRange(...dates) });
      return ' ';
    });
  }
  return { dateRanges, remainingText };
}

function isBesideOr(text, start, end) {
  return (
    /\bor\s+(?:(?:from|in|the)\s+)*$/.test(text.slice(0, start)) || /^\s+or\s/.test(text.slice(end))
  );
}

/** "before 1900" → "before1900" and "1920-33" → "1920to33", which folding leaves whole. */
function toDateWord(dateText) {
  return dateText.replace(/[-–—]/, 'to').replace(/the|\s/g, '');
}

/** The range of a word that `extractDateRanges` left in the text; undefined for any other word. */
export function parseDateWord(word) {
  return /\d/.test(word) ? extractDateRanges(word.replace('to', '-')).dateRanges[0] : undefined;
}

/** The range of "1934" or "1930s". `baseYear` is added to a two-digit date such as "30s". */
function parseDate(text, baseYear = 1900) {
  const number = parseInt(text, 10);
  const year = number < 100 ? baseYear + number : number;
  return text.endsWith('s') ? getDecadeRange(year) : { from: year, to: year };
}

/** Two dates in either order. With a half-typed `endText` the range has no end. */
function parseSpan(startText, endText) {
  const start = parseDate(startText);
  if (/^(?:\d?|19|20|\d{3})$/.test(endText))
    return { from: start.from, to: Infinity, isHalfTyped: true };

  // A two-digit end follows the start: "1920-33" ends in 1933, and "1890s-10s" in 1919.
  const baseYear = start.from - (start.from % 100);
  const isInNextCentury = parseDate(endText, baseYear).to < start.from;
  const end = parseDate(endText, isInNextCentury ? baseYear + 100 : baseYear);
  return { from: Math.min(start.from, end.from), to: Math.max(start.to, end.to) };
}
