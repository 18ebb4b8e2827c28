import { CARDINAL_WORD_SOURCE, formatMoney, parseNumber } from '@cuemark/domain';
import Decimal from 'decimal.js';
import type { Noun } from './filters';
import type { QuestionScanner } from './QuestionScanner';

const COUNT = `(\\d\\d?|${CARDINAL_WORD_SOURCE})`;
const RANK_COUNT_PATTERN = new RegExp(`\\btop ${COUNT}\\b|\\b${COUNT} (?=\\w+est\\b|most|least)`);

/** A numeric property of a row. */
export interface Measure<Row> {
  name: string;
  getValue(row: Row): Decimal.Value | null;
}

interface Ranking<Row> extends Measure<Row> {
  heading: string;
  /** Drops the rows without a value. `defaultCount` applies when the question states no count. */
  selectRows(rows: readonly Row[], defaultCount: number): Row[];
}

/** The first group of `pattern` matches the words for the lowest value. */
export function consumeRanking<Row>(
  scanner: QuestionScanner,
  pattern: RegExp,
  { name, getValue }: Measure<Row>,
): Ranking<Row> | null {
  if (!scanner.has(pattern)) return null;
  const count = scanner.consumeValue(RANK_COUNT_PATTERN, ([, topCount, word = topCount]) =>
    parseNumber(word ?? ''),
  );
  const isAscending = Boolean(scanner.consume(pattern)?.[1]);
  const direction = isAscending ? 1 : -1;
  const [lowWord, highWord] = name.endsWith('s') ? ['fewest', 'most'] : ['lowest', 'highest'];
  return {
    name,
    getValue,
    heading: `The ${isAscending ? lowWord : highWord} ${name}:`,
    selectRows: (rows, defaultCount) =>
      rows
        .flatMap((row) => {
          const value = getValue(row);
          return value === null ? [] : [{ row, value: new Decimal(value) }];
        })
        .sort((left, right) => direction * left.value.comparedTo(right.value))
        // Rows that tie with the last one stay.
        .filter(
          ({ value }, _, entries) =>
            direction * value.comparedTo(entries[(count ?? defaultCount) - 1]?.value ?? value) <= 0,
        )
        .map(({ row }) => row),
  };
}

/** "The cheapest", "the two biggest budgets" or "top 3 by price". */
export function consumeAmountRanking<Row>(scanner: QuestionScanner, measure: Measure<Row>) {
  const { name } = measure;
  const pattern = `(cheapest|least expensive|(?:lowest|smallest) ${name}[sd]?)|most expensive|priciest|(?:highest|biggest|largest|(?:(?:sorted|ordered|ranked) )?by) ${name}[sd]?`;
  return consumeRanking(scanner, new RegExp(`\\b(?:${pattern})\\b`), measure);
}

/** "The average price" or "the total value". Returns a function that states it, or null for rows without a value. */
export function consumeAggregate<Row>(
  scanner: QuestionScanner,
  { name, getValue }: Measure<Row>,
  currency: string,
) {
  const match = scanner.consume(
    new RegExp(`\\b(?:(average)(?=.* ${name})|(?:total|combined) (?:value|${name}s?))\\b`),
  );
  if (!match) return null;
  const isAverage = Boolean(match[1]);
  return (rows: readonly Row[], noun: Noun): string | null => {
    const values = rows.flatMap((row) => getValue(row) ?? []);
    if (values.length === 0) return null;
    const total = values.reduce<Decimal>((sum, value) => sum.add(value), new Decimal(0));
    const amount = (isAverage ? total.div(values.length) : total).toDecimalPlaces(2).toFixed();
    const subject = `${values.length} ${values.length === 1 ? noun.singular : noun.plural}`;
    return `The ${isAverage ? 'average' : 'total'} ${name} of ${subject} is ${formatMoney(amount, currency)}:`;
  };
}
