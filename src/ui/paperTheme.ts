import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { type Colors, darkColors, fontFamilies, lightColors, radii } from './tokens';

function createPaperTheme(baseTheme: MD3Theme, colors: Colors): MD3Theme {
  return {
    ...baseTheme,
    roundness: radii.sm,
    fonts: configureFonts({ config: { fontFamily: fontFamilies[400], fontWeight: '400' } }),
    colors: {
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.surfaceVariant,
      onPrimaryContainer: colors.text,
      secondary: colors.accent,
      onSecondary: colors.onAccent,
      secondaryContainer: colors.accentContainer,
      onSecondaryContainer: colors.accent,
      tertiary: colors.warning,
      onTertiary: colors.onWarning,
      tertiaryContainer: colors.warningContainer,
      onTertiaryContainer: colors.warning,
      error: colors.danger,
      onError: colors.onDanger,
      errorContainer: colors.dangerContainer,
      onErrorContainer: colors.danger,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceVariant,
      onSurfaceVariant: colors.textMuted,
      surfaceDisabled: colors.surfaceVariant,
      onSurfaceDisabled: colors.outline,
      outline: colors.outline,
      outlineVariant: colors.divider,
      inverseSurface: colors.primary,
      inverseOnSurface: colors.onPrimary,
      inversePrimary: colors.accentOnPrimary,
      shadow: colors.scrim,
      scrim: colors.scrim,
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

export const lightPaperTheme = createPaperTheme(MD3LightTheme, lightColors);
export const darkPaperTheme = createPaperTheme(MD3DarkTheme, darkColors);
