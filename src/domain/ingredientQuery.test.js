import { buildIndex, listNames } from '../../testing/buildIndex.js';
import { queryIngredients, rankIngredients } from './ingredientQuery.js';

const index = buildIndex({
  recipes: [
    { name: 'Buck', lines: ['gin', 'ginger-syrup'] },
    { name: 'Fizz', lines: ['sloe-gin', 'ginger-syrup'] },
  ],
  ingredients: [
    { name: 'Sloe gin', category: 'Liqueurs' },
    { name: 'Curaçao', category: 'Liqueurs', aliases: ['Orange liqueur'] },
    { name: 'Gin', category: 'Gin' },
    { name: 'Old Tom gin', category: 'Gin', parentId: 'gin' },
    { name: 'Ginger syrup', category: 'Syrups' },
    { name: 'Fresh ginger', category: 'Spices' },
  ],
  houseRecipes: [{ ingredientId: 'ginger-syrup', lines: ['fresh-ginger'] }],
});

describe('queryIngredients', () => {
  test('lists by category, then by name', () => {
    expect(listNames(queryIngredients(index))).toEqual([
      'Gin',
      'Old Tom gin',
      'Curaçao',
      'Sloe gin',
      'Fresh ginger',
      'Ginger syrup',
    ]);
  });

  test.each([
    ['curacao', ['Curaçao']],
    ['orange', ['Curaçao']],
    ['gin tom', ['Old Tom gin']],
    ['ginger', ['Fresh ginger', 'Ginger syrup']],
    ['inger', []],
  ])('%j lists %j', (searchText, expected) => {
    expect(listNames(queryIngredients(index, { searchText }))).toEqual(expected);
  });
});

describe('rankIngredients', () => {
  test('ranks the exact name, a whole word, the start of the name, then the rest', () => {
    expect(listNames(rankIngredients(index, 'gin'))).toEqual([
      'Gin',
      'Sloe gin',
      'Ginger syrup',
      'Fresh ginger',
    ]);
  });

  test('without text lists what the drinks contain, most used first', () => {
    expect(listNames(rankIngredients(index, ''))).toEqual([
      'Fresh ginger',
      'Gin',
      'Ginger syrup',
      'Sloe gin',
    ]);
  });
});
