import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState.js';
import { Header } from '../../components/Header.js';
import { Page } from '../../components/Page.js';
import { SavedRecipeRow } from '../../components/SavedRecipeRow.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { listAppliedFilters } from '../../domain/filters.js';
import { queryRecipes } from '../../domain/recipeQuery.js';
import { useListState } from '../../hooks/useListState.js';
import { usePane } from '../../hooks/usePane.js';
import { useCatalogIndex, useUserState } from '../../hooks/useStores.js';
import { GUTTER } from '../../theme/metrics.js';
import { SearchHeader } from '../filters/SearchHeader.js';
import { RecipeList } from './RecipeList.js';

const DEFAULT_EMPTY_STATE = {
  icon: 'glass-cocktail-off',
  title: 'None in this catalog',
  message: 'Go back to browse the other recipes.',
};

/**
 * The recipes that pass fixed `filters`, such as one creator's or the user's favorites.
 * `markedIdsKey` names a Set of the user state whose retired recipes are listed too.
 * `emptyState` holds the props of the EmptyState for a collection with no recipes.
 */
export function CollectionScreen({
  title,
  filters,
  markedIdsKey,
  emptyState = DEFAULT_EMPTY_STATE,
}) {
  const index = useCatalogIndex();
  const userState = useUserState();
  const { goBack } = usePane();
  const [{ searchText, filters: userFilters }] = useListState();
  const isQueried = searchText !== '' || listAppliedFilters(index, userFilters).length > 0;
  const scope = useMemo(() => ({ filters }), [filters]);
  const retiredIds = [...(userState[markedIdsKey] ?? [])].filter(
    (id) => !index.recipesById.has(id),
  );
  const retiredRows = (
    <View>
      {retiredIds.map((id) => (
        <SavedRecipeRow key={id} recipeId={id} />
      ))}
    </View>
  );

  if (queryRecipes(index, scope, userState).recipes.length === 0) {
    return (
      <Screen>
        <Header title={title} onBack={goBack} />
        <Page>{retiredIds.length > 0 ? retiredRows : <EmptyState {...emptyState} />}</Page>
      </Screen>
    );
  }
  return (
    <Screen>
      <SearchHeader label="Search this list" scope={scope} onBack={goBack}>
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
      </SearchHeader>
      <RecipeList scope={scope} footer={isQueried ? null : retiredRows} />
    </Screen>
  );
}

const styles = StyleSheet.create({ title: { paddingHorizontal: GUTTER, paddingTop: 8 } });
