import memoizeOne from 'memoize-one';

import { groupByKeys, listDistinct, sortByKey, sortByName } from './collections.js';
import { formatCount } from './formatCount.js';
import { toSortKey } from './search/foldText.js';

const GARNISH_SEPARATOR = /,| and | or /;

/** "mint sprig" → "mint sprig", "sprig", "mint": every run of words, longest first. */
function listWordRuns(text) {
  const words = text.split(' ');
  const runs = words.flatMap((_, end) =>
    words.slice(0, end + 1).map((_, start) => words.slice(start, end + 1).join(' ')),
  );
  return sortByKey(runs, (run) => run.length, 'desc');
}

/** Each part of a garnish names one ingredient, the longest that fits: candied ginger, not ginger. */
const getRecipesByGarnishIngredient = memoizeOne(({ recipes, ingredients }) => {
  // An ingredient's name overrides another's alias.
  const ingredientsByName = new Map([
    ...ingredients.flatMap((item) => item.aliases.map((alias) => [toSortKey(alias), item])),
    ...ingredients.map((item) => [item.sortKey, item]),
  ]);
  const findIngredient = (part) =>
    ingredientsByName.get(listWordRuns(toSortKey(part)).find((run) => ingredientsByName.has(run)));
  return groupByKeys(
    recipes,
    ({ garnish }) => new Set(garnish?.split(GARNISH_SEPARATOR).map(findIngredient)),
  );
});

/** The recipes whose garnish names `ingredient`, by name. */
export function listGarnishedRecipes(index, ingredient) {
  return getRecipesByGarnishIngredient(index).get(ingredient) ?? [];
}

/** The recipes that call for a style of `ingredient` at any depth, and not for `ingredient` itself. */
export function listStyleRecipes(ingredient) {
  const recipes = ingredient.styles.flatMap((style) => [
    ...style.recipes,
    ...listStyleRecipes(style),
  ]);
  const ownRecipes = new Set(ingredient.recipes);
  return sortByName(listDistinct(recipes).filter((recipe) => !ownRecipes.has(recipe)));
}

/** "Used in 3 drinks", or "Works in 3 drinks" for a style that no recipe calls for by name. */
export function formatRecipeUse(index, { id, recipes }) {
  const verb = index.recipesByIngredientId.has(id) ? 'Used' : 'Works';
  return `${verb} in ${formatCount(recipes.length, 'drink')}`;
}

/** The detail line of an ingredient's row, such as "Used in 1 drink · Garnishes 84 drinks". */
export function summarizeUses(index, ingredient) {
  const { recipes, houseUses } = ingredient;
  const styleCount = listStyleRecipes(ingredient).length;
  const garnishCount = listGarnishedRecipes(index, ingredient).length;
  const parts = [
    recipes.length > 0 && formatRecipeUse(index, ingredient),
    styleCount > 0 && `Styles in ${formatCount(styleCount, 'drink')}`,
    garnishCount > 0 && `Garnishes ${formatCount(garnishCount, 'drink')}`,
  ].filter(Boolean);
  if (parts.length > 0) return parts.join(' · ');
  if (houseUses.length > 0) return `Used in ${formatCount(houseUses.length, 'house recipe')}`;
  return 'No drink requires it';
}
