import { buildIndex } from '../../testing/buildIndex.js';
import { formatByline, formatMissingIngredients, formatRecipe } from './recipeText.js';

const index = buildIndex({
  recipes: [
    {
      name: 'Sazerac',
      baseSpirit: 'Whiskey',
      secondarySpirit: 'Brandy',
      glass: 'Rocks',
      method: 'Stir.',
      lines: [
        'rye',
        { ingredientId: 'bitters', countUnit: 'dash', countQty: 3 },
        { ingredientId: 'absinthe', amountMl: null, note: 'rinse' },
      ],
    },
  ],
});
const [sazerac] = index.recipes;

test('a byline names both spirits and omits what is unknown', () => {
  expect(formatByline(sazerac)).toBe('Whiskey & Brandy');
});

test.each([
  [[], null],
  [['rye', 'bitters'], 'Missing: rye, bitters'],
  [['rye', 'bitters', 'absinthe'], 'Missing 3 ingredients'],
])('missing %j reads %j', (missingIds, expectedText) => {
  expect(formatMissingIngredients(index, missingIds)).toBe(expectedText);
});

test('shared text is the whole recipe, scaled and with its line notes', () => {
  expect(
    formatRecipe(sazerac, { ingredientsById: index.ingredientsById, unit: 'ml', servings: 2 }),
  ).toBe(
    'Sazerac\nWhiskey & Brandy\nFor 2 drinks\n\n60 ml Rye\n6 dashes Bitters\nAbsinthe (rinse)\n\nStir.\n\nGlass: Rocks',
  );
});
