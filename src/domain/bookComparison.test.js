import * as fc from 'fast-check';

import { compareWithBook, computeBookStatus } from './bookComparison.js';

function createLine(ingredientId, amountMl, fields) {
  return { ingredientId, amountMl, countUnit: 'none', countQty: null, note: null, ...fields };
}

function createRecipe(lines, fields) {
  return {
    name: 'Daiquiri',
    glass: 'Coupe',
    garnish: 'Lime wheel',
    method: 'Shake.',
    lines,
    ...fields,
  };
}

function createEntry(lines, fields) {
  return {
    printedName: null,
    printedGlass: null,
    printedGarnish: null,
    printedMethod: null,
    changeNote: null,
    lines,
    ...fields,
  };
}

function compareLines(printedLines, currentLines) {
  return compareWithBook(createRecipe(currentLines), createEntry(printedLines));
}

const rum = createLine('rum', 60);
const lime = createLine('lime', 22.5);
const syrup = createLine('syrup', 15);
const bitters = createLine('bitters', null, { countUnit: 'dash', countQty: 2 });

describe('lines', () => {
  test('a changed amount holds the line objects that were passed in', () => {
    const currentLime = createLine('lime', 30);
    const changes = compareLines([rum, lime], [rum, currentLime]);
    expect(changes).toMatchObject([{ kind: 'amount' }]);
    expect(changes[0].printedLine).toBe(lime);
    expect(changes[0].currentLine).toBe(currentLime);
  });

  test('stored values are compared, even when they display alike', () => {
    expect(compareLines([createLine('lime', 20)], [lime])).toMatchObject([{ kind: 'amount' }]);
  });

  test('a blank printed amount is not compared', () => {
    expect(compareLines([createLine('lime', null)], [lime])).toEqual([]);
  });

  test('a changed count unit is a changed amount', () => {
    expect(compareLines([bitters], [{ ...bitters, countUnit: 'drop' }])).toMatchObject([
      { kind: 'amount' },
    ]);
  });

  test('an ingredient on two lines, one of them changed, is one change', () => {
    const [printedLine, currentLine] = [createLine('rum', 15), createLine('rum', 7.5)];
    expect(compareLines([rum, printedLine], [currentLine, rum])).toEqual([
      { kind: 'amount', printedLine, currentLine },
    ]);
  });

  test('two changed lines of one ingredient are paired by their notes', () => {
    const createFloat = (amountMl) => createLine('rum', amountMl, { note: 'float' });
    const changes = compareLines([rum, createFloat(15)], [createFloat(7.5), createLine('rum', 45)]);
    expect(changes.map(({ printedLine }) => printedLine.amountMl)).toEqual([15, 60]);
  });

  test('another ingredient in another amount is a replacement', () => {
    const honey = createLine('honey', 10);
    expect(compareLines([rum, syrup], [rum, honey])).toEqual([
      { kind: 'replaced', printedLine: syrup, currentLine: honey },
    ]);
  });

  test('dashes do not replace a volume', () => {
    expect(compareLines([rum, syrup], [rum, bitters])).toEqual([
      { kind: 'added', currentLine: bitters },
      { kind: 'removed', printedLine: syrup },
    ]);
  });

  test('a reworded note beside a number is no change', () => {
    expect(compareLines([{ ...lime, note: 'fresh' }], [{ ...lime, note: 'strained' }])).toEqual([]);
  });

  test('on a line without a number, the note is the amount', () => {
    const [printedLine, currentLine] = ['rinse', 'to top'].map((note) =>
      createLine('wine', null, { note }),
    );
    expect(compareLines([printedLine], [currentLine])).toMatchObject([{ kind: 'amount' }]);
  });
});

describe('texts', () => {
  test('blank printed fields are not compared', () => {
    expect(compareWithBook(createRecipe([rum]), createEntry([rum]))).toEqual([]);
  });

  test('typography is no change', () => {
    const recipe = createRecipe([rum], { name: "Bee's Knees" });
    const bookEntry = createEntry([rum], { printedName: 'BEE’S  KNEES', printedMethod: 'Shake' });
    expect(compareWithBook(recipe, bookEntry)).toEqual([]);
  });

  test('a dropped garnish is a change', () => {
    const bookEntry = createEntry([rum], { printedGarnish: 'Cherry' });
    expect(compareWithBook(createRecipe([rum], { garnish: null }), bookEntry)).toEqual([
      { kind: 'garnish', printedText: 'Cherry', currentText: null },
    ]);
  });

  test('a garnish printed as "None" equals no garnish', () => {
    const bookEntry = createEntry([rum], { printedGarnish: 'None' });
    expect(compareWithBook(createRecipe([rum], { garnish: null }), bookEntry)).toEqual([]);
  });
});

