import { useMemo } from 'react';

import { queryRecipes } from '../domain/recipeQuery.js';
import { useListState } from './useListState.js';
import { useCatalogIndex, useUserState } from './useStores.js';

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

/** Runs this screen's query within `scope`, which must keep its identity between renders. */
export function useRecipeQuery(scope) {
  const index = useCatalogIndex();
  const userState = useUserState();
  const [listState] = useListState();
  return useMemo(() => {
    const query = applyScope(listState, scope);
    return { ...queryRecipes(index, query, userState), searchText: query.searchText };
  }, [index, listState, scope, userState]);
}
