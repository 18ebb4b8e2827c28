import {
  createWordSet,
  FUNCTION_WORDS,
  MINUTE_MS,
  removeClitic,
  SECOND_MS,
  splitWords,
  sumBy,
} from '@cuemark/domain';
import { getNeighbors, type Sentence } from '../text/sentences';
import { hasTag, type Token } from '../text/tokens';
import { countSharedStems } from '../text/words';
import { isTransition } from './announcements';
import { AGREEMENT, HEDGE, MONEY, NEGATION, OBJECTION } from './cues';
import type { RankedSentence } from './salience';

/**
 * Inputs of the logistic models in weights.json. Any word but a function word or a cue word appears only as
 * its part of speech, so a model cannot learn the subject of the meetings that it was fitted on.
 */
export type Features = Map<string, number>;

const WORD_CLASSES = ['Person', 'Actor', 'Date', 'Value', 'Verb', 'Adjective', 'Noun'];

export function predictProbability(weights: Record<string, number>, features: Features): number {
  let logit = weights.bias ?? 0;
  for (const [name, value] of features) logit += (weights[name] ?? 0) * value;
  return 1 / (1 + Math.exp(-logit));
}

/** Words of agreeing, proposing and changing the topic, in any meeting. */
const CUE_WORDS = createWordSet(`
  agenda agree agreed alright choose decide decided decision definitely discuss discussion finished first get
  go going good got great guess keep know last like make meeting move need needs next oh okay point
  presentation probably question questions right say sorry start sure take thank thanks think try use want
  well work yeah yep yes`);

function isFeatureWord(word: string): boolean {
  return FUNCTION_WORDS.has(removeClitic(word)) || CUE_WORDS.has(word);
}

function maskToken(token: Token): string {
  if (isFeatureWord(token.word)) return token.word;
  return WORD_CLASSES.find((tag) => hasTag(token, tag)) ?? 'Other';
}

function addWords(features: Features, prefix: string, sentences: RankedSentence[], value: number): void {
  for (const { tokens } of sentences)
    for (const token of tokens) features.set(`${prefix}:${maskToken(token)}`, value);
}

function computeCosineSimilarity(left: Map<string, number>, right: Map<string, number>): number {
  const dotProduct = sumBy([...left], ([key, value]) => value * (right.get(key) ?? 0));
  return dotProduct / (Math.hypot(...left.values()) * Math.hypot(...right.values()) || 1);
}

function countWordsBySpeaker(sentences: RankedSentence[]): Map<string, number> {
  const wordCounts = new Map<string, number>();
  for (const { speaker, spokenWordCount } of sentences)
    wordCounts.set(speaker, (wordCounts.get(speaker) ?? 0) + spokenWordCount);
  return wordCounts;
}

export function getTalkShare(speaker: string, sentences: RankedSentence[]): number {
  const wordCount = sumBy(sentences, ({ spokenWordCount }) => spokenWordCount);
  return (countWordsBySpeaker(sentences).get(speaker) ?? 0) / (wordCount || 1);
}

