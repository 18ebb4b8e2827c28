import {
  type Client,
  computeRisk,
  createRiskContext,
  type FollowUp,
  followUpSchema,
  getFollowUpActivity,
  getRestoredFollowUpDate,
  NO_REPLY_LIMIT,
  sortFollowUpsNewestFirst,
} from '@cuemark/domain';
import type { ServerContext } from '../../data/common/context';
import { addSyncStamp, parseRecords } from '../../data/common/records';
import type { RemovalHook } from '../hooks';
import { readClients } from './assignments';
import { recountFollowUps } from './memberActivity';
import { assignClients } from './pool';
import { getOrganizationCollection } from '../../data/organizations/membership';
import { type OrganizationSession, runAsServer } from './session';

export async function readLatestFollowUps(
  session: OrganizationSession,
  clientId: string,
  count: number,
): Promise<FollowUp[]> {
  const query = session.getCollection('followUps').where('clientId', '==', clientId).orderBy('at', 'desc');
  return parseRecords(followUpSchema, await session.transaction.get(query.limit(count)));
}

/** Always writes: the new stamp is what makes the assignee's devices fetch the client's follow-ups. */
export function stageClientActivity(
  session: OrganizationSession,
  client: Client,
  latestFollowUps: readonly FollowUp[],
): void {
  const activity = getFollowUpActivity(latestFollowUps);
  const riskContext = createRiskContext(session.organization, session.now);
  const { riskScore, priority } = computeRisk({ ...client, ...activity }, riskContext);
  session.transaction.update(
    session.getCollection('clients').doc(client.id),
    addSyncStamp({ ...activity, nextFollowUpAt: client.nextFollowUpAt, riskScore, priority }),
  );
}

/** A removed client's follow-ups are tombstones, which keep `clientId` and `ownerId`. */
export async function recountAuthorsOfClients(
  context: ServerContext,
  orgId: string,
  clientIds: readonly string[],
): Promise<void> {
  const followUps = getOrganizationCollection(context.firestore, orgId, 'followUps');
  const snapshots = await Promise.all(
    clientIds.map((clientId) => followUps.where('clientId', '==', clientId).select('ownerId').get()),
  );
  const authorIds = snapshots.flatMap(({ docs }) => docs.map((followUp) => String(followUp.get('ownerId'))));
  for (const authorId of new Set(authorIds)) {
    await runAsServer(context, orgId, (session) => recountFollowUps(session, authorId));
  }
}

export function createClientRemovalHook(context: ServerContext): RemovalHook {
  return async ({ scope: { orgId, userId }, collection, records, retainedIds }) => {
    if (orgId === null) return;
    if (retainedIds.length > 0)
      await assignClients(context, userId, { orgId, clientIds: retainedIds, assigneeId: null });
    if (records.length === 0) return;
    if (collection === 'clients')
      await recountAuthorsOfClients(
        context,
        orgId,
        records.map(({ id }) => String(id)),
      );
    if (collection !== 'followUps') return;
    await runAsServer(context, orgId, async (session) => {
      const clients = await readClients(
        session,
        records.map(({ clientId }) => String(clientId)),
      );
      const updates = await Promise.all(
        clients.map(async (client) => ({
          client,
          followUps: await readLatestFollowUps(session, client.id, NO_REPLY_LIMIT),
        })),
      );
      await recountFollowUps(session, userId);
      const removedFollowUps = records.flatMap((record) => followUpSchema.safeParse(record).data ?? []);
      for (const { client, followUps } of updates) {
        for (const removed of sortFollowUpsNewestFirst(removedFollowUps)) {
          // The assignee's device writes the next date itself.
          if (removed.clientId === client.id && removed.authorId !== client.assigneeId)
            client.nextFollowUpAt = getRestoredFollowUpDate(client, removed, followUps);
        }
        stageClientActivity(session, client, followUps);
      }
    });
  };
}
