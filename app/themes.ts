import { DarkTheme, type Theme } from '@react-navigation/native';
import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';

import { colors, fonts } from '@/constants/tokens';

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.accent, background: colors.page, card: colors.page, text: colors.ink }
};

// Extends DefaultTheme because Paper's Babel plugin cannot rewrite an MD3DarkTheme import, and bundles every component.
export const materialTheme: MD3Theme = {
  ...DefaultTheme,
  dark: true,
  fonts: configureFonts({ config: { fontFamily: fonts.regular } }),
  colors: {
    ...DefaultTheme.colors,
    primary: colors.accent,
    onPrimary: colors.page,
    primaryContainer: colors.accent,
    onPrimaryContainer: colors.page,
    background: colors.page,
    onBackground: colors.ink,
    surface: colors.page,
    onSurface: colors.ink,
    surfaceVariant: colors.pressed,
    onSurfaceVariant: colors.muted,
    onSurfaceDisabled: colors.outline,
    outline: colors.outline,
    outlineVariant: colors.pressed,
    error: colors.danger,
    backdrop: `${colors.well}cc`,
    elevation: { ...DefaultTheme.colors.elevation, level3: colors.card }
  }
};

export const toastLook = {
  style: { backgroundColor: colors.pressed, borderColor: colors.outline, borderWidth: 1 },
  titleStyle: { color: colors.ink, fontFamily: fonts.bold }
};
