import { normalizeText } from './text';

const MAX_TERM_LENGTH = 32;
const MAX_QUERY_TERM_COUNT = 24;

/** Scripts written without spaces: Thai, Lao, Myanmar, Khmer, kana and Han. */
const UNSPACED_RANGES =
  '\\u0e01-\\u0eff\\u1000-\\u109f\\u1780-\\u17d3\\u3005\\u3041-\\u30fa\\u30fc-\\u30ff\\u3400-\\u9fff\\uf900-\\ufaff\\u{20000}-\\u{323af}';
const UNSPACED_START_PATTERN = new RegExp(`^[${UNSPACED_RANGES}]`, 'u');
/** A run of an unspaced script, or a word: anything but punctuation, symbols, spaces and controls. */
const RUN_PATTERN = new RegExp(
  `[${UNSPACED_RANGES}]+|[^\\p{P}\\p{S}\\p{Z}\\p{C}\\ufe0f${UNSPACED_RANGES}]+`,
  'gu',
);
/** A word that folding would leave unchanged, as most are. */
const PLAIN_TERM_PATTERN = new RegExp(`^[a-z0-9]{1,${MAX_TERM_LENGTH}}$`);
/** Text without a match is printable ASCII with single spaces, which needs no Unicode normalization. */
const SLOW_FOLD_PATTERN = /[^ -~]| {2}/;
const CHARACTER_PATTERN = /.\p{M}*/gu;

/** Letters that Unicode does not decompose but that people type without their mark. */
const LETTER_FOLDS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
const FOLDED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_FOLDS).join('')}]`, 'g');

interface Token {
  text: string;
  startIndex: number;
}

export function foldText(text: string): string {
  if (!SLOW_FOLD_PATTERN.test(text)) return text.toLowerCase().trim();
  return normalizeText(text).replace(FOLDED_LETTER_PATTERN, (letter) => LETTER_FOLDS[letter] ?? letter);
}

export function toTerm(tokenText: string): string {
  return foldText(tokenText).slice(0, MAX_TERM_LENGTH);
}

/** A word is one token. An unspaced run gives each character with its successor, then the last one alone. */
function splitRun(run: string, runIndex = 0): Token[] {
  if (!UNSPACED_START_PATTERN.test(run)) return [{ text: run, startIndex: runIndex }];
  let startIndex = runIndex;
  return (run.match(CHARACTER_PATTERN) ?? []).map((character, index, characters) => {
    const token = { text: character + (characters[index + 1] ?? ''), startIndex };
    startIndex += character.length;
    return token;
  });
}

export function tokenizeText(text: string): Token[] {
  return [...text.matchAll(RUN_PATTERN)].flatMap((match) => splitRun(match[0], match.index));
}

/** The terms of `text` in order, with repetitions. */
export function extractTerms(text: string): string[] {
  if (PLAIN_TERM_PATTERN.test(text)) return [text];
  const terms: string[] = [];
  for (const run of text.match(RUN_PATTERN) ?? []) {
    if (PLAIN_TERM_PATTERN.test(run)) terms.push(run);
    else for (const token of splitRun(run)) terms.push(toTerm(token.text));
  }
  return terms.filter(Boolean);
}

/** The prefixes that a document must all contain. */
export function parseSearchQuery(query: string): string[] {
  const tokens = (query.match(RUN_PATTERN) ?? []).flatMap((run) => {
    const runTokens = splitRun(run);
    // The last pair already contains the last character.
    return runTokens.length > 1 ? runTokens.slice(0, -1) : runTokens;
  });
  return [...new Set(tokens.map((token) => toTerm(token.text)))]
    .filter(Boolean)
    .slice(0, MAX_QUERY_TERM_COUNT);
}
