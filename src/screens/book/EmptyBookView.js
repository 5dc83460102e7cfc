import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { queryRecipes } from '../../domain/recipeQuery.js';
import { useListState } from '../../hooks/useListState.js';
import { useRecipeQuery } from '../../hooks/useRecipeQuery.js';
import { useCatalogIndex } from '../../hooks/useStores.js';
import { NoMatches } from '../filters/NoMatches.js';
import { BOOK_SCOPES } from './scopes.js';

/** Says why a view is empty: the drink has another status, nothing matches, or the catalog has none. */
export function EmptyBookView({ scope }) {
  const index = useCatalogIndex();
  const [, updateListState] = useListState();
  const { recipes: recipesOfAnyStatus, searchText } = useRecipeQuery(BOOK_SCOPES.overview);
  const openOverview = () => updateListState({ view: 'overview' });
  if (searchText !== '' && recipesOfAnyStatus.length > 0) {
    return (
      <EmptyState
        icon="book-search-outline"
        title="Not in this list"
        message="What you searched for has another book status."
      >
        <Button label="Show in Overview" variant="filled" onPress={openOverview} />
      </EmptyState>
    );
  }
  if (queryRecipes(index, scope).recipes.length > 0) return <NoMatches scope={scope} />;
  if (index.bookEntries.length === 0) return <NoBook />;
  return (
    <EmptyState
      icon="book-check-outline"
      title="None in this catalog"
      message="If an update brings any, they appear here."
    >
      <Button label="Back to Overview" variant="outlined" onPress={openOverview} />
    </EmptyState>
  );
}

export function NoBook() {
  return (
    <EmptyState
      icon="book-off-outline"
      title="No printed book yet"
      message="This catalog has no book pages to compare with. Every drink is in the Recipes tab."
    />
  );
}
