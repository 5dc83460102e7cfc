import { Pressable, View } from 'react-native';

import { getDecadeRange } from '../domain/years.js';
import { createStyles } from '../theme/createStyles.js';

const CHART_HEIGHT = 52;

/**
 * A bar per decade on an axis of the years in `bounds`; decades outside `range` are grey. The bars
 * are too narrow to be the only control, so screen readers skip them.
 */
export function DecadeChart({ countsByDecade, bounds, range = bounds, onPressDecade }) {
  const styles = useStyles();
  const maxCount = Math.max(...countsByDecade.values());
  const toPercent = (yearCount) => `${(100 * yearCount) / (bounds.to - bounds.from)}%`;
  const bars = [...countsByDecade].filter(([decade, count]) => count > 0 && decade >= bounds.from);
  return (
    <View aria-hidden style={styles.chart}>
      {bars.map(([decade, count]) => {
        const isInRange = decade <= range.to && getDecadeRange(decade).to >= range.from;
        return (
          <Pressable
            key={decade}
            tabIndex={-1}
            disabled={!onPressDecade}
            onPress={() => onPressDecade(decade)}
            style={[styles.column, { left: toPercent(decade - bounds.from), width: toPercent(10) }]}
          >
            {({ pressed }) => (
              <View
                style={[
                  styles.bar,
                  isInRange && styles.inRange,
                  pressed && styles.pressed,
                  { height: Math.max(2, (CHART_HEIGHT * count) / maxCount) },
                ]}
              />
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  chart: { height: CHART_HEIGHT },
  column: { position: 'absolute', top: 0, bottom: 0, paddingRight: 2, justifyContent: 'flex-end' },
  bar: { borderTopLeftRadius: 3, borderTopRightRadius: 3, backgroundColor: colors.divider },
  inRange: { backgroundColor: colors.chartBar },
  pressed: { backgroundColor: colors.primary },
}));
