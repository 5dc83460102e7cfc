export const UNITS = ['oz', 'cl', 'ml', 'gill'];

export const ML_PER_UNIT = { oz: 29.5735, cl: 10, ml: 1, gill: 118.294, tsp: 5 };

const ML_PER_BAR_OUNCE = 30;
// Above this limit, 30 ml ounces no longer round back to the quarter ounce that was typed.
const MAX_BAR_OUNCES = 8.5;
const MAX_TEASPOON_OUNCES = 0.5;
const MAX_ROUNDING_ERROR_RATIO = 0.15;
const DECIMAL_PLACES = { cl: 1, ml: 0, gill: 2 };

const FRACTION_TOLERANCE = 0.005;
const FRACTION_GLYPHS = [
  [1 / 8, '⅛'],
  [1 / 4, '¼'],
  [1 / 3, '⅓'],
  [3 / 8, '⅜'],
  [1 / 2, '½'],
  [5 / 8, '⅝'],
  [2 / 3, '⅔'],
  [3 / 4, '¾'],
  [7 / 8, '⅞'],
];
const PLURAL_COUNT_UNITS = {
  dash: 'dashes',
  barspoon: 'barspoons',
  drop: 'drops',
  pinch: 'pinches',
};

/** Converts the ounces that an editor typed to the stored `amountMl`. */
export function convertOuncesToMl(ounces) {
  return ounces * (ounces <= MAX_BAR_OUNCES ? ML_PER_BAR_OUNCE : ML_PER_UNIT.oz);
}

/** Exact for typed quarter ounces, so that the 30 ml ounce does not drift when multiplied. */
function convertMlToOunces(amountMl) {
  const barOunces = amountMl / ML_PER_BAR_OUNCE;
  const isBarMeasure = barOunces <= MAX_BAR_OUNCES && Number.isInteger(barOunces * 4);
  return isBarMeasure ? barOunces : amountMl / ML_PER_UNIT.oz;
}

function roundToQuarter(value) {
  return Math.round(value * 4) / 4;
}

function formatDecimal(value) {
  const rounded = Math.round(value * 100) / 100;
  return rounded === 0 ? '<0.01' : String(rounded);
}

function formatFraction(value) {
  const integerPart = Math.floor(value);
  const match = FRACTION_GLYPHS.find(
    ([fraction]) => Math.abs(value - integerPart - fraction) < FRACTION_TOLERANCE,
  );
  return match ? `${integerPart || ''}${match[1]}` : formatDecimal(value);
}

function formatOunces(amountMl, servings) {
  const ounces = convertMlToOunces(amountMl) * servings;
  const roundedOunces = roundToQuarter(ounces);
  const errorRatio = Math.abs(roundedOunces - ounces) / ounces;
  if (ounces >= MAX_TEASPOON_OUNCES || errorRatio <= MAX_ROUNDING_ERROR_RATIO) {
    return `${formatFraction(roundedOunces)} oz`;
  }
  const teaspoons = roundToQuarter((amountMl * servings) / ML_PER_UNIT.tsp);
  return teaspoons === 0 ? '<¼ tsp' : `${formatFraction(teaspoons)} tsp`;
}

function formatDecimalVolume(amountMl, unit) {
  const decimalPlaces = DECIMAL_PLACES[unit];
  const scale = 10 ** decimalPlaces;
  const stepCount = Math.round((amountMl * scale) / ML_PER_UNIT[unit]);
  const digits = (Math.max(stepCount, 1) / scale).toFixed(decimalPlaces);
  return `${stepCount === 0 ? '<' : ''}${digits} ${unit}`;
}

function formatCountAmount(quantity, countUnit) {
  if (countUnit === 'gram') return `${formatDecimal(quantity)} g`;
  if (countUnit === 'whole') return formatFraction(quantity);
  const isPlural = quantity >= 1 + FRACTION_TOLERANCE;
  return `${formatFraction(quantity)} ${isPlural ? PLURAL_COUNT_UNITS[countUnit] : countUnit}`;
}

/**
 * Formats a recipe line's amount: '¾ oz', '2 dashes', '1' for a whole item, or '' for a line
 * without a number, such as a rinse. `unit` applies to volumes only.
 */
export function formatAmount(line, unit, servings = 1) {
  if (line.amountMl) {
    return unit === 'oz'
      ? formatOunces(line.amountMl, servings)
      : formatDecimalVolume(line.amountMl * servings, unit);
  }
  return line.countQty ? formatCountAmount(line.countQty * servings, line.countUnit) : '';
}
