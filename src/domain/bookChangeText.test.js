import * as fc from 'fast-check';

import { UNITS } from './amounts.js';
import { describeBookChange, formatBookChange, formatRevisionList } from './bookChangeText.js';

const ingredientsById = new Map([
  ['lime', { name: 'Lime juice' }],
  ['key-lime', { name: 'Lime juice' }],
  ['lemon', { name: 'Lemon juice' }],
]);

function createLine(amountMl, fields) {
  return {
    ingredientId: 'lime',
    amountMl,
    countUnit: 'none',
    countQty: null,
    note: null,
    ...fields,
  };
}

function createAmountChange(printedMl, currentMl) {
  return { kind: 'amount', printedLine: createLine(printedMl), currentLine: createLine(currentMl) };
}

function createReplacement(ingredientId) {
  return {
    kind: 'replaced',
    printedLine: createLine(30),
    currentLine: createLine(30, { ingredientId }),
  };
}

function formatChange(change, options) {
  return formatBookChange(change, { ingredientsById, unit: 'oz', ...options });
}

describe('formatBookChange', () => {
  test.each([
    ['Lime juice: ¾ oz → 1 oz', createAmountChange(22.5, 30)],
    ['Replaced: 1 oz Lime juice → 1 oz Lemon juice', createReplacement('lemon')],
    ['Lime juice: None → ½ oz', { kind: 'added', currentLine: createLine(15) }],
    [
      'Lime juice: rinse → None',
      { kind: 'removed', printedLine: createLine(null, { note: 'rinse' }) },
    ],
    ['Glass: Coupe → Rocks', { kind: 'glass', printedText: 'Coupe', currentText: 'Rocks' }],
    ['Garnish: Cherry → None', { kind: 'garnish', printedText: 'Cherry', currentText: null }],
  ])('%s', (expected, change) => {
    expect(formatChange(change)).toBe(expected);
  });

  test('both amounts follow the unit and the servings', () => {
    expect(formatChange(createAmountChange(22.5, 30), { unit: 'cl', servings: 2 })).toBe(
      'Lime juice: 4.5 cl → 6.0 cl',
    );
  });

  test('a change that ounces would hide is shown in ml', () => {
    expect(formatChange(createAmountChange(20, 22.5))).toBe('Lime juice: 20 ml → 23 ml');
  });

  test('a change that whole ml would hide is shown unrounded', () => {
    expect(formatChange(createAmountChange(22.5, 23))).toBe('Lime juice: 22.5 ml → 23 ml');
  });

  test('two ingredients with one name are distinguished by id', () => {
    expect(formatChange(createReplacement('key-lime'))).toContain(
      '(lime) → 1 oz Lime juice (key-lime)',
    );
  });

  test('two different amounts never have the same text', () => {
    const amountsArbitrary = fc.uniqueArray(
      fc.integer({ min: 1, max: 120 }).map((quarterCount) => quarterCount / 4),
      { minLength: 2, maxLength: 2 },
    );
    fc.assert(
      fc.property(amountsArbitrary, fc.constantFrom(...UNITS), (amounts, unit) => {
        const texts = describeBookChange(createAmountChange(...amounts), { ingredientsById, unit });
        expect(texts.printedText).not.toBe(texts.currentText);
      }),
      { seed: 64, numRuns: 500 },
    );
  });
});

test('formatRevisionList lists only revised recipes, in page order, with their notes', () => {
  const recipes = [
    {
      name: 'Gimlet',
      bookStatus: 'revised',
      bookEntry: { pageNumber: 112, changeNote: 'Drier.' },
      bookChanges: [createAmountChange(20, 30)],
    },
    { name: 'Mojito', bookStatus: 'new', bookEntry: null, bookChanges: [] },
    {
      name: 'Sidecar',
      bookStatus: 'revised',
      bookEntry: { pageNumber: 9, changeNote: 'No sugar rim.' },
      bookChanges: [],
    },
  ];
  expect(formatRevisionList(recipes, { ingredientsById, unit: 'cl' }).split('\n')).toEqual([
    'Second Pour: changes since the book',
    '',
    'Page 9: Sidecar',
    'No sugar rim.',
    '',
    'Page 112: Gimlet',
    '• Lime juice: 2.0 cl → 3.0 cl',
    'Drier.',
  ]);
});
