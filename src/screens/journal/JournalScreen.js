import { useCallback } from 'react';

import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Header } from '../../components/Header.js';
import { IconButton } from '../../components/IconButton.js';
import { Screen } from '../../components/Screen.js';
import { ScrollList } from '../../components/ScrollList.js';
import { SearchField } from '../../components/SearchField.js';
import { TopTabs } from '../../components/TopTabs.js';
import { formatDay } from '../../domain/dateText.js';
import { useJournalEntries } from '../../hooks/useJournalEntries.js';
import { useListState } from '../../hooks/useListState.js';
import { usePane } from '../../hooks/usePane.js';
import { useServices } from '../../hooks/useStores.js';
import { SwipeableEntry } from './SwipeableEntry.js';

const PAGE_SIZE = 50;

// These top tabs filter one mounted list, so they are part of its query and not separate views.
const RATING_FILTERS = {
  all: { label: 'All' },
  liked: { label: 'Liked', rating: 'like' },
  disliked: { label: 'Disliked', rating: 'dislike' },
  unrated: { label: 'Not rated', rating: 'none' },
};

export function JournalScreen() {
  const { getTime } = useServices();
  const { openScreen } = usePane();
  const [{ ratingFilter = 'all', searchText }, updateListState] = useListState();
  const { entries, hasMore, hasFailed, loadMore, reloadEntries } = useJournalEntries({
    searchText,
    rating: RATING_FILTERS[ratingFilter].rating,
    pageSize: PAGE_SIZE,
  });
  const getDayTitle = useCallback(({ occurredAt }) => formatDay(occurredAt, getTime()), [getTime]);
  const addEntry = () =>
    openScreen('JournalEntry', { rating: RATING_FILTERS[ratingFilter].rating });

  function renderEmptyState() {
    if (hasFailed) {
      return (
        <EmptyState
          icon="alert-circle-outline"
          title="The journal did not open"
          message="Your entries are still on this device."
        >
          <Button label="Try again" variant="filled" onPress={reloadEntries} />
        </EmptyState>
      );
    }
    if (ratingFilter !== 'all' || searchText !== '') {
      return (
        <EmptyState icon="magnify" title="No entries match">
          <Button
            label="Show all entries"
            variant="filled"
            onPress={() => updateListState({ ratingFilter: 'all', searchText: '' })}
          />
        </EmptyState>
      );
    }
    return (
      <EmptyState
        icon="notebook-outline"
        title="Your tasting history starts here"
        message="Write down a drink you tried. Every like and dislike is recorded here too."
      >
        <Button label="Add your first entry" variant="filled" onPress={addEntry} />
      </EmptyState>
    );
  }

  return (
    <Screen>
      <Header>
        <SearchField
          label="Drink or note"
          value={searchText}
          onChangeText={(text) => updateListState({ searchText: text })}
        />
        <IconButton
          icon="plus-circle"
          size={30}
          color="primary"
          label="Add entry"
          onPress={addEntry}
        />
      </Header>
      <TopTabs
        tabs={RATING_FILTERS}
        value={ratingFilter}
        onChange={(nextFilter) => updateListState({ ratingFilter: nextFilter })}
      />
      {entries && (
        <ScrollList
          items={entries}
          getSectionTitle={getDayTitle}
          renderItem={(entry) => <SwipeableEntry entry={entry} />}
          onEndReached={hasMore ? loadMore : undefined}
          emptyState={renderEmptyState()}
        />
      )}
    </Screen>
  );
}
