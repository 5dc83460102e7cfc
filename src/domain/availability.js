import memoizeOne from 'memoize-one';
import { groupByKeys, sortByKey } from './collections.js';
import { listSatisfiedIngredientIds } from './ingredientStyles.js';

// The stock can hold ids that this catalog lacks, from a sister app or an earlier release.
const getAvailableIngredientIds = memoizeOne(({ ingredientsById }, stockedIngredientIds) => {
  const stockedIngredients = [...stockedIngredientIds]
    .map((id) => ingredientsById.get(id))
    .filter(Boolean);
  return new Set(
    stockedIngredients.flatMap((stocked) => listSatisfiedIngredientIds(stocked, ingredientsById)),
  );
});

/** Whether the ingredient, or a style that satisfies its lines, is in stock. */
export function isIngredientAvailable(index, stockedIngredientIds, ingredientId) {
  return getAvailableIngredientIds(index, stockedIngredientIds).has(ingredientId);
}

/** The distinct required ingredients that are not available. Empty means "can make". */
export function getMissingIngredientIds(index, stockedIngredientIds, recipe) {
  return listMissingIds(recipe, getAvailableIngredientIds(index, stockedIngredientIds));
}

function listMissingIds(recipe, availableIds) {
  return recipe.requiredIngredientIds.filter((id) => !availableIds.has(id));
}

/** The Set of recipes that the stock makes, and a Map of those one ingredient away to its id. */
export const getAvailability = memoizeOne((index, stockedIngredientIds) => {
  const availableIds = getAvailableIngredientIds(index, stockedIngredientIds);
  const makeableRecipes = new Set();
  const missingIdByOneAwayRecipe = new Map();
  index.recipes.forEach((recipe) => {
    const missingIds = listMissingIds(recipe, availableIds);
    if (missingIds.length === 0) makeableRecipes.add(recipe);
    if (missingIds.length === 1) missingIdByOneAwayRecipe.set(recipe, missingIds[0]);
  });
  return { makeableRecipes, missingIdByOneAwayRecipe };
});

/** Each ingredient that alone completes some recipes, with those recipes; most recipes first. */
export function listBuyNext(index, stockedIngredientIds) {
  const { missingIdByOneAwayRecipe } = getAvailability(index, stockedIngredientIds);
  return groupByIngredient(index, [...missingIdByOneAwayRecipe.keys()], (recipe) => [
    missingIdByOneAwayRecipe.get(recipe),
  ]);
}

/** The `count` ingredients that most recipes require by name, which is where an empty bar starts. */
export function listMostUsedIngredients(index, count) {
  return groupByIngredient(index, index.recipes, (recipe) => recipe.requiredIngredientIds)
    .slice(0, count)
    .map(({ ingredient }) => ingredient);
}

function groupByIngredient(index, recipes, getIngredientIds) {
  const recipesByIngredientId = groupByKeys(recipes, getIngredientIds);
  const groups = index.ingredients
    .filter(({ id }) => recipesByIngredientId.has(id))
    .map((ingredient) => ({ ingredient, recipes: recipesByIngredientId.get(ingredient.id) }));
  return sortByKey(groups, (group) => group.recipes.length, 'desc');
}
