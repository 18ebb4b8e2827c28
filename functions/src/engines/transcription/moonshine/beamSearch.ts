import { sumBy } from '@cuemark/domain/src/common/arithmetic';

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
export type DecodeStep<Result = Prediction> = (
  beams: { token: number; parentIndex: number }[],
) => Promise<Result[]>;

export interface Prediction {
  /** Most probable first. */
  candidates: { token: number; logProbability: number }[];
  /** Cross-attention over the encoder's frames. */
  attention: Float32Array;
  /** Only for the `scoredTokens` with which decoding started. */
  getLogProbability: (token: number) => number;
}

export interface BeamPrediction extends Prediction {
  /** Resumes this beam. In the first step, parent `index` feeds a replacement for token `tokenIndexes[index]`. */
  startBranches: (tokenIndexes: number[], scoredTokens: number[]) => DecodeStep;
}

/** Omits `startBranches`, which would keep the caches of every step from the garbage collector. */
export interface DecodedToken extends Pick<Prediction, 'attention' | 'getLogProbability'> {
  token: number;
  logProbability: number;
}

export interface Decoding {
  tokens: DecodedToken[];
  /** The source of the last token; null without tokens. */
  lastPrediction: BeamPrediction | null;
}

interface Hypothesis extends Decoding {
  score: number;
  parentIndex: number;
}

const EMPTY_HYPOTHESIS: Hypothesis = { tokens: [], lastPrediction: null, score: 0, parentIndex: 0 };

export const createDecodedToken = (
  { attention, getLogProbability }: Prediction | DecodedToken,
  token: number,
  logProbability = getLogProbability(token),
): DecodedToken => ({ token, logProbability, attention, getLogProbability });

export const sumLogProbabilities = (tokens: DecodedToken[]) =>
  sumBy(tokens, ({ logProbability }) => logProbability);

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

function extendHypothesis({ tokens, score }: Hypothesis, parentIndex: number, prediction: BeamPrediction) {
  return prediction.candidates.map((candidate): Hypothesis => ({
    tokens: [...tokens, createDecodedToken(prediction, candidate.token, candidate.logProbability)],
    lastPrediction: prediction,
    score: score + candidate.logProbability + TOKEN_BONUS,
    parentIndex,
  }));
}

/** Returns the best token sequence. It ends with `END_TOKEN` unless `maxTokenCount` cut it short. */
export async function searchBeams(
  decodeStep: DecodeStep<BeamPrediction>,
  maxTokenCount: number,
): Promise<Decoding> {
  let beams: Hypothesis[] = [EMPTY_HYPOTHESIS];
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
  return bestFinished ?? beams[0] ?? EMPTY_HYPOTHESIS;
}
