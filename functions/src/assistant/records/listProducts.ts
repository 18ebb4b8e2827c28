import { AVAILABILITY_LABELS, formatMoney, getActiveFields, type Product, TEMPLATES } from '@cuemark/domain';
import Decimal from 'decimal.js';
import { createRecordLine, type Findings } from '../answer';
import { citeRecord } from '../evidence';
import type { Knowledge } from '../knowledge';
import { containsStems, splitStems } from '../retrieval/stems';
import { parseCount } from './dateRange';
import { getKnownAreas, getRecordText } from './facts';
import {
  applyFilters,
  COMPARISONS,
  consumeAmountFilters,
  consumeAmountOrder,
  consumeAreaFilters,
  formatCountHeading,
} from './filters';
import { CLIENT_NOUN_PATTERN, PRODUCT_NOUN_PATTERN, PRODUCT_TYPE_PATTERN } from './names';
import { type Filter, QuestionScanner } from './QuestionScanner';

const QUANTITY_PATTERN = new RegExp(
  `\\b(?:(${COMPARISONS.map(({ phrases }) => phrases).join('|')}) )?(\\d+|one|two|three|four|five|six|seven|eight|nine|ten)(\\+| or more)?[ -]([a-z]+)( or more)?`,
);

/** "3 bedrooms" or "at least two bathrooms", for each number field. An empty field defers to the description. */
function consumeQuantityFilters(scanner: QuestionScanner, knowledge: Knowledge): Filter<Product>[] {
  const fields = getActiveFields(knowledge.fieldDefs, knowledge, 'product').filter(
    ({ type }) => type === 'number',
  );
  return fields.flatMap(({ key, label }) => {
    const isUnit = (word = '') => splitStems(word).length > 0 && containsStems(label, splitStems(word));
    const getQuantity = ({ attributes, description }: Product) => {
      const mentions = [...description.toLowerCase().matchAll(new RegExp(QUANTITY_PATTERN, 'g'))];
      return Number(attributes[key] || parseCount(mentions.find((mention) => isUnit(mention[4]))?.[2] ?? ''));
    };
    return scanner.consumeFilter<Product>(
      QUANTITY_PATTERN,
      ([, phrase = '', countWord = '', infix, unit, suffix]) => {
        if (!isUnit(unit)) return null;
        const count = parseCount(countWord);
        const comparison = COMPARISONS.find(({ phrases }) =>
          new RegExp(phrases).test(infix || suffix ? 'at least' : phrase),
        );
        return {
          description: ['with', comparison?.label, String(count), label.toLowerCase()]
            .filter(Boolean)
            .join(' '),
          test: (product) => new Decimal(getQuantity(product))[comparison?.method ?? 'eq'](count),
        };
      },
    );
  });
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

/** Lists and counts of products by availability, area, price, number fields and keyword. */
export function listProducts(knowledge: Knowledge, question: string): Findings | null {
  const { products, currency, templateId, scope, focus } = knowledge;
  const scanner = new QuestionScanner(question);
  if (focus || scanner.has(CLIENT_NOUN_PATTERN) || (scope !== 'products' && products.length === 0))
    return null;
  // "Does the house have a garden?" is about one product.
  if (scanner.has(/^(?:does|is (?!there|any)|when|where|why|how (?!many))/) && !scanner.has(/est\b|most/))
    return null;
  const hasNoun = scanner.has(PRODUCT_NOUN_PATTERN) || scanner.has(PRODUCT_TYPE_PATTERN);
  const isPlural = scanner.has(
    /\b(?:properties|(?:product|listing|home|house|flat|apartment|course|item|one)s)\b/,
  );

  const order = consumeAmountOrder<Product>(scanner, ({ price }) => price);
  const availabilityFilters = scanner.consumeFilter<Product>(
    /\b(?:(sold|withdrawn)|available|on the market)\b/,
    ([, state = 'available']) => ({
      description: state,
      test: ({ availability }) => availability === state,
    }),
  );
  const conditions = consumeProductFilters(scanner, knowledge);
  if (!conditions) return null;
  const isSearch = conditions.length > 0 || order !== null;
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
  const lines = (order?.sortRows(selectedProducts) ?? selectedProducts).map((product) =>
    createRecordLine(citeRecord(product), [
      product.price ? formatMoney(product.price, currency) : 'No price',
      product.area,
      product.availability !== 'available' && AVAILABILITY_LABELS[product.availability],
    ]),
  );
  if (order && !isPlural && lines.length > 0)
    return { heading: `The ${order.label} price:`, lines: lines.slice(0, 1) };
  return { heading: formatCountHeading(lines.length, TEMPLATES[templateId].productNoun, filters), lines };
}
