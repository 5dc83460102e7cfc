import { z } from 'zod';

import { convertOuncesToMl, ML_PER_UNIT } from '../../../src/domain/amounts.js';

// A date that a spreadsheet shows as a number (days since 1900) is above this limit.
const MAX_QUANTITY = 20_000;
const STORED_SIGNIFICANT_DIGITS = 8;

const DECIMAL_PATTERN = /^\+?(\d+|\d*[.,]\d+)$/;
const FRACTION_PATTERN = /^(?:(\d+)[ -]+)?(\d+) ?\/ ?(\d+)$/;
const DATE_PATTERN =
  /^(\d{1,2}[-.] ?\p{L}{3,4}\.?(-\d+)?|\p{L}{3,4}[-. ]+\d{1,4}|\d+([-/.])\d+\3\d+.*|0\d\/\d+)$/u;
const RANGE_PATTERN = /^[\d.,/ ]+(-|–|—|to|or)[\d.,/ ]+$/;
const THOUSANDS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

const UNIT_SPELLINGS = {
  oz: /^(fl|fluid)?(oz|ounce)s?$/,
  ml: /^(ml|millilit(er|re))s?$/,
  cl: /^(cl|centilit(er|re))s?$/,
  tsp: /^(tsp|teaspoon)s?$/,
  gill: /^gills?$/,
  dash: /^dash(es)?$/,
  barspoon: /^(barspoon|bsp)s?$/,
  drop: /^drops?$/,
  whole: /^(whole|each|pieces?)$/,
  pinch: /^pinch(es)?$/,
  gram: /^(g|grams?|grammes?)$/,
};
const UNIT_NAMES = Object.keys(UNIT_SPELLINGS);

/** Rewrites "1½" as "1 1/2" and "1 200" as "1200". */
function normalizeQuantityText(text) {
  return text
    .replace(/[¼-¾⅐-⅞]|[¹²³⁴-⁹]+/g, ' $&')
    .normalize('NFKC')
    .replace(/^(\d{1,2}) (\d{3})\b/, '$1$2')
    .replace(/⁄/g, '/')
    .trim();
}

/** Returns NaN unless `text` is a decimal, a proper fraction or a mixed number. */
function parseQuantity(text) {
  if (DECIMAL_PATTERN.test(text)) return Number(text.replace(',', '.'));
  const [, integerPart = 0, numerator, denominator] = text.match(FRACTION_PATTERN) ?? [];
  const fraction = numerator / denominator;
  // An improper fraction such as "11/2" is usually "1 1/2" without its space.
  return fraction < 1 ? Number(integerPart) + fraction : NaN;
}

function findQuantityError(text) {
  const quantity = parseQuantity(text);
  if (DATE_PATTERN.test(text) || quantity > MAX_QUANTITY) {
    return 'The spreadsheet seems to have turned a fraction into a date. Type it as a decimal, like 0.75.';
  }
  if (quantity > 0) return null;
  if (quantity === 0) return 'An amount must be more than zero.';
  if (RANGE_PATTERN.test(text)) {
    return 'This is a range. Type one number, and put the range in the note column.';
  }
  return 'This is not a number. Type one like 2, 0.75, 3/4 or 1 1/2, and put words under unit or note.';
}

export const quantity = z
  .string()
  .overwrite(normalizeQuantityText)
  .refine((text) => !findQuantityError(text), { error: ({ input }) => findQuantityError(input) })
  .transform(parseQuantity);

export const unit = z
  .string()
  .transform((text) => text.normalize('NFKC').toLowerCase().replace(/[. ]/g, ''))
  .transform((text) => UNIT_NAMES.find((name) => UNIT_SPELLINGS[name].test(text)))
  .pipe(z.string(`This unit is not known. Use one of: ${UNIT_NAMES.join(', ')}.`));

/** Returns `{ column, message }` if a line's amount, unit and note are inconsistent, else null. */
export function findLineAmountError(row) {
  const { cells } = row.origin;
  if (row.amount && !cells.unit) {
    return { column: 'unit', message: 'The amount needs a unit. For eggs or leaves, use "whole".' };
  }
  if (!cells.amount && (row.unit || !cells.note)) {
    return {
      column: 'amount',
      message: 'Type an amount. For a rinse or a top, leave the unit empty too and type a note.',
    };
  }
  // Only in these units are both readings of "1.500" plausible.
  if (['ml', 'gram'].includes(row.unit) && THOUSANDS_PATTERN.test(cells.amount)) {
    return {
      column: 'amount',
      message: `This could mean ${row.amount} or ${cells.amount.replace(/\D/, '')}. Type it without a thousands separator and with at most two decimals.`,
    };
  }
  return null;
}

// Removes floating-point noise, so that 2.25 cl and ¾ oz are stored as the same number.
function roundQuantity(value) {
  return Number(value.toPrecision(STORED_SIGNIFICANT_DIGITS));
}

/** Converts a line's parsed `amount` and `unit` to the release's amount fields. */
export function toStoredAmount(row) {
  if (!row.amount) return { amountMl: null, countUnit: 'none', countQty: null };
  if (!(row.unit in ML_PER_UNIT)) {
    return { amountMl: null, countUnit: row.unit, countQty: roundQuantity(row.amount) };
  }
  const amountMl =
    row.unit === 'oz' ? convertOuncesToMl(row.amount) : row.amount * ML_PER_UNIT[row.unit];
  return { amountMl: roundQuantity(amountMl), countUnit: 'none', countQty: null };
}
