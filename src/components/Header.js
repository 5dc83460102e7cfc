import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { GUTTER, HEADER_HEIGHT } from '../theme/metrics.js';
import { IconButton } from './IconButton.js';
import { Text } from './Text.js';

/**
 * The top bar. It starts with Back when given `onBack`, and otherwise with Settings.
 * `hasEndGutter` is for a last child that, unlike an icon button, has no padding of its own.
 */
export function Header({ title, hasEndGutter = false, onBack, children }) {
  const navigation = useNavigation();
  return (
    <View style={[styles.header, hasEndGutter && styles.endGutter]}>
      {onBack ? (
        <IconButton icon="arrow-left" label="Back" onPress={() => onBack()} />
      ) : (
        <IconButton
          icon="cog-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      )}
      <View style={styles.content}>
        {title !== undefined && (
          <Text
            role="heading"
            variant="subtitle"
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
            style={styles.title}
          >
            {title}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: HEADER_HEIGHT,
    paddingHorizontal: 4,
    flexDirection: 'row',
    alignItems: 'center',
  },
  endGutter: { paddingRight: GUTTER },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  title: { flex: 1, paddingHorizontal: 4 },
});
