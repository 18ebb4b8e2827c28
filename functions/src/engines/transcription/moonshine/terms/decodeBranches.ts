import { sumBy } from '@cuemark/domain/src/common/arithmetic';
import {
  createDecodedToken,
  type DecodedToken,
  type Decoding,
  END_TOKEN,
  type Prediction,
  sumLogProbabilities,
} from '../beamSearch';

/** A misheard name often takes part of the next word with it, as "Mary's office" does of "Marisol this". */
const MAX_GREEDY_TOKEN_COUNT = 2;
/** Of all tokens after the forced ones. */
const MIN_CONTINUATION_LOG_PROBABILITY = -4;
/** Two predictions that share this much attention are at the same point of the audio. */
const MIN_ATTENTION_OVERLAP = 0.35;

/** Forces `tokens` after the first `startIndex` tokens of a transcript. */
export interface Branch {
  startIndex: number;
  tokens: number[];
  /** The branch is pruned when the sum for `tokens` falls below this. */
  minLogProbability: number;
}

/** `tokens` can replace the transcript's from `branch.startIndex` to `endIndex`. Both end in the same token. */
export interface Alternative<Source extends Branch> {
  branch: Source;
  tokens: DecodedToken[];
  endIndex: number;
}

function isAligned({ attention }: Prediction, other: DecodedToken): boolean {
  const overlap = sumBy(attention, (weight, frame) => Math.min(weight, other.attention[frame]!));
  return overlap >= MIN_ATTENTION_OVERLAP;
}

function isProbable({ tokens: { length }, minLogProbability }: Branch, tokens: DecodedToken[]): boolean {
  return (
    sumLogProbabilities(tokens.slice(0, length)) >= minLogProbability &&
    sumLogProbabilities(tokens.slice(length)) >= MIN_CONTINUATION_LOG_PROBABILITY
  );
}

/** Decodes all `branches` in one batch: their forced tokens, then greedily until they rejoin `transcript`. */
export async function decodeBranches<Source extends Branch>(
  { tokens: transcript, lastPrediction }: Decoding,
  branches: Source[],
  continuesWord: (token: number) => boolean,
): Promise<Alternative<Source>[]> {
  if (!lastPrediction || branches.length === 0) return [];
  const alternatives: Alternative<Source>[] = [];

  /** Records each point at which `tokens` rejoin the transcript. Returns the greedy token unless it is one of them. */
  function continueBranch(branch: Source, tokens: DecodedToken[], prediction: Prediction) {
    const greedyTokenCount = tokens.length - branch.tokens.length;
    let greedyCandidate = prediction.candidates.find(
      ({ token }) => greedyTokenCount > 0 || !continuesWord(token),
    );
    transcript.forEach((original, index) => {
      const { token } = original;
      if (index <= branch.startIndex || continuesWord(token)) return;
      const joinedTokens = [...tokens, createDecodedToken(prediction, token)];
      if (!isProbable(branch, joinedTokens) || !isAligned(prediction, original)) return;
      alternatives.push({ branch, tokens: joinedTokens, endIndex: index + 1 });
      if (token === greedyCandidate?.token) greedyCandidate = undefined;
    });
    if (
      !greedyCandidate ||
      greedyCandidate.token === END_TOKEN ||
      greedyTokenCount === MAX_GREEDY_TOKEN_COUNT
    )
      return null;
    return createDecodedToken(prediction, greedyCandidate.token, greedyCandidate.logProbability);
  }

  const decodeStep = lastPrediction.startBranches(
    branches.map(({ startIndex }) => startIndex),
    [...branches.flatMap(({ tokens }) => tokens), ...transcript.map(({ token }) => token)],
  );
  let beams = branches.map((branch, parentIndex) => ({
    branch,
    parentIndex,
    tokens: [createDecodedToken(transcript[branch.startIndex]!, branch.tokens[0]!)],
  }));
  while (beams.length > 0) {
    // Branches share a decoder row while their tokens are equal.
    const keys = beams.map(({ branch, tokens }) =>
      [branch.startIndex, ...tokens.map(({ token }) => token)].join(),
    );
    const rowKeys = [...new Set(keys)];
    const predictions = await decodeStep(
      rowKeys.map((key) => {
        const { tokens, parentIndex } = beams[keys.indexOf(key)]!;
        return { token: tokens.at(-1)!.token, parentIndex };
      }),
    );
    beams = beams.flatMap(({ branch, tokens }, index) => {
      const parentIndex = rowKeys.indexOf(keys[index]!);
      const prediction = predictions[parentIndex]!;
      const nextToken =
        tokens.length < branch.tokens.length
          ? createDecodedToken(prediction, branch.tokens[tokens.length]!)
          : continueBranch(branch, tokens, prediction);
      if (!nextToken) return [];
      const extendedTokens = [...tokens, nextToken];
      return isProbable(branch, extendedTokens) ? { branch, parentIndex, tokens: extendedTokens } : [];
    });
  }
  return alternatives;
}
