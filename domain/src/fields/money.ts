import Decimal from 'decimal.js';
import {
  type DecimalSeparator,
  findAmounts,
  formatDecimal,
  getAmountBounds,
  parseDecimal,
  type ParseResult,
} from '../language';

interface Currency {
  code: string;
  name: string;
  symbol: string;
}

export const CURRENCIES: readonly Currency[] = [
  { code: 'USD', name: 'US dollar', symbol: '$' },
  { code: 'EUR', name: 'Euro', symbol: '€' },
  { code: 'GBP', name: 'British pound', symbol: '£' },
  { code: 'AUD', name: 'Australian dollar', symbol: '$' },
  { code: 'BRL', name: 'Brazilian real', symbol: 'R$' },
  { code: 'CAD', name: 'Canadian dollar', symbol: '$' },
  { code: 'CNY', name: 'Chinese yuan', symbol: '¥' },
  { code: 'CZK', name: 'Czech koruna', symbol: 'Kč' },
  { code: 'DKK', name: 'Danish krone', symbol: 'kr' },
  { code: 'HKD', name: 'Hong Kong dollar', symbol: '$' },
  { code: 'INR', name: 'Indian rupee', symbol: '₹' },
  { code: 'IDR', name: 'Indonesian rupiah', symbol: 'Rp' },
  { code: 'JPY', name: 'Japanese yen', symbol: '¥' },
  { code: 'MXN', name: 'Mexican peso', symbol: '$' },
  { code: 'NZD', name: 'New Zealand dollar', symbol: '$' },
  { code: 'NGN', name: 'Nigerian naira', symbol: '₦' },
  { code: 'NOK', name: 'Norwegian krone', symbol: 'kr' },
  { code: 'PLN', name: 'Polish złoty', symbol: 'zł' },
  { code: 'SGD', name: 'Singapore dollar', symbol: '$' },
  { code: 'ZAR', name: 'South African rand', symbol: 'R' },
  { code: 'KRW', name: 'South Korean won', symbol: '₩' },
  { code: 'SEK', name: 'Swedish krona', symbol: 'kr' },
  { code: 'CHF', name: 'Swiss franc', symbol: 'CHF' },
  { code: 'TRY', name: 'Turkish lira', symbol: '₺' },
  { code: 'AED', name: 'UAE dirham', symbol: 'AED' },
];

const MAX_RANGE_LENGTH = 60;
const CURRENCY_MARKERS = new Set(
  CURRENCIES.flatMap(({ code, symbol }) => [code.toLowerCase(), symbol.toLowerCase()]),
);

function getCurrencySymbol(currency: string): string {
  return CURRENCIES.find(({ code }) => code === currency)?.symbol ?? currency;
}

/** Removes the symbol or code of `currency`. An amount in another currency is refused, not converted. */
function removeCurrency(text: string, currency: string): ParseResult<string> {
  const symbol = getCurrencySymbol(currency);
  // The third form is a country prefix, as in `US$`.
  const ownMarkers = [currency, symbol, currency.slice(0, 2) + symbol].map((marker) => marker.toLowerCase());
  let foreignMarker: string | undefined;
  const value = text.normalize('NFKC').replace(/[\p{L}\p{Sc}]+/gu, (token) => {
    if (ownMarkers.includes(token.toLowerCase())) return '';
    if (CURRENCY_MARKERS.has(token.toLowerCase())) foreignMarker = token;
    return token;
  });
  return foreignMarker
    ? { kind: 'invalid', message: `This amount is in ${foreignMarker}, but the workspace uses ${currency}.` }
    : { kind: 'parsed', value };
}

/** Like `parseDecimal`, with an optional symbol or code. */
export function parseMoney(
  text: string,
  currency: string,
  decimalSeparator: DecimalSeparator | null = null,
): ParseResult<string> {
  const amountText = removeCurrency(text, currency);
  const result = amountText.kind === 'parsed' ? parseDecimal(amountText.value, decimalSeparator) : amountText;
  return result.kind === 'parsed' && result.value.startsWith('-')
    ? { kind: 'invalid', message: "An amount can't be negative." }
    : result;
}

/** Parses `300-400k`, `up to $400,000` or `350k+`. A single amount is the maximum. */
export function parseMoneyRange(
  text: string,
  currency: string,
  decimalSeparator: DecimalSeparator | null = null,
): ParseResult<{ minimum: string | null; maximum: string | null }> {
  const singleAmount = parseMoney(text, currency, decimalSeparator);
  if (singleAmount.kind === 'parsed')
    return { kind: 'parsed', value: { minimum: null, maximum: singleAmount.value } };
  const amountText = removeCurrency(text, currency);
  if (amountText.kind !== 'parsed' || text.length > MAX_RANGE_LENGTH) return singleAmount;
  const rangeText = amountText.value
    .replace(/\s+/g, ' ')
    .replace(/(?<=\d) (?=\d{3}\b)/g, '\u00a0')
    .trim();
  const [amount, otherAmount] = findAmounts(rangeText, decimalSeparator);
  if (amount?.startIndex === 0 && amount.endIndex === rangeText.length)
    return { kind: 'parsed', value: getAmountBounds(amount) };
  for (const numeral of rangeText.match(/\d[\d.,]*\d/g) ?? []) {
    const result = parseDecimal(numeral, decimalSeparator);
    if (result.kind === 'ambiguous') return result;
  }
  return otherAmount
    ? { kind: 'invalid', message: 'Write a range from low to high, such as 300-400k.' }
    : singleAmount;
}

/** `$350,000` or `$19.90`. */
export function formatMoney(amount: string, currency: string): string {
  const value = new Decimal(amount);
  const symbol = getCurrencySymbol(currency);
  const digits = formatDecimal(value.toFixed(value.isInteger() ? 0 : Math.max(2, value.decimalPlaces())));
  return /\p{L}$/u.test(symbol) ? `${symbol}\u00a0${digits}` : symbol + digits;
}
