import {
  type Client,
  type ClientStatus,
  computeRisk,
  type FollowUp,
  type Risk,
  type RiskContext,
} from '@cuemark/domain';
import { compareNames, compareText } from '../utils/compareText';
import { createRecordSearch } from '../utils/createRecordSearch';
import { groupBy } from '../utils/groupBy';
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

const createTextPredicate = createRecordSearch((client: Client) => [
  client.name,
  client.company,
  client.email,
  client.phone && getDigits(client.phone),
  client.needs,
  client.preferredAreas,
  ...Object.values(client.customFields),
]);

/** A phone number matches whatever its punctuation. */
export function createClientPredicate(query: string): (client: Client) => boolean {
  return createTextPredicate(PHONE_QUERY_PATTERN.test(query) ? getDigits(query) : query);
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

export function summarizeClients(
  clients: readonly Client[],
  followUps: readonly FollowUp[],
  context: RiskContext,
): ClientSummary[] {
  const followUpsByClientId = groupBy(followUps, ({ clientId }) => clientId);
  return clients.map((client) => summarizeClient(client, followUpsByClientId.get(client.id) ?? [], context));
}

export function queryClients(
  summaries: readonly ClientSummary[],
  { text, filter, sortOrder }: ClientQuery,
): ClientSummary[] {
  const matchesText = createClientPredicate(text);
  const matchesFilter = ({ client, risk }: ClientSummary) =>
    filter === 'all' || (filter === 'at_risk' ? risk.priority !== 'low' : client.status === filter);
  return summaries
    .filter((summary) => matchesFilter(summary) && matchesText(summary.client))
    .sort((left, right) => COMPARATORS[sortOrder](left, right) || compareNames(left.client, right.client));
}
