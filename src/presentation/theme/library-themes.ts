import type { Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { DARK_COLORS, LIGHT_COLORS } from './colors';
import { FONTS, TYPOGRAPHY } from './tokens';

const baseFonts = configureFonts({ config: { ...FONTS.regular, letterSpacing: 0 } });

const paperFonts = {
  ...baseFonts,
  labelLarge: { ...baseFonts.labelLarge, ...TYPOGRAPHY.strong },
  bodyMedium: { ...baseFonts.bodyMedium, ...TYPOGRAPHY.body },
};

export function createPaperTheme(isDark: boolean): MD3Theme {
  const base = isDark ? MD3DarkTheme : MD3LightTheme;
  const [colors, inverseColors] = isDark
    ? [DARK_COLORS, LIGHT_COLORS]
    : [LIGHT_COLORS, DARK_COLORS];
  return {
    ...base,
    fonts: paperFonts,
    colors: {
      ...base.colors,
      primary: colors.primary,
      onPrimary: colors.onFill,
      primaryContainer: colors.primaryFill,
      onPrimaryContainer: colors.onFill,
      secondary: colors.secondary,
      secondaryContainer: colors.primaryTint,
      onSecondaryContainer: colors.primary,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.border,
      onSurfaceVariant: colors.secondary,
      surfaceDisabled: colors.border,
      onSurfaceDisabled: colors.tertiary,
      outline: colors.outline,
      outlineVariant: colors.border,
      error: colors.error,
      onError: colors.onFill,
      inverseSurface: isDark ? colors.text : inverseColors.surface,
      inverseOnSurface: inverseColors.text,
      inversePrimary: inverseColors.primary,
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}

export function createNavigationTheme(isDark: boolean): NavigationTheme {
  const { primary, background, surface, text, border, error } = isDark ? DARK_COLORS : LIGHT_COLORS;
  return {
    dark: isDark,
    colors: { primary, background, card: surface, text, border, notification: error },
    fonts: {
      regular: FONTS.regular,
      medium: FONTS.medium,
      bold: FONTS.semibold,
      heavy: FONTS.bold,
    },
  };
}
