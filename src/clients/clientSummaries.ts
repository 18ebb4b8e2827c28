import {
  type Client,
  computeRisk,
  type FollowUp,
  memoizeByRecord,
  type Risk,
  type RiskContext,
} from '@cuemark/domain';
import { createIncrementalGrouping, createIncrementalMap } from '../utils/incrementalLists';
import { getClientActivity } from './followUps';

const NO_FOLLOW_UPS: readonly FollowUp[] = [];

export const groupFollowUpsByClientId = createIncrementalGrouping(({ clientId }: FollowUp) => [clientId]);

/** The risk is computed when it is first read, which in most lists is only for the visible rows. */
export class ClientSummary {
  private computedRisk: Risk | undefined;

  constructor(
    readonly client: Client,
    readonly followUps: readonly FollowUp[],
    private readonly context: RiskContext,
  ) {}

  /** Current, unlike the stored `riskScore`, which only the server refreshes. */
  get risk(): Risk {
    const { createdAt, nextFollowUpAt } = this.client;
    return (this.computedRisk ??= computeRisk(
      { createdAt, nextFollowUpAt, ...getClientActivity(this.client, this.followUps) },
      this.context,
    ));
  }
}

const getSummarizer = memoizeByRecord((context: RiskContext) => {
  const summaryByClient = new WeakMap<Client, ClientSummary>();
  let followUpsByClientId: ReadonlyMap<string, readonly FollowUp[]>;
  function getSummary(client: Client): ClientSummary {
    const followUps = followUpsByClientId.get(client.id) ?? NO_FOLLOW_UPS;
    let summary = summaryByClient.get(client);
    if (summary?.followUps !== followUps)
      summaryByClient.set(client, (summary = new ClientSummary(client, followUps, context)));
    return summary;
  }
  const getClientMapper = memoizeByRecord((_followUps: readonly FollowUp[]) =>
    createIncrementalMap(getSummary),
  );
  return (clients: readonly Client[], allFollowUps: readonly FollowUp[]) => {
    followUpsByClientId = groupFollowUpsByClientId(allFollowUps);
    return getClientMapper(allFollowUps)(clients);
  };
});

/** A summary keeps its identity until its client, that client's follow-ups or `context` change. */
export function summarizeClients(
  clients: readonly Client[],
  allFollowUps: readonly FollowUp[],
  context: RiskContext,
): readonly ClientSummary[] {
  return getSummarizer(context)(clients, allFollowUps);
}
