import type { Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';
import type { Theme } from './themes';

/** Paper's Babel plugin cannot rewrite an import of `MD3DarkTheme`, which would bundle all of Paper. */
export function createPaperTheme({ colors, typography, isDark }: Theme): MD3Theme {
  return {
    ...DefaultTheme,
    dark: isDark,
    fonts: configureFonts({ config: { fontFamily: typography.body.fontFamily } }),
    colors: {
      ...DefaultTheme.colors,
      primary: colors.accent,
      onPrimary: colors.textOnFill,
      primaryContainer: colors.accentContainer,
      onPrimaryContainer: colors.accent,
      background: colors.background,
      onBackground: colors.textPrimary,
      surface: colors.surface,
      onSurface: colors.textPrimary,
      surfaceVariant: colors.surfaceVariant,
      onSurfaceVariant: colors.textSecondary,
      error: colors.error,
      errorContainer: colors.errorContainer,
      outline: colors.outline,
      outlineVariant: colors.divider,
      backdrop: colors.scrim,
    },
  };
}

export function createNavigationTheme({ colors, typography, isDark }: Theme): NavigationTheme {
  return {
    dark: isDark,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.textPrimary,
      border: colors.divider,
      notification: colors.error,
    },
    fonts: {
      regular: { fontFamily: typography.body.fontFamily, fontWeight: 'normal' },
      medium: { fontFamily: typography.rowTitle.fontFamily, fontWeight: 'normal' },
      bold: { fontFamily: typography.title.fontFamily, fontWeight: 'normal' },
      heavy: { fontFamily: typography.title.fontFamily, fontWeight: 'normal' },
    },
  };
}
