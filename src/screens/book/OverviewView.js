import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';

import { ExpandableList } from '../../components/ExpandableList.js';
import { Page } from '../../components/Page.js';
import { RecipeRow } from '../../components/RecipeRow.js';
import { Section } from '../../components/Section.js';
import { Text } from '../../components/Text.js';
import { isPageSearch } from '../../domain/bookPages.js';
import { formatDate } from '../../domain/dateText.js';
import { formatCount } from '../../domain/formatCount.js';
import { useListState } from '../../hooks/useListState.js';
import { useRecipeQuery } from '../../hooks/useRecipeQuery.js';
import { useReleaseChanges } from '../../hooks/useReleaseChanges.js';
import { useCatalogIndex, useSettingsStore, useUserStore } from '../../hooks/useStores.js';
import { BookEntryCard } from './BookEntryCard.js';
import { BookSearchResults } from './BookSearchResults.js';
import { NoBook } from './EmptyBookView.js';
import { PageLookup } from './PageLookup.js';
import { PagesView } from './PagesView.js';
import { BOOK_SCOPES } from './scopes.js';
import { StatusChart } from './StatusChart.js';

export function OverviewView({ scope }) {
  const hasBook = useCatalogIndex().bookEntries.length > 0;
  const [{ searchText }] = useListState();
  // A search here covers every status, so that it also answers "is this drink in my book?".
  if (isPageSearch(searchText)) return <PagesView scope={BOOK_SCOPES.pages} />;
  if (searchText !== '') return <BookSearchResults scope={scope} />;
  return (
    <Page>
      {hasBook ? <PageLookup /> : <NoBook />}
      <StatusChart />
      {hasBook && <SavedRevisions />}
      <LatestRelease />
    </Page>
  );
}

function SavedRevisions() {
  const { recipes } = useRecipeQuery(BOOK_SCOPES.revised);
  const favoriteIds = useUserStore((state) => state.userState.favoriteRecipeIds);
  const lists = useUserStore((state) => state.lists);
  const savedIds = useMemo(
    () => new Set([...favoriteIds, ...lists.flatMap(({ recipeIds }) => recipeIds)]),
    [favoriteIds, lists],
  );
  const savedRecipes = recipes.filter(({ id }) => savedIds.has(id));
  return (
    <>
      <Section title="Revised among your drinks">
        {savedRecipes.length === 0 && (
          <Text variant="detail" color="secondaryText">
            None so far. When a favorite or a drink on one of your lists differs from the book, it
            shows here.
          </Text>
        )}
      </Section>
      <ExpandableList
        items={savedRecipes}
        renderItem={(recipe) => (
          <BookEntryCard bookEntry={recipe.bookEntry} recipe={recipe} hasStatusPill={false} />
        )}
      />
    </>
  );
}

function LatestRelease() {
  const { meta } = useCatalogIndex();
  const { added, changed, sinceRelease, hasChanges, isUnseen } = useReleaseChanges();
  const { recipes } = useRecipeQuery(BOOK_SCOPES.overview);
  const markReleaseSeen = useSettingsStore((state) => state.markReleaseSeen);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused && isUnseen) markReleaseSeen(meta.release);
  }, [isFocused, isUnseen, markReleaseSeen, meta.release]);

  const summary = hasChanges
    ? `${added.length} added, ${changed.length} changed since release ${sinceRelease}`
    : formatCount(meta.recipeCount, 'recipe');
  return (
    <>
      <Section title="Latest release">
        <Text variant="detail" color="secondaryText">
          Release {meta.release}, {formatDate(meta.publishedAt)}: {summary}.
        </Text>
      </Section>
      <ExpandableList
        items={[...added, ...changed].filter((recipe) => recipes.includes(recipe))}
        renderItem={(recipe) => (
          <RecipeRow recipe={recipe} note={added.includes(recipe) ? 'Added' : 'Changed'} />
        )}
      />
    </>
  );
}
