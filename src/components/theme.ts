import { useWindowDimensions } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';

export const SPACING = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 };
export const CORNER_RADIUS = 12;
export const MIN_TOUCH_TARGET = 48;
export const PRESSED_OPACITY = 0.55;

const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

const LIGHT_PALETTE = {
  background: '#F3F4F2',
  surface: '#FFFFFF',
  surfaceVariant: '#E6E9E6',
  onSurface: '#151917',
  onSurfaceVariant: '#545C58',
  outline: '#7B847F',
  outlineVariant: '#DEE2DF',
  primary: '#0B5D3B',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DAEDE2',
  onPrimaryContainer: '#07452B',
  warning: '#855400',
  warningFill: '#D98E04',
  warningContainer: '#FDEFD0',
  error: '#B3261E',
  onError: '#FFFFFF',
  errorContainer: '#FBE4E1',
  inverseSurface: '#242927',
  inverseOnSurface: '#F3F4F2',
  inversePrimary: '#7AD6A7',
  backdrop: 'rgba(10, 14, 12, 0.5)',
};

const DARK_PALETTE: typeof LIGHT_PALETTE = {
  background: '#0E1110',
  surface: '#1A1E1C',
  surfaceVariant: '#292F2C',
  onSurface: '#ECEFED',
  onSurfaceVariant: '#A7B0AB',
  outline: '#7B847F',
  outlineVariant: '#2E3531',
  primary: '#7AD6A7',
  onPrimary: '#04301D',
  primaryContainer: '#173D2B',
  onPrimaryContainer: '#C4EFD7',
  warning: '#F2BC57',
  warningFill: '#F2BC57',
  warningContainer: '#3A2C0E',
  error: '#FF9A8F',
  onError: '#4A0B06',
  errorContainer: '#451A16',
  inverseSurface: '#ECEFED',
  inverseOnSurface: '#151917',
  inversePrimary: '#0B5D3B',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

const FONTS = configureFonts({
  config: {
    displaySmall: { fontSize: 40, lineHeight: 48, fontWeight: '700', letterSpacing: -1 },
    headlineMedium: { fontWeight: '700', letterSpacing: -0.5 },
    headlineSmall: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
    titleLarge: { fontSize: 20, fontWeight: '700' },
    titleMedium: { fontWeight: '600', letterSpacing: 0 },
    labelLarge: { fontWeight: '600', letterSpacing: 0 },
    bodyLarge: { letterSpacing: 0 },
    bodyMedium: { letterSpacing: 0 },
    bodySmall: { fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  },
});

function createTheme(baseTheme: MD3Theme, palette: typeof LIGHT_PALETTE) {
  const { surface } = palette;
  return {
    ...baseTheme,
    fonts: FONTS,
    roundness: 3,
    colors: {
      ...baseTheme.colors,
      ...palette,
      onBackground: palette.onSurface,
      secondary: palette.primary,
      secondaryContainer: palette.primaryContainer,
      onSecondaryContainer: palette.onPrimaryContainer,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_PALETTE);
export const DARK_THEME = createTheme(MD3DarkTheme, DARK_PALETTE);

export function useAppTheme() {
  return useTheme<typeof LIGHT_THEME>();
}

/** Whether the system text size is too large for two columns of text. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE;
}
