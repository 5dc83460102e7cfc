import { StyleSheet, View } from 'react-native';

import { GUTTER } from '../theme/metrics.js';
import { Text } from './Text.js';

/** A titled block of a scrolling page. `accessory` stands at the end of the title's line. */
export function Section({ title, accessory, children }) {
  return (
    <View style={styles.section}>
      <View style={styles.titleLine}>
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        {accessory}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: GUTTER, paddingTop: 16, paddingBottom: 6, gap: 6 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  title: { flexGrow: 1, flexShrink: 1 },
});
