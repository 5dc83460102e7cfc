import { buildIndex, queryNames } from '../../testing/buildIndex.js';

describe('base spirit', () => {
  const index = buildIndex({
    recipes: [
      { name: 'A', baseSpirit: 'Rum', lines: ['lime', 'rum'] },
      { name: 'B', baseSpirit: 'Brandy', secondarySpirit: 'Rum', type: 'Daisy' },
    ],
  });

  test.each([
    [['Rum'], ['A', 'B']],
    [['Brandy'], ['B']],
    [
      ['Rum', 'Brandy'],
      ['A', 'B'],
    ],
  ])('%j lists %j', (spirits, expected) => {
    expect(queryNames(index, { filters: { spirits } })).toEqual(expected);
  });

  test('a spirit and a type must both hold', () => {
    expect(queryNames(index, { filters: { spirits: ['Rum'], types: ['Sour'] } })).toEqual(['A']);
  });
});

describe('with and without an ingredient', () => {
  const index = buildIndex({
    recipes: [
      { name: 'Daiquiri', lines: ['rum', 'lime'] },
      { name: 'Fog Cutter', lines: ['rum', 'london-dry-gin', 'orgeat'] },
      { name: 'Gimlet', baseSpirit: 'Gin', lines: ['gin', 'lime'] },
    ],
    ingredients: [{ id: 'london-dry-gin', parentId: 'gin' }],
    houseRecipes: [
      { ingredientId: 'orgeat', lines: ['almond-milk', 'sugar'] },
      { ingredientId: 'almond-milk', lines: ['almond', 'water'] },
    ],
  });

  test.each([
    [{ withoutIngredientIds: ['gin'] }, ['Daiquiri']],
    [{ withoutIngredientIds: ['almond'] }, ['Daiquiri', 'Gimlet']],
    [{ withoutIngredientIds: ['almond', 'rum'] }, ['Gimlet']],
    [{ withIngredientIds: ['gin'] }, ['Fog Cutter', 'Gimlet']],
    [{ withIngredientIds: ['london-dry-gin'] }, ['Fog Cutter']],
    [{ withIngredientIds: ['almond'] }, ['Fog Cutter']],
    [{ withIngredientIds: ['almond', 'lime'] }, ['Daiquiri', 'Fog Cutter', 'Gimlet']],
    [{ withIngredientIds: ['lime'], withoutIngredientIds: ['rum'] }, ['Gimlet']],
    [{ withIngredientIds: ['dropped-by-a-release'] }, []],
  ])('%j lists %j', (filters, expected) => {
    expect(queryNames(index, { filters })).toEqual(expected);
  });
});

describe('year range', () => {
  const index = buildIndex({
    recipes: [
      { name: 'A', year: 1732 },
      { name: 'B', year: 1920 },
      { name: 'C', year: 1933 },
      { name: 'Undated' },
    ],
  });
  const queryRange = (from, to) => queryNames(index, { filters: { yearRange: { from, to } } });

  test('both ends are inclusive', () => {
    expect(queryRange(1920, 1933)).toEqual(['B', 'C']);
  });

  test('the full range keeps undated and earlier drinks', () => {
    expect(queryRange(1800, 2026)).toEqual(['A', 'B', 'C', 'Undated']);
  });

  test('a narrowed range drops undated drinks', () => {
    expect(queryRange(1801, 2026)).toEqual(['B', 'C']);
  });
});

describe('personal state', () => {
  const index = buildIndex({ recipes: [{ name: 'A' }, { name: 'B' }, { name: 'C' }] });
  const userState = {
    triedRecipeIds: new Set(['a']),
    favoriteRecipeIds: new Set(['b', 'retired']),
    flaggedRecipeIds: new Set(['c']),
  };

  test.each([
    [{ notTriedOnly: true }, ['B', 'C']],
    [{ favoritesOnly: true }, ['B']],
    [{ flagStates: ['flagged'] }, ['C']],
    [{ flagStates: ['unflagged'] }, ['A', 'B']],
    [{ flagStates: ['flagged', 'unflagged'] }, ['A', 'B', 'C']],
  ])('%j lists %j', (filters, expected) => {
    expect(queryNames(index, { filters }, userState)).toEqual(expected);
  });

  test('userState defaults to empty', () => {
    expect(queryNames(index, { filters: { notTriedOnly: true } })).toEqual(['A', 'B', 'C']);
  });
});
