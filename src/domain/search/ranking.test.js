import { buildIndex, queryNames, searchNames } from '../../../testing/buildIndex.js';

function rankNames(recipes, searchText) {
  return searchNames(buildIndex({ recipes }), searchText);
}

test('the order is exact name, name, creator, type, ingredient', () => {
  const recipes = [
    { name: 'A', lines: ['pour-over-coffee'] },
    { name: 'B', type: 'Long pour' },
    { name: 'C', creator: 'Second Pour' },
    { name: 'Last Pour' },
    { name: 'Pour' },
  ];
  expect(rankNames(recipes, 'pour')).toEqual(['Pour', 'Last Pour', 'C', 'B', 'A']);
});

test('a base spirit ranks above an ingredient', () => {
  const recipes = [
    { name: 'Fog Cutter', lines: ['gin'] },
    { name: 'Gimlet', baseSpirit: 'Gin' },
  ];
  expect(rankNames(recipes, 'gin')).toEqual(['Gimlet', 'Fog Cutter']);
});

test('a whole word ranks above a prefix', () => {
  const recipes = [{ name: 'Porto Flip' }, { name: 'White Port Cooler' }];
  expect(rankNames(recipes, 'port')).toEqual(['White Port Cooler', 'Porto Flip']);
});

test('the drinks of a spirit rank above a name that only starts with it', () => {
  const recipes = [{ name: 'Ginger Snap' }, { name: 'Martini', baseSpirit: 'Gin' }];
  expect(rankNames(recipes, 'gin')).toEqual(['Martini', 'Ginger Snap']);
});

test('the drinks of a rare ingredient rank above a name that only starts with it', () => {
  const recipes = [{ name: 'Colada' }, { name: 'Cuba Libre', lines: ['cola'] }];
  expect(rankNames(recipes, 'cola')).toEqual(['Cuba Libre', 'Colada']);
});

test('a half-typed name stays above the drinks of a common ingredient', () => {
  const saltedRecipes = [...'ABCDEF'].map((name) => ({ name, lines: ['salt'] }));
  expect(rankNames([...saltedRecipes, { name: 'Salty Dog' }], 'salt')[0]).toBe('Salty Dog');
});

test('a name that starts with the text ranks above one that has it later', () => {
  const recipes = [{ name: 'Black Manhattan' }, { name: 'Manhattan' }];
  expect(rankNames(recipes, 'man')).toEqual(['Manhattan', 'Black Manhattan']);
});

test('two words in one ingredient rank above the same words apart', () => {
  const recipes = [
    { name: 'Greenpoint', lines: ['yellow-chartreuse'] },
    { name: 'Last Word', lines: ['green-chartreuse'] },
  ];
  expect(rankNames(recipes, 'green chartreuse')).toEqual(['Last Word', 'Greenpoint']);
});

test('a line that names a style ranks above a line that the style satisfies', () => {
  const index = buildIndex({
    recipes: [
      { name: 'Airmail', lines: ['sparkling-wine'] },
      { name: 'Kir Royale', lines: ['champagne'] },
    ],
    ingredients: [{ id: 'champagne', parentId: 'sparkling-wine' }],
  });
  expect(searchNames(index, 'champagne')).toEqual(['Kir Royale', 'Airmail']);
});

describe('the Old-Fashioned and its variations', () => {
  const names = ['Old-Fashioned', 'Oaxaca Old-Fashioned', 'Monte Carlo'];
  const index = buildIndex({ recipes: names.map((name) => ({ name, type: 'Old-fashioned' })) });

  test.each([
    'old fashioned',
    'old-fashioned',
    'oldfashioned',
    'an old fashioned',
    'old fashioneds',
  ])('%j lists the original first', (searchText) => {
    expect(searchNames(index, searchText)).toEqual(names);
  });

  test('a chosen sort wins over relevance', () => {
    const query = { searchText: 'old fashioned', sort: { key: 'name', direction: 'asc' } };
    expect(queryNames(index, query)).toEqual([
      'Monte Carlo',
      'Oaxaca Old-Fashioned',
      'Old-Fashioned',
    ]);
  });
});

test('an ingredient typed in full ranks above its words spread over better fields', () => {
  const recipes = [
    { name: 'Old Tom Friend', baseSpirit: 'Gin' },
    { name: 'Martinez', lines: ['old-tom-gin'] },
  ];
  expect(rankNames(recipes, 'old tom gin')).toEqual(['Martinez', 'Old Tom Friend']);
});
