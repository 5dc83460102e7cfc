import { getAvailability } from './availability.js';
import { normalizeFilters } from './filters.js';
import { findRecipesContaining } from './ingredientContents.js';
import { getDecade, isYearInRange } from './years.js';

const NO_IDS = new Set();

/** For each group that is browsed, filtered or counted, a function from a recipe to its values. */
export function createValueGetters({ flaggedRecipeIds = NO_IDS } = {}) {
  return {
    spirits: (recipe) => recipe.spirits,
    types: (recipe) => [recipe.type],
    creators: (recipe) => (recipe.creator === null ? [] : [recipe.creator]),
    decades: (recipe) => (recipe.year === null ? [] : [getDecade(recipe.year)]),
    sources: (recipe) => [recipe.source],
    bookStatuses: (recipe) => [recipe.bookStatus],
    flagStates: (recipe) => [flaggedRecipeIds.has(recipe.id) ? 'flagged' : 'unflagged'],
  };
}

/** For each toggle, the predicate that a recipe must pass while it is on. */
export function createTogglePredicates(
  index,
  { stockedIngredientIds = NO_IDS, favoriteRecipeIds = NO_IDS, triedRecipeIds = NO_IDS } = {},
) {
  const availability = getAvailability(index, stockedIngredientIds);
  return {
    canMakeOnly: (recipe) => availability.makeableRecipes.has(recipe),
    favoritesOnly: (recipe) => favoriteRecipeIds.has(recipe.id),
    oneAwayOnly: (recipe) => availability.missingIdByOneAwayRecipe.has(recipe),
    notTriedOnly: (recipe) => !triedRecipeIds.has(recipe.id),
  };
}

/** One `{ group, matches(recipe) }` per group that `partialFilters` uses; its values combine with OR. */
export function listFilterConditions(index, partialFilters, userState) {
  const filters = normalizeFilters(index, partialFilters);
  const conditions = [];
  const addCondition = (group, matches) => conditions.push({ group, matches });

  for (const [group, getValues] of Object.entries(createValueGetters(userState))) {
    // `filters` has no `decades`: it selects years by `yearRange`.
    if (!filters[group]?.length) continue;
    const isSelected = (value) => filters[group].includes(value);
    addCondition(group, (recipe) => getValues(recipe).some(isSelected));
  }
  for (const [toggle, matches] of Object.entries(createTogglePredicates(index, userState))) {
    if (filters[toggle]) addCondition(toggle, matches);
  }
  if (filters.yearRange) {
    addCondition('yearRange', (recipe) => isYearInRange(recipe.year, filters.yearRange));
  }
  if (filters.withIngredientIds.length > 0) {
    const includedRecipes = findRecipesContaining(index, filters.withIngredientIds);
    addCondition('withIngredientIds', (recipe) => includedRecipes.has(recipe));
  }
  if (filters.withoutIngredientIds.length > 0) {
    const excludedRecipes = findRecipesContaining(index, filters.withoutIngredientIds);
    addCondition('withoutIngredientIds', (recipe) => !excludedRecipes.has(recipe));
  }
  return conditions;
}

/** The `recipes` that pass every condition, in their order: groups combine with AND. */
export function applyConditions(recipes, conditions) {
  return conditions.reduce((remaining, { matches }) => remaining.filter(matches), recipes);
}
