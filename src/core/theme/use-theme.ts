import { createContext, use } from 'react';
import {
  type ImageStyle,
  StyleSheet,
  type TextStyle,
  useWindowDimensions,
  type ViewStyle,
} from 'react-native';

import { type Colors, darkColors, lightColors } from './colors';

export interface Theme {
  readonly isDark: boolean;
  readonly colors: Colors;
}

export const LIGHT_THEME: Theme = { isDark: false, colors: lightColors };
export const DARK_THEME: Theme = { isDark: true, colors: darkColors };

const LARGE_TEXT_FONT_SCALE = 1.3;

export const ThemeContext = createContext<Theme>(LIGHT_THEME);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** True when the system text is so large that rows should stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_TEXT_FONT_SCALE;
}

/** Builds a style sheet for each theme and returns a hook that selects the current one. */
export function createStylesHook<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
