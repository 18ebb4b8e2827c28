import { extractTerms, splitAtSpaces, toSearchText } from '@cuemark/domain';
import { PREFIX_MATCH, WORD_MATCH } from './vocabulary';

const SEPARATORS = ' .,?!\n';
/** Consecutive words whose terms each follow a separator. The spaces within a number are no match. */
const REGULAR_WORDS_PATTERN = new RegExp(` (?!(?<=\\d ) \\d)[a-z${SEPARATORS}]* `);
const WORD_CHARACTER_PATTERN = /[\p{L}\p{N}]/u;
/** Folding neither removes nor creates it. */
const WORD_DELIMITER = '\0';

/** A text that is searchable without tokenizing it. Only built-in functions visit its words. */
export interface ScannableText {
  /** In lower case, which turns most words into their term. */
  text: string;
  /** The distinct other words, between `WORD_DELIMITER`s. */
  irregularWords: string;
  /** The `toSearchText` of `irregularWords`, which selects the words that a query has to tokenize. */
  foldedWords: string;
}

export function createScannableText(passageTexts: readonly string[]): ScannableText {
  // The line break keeps the numbers of adjacent passages apart.
  const text = [''].concat(passageTexts, '').join(' \n ').toLowerCase();
  const spans = new Set(text.split(REGULAR_WORDS_PATTERN));
  spans.delete('');
  if (spans.size === 0) return { text, irregularWords: '', foldedWords: '' };
  const irregularWords = [...new Set(splitAtSpaces([...spans].join(' \n ')))].join(WORD_DELIMITER);
  return { text, irregularWords, foldedWords: toSearchText(irregularWords) };
}

function scanRegularWords(text: string, prefix: string): number {
  let offset = text.indexOf(prefix);
  while (offset !== -1 && !SEPARATORS.includes(text.charAt(offset - 1)))
    offset = text.indexOf(prefix, offset + 1);
  if (offset === -1) return 0;
  return WORD_CHARACTER_PATTERN.test(text.charAt(offset + prefix.length)) ? PREFIX_MATCH : WORD_MATCH;
}

function scanIrregularWords({ irregularWords, foldedWords }: ScannableText, prefix: string): number {
  if (!foldedWords.includes(prefix)) return 0;
  const words = irregularWords.split(WORD_DELIMITER);
  let wordIndex = -1;
  for (const precedingText of `${WORD_DELIMITER}${foldedWords}`.split(prefix).slice(0, -1)) {
    const delimiterCount = precedingText.split(WORD_DELIMITER).length - 1;
    if (delimiterCount === 0) continue;
    wordIndex += delimiterCount;
    const term = extractTerms(words[wordIndex] ?? '').find((wordTerm) => wordTerm.startsWith(prefix));
    if (term) return term === prefix ? WORD_MATCH : PREFIX_MATCH;
  }
  return 0;
}

/** `WORD_MATCH` or `PREFIX_MATCH` for the first term that starts with `prefix`; 0 when there is none. */
export function scanForPrefix(scannableText: ScannableText, prefix: string): number {
  return scanRegularWords(scannableText.text, prefix) || scanIrregularWords(scannableText, prefix);
}
