import type { TextStyle } from 'react-native';
import type { FontFamily } from './fontAssets';

// Each weight is a separate family, so styles never set `fontWeight`.
export const typography = {
  figure: { fontFamily: 'Newsreader_500Medium', fontSize: 32, lineHeight: 38 },
  headline: { fontFamily: 'Newsreader_500Medium', fontSize: 22, lineHeight: 28 },
  contentTitle: { fontFamily: 'Newsreader_500Medium', fontSize: 18, lineHeight: 24 },
  prose: { fontFamily: 'Newsreader_400Regular', fontSize: 17, lineHeight: 28 },
  proseStrong: { fontFamily: 'Newsreader_700Bold', fontSize: 17, lineHeight: 28 },
  proseItalic: { fontFamily: 'Newsreader_400Regular_Italic', fontSize: 17, lineHeight: 28 },
  title: { fontFamily: 'DMSans_600SemiBold', fontSize: 17, lineHeight: 22 },
  body: { fontFamily: 'DMSans_400Regular', fontSize: 15, lineHeight: 22 },
  rowTitle: { fontFamily: 'DMSans_500Medium', fontSize: 15, lineHeight: 22 },
  button: { fontFamily: 'DMSans_600SemiBold', fontSize: 15, lineHeight: 20 },
  supporting: { fontFamily: 'DMSans_400Regular', fontSize: 13, lineHeight: 18 },
  label: { fontFamily: 'DMSans_600SemiBold', fontSize: 13, lineHeight: 16 },
  caption: { fontFamily: 'DMSans_500Medium', fontSize: 12, lineHeight: 15 },
  sectionHeading: {
    fontFamily: 'DMSans_600SemiBold',
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
  mono: { fontFamily: 'JetBrainsMono_500Medium', fontSize: 12, lineHeight: 16 },
  timer: { fontFamily: 'JetBrainsMono_500Medium', fontSize: 48, lineHeight: 56 },
} as const satisfies Record<string, TextStyle & { fontFamily: FontFamily }>;

export type TextVariant = keyof typeof typography;

/** As in both platforms' own type scales, text that is already large grows less than body text. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  timer: 1.15,
  figure: 1.4,
  headline: 1.7,
};

/** For text that does not scroll away, and so must leave height to the content. */
export const MAX_DOCKED_FONT_SCALE = 1.5;
/** For text that shares one line with other controls. */
export const MAX_INLINE_FONT_SCALE = 1.3;
