import { BOOK_STATUSES } from './bookComparison.js';
import { sortByKey } from './collections.js';
import {
  applyConditions,
  createTogglePredicates,
  createValueGetters,
  listFilterConditions,
} from './filterConditions.js';
import { FLAG_STATE_LABELS, listAppliedFilters, SOURCE_LABELS } from './filters.js';
import { queryRecipes } from './recipeQuery.js';
import { searchRecipes } from './search/searchRecipes.js';

/**
 * Counts, for every chip, the recipes that it would list as its group's only value, with the search
 * text and the other groups applied. Each Map has every value of the catalog, zeros included, in an
 * order that does not depend on the query.
 */
export function countFacets(index, { searchText = '', filters } = {}, userState) {
  const matches = searchRecipes(index, searchText).recipes;
  const conditions = listFilterConditions(index, filters, userState);
  const listedRecipes = applyConditions(matches, conditions);

  function listIgnoringGroup(ignoredGroup) {
    const others = conditions.filter(({ group }) => group !== ignoredGroup);
    return others.length === conditions.length ? listedRecipes : applyConditions(matches, others);
  }

  const valueGetters = createValueGetters(userState);
  const countGroup = (group, values) =>
    countValues(values, listIgnoringGroup(group), valueGetters[group]);
  const toggles = Object.fromEntries(
    Object.entries(createTogglePredicates(index, userState)).map(([toggle, predicate]) => [
      toggle,
      listedRecipes.filter(predicate).length,
    ]),
  );
  const creatorNames = index.creators.map(({ name }) => name);

  return {
    recipeCount: listedRecipes.length,
    spirits: countGroup('spirits', index.spirits),
    types: countGroup('types', index.types),
    creators: countGroup('creators', creatorNames),
    sources: countGroup('sources', Object.keys(SOURCE_LABELS)),
    bookStatuses: countGroup('bookStatuses', BOOK_STATUSES),
    flagStates: countGroup('flagStates', Object.keys(FLAG_STATE_LABELS)),
    decades: countValues(index.decades, listIgnoringGroup('yearRange'), valueGetters.decades),
    toggles,
  };
}

function countValues(values, recipes, getValues) {
  const counts = new Map(values.map((value) => [value, 0]));
  const incrementCount = (value) => counts.set(value, counts.get(value) + 1);
  recipes.forEach((recipe) => getValues(recipe).forEach(incrementCount));
  return counts;
}

/**
 * The applied filter whose removal lists most recipes, or null when no removal lists any.
 * `fixedFilters` apply too, and cannot be removed.
 */
export function suggestFilterRemoval(index, { searchText, filters, fixedFilters } = {}, userState) {
  const removals = listAppliedFilters(index, filters).map(({ group, label, remainingFilters }) => {
    const query = { searchText, filters: { ...remainingFilters, ...fixedFilters } };
    const { recipes } = queryRecipes(index, query, userState);
    return { group, label, remainingFilters, recipeCount: recipes.length };
  });
  const [bestRemoval] = sortByKey(removals, ({ recipeCount }) => recipeCount, 'desc');
  return bestRemoval?.recipeCount > 0 ? bestRemoval : null;
}
