import {useColorScheme} from 'react-native';
import {type Colors, DARK_COLORS, LIGHT_COLORS} from './colors';

export * from './colors';
export * from './typography';

export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24} as const;
export const RADIUS = {control: 12, card: 16, sheet: 24, pill: 999} as const;
export const MIN_TOUCH_SIZE = 44;

export interface Theme {
  isDark: boolean;
  colors: Colors;
  shadow: {boxShadow?: string};
}

const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  shadow: {boxShadow: '0 4px 14px rgba(19, 62, 135, 0.10)'},
};
const DARK_THEME: Theme = {isDark: true, colors: DARK_COLORS, shadow: {}};

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** Builds the styles once per theme, and returns a hook that selects the current set. */
export function createThemedStyles<Styles>(buildStyles: (theme: Theme) => Styles): () => Styles {
  const lightStyles = buildStyles(LIGHT_THEME);
  const darkStyles = buildStyles(DARK_THEME);
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
