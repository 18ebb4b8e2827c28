import { groupBy } from '@cuemark/domain';
import { getMidpointMs } from '../audio/samples';
import type { Word } from '../recognizer';
import type { Phrase } from './spanCheckpoint';
import { normalizeWord } from './splitWords';

/** Two channels' times for one word fall into the same or adjacent buckets of this length. */
const BUCKET_MS = 250;
const MIN_DUPLICATE_SHARE = 0.5;

const getWordKey = (word: Word, bucketOffset = 0) =>
  `${Math.floor(getMidpointMs(word) / BUCKET_MS) + bucketOffset} ${normalizeWord(word)}`;

/** Keeps the most confident copy of speech that several channels hold, as of a person between two microphones. */
export function removeDuplicatePhrases(phrases: Phrase[]): Phrase[] {
  if (groupBy(phrases, ({ channel }) => channel).size < 2) return phrases;
  const channelByWordKey = new Map<string, Phrase['channel']>();
  const duplicates = new Set<Phrase>();
  for (const phrase of phrases.toSorted((left, right) => (right.confidence ?? 0) - (left.confidence ?? 0))) {
    const { words, channel } = phrase;
    const duplicateWords = words.filter((word) =>
      [-1, 0, 1].some((offset) => (channelByWordKey.get(getWordKey(word, offset)) ?? channel) !== channel),
    );
    if (duplicateWords.length > MIN_DUPLICATE_SHARE * words.length) duplicates.add(phrase);
    else for (const word of words) channelByWordKey.set(getWordKey(word), channel);
  }
  return phrases.filter((phrase) => !duplicates.has(phrase));
}
