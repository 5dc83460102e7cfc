import { View } from 'react-native';

import { createStyles } from '../theme/createStyles.js';
import { RADII } from '../theme/metrics.js';
import { Touchable } from './Touchable.js';

/** An outlined surface, pressable when given `onPress`. */
export function Card({ isSelected = false, style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, isSelected && styles.selected, style]} {...props} />;
}

const useStyles = createStyles((colors) => ({
  card: {
    padding: 12,
    gap: 6,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADII.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.surface },
}));
