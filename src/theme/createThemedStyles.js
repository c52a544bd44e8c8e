import { StyleSheet } from 'react-native';
import { darkColors, lightColors } from './colors';
import { useTheme } from './useTheme';

/** Builds a style sheet per theme from `defineStyles(colors)` and returns a hook that selects the current one. */
export function createThemedStyles(defineStyles) {
  const lightStyles = StyleSheet.create(defineStyles(lightColors));
  const darkStyles = StyleSheet.create(defineStyles(darkColors));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
