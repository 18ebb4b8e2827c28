import FFT from 'fft.js';
import { SAMPLE_RATE, SAMPLES_PER_MS } from '../audio/samples';
import { getDotProduct } from './vectors';

export const CEPSTRUM_SIZE = 48;
/** Each stored frame is the mean of two analysis windows. */
export const CEPSTRUM_FRAME_MS = 40;

const BAND_COUNT = 64;
const FFT_SIZE = 512;
const HOP_LENGTH = (CEPSTRUM_FRAME_MS / 2) * SAMPLES_PER_MS;
const PRE_EMPHASIS = 0.97;
/** Higher than the mel scale's 700 Hz, because voices and microphones also differ in the upper bands. */
const WARP_HERTZ = 1500;
/** Frames 30 dB below a phrase's loudest describe the room more than the voice. */
const MIN_RELATIVE_ENERGY = 1e-3;
const QUANTIZATION_STEP = 5;

const warpFrequency = (hertz: number) => Math.log(1 + hertz / WARP_HERTZ);
const bandSpacing = (warpFrequency(7600) - warpFrequency(50)) / (BAND_COUNT + 1);
const filters = Array.from({ length: BAND_COUNT }, (_, band) => {
  const center = warpFrequency(50) + (band + 1) * bandSpacing;
  const weights = Float64Array.from(
    { length: FFT_SIZE / 2 },
    (_, bin) => 1 - Math.abs(warpFrequency((bin * SAMPLE_RATE) / FFT_SIZE) - center) / bandSpacing,
  );
  return {
    firstBin: weights.findIndex((weight) => weight > 0),
    weights: weights.filter((weight) => weight > 0),
  };
});
// Order 0 is omitted so that loudness does not separate speakers.
const cosineBasis = Array.from({ length: CEPSTRUM_SIZE }, (_, index) =>
  Float64Array.from(filters, (_, band) => Math.cos((Math.PI * (index + 1) * (band + 0.5)) / BAND_COUNT)),
);
const hammingWindow = Float64Array.from(
  { length: FFT_SIZE },
  (_, index) => 0.54 - 0.46 * Math.cos((2 * Math.PI * index) / (FFT_SIZE - 1)),
);

const fft = new FFT(FFT_SIZE);
const windowedSamples = new Float64Array(FFT_SIZE);
const spectrum = new Float64Array(2 * FFT_SIZE);
const logBands = new Float64Array(BAND_COUNT);

function analyzeWindow(samples: Float32Array, offset: number) {
  let energy = 0;
  for (let index = 0; index < FFT_SIZE; index++) {
    const sample = samples[offset + index]!;
    energy += (hammingWindow[index]! * sample) ** 2;
    windowedSamples[index] = hammingWindow[index]! * (sample - PRE_EMPHASIS * samples[offset + index - 1]!);
  }
  fft.realTransform(spectrum, windowedSamples);
  filters.forEach(({ firstBin, weights }, band) => {
    let power = 1e-10;
    for (let index = 0, position = 2 * firstBin; index < weights.length; index++, position += 2) {
      power += weights[index]! * (spectrum[position]! ** 2 + spectrum[position + 1]! ** 2);
    }
    logBands[band] = 10 * Math.log10(power);
  });
  const cepstrum = new Float64Array(CEPSTRUM_SIZE);
  cosineBasis.forEach((basis, index) => (cepstrum[index] = getDotProduct(basis, logBands)));
  return { energy, cepstrum };
}

/** Returns a phrase's audible frames, each `CEPSTRUM_SIZE` cepstral coefficients. */
export function extractCepstra(samples: Float32Array): Int8Array {
  const windows = [];
  for (let offset = 1; offset + FFT_SIZE <= samples.length; offset += HOP_LENGTH)
    windows.push(analyzeWindow(samples, offset));
  const minEnergy = MIN_RELATIVE_ENERGY * Math.max(...windows.map(({ energy }) => energy));
  const cepstra = windows.filter(({ energy }) => energy > minEnergy).map(({ cepstrum }) => cepstrum);
  return new Int8Array(Math.floor(cepstra.length / 2) * CEPSTRUM_SIZE).map((_, index) => {
    const windowIndex = 2 * Math.floor(index / CEPSTRUM_SIZE);
    const order = index % CEPSTRUM_SIZE;
    const mean = (cepstra[windowIndex]![order]! + cepstra[windowIndex + 1]![order]!) / 2;
    return Math.max(-127, Math.min(127, Math.round(mean / QUANTIZATION_STEP)));
  });
}
