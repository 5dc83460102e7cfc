import { buildIndex, listKeystrokes, searchNames } from '../../../testing/buildIndex.js';
import { describeMatch } from './matchReason.js';
import { suggestFilters } from './suggestions.js';

const index = buildIndex({
  recipes: [
    { name: 'Daiquiri', year: 1898, creator: 'Jennings Cox', lines: ['white-rum', 'lime-juice'] },
    { name: 'Zombie', type: 'Tiki', year: 1934, creator: 'Donn Beach', lines: ['dark-rum'] },
    { name: 'Clover Club', baseSpirit: 'Gin', year: 1901, lines: ['gin', 'egg-white'] },
    { name: 'Bronx', baseSpirit: 'Gin', type: 'Martini', lines: ['gin', 'orange-juice'] },
    { name: 'Whiskey Sour', baseSpirit: 'Whiskey', year: 1870, lines: ['rye', 'lemon-juice'] },
    { name: 'Blood and Sand', baseSpirit: 'Whiskey', type: 'Manhattan', lines: ['scotch'] },
  ],
});

test.each([
  ['two spirits', 'gin or rum', ['Bronx', 'Clover Club', 'Daiquiri', 'Zombie']],
  ['two ingredients', 'lemon or lime', ['Daiquiri', 'Whiskey Sour']],
  ['three words', 'egg or orange or scotch', ['Blood and Sand', 'Bronx', 'Clover Club']],
  ['two full names', 'donn beach or jennings cox', ['Daiquiri', 'Zombie']],
  ['a name with a stop word', 'blood and sand or zombie', ['Blood and Sand', 'Zombie']],
  ['words with articles', 'a bronx or a zombie', ['Bronx', 'Zombie']],
  ['two spirits of one type', 'gin or whiskey sour', ['Clover Club', 'Whiskey Sour']],
  ['two spirits after a type', 'sour with whiskey or rum', ['Daiquiri', 'Whiskey Sour']],
  ['two spirits with their types', 'gin martini or rum sour', ['Bronx', 'Daiquiri']],
  ['two styles of one ingredient', 'white or dark rum', ['Daiquiri', 'Zombie']],
  ['a list with commas', 'egg, orange, or scotch', ['Blood and Sand', 'Bronx', 'Clover Club']],
  ['words after "either"', 'either lemon or lime', ['Daiquiri', 'Whiskey Sour']],
  ['words around "and/or"', 'lemon and/or lime', ['Daiquiri', 'Whiskey Sour']],
  ['two pairs', 'gin or rum, tiki or martini', ['Bronx', 'Zombie']],
  ['an unknown word', 'soju or tiki', ['Zombie']],
  ['two years', '1898 or 1934', ['Daiquiri', 'Zombie']],
  ['two decades', '1890s or 1930s', ['Daiquiri', 'Zombie']],
  ['a decade and a year', '1890s or 1934', ['Daiquiri', 'Zombie']],
  ['a type and a decade', 'tiki or from the 1890s', ['Daiquiri', 'Zombie']],
  ['overlapping ranges', '1890-1900 or 1900 to 1910', ['Clover Club', 'Daiquiri']],
  ['two open ranges', 'before 1880 or after 1930', ['Whiskey Sour', 'Zombie']],
])('"or" joins %s: %j', (_, searchText, expected) => {
  expect(searchNames(index, searchText).sort()).toEqual(expected);
});

test('"or" between dates does not join the words around them', () => {
  expect(searchNames(index, 'rum 1890s or 1900s sour')).toEqual(['Daiquiri']);
});

test('"and" between two decades lists both', () => {
  expect(searchNames(index, '1890s and 1930s')).toEqual(['Daiquiri', 'Zombie']);
});

test('a negation does not cover a date bound after "and"', () => {
  expect(searchNames(index, 'not 1890s and before 1900')).toEqual(['Whiskey Sour']);
});

test('a negation covers each of several date ranges', () => {
  expect(searchNames(index, 'rum not before 1880 or after 1930')).toEqual(['Daiquiri']);
});

test('an exclusion applies to every alternative', () => {
  expect(searchNames(index, 'gin or tiki no egg').sort()).toEqual(['Bronx', 'Zombie']);
});

test('"or" after an unknown exclusion lists nothing', () => {
  expect(searchNames(index, 'no soju or egg')).toEqual([]);
});

test('a final "or" is the start of a word', () => {
  expect(searchNames(index, 'gin or')).toEqual(['Bronx']);
});

test.each(['tiki or a bronx', '1930s or 1890s', '1930s and 1890s'])(
  '%j keeps its first match while typed',
  (text) => {
    for (const searchText of listKeystrokes(text)) {
      expect(searchNames(index, searchText)).toContain('Zombie');
    }
  },
);

test('the reason for a match comes from the alternative that matched', () => {
  const cloverClub = index.recipesById.get('clover-club');
  expect(describeMatch(index, cloverClub, 'white rum or gin')).toBeNull();
});

test.each(['gin or rum', '1890s or 1930s'])('%j suggests no filter', (searchText) => {
  expect(suggestFilters(index, { searchText })).toEqual([]);
});
