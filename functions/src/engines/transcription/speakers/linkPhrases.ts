import { Tensor } from 'onnxruntime-node';
import { GraphBuilder } from '../onnx/graphBuilder';
import { createSession } from '../onnx/session';
import type { Phrase } from '../spans/spanCheckpoint';
import { CEPSTRUM_SIZE } from './cepstra';
import { createRepetitionFinder } from './repetitions';

const NEIGHBOR_COUNT = 2;
const PAIR_SIZE = 2 * CEPSTRUM_SIZE;
/** A long recording is searched against evenly sampled phrases, which keeps the time linear. */
const MAX_REFERENCE_FRAME_COUNT = 12_000;
/** Between raw coefficients (0) and unit variances (0.5), which overweight the noisy high orders. */
const VARIANCE_EXPONENT = 0.3;

function buildSearchGraph(): Uint8Array {
  const graph = new GraphBuilder();
  const similarities = graph.addNode(
    'Gemm',
    ['queries', 'references', 'mask'].map((name) => graph.addInput(name)),
    { transB: 1 },
  );
  const [, indexes] = graph.addTwoOutputNode('TopK', [similarities, graph.addIntegers(NEIGHBOR_COUNT)]);
  graph.addOutput('indexes', indexes, 'int64');
  return graph.encodeModel();
}

/** Returns a function that centres frames on the recording's mean and scales each to unit length. */
function createNormalizer(phraseFrames: Int8Array[], frameCount: number) {
  const means = new Float64Array(CEPSTRUM_SIZE);
  const meanSquares = new Float64Array(CEPSTRUM_SIZE);
  for (const frames of phraseFrames) {
    frames.forEach((value, index) => {
      means[index % CEPSTRUM_SIZE]! += value / frameCount;
      meanSquares[index % CEPSTRUM_SIZE]! += (value * value) / frameCount;
    });
  }
  const scales = means.map((mean, order) => (1 + meanSquares[order]! - mean * mean) ** -VARIANCE_EXPONENT);
  return (frames: Int8Array) => {
    const values = new Float32Array(frames).map(
      (value, index) => (value - means[index % CEPSTRUM_SIZE]!) * scales[index % CEPSTRUM_SIZE]!,
    );
    for (let offset = 0; offset < values.length; offset += CEPSTRUM_SIZE) {
      const frame = values.subarray(offset, offset + CEPSTRUM_SIZE);
      const length = Math.sqrt(frame.reduce((sum, value) => sum + value * value, 0)) || 1;
      frame.forEach((value, order) => (frame[order] = value / length));
    }
    return values;
  };
}

/** One row per frame, holding it and its successor: a pair identifies a sound better than one frame. */
function pairFrames(values: Float32Array): Tensor {
  const pairs = new Float32Array(2 * values.length);
  for (let offset = 0; offset < values.length; offset += CEPSTRUM_SIZE)
    pairs.set(values.subarray(offset, offset + PAIR_SIZE), 2 * offset);
  pairs.set(values.subarray(-CEPSTRUM_SIZE), pairs.length - CEPSTRUM_SIZE);
  return new Tensor(pairs, [pairs.length / PAIR_SIZE, PAIR_SIZE]);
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

  const normalizeFrames = createNormalizer(phraseFrames, totalFrameCount);
  const references = pairFrames(
    normalizeFrames(
      Int8Array.from(phraseFrames.flatMap((frames, index) => (isReference(index) ? [...frames] : []))),
    ),
  );
  const findRepetitions = createRepetitionFinder(phrases, isReference);
  const endFrames = new Map(owners.map((owner, frameIndex) => [owner, frameIndex + 1]));
  const session = await createSession(buildSearchGraph());
  for (const [phraseIndex, frames] of phraseFrames.entries()) {
    if (frames.length === 0) continue;
    const mask = new Float32Array(owners.length);
    for (const excluded of new Set([phraseIndex, ...findRepetitions(phraseIndex)])) {
      const endFrame = endFrames.get(excluded);
      if (endFrame) mask.fill(-Infinity, endFrame - frameCounts[excluded]!, endFrame);
    }
    const { indexes } = await session.run({
      queries: pairFrames(normalizeFrames(frames)),
      references,
      mask: new Tensor(mask),
    });
    for (const frameIndex of indexes!.data) {
      const owner = owners[Number(frameIndex)]!;
      links[phraseIndex]!.push(owner);
      if (isReference(phraseIndex)) links[owner]!.push(phraseIndex);
    }
  }
  await session.release();
  return links;
}
