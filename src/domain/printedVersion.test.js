import { buildIndex } from '../../testing/buildIndex.js';
import { describeLineChange, getPrintedVersion } from './printedVersion.js';

function buildSour(lines, bookEntry) {
  const index = buildIndex({
    recipes: [{ id: 'sour', lines }],
    bookEntries: [{ recipeId: 'sour', ...bookEntry }],
  });
  const [recipe] = index.recipes;
  const describeLine = (line) =>
    describeLineChange(recipe, line, { ingredientsById: index.ingredientsById, unit: 'oz' });
  return {
    recipe,
    currentTexts: recipe.lines.map(describeLine),
    printedTexts: recipe.bookEntry.lines.map(describeLine),
  };
}

test('a blank printed field is taken from today’s recipe', () => {
  const { recipe } = buildSour(['rum'], { printedGlass: 'Rocks' });
  expect(getPrintedVersion(recipe)).toMatchObject({
    glass: 'Rocks',
    lines: recipe.lines,
    method: recipe.method,
  });
});

test('an added line is marked in today’s version', () => {
  expect(buildSour(['rum', 'egg'], { lines: ['rum'] }).currentTexts).toEqual([
    null,
    'Not in the book',
  ]);
});

test('a removed line is marked in the printed version', () => {
  expect(buildSour(['rum'], { lines: ['rum', 'egg'] }).printedTexts).toEqual([
    null,
    'Now left out',
  ]);
});

test('a replaced line names its counterpart in each version', () => {
  expect(buildSour(['rye'], { lines: ['bourbon'] })).toMatchObject({
    currentTexts: ['1 oz Bourbon in the book'],
    printedTexts: ['Now 1 oz Rye'],
  });
});
