import {
  type Client,
  computeRisk,
  type FollowUp,
  groupBy,
  memoizeByRecord,
  type Risk,
  type RiskContext,
} from '@cuemark/domain';
import { dequal } from 'dequal';
import { getClientActivity } from './followUps';

export interface ClientSummary {
  client: Client;
  /** Current, unlike the stored `riskScore`, which only the server refreshes. */
  risk: Risk;
}

const NO_FOLLOW_UPS: readonly FollowUp[] = [];

export const groupFollowUpsByClientId = memoizeByRecord((followUps: readonly FollowUp[]) =>
  groupBy(followUps, ({ clientId }) => clientId),
);

const getSummaryCache = memoizeByRecord(
  (_context: RiskContext) =>
    new WeakMap<Client, { followUps: readonly FollowUp[]; summary: ClientSummary }>(),
);

/** The risk is computed when it is first read, which in most lists is only for the visible rows. */
export function summarizeClient(
  client: Client,
  followUps: readonly FollowUp[],
  context: RiskContext,
): ClientSummary {
  let risk: Risk | undefined;
  return {
    client,
    get risk() {
      const { createdAt, nextFollowUpAt } = client;
      return (risk ??= computeRisk(
        { createdAt, nextFollowUpAt, ...getClientActivity(client, followUps) },
        context,
      ));
    },
  };
}

/** A summary keeps its identity until its client, that client's follow-ups or `context` change. */
export function summarizeClients(
  clients: readonly Client[],
  allFollowUps: readonly FollowUp[],
  context: RiskContext,
): ClientSummary[] {
  const followUpsByClientId = groupFollowUpsByClientId(allFollowUps);
  const cache = getSummaryCache(context);
  return clients.map((client) => {
    const followUps = followUpsByClientId.get(client.id) ?? NO_FOLLOW_UPS;
    const entry = cache.get(client);
    if (entry && dequal(entry.followUps, followUps)) return entry.summary;
    const summary = summarizeClient(client, followUps, context);
    cache.set(client, { followUps, summary });
    return summary;
  });
}
