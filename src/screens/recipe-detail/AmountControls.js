import { View } from 'react-native';

import { IconButton } from '../../components/IconButton.js';
import { Text } from '../../components/Text.js';
import { UnitControl } from '../../components/UnitControl.js';
import { formatCount } from '../../domain/formatCount.js';
import { createStyles } from '../../theme/createStyles.js';
import { RADII, ROW_GUTTER } from '../../theme/metrics.js';

const MAX_SERVINGS = 12;

export function AmountControls({ servings, onChangeServings }) {
  const styles = useStyles();
  return (
    <View style={styles.controls}>
      <UnitControl />
      <View style={styles.stepper}>
        <IconButton
          icon="minus"
          size={18}
          label="Fewer drinks"
          disabled={servings === 1}
          onPress={() => onChangeServings(servings - 1)}
        />
        <Text variant="detail" aria-live="polite" style={styles.count}>
          {formatCount(servings, 'drink')}
        </Text>
        <IconButton
          icon="plus"
          size={18}
          label="More drinks"
          disabled={servings === MAX_SERVINGS}
          onPress={() => onChangeServings(servings + 1)}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  controls: {
    paddingHorizontal: ROW_GUTTER,
    paddingVertical: 12,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: 8,
  },
  // Overlaps the buttons' padding, so that both controls share one line from 360 dp.
  count: { minWidth: 62, marginHorizontal: -13, textAlign: 'center', pointerEvents: 'none' },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADII.control,
  },
}));
