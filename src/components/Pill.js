import { StyleSheet, View } from 'react-native';

import { RADII } from '../theme/metrics.js';
import { DEFAULT_PILL_COLOR, PILL_TEXT_COLOR } from '../theme/pillColors.js';
import { Text } from './Text.js';

export function Pill({ label, color = DEFAULT_PILL_COLOR, textColor = PILL_TEXT_COLOR }) {
  return (
    <View style={[styles.pill, { backgroundColor: color }]}>
      <Text variant="badge" style={{ color: textColor }} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 10, paddingVertical: 4, borderRadius: RADII.pill },
});
