import { SECOND_MS, sumBy } from '@cuemark/domain';
import type { AnalysisInput } from '../analyzer';
import { isGarbled, MIN_CLARITY, needsContext } from '../text/clarity';
import { buildSentences, type Sentence } from '../text/sentences';
import { isInterruption, isSmallTalk } from '../text/smallTalk';
import { countSharedStems, countStems, extractStems, computeStemSimilarity } from '../text/words';
import { isTransition } from './announcements';
import { HEDGE, NEED, TIMING } from './cues';
import { hasFigure } from './mentions';
import { findWithdrawnSentences } from './replies';

export interface RankedSentence extends Sentence {
  /** How much of the recording's recurring vocabulary the sentence contains, from 0 to 1. */
  centrality: number;
  /** Value as a quotation: centrality, clarity and emphasis combined. */
  salience: number;
  /** Number of nouns that the recording mentions here for the first time. */
  newNounCount: number;
  /** For each of `stems`, the index of the last earlier sentence that contains it, or -1. */
  previousMentionIndexes: number[];
  isWithdrawn: boolean;
  /** Texts of the user's markers that point at this sentence. */
  markerTexts: string[];
}

export const SHORT_TRANSCRIPT_SENTENCE_COUNT = 120;
// Beyond this count a word is the recording's subject, and no longer marks a sentence as informative.
const MAX_STEM_COUNT = 12;
const MIN_TOPIC_COUNT = 3;
const MIN_KEY_STATEMENT_SALIENCE = 0.25;
const MIN_PASSAGE_CLARITY = 0.25;
const MAX_SELECTION_SIMILARITY = 0.55;
// A user adds a marker after hearing something, so the search extends further back than forward.
const MARKER_LOOKBACK_MS = 20 * SECOND_MS;
const MARKER_LOOKAHEAD_MS = 5 * SECOND_MS;
const EMPHASIS =
  /\b(?:important|key|main|crucial|essential|goal|aim|in (?:summary|short)|conclusion|found|shows?|results?|because|means|biggest|decided|agreed)\b/i;

