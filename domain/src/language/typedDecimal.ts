import Decimal from 'decimal.js';
import { EXPONENT_BY_SCALE_WORD } from './numberWords';

/** `message` is user-facing. `ambiguous` input has two readings, which a format setting can resolve. */
export type ParseResult<Value> =
  { kind: 'parsed'; value: Value } | { kind: 'invalid' | 'ambiguous'; message: string };

export type DecimalSeparator = '.' | ',';

const MAX_INPUT_LENGTH = 60;
const MAX_INTEGER_DIGIT_COUNT = 15;
const MAX_FRACTION_DIGIT_COUNT = 4;

const NUMBER_PATTERN = /^([-+]?) ?([.,]?\d[\d.,' ]*?)(?:e([-+]?\d{1,2})| ?([a-z]+))?$/;
/** Groups of three digits, or the Indian grouping (`3,50,000`), with one separator throughout. */
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,' ])(?:(?:\d{3}\1)*|(?:\d{2}\1)+)\d{3}$/;

function convertToPlainNotation(digits: string, decimalSeparator: DecimalSeparator): string | null {
  const [integerPart = '', fractionPart = '', ...extraParts] = digits.split(decimalSeparator);
  if (extraParts.length > 0 || !/^\d*$/.test(fractionPart)) return null;
  if (!/^\d*$/.test(integerPart) && !GROUPED_INTEGER_PATTERN.test(integerPart)) return null;
  return `${integerPart.replace(/\D/g, '') || '0'}.${fractionPart || '0'}`;
}

/**
 * Parses `350000`, `350,000.50`, `350.000,50`, `350 000` or `350k` into plain notation. Without a
 * `decimalSeparator`, `1,234` is 1234, as everywhere in the app's English text, and `1.234` is ambiguous.
 */
export function parseDecimal(
  text: string,
  decimalSeparator: DecimalSeparator | null = null,
): ParseResult<string> {
  const invalidResult = { kind: 'invalid', message: 'Enter a number, such as 1250 or 12.5.' } as const;
  const compactText = text.normalize('NFKC').toLowerCase().replace(/−/g, '-').replace(/’/g, "'").trim();
  const match = compactText.length <= MAX_INPUT_LENGTH && NUMBER_PATTERN.exec(compactText);
  if (!match) return invalidResult;

  const [, sign = '', digits = '', exponentText, scaleWord] = match;
  const exponent = scaleWord ? EXPONENT_BY_SCALE_WORD.get(scaleWord) : Number(exponentText ?? 0);
  const pointReading = convertToPlainNotation(digits, '.');
  const commaReading = convertToPlainNotation(digits, ',');
  const reading = decimalSeparator === ',' ? (commaReading ?? pointReading) : (pointReading ?? commaReading);
  if (reading === null || exponent === undefined) return invalidResult;
  if (pointReading && commaReading && !decimalSeparator && exponent === 0 && digits.includes('.')) {
    return {
      kind: 'ambiguous',
      message: `${digits} could mean ${digits.replace('.', '')} or ${digits}0. Write it one of those ways.`,
    };
  }

  const value = new Decimal(`${sign}${reading}e${exponent}`);
  if (value.abs().gte(`1e${MAX_INTEGER_DIGIT_COUNT}`)) {
    return { kind: 'invalid', message: 'This number is too large.' };
  }
  if (value.decimalPlaces() > MAX_FRACTION_DIGIT_COUNT) {
    return { kind: 'invalid', message: `Use at most ${MAX_FRACTION_DIGIT_COUNT} decimal places.` };
  }
  return { kind: 'parsed', value: value.toFixed() };
}

/** Text that `parseDecimal` reads back as `value` under any `decimalSeparator`. */
export function formatDecimalInput(value: string): string {
  return /\.\d{3}$/.test(value) ? `${value}0` : value;
}

/** Groups the integer digits of a plain decimal without converting it to a float. */
export function formatDecimal(value: string): string {
  return value.replace(/\d+/, (integerPart) => integerPart.replace(/\B(?=(\d{3})+$)/g, ','));
}
