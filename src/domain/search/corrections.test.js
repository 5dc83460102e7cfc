import { buildIndex } from '../../../testing/buildIndex.js';
import { queryRecipes } from '../recipeQuery.js';

const index = buildIndex({
  recipes: [
    { name: 'Daiquiri', year: 1898, lines: ['rum', 'lime'] },
    { name: 'Mai Tai', year: 1944, lines: ['rum', 'lime', 'mint'] },
    { name: 'Negroni', baseSpirit: 'Gin', lines: ['gin', 'campari'] },
    { name: 'Sidecar', baseSpirit: 'Brandy', lines: ['brandy', 'lemon'] },
    { name: 'Basil Smash', baseSpirit: 'Gin', lines: ['gin', 'thai-basil', 'mint'] },
    { name: 'Eggnog', baseSpirit: 'Brandy', lines: ['brandy', 'milk'] },
  ],
});

test.each([
  ['a missing letter', 'daquiri', 'daiquiri', 'Daiquiri'],
  ['an extra letter', 'negronni', 'negroni', 'Negroni'],
  ['swapped letters', 'lemno', 'lemon', 'Sidecar'],
  ['a wrong first letter', 'kampari', 'campari', 'Negroni'],
  ['two errors in a long word', 'daquiry', 'daiquiri', 'Daiquiri'],
  ['an error in a half-typed word', 'daqui', 'daiquiri', 'Daiquiri'],
  ['errors in two words', 'basel smesh', 'basil smash', 'Basil Smash'],
  ['a split word', 'side car', 'sidecar', 'Sidecar'],
  ['a known word in a misspelled name', 'mai thai', 'mai tai', 'Mai Tai'],
  ['an error beside a date', 'daquiri before 1900', 'daiquiri before 1900', 'Daiquiri'],
  ['an error beside a half-typed date', 'daquiri bef', 'daiquiri bef', 'Daiquiri'],
  ['a decade without its s', '1940', '1940s', 'Mai Tai'],
])('%s is corrected: %j to %j', (_, searchText, correctedText, name) => {
  expect(queryRecipes(index, { searchText })).toMatchObject({ recipes: [{ name }], correctedText });
});

test('of two equally close words, the one in more recipes is chosen', () => {
  expect(queryRecipes(index, { searchText: 'mink' }).correctedText).toBe('mint');
});

test('the correction that agrees with the other words is chosen', () => {
  expect(queryRecipes(index, { searchText: 'brandy mink' }).correctedText).toBe('brandy milk');
});

test('text that matches is not corrected', () => {
  expect(queryRecipes(index, { searchText: 'milk' })).toMatchObject({
    recipes: [{ name: 'Eggnog' }],
    correctedText: null,
  });
});

test.each([
  ['known words that share no recipe', { searchText: 'rum milk' }],
  ['a word that is close to none', { searchText: 'xylophone' }],
  ['a year', { searchText: '1899' }],
  ['a match that a filter hides', { searchText: 'milk', filters: { spirits: ['Rum'] } }],
])('there is no correction for %s', (_, query) => {
  expect(queryRecipes(index, query)).toMatchObject({ recipes: [], correctedText: null });
});
