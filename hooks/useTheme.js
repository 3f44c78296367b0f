import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { DARK_THEME, LIGHT_THEME } from '../constants/theme';

export const ThemeContext = createContext(LIGHT_THEME);

export const useTheme = () => useContext(ThemeContext);

/** Returns a hook that gives the style sheet which `buildStyles(theme)` makes for the current theme. */
export function createThemedStyles(buildStyles) {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create(buildStyles(DARK_THEME));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
