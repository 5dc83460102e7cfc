import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppContext, useServices, useSettingsStore } from './hooks/useStores.js';
import { AppNavigator } from './navigation/AppNavigator.js';
import { FailureScreen } from './screens/FailureScreen.js';
import { createStores } from './stores/createStores.js';
import { ThemeProvider } from './theme/ThemeProvider.js';
import { FONT_ASSETS } from './theme/typography.js';

/** `services` is the app's whole interface to the device; see `createDeviceServices`. */
export function App({ services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ErrorBoundary FallbackComponent={FailureScreen} onError={hideSplashScreen}>
          <Startup services={services} />
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Keeps the splash screen up until the fonts and the stores have loaded. */
function Startup({ services }) {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...MaterialCommunityIcons.font });
  const { showBoundary } = useErrorBoundary();
  const [app, setApp] = useState(null);
  const isReady = app !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    createStores(services).then((stores) => setApp({ services, ...stores }), showBoundary);
  }, [services, showBoundary]);

  useEffect(() => {
    if (!isReady) return undefined;
    hideSplashScreen();
    return app.startBackgroundWork();
  }, [isReady, app]);

  if (!isReady) return null;
  return (
    <AppContext value={app}>
      {/* A retry after a render error keeps the open database. */}
      <ErrorBoundary FallbackComponent={FailureScreen}>
        <ThemedNavigator />
      </ErrorBoundary>
    </AppContext>
  );
}

function ThemedNavigator() {
  const appearance = useSettingsStore((state) => state.appearance);
  const { setNativeAppearance } = useServices();

  useEffect(() => {
    setNativeAppearance(appearance);
  }, [setNativeAppearance, appearance]);

  return (
    <ThemeProvider appearance={appearance}>
      <AppNavigator />
    </ThemeProvider>
  );
}
