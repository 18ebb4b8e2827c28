import {
  foldText,
  isFunctionWord,
  joinCompounds,
  memoizeByText,
  removeClitic,
  RUN_SOURCE,
  splitWords,
} from '@cuemark/domain';
import { isContentWord } from '../../analysis/text/words';

export const STREET_SOURCE =
  '(?:road|street|lane|avenue|drive|close|court|crescent|terrace|square|gardens|grove|mews|boulevard|wharf|cottage|way|place|row)';
const TITLE_PATTERN = /^(?:the|mrs?|ms|miss|dr|family)$/;
const GENERIC_WORD_PATTERN = new RegExp(
  String.raw`^(?:(?!cottage)${STREET_SOURCE}|house|flat|apartment|unit|ltd|inc|\d+)s?$`,
);
/** "A garden" does not name Garden Flat, nor "how old" The Old Barn. */
const INDEFINITE_PATTERN = /^(?:an?|any|no|without|how)$/;
const TOKEN_PATTERN = new RegExp(String.raw`${RUN_SOURCE}|[,;&\p{S}]`, 'gu');

export interface Word {
  /** Folded, without a clitic. */
  text: string;
  /** Capitalised within a sentence, or possessive. */
  isProper: boolean;
  startIndex: number;
  endIndex: number;
}

export interface NameMention {
  wordIndex: number;
  wordCount: number;
  /** Every name that has these words: "the Chens" can be several clients. */
  names: string[];
}

/** The folded `question`, and its words and commas. */
export function splitQuestion(question: string): { text: string; words: Word[] } {
  const text = joinCompounds(foldText(question));
  const capitalizedWords = new Set(
    splitWords(question.match(/(?<=[^.?!] )\p{Lu}\p{Ll}+/gu)?.join(' ') ?? ''),
  );
  const words = [...text.matchAll(TOKEN_PATTERN)].map(({ 0: word, index }) => ({
    text: removeClitic(word).replace('&', 'and').replace(';', ','),
    isProper:
      capitalizedWords.has(removeClitic(word)) || /(?<!^(?:wh\w+|how|it|that|there|s?he|let))'s$/.test(word),
    startIndex: index,
    endIndex: index + word.length,
  }));
  return { text, words };
}

const getNameWords = memoizeByText((name) => new Set(splitWords(name).map(removeClitic)));

function isDistinctive({ text, isProper }: Word): boolean {
  return !GENERIC_WORD_PATTERN.test(text) && !TITLE_PATTERN.test(text) && (isProper || isContentWord(text));
}

/** Each longest run of `words` that is one of `names`, in full or as people shorten it: "Maya's", "Mrs Chen", "Flat 9". */
export function findNameMentions(words: readonly Word[], names: readonly string[]): NameMention[] {
  const formsByIndex = words.map(({ text }) => [
    text,
    text.replace(/(?<=..)s$/, ''),
    text.replace(/(?<=..)es$/, ''),
  ]);
  const allForms = new Set(formsByIndex.flat());
  const candidates = names.filter((name) => [...getNameWords(name)].some((word) => allForms.has(word)));
  const hasWord = (name: string, index: number) =>
    formsByIndex[index]?.some((form) => getNameWords(name).has(form));

  const mentions: NameMention[] = [];
  for (let wordIndex = 0; wordIndex < words.length; wordIndex++) {
    const previousText = words[wordIndex - 1]?.text ?? '';
    if (words[wordIndex]?.text === 'the' || INDEFINITE_PATTERN.test(previousText)) continue;
    let [matches, endIndex] = [candidates, wordIndex];
    for (;;) {
      const nextIndex = endIndex + Number(endIndex > wordIndex && words[endIndex]?.text === ',');
      const longerMatches = matches.filter((name) => hasWord(name, nextIndex));
      if (longerMatches.length === 0) break;
      [matches, endIndex] = [longerMatches, nextIndex + 1];
    }
    const run = words.slice(wordIndex, endIndex).filter(({ text }) => text !== ',');
    const fullMatches = matches.filter((name) => run.length > 1 && getNameWords(name).size === run.length);
    const isNumbered = run.length > 1 && run[0]?.isProper;
    if (!run.some(isDistinctive) && !isNumbered && fullMatches.length === 0) continue;
    const startIndex = wordIndex - Number(TITLE_PATTERN.test(previousText) && !isFunctionWord(previousText));
    if (words[endIndex]?.text === 'family') endIndex++;
    mentions.push({
      wordIndex: startIndex,
      wordCount: endIndex - startIndex,
      names: fullMatches.length > 0 ? fullMatches : matches,
    });
    wordIndex = endIndex - 1;
  }
  return mentions;
}
