import { type AmountMention, formatMoney, parseMoney } from '@cuemark/domain';
import Decimal from 'decimal.js';
import { type Filter, normalizePhrase, type QuestionScanner } from './QuestionScanner';

export interface Noun {
  singular: string;
  plural: string;
}

const APPROXIMATION_TOLERANCE = 0.1;
/** A smaller number without a currency is money only in a comparison. */
const MIN_UNMARKED_AMOUNT = 1000;
/** These give a relation to an amount that has none. */
const AMOUNT_PREFIX = String.raw`(?:(afford|spend) |((?<=budget )of|(?<=priced )at) )?`;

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

function createAmountFilter(
  { relation, value, lowerValue }: AmountMention,
  currency: string,
): Filter<Decimal> | null {
  const money = formatMoney(value, currency);
  if (lowerValue !== null) {
    const description = `between ${formatMoney(lowerValue, currency)} and ${money}`;
    return { description, test: (amount) => amount.gte(lowerValue) && amount.lte(value) };
  }
  if (relation === 'around') {
    const tolerance = Decimal.mul(value, APPROXIMATION_TOLERANCE);
    return { description: `around ${money}`, test: (amount) => amount.sub(value).abs().lte(tolerance) };
  }
  const comparison = COMPARISONS.find(({ label }) => label === relation.replace('_', ' '));
  return comparison
    ? { description: `${comparison.label} ${money}`, test: (amount) => amount[comparison.method](value) }
    : null;
}

/** "under 400k", "at least $1.2m", "around half a million" or "between 300 and 400 thousand". */
export function consumeAmountFilters<Row>(
  scanner: QuestionScanner,
  currency: string,
  getAmount: (row: Row) => string | null,
): Filter<Row>[] {
  return scanner.findAmounts().flatMap((mention) =>
    scanner.consumeFilter<Row>(
      new RegExp(AMOUNT_PREFIX + escapePattern(mention.text)),
      ([, verb, preposition]) => {
        const { currencyMarker, value, text } = mention;
        const impliedRelation = verb ? 'at_least' : preposition ? 'around' : 'exactly';
        const relation = mention.relation === 'exactly' ? impliedRelation : mention.relation;
        const isMoney =
          currencyMarker !== null ||
          Number(value) >= MIN_UNMARKED_AMOUNT ||
          (relation === 'between' ? text.startsWith('between') : relation !== 'around');
        const isForeign =
          /\p{Sc}/u.test(currencyMarker ?? '') &&
          parseMoney(`${currencyMarker}1`, currency).kind !== 'parsed';
        const filter = isMoney && !isForeign ? createAmountFilter({ ...mention, relation }, currency) : null;
        return filter && { ...filter, test: (row) => filter.test(new Decimal(getAmount(row) ?? NaN)) };
      },
    ),
  );
}

/** Selects the rows in any of the `knownAreas` that the question names. */
export function consumeAreaFilters<Row>(
  scanner: QuestionScanner,
  knownAreas: readonly string[],
  getAreas: (row: Row) => readonly string[],
  preposition: string,
): Filter<Row>[] {
  const areaByKey = new Map([...new Set(knownAreas)].map((area) => [normalizePhrase(area), area]));
  areaByKey.delete('');
  if (areaByKey.size === 0) return [];
  const longestFirst = [...areaByKey.keys()].sort((left, right) => right.length - left.length);
  const area = `(?<![\\p{L}\\p{N}])(?:${longestFirst.map(escapePattern).join('|')})(?![\\p{L}\\p{N}])`;
  return scanner.consumeFilter(new RegExp(`${area}(?:(?:,| or| and)+ (?:in )?${area})*`, 'u'), ([phrase]) => {
    const keys: string[] = phrase.match(new RegExp(area, 'gu')) ?? [];
    return {
      description: `${preposition} ${keys.map((key) => areaByKey.get(key)).join(' or ')}`,
      test: (row: Row) => getAreas(row).some((name) => keys.includes(normalizePhrase(name))),
    };
  });
}
