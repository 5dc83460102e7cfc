import { ListToolbar } from '../../components/ListToolbar.js';
import { RecipeRow } from '../../components/RecipeRow.js';
import { ScrollList } from '../../components/ScrollList.js';
import { searchBookAndCatalog } from '../../domain/bookSearch.js';
import { applyScope } from '../../domain/queryScope.js';
import { useListState } from '../../hooks/useListState.js';
import { useCatalogIndex, useUserState } from '../../hooks/useStores.js';
import { BookEntryCard, getEntryKey } from './BookEntryCard.js';
import { EmptyBookView } from './EmptyBookView.js';
import { summarizeEntries } from './statusText.js';

/** Answers "is this drink in my book?": the matches of every status, best first. */
export function BookSearchResults({ scope }) {
  const [listState] = useListState();
  const query = applyScope(listState, scope);
  const { entries, correctedText, exclusionLabels } = searchBookAndCatalog(
    useCatalogIndex(),
    query,
    useUserState(),
  );
  return (
    <>
      <ListToolbar
        summary={summarizeEntries(entries)}
        correctedText={correctedText}
        exclusionLabels={exclusionLabels}
      />
      <ScrollList
        items={entries}
        getKey={getEntryKey}
        renderItem={(entry) =>
          entry.bookEntry ? (
            <BookEntryCard {...entry} />
          ) : (
            <RecipeRow recipe={entry.recipe} note="Not in your book" />
          )
        }
        emptyState={<EmptyBookView scope={scope} />}
      />
    </>
  );
}
