import { extractTerms } from '@cuemark/domain';

const TERMINATOR = '\n';
/** Below this length, one native scan rules a prefix out faster than a binary search. */
const MAX_SCAN_LENGTH = 2048;

/**
 * A document's distinct terms, sorted, each followed by a terminator. One flat string costs about
 * a byte per character, needs no parsing when it is loaded, and supports binary search.
 */
type Vocabulary = string;

export function createVocabulary(text: string): Vocabulary {
  const terms = [...extractTerms(text)].sort();
  return [...terms, ''].join(TERMINATOR);
}

/** The first term of `vocabulary` that starts with `prefix`; it is `prefix` itself when that is a term. */
export function findTerm(vocabulary: Vocabulary, prefix: string): string | null {
  if (vocabulary.length < MAX_SCAN_LENGTH && !vocabulary.includes(prefix)) return null;
  let lowIndex = 0;
  let highIndex = vocabulary.length;
  let candidate = '';
  while (lowIndex < highIndex) {
    const endIndex = vocabulary.indexOf(TERMINATOR, (lowIndex + highIndex) >> 1);
    const startIndex = vocabulary.lastIndexOf(TERMINATOR, endIndex - 1) + 1;
    const term = vocabulary.slice(startIndex, endIndex);
    if (term < prefix) lowIndex = endIndex + 1;
    else {
      highIndex = startIndex;
      candidate = term;
    }
  }
  return candidate.startsWith(prefix) ? candidate : null;
}
