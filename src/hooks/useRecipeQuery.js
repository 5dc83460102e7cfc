import { useMemo } from 'react';

import { applyScope } from '../domain/queryScope.js';
import { queryRecipes } from '../domain/recipeQuery.js';
import { useListState } from './useListState.js';
import { useCatalogIndex, useUserState } from './useStores.js';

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
