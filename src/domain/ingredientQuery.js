import memoizeOne from 'memoize-one';
import { groupByKeys, sortByKey } from './collections.js';
import { findRecipesContaining } from './ingredientContents.js';
import { toSortKey } from './search/foldText.js';
import { createNameSearch } from './search/nameSearch.js';

const getIngredientsInCategoryOrder = memoizeOne((index) => {
  const groups = [...groupByKeys(index.ingredients, ({ category }) => [category])];
  return sortByKey(groups, ([category]) => toSortKey(category)).flatMap(([, group]) => group);
});

const getIngredientSearch = memoizeOne((index) => createNameSearch(index.ingredients));

const getContainedIngredientSearch = memoizeOne((index) => {
  const uses = index.ingredients
    .map((ingredient) => ({
      ingredient,
      count: findRecipesContaining(index, [ingredient.id]).size,
    }))
    .filter(({ count }) => count > 0);
  const mostUsedFirst = sortByKey(uses, ({ count }) => count, 'desc');
  return createNameSearch(mostUsedFirst.map(({ ingredient }) => ingredient));
});

/** Every ingredient by category and name; or those whose name or alias matches, best first. */
export function queryIngredients(index, { searchText = '' } = {}) {
  return searchText === ''
    ? getIngredientsInCategoryOrder(index)
    : getIngredientSearch(index)(searchText);
}

/** The matching ingredients that some recipe contains: best match first, then most used. */
export function rankIngredients(index, searchText = '') {
  return getContainedIngredientSearch(index)(searchText);
}
