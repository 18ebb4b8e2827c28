import { createWordSet, FUNCTION_WORDS } from '@cuemark/domain/src/language/functionWords';
import type { Word } from '../recognizer';

const MAX_ADDRESS_WORD_COUNT = 16;
const CUE_WORD_COUNT = 10;
const SYMBOL_BY_NAME: Record<string, string> = { dot: '.', underscore: '_', dash: '-', hyphen: '-', at: '@' };

const createNamePattern = (names: string) => `[,.]? (${names})[,.]? `;
const LABEL = '[a-z\\d]+';
const SEPARATOR = `(?:[._-]|${createNamePattern('dot|underscore|dash|hyphen')})`;
// Models write a spoken "dot" as a symbol, as a word, or as the end of a sentence.
const LOCAL_PART = `${LABEL}(?:(?:${SEPARATOR}|\\. )${LABEL})*?`;
const DOMAIN = `${LABEL}(?:${SEPARATOR}${LABEL}|\\. (?:com|org|edu|gov|co(?=\\.)|(?<=co\\. )uk))+`;
const ADDRESS_PATTERN = new RegExp(
  `^(?<address>(?<localPart>${LOCAL_PART})(?:@|${createNamePattern('at')})${DOMAIN})(?<mark>[,.?!]?)(?= |$)`,
  'i',
);
const AT_SIGN_PATTERN = /@|\bat\b/i;
const SYMBOL_NAME_PATTERN = new RegExp(createNamePattern(Object.keys(SYMBOL_BY_NAME).join('|')), 'g');
const CUE_PATTERN =
  /(?:(?:mail|address)\w*|\b(?:\w*mail|address|sen[dt]|writ|reach|contact|forward|cop[yi])[^.?!]* (?:to|is|at|on)|\b(?:it|that)(?:'s| is))[,:]?$/i;
/** Words that start a sentence about a web site: "Look at example.com". */
const SITE_WORDS = createWordSet(`
  apply arrive available book browse buy check details download found free join live located login look looking
  online order pay prices register search shop start starting subscribe tickets working works`);

const joinTexts = (words: Word[]) => words.map(({ text }) => text).join(' ');

/** "Sales at example.com" can be a place, and a full stop can end a sentence, so each needs more evidence. */
function isEmailAddress(address: string, localPart: string, precedingText: string): boolean {
  const sentenceStarts = localPart.toLowerCase().split('. ').slice(1);
  if (sentenceStarts.length === 0 && (address.includes('@') || localPart.includes(' '))) return true;
  return (
    CUE_PATTERN.test(precedingText) &&
    ![localPart.toLowerCase(), ...sentenceStarts].some(
      (word) => FUNCTION_WORDS.has(word) || SITE_WORDS.has(word),
    )
  );
}

function matchEmailAddress(words: Word[], startIndex: number) {
  const match = ADDRESS_PATTERN.exec(joinTexts(words.slice(startIndex, startIndex + MAX_ADDRESS_WORD_COUNT)));
  if (!match) return null;
  const { address = '', localPart = '', mark = '' } = match.groups!;
  const precedingText = joinTexts(words.slice(Math.max(0, startIndex - CUE_WORD_COUNT), startIndex));
  const text = address
    .toLowerCase()
    .replace(SYMBOL_NAME_PATTERN, (_, name: string) => SYMBOL_BY_NAME[name]!)
    .replaceAll(' ', '');
  return /@.+\.[a-z]{2,}$/.test(text) && isEmailAddress(address, localPart, precedingText)
    ? { text: text + mark, wordCount: match[0].split(' ').length }
    : null;
}

/** Replaces the words of each dictated address with one word: "Anna. Miller at example dot com". */
export function joinEmailAddresses<Item extends Word>(words: Item[]): Item[] {
  const joinedWords: Item[] = [];
  const hasAtSign = words.map(({ text }) => AT_SIGN_PATTERN.test(text));
  for (let index = 0; index < words.length;) {
    const word = words[index]!;
    const isCandidate = hasAtSign.slice(index, index + MAX_ADDRESS_WORD_COUNT).includes(true);
    const match = isCandidate ? matchEmailAddress(words, index) : null;
    index = Math.min(words.length, index + (match?.wordCount ?? 1));
    joinedWords.push(match ? { ...word, text: match.text, endMs: words[index - 1]!.endMs } : word);
  }
  return joinedWords;
}
