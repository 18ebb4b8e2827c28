import type { Client } from '../clients';
import { memoizeByRecord, parseFixedPoint } from '../common';
import { getUnmaskedRecord } from '../fields';
import { foldText } from '../language';
import { createKeywordPredicate, extractKeywords } from './keywords';
import type { Product } from './product';

const AREA_WEIGHT = 0.5;
const BUDGET_WEIGHT = 0.3;
const KEYWORD_WEIGHT = 0.2;
const MATCH_THRESHOLD = 0.5;
/** `budgetFit` reaches 0 at this percentage of the exceeded bound. */
const BUDGET_TOLERANCE_PERCENT = 20n;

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

const parseAmount = (text: string | null) => (text === null ? null : parseFixedPoint(text));

const getClientCriteria = memoizeByRecord((client: MatchClient) => ({
  areas: client.preferredAreas.map(foldText),
  minimum: parseAmount(client.budgetMin),
  maximum: parseAmount(client.budgetMax),
}));
const getProductCriteria = memoizeByRecord(({ area, price }: MatchProduct) => ({
  area: area ? foldText(area) : '',
  price: parseAmount(price),
}));

/** Keywords are slow to extract, so a record shares them with its masked copies. */
function memoizeKeywords<Row extends object, Keywords extends object>(
  extractRecordKeywords: (record: Row) => Keywords,
) {
  const getKeywords = memoizeByRecord(extractRecordKeywords);
  return (record: Row) => getKeywords(getUnmaskedRecord(record));
}

const getNeedKeywords = memoizeKeywords((client: MatchClient) => extractKeywords(client.needs));
const getDescriptionPredicate = memoizeKeywords((product: MatchProduct) =>
  createKeywordPredicate(product.description),
);

/** Computes ahead of time what matching reads from `client`. */
export function cacheClientCriteria(client: MatchClient): void {
  getClientCriteria(client);
  getNeedKeywords(client);
}

export function cacheProductCriteria(product: MatchProduct): void {
  if (product.availability !== 'available') return;
  getProductCriteria(product);
  getDescriptionPredicate(product);
}

type ClientCriteria = ReturnType<typeof getClientCriteria>;
type ProductCriteria = ReturnType<typeof getProductCriteria>;

function hasAreaMatch({ areas }: ClientCriteria, { area }: ProductCriteria): boolean {
  return area !== '' && areas.includes(area);
}

function getBudgetPosition(
  { minimum, maximum }: ClientCriteria,
  { price }: ProductCriteria,
): BudgetResult['budgetPosition'] {
  if (price === null || (minimum === null && maximum === null)) return 'unknown';
  if (maximum !== null && price > maximum) return 'over';
  return minimum !== null && price < minimum ? 'under' : 'within';
}

/** The fraction of the tolerance around `bound` that `price` leaves. */
function computeRemainingTolerance(price: bigint, bound: bigint): number {
  const tolerance = BUDGET_TOLERANCE_PERCENT * bound;
  const gap = 100n * (price > bound ? price - bound : bound - price);
  return gap < tolerance ? Number(tolerance - gap) / Number(tolerance) : 0;
}

function computeBudgetFit(client: ClientCriteria, product: ProductCriteria): BudgetResult {
  const budgetPosition = getBudgetPosition(client, product);
  if (budgetPosition === 'within') return { budgetFit: 1, budgetPosition };
  const { price } = product;
  const bound = client[budgetPosition === 'over' ? 'maximum' : 'minimum'];
  if (price === null || bound === null) return { budgetFit: 0, budgetPosition };
  return { budgetFit: computeRemainingTolerance(price, bound), budgetPosition };
}

/** Outside the areas, the threshold takes the full score of both other parts. */
function canReachThreshold(client: MatchClient, product: MatchProduct): boolean {
  const clientCriteria = getClientCriteria(client);
  const productCriteria = getProductCriteria(product);
  if (hasAreaMatch(clientCriteria, productCriteria)) return true;
  return (
    getBudgetPosition(clientCriteria, productCriteria) === 'within' &&
    getNeedKeywords(client).every(getDescriptionPredicate(product))
  );
}

export function scoreMatch<ClientRecord extends MatchClient, ProductRecord extends MatchProduct>(
  client: ClientRecord,
  product: ProductRecord,
): Match<ClientRecord, ProductRecord> {
  const clientCriteria = getClientCriteria(client);
  const productCriteria = getProductCriteria(product);
  const areaMatch = hasAreaMatch(clientCriteria, productCriteria) ? 1 : 0;
  const { budgetFit, budgetPosition } = computeBudgetFit(clientCriteria, productCriteria);
  const needKeywords = getNeedKeywords(client);
  const matchedKeywords =
    needKeywords.length > 0
      ? needKeywords.filter(getDescriptionPredicate(product)).map(({ word }) => word)
      : [];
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
    if (!canReachThreshold(client, product)) return null;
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
    match.score = points / (BUDGET_WEIGHT + KEYWORD_WEIGHT);
    return points > 0 ? match : null;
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
