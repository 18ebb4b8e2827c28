import { extractTerms, splitAtSpaces } from '@cuemark/domain';
import { PREFIX_MATCH, WORD_MATCH } from './vocabulary';

/** The rest of a word from its first character other than `a` to `z`, unless that is closing punctuation. */
const IRREGULAR_SPAN_PATTERN = /[^a-z ](?!(?<=[.,?!\n]) )(?:[^ ]| (?![a-z]))*/g;
const WORD_CHARACTER_PATTERN = /[\p{L}\p{N}]/u;

/** A text in which every term follows a space. It is searchable without tokenizing each word, which is slow. */
export interface ScannableText {
  /** In lower case, which turns most words into their term. */
  text: string;
  /** The terms of the other words. */
  irregularTerms: string;
}

/** `termsByWord` is a cache for consecutive calls. */
export function createScannableText(
  passageTexts: readonly string[],
  termsByWord: Map<string, string>,
): ScannableText {
  // The line break keeps the numbers of adjacent passages apart.
  const text = ` ${passageTexts.join(' \n ')}`.toLowerCase();
  const spans: string[] = [];
  for (let match; (match = IRREGULAR_SPAN_PATTERN.exec(text));)
    spans.push(text.slice(text.lastIndexOf(' ', match.index), IRREGULAR_SPAN_PATTERN.lastIndex));
  const irregularTerms = splitAtSpaces([...new Set(spans)].join(' \n')).map((word) => {
    if (!termsByWord.has(word)) termsByWord.set(word, extractTerms(word).join(' '));
    return termsByWord.get(word);
  });
  return { text, irregularTerms: ` ${irregularTerms.join(' ')}` };
}

function scanText(text: string, needle: string): number {
  const offset = text.indexOf(needle);
  if (offset === -1) return 0;
  return WORD_CHARACTER_PATTERN.test(text.charAt(offset + needle.length)) ? PREFIX_MATCH : WORD_MATCH;
}

/** `WORD_MATCH` or `PREFIX_MATCH` for the first term that starts with `prefix`; 0 when there is none. */
export function scanForPrefix({ text, irregularTerms }: ScannableText, prefix: string): number {
  return scanText(text, ` ${prefix}`) || scanText(irregularTerms, ` ${prefix}`);
}
