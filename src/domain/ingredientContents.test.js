import { buildIndex } from '../../testing/buildIndex.js';
import { findRecipesContaining } from './ingredientContents.js';

function containsIngredient(recipe, ingredientId) {
  const index = buildIndex({
    recipes: [{ name: 'Drink', ...recipe }],
    ingredients: [{ id: ingredientId }],
  });
  return findRecipesContaining(index, [ingredientId]).size === 1;
}

test.each([
  ['egg-white', 'egg'],
  ['citrus-vodka', 'vodka'],
  ['white-peach-puree', 'peach'],
  ['blood-orange-juice', 'orange-juice'],
  ['cranberry-juice', 'cranberries'],
  ['green-grapes', 'grape'],
  ['ginger-beer', 'ginger'],
  ['ginger-beer', 'ginger-beer'],
  ['orange-bitters', 'orange-bitters'],
])('%s contains %s', (lineId, ingredientId) => {
  expect(containsIngredient({ lines: [lineId] }, ingredientId)).toBe(true);
});

test.each([
  ['ginger-beer', 'gin'],
  ['ginger-beer', 'beer'],
  ['cream-of-coconut', 'cream'],
  ['cream-sherry', 'cream'],
  ['tonic-water', 'water'],
  ['orange-bitters', 'orange'],
  ['red-wine-vinegar', 'red-wine'],
])('%s does not contain %s', (lineId, ingredientId) => {
  expect(containsIngredient({ lines: [lineId] }, ingredientId)).toBe(false);
});

test('a recipe contains its base spirit', () => {
  expect(containsIngredient({ baseSpirit: 'Brandy', lines: ['pisco'] }, 'brandy')).toBe(true);
});

test('an ingredient contains the base spirit that is its category', () => {
  const index = buildIndex({
    recipes: [
      { name: 'Sidecar', baseSpirit: 'Brandy' },
      { name: 'Rose', lines: ['kirsch'] },
    ],
    ingredients: [{ id: 'brandy' }, { id: 'kirsch', category: 'Brandy' }],
  });
  expect(findRecipesContaining(index, ['brandy'])).toEqual(new Set(index.recipes));
});
