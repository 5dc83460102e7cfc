import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { queryRecipes } from '../../domain/recipeQuery.js';
import { useListState } from '../../hooks/useListState.js';
import { useCatalogIndex } from '../../hooks/useStores.js';
import { NoMatches } from '../filters/NoMatches.js';

/** Tells a query that matches nothing from a catalog that has nothing for this view. */
export function EmptyBookView({ scope }) {
  const index = useCatalogIndex();
  const [, updateListState] = useListState();
  if (queryRecipes(index, scope).recipes.length > 0) return <NoMatches scope={scope} />;
  if (index.bookEntries.length === 0) return <NoBook />;
  return (
    <EmptyState
      icon="book-check-outline"
      title="None in this catalog"
      message="If an update brings any, they appear here."
    >
      <Button
        label="Back to Overview"
        variant="outlined"
        onPress={() => updateListState({ view: 'overview' })}
      />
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
