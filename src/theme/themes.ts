import { darkColors, lightColors, TONE_TOKENS, type Colors, type Tone } from './colors';
import { metrics } from './metrics';
import { typography } from './typography';

function createTheme(colors: Colors, isDark: boolean) {
  const resolveTone = (tone: Tone) => ({
    foreground: colors[TONE_TOKENS[tone].foreground],
    background: colors[TONE_TOKENS[tone].background],
  });
  const tones = {
    neutral: resolveTone('neutral'),
    accent: resolveTone('accent'),
    success: resolveTone('success'),
    warning: resolveTone('warning'),
    error: resolveTone('error'),
  };
  return { ...metrics, colors, tones, typography, isDark };
}

export const lightTheme = createTheme(lightColors, false);
export const darkTheme = createTheme(darkColors, true);

export type Theme = typeof lightTheme;
