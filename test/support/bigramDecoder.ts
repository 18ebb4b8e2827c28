import type {
  BeamPrediction,
  DecodeStep,
} from '../../functions/src/engines/transcription/moonshine/beamSearch';

const FRAME_COUNT = 10;

/**
 * `probabilities[previous][next]` defines the model. After a token it attends to frame `frameByToken[token]`.
 * `calls` collects the tokens that each step is fed.
 */
export function createBigramDecoder(
  probabilities: Record<number, Record<number, number>>,
  frameByToken: Record<number, number> = {},
) {
  const calls: number[][] = [];
  const startDecoding =
    (scoredTokens: number[]): DecodeStep<BeamPrediction> =>
    async (beams) => {
      calls.push(beams.map(({ token }) => token));
      return beams.map(({ token }) => ({
        attention: Float32Array.from({ length: FRAME_COUNT }, (_, frame) =>
          Number(frame === frameByToken[token]),
        ),
        getLogProbability: (next) =>
          scoredTokens.includes(next) ? Math.log(probabilities[token]?.[next] ?? 0) : NaN,
        candidates: Object.entries(probabilities[token] ?? {})
          .map(([next, probability]) => ({ token: Number(next), logProbability: Math.log(probability) }))
          .sort((left, right) => right.logProbability - left.logProbability),
        startBranches: (_, branchTokens) => startDecoding(branchTokens),
      }));
    };
  return { startDecoding, calls };
}
