import { buildIndex, listKeystrokes, searchNames } from '../../../testing/buildIndex.js';
import { queryRecipes } from '../recipeQuery.js';

const index = buildIndex({
  recipes: [
    { name: 'Daiquiri', year: 1898, lines: ['rum', 'lime'] },
    { name: 'Hotel Nacional', year: 1933, lines: ['rum', 'lime'] },
    { name: 'Penicillin', baseSpirit: 'Whiskey', year: 2005, lines: ['scotch', 'honey'] },
  ],
  bookEntries: [{ recipeId: 'daiquiri', pageNumber: 164 }],
});

test.each([
  '1933',
  'rum sour 1930s',
  "1930's",
  '1933-2005',
  '1933 to 2005',
  '1930s-40s',
  'between 1920 and 1933',
  'from 1920 to 1933',
  '19th century',
  '21st century',
  'sour no scotch',
  'anything with lime',
  'before 1900',
  'rum before 1900',
  'after 2000',
  'p 164',
  'p.164',
  'rum page 164',
  'rum no honey',
  'rum without honey',
  'rum with lime',
  'rum and lime',
  'rum from the 1930s',
  'the daiquiri',
])('no keystroke of %j empties the list', (text) => {
  const isEmpty = (searchText) => searchNames(index, searchText).length === 0;
  expect(listKeystrokes(text).filter(isEmpty)).toEqual([]);
});

test.each([
  ['193', ['Hotel Nacional']],
  ['1920-19', ['Hotel Nacional', 'Penicillin']],
  ['between 1920', ['Hotel Nacional', 'Penicillin']],
  ['19th c', ['Daiquiri']],
  ['p 16', ['Daiquiri']],
])('%j already narrows the list to %j', (searchText, expected) => {
  expect(searchNames(index, searchText)).toEqual(expected);
});

test.each(['rum 195', 'rum before', 'before rum', 'rum after 20', 'rum 1950-19'])(
  '%j keeps the matches of the other words, without a correction',
  (searchText) => {
    expect(queryRecipes(index, { searchText })).toMatchObject({
      recipes: [{ name: 'Daiquiri' }, { name: 'Hotel Nacional' }],
      correctedText: null,
    });
  },
);

test('a lone p is the start of a word', () => {
  expect(searchNames(index, 'p')).toEqual(['Penicillin']);
});

test('a number that cannot start a year must match', () => {
  expect(searchNames(index, 'rum 75')).toEqual([]);
});

test('the start of a year does not match a century', () => {
  expect(searchNames(index, '19')).toEqual(['Hotel Nacional']);
});
