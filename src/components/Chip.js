import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADII, ROW_GUTTER, TOUCH_TARGET } from '../theme/metrics.js';
import { DEFAULT_PILL_COLOR, PILL_TEXT_COLOR } from '../theme/pillColors.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** An outlined pill that fills when selected. At a count of zero it is dimmed but still usable. */
export function Chip({ label, count, icon, trailingIcon, color, isSelected = false, ...props }) {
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
          variant={isSelected ? 'label' : 'detail'}
          color={isDimmed ? 'secondaryText' : 'text'}
          style={[styles.label, contentStyle]}
        >
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="caption" color="secondaryText" style={contentStyle}>
            {count}
          </Text>
        )}
        {trailingIcon && <Icon name={trailingIcon} size={16} style={contentStyle} />}
      </View>
    </Touchable>
  );
}

/** A chip that is on or off. */
export function ToggleChip({ isSelected, ...props }) {
  return (
    <Chip
      role="checkbox"
      aria-checked={isSelected}
      isSelected={isSelected}
      icon={isSelected ? 'check' : undefined}
      {...props}
    />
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
    paddingHorizontal: 13,
    borderWidth: 1,
    borderRadius: RADII.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  label: { flexShrink: 1 },
  selectedContent: { color: PILL_TEXT_COLOR },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  scrollerContent: { paddingHorizontal: ROW_GUTTER, paddingTop: 4, gap: 8 },
});
