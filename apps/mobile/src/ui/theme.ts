import { Appearance, StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import { create } from 'zustand';
import { darkColors, lightColors, type Colors } from './tokens';

interface Theme {
  isDark: boolean;
  colors: Colors;
}

const LIGHT_THEME: Theme = { isDark: false, colors: lightColors };
const DARK_THEME: Theme = { isDark: true, colors: darkColors };

function getSystemTheme(): Theme {
  return Appearance.getColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

// One listener feeds every component, so they all change in the same render.
const useThemeStore = create(getSystemTheme);
Appearance.addChangeListener(() => useThemeStore.setState(getSystemTheme(), true));

export function useTheme(): Theme {
  return useThemeStore();
}

/** Builds the styles of both themes once, and returns a hook that selects those of the current theme. */
export function createStyles<const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create(buildStyles(DARK_THEME));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
