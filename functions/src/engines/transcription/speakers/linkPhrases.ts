import { sumBy } from '@cuemark/domain/src/common/arithmetic';
import { groupBy } from '@cuemark/domain/src/common/groupBy';
import { getQuantile } from '../audio/levels';
import type { Phrase } from '../spans/spanCheckpoint';
import { FRAME_SIZE, type PhraseFrames, readFrame } from './frames';
import { createNeighborSearch, NEIGHBOR_COUNT } from './neighborSearch';
import { createRepetitionFinder } from './repetitions';
import { getDotProduct } from './vectors';

const PAIR_SIZE = 2 * FRAME_SIZE;
/** A long recording's frames are sampled evenly, which keeps the time linear. */
const MAX_REFERENCE_COUNT = 6400;
const TARGET_QUERY_COUNT = 10_000;
const MAX_QUERY_STRIDE = 5;
/** Each search has a fixed cost, so distant phrases of a long recording share one. */
const MAX_SEARCH_COUNT = 300;
/** Between raw coefficients (0) and unit variances (0.5), which overweight the noisy high orders. */
const VARIANCE_EXPONENT = 0.3;
/** A share of the frames, because reverberation and noise lower every periodicity. */
const UNVOICED_SHARE = 0.3;

export interface PhraseLinks {
  /** A phrase index for each pair of neighbouring frames with one frame in this phrase. */
  links: number[];
  /** The links found by voiced frames. The others also follow breath and background noise, which vary over time. */
  voicedLinks: number[];
}

/** Returns a function that writes a frame to `target`, centred on the recording's mean and scaled to unit length. */
function createNormalizer(phraseFrames: PhraseFrames[], frameCount: number) {
  const frame = new Float64Array(FRAME_SIZE);
  const sums = new Float64Array(FRAME_SIZE);
  const squareSums = new Float64Array(FRAME_SIZE);
  for (const frames of phraseFrames) {
    frames.voicings.forEach((_, frameIndex) => {
      readFrame(frames, frameIndex, frame);
      for (let index = 0; index < frame.length; index++) {
        sums[index]! += frame[index]!;
        squareSums[index]! += frame[index]! * frame[index]!;
      }
    });
  }
  const means = sums.map((sum) => sum / frameCount);
  const scales = means.map(
    (mean, index) => (1 + squareSums[index]! / frameCount - mean * mean) ** -VARIANCE_EXPONENT,
  );
  return (frames: PhraseFrames, frameIndex: number, target: Float32Array, offset: number) => {
    readFrame(frames, frameIndex, frame);
    for (let index = 0; index < frame.length; index++)
      frame[index] = (frame[index]! - means[index]!) * scales[index]!;
    const scale = 1 / (Math.sqrt(getDotProduct(frame, frame)) || 1);
    for (let index = 0; index < frame.length; index++) target[offset + index] = frame[index]! * scale;
  };
}

/**
 * Samples `rowCount` of the `frameCount` frames. A row of `pairs` holds a frame and its successor, which identify a
 * sound better than one frame. The rows follow `phraseOrder`, and `rowRanges` locates each phrase's.
 */
function sampleFrames(
  phraseFrames: PhraseFrames[],
  phraseOrder: number[],
  frameCount: number,
  rowCount: number,
  writeFrame: ReturnType<typeof createNormalizer>,
) {
  const pairs = new Float32Array(rowCount * PAIR_SIZE);
  const rowVoicings = new Float32Array(rowCount);
  const phraseIndexes = new Int32Array(rowCount);
  const rowRanges = Array<[start: number, end: number]>(phraseFrames.length);
  let row = 0;
  let frameIndex = 0;
  for (const phraseIndex of phraseOrder) {
    const frames = phraseFrames[phraseIndex]!;
    const startRow = row;
    const { voicings } = frames;
    for (let frame = 0; frame < voicings.length; frame++, frameIndex++) {
      if (frameIndex * rowCount < row * frameCount) continue;
      writeFrame(frames, frame, pairs, row * PAIR_SIZE);
      writeFrame(frames, Math.min(frame + 1, voicings.length - 1), pairs, row * PAIR_SIZE + FRAME_SIZE);
      rowVoicings[row] = voicings[frame]!;
      phraseIndexes[row++] = phraseIndex;
    }
    rowRanges[phraseIndex] = [startRow, row];
  }
  return { pairs, voicings: rowVoicings, phraseIndexes, rowRanges };
}

/**
 * Links each phrase to the phrases that hold its frames' nearest neighbours.
 * A frame's neighbours are the same sound, so comparing them isolates the voice from the words.
 */
export async function linkPhrases(phrases: Phrase[], phraseFrames: PhraseFrames[]): Promise<PhraseLinks[]> {
  const phraseLinks = phrases.map((): PhraseLinks => ({ links: [], voicedLinks: [] }));
  const frameCount = sumBy(phraseFrames, ({ voicings }) => voicings.length);
  if (frameCount < NEIGHBOR_COUNT) return phraseLinks;

  const writeFrame = createNormalizer(phraseFrames, frameCount);
  const phraseIndexes = [...phrases.keys()];
  const batches = [...groupBy(phraseIndexes, (index) => index % MAX_SEARCH_COUNT).values()];
  const sampleRows = (phraseOrder: number[], maxRowCount: number) =>
    sampleFrames(phraseFrames, phraseOrder, frameCount, Math.min(frameCount, maxRowCount), writeFrame);
  const references = sampleRows(phraseIndexes, MAX_REFERENCE_COUNT);
  const queries = sampleRows(
    batches.flat(),
    Math.max(TARGET_QUERY_COUNT, Math.ceil(frameCount / MAX_QUERY_STRIDE)),
  );
  const minVoicing = getQuantile(queries.voicings, UNVOICED_SHARE);
  const addLink = (kind: keyof PhraseLinks, queryRow: number, referenceRow: number) => {
    const source = queries.phraseIndexes[queryRow]!;
    const target = references.phraseIndexes[referenceRow]!;
    phraseLinks[source]![kind].push(target);
    phraseLinks[target]![kind].push(source);
  };

  const findRepetitions = createRepetitionFinder(phrases);
  const search = await createNeighborSearch(references.pairs, PAIR_SIZE);
  for (const batch of batches) {
    const [startRow] = queries.rowRanges[batch[0]!]!;
    const [, endRow] = queries.rowRanges[batch.at(-1)!]!;
    if (startRow === endRow) continue;
    const neighbors = await search.findNeighbors(
      queries.pairs.subarray(startRow * PAIR_SIZE, endRow * PAIR_SIZE),
      [...batch, ...findRepetitions(batch)].map((index) => references.rowRanges[index]!),
    );
    neighbors.forEach((referenceRow, index) => {
      if (referenceRow < 0) return;
      const queryRow = startRow + Math.floor(index / NEIGHBOR_COUNT);
      addLink('links', queryRow, referenceRow);
      if (queries.voicings[queryRow]! >= minVoicing) addLink('voicedLinks', queryRow, referenceRow);
    });
  }
  await search.release();
  return phraseLinks;
}
