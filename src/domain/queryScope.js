import { listAppliedFilters } from './filters.js';

/**
 * Applies a screen's `scope` to the user's query. Each part of the scope is optional: `filters`
 * replace those groups, `sort` replaces the sort, and `interpretSearchText` rewrites the text.
 */
export function applyScope({ searchText, filters, sort }, scope = {}) {
  return {
    searchText: scope.interpretSearchText?.(searchText) ?? searchText,
    filters: { ...filters, ...scope.filters },
    sort: scope.sort ?? sort,
  };
}

/** Whether the user's filter on `group` has any effect within `scope`. */
export function isGroupEditable(scope, group) {
  return scope?.filters?.[group] === undefined;
}

/** The result of `listAppliedFilters`, without the groups that `scope` replaces. */
export function listEditableFilters(index, filters, scope) {
  return listAppliedFilters(index, filters).filter(({ group }) => isGroupEditable(scope, group));
}
