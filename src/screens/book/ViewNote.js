import { StyleSheet } from 'react-native';

import { Text } from '../../components/Text.js';
import { GUTTER } from '../../theme/metrics.js';

/** The sentence at the top of a view that says what it lists. */
export function ViewNote({ children }) {
  return (
    <Text variant="detail" aria-live="polite" style={styles.note}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: GUTTER, paddingTop: 12 } });
