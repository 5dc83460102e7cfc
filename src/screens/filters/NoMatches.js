import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { suggestFilterRemoval } from '../../domain/facets.js';
import { EMPTY_FILTERS } from '../../domain/filters.js';
import { applyScope } from '../../domain/queryScope.js';
import { queryRecipes } from '../../domain/recipeQuery.js';
import { useListState } from '../../hooks/useListState.js';
import { useCatalogIndex, useUserState } from '../../hooks/useStores.js';

// The labels of these groups are nouns; "3 without No egg" would not read.
const NOUN_GROUPS = ['spirits', 'types', 'creators', 'sources', 'bookStatuses'];

function describeRemoval({ group, label, recipeCount }) {
  return NOUN_GROUPS.includes(group)
    ? `${recipeCount} without ${label}`
    : `${recipeCount} if you remove “${label}”`;
}

/** The empty result of a query, with the one filter whose removal helps most. */
export function NoMatches({ scope }) {
  const index = useCatalogIndex();
  const userState = useUserState();
  const [listState, updateListState] = useListState();
  const unfilteredQuery = applyScope({ ...listState, filters: EMPTY_FILTERS }, scope);
  const doesSearchMatch = queryRecipes(index, unfilteredQuery, userState).recipes.length > 0;
  const removal = suggestFilterRemoval(
    index,
    {
      searchText: unfilteredQuery.searchText,
      filters: listState.filters,
      fixedFilters: scope?.filters,
    },
    userState,
  );

  // The button always brings recipes back, so it also clears a search that matches nothing.
  const clearFilters = () =>
    updateListState({
      filters: EMPTY_FILTERS,
      searchText: doesSearchMatch ? listState.searchText : '',
    });

  return (
    <EmptyState
      icon="glass-cocktail-off"
      title="No recipes match"
      message={
        doesSearchMatch ? 'Try removing a filter.' : 'Check the spelling, or try fewer words.'
      }
    >
      {removal && (
        <Button
          label={describeRemoval(removal)}
          variant="outlined"
          onPress={() => updateListState({ filters: removal.remainingFilters })}
        />
      )}
      <Button label="Clear filters" variant="filled" onPress={clearFilters} />
    </EmptyState>
  );
}
