import { configureFonts, DefaultTheme, MD3DarkTheme } from 'react-native-paper';

import { darkColors, lightColors } from './colors';

export const FONTS = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  wordmark: 'AdventPro_600SemiBold',
};

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.bold, fontSize: 44, lineHeight: 52, letterSpacing: -0.8 },
  title: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  longTitle: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontFamily: FONTS.semiBold, fontSize: 19, lineHeight: 25 },
  rowTitle: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
  section: {
    fontFamily: FONTS.semiBold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  wordmark: { fontFamily: FONTS.wordmark, fontSize: 26, lineHeight: 32, letterSpacing: 0.5 },
};

export const RADII = { tile: 14, card: 20, pill: 25, sheet: 28 };
export const SCREEN_MARGIN = 16;
export const MIN_TARGET_SIZE = 48;
export const HEADER_HEIGHT = 60;
export const TAB_BAR_HEIGHT = 62;
export const TRANSITION_DURATION_MS = 220;

function createTheme(baseTheme, colors) {
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, ...colors },
    fonts: configureFonts({ config: { fontFamily: FONTS.regular, letterSpacing: 0 } }),
  };
}

export const lightTheme = createTheme(DefaultTheme, lightColors);
export const darkTheme = createTheme(MD3DarkTheme, darkColors);

export function createNavigationTheme({ dark, colors }) {
  const createFont = (fontFamily) => ({ fontFamily, fontWeight: 'normal' });
  return {
    dark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.divider,
      notification: colors.error,
    },
    fonts: {
      regular: createFont(FONTS.regular),
      medium: createFont(FONTS.semiBold),
      bold: createFont(FONTS.semiBold),
      heavy: createFont(FONTS.bold),
    },
  };
}
