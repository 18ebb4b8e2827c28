import {
  canReadClient,
  CLIENT_RETENTION_DAYS,
  type ClientBatch,
  clientSchema,
  DAY_MS,
  type DeletedClient,
  deletedClientSchema,
  isCollectionName,
  type Membership,
  splitIntoBatches,
} from '@cuemark/domain';
import { runCleanupTask, stageRemoval } from '../../data/cleanup/cleanupTasks';
import type { ServerContext } from '../../data/common/context';
import { addSyncStamp, isLiveRecord, parseRecord, parseRecords } from '../../data/common/records';
import {
  ARCHIVED_RECORDS,
  type ArchivedRecord,
  DELETED_CLIENTS,
  getArchiveReference,
  prepareClientArchive,
} from '../../data/organizations/clientArchive';
import {
  assertPermitted,
  getOrganizationCollection,
  requireMembership,
} from '../../data/organizations/membership';
import { getAssignmentFields, stageHistoryEntry } from './assignments';
import { recountAuthorsOfClients } from './clientActivity';
import { type OrganizationSession, runAsMember } from './session';

const MAX_CONCURRENT_TRANSACTION_COUNT = 10;

/** A TTL policy can lag by a day. */
const getRetentionStart = (now: number) => now - CLIENT_RETENTION_DAYS * DAY_MS;

/** Each client has its own transaction, because its history is unbounded and a commit holds at most 10 MiB. */
async function changeClients(
  context: ServerContext,
  { orgId, clientIds }: ClientBatch,
  changeClient: (clientId: string) => Promise<boolean>,
): Promise<{ changedCount: number }> {
  let changedCount = 0;
  for (const batchIds of splitIntoBatches([...new Set(clientIds)], MAX_CONCURRENT_TRANSACTION_COUNT)) {
    const results = await Promise.all(batchIds.map(changeClient));
    changedCount += results.filter(Boolean).length;
  }
  await recountAuthorsOfClients(context, orgId, clientIds);
  return { changedCount };
}

export function deletePooledClients(context: ServerContext, userId: string, batch: ClientBatch) {
  const scope = { orgId: batch.orgId, userId };
  return changeClients(context, batch, async (clientId) => {
    const task = await runAsMember(context, scope, 'manager', async (session) => {
      const { transaction } = session;
      const snapshot = await transaction.get(session.getCollection('clients').doc(clientId));
      const client = parseRecord(clientSchema, snapshot);
      if (!client?.inPool) return null;
      (await prepareClientArchive(context, transaction, scope, client)).stageArchive();
      return stageRemoval(transaction, snapshot, scope, 'clients');
    });
    if (task) await runCleanupTask(context, task);
    return task !== null;
  });
}

export async function listDeletedClients(
  { firestore, now }: ServerContext,
  userId: string,
  { orgId }: { orgId: string },
): Promise<{ clients: DeletedClient[] }> {
  const actor = await requireMembership(firestore, { orgId, userId }, 'manager');
  const query = getOrganizationCollection(firestore, orgId, DELETED_CLIENTS)
    .where('deletedAt', '>', getRetentionStart(now()))
    .orderBy('deletedAt', 'desc');
  return {
    clients: parseRecords(deletedClientSchema, await query.get()).filter((client) =>
      canReadClient(actor, client),
    ),
  };
}

/** Returns whether the client was restored. */
async function restoreClient(
  session: OrganizationSession,
  actor: Membership,
  clientId: string,
): Promise<boolean> {
  const { transaction, now } = session;
  const reference = getArchiveReference(session.firestore, actor.orgId, clientId);
  const deletedClient = parseRecord(deletedClientSchema, await transaction.get(reference));
  if (!deletedClient || deletedClient.deletedAt <= getRetentionStart(now)) return false;
  assertPermitted(canReadClient(actor, deletedClient), actor, `restore clientId ${clientId}`);
  const { docs } = await transaction.get(
    reference.collection(ARCHIVED_RECORDS).where('deletedAt', '==', deletedClient.deletedAt),
  );
  const records = await Promise.all(
    docs.map(async (snapshot) => {
      const { collection, id, data } = snapshot.data() as ArchivedRecord;
      return { collection, data, target: await transaction.get(session.getCollection(collection).doc(id)) };
    }),
  );

  for (const { collection, data, target } of records) {
    if (collection === 'notes') {
      if (isLiveRecord(target) && target.get('clientId') === null)
        transaction.update(target.ref, addSyncStamp({ clientId }));
    } else if (isLiveRecord(target)) {
      // An edit on its assignee's other device has recreated it. The stamp makes that device fetch the history.
      transaction.update(target.ref, addSyncStamp({}));
    } else if (collection === 'clients') {
      const client = clientSchema.parse(data);
      transaction.set(
        target.ref,
        addSyncStamp({ ...client, ...getAssignmentFields(client, null), reassignedAt: now }),
      );
      stageHistoryEntry(session, {
        clientId,
        kind: 'released',
        isRestoration: true,
        actorId: actor.userId,
        previousAssigneeId: client.assigneeId,
        assigneeId: null,
      });
    } else transaction.set(target.ref, isCollectionName(collection) ? addSyncStamp(data) : data);
  }
  for (const { ref } of docs) transaction.delete(ref);
  transaction.delete(reference);
  return true;
}

export function restoreClients(context: ServerContext, userId: string, batch: ClientBatch) {
  return changeClients(context, batch, (clientId) =>
    runAsMember(context, { orgId: batch.orgId, userId }, 'manager', (session, actor) =>
      restoreClient(session, actor, clientId),
    ),
  );
}
