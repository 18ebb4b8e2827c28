import { extractTerms, splitAtSpaces } from '@cuemark/domain';
import { PREFIX_MATCH, WORD_MATCH } from './vocabulary';

const SEPARATORS = ' .,?!\n';
/** Without a JIT, consuming a run takes half as long as searching for the character that ends it. */
const REGULAR_RUN_PATTERN = new RegExp(`[a-z${SEPARATORS}]*`, 'y');
/** Up to the next word that starts with a letter, so that a number keeps its groups. */
const IRREGULAR_RUN_PATTERN = /[^ ]*(?: (?![a-z])[^ ]*)*/y;
const WORD_CHARACTER_PATTERN = /[\p{L}\p{N}]/u;

/** A text in which every term follows a separator. It is searchable without the cost of tokenizing each word. */
export interface ScannableText {
  /** In lower case, which turns most words into their term. */
  text: string;
  /** The terms of the other words. */
  irregularTerms: string;
}

function findRunEnd(stickyPattern: RegExp, text: string, startOffset: number): number {
  stickyPattern.lastIndex = startOffset;
  stickyPattern.test(text);
  return stickyPattern.lastIndex;
}

/** `termsByWord` is a cache for consecutive calls. */
export function createScannableText(
  passageTexts: readonly string[],
  termsByWord: Map<string, string>,
): ScannableText {
  // The line break keeps the numbers of adjacent passages apart.
  const text = ` ${passageTexts.join(' \n ')}`.toLowerCase();
  const spans = new Set<string>();
  for (let offset = 0; (offset = findRunEnd(REGULAR_RUN_PATTERN, text, offset)) < text.length;) {
    const wordOffset = text.lastIndexOf(' ', offset);
    offset = findRunEnd(IRREGULAR_RUN_PATTERN, text, offset);
    spans.add(text.slice(wordOffset, offset));
  }
  const irregularTerms = splitAtSpaces([...spans].join(' \n')).map((word) => {
    if (!termsByWord.has(word)) termsByWord.set(word, extractTerms(word).join(' '));
    return termsByWord.get(word);
  });
  return { text, irregularTerms: ` ${irregularTerms.join(' ')}` };
}

function scanText(text: string, prefix: string): number {
  let offset = text.indexOf(prefix);
  while (offset !== -1 && !SEPARATORS.includes(text.charAt(offset - 1)))
    offset = text.indexOf(prefix, offset + 1);
  if (offset === -1) return 0;
  return WORD_CHARACTER_PATTERN.test(text.charAt(offset + prefix.length)) ? PREFIX_MATCH : WORD_MATCH;
}

/** `WORD_MATCH` or `PREFIX_MATCH` for the first term that starts with `prefix`; 0 when there is none. */
export function scanForPrefix({ text, irregularTerms }: ScannableText, prefix: string): number {
  return scanText(text, prefix) || scanText(irregularTerms, prefix);
}
