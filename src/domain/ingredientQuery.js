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

/** The ingredients whose name or alias matches `searchText`, by category and then by name. */
export function queryIngredients(index, { searchText = '' } = {}) {
  const ingredients = getIngredientsInCategoryOrder(index);
  if (searchText === '') return ingredients;
  const matches = new Set(getIngredientSearch(index)(searchText));
  return ingredients.filter((ingredient) => matches.has(ingredient));
}

/** The matching ingredients that some recipe contains: best match first, then most used. */
export function rankIngredients(index, searchText = '') {
  return getContainedIngredientSearch(index)(searchText);
}
