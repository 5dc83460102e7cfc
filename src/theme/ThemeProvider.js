import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { darkTheme, lightTheme } from './themes.js';

const PAPER_SETTINGS = {
  icon: ({ name, color, size }) => (
    <MaterialCommunityIcons name={name} color={color} size={size} aria-hidden />
  ),
};

/** @param {{ appearance?: 'system' | 'light' | 'dark' }} props */
export function ThemeProvider({ appearance = 'system', children }) {
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  return (
    <PaperProvider theme={isDark ? darkTheme : lightTheme} settings={PAPER_SETTINGS}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  );
}
