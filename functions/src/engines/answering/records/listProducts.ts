import {
  AVAILABILITY_LABELS,
  CARDINAL_WORD_SOURCE,
  formatMoney,
  getActiveFields,
  parseNumber,
  type Product,
  splitStems,
  TEMPLATES,
} from '@cuemark/domain';
import Decimal from 'decimal.js';
import { createRecordLine, type Findings } from '../answer';
import { citeRecord } from '../evidence';
import type { Knowledge } from '../knowledge';
import { containsStems } from '../retrieval/stems';
import { getKnownAreas, getRecordText } from './facts';
import {
  applyFilters,
  COMPARISONS,
  consumeAmountFilters,
  consumeAreaFilters,
  escapePattern,
  formatCountHeading,
} from './filters';
import {
  CLIENT_NOUN_PATTERN,
  consumeNames,
  findNamedRecords,
  PRODUCT_NOUN_PATTERN,
  PRODUCT_TYPE_PATTERN,
} from './names';
import { type Filter, QuestionScanner } from './QuestionScanner';
import { consumeAggregate, consumeAmountRanking, consumeRanking, type Measure } from './rankings';

const QUANTITY_PATTERN = new RegExp(
  `\\b(?:(${COMPARISONS.map(({ phrases }) => phrases).join('|')}) )?(\\d+|one|${CARDINAL_WORD_SOURCE})(\\+| or more)?[ -]([a-z]+)( or more)?`,
);

/** "The biggest house" is about the product's size, and "the biggest garden" is not. */
const PRODUCT_LOOKAHEAD = `(?=\\W*(?:$|(?:ones?|in|with|under)\\b|${PRODUCT_NOUN_PATTERN.source}|${PRODUCT_TYPE_PATTERN.source}))`;
const PRICE: Measure<Product> = { name: 'price', getValue: ({ price }) => price };

const isUnitOf = (name: string, word = '') =>
  splitStems(word).length > 0 && containsStems(name, splitStems(word));

/** One measure for each number field. An empty field defers to the description. */
function getQuantityMeasures(knowledge: Knowledge): Measure<Product>[] {
  return getActiveFields(knowledge.fieldDefs, knowledge, 'product')
    .filter(({ type }) => type === 'number')
    .map(({ key, label }) => ({
      name: label.toLowerCase(),
      getValue({ attributes, description }) {
        const mentions = [...description.toLowerCase().matchAll(new RegExp(QUANTITY_PATTERN, 'g'))];
        const countWord = mentions.find((mention) => isUnitOf(label, mention[4]))?.[2] ?? '';
        const quantity = Number(attributes[key] || parseNumber(countWord));
        return Number.isNaN(quantity) ? null : quantity;
      },
    }));
}

/** "3 bedrooms" or "at least two bathrooms". */
function consumeQuantityFilters(scanner: QuestionScanner, knowledge: Knowledge): Filter<Product>[] {
  return getQuantityMeasures(knowledge).flatMap(({ name, getValue }) =>
    scanner.consumeFilter<Product>(
      QUANTITY_PATTERN,
      ([, phrase = '', countWord = '', infix, unit, suffix]) => {
        if (!isUnitOf(name, unit)) return null;
        const count = parseNumber(countWord);
        const comparison = COMPARISONS.find(({ phrases }) =>
          new RegExp(phrases).test(infix || suffix ? 'at least' : phrase),
        );
        return {
          description: ['with', comparison?.label, String(count), name].filter(Boolean).join(' '),
          test: (product) => new Decimal(getValue(product) ?? NaN)[comparison?.method ?? 'eq'](count),
        };
      },
    ),
  );
}

/** "The most bedrooms". "The biggest" compares a size field that is filled in, or else the number of rooms. */
function consumeQuantityRanking(scanner: QuestionScanner, knowledge: Knowledge) {
  if (!scanner.has(/est\b|most|least/)) return null;
  const measures = getQuantityMeasures(knowledge).filter(({ getValue }) =>
    knowledge.products.some((product) => getValue(product) !== null),
  );
  const sizeMeasure =
    measures.find(({ name }) => /area|size/.test(name)) ?? measures.find(({ name }) => name.includes('room'));
  for (const measure of measures) {
    const name = escapePattern(measure.name);
    const size = measure === sizeMeasure ? `(?: ${name}|${PRODUCT_LOOKAHEAD})` : ` ${name}`;
    const pattern = `((?:fewest|least|lowest) ${name}|smallest${size})|(?:most|highest) ${name}|(?:biggest|largest)${size}`;
    const ranking = consumeRanking(scanner, new RegExp(`\\b(?:${pattern})\\b`), measure);
    if (ranking) return ranking;
  }
  return null;
}