/** Features for classifying `sentence` as a decision or a to-do. */
export function extractStatementFeatures(sentences: RankedSentence[], sentence: RankedSentence): Features {
  const { text, speaker, tokens, index, stems } = sentence;
  const getWindow = getNeighbors.bind(null, sentences, sentence);
  const context = getNeighbors(sentences, sentence, -6, 6);
  const replies = getWindow(1, 4).filter((reply) => reply.speaker !== speaker);
  const remainingMs = (sentences.at(-1)?.startMs ?? 0) - sentence.startMs;
  const getContextShare = (pattern: RegExp, radius: number) =>
    getWindow(-radius, radius).filter(({ spokenText }) => pattern.test(spokenText)).length / radius;
  const isMention = (other: Sentence) =>
    other.speaker !== speaker && countSharedStems(stems, other.stems) > 0;
  const countMentions = (startOffset: number, endOffset: number) =>
    Math.log1p(getWindow(startOffset, endOffset).filter(isMention).length);
  const features: Features = new Map([
    [`position:${Math.floor((10 * index) / sentences.length)}`, 1],
    ['closing', Math.exp(-remainingMs / (3 * MINUTE_MS))],
    ['centrality', 2 * sentence.centrality],
    ['contextCentrality', sumBy(context, ({ centrality }) => centrality) / 3],
    ['clarity', sentence.clarity],
    ['phraseCount', Math.log(1 + sentence.phrases.length)],
    ['mentionsBefore', countMentions(-40, -1)],
    ['mentionsAfter', countMentions(1, 15)],
    ['mentionsLater', countMentions(16, 60)],
    ['stemCount', Math.log(1 + stems.size)],
    ['localTalkShare', getTalkShare(speaker, getNeighbors(sentences, sentence, -15, 15))],
    ['chairTalkShare', getTalkShare(speaker, [...sentences.slice(0, 30), ...sentences.slice(-30)])],
    ['hedge', Number(HEDGE.test(text))],
    ['money', Number(MONEY.test(text))],
    ['negation', Number(NEGATION.test(text))],
    ['agreement', Number(replies.some(({ spokenText }) => AGREEMENT.test(spokenText)))],
    ['objection', Number(replies.some(({ spokenText }) => OBJECTION.test(spokenText)))],
    ['contextAssent', getContextShare(/^(?:okay|yeah|yes|right|alright)\b/i, 8)],
    ['contextWe', getContextShare(/\bwe\b/i, 10)],
    ['contextChoice', 4 * getContextShare(/\b(?:deci[ds]|agree|choose|go(?:ing)? (?:for|with))/i, 20)],
    ['contextFuture', 2 * getContextShare(/\b(?:will|going to)\b|'ll\b/i, 6)],
  ]);
  const [firstWord = ''] = splitWords(sentence.spokenText);
  if (isFeatureWord(firstWord)) features.set(`first:${firstWord}`, 0.5);
  addWords(features, 'word', [sentence], 0.5);
  addWords(features, 'context', getNeighbors(sentences, sentence, -4, 3), 0.2);
  const maskedWords = tokens.map(maskToken);
  maskedWords
    .slice(1)
    .forEach((word, wordIndex) => features.set(`pair:${maskedWords[wordIndex]} ${word}`, 0.4));
  return features;
}

/** The number of distinct stems in `window` that no sentence between `firstIndex` and `window` contains. */
function countNewStems(window: RankedSentence[], firstIndex = window[0]?.index ?? 0): number {
  let stemCount = 0;
  for (const { previousMentionIndexes } of window)
    for (const index of previousMentionIndexes) if (index < firstIndex) stemCount++;
  return stemCount;
}

/** Cosine similarity of the stem sets of two adjacent windows, without building the sets. */
function computeCohesion(before: RankedSentence[], after: RankedSentence[]): number {
  const afterCount = countNewStems(after);
  const sharedCount = afterCount - countNewStems(after, before[0]?.index);
  return sharedCount / Math.sqrt(countNewStems(before) * afterCount || 1);
}

/** Features for classifying `sentence` as the first of a chapter. */
export function extractBoundaryFeatures(sentences: RankedSentence[], sentence: RankedSentence): Features {
  const getWindow = (startOffset: number, endOffset: number) =>
    getNeighbors(sentences, sentence, startOffset, endOffset);
  const getLogSeconds = (durationMs: number) =>
    Math.log(1 + Math.min(30, Math.max(0, durationMs) / SECOND_MS));
  const getLogProceduralCount = (window: RankedSentence[]) =>
    Math.log(1 + window.filter(({ isProcedural }) => isProcedural).length);
  const getLogNewNounCount = (window: RankedSentence[]) =>
    Math.log(2 + sumBy(window, ({ newNounCount }) => newNounCount));
  const features: Features = new Map([
    ['pause', getLogSeconds(sentence.startMs - Math.max(0, ...getWindow(-3, -1).map(({ endMs }) => endMs)))],
    ['transition', Number(getWindow(0, 1).some(isTransition))],
    ['procedure', getLogProceduralCount(getWindow(-2, 3))],
    ['contextProcedure', getLogProceduralCount(getWindow(-10, 9))],
    ['newNouns', getLogNewNounCount(getWindow(0, 24)) - getLogNewNounCount(getWindow(-25, -1))],
    ['stemsBefore', Math.log1p(countNewStems(getWindow(-5, -1)))],
    ['stemsAfter', Math.log1p(countNewStems(getWindow(0, 4)))],
    ['talkShareBefore', getTalkShare(sentence.speaker, getWindow(-15, -1))],
    ['talkShareAfter', getTalkShare(sentence.speaker, getWindow(0, 14))],
    ['chairTalkShare', getTalkShare(sentence.speaker, [...sentences.slice(0, 30), ...sentences.slice(-30)])],
  ]);
  for (const radius of [10, 25, 50]) {
    const [before, after] = [getWindow(-radius, -1), getWindow(0, radius - 1)];
    const speakerOverlap = computeCosineSimilarity(countWordsBySpeaker(before), countWordsBySpeaker(after));
    features.set(`cohesion:${radius}`, 6 * computeCohesion(before, after));
    features.set(`speakerOverlap:${radius}`, 2 * speakerOverlap);
  }
  for (const neighbor of getWindow(-2, 1)) {
    for (const word of splitWords(neighbor.spokenText).slice(0, 2)) {
      if (isFeatureWord(word)) features.set(`leadIn${neighbor.index - sentence.index}:${word}`, 0.6);
    }
  }
  addWords(features, 'word', [sentence], 0.4);
  addWords(features, 'before', getWindow(-4, -1), 0.3);
  addWords(features, 'after', getWindow(0, 3), 0.3);
  return features;
}
