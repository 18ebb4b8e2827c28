import { stemmer } from 'stemmer';
import { FUNCTION_WORDS } from './functionWords';
import { memoizeByText } from './memoizeByText';
import { VALUE_BY_NUMBER_WORD } from './numberWords';
import { MIN_PHONE_DIGIT_COUNT, splitWords } from './words';

/** The stemmer's patterns take quadratic time in the length of a word. */
const MAX_WORD_LENGTH = 32;

/** Irregular forms and British spellings, which the stemmer does not relate. */
const BASE_FORMS = new Map(
  `bought:buy sold:sell paid:pay spent:spend sent:send built:build chose:choose chosen:choose met:meet held:hold
  wrote:write written:write broke:break broken:break began:begin grew:grow taught:teach brought:bring spoke:speak
  children:child colour:color colours:color centre:center licence:license programme:program`
    .split(/\s+/)
    .map((pair) => pair.split(':') as [string, string]),
);

/** Their stems are words with another meaning. */
const UNSTEMMED_WORDS = new Set(['parking', 'evening', 'university', 'takings', 'living']);

function computeStem(word: string): string {
  // A phone number is the same with or without its area code.
  if (/^\d{9,15}(?<!0000)$/.test(word)) return word.slice(-MIN_PHONE_DIGIT_COUNT);
  if (VALUE_BY_NUMBER_WORD.has(word)) return String(VALUE_BY_NUMBER_WORD.get(word));
  const unstemmedWord = [word, word.replace(/s$/, '')].find((form) => UNSTEMMED_WORDS.has(form));
  if (unstemmedWord) return unstemmedWord;
  return stemmer(BASE_FORMS.get(word) ?? word.replace(/(?<=\w{4})is(?=e[ds]?$|ing$|ations?$)/, 'iz'));
}

/** `word` must be folded. "three gardens" and "3 garden" have the same stems. */
export const getWordStem = memoizeByText((word) => computeStem(word.slice(0, MAX_WORD_LENGTH)));

/** "maya's" gives "maya", "don't" gives "not" and "l'ecole" gives "ecole". */
export function removeClitic(word: string): string {
  if (!word.includes("'")) return word;
  return word.endsWith("n't") ? 'not' : word.replace(/'(?:s|re|ve|ll|d|m)$|^[a-z]{1,2}'(?=.{3})|'/, '');
}

export function isFunctionWord(word: string): boolean {
  const baseWord = removeClitic(word);
  return FUNCTION_WORDS.has(baseWord) || (baseWord.length < 4 && /^(?:[a-z]?|u[hm]|[hm]+m)$/.test(baseWord));
}

/** The stems of `text` in order, without function words. The Assistant's stored index depends on this result. */
export function splitStems(text: string): string[] {
  const stems: string[] = [];
  for (const word of splitWords(text)) if (!isFunctionWord(word)) stems.push(getWordStem(removeClitic(word)));
  return stems;
}