/** The conditions on area, quantity, price and keywords. Null when part of the question is not understood. */
export function consumeProductFilters(
  scanner: QuestionScanner,
  knowledge: Knowledge,
): Filter<Product>[] | null {
  const filters = [
    ...consumeAreaFilters<Product>(scanner, getKnownAreas(knowledge), ({ area }) => [area ?? ''], 'in'),
    ...consumeQuantityFilters(scanner, knowledge),
    ...consumeAmountFilters<Product>(scanner, knowledge.currency, ({ price }) => price),
  ];
  scanner.consume(PRODUCT_NOUN_PATTERN);
  scanner.consume(/\b(?:price[ds]?|cost(?:s|ing)?|area|located|offer|sell)\b/);
  const keywordFilters = scanner.createKeywordFilters(
    knowledge.products,
    (product) => `${product.name}\n${getRecordText(knowledge, product)}`,
  );
  return keywordFilters && [...filters, ...keywordFilters];
}

/** Rewrites "cheaper than 12 Mill Lane" with that product's price. */
function replacePriceReference({ products }: Knowledge, question: string): string {
  return question.replace(/\b(?:(cheaper)|more expensive) than (.+)/i, (phrase, cheaper, names: string) => {
    const namedProducts = findNamedRecords(products, names);
    const scanner = new QuestionScanner(names);
    consumeNames(scanner, namedProducts);
    const prices = namedProducts.flatMap(({ price }) => price ?? []);
    if (prices.length === 0 || scanner.getRemainingStems().length > 0) return phrase;
    return cheaper
      ? `under ${Decimal.min(...prices).toFixed(2)}`
      : `over ${Decimal.max(...prices).toFixed(2)}`;
  });
}

/** Lists and counts of products by availability, area, price, number fields and keyword. */
export function listProducts(knowledge: Knowledge, question: string): Findings | null {
  const { products, currency, templateId, scope, focus } = knowledge;
  const scanner = new QuestionScanner(replacePriceReference(knowledge, question));
  if (focus || scanner.has(CLIENT_NOUN_PATTERN) || (scope !== 'products' && products.length === 0))
    return null;
  // "Does the house have a garden?" is about one product.
  if (scanner.has(/^(?:does|is (?!there|any)|when|where|why|how (?!many))/) && !scanner.has(/est\b|most/))
    return null;
  const hasNoun = scanner.has(PRODUCT_NOUN_PATTERN) || scanner.has(PRODUCT_TYPE_PATTERN);
  const isPlural =
    !scanner.has(/\b(?:is|has) the\b/) &&
    scanner.has(/\b(?:properties|(?:product|listing|home|house|flat|apartment|course|item|one)s)\b/);

  const ranking = consumeAmountRanking(scanner, PRICE) ?? consumeQuantityRanking(scanner, knowledge);
  const formatAggregate = consumeAggregate(scanner, PRICE, currency);
  const availabilityFilters = scanner.consumeFilter<Product>(
    /\b(?:(sold|withdrawn)|available|for sale|on the market)\b/,
    ([, state = 'available']) => ({
      description: state,
      test: ({ availability }) => availability === state,
    }),
  );
  const conditions = consumeProductFilters(scanner, knowledge);
  if (!conditions) return null;
  const isSearch = conditions.length > 0 || ranking !== null || formatAggregate !== null;
  if (
    !hasNoun &&
    (scanner.getRemainingStems().length > 0 ||
      scope === 'notes' ||
      !(isSearch || availabilityFilters.length > 0))
  )
    return null;
  // A search is for something that can still be offered.
  if (isSearch && availabilityFilters.length === 0) {
    availabilityFilters.push({
      description: 'available',
      test: ({ availability }) => availability === 'available',
    });
  }

  const filters = [...availabilityFilters, ...conditions];
  const selectedProducts = applyFilters(products, filters).sort((left, right) =>
    left.name.localeCompare(right.name),
  );
  const lines = (ranking?.selectRows(selectedProducts, isPlural ? Infinity : 1) ?? selectedProducts).map(
    (product) =>
      createRecordLine(citeRecord(product), [
        ranking !== null && ranking.name !== PRICE.name && `${ranking.getValue(product)} ${ranking.name}`,
        product.price ? formatMoney(product.price, currency) : 'No price',
        product.area,
        product.availability !== 'available' && AVAILABILITY_LABELS[product.availability],
      ]),
  );
  const { productNoun } = TEMPLATES[templateId];
  const heading =
    formatAggregate?.(selectedProducts, productNoun) ?? (lines.length > 0 ? ranking?.heading : null);
  return { heading: heading ?? formatCountHeading(lines.length, productNoun, filters), lines };
}
