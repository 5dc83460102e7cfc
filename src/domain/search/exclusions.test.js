import { buildIndex, searchNames } from '../../../testing/buildIndex.js';
import { queryRecipes } from '../recipeQuery.js';

const index = buildIndex({
  recipes: [
    { name: 'Mule', baseSpirit: 'Agave', lines: ['mezcal', 'ginger-beer'] },
    { name: 'Fizz', baseSpirit: 'Agave', lines: ['mezcal', 'ginger-syrup', 'egg-white'] },
    { name: 'Alexander', baseSpirit: 'Gin', lines: ['gin', 'cream'] },
    { name: 'Tom and Jerry', lines: ['white-rum', 'batter'] },
    { name: 'Corpse Reviver No. 1', baseSpirit: 'Brandy' },
    { name: 'Corpse Reviver No. 2', baseSpirit: 'Gin', type: 'Daisy' },
    { name: 'Shirley Temple', baseSpirit: 'No alcohol' },
  ],
  houseRecipes: [{ ingredientId: 'batter', lines: ['egg', 'sugar'] }],
});

test.each([
  'mezcal ginger no egg',
  'mezcal ginger without egg',
  'no egg mezcal ginger',
  'mezcal no egg white',
  'mezcal no e',
  'mezcal no eg',
  'mezcal w/o egg',
  'mezcal without any egg',
  'mezcal, no egg, ginger',
  'no egg, with ginger',
  'mezcal no eggs',
  'the mezcal one with ginger, no egg',
  'mezcal with ginger but no egg',
])('%j leaves out the drink with egg', (searchText) => {
  expect(searchNames(index, searchText)).toEqual(['Mule']);
});

test('an exclusion looks inside house-made ingredients', () => {
  expect(searchNames(index, 'no sugar')).toEqual([
    'Alexander',
    'Corpse Reviver No. 1',
    'Corpse Reviver No. 2',
    'Fizz',
    'Mule',
    'Shirley Temple',
  ]);
});

test.each([
  'no egg no cream',
  'no egg or cream',
  'without egg and cream',
  'no egg and no cream',
  'no egg, cream',
  'no egg, no cream',
  'no egg, sugar, or cream',
  'no egg nor dairy',
])('%j excludes both', (searchText) => {
  expect(searchNames(index, searchText)).toEqual([
    'Corpse Reviver No. 1',
    'Corpse Reviver No. 2',
    'Mule',
    'Shirley Temple',
  ]);
});

test('a misspelled exclusion is corrected', () => {
  expect(searchNames(index, 'gin no craem')).toEqual(['Corpse Reviver No. 2']);
});

test('excluding gin keeps ginger', () => {
  expect(searchNames(index, 'mezcal no gin')).toEqual(['Fizz', 'Mule']);
});

test('a base spirit can be excluded', () => {
  expect(searchNames(index, 'corpse no brandy')).toEqual(['Corpse Reviver No. 2']);
});

test('excluding an unknown ingredient lists nothing, so that no drink seems free of it', () => {
  expect(searchNames(index, 'no gluten')).toEqual([]);
});

test.each([
  ['Corpse Reviver No. 2', ['Corpse Reviver No. 2']],
  ['corpse reviver no', ['Corpse Reviver No. 1', 'Corpse Reviver No. 2']],
  ['corpse reviver number two', ['Corpse Reviver No. 2']],
  ['corpse reviver no ', ['Corpse Reviver No. 1', 'Corpse Reviver No. 2']],
  ['no alc', ['Shirley Temple']],
  ['alcohol free', ['Shirley Temple']],
  ['no alcohol', ['Shirley Temple']],
  ['without alcohol', ['Shirley Temple']],
  ['non-alcoholic', ['Shirley Temple']],
])('%j is not an exclusion', (searchText, expected) => {
  expect(searchNames(index, searchText)).toEqual(expected);
});

test.each(['Not Rum Punch', 'Without Sugar'])('the drink %j is found by its name', (name) => {
  const nameIndex = buildIndex({ recipes: [{ name, lines: ['rum', 'sugar'] }] });
  expect(searchNames(nameIndex, name)).toEqual([name]);
});

describe('what a word excludes', () => {
  const wordIndex = buildIndex({
    recipes: [
      { name: 'Daiquiri', type: 'Sour', year: 1898, lines: ['rum', 'lime-juice'] },
      {
        name: 'Espresso Martini',
        type: 'Dessert',
        lines: ['rum', 'heavy-cream', 'sweet-vermouth'],
      },
      {
        name: 'Nonino Grog',
        type: 'Tiki',
        year: 1934,
        creator: 'Donn Beach',
        lines: ['rum', 'nutmeg'],
      },
      {
        name: 'Tuxedo No. 2',
        baseSpirit: 'Gin',
        type: 'Martini',
        lines: ['gin', 'sour-apple-liqueur'],
      },
    ],
    ingredients: [{ id: 'plymouth-gin', parentId: 'gin' }],
  });

  function listExcludedNames(searchText) {
    const listedNames = searchNames(wordIndex, searchText);
    return searchNames(wordIndex, '').filter((name) => !listedNames.includes(name));
  }

  test.each([
    ['a type', 'no tiki', ['Nonino Grog']],
    ['a type beside a term', 'rum no tiki', ['Nonino Grog', 'Tuxedo No. 2']],
    ['a type rather than an ingredient', 'no sour', ['Daiquiri']],
    ['an ingredient that starts with a type', 'no sour apple', ['Tuxedo No. 2']],
    ['a type and the drinks named after it', 'not a martini', ['Espresso Martini', 'Tuxedo No. 2']],
    ['a family of ingredients', 'no citrus', ['Daiquiri']],
    ['a drink', 'no daiquiri', ['Daiquiri']],
    ['a creator', 'not by donn beach', ['Nonino Grog']],
    ['a decade', 'not from the 1930s', ['Nonino Grog']],
    ['several decades', 'not 1890s or 1930s', ['Daiquiri', 'Nonino Grog']],
    ['what a style would list', 'no plymouth', ['Tuxedo No. 2']],
    ['the word after a stop word', 'not too sweet', ['Espresso Martini']],
  ])('%s: %j', (_, searchText, expected) => {
    expect(listExcludedNames(searchText)).toEqual(expected);
  });

  test.each(['no nut ', 'no nut rum', 'no nuts'])('%j does not mean nutmeg', (searchText) => {
    expect(searchNames(wordIndex, searchText)).toEqual([]);
  });

  test('"or" makes a list of comma-separated criteria', () => {
    expect(searchNames(wordIndex, 'rum, no gin, lime or cream')).toEqual(['Nonino Grog']);
  });

  test('a date ends a list', () => {
    expect(searchNames(wordIndex, 'no lime, 1930s, rum')).toEqual(['Nonino Grog']);
  });

  test.each([
    ['rum', []],
    ['tuxedo no 2', []],
    ['tuxedo no 1', []],
    ['no tiki', ['Tiki']],
    ['no nut', ['nutmeg']],
    ['no cream, gin', ['heavy cream', 'gin']],
    ['not 1930s', ['1930s']],
  ])('%j has the exclusionLabels %j', (searchText, expected) => {
    expect(queryRecipes(wordIndex, { searchText }).exclusionLabels).toEqual(expected);
  });
});
