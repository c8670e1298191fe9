import mapValues from "lodash/mapValues";
import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from "react-native-paper";
import type { Language } from "../domain/settings/language";
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from "./palette";
import { createTypography, type Typography } from "./typography";

export type AppTheme = MD3Theme & { palette: Palette; typography: Typography };

function createPaperColors(base: MD3Theme["colors"], palette: Palette): MD3Theme["colors"] {
  const { accent, danger } = palette.tones;
  return {
    ...base,
    primary: palette.accent,
    onPrimary: palette.onAccent,
    primaryContainer: accent.container,
    onPrimaryContainer: accent.text,
    secondary: accent.text,
    secondaryContainer: accent.container,
    onSecondaryContainer: accent.text,
    tertiary: accent.text,
    background: palette.background,
    onBackground: palette.text,
    surface: palette.surface,
    onSurface: palette.text,
    surfaceVariant: palette.field,
    onSurfaceVariant: palette.secondaryText,
    outline: palette.outline,
    outlineVariant: palette.divider,
    error: danger.text,
    errorContainer: danger.container,
    inversePrimary: palette.toast.accentText,
    backdrop: palette.scrim,
    elevation: mapValues(base.elevation, () => palette.surface),
  };
}

export function createAppTheme(isDark: boolean, language: Language): AppTheme {
  const base = isDark ? MD3DarkTheme : MD3LightTheme;
  const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;
  return {
    ...base,
    colors: createPaperColors(base.colors, palette),
    palette,
    typography: createTypography(language),
  };
}

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
