import { ScrollView, View } from 'react-native';

import { createStyles } from '../theme/createStyles.js';
import { TOUCH_TARGET } from '../theme/metrics.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** @param {{ tabs: Record<string, { label: string }> }} props */
export function TopTabs({ tabs, value, onChange }) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.content}
      >
        {Object.entries(tabs).map(([tabValue, { label }]) => {
          const isSelected = tabValue === value;
          return (
            <Touchable
              key={tabValue}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(tabValue)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Text
                variant={isSelected ? 'label' : 'detail'}
                color={isSelected ? 'primary' : 'secondaryText'}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.divider },
  content: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 5,
    paddingTop: 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  selectedTab: { borderColor: colors.accent },
}));
