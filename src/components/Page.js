import { ScrollView, StyleSheet } from 'react-native';

import { READING_COLUMN } from '../theme/metrics.js';

/** The scrolling body of a screen. `isNarrow` centres it in a readable column on a tablet. */
export function Page({ isNarrow = false, style, ...props }) {
  return (
    <ScrollView
      // On iOS this also scrolls a focused field clear of the keyboard.
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, isNarrow && READING_COLUMN, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingBottom: 32 } });
