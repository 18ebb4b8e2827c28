import type { Phrase } from '../spans/spanCheckpoint';
import { CEPSTRUM_SIZE, type extractCepstra, PITCH_SIZE } from './cepstra';
import { PITCH_COUNT } from './envelopes';
import { decodeFeatures } from './features';

/** A pitch excites overlapping bands, which bounds the distance that an octave error adds between two frames. */
const PITCH_BAND_COUNT = 12;
/** In pitch indexes. */
const PITCH_BAND_SPACING = 5;
const PITCH_BAND_DEVIATION = 3.5;
/** Between these periodicities in percent, the excitation rises from 0 to the range of a cepstral coefficient. */
const MIN_PERIODICITY = 20;
const MAX_PERIODICITY = 50;
const PITCH_GAIN = 0.6;

export const FRAME_SIZE = CEPSTRUM_SIZE + PITCH_BAND_COUNT;

export interface PhraseFrames extends ReturnType<typeof extractCepstra> {
  /** One per frame; 0 for an unvoiced one. */
  voicings: Int8Array;
}

const bandGainsByPitch = Array.from({ length: PITCH_COUNT }, (_, pitchIndex) =>
  Float64Array.from({ length: PITCH_BAND_COUNT }, (_, band) => {
    const distance = pitchIndex - Math.floor((band + 0.5) * PITCH_BAND_SPACING);
    return PITCH_GAIN * Math.exp(-0.5 * (distance / PITCH_BAND_DEVIATION) ** 2);
  }),
);

/** Writes the cepstrum and then the pitch bands of frame `frameIndex` to `target`, which has `FRAME_SIZE` values. */
export function readFrame(
  { cepstra, pitches, voicings }: PhraseFrames,
  frameIndex: number,
  target: Float64Array,
): void {
  const cepstrumSize = target.length - PITCH_BAND_COUNT;
  for (let order = 0; order < cepstrumSize; order++)
    target[order] = cepstra[frameIndex * cepstrumSize + order]!;
  const gains = bandGainsByPitch[pitches[frameIndex * PITCH_SIZE]!]!;
  for (let band = 0; band < PITCH_BAND_COUNT; band++)
    target[cepstrumSize + band] = voicings[frameIndex]! * gains[band]!;
}

/** The mean squared change of a coefficient between frames: about 60 near a microphone, and 20 across a room. */
export function measureSpectralFlux({ cepstra }: PhraseFrames): number {
  const successors = cepstra.subarray(CEPSTRUM_SIZE);
  let sum = 0;
  for (let index = 0; index < successors.length; index++) {
    const change = successors[index]! - cepstra[index]!;
    sum += change * change;
  }
  return sum / (successors.length || 1);
}

/** Pitches are used only if every phrase has them, since their absence would distinguish a voice from itself. */
export function decodeFrames(phrases: Phrase[]): PhraseFrames[] {
  const hasPitches = phrases.every(({ pitches }) => pitches !== undefined);
  return phrases.map((phrase) => {
    const cepstra = decodeFeatures(phrase.speakerFeatures);
    const frameCount = cepstra.length / CEPSTRUM_SIZE;
    const pitches = hasPitches ? decodeFeatures(phrase.pitches!) : new Int8Array(frameCount * PITCH_SIZE);
    const voicings = new Int8Array(frameCount).map((_, index) =>
      Math.max(0, Math.min(MAX_PERIODICITY, pitches[index * PITCH_SIZE + 1]!) - MIN_PERIODICITY),
    );
    return { cepstra, pitches, voicings };
  });
}
