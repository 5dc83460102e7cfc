import { applyConditions, listFilterConditions } from './filterConditions.js';
import { getSortedRecipes, sortByScore } from './recipeSort.js';
import { searchRecipes } from './search/searchRecipes.js';

export { buildRecipeIndex } from './recipeIndex.js';

const NAME_SORT = { key: 'name', direction: 'asc' };
const RELEVANCE_SORT = { key: 'relevance', direction: 'desc' };

/**
 * The one path from search text, filters and sort to a list of recipes.
 *
 * @param index The result of `buildRecipeIndex`.
 * @param query `filters` may be partial. A null `sort` is relevance while searching, else name.
 * @param userState Sets of ids, each optional. They are cached by identity, so never mutate one.
 * @returns `recipes` (shared between calls: do not mutate), `correctedText` (null unless a typo was
 *   corrected), `exclusionLabels` (names of what the text excluded) and the applied `sort`.
 */
export function queryRecipes(index, { searchText = '', filters, sort = null } = {}, userState) {
  const search = searchRecipes(index, searchText);
  const conditions = listFilterConditions(index, filters, userState);
  const { correctedText, exclusionLabels, scores } = search;

  if (scores && !sort) {
    const recipes = sortByScore(applyConditions(search.recipes, conditions), scores);
    return { recipes, correctedText, exclusionLabels, sort: RELEVANCE_SORT };
  }
  const appliedSort = sort ?? NAME_SORT;
  const sortedRecipes = getSortedRecipes(index, appliedSort);
  const matches = scores ? sortedRecipes.filter((recipe) => scores.has(recipe)) : sortedRecipes;
  return {
    recipes: applyConditions(matches, conditions),
    correctedText,
    exclusionLabels,
    sort: appliedSort,
  };
}
