import { createContext, useContext, useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import {
  AccessibilityInfo,
  Appearance as NativeAppearance,
  Platform,
  useColorScheme,
  useWindowDimensions,
} from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { createPaperTheme } from './libraryThemes';
import { darkTheme, lightTheme, type Theme } from './themes';

export type Appearance = 'system' | 'light' | 'dark';

/** The window width in dp, divided by the font scale, below which side-by-side text breaks inside words. */
const MIN_SCALED_WIDTH = 260;

const ThemeContext = createContext(lightTheme);
const ReducedMotionContext = createContext(false);
const LargeTextContext = createContext(false);

export function ThemeProvider({ appearance, children }: PropsWithChildren<{ appearance: Appearance }>) {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const { width, fontScale } = useWindowDimensions();
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsMotionReduced);
    return () => subscription.remove();
  }, []);

  // System pickers, menus and the share sheet follow the native colour scheme.
  useEffect(() => {
    if (Platform.OS !== 'web')
      NativeAppearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  return (
    <ReducedMotionContext value={isMotionReduced}>
      <LargeTextContext value={width / fontScale < MIN_SCALED_WIDTH}>
        <ThemeOverride theme={scheme === 'dark' ? darkTheme : lightTheme}>{children}</ThemeOverride>
      </LargeTextContext>
    </ReducedMotionContext>
  );
}

/** Fixes the theme of a subtree, for example one that is exported as an image. */
export function ThemeOverride({ theme, children }: PropsWithChildren<{ theme: Theme }>) {
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  return (
    <ThemeContext value={theme}>
      <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function useReducedMotion(): boolean {
  return useContext(ReducedMotionContext);
}

/** True when rows should stack their parts and drop decoration to leave the width to their text. */
export function useIsLargeText(): boolean {
  return useContext(LargeTextContext);
}
