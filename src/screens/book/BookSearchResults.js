import { ListToolbar } from '../../components/ListToolbar.js';
import { RecipeRow } from '../../components/RecipeRow.js';
import { ScrollList } from '../../components/ScrollList.js';
import { listBookPages } from '../../domain/bookPages.js';
import { useListState } from '../../hooks/useListState.js';
import { useRecipeQuery } from '../../hooks/useRecipeQuery.js';
import { useCatalogIndex, useUserState } from '../../hooks/useStores.js';
import { BookEntryCard, getEntryKey } from './BookEntryCard.js';
import { EmptyBookView } from './EmptyBookView.js';
import { summarizeEntries } from './statusText.js';

/** Answers "is this drink in my book?": the matches of every status, best first. */
export function BookSearchResults({ scope }) {
  const [listState] = useListState();
  const printed = listBookPages(useCatalogIndex(), listState, useUserState());
  const current = useRecipeQuery(scope);

  // Each search corrects typos by itself. One that matches as typed overrules the other's guess.
  const isPrintedAsTyped = printed.entries.length > 0 && printed.correctedText === null;
  const { correctedText } = isPrintedAsTyped || current.recipes.length === 0 ? printed : current;
  const entries = [
    ...(printed.correctedText === correctedText
      ? printed.entries.filter(({ recipe }) => recipe === null)
      : []),
    ...(current.correctedText === correctedText
      ? current.recipes.map((recipe) => ({ bookEntry: recipe.bookEntry, recipe }))
      : []),
  ];
  return (
    <>
      <ListToolbar summary={summarizeEntries(entries)} correctedText={correctedText} />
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
