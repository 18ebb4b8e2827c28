import { BIN_COUNT, BIN_HERTZ } from './spectra';
import { getDotProduct } from './vectors';

const MIN_PITCH_HERTZ = 70;
const PITCHES_PER_OCTAVE = 24;
export const PITCH_COUNT = 64;
/** Harmonics are distinct below this frequency. */
const MAX_HARMONIC_HERTZ = 1500;
/** The analysis window blurs the harmonics of a pitch near this frequency; the templates compensate. */
const WINDOW_BLUR_HERTZ = 53;
/** A window with less periodicity is unvoiced. */
const MIN_PERIODICITY = 0.35;
/** An estimate further from the phrase's median is an octave error. */
const MAX_DEVIATION_OCTAVES = 0.6;

export interface Pitch {
  /** Quarter tones above `MIN_PITCH_HERTZ`. */
  index: number;
  /** Near 0 for noise, and about 0.5 for a vowel. */
  periodicity: number;
}

const getPitchHertz = (index: number) => MIN_PITCH_HERTZ * 2 ** (index / PITCHES_PER_OCTAVE);

const magnitudes = new Float64Array(MAX_HARMONIC_HERTZ / BIN_HERTZ);
const pitchTemplates = Array.from({ length: PITCH_COUNT }, (_, index) => {
  const hertz = getPitchHertz(index);
  const gain = Math.exp((WINDOW_BLUR_HERTZ / hertz) ** 2);
  return magnitudes.map((_, bin) => gain * Math.cos((2 * Math.PI * bin * BIN_HERTZ) / hertz));
});
const cumulativePowers = new Float64Array(BIN_COUNT + 2);

/** The peak of the generalised autocorrelation, which is the cosine transform of the magnitude spectrum. */
export function estimatePitch(spectrum: Float64Array): Pitch {
  let magnitudeSum = 0;
  for (let bin = Math.floor(MIN_PITCH_HERTZ / BIN_HERTZ); bin < magnitudes.length; bin++) {
    // Dividing by the frequency reverses the pre-emphasis.
    magnitudes[bin] = Math.sqrt(spectrum[bin]!) / bin;
    magnitudeSum += magnitudes[bin]!;
  }
  let pitch = { index: 0, periodicity: 0 };
  for (let index = 0; index < PITCH_COUNT; index++) {
    const periodicity = getDotProduct(pitchTemplates[index]!, magnitudes) / magnitudeSum;
    if (periodicity > pitch.periodicity) pitch = { index, periodicity };
  }
  return pitch;
}

function getCumulativePower(position: number): number {
  const bin = Math.floor(position);
  return cumulativePowers[bin]! + (position - bin) * (cumulativePowers[bin + 1]! - cumulativePowers[bin]!);
}

/** An in-place moving average over `widthHertz`, which need not be a whole number of bins. */
function smoothSpectrum(spectrum: Float64Array, widthHertz: number): void {
  for (let bin = 0; bin < BIN_COUNT; bin++)
    cumulativePowers[bin + 1] = cumulativePowers[bin]! + spectrum[bin]!;
  const radius = widthHertz / BIN_HERTZ / 2;
  for (let bin = 0; bin < BIN_COUNT; bin++) {
    const start = Math.max(0, bin + 0.5 - radius);
    const end = Math.min(BIN_COUNT, bin + 0.5 + radius);
    spectrum[bin] = (getCumulativePower(end) - getCumulativePower(start)) / (end - start);
  }
}

/**
 * Replaces each of a phrase's power spectra with its envelope, by averaging over one harmonic spacing.
 * The harmonics of a high voice otherwise move with its intonation, which splits it into several speakers.
 */
export function removeHarmonics(spectra: Float64Array[], pitches: Pitch[]): void {
  const voicedIndexes = pitches
    .filter(({ periodicity }) => periodicity > MIN_PERIODICITY)
    .map(({ index }) => index)
    .sort((left, right) => left - right);
  const medianIndex = voicedIndexes[Math.floor(voicedIndexes.length / 2)] ?? 0;
  pitches.forEach(({ index, periodicity }, windowIndex) => {
    const isReliable =
      periodicity > MIN_PERIODICITY &&
      Math.abs(index - medianIndex) < MAX_DEVIATION_OCTAVES * PITCHES_PER_OCTAVE;
    smoothSpectrum(spectra[windowIndex]!, getPitchHertz(isReliable ? index : medianIndex));
  });
}
