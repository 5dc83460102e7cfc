import * as fc from 'fast-check';
import { buildIndex, queryNames } from '../../testing/buildIndex.js';
import { BOOK_STATUSES } from './bookComparison.js';
import { countFacets } from './facets.js';

const GROUP_VALUES = {
  spirits: ['Gin', 'Rum', 'Brandy'],
  types: ['Sour', 'Tiki'],
  creators: ['Donn Beach', 'Sam Ross'],
  sources: ['house', 'classic'],
  bookStatuses: BOOK_STATUSES,
  flagStates: ['flagged', 'unflagged'],
};
const TOGGLES = ['canMakeOnly', 'favoritesOnly', 'oneAwayOnly', 'notTriedOnly'];
const RECIPE_IDS = Array.from({ length: 25 }, (_, position) => `drink${position + 10}`);
const INGREDIENT_IDS = ['gin', 'old-tom', 'lime', 'cordial', 'sugar', 'salt'];
const INGREDIENT_TABLES = {
  ingredients: [
    { id: 'old-tom', parentId: 'gin' },
    { id: 'salt', optionalForCanMake: true },
  ],
  houseRecipes: [{ ingredientId: 'cordial', lines: ['lime', 'sugar'] }],
};
const CONTENTS = { 'old-tom': ['old-tom', 'gin'], cordial: ['cordial', 'lime', 'sugar'] };

/** The filter rules, written out for INGREDIENT_TABLES without any of the code under test. */
function passesReferenceFilter(recipe, filters, userState) {
  const { stockedIngredientIds: stock } = userState;
  const contents = recipe.lines.flatMap((id) => CONTENTS[id] ?? [id]);
  if ([recipe.baseSpirit, recipe.secondarySpirit].includes('Gin')) contents.push('gin');
  const isMissing = (id) =>
    id !== 'salt' && !stock.has(id) && !(id === 'gin' && stock.has('old-tom'));
  const missingCount = new Set(recipe.lines.filter(isMissing)).size;
  const flagState = userState.flaggedRecipeIds.has(recipe.id) ? 'flagged' : 'unflagged';
  const hasAny = (selected, values) =>
    selected.length === 0 || selected.some((value) => values.includes(value));
  const { yearRange } = filters;
  return (
    hasAny(filters.spirits, [recipe.baseSpirit, recipe.secondarySpirit]) &&
    hasAny(filters.types, [recipe.type]) &&
    hasAny(filters.creators, [recipe.creator]) &&
    hasAny(filters.sources, [recipe.source]) &&
    hasAny(filters.bookStatuses, [recipe.bookStatus]) &&
    hasAny(filters.flagStates, [flagState]) &&
    hasAny(filters.withIngredientIds, contents) &&
    !filters.withoutIngredientIds.some((id) => contents.includes(id)) &&
    (!yearRange || (recipe.year >= yearRange.from && recipe.year <= yearRange.to)) &&
    (!filters.canMakeOnly || missingCount === 0) &&
    (!filters.oneAwayOnly || missingCount === 1) &&
    (!filters.favoritesOnly || userState.favoriteRecipeIds.has(recipe.id)) &&
    (!filters.notTriedOnly || !userState.triedRecipeIds.has(recipe.id))
  );
}

const pickOne = (values) => fc.constantFrom(...values);
const pickSet = (values) => fc.subarray(values).map((subset) => new Set(subset));
// Most groups are unused in any one case, or nearly every case would list nothing.
const createSparseArbitrary = (arbitrary, unusedValue) =>
  fc.oneof({ arbitrary: fc.constant(unusedValue), weight: 5 }, arbitrary);

