import { Chip, ChipScroller } from '../../components/Chip.js';
import { applyScope, isGroupEditable, listEditableFilters } from '../../domain/queryScope.js';
import { suggestFilters } from '../../domain/search/suggestions.js';
import { useListState } from '../../hooks/useListState.js';
import { usePane } from '../../hooks/usePane.js';
import { useCatalogIndex, useSettingsStore } from '../../hooks/useStores.js';

/** One line above a list: filters that the search text suggests, applied filters, recent drinks. */
export function QueryChips({ scope, showsRecentRecipes }) {
  const index = useCatalogIndex();
  const { openScreen } = usePane();
  const [listState, updateListState] = useListState();
  const recentRecipeIds = useSettingsStore((state) => state.recentRecipeIds);

  const { searchText } = applyScope(listState, scope);
  const suggestions = suggestFilters(index, { searchText, filters: listState.filters }).filter(
    ({ group }) => isGroupEditable(scope, group),
  );
  const appliedFilters = listEditableFilters(index, listState.filters, scope);
  const recentRecipes = showsRecentRecipes
    ? recentRecipeIds.map((id) => index.recipesById.get(id)).filter(Boolean)
    : [];
  if (suggestions.length + appliedFilters.length + recentRecipes.length === 0) return null;

  return (
    <ChipScroller>
      {appliedFilters.map(({ key, label, remainingFilters }) => (
        <Chip
          key={key}
          label={label}
          aria-label={`Remove filter: ${label}`}
          trailingIcon="close"
          isSelected
          onPress={() => updateListState({ filters: remainingFilters })}
        />
      ))}
      {suggestions.map(({ key, label, filters, searchText: remainingText }) => (
        <Chip
          key={key}
          label={label}
          aria-label={`Add filter: ${label}`}
          icon="plus"
          onPress={() => updateListState({ filters, searchText: remainingText })}
        />
      ))}
      {recentRecipes.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          aria-label={`Recently viewed: ${name}`}
          icon="history"
          onPress={() => openScreen('Recipe', { id })}
        />
      ))}
    </ChipScroller>
  );
}
