import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROW_GUTTER } from '../theme/metrics.js';
import { EmptyState } from './EmptyState.js';
import { RecyclingList } from './RecyclingList.js';
import { Row } from './Row.js';
import { SearchField } from './SearchField.js';
import { Sheet } from './Sheet.js';

/**
 * Picks one item of a long list by searching. `findItems(searchText)` lists the choices and
 * `describeItem(item)` gives the props of a choice's Row.
 */
export function PickerSheet({ title, searchLabel, findItems, describeItem, onPick, onClose }) {
  const sheetRef = useRef(null);
  const listRef = useRef(null);
  const [searchText, setSearchText] = useState('');

  function changeSearchText(text) {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
    setSearchText(text);
  }

  function pickItem(item) {
    onPick(item);
    sheetRef.current.close();
  }

  return (
    <Sheet ref={sheetRef} title={title} onDismiss={onClose}>
      <View style={styles.search}>
        <SearchField label={searchLabel} value={searchText} onChangeText={changeSearchText} />
      </View>
      <RecyclingList
        ref={listRef}
        data={findItems(searchText)}
        renderItem={({ item }) => <Row {...describeItem(item)} onPress={() => pickItem(item)} />}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title="Nothing matches"
            message="Check the spelling, or try fewer letters."
          />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: ROW_GUTTER, paddingBottom: 4, flexDirection: 'row' },
});
