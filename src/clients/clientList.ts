import {
  type Client,
  type ClientStatus,
  getClientSearchTexts,
  isOpenClient,
  memoizeByRecord,
  type ValueMask,
} from '@cuemark/domain';
import { compareNames, compareText, getNameKey } from '../utils/compareText';
import { createIncrementalSort, filterInOrder, sortInSlices } from '../utils/createIncrementalSort';
import { createRecordSearch } from '../utils/createRecordSearch';
import { sortByScore } from '../utils/sortByScore';
import type { TimeSlicer } from '../utils/TimeSlicer';
import type { ClientSummary } from './clientSummaries';

export type ClientFilter = 'all' | 'at_risk' | ClientStatus;
export type ClientSortOrder = 'name' | 'risk' | 'next_follow_up' | 'newest';

export interface ClientQuery {
  text: string;
  filter: ClientFilter;
  sortOrder: ClientSortOrder;
}

const LAST_DATE = '9999-12-31';

const createClientSort = (compareClients: (left: Client, right: Client) => number) =>
  createIncrementalSort<Client>((left, right) => compareClients(left, right) || compareNames(left, right));

const SORTS = {
  name: createClientSort(() => 0),
  next_follow_up: createClientSort((left, right) =>
    compareText(left.nextFollowUpAt ?? LAST_DATE, right.nextFollowUpAt ?? LAST_DATE),
  ),
  newest: createClientSort((left, right) => right.createdAt - left.createdAt),
};

const getClients = memoizeByRecord((summaries: readonly ClientSummary[]) =>
  summaries.map(({ client }) => client),
);

const clientSearch = createRecordSearch(getClientSearchTexts);

/** Computes ahead of time what sorting and searching read from `client`. */
export function cacheClientListKeys(client: Client): void {
  getNameKey(client);
  clientSearch.getSearchText(client);
}

/** Sorts `clients` ahead of time in the list's initial order. */
export function cacheClientOrder(clients: readonly Client[], slicer: TimeSlicer): Promise<void> {
  return sortInSlices(SORTS.name, clients, slicer);
}

export function createClientPredicate(query: string, maskValues: ValueMask): (client: Client) => boolean {
  const matchesText = clientSearch.createPredicate(query);
  return (client) => matchesText(client) && (!query || matchesText(maskValues(client)));
}

export function queryClients(
  summaries: readonly ClientSummary[],
  { text, filter, sortOrder }: ClientQuery,
  maskValues: ValueMask,
): ClientSummary[] {
  const matchesText = createClientPredicate(text, maskValues);
  const matchesFilter = (summary: ClientSummary) =>
    filter === 'all' ||
    (filter === 'at_risk'
      ? isOpenClient(summary.client) && summary.risk.priority !== 'low'
      : summary.client.status === filter);
  const order = SORTS[sortOrder === 'risk' ? 'name' : sortOrder](getClients(summaries));
  const results = filterInOrder(
    summaries,
    order,
    (summary) => matchesText(summary.client) && matchesFilter(summary),
  );
  return sortOrder === 'risk' ? sortByScore(results, ({ risk }) => risk.riskScore) : results;
}
