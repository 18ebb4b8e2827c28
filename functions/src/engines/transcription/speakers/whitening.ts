import { CholeskyDecomposition, inverse, Matrix } from 'ml-matrix';
import { CEPSTRUM_SIZE } from './cepstra';
import type { PhraseFrames } from './frames';
import { addScaled, getDotProduct } from './vectors';

/** Shrinks the frame covariance of a short recording toward its diagonal. */
const PRIOR_FRAME_COUNT = 100;
/** A long recording's frame covariance is estimated from this many evenly sampled phrases. */
const MAX_COVARIANCE_PHRASE_COUNT = 300;
const ROUNDING_VARIANCE = 1 / 12;
/** The frame covariance counts as this many pairs of phrases. */
const PRIOR_PAIR_COUNT = 150;
/** Frames this far apart are about independent, which relates their variance to that of a phrase's mean. */
const CORRELATION_SECONDS = 0.08;

/** The lower triangle of a symmetric matrix. */
const createScatter = () => Array.from({ length: CEPSTRUM_SIZE }, (_, row) => new Float64Array(row + 1));

const convertToMatrix = (scatter: Float64Array[]) =>
  new Matrix(scatter.map((values, row) => scatter.map((others, column) => values[column] ?? others[row]!)));

function addOuterProduct(scatter: Float64Array[], vector: Float64Array, scale: number): void {
  for (let row = 0; row < vector.length; row++) addScaled(scatter[row]!, vector, scale * vector[row]!);
}

function getMeanCepstrum({ cepstra, voicings }: PhraseFrames): Float64Array {
  const mean = new Float64Array(CEPSTRUM_SIZE);
  const scale = 1 / voicings.length;
  for (let offset = 0; offset < cepstra.length; offset += mean.length)
    for (let index = 0; index < mean.length; index++) mean[index]! += cepstra[offset + index]! * scale;
  return mean;
}

/** The variation inside phrases, which comes from the words. */
function getFrameCovariance(phraseFrames: PhraseFrames[], means: Float64Array[]): Matrix {
  const scatter = createScatter();
  const deviation = new Float64Array(CEPSTRUM_SIZE);
  const stride = Math.ceil(means.length / MAX_COVARIANCE_PHRASE_COUNT);
  let frameCount = 1;
  for (let phraseIndex = 0; phraseIndex < means.length; phraseIndex += stride) {
    const { cepstra } = phraseFrames[phraseIndex]!;
    const mean = means[phraseIndex]!;
    for (let offset = 0; offset < cepstra.length; offset += mean.length, frameCount++) {
      for (let index = 0; index < mean.length; index++)
        deviation[index] = cepstra[offset + index]! - mean[index]!;
      addOuterProduct(scatter, deviation, 1);
    }
  }
  scatter.forEach((row, index) => (row[index]! *= 1 + PRIOR_FRAME_COUNT / frameCount));
  return convertToMatrix(scatter)
    .div(frameCount + PRIOR_FRAME_COUNT)
    .add(Matrix.eye(CEPSTRUM_SIZE).mul(ROUNDING_VARIANCE));
}

/**
 * Returns each phrase's mean cepstrum, whitened by the covariance within a speaker. Phrases without a long pause between
 * them mostly share a speaker, so their differences show how vocal effort and noise move a voice in this recording.
 */
export function getWhitenedMeans(
  phraseFrames: PhraseFrames[],
  phrases: { weight: number; followsPause: boolean }[],
): Float64Array[] {
  const means = phraseFrames.map(getMeanCepstrum);
  const scatter = createScatter();
  let pairCount = PRIOR_PAIR_COUNT;
  phrases.forEach(({ weight, followsPause }, index) => {
    if (followsPause) return;
    const difference = means[index]!.slice();
    addScaled(difference, means[index - 1]!, -1);
    addOuterProduct(
      scatter,
      difference,
      1 / CORRELATION_SECONDS / (1 / weight + 1 / phrases[index - 1]!.weight),
    );
    pairCount++;
  });
  const covariance = getFrameCovariance(phraseFrames, means)
    .mul(PRIOR_PAIR_COUNT)
    .add(convertToMatrix(scatter))
    .div(pairCount);
  const rows = inverse(new CholeskyDecomposition(covariance).lowerTriangularMatrix)
    .to2DArray()
    .map((row, index) => Float64Array.from(row.slice(0, index + 1)));
  return means.map((mean) => mean.map((_, index) => getDotProduct(rows[index]!, mean)));
}
