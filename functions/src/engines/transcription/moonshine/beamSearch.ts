export const START_TOKEN = 1;
export const END_TOKEN = 2;

const BEAM_WIDTH = 4;
/** A beam this far (in nats) behind the best is dropped, so clear speech costs little more than a greedy search. */
const PRUNING_MARGIN = 1.5;
/** Offsets the preference of a summed log probability for ending early, which drops words. */
const TOKEN_BONUS = 0.3;
/** A unit may occur twice, or fill this many tokens, as in "no, no, no" or "1000000". */
const MAX_REPEATED_TOKEN_COUNT = 12;
/** A term that was not spoken shows in the low probability of the tokens after it. */
const CONFIRMATION_TOKEN_COUNT = 2;
/** How far from its sound-alike a term may start, in encoder frames. */
const MAX_BIAS_FRAME_OFFSET = 8;

interface Prediction {
  candidates: { token: number; logProbability: number }[];
  /** Cross-attention over the encoder's frames. */
  attention: Float32Array;
  /** Only for the tokens that were requested when decoding started. */
  getLogProbability: (token: number) => number;
}

/** Favours a term at one point of the audio, where an unbiased search gave words that sound like it. */
export interface Bias {
  tokens: number[];
  /** In nats, for the whole term. */
  bonus: number;
  /** The range of those words. A hypothesis takes no two biases that overlap. */
  startIndex: number;
  endIndex: number;
  /** Of their first token. */
  attention: Float32Array;
}

interface Biasing {
  biases: Bias[];
  continuesWord: (token: number) => boolean;
}

/** Feeds each beam's last token; `parentIndex` is the beam's index in the previous call. */
export type DecodeStep = (beams: { token: number; parentIndex: number }[]) => Promise<Prediction[]>;

export interface DecodedToken extends Omit<Prediction, 'candidates'> {
  token: number;
  logProbability: number;
}

interface Hypothesis {
  tokens: DecodedToken[];
  score: number;
  parentIndex: number;
  /** `score` includes their bonuses. */
  biases: Bias[];
  /** The token count at which the last of them is complete. */
  biasEndPosition: number;
}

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

const findPeakFrame = (attention: Float32Array) => attention.indexOf(Math.max(...attention));

/** The bonus of a term that is incomplete, or that the following tokens have yet to confirm. */
function getProvisionalBonus({ tokens, biases, biasEndPosition }: Hypothesis): number {
  return tokens.length < biasEndPosition + CONFIRMATION_TOKEN_COUNT ? (biases.at(-1)?.bonus ?? 0) : 0;
}

function extendHypothesis(
  hypothesis: Hypothesis,
  parentIndex: number,
  { candidates, attention, getLogProbability }: Prediction,
  { biases, continuesWord }: Biasing,
): Hypothesis[] {
  const { tokens, score, biasEndPosition } = hypothesis;
  const appendToken = (token: number, logProbability = getLogProbability(token), bonus = 0) => ({
    ...hypothesis,
    tokens: [...tokens, { token, logProbability, attention, getLogProbability }],
    score: score + logProbability + TOKEN_BONUS + bonus,
    parentIndex,
  });
  if (tokens.length < biasEndPosition)
    return [appendToken(hypothesis.biases.at(-1)!.tokens.at(tokens.length - biasEndPosition)!)];

  const followsTerm = tokens.length > 0 && tokens.length === biasEndPosition;
  const startingBiases = biases.filter(
    (bias) =>
      hypothesis.biases.every(({ endIndex }) => endIndex <= bias.startIndex) &&
      Math.abs(findPeakFrame(bias.attention) - findPeakFrame(attention)) <= MAX_BIAS_FRAME_OFFSET,
  );
  return [
    ...candidates
      .filter(({ token }) => !followsTerm || !continuesWord(token))
      .map(({ token, logProbability }) => appendToken(token, logProbability)),
    ...startingBiases.map((bias) => ({
      ...appendToken(bias.tokens[0]!, undefined, bias.bonus),
      biases: [...hypothesis.biases, bias],
      biasEndPosition: tokens.length + bias.tokens.length,
    })),
  ];
}

/** Returns the best token sequence. It ends with `END_TOKEN` unless `maxTokenCount` cut it short. */
export async function searchBeams(
  decodeStep: DecodeStep,
  maxTokenCount: number,
  biasing: Biasing = { biases: [], continuesWord: () => false },
): Promise<DecodedToken[]> {
  let beams: Hypothesis[] = [{ tokens: [], score: 0, parentIndex: 0, biases: [], biasEndPosition: 0 }];
  let bestFinished: Hypothesis | undefined;

  for (let position = 0; position < maxTokenCount && beams.length > 0; position++) {
    const predictions = await decodeStep(
      beams.map((beam) => ({ token: getLastToken(beam), parentIndex: beam.parentIndex })),
    );
    const ranking = beams
      .flatMap((beam, index) => extendHypothesis(beam, index, predictions[index]!, biasing))
      // The empty transcript would otherwise outscore every long one.
      .filter(
        (extension) =>
          (position > 0 || getLastToken(extension) !== END_TOKEN) && !endsInLoop(extension.tokens),
      )
      .sort((left, right) => right.score - left.score);
    // Provisional hypotheses have beams of their own, so that a term that fails displaces nothing.
    const extensions = [false, true]
      .flatMap((isProvisional) =>
        ranking
          .filter((extension) => getProvisionalBonus(extension) > 0 === isProvisional)
          .slice(0, BEAM_WIDTH),
      )
      .sort((left, right) => right.score - left.score);

    const finished = extensions.find((extension) => getLastToken(extension) === END_TOKEN);
    if (finished && finished.score > (bestFinished?.score ?? -Infinity)) bestFinished = finished;
    const [leader] = extensions;
    if (!leader || (bestFinished && bestFinished.score >= leader.score)) break;
    const minScore =
      Math.max(...extensions.map((extension) => extension.score - getProvisionalBonus(extension))) -
      PRUNING_MARGIN;
    beams = extensions.filter(
      (extension) => getLastToken(extension) !== END_TOKEN && extension.score > minScore,
    );
  }
  return (bestFinished ?? beams[0])?.tokens ?? [];
}
