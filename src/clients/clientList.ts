import {
  type Client,
  type ClientStatus,
  getClientSearchTexts,
  isOpenClient,
  type ValueMask,
} from '@cuemark/domain';
import { getNameKey } from '../utils/compareText';
import { createIncrementalSort, toSortKey } from '../utils/createIncrementalSort';
import { createRecordSearch } from '../utils/createRecordSearch';
import { createIncrementalFilter } from '../utils/incrementalLists';
import { memoizeLastCall } from '../utils/memoizeLastCall';
import type { ClientSummary } from './clientSummaries';

export type ClientFilter = 'all' | 'at_risk' | ClientStatus;
export type ClientSortOrder = 'name' | 'risk' | 'next_follow_up' | 'newest';

export interface ClientQuery {
  text: string;
  filter: ClientFilter;
  sortOrder: ClientSortOrder;
}

const LAST_DATE = '9999-12-31';

const createClientSort = (getKeyPrefix: (summary: ClientSummary) => string) =>
  createIncrementalSort((summary: ClientSummary) => getKeyPrefix(summary) + getNameKey(summary.client));

const SORTS = {
  name: createClientSort(() => ''),
  risk: createClientSort(({ risk }) => toSortKey(-risk.riskScore)),
  next_follow_up: createClientSort(({ client }) => client.nextFollowUpAt ?? LAST_DATE),
  newest: createClientSort(({ client }) => toSortKey(-client.createdAt)),
};
const sortByName = createIncrementalSort<Client>(getNameKey);

export const excludePooledClients = createIncrementalFilter(({ inPool }: Client) => !inPool);

const clientSearch = createRecordSearch(getClientSearchTexts);

/** Computes ahead of time what sorting and searching read from `client`. */
export function cacheClientListKeys(client: Client): void {
  getNameKey(client);
  clientSearch.getSearchText(client);
}

export function createClientPredicate(query: string, maskValues: ValueMask): (client: Client) => boolean {
  const matchesText = clientSearch.createPredicate(query);
  return (client) => matchesText(client) && (!query || matchesText(maskValues(client)));
}

/** In name order. */
export function searchClients(
  clients: readonly Client[],
  text: string,
  maskValues: ValueMask,
): readonly Client[] {
  const sortedClients = sortByName(clients);
  return text ? sortedClients.filter(createClientPredicate(text, maskValues)) : sortedClients;
}

const getClientFilter = memoizeLastCall((text: string, filter: ClientFilter, maskValues: ValueMask) => {
  const matchesText = createClientPredicate(text, maskValues);
  const matchesFilter = (summary: ClientSummary) =>
    filter === 'at_risk'
      ? isOpenClient(summary.client) && summary.risk.priority !== 'low'
      : summary.client.status === filter;
  return createIncrementalFilter(
    (summary: ClientSummary) =>
      (!text || matchesText(summary.client)) && (filter === 'all' || matchesFilter(summary)),
  );
});

export function queryClients(
  summaries: readonly ClientSummary[],
  { text, filter, sortOrder }: ClientQuery,
  maskValues: ValueMask,
): readonly ClientSummary[] {
  const sortedSummaries = SORTS[sortOrder](summaries);
  return text || filter !== 'all'
    ? getClientFilter(text, filter, maskValues)(sortedSummaries)
    : sortedSummaries;
}
