import { getDecadeRange, isYearInRange } from '../years.js';
import { CONJUNCTIONS, EXCLUSION_KEYWORDS } from './keywords.js';

// The app shows an approximate year as "c. 1919".
const CIRCA_PATTERN = /(^|\s)(?:c|ca|circa)\.?\s*(?=[12]\d\d)/g;
const BETWEEN_PATTERN = /\bbetween\s+(?:the\s+)?(\d{4}s?|\d0s)\s*(?:and|&)\s*(?:the\s+)?(?=\d)/g;
const CONJUNCTION_SOURCE = `\\b(?:${CONJUNCTIONS.join('|')})\\b`;
const NEGATION_SOURCE = `\\b(?:${EXCLUSION_KEYWORDS.join('|')})\\s+(?:(?:from|in|the)\\s+)*`;
const LISTED_DATE_SOURCE = '(?:(?:before|after|since|the)\\s+)?\\d[\\ds-]*';
// "not 1920s or 1930s" negates both decades.
const NEGATED_LIST_PATTERN = new RegExp(
  `${NEGATION_SOURCE}${LISTED_DATE_SOURCE}(?:\\s+${CONJUNCTION_SOURCE}\\s+${LISTED_DATE_SOURCE})+`,
  'g',
);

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
  pattern: new RegExp(`(${NEGATION_SOURCE})?(${pattern.source})(?:\\s+or\\b)?`, 'g'),
  toRange,
}));

/**
 * Splits lower-case `text` into `dateRanges`, each `{ text, from, to }`, and the `remainingText`.
 * A negated range ("not 1930s") also has an `exclusionLabel`.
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
    );
  for (const { pattern, toRange } of DATE_FORMATS) {
    remainingText = remainingText.replace(pattern, (_, negation = '', dateText, ...dates) => {
      const exclusionLabel = negation ? dateText.trim() : null;
      dateRanges.push({ text: (negation + dateText).trim(), exclusionLabel, ...toRange(...dates) });
      return ' ';
    });
  }
  return { dateRanges, remainingText };
}

/**
 * Tests a recipe's year against `dateRanges`. Ranges that overlap narrow each other ("after 1900
 * before 1920"); ranges with no year in common are alternatives ("1920s or 1930s").
 */
export function createYearPredicate(dateRanges) {
  const excludedRanges = dateRanges.filter(({ exclusionLabel }) => exclusionLabel);
  const includedRanges = dateRanges.filter(({ exclusionLabel }) => !exclusionLabel);
  const intersection = {
    from: Math.max(...includedRanges.map(({ from }) => from)),
    to: Math.min(...includedRanges.map(({ to }) => to)),
  };
  const alternatives = intersection.from <= intersection.to ? [intersection] : includedRanges;
  return ({ year }) => {
    const hasYear = (range) => isYearInRange(year, range);
    if (excludedRanges.some(hasYear)) return false;
    return includedRanges.length === 0 || alternatives.some(hasYear);
  };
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
