export const START_TOKEN = 1;
export const END_TOKEN = 2;

const BEAM_WIDTH = 4;
/** A beam this far (in nats) behind the best is dropped, so clear speech costs little more than a greedy search. */
const PRUNING_MARGIN = 1.5;
/** Offsets the preference of a summed log probability for ending early, which drops words. */
const TOKEN_BONUS = 0.3;
/** A unit may occur twice, or fill this many tokens, as in "no, no, no" or "1000000". */
const MAX_REPEATED_TOKEN_COUNT = 12;

/** Feeds each beam's last token; `parentIndex` is the beam's index in the previous call. */
export type DecodeStep = (beams: { token: number; parentIndex: number }[]) => Promise<Prediction[]>;

export interface Prediction {
  /** Most probable first. */
  candidates: { token: number; logProbability: number }[];
  /** Cross-attention over the encoder's frames. */
  attention: Float32Array;
  /** Only for the `scoredTokens` with which decoding started. */
  getLogProbability: (token: number) => number;
  /** Resumes this beam. In the first step, parent `index` feeds a replacement for token `tokenIndexes[index]`. */
  startBranches: (tokenIndexes: number[], scoredTokens: number[]) => DecodeStep;
}

export interface DecodedToken {
  token: number;
  logProbability: number;
  /** The distribution from which `token` was taken. */
  prediction: Prediction;
}

interface Hypothesis {
  tokens: DecodedToken[];
  score: number;
  parentIndex: number;
}

export const sumLogProbabilities = (tokens: DecodedToken[]) =>
  tokens.reduce((sum, { logProbability }) => sum + logProbability, 0);

export const getMeanLogProbability = (tokens: DecodedToken[]) => sumLogProbabilities(tokens) / tokens.length;

function endsInLoop(tokens: DecodedToken[]): boolean {
  for (let period = 1; period * 2 < tokens.length; period++) {
    let runLength = period;
    while (
      runLength < tokens.length &&
      tokens.at(-runLength - 1)!.token === tokens.at(period - runLength - 1)!.token
    ) {
      runLength++;
    }
    if (runLength > Math.max(2 * period, MAX_REPEATED_TOKEN_COUNT)) return true;
  }
  return false;
}

const getLastToken = ({ tokens }: Hypothesis) => tokens.at(-1)?.token ?? START_TOKEN;

function extendHypothesis({ tokens, score }: Hypothesis, parentIndex: number, prediction: Prediction) {
  return prediction.candidates.map((candidate): Hypothesis => ({
    tokens: [...tokens, { ...candidate, prediction }],
    score: score + candidate.logProbability + TOKEN_BONUS,
    parentIndex,
  }));
}

/** Returns the best token sequence. It ends with `END_TOKEN` unless `maxTokenCount` cut it short. */
export async function searchBeams(decodeStep: DecodeStep, maxTokenCount: number): Promise<DecodedToken[]> {
  let beams: Hypothesis[] = [{ tokens: [], score: 0, parentIndex: 0 }];
  let bestFinished: Hypothesis | undefined;

  for (let position = 0; position < maxTokenCount && beams.length > 0; position++) {
    const predictions = await decodeStep(
      beams.map((beam) => ({ token: getLastToken(beam), parentIndex: beam.parentIndex })),
    );
    const extensions = beams
      .flatMap((beam, index) => extendHypothesis(beam, index, predictions[index]!))
      // The empty transcript would otherwise outscore every long one.
      .filter(
        (extension) =>
          (position > 0 || getLastToken(extension) !== END_TOKEN) && !endsInLoop(extension.tokens),
      )
      .sort((left, right) => right.score - left.score)
      .slice(0, BEAM_WIDTH);

    const finished = extensions.find((extension) => getLastToken(extension) === END_TOKEN);
    if (finished && finished.score > (bestFinished?.score ?? -Infinity)) bestFinished = finished;
    const [leader] = extensions;
    if (!leader || (bestFinished && bestFinished.score >= leader.score)) break;
    beams = extensions.filter(
      (extension) => getLastToken(extension) !== END_TOKEN && extension.score > leader.score - PRUNING_MARGIN,
    );
  }
  return (bestFinished ?? beams[0])?.tokens ?? [];
}
