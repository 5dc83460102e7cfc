import { buildIndex, queryNames } from '../../testing/buildIndex.js';
import { queryRecipes } from './recipeQuery.js';

const index = buildIndex({
  recipes: [
    { name: 'Zombie', creator: 'Donn Beach', year: 1934 },
    { name: 'Éclair' },
    { name: 'Hanky Panky', creator: 'Ada Coleman', year: 1925 },
    { name: 'Navy Grog', creator: 'Donn Beach', year: 1934 },
  ],
  bookEntries: [
    { recipeId: 'zombie', pageNumber: 9 },
    { recipeId: 'navy-grog', pageNumber: 10 },
  ],
});

test.each([
  ['name', 'asc', ['Éclair', 'Hanky Panky', 'Navy Grog', 'Zombie']],
  ['name', 'desc', ['Zombie', 'Navy Grog', 'Hanky Panky', 'Éclair']],
  ['date', 'asc', ['Hanky Panky', 'Navy Grog', 'Zombie', 'Éclair']],
  ['date', 'desc', ['Navy Grog', 'Zombie', 'Hanky Panky', 'Éclair']],
  ['creator', 'asc', ['Navy Grog', 'Zombie', 'Hanky Panky', 'Éclair']],
  ['creator', 'desc', ['Hanky Panky', 'Navy Grog', 'Zombie', 'Éclair']],
  ['page', 'asc', ['Zombie', 'Navy Grog', 'Éclair', 'Hanky Panky']],
  ['page', 'desc', ['Navy Grog', 'Zombie', 'Éclair', 'Hanky Panky']],
])('by %s, %s: ties are by name and recipes without a value last', (key, direction, expected) => {
  expect(queryNames(index, { sort: { key, direction } })).toEqual(expected);
});

test('the default sort is by name', () => {
  expect(queryRecipes(index).sort).toEqual({ key: 'name', direction: 'asc' });
});

test('the default sort while searching is by relevance', () => {
  expect(queryRecipes(index, { searchText: 'beach' }).sort.key).toBe('relevance');
});

test('an order that is cached for one index is not used for another', () => {
  const query = { sort: { key: 'date', direction: 'asc' } };
  queryRecipes(index, query);
  expect(queryNames(buildIndex({ recipes: [{ name: 'Gimlet' }] }), query)).toEqual(['Gimlet']);
});
