import { StyleSheet, View } from 'react-native';

import { TextField } from '../../components/Field.js';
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
  return (
    <>
      <View style={styles.field}>
        <TextField
          label="Go to page"
          placeholder="Which page is your book open at?"
          inputMode="numeric"
          enterKeyHint="done"
          maxLength={4}
          selectTextOnFocus
          value={pageText}
          onChangeText={(text) => updateListState({ pageText: /[1-9]\d*/.exec(text)?.[0] ?? '' })}
        />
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
  field: { paddingHorizontal: GUTTER, paddingTop: GUTTER, paddingBottom: 6, gap: 8 },
});
