import { EXPONENT_BY_SCALE_WORD, ORDINAL_WORD_SOURCE, VALUE_BY_NUMBER_WORD } from './numberWords';
import { type DecimalSeparator, parseDecimal } from './typedDecimal';

export interface NumberMention {
  /** Has at most 15 significant digits, so `String(value)` is its exact decimal. */
  value: number;
  /** What the first figure is multiplied by: 1,000 in "400k" and "400,000", 100,000 in "four hundred thousand". */
  multiplier: number;
  startIndex: number;
  endIndex: number;
}

/** `endIndex` is the index of the first token after the number. */
type ParsedNumber = Omit<NumberMention, 'startIndex'>;
/** A figure's value, or a lower-case word. */
type NumberToken = number | string | undefined;

const SIGNIFICANT_DIGIT_COUNT = 15;
const MAX_ORDINAL_LENGTH = 10;
const HAN_DIGITS = '零一二三四五六七八九';
const HAN_UNITS: Record<string, number> = { 十: 10, 百: 100, 千: 1e3, 万: 1e4, 萬: 1e4, 亿: 1e8, 億: 1e8 };
const FRACTIONS: Record<string, number> = { half: 0.5, quarter: 0.25, 'three quarters': 0.75 };

// A recogniser can put a space after the comma of "400, 000".
const NUMERAL = String.raw`\d+(?:[.,'’\u00a0\u202f]\d+){0,5}(?:(?: \d{3})?(?:, 000| [05]00)\b(?![ -]\d{4})(?:[.,]\d+)?)?`;
const FIGURE_WORD = [...VALUE_BY_NUMBER_WORD.keys()].join('|');
const SCALE_WORD = ['hundred', ...EXPONENT_BY_SCALE_WORD.keys()].join('|');
const LARGE_SCALE_WORD = 'hundred|thousand|grand|lakh|crore|mil|million|billion';
const FRACTION = `(?:a )?(?:half|quarter|three quarters)(?: of)?(?: a)?(?= mil| billion)`;
const HEAD = String.raw`${NUMERAL}|(?:${FRACTION}|${FIGURE_WORD}|a(?= (?:${LARGE_SCALE_WORD})\b))\b`;
const TAIL = String.raw`${HEAD}|(?:${SCALE_WORD}|and a half|and|point)\b`;
const HAN_NUMBER = String.raw`(?:\d[\d,.]{0,20} ?(?=[十百千万萬亿億])|[〇两兩${HAN_DIGITS}十])(?:\d{1,4}|[〇两兩${HAN_DIGITS}十百千万萬亿億]){0,20}`;
const RUN_PATTERN = new RegExp(
  String.raw`(${HAN_NUMBER})|\b(?:${HEAD})(?:(?: |-(?=[a-z])|(?<=\d)(?=[a-z]))(?:${TAIL})){0,30}`,
  'gi',
);
/** From the last character of a cardinal: `3rd`, `twenty-first`. */
const ORDINAL_END_PATTERN = new RegExp(String.raw`^(?:\d(?:st|nd|rd|th)|y[ -]${ORDINAL_WORD_SOURCE})\b`, 'i');
const TOKEN_PATTERN = new RegExp(TAIL, 'gi');

const roundFigure = (value: number) => Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));
const isFigure = (token: NumberToken, minimum: number, limit: number): token is number =>
  typeof token === 'number' && token >= minimum && token < limit;

/** A numeral, or words below one hundred, with an optional "point five" or "and a half". */
function parseFigure(tokens: readonly NumberToken[], startIndex: number): ParsedNumber | null {
  let value = tokens[startIndex];
  if (typeof value !== 'number') return null;
  let endIndex = startIndex + 1;
  const unit = tokens[endIndex];
  if (value >= 20 && value < 100 && value % 10 === 0 && isFigure(unit, 1, 10)) {
    value += unit;
    endIndex++;
  }
  if (tokens[endIndex] === 'and a half') return { value: value + 0.5, multiplier: 1, endIndex: endIndex + 1 };
  if (tokens[endIndex] === 'point' && isFigure(tokens[endIndex + 1], 0, 10)) {
    let fraction = '0.';
    while (isFigure(tokens[++endIndex], 0, 10)) fraction += String(tokens[endIndex]);
    value += Number(fraction);
  }
  return { value, multiplier: 1, endIndex };
}

