import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StyleSheet, View } from 'react-native';
import { Portal, useTheme } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';

import { NoticeBar } from '../components/NoticeBar.js';
import { useHasOverlay } from '../hooks/useOverlays.js';
import { SettingsScreen } from '../screens/settings/SettingsScreen.js';
import { SignInScreen } from '../screens/settings/SignInScreen.js';
import { Tabs } from './Tabs.js';

const Stack = createNativeStackNavigator();

const LINKING = {
  prefixes: ['secondpour://'],
  config: {
    screens: {
      Tabs: {
        screens: {
          RecipesTab: { initialRouteName: 'Recipes', screens: { Recipe: 'recipes/:id' } },
        },
      },
    },
  },
};

export function AppNavigator() {
  const { dark, colors } = useTheme();
  const navigationTheme = {
    ...DefaultTheme,
    dark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
      notification: colors.primary,
    },
  };
  return (
    <SafeAreaView
      edges={['left', 'right']}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      {/* Sheets and dialogs open in this host, so that a notice is drawn over them. */}
      <Portal.Host>
        <UnderOverlays>
          <NavigationContainer theme={navigationTheme} linking={LINKING}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Tabs" component={Tabs} />
              <Stack.Screen name="Settings" component={SettingsScreen} />
              <Stack.Screen name="SignIn" component={SignInScreen} />
            </Stack.Navigator>
          </NavigationContainer>
        </UnderOverlays>
      </Portal.Host>
      <NoticeBar />
    </SafeAreaView>
  );
}

function UnderOverlays({ children }) {
  return (
    // Not collapsable: flattening this view in and out would reattach every native screen.
    <View collapsable={false} aria-hidden={useHasOverlay()} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
