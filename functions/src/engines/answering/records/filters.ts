import { EXPONENT_BY_SCALE_WORD, foldText, formatMoney, parseMoney } from '@cuemark/domain';
import Decimal from 'decimal.js';
import type { Filter, QuestionScanner } from './QuestionScanner';

export interface Noun {
  singular: string;
  plural: string;
}

const SCALE = `(?: ?(?:${[...EXPONENT_BY_SCALE_WORD.keys()].join('|')})\\b)?`;
const AMOUNT = `(\\p{Sc}?\\d(?:[\\d.,]*\\d)?(?: \\d{3}\\b)*)(${SCALE})(?: (?:dollars|euros|pounds))?`;
/** Without "between" or "from", only a scale or a currency symbol tells a range from a phone number. */
const RANGE_START = `\\b(?:between|from) |(?<!\\S)(?=\\p{Sc}|[\\d.]+[km]? ?(?:to|-|–) ?[\\d.]+[km]\\b)`;
const RANGE_PATTERN = new RegExp(`(?:${RANGE_START})${AMOUNT} ?(?:and|to|-|–) ?${AMOUNT}`, 'u');
const APPROXIMATION_PATTERN = new RegExp(
  `\\b(?:around|about|roughly|approximately|(?<=budget )of|(?<=priced )at) (?=\\p{Sc}|[\\d.,]+ ?(?:k|m|thousand|million)\\b|[\\d,]{5})${AMOUNT}`,
  'u',
);
const APPROXIMATION_TOLERANCE = 0.1;

/** Inclusive forms come first, because "no more than" contains "more than". */
export const COMPARISONS = [
  { phrases: 'up to|at most|no more than|max(?:imum)?|within', label: 'up to', method: 'lte' },
  { phrases: 'at least|no less than|min(?:imum)?|afford|spend', label: 'at least', method: 'gte' },
  { phrases: 'under|below|(?:less|fewer|cheaper|lower) than', label: 'under', method: 'lt' },
  { phrases: 'over|above|(?:more|more expensive|higher|greater) than', label: 'over', method: 'gt' },
] as const;

export function escapePattern(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}

export function applyFilters<Row>(rows: readonly Row[], filters: readonly Filter<Row>[]): Row[] {
  return rows.filter((row) => filters.every((filter) => filter.test(row)));
}

/** `There are 2 properties in Riverside:` or `There are no clients at risk.` */
export function formatCountHeading(
  count: number,
  noun: Noun,
  filters: readonly { description: string }[],
): string {
  const conditions = filters
    .map(({ description }) => description)
    .filter(Boolean)
    .join(' ');
  const phrase = `${count || 'no'} ${count === 1 ? noun.singular : noun.plural} ${conditions}`.trim();
  return `There ${count === 1 ? 'is' : 'are'} ${phrase}${count > 0 ? ':' : '.'}`;
}

/** "under 400k", "at least $1.2m", "around 500k" or "between 300 and 400 thousand". */
export function consumeAmountFilters<Row>(
  scanner: QuestionScanner,
  currency: string,
  getAmount: (row: Row) => string | null,
): Filter<Row>[] {
  function parseAmount(digits = '', scale = '') {
    const result = parseMoney(digits + scale, currency);
    return result.kind === 'parsed' ? result.value : null;
  }
  const createFilter = (description: string, test: (amount: Decimal) => boolean): Filter<Row> => ({
    description,
    test(row) {
      const amount = getAmount(row);
      return amount !== null && test(new Decimal(amount));
    },
  });
  return [
    ...scanner.consumeFilter(RANGE_PATTERN, ([, lowDigits, lowScale, highDigits, highScale]) => {
      const maximum = parseAmount(highDigits, highScale);
      const minimum = [lowScale || highScale, lowScale]
        .map((scale) => parseAmount(lowDigits, scale))
        .find((amount) => amount && maximum && new Decimal(amount).lte(maximum));
      if (!minimum || !maximum) return null;
      const description = `between ${formatMoney(minimum, currency)} and ${formatMoney(maximum, currency)}`;
      return createFilter(description, (amount) => amount.gte(minimum) && amount.lte(maximum));
    }),
    ...scanner.consumeFilter(APPROXIMATION_PATTERN, ([, digits, scale]) => {
      const target = parseAmount(digits, scale);
      if (target === null) return null;
      const tolerance = Decimal.mul(target, APPROXIMATION_TOLERANCE);
      return createFilter(`around ${formatMoney(target, currency)}`, (amount) =>
        amount.sub(target).abs().lte(tolerance),
      );
    }),
    ...COMPARISONS.flatMap(({ phrases, label, method }) =>
      scanner.consumeFilter(new RegExp(`\\b(?:${phrases}) ${AMOUNT}`, 'u'), ([, digits, scale]) => {
        const limit = parseAmount(digits, scale);
        return limit === null
          ? null
          : createFilter(`${label} ${formatMoney(limit, currency)}`, (amount) => amount[method](limit));
      }),
    ),
  ];
}

/** Selects the rows in any of the `knownAreas` that the question names. */
export function consumeAreaFilters<Row>(
  scanner: QuestionScanner,
  knownAreas: readonly string[],
  getAreas: (row: Row) => readonly string[],
  preposition: string,
): Filter<Row>[] {
  const areaByKey = new Map([...new Set(knownAreas)].map((area) => [foldText(area), area]));
  areaByKey.delete('');
  if (areaByKey.size === 0) return [];
  const longestFirst = [...areaByKey.keys()].sort((left, right) => right.length - left.length);
  const area = `(?<![\\p{L}\\p{N}])(?:${longestFirst.map(escapePattern).join('|')})(?![\\p{L}\\p{N}])`;
  return scanner.consumeFilter(new RegExp(`${area}(?:(?:,| or| and)+ (?:in )?${area})*`, 'u'), ([phrase]) => {
    const keys: string[] = phrase.match(new RegExp(area, 'gu')) ?? [];
    return {
      description: `${preposition} ${keys.map((key) => areaByKey.get(key)).join(' or ')}`,
      test: (row: Row) => getAreas(row).some((name) => keys.includes(foldText(name))),
    };
  });
}
