import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { Header } from '../../components/Header.js';
import { IconButton } from '../../components/IconButton.js';
import { SearchField } from '../../components/SearchField.js';
import { Text } from '../../components/Text.js';
import { listEditableFilters } from '../../domain/queryScope.js';
import { getSearchIndex } from '../../domain/search/searchIndex.js';
import { useListState } from '../../hooks/useListState.js';
import { useCatalogIndex } from '../../hooks/useStores.js';
import { createStyles } from '../../theme/createStyles.js';
import { FiltersSheet } from './FiltersSheet.js';
import { QueryChips } from './QueryChips.js';

/**
 * The header of every recipe list: search field, Filters button, `children` (top tabs or a title)
 * and the chips. `scope` is what the screen adds to the user's query; see `applyScope`.
 */
export function SearchHeader({ label, scope, onBack, onChangeText, children }) {
  const styles = useStyles();
  const index = useCatalogIndex();
  const [listState, updateListState] = useListState();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  const filterCount = listEditableFilters(index, listState.filters, scope).length;

  // Android's back button hides the keyboard without blurring the field.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => setIsTyping(false));
    return () => subscription.remove();
  }, []);

  // Builds the search index while the keyboard opens, ahead of the first keystroke.
  useEffect(() => {
    if (isTyping) getSearchIndex(index);
  }, [isTyping, index]);

  return (
    <>
      <Header onBack={onBack}>
        <SearchField
          label={label}
          value={listState.searchText}
          onChangeText={onChangeText ?? ((searchText) => updateListState({ searchText }))}
          onFocus={() => setIsTyping(true)}
        />
        <IconButton
          icon="filter-variant"
          label={filterCount > 0 ? `Filters, ${filterCount} applied` : 'Filters'}
          onPress={() => setIsSheetOpen(true)}
        >
          {filterCount > 0 && (
            <Text variant="badge" color="onPrimary" allowFontScaling={false} style={styles.count}>
              {filterCount}
            </Text>
          )}
        </IconButton>
      </Header>
      {children}
      <QueryChips scope={scope} showsRecentRecipes={isTyping && listState.searchText === ''} />
      {isSheetOpen && (
        <FiltersSheet
          listState={listState}
          scope={scope}
          onApply={(filters) => updateListState({ filters })}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  count: {
    position: 'absolute',
    top: 4,
    right: 2,
    minWidth: 18,
    paddingVertical: 1,
    borderRadius: 9,
    overflow: 'hidden',
    textAlign: 'center',
    backgroundColor: colors.primary,
  },
}));
