import { getNationalNumber } from './contactDetails';
import { foldText } from './folding';

/** Scripts written without spaces: Thai, Lao, Myanmar, Khmer, kana and Han. */
const UNSPACED_RANGES = String.raw`\u0e01-\u0eff\u1000-\u109f\u1780-\u17d3\u3005\u3041-\u30fa\u30fc-\u30ff\u3400-\u9fff\uf900-\ufaff\uff66-\uff9f\u{20000}-\u{323af}`;
export const UNSPACED_RUN_SOURCE = `[${UNSPACED_RANGES}]+`;
/** Anything but punctuation, symbols, spaces, controls and the unspaced scripts. */
export const WORD_SOURCE = String.raw`[^\p{P}\p{S}\p{Z}\p{C}\ufe0f${UNSPACED_RANGES}]+`;

const UNSPACED_START_PATTERN = new RegExp(`^[${UNSPACED_RANGES}]`, 'u');
const CHARACTER_PATTERN = /.[\p{M}\uff9e\uff9f]*/gu;
/** A word of folded text, or a whole run of an unspaced script. */
export const RUN_SOURCE = `${UNSPACED_RUN_SOURCE}|${WORD_SOURCE}(?:'${WORD_SOURCE})?`;
const RUN_PATTERN = new RegExp(RUN_SOURCE, 'gu');
const WRITTEN_RUN_PATTERN = new RegExp(`${UNSPACED_RUN_SOURCE}|${WORD_SOURCE}`, 'gu');
const WRITTEN_WORD_PATTERN = new RegExp(`[${UNSPACED_RANGES}]|${WORD_SOURCE}(?:['’&-]${WORD_SOURCE})*`, 'gu');
/** Gives the same runs for ASCII text, without the Unicode classes, which are slow. */
const ASCII_RUN_PATTERN = /[a-z\d]+(?:'[a-z\d]+)?/g;

export const MIN_PHONE_DIGIT_COUNT = 7;
const MAX_PHONE_DIGIT_COUNT = 15;
const DIGIT_GROUPS_PATTERN = /[+(]{0,2}\d+(?:[,.'’\u00a0\u202f\u2010\u2011 ()-]{1,2}\d+){0,7}/g;
const THOUSANDS_SEPARATOR_PATTERN = /[,'’\u00a0\u202f](?=\d{3}(?!\d)|\d\d,\d)|[ .](?=000(?!\d))/g;
const PHONE_START_PATTERN = /^\(?(?:\+|0|1?[ (-]{0,2}\d{3}\b|1\d{10}$)/;
/** A list of figures, a range such as `900-1200`, or a date. */
const NON_PHONE_PATTERN = /,|^[1-9]\d*0.\d+0$|^\d\d\D\d\d\D\d{4}$/;
const WORD_JOINER_PATTERN =
  /[-\u2010\u2011](?:(?<=(?:^|[\s("“])(?:[a-z]|co|re|wi).)(?=[a-z]{2})|(?<=\b(?:to|on|off).)(?=morrow|day|night|site|line))|['’](?<=(?:^|[\s("“-])[od].)(?=[a-z]{3})/gi;

export const isUnspacedText = (text: string) => UNSPACED_START_PATTERN.test(text);

export const splitCharacters = (run: string): string[] => run.match(CHARACTER_PATTERN) ?? [];

/** An unspaced run gives each character with its successor, which approximates its words without a dictionary. */
export function splitRun(run: string): string[] {
  const characters = isUnspacedText(run) ? splitCharacters(run) : [];
  return characters.length > 2 ? characters.slice(1).map((next, index) => characters[index] + next) : [run];
}

function joinDigitGroups(groups: string): string {
  const digitCount = groups.replace(/\D/g, '').length;
  // An international number also counts while it is incomplete.
  const isPhone =
    (digitCount >= MIN_PHONE_DIGIT_COUNT || /^\+\d{1,3}[ (-]+\d\d/.test(groups)) &&
    digitCount <= MAX_PHONE_DIGIT_COUNT &&
    PHONE_START_PATTERN.test(groups) &&
    !NON_PHONE_PATTERN.test(groups);
  return (isPhone && getNationalNumber(groups)) || groups.replace(THOUSANDS_SEPARATOR_PATTERN, '');
}

/** Spells as one word what people write with or without separators: `300,000`, `555-0134`, `e-mail`, `O'Brien`. */
export function joinCompounds(text: string): string {
  return text.replace(WORD_JOINER_PATTERN, '').replace(DIGIT_GROUPS_PATTERN, joinDigitGroups);
}

/** The folded words of `text` in order. A contraction or a possessive stays one word. */
export function splitWords(text: string): string[] {
  const foldedText = joinCompounds(foldText(text));
  return /[^ -~]/.test(foldedText)
    ? (foldedText.match(RUN_PATTERN) ?? []).flatMap(splitRun)
    : (foldedText.match(ASCII_RUN_PATTERN) ?? []);
}

/** `text` as written, divided at every space, symbol and punctuation mark. */
export const splitWrittenRuns = (text: string): string[] => text.match(WRITTEN_RUN_PATTERN) ?? [];

export interface WordLocation {
  text: string;
  startIndex: number;
  endIndex: number;
}

/** The words of `text` as written, without a possessive ending. Each character of an unspaced script is one. */
export function locateWords(text: string): WordLocation[] {
  return Array.from(text.matchAll(WRITTEN_WORD_PATTERN), ({ 0: match, index }) => {
    const word = match.replace(/['’]s$/, '');
    return { text: word, startIndex: index, endIndex: index + word.length };
  });
}
