import { darkColors, getSpeakerColorToken, lightColors } from '../../../src/theme/colors';

const BACKGROUND_TOKENS = [
  'background',
  'surface',
  'surfaceVariant',
  'accentContainer',
  'activeSegmentBackground',
  'errorContainer',
  'warningContainer',
  'successContainer',
];
const FILL_TOKENS = [
  'textPrimary',
  'accent',
  'error',
  'warning',
  'success',
  ...[0, 1, 2, 3, 4, 5].map(getSpeakerColorToken),
];
const TEXT_TOKENS = [...FILL_TOKENS, 'textSecondary', 'textTertiary'];

/** Relative luminance as defined by WCAG 2. */
function computeLuminance(hexColor: string): number {
  const [red, green, blue] = hexColor.match(/[0-9A-F]{2}/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s colours', (_scheme, colors) => {
  test.each([
    ['text on a background', 4.5, TEXT_TOKENS, BACKGROUND_TOKENS],
    ['text on a fill', 4.5, ['textOnFill'], FILL_TOKENS],
    ['a control border', 3, ['outline'], BACKGROUND_TOKENS],
  ])('%s has a contrast ratio of at least %d', (_usage, minimumRatio, foregroundTokens, backgroundTokens) => {
    const failingPairs = foregroundTokens
      .flatMap((foreground) => backgroundTokens.map((background) => [foreground, background]))
      .filter((pair) => {
        const luminances = pair.map((token) => computeLuminance(colors[token]) + 0.05);
        return Math.max(...luminances) / Math.min(...luminances) < minimumRatio;
      });
    expect(failingPairs).toEqual([]);
  });
});
