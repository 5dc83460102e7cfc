import { buildIndex, listNames } from '../../testing/buildIndex.js';
import { listGarnishedRecipes, listStyleRecipes, summarizeUses } from './ingredientUses.js';

const index = buildIndex({
  recipes: [
    { name: 'Grog', lines: ['rum', 'ginger'], garnish: 'Lime wedge' },
    { name: 'Daiquiri', lines: ['white-rum'], garnish: 'Lime wheel and candied ginger' },
    { name: 'Zombie', lines: ['overproof-rum', 'simple-syrup'], garnish: 'Cherry' },
  ],
  ingredients: [
    { name: 'White rum', parentId: 'rum' },
    { name: 'Overproof rum', parentId: 'white-rum' },
    { name: 'Spiced rum', parentId: 'rum' },
    { name: 'Lime' },
    { name: 'Candied ginger' },
    { name: 'Cocktail cherry', aliases: ['Cherry'] },
    { name: 'Quince' },
  ],
  houseRecipes: [{ ingredientId: 'simple-syrup' }],
});
const getIngredient = (id) => index.ingredientsById.get(id);

test('the recipes of a style are found at any depth', () => {
  expect(listNames(listStyleRecipes(getIngredient('rum')))).toEqual(['Daiquiri', 'Zombie']);
});

test('every cut of a fruit counts as its garnish', () => {
  expect(listNames(listGarnishedRecipes(index, getIngredient('lime')))).toEqual([
    'Daiquiri',
    'Grog',
  ]);
});

test('a garnish counts only for the longest ingredient name in it', () => {
  expect(listGarnishedRecipes(index, getIngredient('ginger'))).toEqual([]);
});

test.each([
  ['rum', 'Used in 1 drink · Styles in 2 drinks'],
  ['spiced-rum', 'Works in 1 drink'],
  ['candied-ginger', 'Garnishes 1 drink'],
  ['cocktail-cherry', 'Garnishes 1 drink'],
  ['sugar', 'Used in 1 house recipe'],
  ['quince', 'No drink requires it'],
])('the summary of %s is "%s"', (id, expected) => {
  expect(summarizeUses(index, getIngredient(id))).toBe(expected);
});
