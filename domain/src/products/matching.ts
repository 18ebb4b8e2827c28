import Decimal from 'decimal.js';
import type { Client } from '../clients';
import { memoizeByRecord, normalizeText } from '../common';
import { extractKeywords } from './keywords';
import type { Product } from './product';

const AREA_WEIGHT = 0.5;
const BUDGET_WEIGHT = 0.3;
const KEYWORD_WEIGHT = 0.2;
const MATCH_THRESHOLD = 0.5;
/** `budgetFit` reaches 0 at this fraction of the exceeded bound. */
const BUDGET_TOLERANCE = new Decimal('0.2');

export type MatchClient = Pick<Client, 'needs' | 'preferredAreas' | 'budgetMin' | 'budgetMax'>;
export type MatchProduct = Pick<Product, 'area' | 'price' | 'description' | 'availability'>;

interface BudgetResult {
  budgetFit: number;
  /** `unknown` without a budget or without a price. */
  budgetPosition: 'within' | 'over' | 'under' | 'unknown';
}

/** `score` and its three parts are in the range 0 to 1. */
export interface Match<ClientRecord = Client, ProductRecord = Product> extends BudgetResult {
  client: ClientRecord;
  product: ProductRecord;
  score: number;
  areaMatch: number;
  keywordOverlap: number;
  matchedKeywords: string[];
}

const toDecimal = (amount: string | null) => (amount === null ? null : new Decimal(amount));

const getClientCriteria = memoizeByRecord((client: MatchClient) => ({
  areas: client.preferredAreas.map(normalizeText),
  minimum: toDecimal(client.budgetMin),
  maximum: toDecimal(client.budgetMax),
}));
const getProductCriteria = memoizeByRecord(({ area, price }: MatchProduct) => ({
  area: area ? normalizeText(area) : '',
  price: toDecimal(price),
}));
const getNeedKeywords = memoizeByRecord((client: MatchClient) => [...extractKeywords(client.needs)]);
const getDescriptionKeywords = memoizeByRecord((product: MatchProduct) =>
  extractKeywords(product.description),
);

/** Computes ahead of time what matching reads from `client`. */
export function cacheClientCriteria(client: MatchClient): void {
  getClientCriteria(client);
  getNeedKeywords(client);
}

export function cacheProductCriteria(product: MatchProduct): void {
  if (product.availability !== 'available') return;
  getProductCriteria(product);
  getDescriptionKeywords(product);
}

function hasAreaMatch(client: MatchClient, product: MatchProduct): boolean {
  const { area } = getProductCriteria(product);
  return area !== '' && getClientCriteria(client).areas.includes(area);
}

function getBudgetPosition(client: MatchClient, product: MatchProduct): BudgetResult['budgetPosition'] {
  const { minimum, maximum } = getClientCriteria(client);
  const { price } = getProductCriteria(product);
  if (!price || (!minimum && !maximum)) return 'unknown';
  if (maximum && price.gt(maximum)) return 'over';
  return minimum && price.lt(minimum) ? 'under' : 'within';
}

function computeBudgetFit(client: MatchClient, product: MatchProduct): BudgetResult {
  const budgetPosition = getBudgetPosition(client, product);
  if (budgetPosition === 'within') return { budgetFit: 1, budgetPosition };
  const { price } = getProductCriteria(product);
  const bound = getClientCriteria(client)[budgetPosition === 'over' ? 'maximum' : 'minimum'];
  if (!price || !bound) return { budgetFit: 0, budgetPosition };
  const tolerance = bound.times(BUDGET_TOLERANCE);
  const gap = price.minus(bound).abs();
  return {
    budgetFit: gap.lt(tolerance) ? tolerance.minus(gap).div(tolerance).toNumber() : 0,
    budgetPosition,
  };
}

export function scoreMatch<ClientRecord extends MatchClient, ProductRecord extends MatchProduct>(
  client: ClientRecord,
  product: ProductRecord,
): Match<ClientRecord, ProductRecord> {
  const areaMatch = hasAreaMatch(client, product) ? 1 : 0;
  const { budgetFit, budgetPosition } = computeBudgetFit(client, product);
  const needKeywords = getNeedKeywords(client);
  const matchedKeywords = needKeywords
    .filter(([stem]) => getDescriptionKeywords(product).has(stem))
    .map(([, word]) => word);
  const keywordOverlap = needKeywords.length > 0 ? matchedKeywords.length / needKeywords.length : 0;
  const score = AREA_WEIGHT * areaMatch + BUDGET_WEIGHT * budgetFit + KEYWORD_WEIGHT * keywordOverlap;
  return { client, product, score, areaMatch, budgetFit, budgetPosition, keywordOverlap, matchedKeywords };
}

/** Pairs of a client and an available product that score 0.5 or more, best first. Pass one record on either side. */
export function findMatches<ClientRecord extends MatchClient, ProductRecord extends MatchProduct>(
  clients: readonly ClientRecord[],
  products: readonly ProductRecord[],
): Match<ClientRecord, ProductRecord>[] {
  return collectMatches(clients, products, (client, product) => {
    // Outside both the areas and the budget the threshold is unreachable, so the texts need no tokenising.
    if (!hasAreaMatch(client, product) && getBudgetPosition(client, product) !== 'within') return null;
    const match = scoreMatch(client, product);
    return match.score >= MATCH_THRESHOLD ? match : null;
  });
}

/** The "Find" ranking: no threshold, and `score` is the budget and keyword parts alone, rescaled to 0 to 1. */
export function rankByBudgetAndKeywords<ClientRecord extends MatchClient, ProductRecord extends MatchProduct>(
  clients: readonly ClientRecord[],
  products: readonly ProductRecord[],
): Match<ClientRecord, ProductRecord>[] {
  return collectMatches(clients, products, (client, product) => {
    const match = scoreMatch(client, product);
    const points = BUDGET_WEIGHT * match.budgetFit + KEYWORD_WEIGHT * match.keywordOverlap;
    return points > 0 ? { ...match, score: points / (BUDGET_WEIGHT + KEYWORD_WEIGHT) } : null;
  });
}

function collectMatches<ClientRecord, ProductRecord extends MatchProduct>(
  clients: readonly ClientRecord[],
  products: readonly ProductRecord[],
  evaluatePair: (client: ClientRecord, product: ProductRecord) => Match<ClientRecord, ProductRecord> | null,
): Match<ClientRecord, ProductRecord>[] {
  const matches = [];
  for (const product of products) {
    if (product.availability !== 'available') continue;
    for (const client of clients) {
      const match = evaluatePair(client, product);
      if (match) matches.push(match);
    }
  }
  return matches.sort((left, right) => right.score - left.score || right.areaMatch - left.areaMatch);
}
