import * as fc from 'fast-check';

import { convertOuncesToMl, formatAmount, UNITS } from './amounts.js';

const PROPERTY_OPTIONS = { seed: 1934, numRuns: 1000 };
const servingsArbitrary = fc.integer({ min: 1, max: 12 });

const createVolumeLine = (amountMl) => ({ amountMl, countUnit: 'none', countQty: null });
const createCountLine = (countQty, countUnit) => ({ amountMl: null, countUnit, countQty });

describe('volumes', () => {
  test.each([
    [60, 'oz', '2 oz'],
    [60, 'cl', '6.0 cl'],
    [60, 'ml', '60 ml'],
    [60, 'gill', '0.51 gill'],
    [22.5, 'oz', '¾ oz'],
    [22.5, 'cl', '2.3 cl'],
    [22.5, 'ml', '23 ml'],
    [45, 'oz', '1½ oz'],
    [20, 'oz', '¾ oz'],
    [7.5, 'oz', '¼ oz'],
    [750, 'oz', '25¼ oz'],
  ])('%d ml in %s is "%s"', (amountMl, unit, expected) => {
    expect(formatAmount(createVolumeLine(amountMl), unit)).toBe(expected);
  });

  test.each([
    [2.5, '½ tsp'],
    [3.75, '¾ tsp'],
    [5, '1 tsp'],
    [10, '2 tsp'],
  ])('%d ml, which quarter ounces would misstate, is "%s"', (amountMl, expected) => {
    expect(formatAmount(createVolumeLine(amountMl), 'oz')).toBe(expected);
  });

  test.each([
    [0.5, 'gill', '<0.01 gill'],
    [0.5, 'oz', '<¼ tsp'],
    [0.4, 'cl', '<0.1 cl'],
    [0.4, 'ml', '<1 ml'],
  ])('%d ml, below the smallest step of %s, is "%s"', (amountMl, unit, expected) => {
    expect(formatAmount(createVolumeLine(amountMl), unit)).toBe(expected);
  });

  test('five servings of 2 oz are 10 oz', () => {
    expect(formatAmount(createVolumeLine(60), 'oz', 5)).toBe('10 oz');
  });

  test('teaspoons become ounces once the servings add up', () => {
    expect(formatAmount(createVolumeLine(5), 'oz', 6)).toBe('1 oz');
  });
});

describe('counts', () => {
  test.each(UNITS)('dashes are not converted to %s', (unit) => {
    expect(formatAmount(createCountLine(2, 'dash'), unit)).toBe('2 dashes');
  });

  test.each([
    [1, 'dash', '1 dash'],
    [0.5, 'barspoon', '½ barspoon'],
    [1.5, 'barspoon', '1½ barspoons'],
    [3, 'drop', '3 drops'],
    [2, 'pinch', '2 pinches'],
    [1, 'whole', '1'],
    [0.33333333, 'whole', '⅓'],
    [0.2, 'whole', '0.2'],
    [2.5, 'gram', '2.5 g'],
  ])('%d %s is "%s"', (countQty, countUnit, expected) => {
    expect(formatAmount(createCountLine(countQty, countUnit), 'oz')).toBe(expected);
  });

  test('servings multiply a count', () => {
    expect(formatAmount(createCountLine(1, 'dash'), 'ml', 3)).toBe('3 dashes');
  });

  test('a rinse or a top has no amount', () => {
    expect(formatAmount(createVolumeLine(null), 'oz', 4)).toBe('');
  });
});

test.each([
  [1, 30],
  [8.5, 255],
  [10, 295.735],
])('%d typed oz are stored as %d ml', (ounces, expectedMl) => {
  expect(convertOuncesToMl(ounces)).toBeCloseTo(expectedMl, 6);
});

test('quarter ounces read back as typed at 1 to 12 servings', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 160 }), servingsArbitrary, (quarterCount, servings) => {
      const line = createVolumeLine(convertOuncesToMl(quarterCount / 4));
      const totalCount = quarterCount * servings;
      const expected = `${Math.floor(totalCount / 4) || ''}${['', '¼', '½', '¾'][totalCount % 4]} oz`;
      expect(formatAmount(line, 'oz', servings)).toBe(expected);
    }),
    PROPERTY_OPTIONS,
  );
});

test('no amount shows as zero', () => {
  const quantityArbitrary = fc.double({ min: 0.0001, max: 5000, noNaN: true });
  const lineArbitrary = fc.oneof(
    quantityArbitrary.map(createVolumeLine),
    fc
      .tuple(quantityArbitrary, fc.constantFrom('dash', 'whole', 'gram'))
      .map(([countQty, countUnit]) => createCountLine(countQty, countUnit)),
  );
  fc.assert(
    fc.property(
      lineArbitrary,
      fc.constantFrom(...UNITS),
      servingsArbitrary,
      (line, unit, servings) => {
        expect(formatAmount(line, unit, servings)).toMatch(/[1-9¼-¾⅓-⅞]/);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
