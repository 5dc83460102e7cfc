import { View } from 'react-native';

import { createStyles } from '../theme/createStyles.js';
import { ROW_GUTTER } from '../theme/metrics.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/**
 * The geometry of every list row: a picture, a title with detail lines, and a badge, all of which
 * press as one; then `controls`, which are separate targets.
 */
export function Row({
  picture,
  title,
  details = [],
  badge,
  controls,
  isTinted = false,
  isSelected = false,
  isTopAligned = false,
  children,
  ...props
}) {
  const styles = useStyles();
  const Content = props.onPress ? Touchable : View;
  return (
    <View style={[styles.row, isTinted && styles.tinted, isSelected && styles.selected]}>
      <Content style={[styles.content, isTopAligned && styles.topAligned]} {...props}>
        {picture}
        <View style={styles.text}>
          <Text testID="row-title" variant="heading" color={isSelected ? 'primary' : 'text'}>
            {title}
          </Text>
          {details.filter(Boolean).map((detail, detailIndex) => (
            <Text key={detailIndex} variant="caption" color="secondaryText">
              {detail}
            </Text>
          ))}
          {children}
        </View>
        {badge}
      </Content>
      {controls}
    </View>
  );
}

const SELECTION_BAR_WIDTH = 4;

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderLeftWidth: SELECTION_BAR_WIDTH,
    borderColor: 'transparent',
    backgroundColor: colors.background,
  },
  tinted: { backgroundColor: colors.stockTint },
  selected: { borderColor: colors.primary },
  content: {
    flex: 1,
    minHeight: 72,
    paddingVertical: 8,
    paddingLeft: ROW_GUTTER - SELECTION_BAR_WIDTH,
    paddingRight: ROW_GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
    gap: ROW_GUTTER,
  },
  topAligned: { alignItems: 'flex-start', paddingVertical: 12 },
  text: { flex: 1 },
}));
