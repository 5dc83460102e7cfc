import { StyleSheet, View } from 'react-native';

import { TextField } from '../../components/Field.js';
import { IconButton } from '../../components/IconButton.js';
import { Text } from '../../components/Text.js';
import { listBookPages } from '../../domain/bookPages.js';
import { useListState } from '../../hooks/useListState.js';
import { useCatalogIndex } from '../../hooks/useStores.js';
import { GUTTER } from '../../theme/metrics.js';
import { BookEntryCard } from './BookEntryCard.js';
import { describeMissingPage } from './statusText.js';

const NO_PAGE = { entries: [], missingPageNumber: null };

/** Answers "is this page still right?" as the number is typed. It ignores the filters. */
export function PageLookup() {
  const index = useCatalogIndex();
  const [{ pageText = '' }, updateListState] = useListState();
  const { entries, missingPageNumber } =
    pageText === '' ? NO_PAGE : listBookPages(index, { searchText: `page ${pageText}` });
  const previousEntry = index.bookEntries.findLast(
    ({ pageNumber }) => pageNumber < Number(pageText),
  );
  const nextEntry = index.bookEntries.find(({ pageNumber }) => pageNumber > Number(pageText));
  const showEntry = ({ pageNumber }) => updateListState({ pageText: String(pageNumber) });
  return (
    <>
      <View style={styles.field}>
        <View style={styles.controls}>
          <View style={styles.input}>
            <TextField
              label="Go to page"
              placeholder="Page number"
              inputMode="numeric"
              enterKeyHint="done"
              maxLength={4}
              selectTextOnFocus
              value={pageText}
              onChangeText={(text) =>
                updateListState({ pageText: /[1-9]\d*/.exec(text)?.[0] ?? '' })
              }
            />
          </View>
          <IconButton
            icon="chevron-left"
            color="primary"
            label="Previous printed page"
            disabled={!previousEntry}
            onPress={() => showEntry(previousEntry)}
          />
          <IconButton
            icon="chevron-right"
            color="primary"
            label="Next printed page"
            disabled={!nextEntry}
            onPress={() => showEntry(nextEntry)}
          />
        </View>
        {missingPageNumber !== null && (
          <Text variant="detail" color="secondaryText" aria-live="polite">
            {describeMissingPage(missingPageNumber)}
          </Text>
        )}
      </View>
      {entries.map((entry, entryIndex) => (
        <BookEntryCard key={entryIndex} {...entry} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { marginRight: -12, flexDirection: 'row', alignItems: 'flex-end' },
  input: { flex: 1, marginRight: 4 },
  field: { paddingHorizontal: GUTTER, paddingTop: GUTTER, paddingBottom: 6, gap: 8 },
});
