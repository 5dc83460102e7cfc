import { useMemo } from 'react';

import { ListToolbar } from '../../components/ListToolbar.js';
import { ScrollList } from '../../components/ScrollList.js';
import { listBookPages } from '../../domain/bookPages.js';
import { useListState } from '../../hooks/useListState.js';
import { useCatalogIndex, useUserState } from '../../hooks/useStores.js';
import { BookEntryCard, getEntryKey } from './BookEntryCard.js';
import { EmptyBookView } from './EmptyBookView.js';
import { describeMissingPage, summarizeEntries } from './statusText.js';
import { ViewNote } from './ViewNote.js';

/** Every printed drink in page order, changed or not. */
export function PagesView({ scope }) {
  const index = useCatalogIndex();
  const userState = useUserState();
  const [listState] = useListState();
  const { entries, missingPageNumber, correctedText, exclusionLabels } = useMemo(
    () => listBookPages(index, listState, userState),
    [index, listState, userState],
  );
  return (
    <>
      <ViewNote>
        {describeMissingPage(missingPageNumber) ??
          'Every printed drink, in the order of your book.'}
      </ViewNote>
      <ListToolbar
        summary={summarizeEntries(entries)}
        correctedText={correctedText}
        exclusionLabels={exclusionLabels}
      />
      <ScrollList
        items={entries}
        getKey={getEntryKey}
        renderItem={(entry) => <BookEntryCard {...entry} />}
        emptyState={<EmptyBookView scope={scope} />}
      />
    </>
  );
}
