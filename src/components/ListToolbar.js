import { StyleSheet, View } from 'react-native';

import { GUTTER, TOUCH_TARGET } from '../theme/metrics.js';
import { Text } from './Text.js';

/** The line above a list: its count, how the search text was read, then its controls. */
export function ListToolbar({ summary, correctedText, exclusionLabels = [], children }) {
  return (
    <View style={styles.toolbar}>
      <View aria-live="polite" style={styles.summary}>
        {correctedText && (
          <Text variant="detail">
            Showing results for <Text variant="label">{correctedText}</Text>
          </Text>
        )}
        <Text variant="caption" color="secondaryText">
          {summary}
          {exclusionLabels.length > 0 && ` without ${exclusionLabels.join(' or ')}`}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    minHeight: TOUCH_TARGET,
    paddingLeft: GUTTER,
    paddingRight: 4,
    flexDirection: 'row',
    alignItems: 'center',
  },
  summary: { flex: 1 },
});
