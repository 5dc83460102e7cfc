import { buildIndex } from '../../testing/buildIndex.js';
import { findRecipesContaining } from './ingredientContents.js';

const index = buildIndex({
  recipes: [
    { name: 'Flip', lines: ['egg'] },
    { name: 'Gin Fizz', lines: ['gin', 'egg-white'] },
    { name: 'Mule', lines: ['ginger-beer'] },
  ],
});

const findNamesContaining = (id) => [...findRecipesContaining(index, [id])].map(({ name }) => name);

test('an ingredient that is named after another contains it', () => {
  expect(findNamesContaining('egg')).toEqual(['Flip', 'Gin Fizz']);
});

test('a name must start with the whole words of the other', () => {
  expect(findNamesContaining('gin')).toEqual(['Gin Fizz']);
});
