import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { darkColors, lightColors } from './colors';

const lightTheme = { isDark: false, colors: lightColors, styleCache: new WeakMap() };
const darkTheme = { isDark: true, colors: darkColors, styleCache: new WeakMap() };

const ThemeContext = createContext(lightTheme);

/** Provides the theme that matches the system's light or dark setting. */
export const SystemThemeProvider = ({ children }) => (
  <ThemeContext value={useColorScheme() === 'dark' ? darkTheme : lightTheme}>
    {children}
  </ThemeContext>
);

export const useAppTheme = () => useContext(ThemeContext);

/** Returns the styles for `buildStyles(colors)`, which runs once per theme. */
export const useStyles = buildStyles => {
  const { colors, styleCache } = useAppTheme();
  if (!styleCache.has(buildStyles)) {
    styleCache.set(buildStyles, StyleSheet.create(buildStyles(colors)));
  }
  return styleCache.get(buildStyles);
};
