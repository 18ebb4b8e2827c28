import { findNumbers, isFunctionWord, ORDINAL_WORD_SOURCE, VALUE_BY_NUMBER_WORD } from '@cuemark/domain';

const ORDINAL_PATTERN = new RegExp(String.raw`\b${ORDINAL_WORD_SOURCE}\b`, 'gi');
const IRREGULAR_ORDINALS: Record<string, string> = {
  first: 'one',
  second: 'two',
  third: 'three',
  fifth: 'five',
  eighth: 'eight',
  ninth: 'nine',
  twelfth: 'twelve',
};
/** Times and calendar dates are derived ("half eleven", "tomorrow"), and a code such as `S2` is a name. */
const DERIVED_FIGURE_PATTERN =
  /\b\d{4}-\d\d-\d\d\b|\b\d\d?:\d\d\b|\b\d\d?\.\d\d(?= ?(?:[ap]\.?m\b|Uhr))|\b[A-Za-z]+\d+/g;
/** Speakers omit the scale of "four twenty" (420,000 or 4.20) and the zero of "point one". */
const IMPLIED_SCALES = [1e3, 1e6];
const DIGIT_WORD_SOURCE = [...VALUE_BY_NUMBER_WORD.keys()].slice(0, 10).join('|');
const DIGIT_SEQUENCE_PATTERN = new RegExp(
  String.raw`\b(?:${DIGIT_WORD_SOURCE})(?:[ -](?:${DIGIT_WORD_SOURCE}|oh)\b){1,11}`,
  'gi',
);
const UNIT_PATTERN = /^ ([a-z]+) (?:and )?$|^[块元米点]$/;

const includeImpliedScales = (value: number) => [
  value,
  ...(value < 1e3 ? IMPLIED_SCALES.map((scale) => value * scale) : []),
];

/** "four oh five" is 405, and "four-two" is 42 or the first digits of 420. */
function listDigitSequenceValues(text: string): number[] {
  return (text.toLowerCase().match(DIGIT_SEQUENCE_PATTERN) ?? []).flatMap((sequence) => {
    const digits = sequence.replace(
      /(\w+)\W?/g,
      (_, word: string) => `${VALUE_BY_NUMBER_WORD.get(word) ?? 0}`,
    );
    return [digits, digits.padEnd(3, '0')].map(Number).flatMap(includeImpliedScales);
  });
}

/** A unit can be the decimal separator: "twelve euros fifty", "one metre eighty", 十二块五. */
function listUnitDecimalValues(text: string): number[] {
  return findNumbers(text).flatMap((integer, index, numbers) => {
    const fraction = numbers[index + 1];
    if (!fraction || fraction.value >= 100) return [];
    const [unit, word] =
      UNIT_PATTERN.exec(text.slice(integer.endIndex, fraction.startIndex).toLowerCase()) ?? [];
    if (!unit || (word && isFunctionWord(word))) return [];
    return (fraction.value < 10 ? [10, 100] : [100]).flatMap((divisor) =>
      includeImpliedScales(integer.value + fraction.value / divisor),
    );
  });
}

function listSpokenValues(text: string): number[] {
  const cardinalText = text
    .replace(/(?<=\d)(?:st|nd|rd|th)\b/g, '')
    .replace(ORDINAL_PATTERN, (word) => {
      const ordinal = word.toLowerCase();
      return IRREGULAR_ORDINALS[ordinal] ?? ordinal.replace(/ieth$/, 'y').replace(/th$/, '');
    })
    .replace(/\b[A-Za-z]+(?=\d)/g, '$& ');
  const values = [...findNumbers(cardinalText, '.'), ...findNumbers(cardinalText, ',')].flatMap(
    ({ value, multiplier, startIndex, endIndex }) => {
      const isShortForm = multiplier === 100 && !/hundred/i.test(cardinalText.slice(startIndex, endIndex));
      return [
        ...includeImpliedScales(value),
        ...(isShortForm ? [value / 100, Math.floor(value / 100), value % 100] : []),
        ...(cardinalText.endsWith('point ', startIndex) ? [Number(`0.${value}`)] : []),
        // "twenty twenty-six"
        ...(value < 100 && cardinalText.endsWith('wenty ', startIndex) ? [2000 + value] : []),
      ];
    },
  );
  return [...values, ...listDigitSequenceValues(text), ...listUnitDecimalValues(text)];
}

/** Each numeral with its possible values: `1.250` has two. Number words are prose ("one of the two"), not figures. */
function listWrittenFigures(text: string): number[][] {
  const figureText = text.replace(DERIVED_FIGURE_PATTERN, '').replace(/(?<=\d)(?:st|nd|rd|th)\b/g, '');
  const valuesByIndex = new Map<number, number[]>();
  for (const { value, startIndex } of [...findNumbers(figureText, '.'), ...findNumbers(figureText, ',')])
    if (/\d/.test(figureText.charAt(startIndex)))
      valuesByIndex.set(startIndex, [...(valuesByIndex.get(startIndex) ?? []), value]);
  return [...valuesByIndex.values()];
}

/** Returns a function that lists the figures of a text whose value `evidence` does not state. */
export function createFigureCheck(evidence: string): (text: string) => number[] {
  const toKey = (value: number) => value.toPrecision(12);
  const spokenKeys = new Set(listSpokenValues(evidence).map(toKey));
  return (text) =>
    listWrittenFigures(text)
      .filter((values) => !values.some((value) => spokenKeys.has(toKey(value))))
      .flatMap((values) => values.slice(0, 1));
}

/**
 * Whether `evidence` states the value of every figure in `text`. Number words are read in English, Chinese and
 * Japanese; in other languages a figure fails only beside a numeral that `text` does not use.
 */
export function areFiguresSupported(text: string, evidence: string, isEnglish: boolean): boolean {
  if (createFigureCheck(evidence)(text).length === 0) return true;
  return !isEnglish && !/\p{sc=Han}/u.test(evidence) && createFigureCheck(text)(evidence).length === 0;
}