const yearArbitrary = fc.integer({ min: 1915, max: 1945 });
const recipeArbitrary = fc.record({
  baseSpirit: pickOne(GROUP_VALUES.spirits),
  secondarySpirit: pickOne([null, ...GROUP_VALUES.spirits]),
  type: pickOne(GROUP_VALUES.types),
  creator: pickOne([null, ...GROUP_VALUES.creators]),
  source: pickOne(GROUP_VALUES.sources),
  bookStatus: pickOne(BOOK_STATUSES),
  year: fc.option(yearArbitrary),
  lines: fc.array(pickOne(INGREDIENT_IDS), { minLength: 1, maxLength: 4 }),
});
const recipesArbitrary = fc.tuple(
  ...RECIPE_IDS.map((id) => recipeArbitrary.map((recipe) => ({ ...recipe, id, name: id }))),
);
const filtersArbitrary = fc.record({
  ...Object.fromEntries(
    Object.entries(GROUP_VALUES).map(([group, values]) => [
      group,
      createSparseArbitrary(fc.subarray(values), []),
    ]),
  ),
  ...Object.fromEntries(
    TOGGLES.map((toggle) => [toggle, createSparseArbitrary(fc.constant(true), false)]),
  ),
  withIngredientIds: createSparseArbitrary(fc.subarray(INGREDIENT_IDS), []),
  withoutIngredientIds: createSparseArbitrary(fc.subarray(INGREDIENT_IDS, { maxLength: 2 }), []),
  yearRange: createSparseArbitrary(
    yearArbitrary.map((from) => ({ from, to: from + 12 })),
    null,
  ),
});
const userStateArbitrary = fc.record({
  stockedIngredientIds: pickSet(INGREDIENT_IDS),
  favoriteRecipeIds: pickSet(RECIPE_IDS),
  flaggedRecipeIds: pickSet(RECIPE_IDS),
  triedRecipeIds: pickSet(RECIPE_IDS),
});
const caseArbitrary = fc.record({
  recipes: recipesArbitrary,
  filters: filtersArbitrary,
  userState: userStateArbitrary,
  searchText: pickOne(['', '', 'gin', 'sour 1930s', 'no lime', 'beech']),
});

function assertProperty(checkCase) {
  fc.assert(
    fc.property(caseArbitrary, (testCase) => {
      const index = buildIndex({ ...INGREDIENT_TABLES, recipes: testCase.recipes });
      checkCase({ ...testCase, index });
    }),
    { seed: 1806, numRuns: 200 },
  );
}

test('groups combine with AND and values with OR, as in the reference filter', () => {
  assertProperty(({ index, recipes, filters, userState }) => {
    const expected = recipes.filter((recipe) => passesReferenceFilter(recipe, filters, userState));
    expect(queryNames(index, { filters }, userState)).toEqual(expected.map(({ name }) => name));
  });
});

test('search text and filters list the intersection of their lists', () => {
  assertProperty(({ index, searchText, filters, userState }) => {
    const filteredNames = queryNames(index, { filters }, userState);
    const expected = queryNames(index, { searchText }).filter((name) =>
      filteredNames.includes(name),
    );
    expect(queryNames(index, { searchText, filters }, userState)).toEqual(expected);
  });
});

test('every count equals the rows that its chip lists', () => {
  assertProperty(({ index, searchText, filters, userState }) => {
    const facets = countFacets(index, { searchText, filters }, userState);
    const countRows = (change) =>
      queryNames(index, { searchText, filters: { ...filters, ...change } }, userState).length;

    expect(facets.recipeCount).toBe(countRows({}));
    for (const [group, values] of Object.entries(GROUP_VALUES)) {
      const counts = values.map((value) => facets[group].get(value) ?? 0);
      expect(counts).toEqual(values.map((value) => countRows({ [group]: [value] })));
    }
    for (const toggle of TOGGLES) {
      expect(facets.toggles[toggle]).toBe(countRows({ [toggle]: true }));
    }
    for (const [decade, count] of facets.decades) {
      expect(count).toBe(countRows({ yearRange: { from: decade, to: decade + 9 } }));
    }
  });
});
