import { buildIndex, searchNames } from '../../../testing/buildIndex.js';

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
  'mezcal no eg',
  'mezcal no eggs',
  'the mezcal one with ginger, no egg',
  'mezcal with ginger but no egg',
])('%j leaves out the drink with egg', (searchText) => {
  expect(searchNames(index, searchText)).toEqual(['Mule']);
});

test('an exclusion looks inside house-made ingredients', () => {
  expect(searchNames(index, 'no egg')).not.toContain('Tom and Jerry');
});

test.each(['no egg no cream', 'no egg or cream', 'without egg and cream', 'no egg and no cream'])(
  '%j excludes both',
  (searchText) => {
    expect(searchNames(index, searchText)).toEqual([
      'Corpse Reviver No. 1',
      'Corpse Reviver No. 2',
      'Mule',
      'Shirley Temple',
    ]);
  },
);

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
  expect(searchNames(index, 'no dairy')).toEqual([]);
});

test.each([
  ['Corpse Reviver No. 2', ['Corpse Reviver No. 2']],
  ['corpse reviver no', ['Corpse Reviver No. 1', 'Corpse Reviver No. 2']],
  ['corpse reviver number two', ['Corpse Reviver No. 2']],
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
