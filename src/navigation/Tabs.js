import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/Icon.js';
import { useReleaseChanges } from '../hooks/useReleaseChanges.js';
import { createStyles } from '../theme/createStyles.js';
import { TAB_BAR_HEIGHT } from '../theme/metrics.js';
import { FONT_FAMILIES } from '../theme/typography.js';
import { FocusedUserStore } from './FocusedUserStore.js';
import { TabStack } from './TabStack.js';

const Tab = createBottomTabNavigator();

const TABS = [
  { screenName: 'Recipes', label: 'Recipes', icon: 'glass-cocktail' },
  { screenName: 'Book', label: 'Book', icon: 'book-open-page-variant-outline' },
  { screenName: 'Ingredients', label: 'Ingredients', icon: 'fruit-citrus' },
  { screenName: 'MyBar', label: 'My Bar', icon: 'bottle-wine-outline' },
  { screenName: 'Journal', label: 'Journal', icon: 'notebook-outline' },
];

export function Tabs() {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { isUnseen } = useReleaseChanges();
  return (
    <Tab.Navigator
      // AppNavigator already pads the sides.
      safeAreaInsets={{ left: 0, right: 0 }}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        // Five scaled labels cannot fit the bar.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.badge,
      }}
    >
      {TABS.map(({ screenName, label, icon }) => {
        const hasMarker = screenName === 'Book' && isUnseen;
        return (
          <Tab.Screen
            key={screenName}
            name={`${screenName}Tab`}
            options={{
              title: label,
              tabBarAccessibilityLabel: hasMarker ? `${label}, updated` : label,
              tabBarBadge: hasMarker ? '' : undefined,
              tabBarIcon: ({ focused }) => (
                <Icon name={icon} color={focused ? 'primary' : 'secondaryText'} />
              ),
            }}
          >
            {({ navigation }) => (
              <FocusedUserStore navigation={navigation}>
                <TabStack homeScreenName={screenName} />
              </FocusedUserStore>
            )}
          </Tab.Screen>
        );
      })}
    </Tab.Navigator>
  );
}

const useStyles = createStyles((colors) => ({
  // The negative margin takes the item's padding, so that "Ingredients" fits at 320 dp.
  label: {
    marginHorizontal: -5,
    maxWidth: 120,
    fontFamily: FONT_FAMILIES.regular,
    fontWeight: 'normal',
    fontSize: 11,
    lineHeight: 15,
  },
  badge: { top: 0, minWidth: 10, height: 10, borderRadius: 5, backgroundColor: colors.primary },
}));
