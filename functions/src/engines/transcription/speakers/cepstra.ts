import { SAMPLES_PER_MS } from '../audio/samples';
import { estimatePitch, removeHarmonics } from './envelopes';
import { BIN_COUNT, BIN_HERTZ, computeSpectra } from './spectra';
import { getDotProduct } from './vectors';

export const CEPSTRUM_SIZE = 48;
export const PITCH_SIZE = 2;
/** Each stored frame is the mean of two analysis windows. */
export const CEPSTRUM_FRAME_MS = 40;

const BAND_COUNT = 64;
const HOP_LENGTH = (CEPSTRUM_FRAME_MS / 2) * SAMPLES_PER_MS;
/** Higher than the mel scale's 700 Hz, because voices and microphones also differ in the upper bands. */
const WARP_HERTZ = 1500;
const QUANTIZATION_STEP = 5;

const warpFrequency = (hertz: number) => Math.log(1 + hertz / WARP_HERTZ);
const bandSpacing = (warpFrequency(7600) - warpFrequency(50)) / (BAND_COUNT + 1);
const filters = Array.from({ length: BAND_COUNT }, (_, band) => {
  const center = warpFrequency(50) + (band + 1) * bandSpacing;
  const weights = Float64Array.from(
    { length: BIN_COUNT },
    (_, bin) => 1 - Math.abs(warpFrequency(bin * BIN_HERTZ) - center) / bandSpacing,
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
const logBands = new Float64Array(BAND_COUNT);

function addLogBands(spectrum: Float64Array): void {
  filters.forEach(({ firstBin, weights }, band) => {
    let power = 1e-10;
    for (let index = 0; index < weights.length; index++)
      power += weights[index]! * spectrum[firstBin + index]!;
    logBands[band]! += 10 * Math.log10(power);
  });
}

/**
 * For each audible frame of a phrase, `cepstra` has `CEPSTRUM_SIZE` coefficients of the spectral envelope, and
 * `pitches` has the pitch index and the periodicity in percent.
 */
export function extractCepstra(samples: Float32Array, noisePower = 0) {
  const spectra = computeSpectra(samples, HOP_LENGTH, noisePower);
  const windowPitches = spectra.map(estimatePitch);
  removeHarmonics(spectra, windowPitches);
  const frameCount = Math.floor(spectra.length / 2);
  const cepstra = new Int8Array(frameCount * CEPSTRUM_SIZE);
  const pitches = new Int8Array(frameCount * PITCH_SIZE);
  for (let frame = 0; frame < frameCount; frame++) {
    const [first, second] = [windowPitches[2 * frame]!, windowPitches[2 * frame + 1]!];
    const { index, periodicity } = first.periodicity > second.periodicity ? first : second;
    pitches.set([index, Math.round(100 * Math.min(1, periodicity))], frame * PITCH_SIZE);
    logBands.fill(0);
    spectra.slice(2 * frame, 2 * frame + 2).forEach(addLogBands);
    cosineBasis.forEach((basis, order) => {
      const mean = getDotProduct(basis, logBands) / 2;
      cepstra[frame * CEPSTRUM_SIZE + order] = Math.max(
        -127,
        Math.min(127, Math.round(mean / QUANTIZATION_STEP)),
      );
    });
  }
  return { cepstra, pitches };
}
