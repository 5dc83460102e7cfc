import memoizeOne from 'memoize-one';
import { groupByKeys, listDistinct, sortByKey } from './collections.js';

// Each sort key splits the recipes into runs of equal value, in ascending order. A run is in name
// order, and a recipe without a value is in no run.
const RUN_BUILDERS = {
  name: ({ recipes }) => recipes.map((recipe) => [recipe]),
  date: ({ recipes }) => listRuns(recipes, ({ year }) => year),
  creator: ({ creators }) => creators.map(({ recipes }) => recipes),
  page: ({ recipes }) => listRuns(recipes, ({ bookEntry }) => bookEntry?.pageNumber ?? null),
};

const getOrderCache = memoizeOne((index) => new Map([['name:asc', index.recipes]]));

/**
 * Every recipe in the given order, computed once per index. In both directions ties are in name
 * order and recipes without a value come last.
 */
export function getSortedRecipes(index, { key, direction }) {
  const orderCache = getOrderCache(index);
  const cacheKey = `${key}:${direction}`;
  if (!orderCache.has(cacheKey)) {
    const runs = RUN_BUILDERS[key](index);
    const recipesWithValue = (direction === 'desc' ? runs.reverse() : runs).flat();
    orderCache.set(cacheKey, listDistinct([...recipesWithValue, ...index.recipes]));
  }
  return orderCache.get(cacheKey);
}

/** `recipes` from the highest score to the lowest; equal scores keep their order. */
export function sortByScore(recipes, scores) {
  return [].concat(...listRuns(recipes, (recipe) => scores.get(recipe)).reverse());
}

function listRuns(recipes, getValue) {
  const runsByValue = groupByKeys(recipes, (recipe) => [getValue(recipe)]);
  runsByValue.delete(null);
  return sortByKey([...runsByValue], ([value]) => value).map(([, run]) => run);
}
