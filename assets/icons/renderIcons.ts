import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { darkColors, lightColors } from '../../src/theme/colors';

interface IconVariant {
  fileName: string;
  sizePx: number;
  /** Width of the mark as a fraction of the image width. */
  markScale: number;
  waveformColor: string;
  cueColor: string;
  backgroundColor?: string;
}

const ON_ACCENT = { waveformColor: lightColors.background, cueColor: darkColors.warning };
const MONOCHROME = { waveformColor: 'white', cueColor: 'white' };

const VARIANTS: IconVariant[] = [
  { fileName: 'icon.png', sizePx: 1024, markScale: 0.62, ...ON_ACCENT, backgroundColor: lightColors.accent },
  // Android masks an adaptive icon to the central 61% of its layers.
  { fileName: 'adaptive-foreground.png', sizePx: 1024, markScale: 0.44, ...ON_ACCENT },
  { fileName: 'adaptive-monochrome.png', sizePx: 1024, markScale: 0.44, ...MONOCHROME },
  { fileName: 'notification.png', sizePx: 96, markScale: 0.9, ...MONOCHROME },
  {
    fileName: 'splash-light.png',
    sizePx: 1024,
    markScale: 0.62,
    waveformColor: lightColors.accent,
    cueColor: darkColors.warning,
  },
  {
    fileName: 'splash-dark.png',
    sizePx: 1024,
    markScale: 0.62,
    waveformColor: darkColors.accent,
    cueColor: darkColors.warning,
  },
];

function composeSvg(
  markSvg: string,
  { markScale, waveformColor, cueColor, backgroundColor = 'none' }: IconVariant,
): string {
  const offset = 50 * (1 - markScale);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    <style>.waveform { fill: ${waveformColor} } .cue { fill: ${cueColor} }</style>
    <rect width="100" height="100" fill="${backgroundColor}" />
    <g transform="translate(${offset} ${offset}) scale(${markScale})">${markSvg}</g>
  </svg>`;
}

const markSvg = readFileSync(path.join(__dirname, 'mark.svg'), 'utf8');
for (const variant of VARIANTS) {
  const renderer = new Resvg(composeSvg(markSvg, variant), {
    fitTo: { mode: 'width', value: variant.sizePx },
    font: { loadSystemFonts: false },
  });
  writeFileSync(path.join(__dirname, variant.fileName), renderer.render().asPng());
}
