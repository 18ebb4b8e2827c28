import { groupBy, sumBy, type TranscriptSegment } from '@cuemark/domain';
import { endsSentence } from '@cuemark/domain/src/language/sentences';
import { getEnclosingRange } from '../audio/samples';
import type { Word } from '../recognizer';
import { findDoubtfulRanges, joinWords } from '../wordSpacing';
import { joinEmailAddresses } from './joinEmailAddresses';
import { OTHER_LANGUAGE_TEXT } from './markOtherLanguage';
import type { Phrase } from './spanCheckpoint';
import { limitDuration, splitWhere } from './splitWords';

const MAX_SEGMENT_MS = 15_000;
const SEGMENT_PAUSE_MS = 2000;
/** Models often omit a full stop but capitalise the next sentence. */
const CAPITALIZED_PAUSE_MS = 900;
/** Playback from `startMs` must include the onset of the first word. */
const PADDING_MS = 150;

type LabelledWord = Word & Pick<Phrase, 'channel'> & { speaker: number; utteranceConfidence: number };

function buildChannelSegments(words: LabelledWord[], durationMs: number, minConfidence: number) {
  const sentences = splitWhere(
    joinEmailAddresses(words),
    (previous, next) =>
      previous.speaker !== next.speaker ||
      [previous.text, next.text].includes(OTHER_LANGUAGE_TEXT) ||
      endsSentence(previous.text, next.text) ||
      next.startMs - previous.endMs > (/^\p{Lu}/u.test(next.text) ? CAPITALIZED_PAUSE_MS : SEGMENT_PAUSE_MS),
  ).flatMap((sentence) => limitDuration(sentence, MAX_SEGMENT_MS));

  let endMs = 0;
  return sentences.map((sentence, index) => {
    const range = getEnclosingRange(sentence);
    const nextStartMs = (sentences[index + 1]?.[0]?.startMs ?? Infinity) - PADDING_MS;
    const startMs = Math.min(durationMs, Math.max(endMs, range.startMs - PADDING_MS));
    endMs = Math.min(
      durationMs,
      Math.max(startMs, range.endMs, Math.min(range.endMs + PADDING_MS, nextStartMs)),
    );
    const meanConfidence = sumBy(sentence, (word) => word.utteranceConfidence) / sentence.length;
    const doubtfulRanges = findDoubtfulRanges(sentence);
    return {
      speaker: sentence[0]!.speaker,
      startMs,
      endMs,
      text: joinWords(sentence),
      ...(meanConfidence < minConfidence && { isDoubtful: true as const }),
      ...(doubtfulRanges.length > 0 && { doubtfulRanges }),
    };
  });
}

/**
 * Builds one segment per sentence and speaker, ordered by `startMs`. Those of different channels can overlap.
 * `speakerIndexes` holds one label per phrase.
 */
export function buildSegments(
  phrases: Phrase[],
  speakerIndexes: number[],
  durationMs: number,
  minConfidence = -Infinity,
): TranscriptSegment[] {
  const labelledWords = phrases.flatMap(({ words, channel, confidence }, index) =>
    words.map((word) => ({
      channel,
      speaker: speakerIndexes[index]!,
      utteranceConfidence: confidence ?? 0,
      // Adding properties after a spread takes twice as long.
      ...word,
    })),
  );
  const segments = [...groupBy(labelledWords, ({ channel }) => channel).values()]
    .flatMap((words) => buildChannelSegments(words, durationMs, minConfidence))
    .sort((left, right) => left.startMs - right.startMs);
  const speakers = [...new Set(segments.map(({ speaker }) => speaker))];
  return segments.map((segment, index) => ({
    id: `s${index}`,
    ...segment,
    speaker: `Speaker ${speakers.indexOf(segment.speaker) + 1}`,
  }));
}