const NARRATION =
  /\b(?:your?|me|my|asked)\b|^(?:if|when|because|since|like|for example)\b|\bI\b(?! (?:don't )?(?:think|believe|suggest|propose|prefer))/i;

function attachMarker(sentences: RankedSentence[], { atMs, text }: AnalysisInput['markers'][number]): void {
  const markerStems = extractStems(text);
  const scoreMatch = ({ stems, salience, startMs, endMs }: RankedSentence) =>
    countSharedStems(markerStems, stems) +
    salience / 2 -
    Math.max(0, atMs - endMs, 2 * (startMs - atMs)) / MARKER_LOOKBACK_MS;
  const [sentence] = sentences
    .filter(
      ({ startMs, endMs }) => endMs >= atMs - MARKER_LOOKBACK_MS && startMs <= atMs + MARKER_LOOKAHEAD_MS,
    )
    .filter(({ stems, clarity }) => stems.size > 0 && clarity > 0)
    .sort((left, right) => scoreMatch(right) - scoreMatch(left));
  sentence?.markerTexts.push(text.trim());
}

/** 0 for talk about the conversation itself, and low for what informs only those who were present. */
function scoreRelevance(sentence: Sentence, stemCounts: ReadonlyMap<string, number>): number {
  const { text, style, phrases, isProcedural } = sentence;
  if (isSmallTalk(text) || isTransition(sentence)) return 0;
  // With a figure, "Hang on" starts a correction.
  if (isInterruption(text) && !hasFigure(sentence)) return 0;
  if (style.isFluent) return isProcedural ? 0.5 : 1;
  if (isProcedural) return 0;
  const isOnTopic = phrases.some(({ stems }) =>
    stems.some((stem) => (stemCounts.get(stem) ?? 0) >= MIN_TOPIC_COUNT),
  );
  return (NARRATION.test(text) ? 0.3 : 1) * (isOnTopic ? 1 : 0.4);
}

export function rankSentences({ segments, markers, taggedSentences }: AnalysisInput): RankedSentence[] {
  const sentences = buildSentences(segments, taggedSentences);
  const stemCounts = countStems(sentences);
  const weights = sentences.map(
    ({ stems }) =>
      sumBy([...stems], (stem) => Math.log(1 + Math.min(MAX_STEM_COUNT, stemCounts.get(stem) ?? 0))) /
      Math.sqrt(stems.size + 3),
  );
  const maxWeight = weights.reduce((maximum, weight) => Math.max(maximum, weight), Number.EPSILON);
  const withdrawnSentences = findWithdrawnSentences(sentences);
  // A long recording repeats most of its content, so its quotations get a higher clarity threshold.
  const clarityExponent = sentences.length > SHORT_TRANSCRIPT_SENTENCE_COUNT ? 3 : 2;
  const mentionedNouns = new Set<string>();
  const lastIndexByStem = new Map<string, number>();
  const rankedSentences = sentences.map((sentence): RankedSentence => {
    const { text, clarity, index } = sentence;
    const centrality = (weights[index] ?? 0) / maxWeight;
    const emphasis =
      1 +
      (EMPHASIS.test(text) ? 0.3 : 0) +
      (hasFigure(sentence) ? 0.3 : 0) +
      (NEED.test(text) ? 0.2 : 0) -
      (HEDGE.test(text) ? 0.4 : 0);
    const isWithdrawn = withdrawnSentences.has(sentence);
    const relevance = isWithdrawn ? 0 : scoreRelevance(sentence, stemCounts);
    const knownNounCount = mentionedNouns.size;
    for (const { stems } of sentence.phrases) for (const stem of stems) mentionedNouns.add(stem);
    const previousMentionIndexes = [...sentence.stems].map((stem) => lastIndexByStem.get(stem) ?? -1);
    for (const stem of sentence.stems) lastIndexByStem.set(stem, index);
    return {
      ...sentence,
      centrality,
      newNounCount: mentionedNouns.size - knownNounCount,
      previousMentionIndexes,
      salience: centrality * clarity ** clarityExponent * emphasis * relevance,
      isWithdrawn,
      markerTexts: [],
    };
  });
  for (const marker of markers) if (marker.kind !== 'interruption') attachMarker(rankedSentences, marker);
  for (const sentence of rankedSentences)
    if (sentence.markerTexts.length > 0) sentence.salience += sentence.clarity;
  return rankedSentences;
}

export function isReadable({ clarity }: RankedSentence): boolean {
  return clarity >= MIN_CLARITY;
}

/** Whether `sentence` is a statement that is understandable without the sentences around it. */
export function isQuotable(sentence: RankedSentence): boolean {
  const { text, phrases, isQuestion, salience, stems, style } = sentence;
  const hasContent =
    (stems.size >= 2 && (style.isFluent || phrases.length > 0)) ||
    ((phrases.length > 0 || TIMING.test(text)) && NEED.test(text));
  return isReadable(sentence) && !isQuestion && salience > 0 && hasContent && !needsContext(text);
}

/** Whether `sentence` may be quoted for a cue or a figure in it. Fluent speech needs only its passage to make sense. */
export function isInformative(sentence: RankedSentence): boolean {
  const { text, isQuestion, salience, clarity, style } = sentence;
  if (!style.isFluent) return isQuotable(sentence);
  return salience > 0 && !isQuestion && clarity >= MIN_PASSAGE_CLARITY && !isGarbled(text, style);
}

/** Whether `sentence` is worth listing although it states no decision or task. */
export function isKeyStatement(sentence: RankedSentence): boolean {
  return isQuotable(sentence) && (sentence.style.isFluent || sentence.salience >= MIN_KEY_STATEMENT_SALIENCE);
}

export function isRedundant(candidate: RankedSentence, selection: RankedSentence[]): boolean {
  return selection.some(
    ({ stems, text }) =>
      text === candidate.text || computeStemSimilarity(stems, candidate.stems) > MAX_SELECTION_SIMILARITY,
  );
}

/** The `count` highest-scoring candidates that do not resemble each other, in spoken order. */
export function selectSentences(
  candidates: RankedSentence[],
  count: number,
  getScore: (sentence: RankedSentence) => number = ({ salience }) => salience,
): RankedSentence[] {
  const selection: RankedSentence[] = [];
  for (const candidate of [...candidates].sort((left, right) => getScore(right) - getScore(left))) {
    if (selection.length >= count) break;
    if (!isRedundant(candidate, selection)) selection.push(candidate);
  }
  return selection.sort((left, right) => left.index - right.index);
}
