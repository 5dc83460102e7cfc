import { buildIndex, listNames, queryNames } from '../../testing/buildIndex.js';
import {
  getMissingIngredientIds,
  isIngredientAvailable,
  listBuyNext,
  listMostUsedIngredients,
} from './availability.js';
import { countFacets } from './facets.js';

describe('getMissingIngredientIds', () => {
  function listMissingIds(lines, stockedIds) {
    const index = buildIndex({
      recipes: [{ name: 'Drink', garnish: 'Cherry', lines }],
      ingredients: [
        { id: 'old-tom-gin', parentId: 'gin' },
        { id: 'dry-gin', parentId: 'gin' },
        { id: 'navy-gin', parentId: 'dry-gin' },
        { id: 'bottled-syrup', parentId: 'syrup' },
        { id: 'salt', optionalForCanMake: true },
      ],
      houseRecipes: [{ ingredientId: 'syrup', lines: ['sugar', 'water'] }],
    });
    return getMissingIngredientIds(index, new Set(stockedIds), index.recipes[0]);
  }

  test.each([
    ['a style satisfies its parent', ['gin'], ['old-tom-gin'], []],
    ['a style satisfies its grandparent', ['gin'], ['navy-gin'], []],
    ['a parent does not satisfy its style', ['old-tom-gin'], ['gin'], ['old-tom-gin']],
    ['a style does not satisfy its sibling', ['old-tom-gin'], ['dry-gin'], ['old-tom-gin']],
    ['components do not satisfy a house-made ingredient', ['syrup'], ['sugar', 'water'], ['syrup']],
    ['a style does not satisfy a house-made ingredient', ['syrup'], ['bottled-syrup'], ['syrup']],
    ['a house-made ingredient satisfies itself', ['syrup'], ['syrup'], []],
    ['optional lines and the garnish are ignored', ['gin', 'salt'], ['gin'], []],
    ['an ingredient on two lines is missing once', ['rum', 'lime', 'rum'], ['lime'], ['rum']],
    ['a stocked id that the catalog lacks is ignored', ['gin'], ['unknown'], ['gin']],
  ])('%s', (_, lines, stockedIds, expected) => {
    expect(listMissingIds(lines, stockedIds)).toEqual(expected);
  });
});

describe('lists and counts', () => {
  const index = buildIndex({
    recipes: [
      { name: 'Daiquiri', lines: ['rum', 'lime', 'syrup'] },
      { name: 'Gimlet', lines: ['gin', 'lime', 'syrup'] },
      { name: 'Negroni', lines: ['gin', 'campari', 'vermouth'] },
    ],
    ingredients: [{ id: 'dry-gin', parentId: 'gin' }],
  });

  test('the My Bar count, filter count, rows and badges agree', () => {
    const stockedIngredientIds = new Set(['rum', 'gin', 'lime', 'syrup']);
    const userState = { stockedIngredientIds };
    const query = { filters: { canMakeOnly: true } };
    const badgedRecipes = index.recipes.filter(
      (recipe) => getMissingIngredientIds(index, stockedIngredientIds, recipe).length === 0,
    );

    expect(countFacets(index, {}, userState).toggles.canMakeOnly).toBe(2);
    expect(countFacets(index, query, userState).recipeCount).toBe(2);
    expect(queryNames(index, query, userState)).toEqual(['Daiquiri', 'Gimlet']);
    expect(listNames(badgedRecipes)).toEqual(['Daiquiri', 'Gimlet']);
  });

  test('an ingredient is available through a stocked style', () => {
    expect(isIngredientAvailable(index, new Set(['dry-gin']), 'gin')).toBe(true);
    expect(isIngredientAvailable(index, new Set(['gin']), 'dry-gin')).toBe(false);
  });

  test('listBuyNext starts with the ingredient that completes most recipes', () => {
    expect(listBuyNext(index, new Set(['rum', 'gin', 'syrup', 'vermouth']))).toMatchObject([
      { ingredient: { id: 'lime' }, recipes: [{ name: 'Daiquiri' }, { name: 'Gimlet' }] },
      { ingredient: { id: 'campari' }, recipes: [{ name: 'Negroni' }] },
    ]);
  });

  test('listMostUsedIngredients counts the lines that name an ingredient, not its styles', () => {
    expect(listNames(listMostUsedIngredients(index, 3))).toEqual(['Gin', 'Lime', 'Syrup']);
  });
});

test('a recipe with rum on two lines and lime is one ingredient away once rum is stocked', () => {
  const lines = ['rum', { ingredientId: 'rum', note: 'float' }, 'lime'];
  const index = buildIndex({ recipes: [{ name: 'Grog', lines }] });
  const stockedIngredientIds = new Set(['rum']);

  expect(queryNames(index, { filters: { oneAwayOnly: true } }, { stockedIngredientIds })).toEqual([
    'Grog',
  ]);
  expect(listBuyNext(index, stockedIngredientIds)).toMatchObject([{ ingredient: { id: 'lime' } }]);
});
