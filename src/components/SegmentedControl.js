import { View } from 'react-native';

import { createStyles } from '../theme/createStyles.js';
import { RADII, TOUCH_TARGET } from '../theme/metrics.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** @param {{ options: Record<string, string> }} props `options` maps each value to its label. */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {Object.entries(options).map(([optionValue, optionLabel]) => {
        const isSelected = optionValue === value;
        return (
          <Touchable
            key={optionValue}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(optionValue)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Text
              variant={isSelected ? 'label' : 'detail'}
              color={isSelected ? 'primary' : 'secondaryText'}
            >
              {optionLabel}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  control: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADII.control,
    overflow: 'hidden',
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 8,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedSegment: { backgroundColor: colors.stockTint },
}));
