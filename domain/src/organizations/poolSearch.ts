import { type Client, getClientSearchTexts } from '../clients';
import { extractTerms, parseSearchQuery, toStoredKey } from '../language';

/** A pooled client's name, by which the pool is ordered. Server-written. */
export const POOL_SORT_FIELD = 'normalizedName';
/** Prefixes of a pooled client's search terms, because Firestore has no text search. Server-written. */
export const POOL_SEARCH_FIELD = 'searchPrefixes';

const PREFIX_LENGTHS = [1, 2, 3, 5, 7];
/** Each prefix is an index entry. The limit omits only the end of very long needs. */
const MAX_PREFIX_COUNT = 500;

const getPrefixes = (term: string) =>
  PREFIX_LENGTHS.filter((length) => length <= [...term].length).map((length) =>
    [...term].slice(0, length).join(''),
  );

export function getPoolIndexFields(client: Client, inPool: boolean) {
  if (!inPool) return { [POOL_SORT_FIELD]: null, [POOL_SEARCH_FIELD]: null };
  const prefixes = extractTerms(getClientSearchTexts(client).join('|')).flatMap(getPrefixes);
  return {
    [POOL_SORT_FIELD]: toStoredKey(client.name),
    [POOL_SEARCH_FIELD]: [...new Set(prefixes)].slice(0, MAX_PREFIX_COUNT),
  };
}

/** The most selective stored prefix that each match of `query` has. Undefined for a query without terms. */
export function getPoolSearchPrefix(query: string): string | undefined {
  return parseSearchQuery(query)
    .flatMap(getPrefixes)
    .sort((left, right) => right.length - left.length)[0];
}
