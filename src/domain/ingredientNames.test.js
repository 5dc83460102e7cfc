import { buildIndex } from '../../testing/buildIndex.js';
import { formatIngredientInSentence } from './ingredientNames.js';

const index = buildIndex({
  recipes: [
    {
      name: 'Mosquito',
      description: 'Like a Ginger Rogers, with Campari beside the ginger. Mezcal is the base.',
      lines: ['mezcal', 'campari', 'ginger-syrup'],
    },
  ],
  ingredients: [{ name: 'Grand Marnier' }, { name: "Don's mix" }],
});

test.each([
  ['ginger-syrup', 'ginger syrup'],
  ['mezcal', 'mezcal'],
  ['campari', 'Campari'],
  ['grand-marnier', 'Grand Marnier'],
  ['dons-mix', "Don's mix"],
  ['dropped-syrup', 'dropped syrup'],
])('%s reads as %j', (ingredientId, expected) => {
  expect(formatIngredientInSentence(index, ingredientId)).toBe(expected);
});
