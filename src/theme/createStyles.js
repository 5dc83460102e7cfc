import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { darkTheme, lightTheme } from './themes.js';

/** Builds a style sheet once per theme, and returns the hook that selects the current one. */
export function createStyles(buildStyles) {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme.colors));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme.colors));
  return function useStyles() {
    return useTheme().dark ? darkStyles : lightStyles;
  };
}
