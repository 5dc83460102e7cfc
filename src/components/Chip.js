import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADII, ROW_GUTTER, TOUCH_TARGET } from '../theme/metrics.js';
import { DEFAULT_PILL_COLOR, PILL_TEXT_COLOR } from '../theme/pillColors.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/**
 * An outlined pill that fills when selected. At a count of zero it is dimmed but still usable.
 * Neither selection nor a count below 100 changes its width, so a tap does not move the next chip.
 */
export function Chip({
  label,
  count,
  icon,
  trailingIcon,
  color,
  isSelected = false,
  children,
  ...props
}) {
  const { colors } = useTheme();
  const isDimmed = count === 0 && !isSelected;
  const fillColor = color ?? DEFAULT_PILL_COLOR;
  const surfaceStyle = isSelected
    ? { borderColor: fillColor, backgroundColor: fillColor }
    : { borderColor: isDimmed ? colors.divider : (color ?? colors.accent) };
  const contentStyle = isSelected && styles.selectedContent;
  return (
    <Touchable
      style={styles.target}
      aria-label={count === undefined ? label : `${label}, ${count}`}
      {...props}
    >
      <View style={[styles.chip, surfaceStyle]}>
        {icon && <Icon name={icon} size={18} style={contentStyle} />}
        <Text
          variant="detail"
          color={isDimmed ? 'secondaryText' : 'text'}
          style={[styles.label, contentStyle]}
        >
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="caption" color="secondaryText" style={[styles.count, contentStyle]}>
            {count}
          </Text>
        )}
        {trailingIcon && <Icon name={trailingIcon} size={16} style={contentStyle} />}
        {children}
      </View>
    </Touchable>
  );
}

/** A chip that is on or off. */
export function ToggleChip({ isSelected, ...props }) {
  const { colors } = useTheme();
  return (
    <Chip role="checkbox" aria-checked={isSelected} isSelected={isSelected} {...props}>
      {isSelected && (
        <View
          style={[
            styles.checkMark,
            { backgroundColor: colors.primary, borderColor: colors.background },
          ]}
        >
          <Icon name="check-bold" size={12} color="onPrimary" />
        </View>
      )}
    </Chip>
  );
}

/** Chips that wrap onto as many lines as they need. */
export function ChipGroup({ children }) {
  return <View style={styles.group}>{children}</View>;
}

/** Chips on one line that scrolls sideways. */
export function ChipScroller({ children }) {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.scrollerContent}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, paddingVertical: 4, flexShrink: 1, justifyContent: 'center' },
  chip: {
    minHeight: 38,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: RADII.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  label: { flexShrink: 1 },
  count: { minWidth: 18, textAlign: 'center' },
  checkMark: {
    position: 'absolute',
    top: -6,
    right: -6,
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedContent: { color: PILL_TEXT_COLOR },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  scrollerContent: { paddingHorizontal: ROW_GUTTER, paddingTop: 4, gap: 8 },
});
