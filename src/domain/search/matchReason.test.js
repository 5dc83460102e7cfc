import { buildIndex } from '../../../testing/buildIndex.js';
import { describeMatch } from './matchReason.js';

const index = buildIndex({
  recipes: [
    {
      name: 'Penicillin',
      baseSpirit: 'Whiskey',
      creator: 'Sam Ross',
      year: 2005,
      lines: ['blended-malt', 'lemon-juice', 'honey-syrup', 'ginger-syrup'],
    },
  ],
  ingredients: [
    { id: 'blended-malt', parentId: 'whiskey' },
    { id: 'lemon-juice', parentId: 'citrus' },
    { id: 'heather-honey-syrup', parentId: 'honey-syrup' },
  ],
  bookEntries: [{ recipeId: 'penicillin', pageNumber: 64, printedName: 'Cold Remedy' }],
});
const [recipe] = index.recipes;

test.each([
  ['ginger', 'With ginger syrup'],
  ['ginger syrup', 'With ginger syrup'],
  ['gimger', 'With ginger syrup'],
  ['whiskey lemon ginger', 'With lemon juice, ginger syrup'],
  ['citrus', 'With lemon juice'],
  ['heather', 'Works with heather honey syrup'],
  ['remedy', 'Printed as Cold Remedy'],
  ['sour', 'Sour'],
  ['honey sour', 'Sour · With honey syrup'],
  ['p 64', 'Page 64'],
])('%j is explained as %j', (searchText, expected) => {
  expect(describeMatch(index, recipe, searchText)).toBe(expected);
});

test.each(['', 'peni', 'ross', 'whiskey', '2005', '2000s'])('%j needs no reason', (searchText) => {
  expect(describeMatch(index, recipe, searchText)).toBeNull();
});

test('a recipe that does not match has no reason', () => {
  expect(describeMatch(index, recipe, 'ginger 1930s')).toBeNull();
});
