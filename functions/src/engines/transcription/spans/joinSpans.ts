import { getMidpointMs } from '../audio/samples';
import type { Word } from '../recognizer';
import { SPAN_OVERLAP_MS } from './planSpans';
import type { Phrase, SpanCheckpoint } from './spanCheckpoint';
import { normalizeWord } from './splitWords';

/** Two spans' times for one word differ by less than this, also when a model's times are interpolated. */
const MAX_TIME_DIFFERENCE_MS = 1000;
const TIME_DIFFERENCE_WEIGHT = 20;

/**
 * Chooses the word indexes at which the transcript passes from one span to the next. Cutting both at a word
 * that both recognised neither loses nor doubles a word whose times differ slightly between them.
 */
function findCut(leftWords: Word[], rightWords: Word[], boundaryMs: number) {
  const countWordsBefore = (words: Word[], timeMs: number) =>
    words.findLastIndex((word) => getMidpointMs(word) < timeMs) + 1;
  let cut = {
    leftEnd: countWordsBefore(leftWords, boundaryMs),
    rightStart: countWordsBefore(rightWords, boundaryMs),
  };
  let lowestCost = Infinity;
  const rightCandidates = rightWords.slice(0, countWordsBefore(rightWords, boundaryMs + SPAN_OVERLAP_MS));
  for (
    let leftEnd = countWordsBefore(leftWords, boundaryMs - SPAN_OVERLAP_MS);
    leftEnd < leftWords.length;
    leftEnd++
  ) {
    const leftWord = leftWords[leftEnd]!;
    for (const [rightStart, rightWord] of rightCandidates.entries()) {
      const differenceMs = Math.abs(getMidpointMs(leftWord) - getMidpointMs(rightWord));
      const cost = Math.abs(getMidpointMs(leftWord) - boundaryMs) + TIME_DIFFERENCE_WEIGHT * differenceMs;
      if (
        differenceMs < MAX_TIME_DIFFERENCE_MS &&
        cost < lowestCost &&
        normalizeWord(leftWord) === normalizeWord(rightWord)
      ) {
        lowestCost = cost;
        cut = { leftEnd, rightStart };
      }
    }
  }
  return cut;
}

function joinChannel(checkpoints: SpanCheckpoint[], channel: Phrase['channel']): Phrase[] {
  const phrasesBySpan = checkpoints.map(({ phrases }) =>
    phrases.filter((phrase) => phrase.channel === channel),
  );
  const wordsBySpan = phrasesBySpan.map((phrases) => phrases.flatMap(({ words }) => words));
  const cuts = checkpoints
    .slice(1)
    .map(({ span }, index) => findCut(wordsBySpan[index]!, wordsBySpan[index + 1]!, span.startMs));
  return phrasesBySpan.flatMap((phrases, index) => {
    const retainedWords = new Set(
      wordsBySpan[index]!.slice(cuts[index - 1]?.rightStart, cuts[index]?.leftEnd),
    );
    return phrases
      .map((phrase) => ({ ...phrase, words: phrase.words.filter((word) => retainedWords.has(word)) }))
      .filter(({ words }) => words.length > 0);
  });
}

/** The phrases of every span, given in any order, without their overlaps: ordered by channel, and then by time. */
export function joinSpans(checkpoints: SpanCheckpoint[]): Phrase[] {
  const ordered = checkpoints.toSorted((left, right) => left.span.index - right.span.index);
  const missingIndex = ordered.findIndex(({ span }, index) => span.index !== index);
  if (missingIndex >= 0)
    throw new Error(`Expected span index ${missingIndex}, found ${ordered[missingIndex]!.span.index}`);

  const channels = new Set(ordered.flatMap(({ phrases }) => phrases.map(({ channel }) => channel)));
  return [...channels].flatMap((channel) => joinChannel(ordered, channel));
}
