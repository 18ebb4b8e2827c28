import { EXPONENT_BY_SCALE_WORD } from '@cuemark/domain';
import Decimal from 'decimal.js';

interface ParsedNumber {
  value: Decimal;
  /** Index of the first token after the number. */
  endIndex: number;
}

const SMALL_WORDS = `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS_WORDS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const NUMBER_TOKEN = `\\d{1,15}(?:\\.\\d{1,4})?|${[...SMALL_WORDS, ...TENS_WORDS].join('|')}`;
const SCALE_TOKEN = ['hundred', ...EXPONENT_BY_SCALE_WORD.keys()].join('|');
const NUMBER_RUN_PATTERN = new RegExp(
  `\\b(?:${NUMBER_TOKEN})\\b(?: (?:and |point )?(?:${NUMBER_TOKEN}|${SCALE_TOKEN})\\b)*`,
  'g',
);

const REWRITES: [RegExp, string][] = [
  [/(\d)(?:,(?=\d{3}\b)|,? (?=000\b))/g, '$1'],
  [/(\d)([km])\b/g, '$1 $2'],
  [/([a-z\d])-(?=[a-z])/g, '$1 '],
  [/\bmil\b/g, 'million'],
  [/\bhalf a million\b/g, '500000'],
  [/\bthree quarters of a million\b/g, '750000'],
  [/\b(?:a )?quarter (?:of a )?million\b/g, '250000'],
  [/\ba (?=hundred|thousand|million)/g, 'one '],
  [/ million and a half\b/g, ' point five million'],
  [/ and a half (?=thousand|grand|million)/g, ' point five '],
];

function getDigit(token = ''): number | null {
  const digit = /^\d$/.test(token) ? Number(token) : SMALL_WORDS.indexOf(token);
  return digit >= 0 && digit < 10 ? digit : null;
}

/** A numeral, or words below one hundred, with an optional "point five". */
function parseSimpleNumber(tokens: string[], startIndex: number): ParsedNumber | null {
  const token = tokens[startIndex] ?? '';
  let endIndex = startIndex + 1;
  let numeral = SMALL_WORDS.includes(token) ? String(SMALL_WORDS.indexOf(token)) : token;
  if (TENS_WORDS.includes(token)) {
    const digit = getDigit(tokens[endIndex]);
    if (digit) endIndex++;
    numeral = `${TENS_WORDS.indexOf(token) + 2}${digit ?? 0}`;
  }
  if (!/^\d/.test(numeral)) return null;
  if (tokens[endIndex] === 'point' && getDigit(tokens[endIndex + 1]) !== null && !numeral.includes('.')) {
    numeral += '.';
    while (getDigit(tokens[++endIndex]) !== null) numeral += getDigit(tokens[endIndex]);
  }
  return { value: new Decimal(numeral), endIndex };
}

const skipConjunction = (tokens: string[], index: number) => (tokens[index] === 'and' ? index + 1 : index);

/** "four hundred and fifty", or its short form "four fifty". */
function parseHundreds(tokens: string[], startIndex: number): ParsedNumber | null {
  const head = parseSimpleNumber(tokens, startIndex);
  if (!head) return null;
  const isExplicit = tokens[head.endIndex] === 'hundred';
  const hundreds = { value: head.value.times(100), endIndex: head.endIndex + 1 };
  const tail = parseSimpleNumber(
    tokens,
    isExplicit ? skipConjunction(tokens, hundreds.endIndex) : head.endIndex,
  );
  // In "three hundred and four hundred", the tail starts another number.
  const isTailValid = tail && tail.value.lt(100) && tokens[tail.endIndex] !== 'hundred';
  if (isTailValid && (isExplicit || (head.value.lt(20) && tail.value.gte(10)))) {
    return { value: hundreds.value.plus(tail.value), endIndex: tail.endIndex };
  }
  return isExplicit ? hundreds : head;
}

/** Scales must descend: in "fifty thousand and sixty thousand" the second part is another number. */
function parseScaledNumber(
  tokens: string[],
  startIndex: number,
  maxExponent = Infinity,
): ParsedNumber | null {
  const head = parseHundreds(tokens, startIndex);
  const exponent = head && EXPONENT_BY_SCALE_WORD.get(tokens[head.endIndex] ?? '');
  if (!head || !exponent) return head?.value.lt(10 ** maxExponent) ? head : null;
  if (exponent >= maxExponent) return null;
  const value = head.value.times(10 ** exponent);
  const tail = parseScaledNumber(tokens, skipConjunction(tokens, head.endIndex + 1), exponent);
  return tail
    ? { value: value.plus(tail.value), endIndex: tail.endIndex }
    : { value, endIndex: head.endIndex + 1 };
}

function convertNumberRun(run: string): string {
  const tokens = run.split(' ');
  const parts = [];
  for (let index = 0; index < tokens.length;) {
    const number = parseScaledNumber(tokens, index);
    parts.push(number ? number.value.toFixed() : tokens[index]);
    index = number ? number.endIndex : index + 1;
  }
  return parts.join(' ');
}

/** Rewrites "four hundred thousand", "400 thousand", "400k" and "400,000" in lower-case `text` as `400000`. */
export function convertSpokenNumbers(text: string): string {
  return REWRITES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  ).replace(NUMBER_RUN_PATTERN, convertNumberRun);
}
