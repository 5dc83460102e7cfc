import { ScrollView, StyleSheet } from 'react-native';

import { READING_COLUMN } from '../theme/metrics.js';

/** The scrolling body of a screen. `isNarrow` centres it in a readable column on a tablet. */
export function Page({ isNarrow = false, style, children }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, isNarrow && READING_COLUMN, style]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingBottom: 32 } });
