import FFT from 'fft.js';
import { getQuantile, measureLevels } from '../audio/levels';
import { SAMPLE_RATE } from '../audio/samples';
import { getDotProduct } from './vectors';

const FFT_SIZE = 512;
const PRE_EMPHASIS = 0.97;
/** Windows 30 dB below a phrase's loudest describe the room more than the voice. */
const MIN_RELATIVE_ENERGY = 1e-3;
/** So do windows within 4 dB of the noise, unless they are also within 6 dB of the loudest. */
const MIN_NOISE_RATIO = 2.5;
const RETAINED_RELATIVE_ENERGY = 0.25;
const NOISE_QUANTILE = 0.05;

export const BIN_COUNT = FFT_SIZE / 2;
export const BIN_HERTZ = SAMPLE_RATE / FFT_SIZE;

const hammingWindow = Float64Array.from(
  { length: FFT_SIZE },
  (_, index) => 0.54 - 0.46 * Math.cos((2 * Math.PI * index) / (FFT_SIZE - 1)),
);
const windowEnergy = getDotProduct(hammingWindow, hammingWindow);
const fft = new FFT(FFT_SIZE);
const windowedSamples = new Float64Array(FFT_SIZE);
const complexSpectrum = new Float64Array(2 * FFT_SIZE);

function analyzeWindow(samples: Float32Array, offset: number) {
  let energy = 0;
  for (let index = 0; index < FFT_SIZE; index++) {
    const sample = samples[offset + index]!;
    energy += (hammingWindow[index]! * sample) ** 2;
    windowedSamples[index] = hammingWindow[index]! * (sample - PRE_EMPHASIS * samples[offset + index - 1]!);
  }
  fft.realTransform(complexSpectrum, windowedSamples);
  const spectrum = new Float64Array(BIN_COUNT);
  for (let bin = 0; bin < BIN_COUNT; bin++)
    spectrum[bin] = complexSpectrum[2 * bin]! ** 2 + complexSpectrum[2 * bin + 1]! ** 2;
  return { energy, spectrum };
}

/** The power of the noise and reverberation in an utterance's pauses. */
export function measureNoisePower(samples: Float32Array): number {
  return 10 ** (getQuantile(measureLevels(samples), NOISE_QUANTILE) / 10);
}

/** Returns the pre-emphasised power spectrum of each audible window of a phrase. */
export function computeSpectra(samples: Float32Array, hopLength: number, noisePower: number): Float64Array[] {
  const windows = [];
  for (let offset = 1; offset + FFT_SIZE <= samples.length; offset += hopLength)
    windows.push(analyzeWindow(samples, offset));
  const maxEnergy = Math.max(...windows.map(({ energy }) => energy));
  const minEnergy = Math.max(
    MIN_RELATIVE_ENERGY * maxEnergy,
    Math.min(RETAINED_RELATIVE_ENERGY * maxEnergy, MIN_NOISE_RATIO * noisePower * windowEnergy),
  );
  return windows.filter(({ energy }) => energy > minEnergy).map(({ spectrum }) => spectrum);
}
