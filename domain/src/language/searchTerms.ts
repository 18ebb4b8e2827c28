import { foldText } from './folding';
import {
  isUnspacedText,
  joinCompounds,
  MIN_PHONE_DIGIT_COUNT,
  splitCharacters,
  splitRun,
  UNSPACED_RUN_SOURCE,
  WORD_SOURCE,
} from './words';

const MAX_TERM_LENGTH = 32;
const MAX_QUERY_TERM_COUNT = 24;
/** `00`, a country code and a trunk prefix. */
const MAX_PHONE_PREFIX_LENGTH = 6;

/** One or two characters separate the groups of a number. */
const FIRST_GROUP_SEPARATOR = String.raw`[ .,()\u00a0\u202f]`;
const SECOND_GROUP_SEPARATOR = String.raw`[ (\u00a0-]?(?=\d)`;
const GROUP_BOUNDARY_PATTERN = new RegExp(
  String.raw`\d${FIRST_GROUP_SEPARATOR}${SECOND_GROUP_SEPARATOR}`,
  'g',
);
/** What separates the parts of a compound, but not of a contraction: "we'll" is not "well". */
const JOINER_SOURCE = String.raw`[\u2010\u2011-]|['’](?!(?:ll|re|ve|d|m)\b)|${FIRST_GROUP_SEPARATOR}(?<=\d.)${SECOND_GROUP_SEPARATOR}`;
const JOINER_PATTERN = new RegExp(JOINER_SOURCE, 'g');
const PART_PATTERN = new RegExp(`${UNSPACED_RUN_SOURCE}|${WORD_SOURCE}`, 'gu');
const COMPOUND_PATTERN = new RegExp(
  `${UNSPACED_RUN_SOURCE}|${WORD_SOURCE}(?:(?:${JOINER_SOURCE})${WORD_SOURCE}){0,15}`,
  'gu',
);
/** A word whose only term is its lower case, as for most. */
const PLAIN_TERM_PATTERN = new RegExp(`^[a-z][a-z0-9]{0,${MAX_TERM_LENGTH - 1}}$`, 'i');
const LONG_NUMBER_PATTERN = new RegExp(String.raw`^(?:\d\D{0,2}){${MIN_PHONE_DIGIT_COUNT}}`);

interface Token {
  text: string;
  startIndex: number;
}

/** Folded and without the separators of compounds, so that each term that finds `text` is a substring. */
export function toSearchText(text: string): string {
  return foldText(text).replace(JOINER_PATTERN, '');
}

export function toTerm(tokenText: string): string {
  if (PLAIN_TERM_PATTERN.test(tokenText)) return tokenText.toLowerCase();
  return toSearchText(tokenText).slice(0, MAX_TERM_LENGTH);
}

/** Each character with its successor, then the last one alone. */
function tokenizeUnspacedRun(run: string, runIndex: number): Token[] {
  let startIndex = runIndex;
  return splitCharacters(run).map((character, index, characters) => {
    const token = { text: character + (characters[index + 1] ?? ''), startIndex };
    startIndex += character.length;
    return token;
  });
}

/** Each part alone and with the parts after it; a long number also without its possible dialling prefix. */
function tokenizeCompound(compound: string, compoundIndex = 0): Token[] {
  if (isUnspacedText(compound)) return tokenizeUnspacedRun(compound, compoundIndex);
  const tokens: Token[] = [];
  const addToken = (index: number, endIndex?: number) =>
    tokens.push({ text: compound.slice(index, endIndex), startIndex: compoundIndex + index });
  let endIndex = 0;
  for (const part of compound.match(PART_PATTERN) ?? []) {
    const index = compound.indexOf(part, endIndex);
    endIndex = index + part.length;
    addToken(index, endIndex);
    if (endIndex < compound.length) addToken(index);
    if (!/^(?:0|\d{5})/.test(part) || !LONG_NUMBER_PATTERN.test(compound.slice(index))) continue;
    for (let offset = 1; offset < part.length && offset <= MAX_PHONE_PREFIX_LENGTH; offset++)
      addToken(index + offset);
  }
  return tokens;
}

/** Overlapping tokens, ordered by `startIndex`. */
export function tokenizeText(text: string): Token[] {
  const tokens: Token[] = [];
  let endIndex = 0;
  for (const compound of text.match(COMPOUND_PATTERN) ?? []) {
    const startIndex = text.indexOf(compound, endIndex);
    endIndex = startIndex + compound.length;
    if (PLAIN_TERM_PATTERN.test(compound)) tokens.push({ text: compound, startIndex });
    else for (const token of tokenizeCompound(compound, startIndex)) tokens.push(token);
  }
  return tokens;
}

/** Pieces that together have the terms of `text`, so that an index can tokenize each distinct piece once. */
export function splitAtSpaces(text: string): string[] {
  return text.replace(GROUP_BOUNDARY_PATTERN, (boundary) => boundary.replaceAll(' ', '\u00a0')).split(' ');
}

/** The terms under which an index lists `text`, in order and with repetitions. */
export function extractTerms(text: string): string[] {
  if (PLAIN_TERM_PATTERN.test(text)) return [text.toLowerCase()];
  const terms: string[] = [];
  for (const compound of text.match(COMPOUND_PATTERN) ?? []) {
    if (PLAIN_TERM_PATTERN.test(compound)) terms.push(compound.toLowerCase());
    else for (const token of tokenizeCompound(compound)) terms.push(toTerm(token.text));
  }
  return terms.filter(Boolean);
}

/** The prefixes that a document must all contain. */
export function parseSearchQuery(query: string): string[] {
  const words = (joinCompounds(query).match(PART_PATTERN) ?? []).flatMap(splitRun);
  return [...new Set(words.map(toTerm))].filter(Boolean).slice(0, MAX_QUERY_TERM_COUNT);
}