describe('computeBookStatus', () => {
  test.each([
    ['the same lines in another order', createEntry([lime, rum]), false, 'inBook'],
    ['other lines', createEntry([rum]), false, 'revised'],
    ['another glass', createEntry([rum, lime], { printedGlass: 'Rocks' }), false, 'revised'],
    [
      'the same lines and a note',
      createEntry([rum, lime], { changeNote: 'Kept.' }),
      false,
      'inBook',
    ],
    ['no printed lines', createEntry([]), false, 'inBook'],
    ['no printed lines and a note', createEntry([], { changeNote: 'Drier.' }), false, 'revised'],
    [
      'no printed lines and another name',
      createEntry([], { printedName: 'Rum Sour' }),
      false,
      'revised',
    ],
    ['an entry for a historic drink', createEntry([]), true, 'inBook'],
    ['no entry', null, false, 'new'],
    ['no entry for a historic drink', null, true, 'historic'],
  ])('%s', (_description, bookEntry, isHistoric, expected) => {
    expect(computeBookStatus({ recipe: createRecipe([rum, lime]), bookEntry, isHistoric })).toBe(
      expected,
    );
  });
});

describe('properties', () => {
  const PROPERTY_OPTIONS = { seed: 112, numRuns: 200 };
  const PRINTED_TEXTS = {
    printedName: 'Daiquiri',
    printedGlass: 'Coupe',
    printedGarnish: 'Lime wheel',
    printedMethod: 'Shake.',
  };

  // Small domains make repeated ingredients and equal amounts common.
  const lineArbitrary = fc
    .tuple(
      fc.constantFrom(rum, lime, bitters, createLine('', null)),
      fc.constantFrom('rum', 'gin', 'lime'),
      fc.constantFrom(null, 'float', 'rinse'),
    )
    .map(([line, ingredientId, note]) => ({ ...line, ingredientId, note }));
  const reorderingArbitrary = fc
    .array(lineArbitrary, { minLength: 1, maxLength: 8 })
    .chain((lines) =>
      fc.tuple(fc.constant(lines), fc.shuffledSubarray(lines, { minLength: lines.length })),
    );

  /** `applyEdit` receives the printed lines in any order and returns `{ recipe, expected }`. */
  function assertEditProperty(applyEdit) {
    fc.assert(
      fc.property(reorderingArbitrary, ([printedLines, reorderedLines]) => {
        const { recipe, expected } = applyEdit(reorderedLines.map((line) => ({ ...line })));
        expect(compareWithBook(recipe, createEntry(printedLines, PRINTED_TEXTS))).toEqual(expected);
      }),
      PROPERTY_OPTIONS,
    );
  }

  test('an unchanged or reordered recipe has no difference', () => {
    assertEditProperty((lines) => ({ recipe: createRecipe(lines), expected: [] }));
  });

  test.each([
    ['amount', { amountMl: 37.5, countUnit: 'none', countQty: null }],
    ['replaced', { ingredientId: 'mezcal' }],
  ])('one edited line gives exactly one "%s" change', (kind, fields) => {
    assertEditProperty(([printedLine, ...otherLines]) => {
      const isAmountPrinted = printedLine.amountMl || printedLine.countQty || printedLine.note;
      fc.pre(kind !== 'amount' || Boolean(isAmountPrinted));
      const currentLine = { ...printedLine, ...fields };
      return {
        recipe: createRecipe([currentLine, ...otherLines]),
        expected: [{ kind, printedLine, currentLine }],
      };
    });
  });

  test('one added line gives exactly that change', () => {
    assertEditProperty((lines) => ({
      recipe: createRecipe([rum, ...lines]),
      expected: [{ kind: 'added', currentLine: rum }],
    }));
  });

  test('one removed line gives exactly that change', () => {
    assertEditProperty(([printedLine, ...otherLines]) => ({
      recipe: createRecipe(otherLines),
      expected: [{ kind: 'removed', printedLine }],
    }));
  });

  test.each(['name', 'glass', 'garnish', 'method'])(
    'an edited %s gives exactly that change',
    (kind) => {
      assertEditProperty((lines) => ({
        recipe: createRecipe(lines, { [kind]: 'Edited' }),
        expected: [{ kind, printedText: createRecipe(lines)[kind], currentText: 'Edited' }],
      }));
    },
  );
});
