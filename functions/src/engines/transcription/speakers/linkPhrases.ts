import type { Phrase } from '../spans/spanCheckpoint';
import { CEPSTRUM_SIZE } from './cepstra';
import { createNeighborSearch, NEIGHBOR_COUNT } from './neighborSearch';
import { createRepetitionFinder } from './repetitions';

const PAIR_SIZE = 2 * CEPSTRUM_SIZE;
/** A long recording is searched against evenly sampled phrases, which keeps the time linear. */
const MAX_REFERENCE_FRAME_COUNT = 8000;
/** Between raw coefficients (0) and unit variances (0.5), which overweight the noisy high orders. */
const VARIANCE_EXPONENT = 0.3;

/** Returns a function that centres frames on the mean of `referenceFrames` and scales each to unit length. */
function createNormalizer(referenceFrames: Int8Array[], frameCount: number) {
  const means = new Float64Array(CEPSTRUM_SIZE);
  const meanSquares = new Float64Array(CEPSTRUM_SIZE);
  for (const frames of referenceFrames) {
    for (let index = 0; index < frames.length; index++) {
      means[index % means.length]! += frames[index]! / frameCount;
      meanSquares[index % means.length]! += (frames[index]! * frames[index]!) / frameCount;
    }
  }
  const scales = means.map((mean, order) => (1 + meanSquares[order]! - mean * mean) ** -VARIANCE_EXPONENT);
  return (frames: Int8Array) => {
    const values = new Float32Array(frames.length);
    for (let offset = 0; offset < values.length; offset += CEPSTRUM_SIZE) {
      let energy = 0;
      for (let order = 0; order < means.length; order++) {
        const value = (frames[offset + order]! - means[order]!) * scales[order]!;
        values[offset + order] = value;
        energy += value * value;
      }
      const length = Math.sqrt(energy) || 1;
      for (let order = 0; order < means.length; order++) values[offset + order]! /= length;
    }
    return values;
  };
}

/** One row per frame, holding it and its successor: a pair identifies a sound better than one frame. */
function pairFrames(values: Float32Array): Float32Array {
  const pairs = new Float32Array(2 * values.length);
  for (let offset = 0; offset < values.length; offset += CEPSTRUM_SIZE)
    pairs.set(values.subarray(offset, offset + PAIR_SIZE), 2 * offset);
  pairs.set(values.subarray(-CEPSTRUM_SIZE), pairs.length - CEPSTRUM_SIZE);
  return pairs;
}

/**
 * Lists, for each phrase, the index of the phrase that holds each of its frames' nearest neighbours.
 * A frame's neighbours are the same sound, so comparing them isolates the voice from the words.
 */
export async function linkPhrases(phrases: Phrase[], phraseFrames: Int8Array[]): Promise<number[][]> {
  const links = phraseFrames.map((): number[] => []);
  const frameCounts = phraseFrames.map(({ length }) => length / CEPSTRUM_SIZE);
  const totalFrameCount = frameCounts.reduce((sum, count) => sum + count, 0);
  const stride = Math.ceil(totalFrameCount / MAX_REFERENCE_FRAME_COUNT);
  const isReference = (phraseIndex: number) => phraseIndex % stride === 0;
  const owners = frameCounts.flatMap((count, index) =>
    isReference(index) ? Array<number>(count).fill(index) : [],
  );
  if (owners.length < NEIGHBOR_COUNT) return links;

  const normalizeFrames = createNormalizer(
    phraseFrames.filter((_, index) => isReference(index)),
    owners.length,
  );
  const references = new Float32Array(owners.length * PAIR_SIZE);
  const rangeByOwner = new Map<number, [start: number, end: number]>();
  owners.forEach((owner, frameIndex) => {
    if (rangeByOwner.has(owner)) return;
    rangeByOwner.set(owner, [frameIndex, frameIndex + frameCounts[owner]!]);
    references.set(pairFrames(normalizeFrames(phraseFrames[owner]!)), frameIndex * PAIR_SIZE);
  });
  const findRepetitions = createRepetitionFinder(phrases, isReference);
  const search = await createNeighborSearch(references, PAIR_SIZE);
  for (const [phraseIndex, frames] of phraseFrames.entries()) {
    if (frames.length === 0) continue;
    const excludedRanges = [...new Set([phraseIndex, ...findRepetitions(phraseIndex)])]
      .map((owner) => rangeByOwner.get(owner))
      .filter((range) => range !== undefined);
    for (const frameIndex of await search.findNeighbors(
      pairFrames(normalizeFrames(frames)),
      excludedRanges,
    )) {
      const owner = owners[frameIndex]!;
      links[phraseIndex]!.push(owner);
      if (isReference(phraseIndex)) links[owner]!.push(phraseIndex);
    }
  }
  await search.release();
  return links;
}
