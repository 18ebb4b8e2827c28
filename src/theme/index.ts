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
export {
  MAX_DOCKED_FONT_SCALE,
  MAX_FONT_SCALES,
  MAX_INLINE_FONT_SCALE,
  type TextVariant,
} from './typography';
