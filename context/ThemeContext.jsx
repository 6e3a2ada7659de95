import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { THEMES } from '../constants/theme';

const ThemeContext = createContext(THEMES.dark);

/** `appearance` is 'system', 'light' or 'dark'. A nested provider overrides the theme for its subtree. */
export function ThemeProvider({ appearance = 'system', children }) {
  const systemTheme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  return (
    <ThemeContext value={appearance === 'system' ? systemTheme : THEMES[appearance]}>{children}</ThemeContext>
  );
}

export function useTheme() {
  return useContext(ThemeContext);
}

/**
 * Returns a hook that yields the StyleSheet of `buildStyles(theme)` for the current theme. Call it at
 * module level: each sheet is built once, so its identity is stable across renders and instances.
 */
export function createThemedStyles(buildStyles) {
  const darkStyles = StyleSheet.create(buildStyles(THEMES.dark));
  const lightStyles = StyleSheet.create(buildStyles(THEMES.light));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
