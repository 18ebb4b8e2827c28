import {
  type Client,
  type ClientStatus,
  computeRisk,
  type FollowUp,
  groupBy,
  type Risk,
  type RiskContext,
} from '@cuemark/domain';
import { compareNames, compareText, getNameKey } from '../utils/compareText';
import { createRecordSearch } from '../utils/createRecordSearch';
import { getClientActivity } from './followUps';

export interface ClientSummary {
  client: Client;
  /** Current, unlike the stored `riskScore`, which only the server refreshes. */
  risk: Risk;
}

export type ClientFilter = 'all' | 'at_risk' | ClientStatus;
export type ClientSortOrder = 'name' | 'risk' | 'next_follow_up' | 'newest';

export interface ClientQuery {
  text: string;
  filter: ClientFilter;
  sortOrder: ClientSortOrder;
}

const LAST_DATE = '9999-12-31';
const PHONE_QUERY_PATTERN = /^[\d\s().+-]+$/;

const COMPARATORS: Record<ClientSortOrder, (left: ClientSummary, right: ClientSummary) => number> = {
  name: () => 0,
  risk: (left, right) => right.risk.riskScore - left.risk.riskScore,
  next_follow_up: (left, right) =>
    compareText(left.client.nextFollowUpAt ?? LAST_DATE, right.client.nextFollowUpAt ?? LAST_DATE),
  newest: (left, right) => right.client.createdAt - left.client.createdAt,
};

const getDigits = (text: string) => text.replace(/\D/g, '');

const clientSearch = createRecordSearch((client: Client) => [
  client.name,
  client.company,
  client.email,
  client.phone && getDigits(client.phone),
  client.needs,
  client.preferredAreas,
  ...Object.values(client.customFields),
]);

/** Computes ahead of time what sorting and searching read from `client`. */
export function cacheClientListKeys(client: Client): void {
  getNameKey(client);
  clientSearch.getSearchText(client);
}

/** A phone number matches whatever its punctuation. */
export function createClientPredicate(query: string): (client: Client) => boolean {
  return clientSearch.createPredicate(PHONE_QUERY_PATTERN.test(query) ? getDigits(query) : query);
}

export function summarizeClient(
  client: Client,
  followUps: readonly FollowUp[],
  context: RiskContext,
): ClientSummary {
  const { createdAt, nextFollowUpAt } = client;
  const { lastFollowUpAt, noReplyCount } = getClientActivity(client, followUps);
  return {
    client,
    risk: computeRisk({ createdAt, nextFollowUpAt, lastFollowUpAt, noReplyCount }, context),
  };
}

/** Each risk is computed when it is first read, which in most lists is only for the visible rows. */
export function summarizeClients(
  clients: readonly Client[],
  followUps: readonly FollowUp[],
  context: RiskContext,
): ClientSummary[] {
  const followUpsByClientId = groupBy(followUps, ({ clientId }) => clientId);
  return clients.map((client) => {
    let risk: Risk | undefined;
    return {
      client,
      get risk() {
        return (risk ??= summarizeClient(client, followUpsByClientId.get(client.id) ?? [], context).risk);
      },
    };
  });
}

export function queryClients(
  summaries: readonly ClientSummary[],
  { text, filter, sortOrder }: ClientQuery,
): ClientSummary[] {
  const matchesText = createClientPredicate(text);
  const matchesFilter = (summary: ClientSummary) =>
    filter === 'all' ||
    (filter === 'at_risk' ? summary.risk.priority !== 'low' : summary.client.status === filter);
  return summaries
    .filter((summary) => matchesFilter(summary) && matchesText(summary.client))
    .sort((left, right) => COMPARATORS[sortOrder](left, right) || compareNames(left.client, right.client));
}