const skipConjunction = (tokens: readonly NumberToken[], index: number) =>
  tokens[index] === 'and' ? index + 1 : index;

/** "four hundred and fifty", or its short form "four fifty". */
function parseHundreds(tokens: readonly NumberToken[], startIndex: number): ParsedNumber | null {
  const head = parseFigure(tokens, startIndex);
  if (!head) return null;
  const isExplicit = tokens[head.endIndex] === 'hundred';
  const hundreds = { value: head.value * 100, multiplier: 100, endIndex: head.endIndex + 1 };
  const tail = parseFigure(tokens, isExplicit ? skipConjunction(tokens, hundreds.endIndex) : head.endIndex);
  // In "three hundred and four hundred" and "two hundred and three fifty", the tail starts another number.
  const nextToken = tail ? tokens[tail.endIndex] : undefined;
  const isTail =
    tail && tail.value < 100 && nextToken !== 'hundred' && !(tail.value < 10 && isFigure(nextToken, 10, 100));
  if (isTail && (isExplicit || (isFigure(head.value, 1, 20) && tail.value >= 10)))
    return { ...hundreds, value: hundreds.value + tail.value, endIndex: tail.endIndex };
  return isExplicit ? hundreds : head;
}

/** Scales must descend: in "fifty thousand and sixty thousand" the second part is another number. */
function parseScaledNumber(
  tokens: readonly NumberToken[],
  startIndex: number,
  limit = Infinity,
): ParsedNumber | null {
  const head = parseHundreds(tokens, startIndex);
  const exponent = head && EXPONENT_BY_SCALE_WORD.get(String(tokens[head.endIndex]));
  if (!head || !exponent) return head && head.value < limit ? head : null;
  const scale = 10 ** exponent;
  if (scale >= limit) return null;
  const number = {
    value: head.value * scale,
    multiplier: head.multiplier * scale,
    endIndex: head.endIndex + 1,
  };
  const tail =
    tokens[number.endIndex] === 'and a half'
      ? { value: scale / 2, endIndex: number.endIndex + 1 }
      : parseScaledNumber(tokens, skipConjunction(tokens, number.endIndex), scale);
  return tail ? { ...number, value: number.value + tail.value, endIndex: tail.endIndex } : number;
}

/** 四十万, 350万, 3億5000万, and the short form 一万五 for 15,000. */
function parseHanNumber(run: string): Pick<NumberMention, 'value' | 'multiplier'> {
  let [total, section, figure, unit, multiplier] = [0, 0, 0, 1, 1];
  for (const token of run
    .replace(/[两兩]/g, '二')
    .replace(/〇/g, '零')
    .match(/[\d,.]+|\S/g) ?? []) {
    if (!(token in HAN_UNITS)) {
      const digit = HAN_DIGITS.indexOf(token);
      figure = digit < 0 ? Number(token.replaceAll(',', '')) : 10 * figure + digit;
      continue;
    }
    unit = HAN_UNITS[token] ?? 1;
    if (unit < 1e4) section += (figure || 1) * unit;
    else [total, section, multiplier] = [total + (section + figure) * unit, 0, Math.max(multiplier, unit)];
    figure = 0;
  }
  const isShortForm = /[百千万萬亿億][一二三四五六七八九]$/.test(run);
  return { value: total + section + (isShortForm ? (figure * unit) / 10 : figure), multiplier };
}

function parseToken(word: string, decimalSeparator: DecimalSeparator | null): NumberToken {
  if (/^\d+$/.test(word)) return Number(word);
  if (word === 'a') return 1;
  if (!/^\d/.test(word))
    return VALUE_BY_NUMBER_WORD.get(word) ?? FRACTIONS[word.replace(/^a | of| a$/g, '')] ?? word;
  const result = parseDecimal(word.replace(', ', ','), decimalSeparator);
  return result.kind === 'parsed' ? Number(result.value) : undefined;
}

