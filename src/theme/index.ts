export { getSpeakerColorToken, TONE_TOKENS, type ColorToken, type Tone } from './colors';
export { createStyles } from './createStyles';
export { fontAssets } from './fontAssets';
export { createNavigationTheme } from './libraryThemes';
export type { SpacingToken } from './metrics';
export {
  ThemeOverride,
  ThemeProvider,
  useIsLargeText,
  useReducedMotion,
  useTheme,
  type Appearance,
} from './ThemeProvider';
export { lightTheme } from './themes';
export { MAX_FONT_SCALES, type TextVariant } from './typography';
