import { StyleSheet, useColorScheme } from 'react-native';
import { DARK_THEME, LIGHT_THEME } from '../constants/theme';

export const useTheme = () => (useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME);

/** Returns a hook that gives the style sheet which `buildStyles(theme)` makes for the system theme. */
export function createThemedStyles(buildStyles) {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create(buildStyles(DARK_THEME));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