function parseRun(run: string, runIndex: number, decimalSeparator: DecimalSeparator | null): NumberMention[] {
  const matches = [...run.toLowerCase().matchAll(TOKEN_PATTERN)];
  const tokens: NumberToken[] = [];
  const ranges: [number, number][] = [];
  for (const [position, { 0: word, index }] of matches.entries()) {
    const nextWord = matches[position + 1]?.[0] ?? '';
    // "1.250" is ambiguous and "1.250 million" is not.
    tokens.push(parseToken(word, decimalSeparator ?? (EXPONENT_BY_SCALE_WORD.has(nextWord) ? '.' : null)));
    ranges[tokens.length - 1] = [runIndex + index, runIndex + index + word.length];
    // Only words combine as "four fifty" does.
    if (/\d/.test(word) && /\d/.test(nextWord)) tokens.push(undefined);
  }
  const mentions: NumberMention[] = [];
  for (let index = 0; index < tokens.length;) {
    const number = parseScaledNumber(tokens, index);
    if (number)
      mentions.push({
        ...number,
        startIndex: ranges[index]?.[0] ?? 0,
        endIndex: ranges[number.endIndex - 1]?.[1] ?? 0,
      });
    index = number?.endIndex ?? index + 1;
  }
  return mentions;
}

/**
 * The cardinal numbers of `text`, written as numerals, English words or Han characters. A numeral that has two
 * readings (`1.250` without a `decimalSeparator`) or that is part of a word (`3rd`) is left out.
 */
export function findNumbers(text: string, decimalSeparator: DecimalSeparator | null = null): NumberMention[] {
  return [...text.matchAll(RUN_PATTERN)]
    .flatMap(({ 0: run, 1: hanNumber, index }) =>
      hanNumber
        ? { ...parseHanNumber(run), startIndex: index, endIndex: index + run.length }
        : parseRun(run, index, decimalSeparator),
    )
    .filter(
      ({ value, endIndex }) =>
        value < 10 ** SIGNIFICANT_DIGIT_COUNT &&
        !ORDINAL_END_PATTERN.test(text.slice(endIndex - 1, endIndex + MAX_ORDINAL_LENGTH)),
    )
    .map(({ value, multiplier, ...range }) => ({
      ...range,
      value: roundFigure(value),
      multiplier:
        multiplier === 1 && value >= 1e4 && value % 1e3 === 0 ? (value < 1e6 ? 1e3 : 1e6) : multiplier,
    }));
}

/**
 * Rewrites "four hundred thousand", "400k", "400,000" and "四十万" as `400000`. A lone "one" or Han character
 * stays, because it is more often a pronoun or part of a word, and so do plain digits.
 */
export function convertSpokenNumbers(text: string): string {
  let result = '';
  let copiedLength = 0;
  for (const { value, startIndex, endIndex } of findNumbers(text)) {
    if (/^(?:one|\d+|.)$/i.test(text.slice(startIndex, endIndex))) continue;
    result += text.slice(copiedLength, startIndex) + String(value);
    copiedLength = endIndex;
  }
  return result + text.slice(copiedLength);
}

/** `first` with the scale that it leaves to `second`, as in "three to four hundred thousand", "3-400k" and "800-1.2m". */
export function inheritScale(first: NumberMention, { value, multiplier }: NumberMention): number {
  if (first.multiplier >= 1e3 || multiplier === 1) return first.value;
  // Han numbers are grouped by four digits.
  const smallerScales = [1e4, 1e8].includes(multiplier)
    ? [1e4]
    : [1e6, 1e3].filter((scale) => scale < multiplier);
  const scales = [first.value < 10 ? 100 * multiplier : multiplier, multiplier, ...smallerScales];
  return roundFigure(first.value * (scales.find((scale) => first.value * scale <= value) ?? 1));
}
