import { findNumbers, inheritScale, type NumberMention } from './numbers';
import type { DecimalSeparator } from './typedDecimal';

type AmountRelation = 'exactly' | 'around' | 'under' | 'up_to' | 'over' | 'at_least' | 'between';

/** A quantity with its qualifiers: "under $400k", "three or more", "between 300 and 400 thousand". */
export interface AmountMention {
  /** As written, from `startIndex` to `endIndex`. */
  text: string;
  relation: AmountRelation;
  /** A decimal in plain notation; the upper bound of a range. */
  value: string;
  /** Null unless `relation` is `between`. */
  lowerValue: string | null;
  /** The symbol or word as written, in lower case; null without one. */
  currencyMarker: string | null;
  startIndex: number;
  endIndex: number;
}

type Amount = Omit<AmountMention, 'text'>;

/** Qualifiers are searched for only this near to a number, which keeps the search linear. */
const CONTEXT_LENGTH = 40;

const MORE = '(?:(?:more|more expensive|higher|greater) than|over|above|beyond|(?<=go )past)';
const LESS = '(?:(?:less|fewer|cheaper|lower) than|under|below)';
const APPROXIMATION = String.raw`around|about|roughly|approximately|approx\.?`;
/** Inclusive forms come first, because "no more than" ends with "more than". */
const QUALIFIERS = (
  [
    [
      'up_to',
      String.raw`(?:no|not|nothing) ${MORE}|up to|at most|within|max(?:\.|imum(?: of)?)?`,
      '<=|≤|不超过|最多',
      String.raw`or (?:less|fewer|under|below)|max(?:imum)?|tops|at (?:the )?most`,
      '以[内下]|まで',
    ],
    [
      'at_least',
      String.raw`(?:no|not|nothing) ${LESS}|at least|upwards of|starting (?:at|from)|from|min(?:\.|imum(?: of)?)?`,
      '>=|≥|至少',
      'or (?:more|over|above)|and (?:up|over|above)|upwards|minimum|at least',
      String.raw`\+|以上`,
    ],
    ['under', LESS, '<|不到', '(?!)', '未満'],
    ['over', MORE, '>|超过', '(?!)', '(?!)'],
    ['around', APPROXIMATION, '~|大概|大?[约約]', 'or so|ish', '-ish|左右|前後|[ぐく]らい'],
  ] as const
).map(([relation, leadingWords, leadingSigns, trailingWords, trailingSigns]) => ({
  relation,
  prefixPattern: new RegExp(
    String.raw`(?:\b(?:${leadingWords}) (?:(?:${APPROXIMATION}) )?|(?:${leadingSigns}) ?)$`,
    'i',
  ),
  suffixPattern: new RegExp(String.raw`^(?:,? (?:${trailingWords})\b(?! \W?\d)| ?(?:${trailingSigns}))`, 'i'),
}));
const CURRENCY_PREFIX_PATTERN = /\p{Sc} ?$/u;
const CURRENCY_SUFFIX_PATTERN =
  /^ ?(?:\p{Sc}(?!\d)|[元円块]|(?:dollars?|bucks|euros?|pounds?|quid|rupees|yen|yuan|francs|kron[eo]r)\b)/iu;
const RANGE_PREFIX_PATTERN = new RegExp(String.raw`\b(?:(between) |from )?(?:(?:${APPROXIMATION}) )?$`, 'i');
const RANGE_CONNECTOR_PATTERN = /^(?: ?[-–—~〜到至] ?| to | or |から)$/i;

const getPrefix = (text: string, index: number) => text.slice(Math.max(0, index - CONTEXT_LENGTH), index);
const getSuffix = (text: string, index: number) => text.slice(index, index + CONTEXT_LENGTH);

function includeCurrency(text: string, { value, startIndex, endIndex }: NumberMention): Amount {
  const prefix = CURRENCY_PREFIX_PATTERN.exec(text.slice(Math.max(0, startIndex - 2), startIndex))?.[0] ?? '';
  const suffix = CURRENCY_SUFFIX_PATTERN.exec(getSuffix(text, endIndex))?.[0] ?? '';
  return {
    relation: 'exactly',
    value: String(value),
    lowerValue: null,
    currencyMarker: (prefix || suffix).trim().toLowerCase() || null,
    startIndex: startIndex - prefix.length,
    endIndex: endIndex + suffix.length,
  };
}

function includeQualifier(text: string, amount: Amount): Amount {
  const [prefix, suffix] = [getPrefix(text, amount.startIndex), getSuffix(text, amount.endIndex)];
  for (const { relation, prefixPattern, suffixPattern } of QUALIFIERS) {
    const prefixLength = prefixPattern.exec(prefix)?.[0].length ?? 0;
    const suffixLength = suffixPattern.exec(suffix)?.[0].length ?? 0;
    if (prefixLength + suffixLength > 0)
      return {
        ...amount,
        relation,
        startIndex: amount.startIndex - prefixLength,
        endIndex: amount.endIndex + suffixLength,
      };
  }
  return amount;
}

/** Null unless the numbers ascend: "from 400,000 to 350,000" is a change. */
function joinRange(text: string, first: NumberMention, second: NumberMention): Amount | null {
  const [lower, upper] = [includeCurrency(text, first), includeCurrency(text, second)];
  const connector = text.slice(lower.endIndex, upper.startIndex);
  const [prefix = '', between] = RANGE_PREFIX_PATTERN.exec(getPrefix(text, lower.startIndex)) ?? [];
  if (!RANGE_CONNECTOR_PATTERN.test(connector) && !(between && /^,? and $/i.test(connector))) return null;
  const lowerValue = inheritScale(first, second);
  if (lowerValue > second.value) return null;
  return {
    ...upper,
    relation: 'between',
    lowerValue: String(lowerValue),
    currencyMarker: lower.currencyMarker ?? upper.currencyMarker,
    startIndex: lower.startIndex - prefix.length,
  };
}

/** Every quantity in `text`, in order. The caller decides from its context whether one is money or a count. */
export function findAmounts(text: string, decimalSeparator: DecimalSeparator | null = null): AmountMention[] {
  const numbers = findNumbers(text, decimalSeparator);
  const amounts: Amount[] = [];
  numbers.forEach((number, index) => {
    if (number.startIndex < (amounts.at(-1)?.endIndex ?? 0)) return;
    const nextNumber = numbers[index + 1];
    amounts.push(
      (nextNumber && joinRange(text, number, nextNumber)) ??
        includeQualifier(text, includeCurrency(text, number)),
    );
  });
  return amounts.map((amount) => ({ ...amount, text: text.slice(amount.startIndex, amount.endIndex) }));
}

/** An amount as a budget, where a single figure is the maximum unless it is qualified as a minimum. */
export function getAmountBounds({ relation, value, lowerValue }: AmountMention) {
  const isLowerBound = relation === 'at_least' || relation === 'over';
  return isLowerBound ? { minimum: value, maximum: null } : { minimum: lowerValue, maximum: value };
}
