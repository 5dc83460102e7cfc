import { memo, useRef } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '../../components/Icon.js';
import { JournalEntryRow } from '../../components/JournalEntryRow.js';
import { Text } from '../../components/Text.js';
import { usePane } from '../../hooks/usePane.js';
import { createStyles } from '../../theme/createStyles.js';
import { useDeleteEntry } from './useDeleteEntry.js';

const ACTION_WIDTH = 140;

/** An entry that a swipe to the left deletes. Its form and a screen-reader action do the same. */
export const SwipeableEntry = memo(function SwipeableEntry({ entry }) {
  const styles = useStyles();
  const { openScreen } = usePane();
  const deleteEntry = useDeleteEntry();
  const swipeableRef = useRef(null);
  // The end of a swipe can also fire the row's press.
  const isSwipingRef = useRef(false);

  async function finishSwipe() {
    if (!(await deleteEntry(entry.id))) swipeableRef.current?.close();
    isSwipingRef.current = false;
  }

  return (
    <ReanimatedSwipeable
      // The list recycles this row; the next entry must not inherit its open state.
      key={entry.id}
      ref={swipeableRef}
      renderRightActions={() => (
        <View aria-hidden style={styles.action}>
          <Icon name="trash-can-outline" color="onErrorContainer" />
          <Text variant="label" color="onErrorContainer">
            Delete
          </Text>
        </View>
      )}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
      onSwipeableClose={() => (isSwipingRef.current = false)}
      onSwipeableOpen={finishSwipe}
    >
      <JournalEntryRow
        entry={entry}
        accessibilityActions={[{ name: 'delete', label: 'Delete entry' }]}
        onAccessibilityAction={() => deleteEntry(entry.id)}
        onPress={() => !isSwipingRef.current && openScreen('JournalEntry', entry)}
      />
    </ReanimatedSwipeable>
  );
});

const useStyles = createStyles((colors) => ({
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.errorContainer,
  },
}));
