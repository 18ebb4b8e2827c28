const lightPalette = {
  background: '#F8F4EB',
  surface: '#FFFDF8',
  surfaceVariant: '#EFE8DA',
  accentContainer: '#DAECEA',
  activeSegmentBackground: '#F9E7AE',
  errorContainer: '#FAE1DB',
  warningContainer: '#F8E9C6',
  successContainer: '#E1EED8',
  textPrimary: '#231E17',
  textSecondary: '#564E42',
  textTertiary: '#675E50',
  accent: '#17636B',
  error: '#A82A24',
  warning: '#7F5200',
  success: '#31672F',
  speaker1: '#285A9E',
  speaker2: '#99461A',
  speaker3: '#6C459F',
  speaker4: '#55630F',
  speaker5: '#9E3168',
  speaker6: '#445A66',
  textOnFill: '#FFFCF5',
  outline: '#857A68',
  divider: '#E2D9C8',
  scrim: 'rgba(0, 0, 0, 0.32)',
};

type Palette = typeof lightPalette;

const darkPalette: Palette = {
  background: '#181511',
  surface: '#231F1A',
  surfaceVariant: '#302B24',
  accentContainer: '#17393C',
  activeSegmentBackground: '#433714',
  errorContainer: '#47211C',
  warningContainer: '#3E2F10',
  successContainer: '#22361E',
  textPrimary: '#F3ECDF',
  textSecondary: '#C6BCAB',
  textTertiary: '#B0A695',
  accent: '#79C6CB',
  error: '#F59C90',
  warning: '#E9BC62',
  success: '#9CCB8F',
  speaker1: '#93BAF2',
  speaker2: '#F0A878',
  speaker3: '#C6ABF0',
  speaker4: '#BBC870',
  speaker5: '#F09FC4',
  speaker6: '#A9BFCB',
  textOnFill: '#14110D',
  outline: '#8D8371',
  divider: '#3B352C',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

function addSemanticAliases(palette: Palette) {
  return {
    ...palette,
    recordingIndicator: palette.error,
    riskHigh: palette.error,
    riskHighContainer: palette.errorContainer,
    riskMedium: palette.warning,
    riskMediumContainer: palette.warningContainer,
    riskLow: palette.success,
    riskLowContainer: palette.successContainer,
  };
}

export const lightColors = addSemanticAliases(lightPalette);
export const darkColors = addSemanticAliases(darkPalette);

export type Colors = typeof lightColors;
export type ColorToken = keyof Colors;

export const TONE_TOKENS = {
  neutral: { foreground: 'textSecondary', background: 'surfaceVariant' },
  accent: { foreground: 'accent', background: 'accentContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
} as const satisfies Record<string, { foreground: ColorToken; background: ColorToken }>;

export type Tone = keyof typeof TONE_TOKENS;

const SPEAKER_TOKENS = ['speaker1', 'speaker2', 'speaker3', 'speaker4', 'speaker5', 'speaker6'] as const;

/** `speakerIndex` is the zero-based order of first appearance; colours repeat after six speakers. */
export function getSpeakerColorToken(speakerIndex: number): ColorToken {
  return SPEAKER_TOKENS[speakerIndex % SPEAKER_TOKENS.length] ?? 'speaker1';
}
