import { FlashList } from '@shopify/flash-list';
import { Keyboard, StyleSheet, View } from 'react-native';

// FlashList would otherwise follow a row to its position in the next search result.
const NO_SCROLL_ANCHORING = { disabled: true };

/** A FlashList with the settings that every list under a search field needs. */
export function RecyclingList(props) {
  return (
    // FlashList miscalculates every offset unless it starts at the top of its parent.
    <View style={styles.container}>
      <FlashList
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={() => Keyboard.dismiss()}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
