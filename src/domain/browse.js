import { groupByKeys, sortByKey } from './collections.js';
import { createValueGetters } from './filterConditions.js';
import { toSortKey } from './search/foldText.js';

const { spirits, types, creators, decades } = createValueGetters();

const GROUPINGS = {
  spirit: { getValues: spirits, sortGroups: sortLargestFirst },
  type: { getValues: types, sortGroups: sortLargestFirst },
  creator: {
    getValues: creators,
    sortGroups: (groups) =>
      sortByKey(groups, ({ recipes }) => toSortKey(recipes[0].creatorSortName)),
  },
  decade: {
    getValues: decades,
    sortGroups: (groups) => sortByKey(groups, ({ value }) => value),
  },
};

/**
 * Groups `recipes` by 'spirit' or 'type' (largest first), 'creator' (by surname) or 'decade'
 * (oldest first). A recipe with two spirits is in both groups; one without a value is in none.
 */
export function groupRecipes(recipes, grouping) {
  const { getValues, sortGroups } = GROUPINGS[grouping];
  const groups = [...groupByKeys(recipes, getValues)];
  return sortGroups(groups.map(([value, groupedRecipes]) => createGroup(value, groupedRecipes)));
}

function createGroup(value, recipes) {
  const years = recipes.map(({ year }) => year).filter((year) => year !== null);
  return {
    value,
    recipes,
    firstYear: years.length > 0 ? Math.min(...years) : null,
    lastYear: years.length > 0 ? Math.max(...years) : null,
  };
}

function sortLargestFirst(groups) {
  const groupsByName = sortByKey(groups, ({ value }) => toSortKey(value));
  return sortByKey(groupsByName, ({ recipes }) => recipes.length, 'desc');
}
