import { countOccurrences, splitStems } from '@cuemark/domain';
import { crc32 } from 'node:zlib';
import type { IndexedText, Passage } from '../knowledge';

const MAX_OCCURRENCE_COUNT = 0xff;
/** 200 kB, which fits in a Firestore document beside the largest text. */
const MAX_TERM_COUNT = 50_000;

const hashStem = (stem: string) => (crc32(stem) & ~MAX_OCCURRENCE_COUNT) >>> 0;

/**
 * Sorted entries of a 24-bit stem hash and an 8-bit count: about 4 kB for an hour of speech. A collision can
 * only add a candidate, because passages are ranked by their text.
 */
export function createTermVector(passages: readonly Passage[]): Uint32Array {
  const speakers = new Set(passages.map(({ speaker }) => speaker ?? ''));
  const stems = splitStems([...speakers, ...passages.map(({ text }) => text)].join('\n'));
  const counts = [...countOccurrences(stems)].slice(0, MAX_TERM_COUNT);
  return Uint32Array.from(
    counts,
    ([stem, count]) => hashStem(stem) + Math.min(count, MAX_OCCURRENCE_COUNT),
  ).sort();
}

export function indexPassages(passages: Passage[]): IndexedText {
  return { termVector: createTermVector(passages), readPassages: () => Promise.resolve(passages) };
}

/** Returns a function that gives the count of `stem` in a vector. */
export function createStemCounter(stem: string): (termVector: Uint32Array) => number {
  const hash = hashStem(stem);
  return (termVector) => {
    let lowIndex = 0;
    let highIndex = termVector.length;
    while (lowIndex < highIndex) {
      const middleIndex = (lowIndex + highIndex) >>> 1;
      const difference = (termVector[middleIndex] ?? 0) - hash;
      if (difference < 0) lowIndex = middleIndex + 1;
      else if (difference > MAX_OCCURRENCE_COUNT) highIndex = middleIndex;
      else return difference;
    }
    return 0;
  };
}
