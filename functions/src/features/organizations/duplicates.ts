import {
  type Client,
  clientSchema,
  createCommonError,
  createOrganizationError,
  type FindDuplicateHoldersInput,
  findDuplicateReason,
  getDependentCollections,
  getEditedFields,
  getLinkingCollections,
  getPrivateScope,
  HOUR_MS,
  isCollectionName,
  type MergeClientsInput,
  NO_REPLY_LIMIT,
} from '@cuemark/domain';
import type { WorkspaceCache } from '../../data/assistant/WorkspaceCache';
import { runCleanupTask, stageRemoval } from '../../data/cleanup/cleanupTasks';
import type { ServerContext } from '../../data/common/context';
import { consumeRateLimit } from '../../data/common/rateLimit';
import { addSyncStamp, getScopeCollection, isLiveRecord, parseRecord } from '../../data/common/records';
import { prepareClientArchive } from '../../data/organizations/clientArchive';
import { assertPermitted, requireMembership } from '../../data/organizations/membership';
import { readHistory, readSupervisors } from './assignments';
import { readLatestFollowUps, stageClientActivity } from './clientActivity';
import { type OrganizationSession, runAsMember } from './session';
import { readSubmissions } from './submissions';

/** Bounds how many names and numbers a member can test against clients that they cannot read. */
const LOOKUP_RATE_LIMIT = { name: 'findDuplicateHolders', maxCount: 240, windowMs: HOUR_MS };

/** Owners write clients directly, so no stored index of their contact details can be current. */
export async function findDuplicateHolders(
  context: ServerContext & { cache: WorkspaceCache },
  userId: string,
  { orgId, client, excludedIds }: FindDuplicateHoldersInput,
): Promise<{ assigneeIds: (string | null)[] }> {
  await requireMembership(context.firestore, { orgId, userId });
  await consumeRateLimit(context, LOOKUP_RATE_LIMIT, userId);
  const clients = await context.cache.getWorkspace({ orgId, userId }, context.now()).readRecords('clients');
  const excludedIdSet = new Set(excludedIds);
  const duplicates = clients.filter(
    (other) => !excludedIdSet.has(other.id) && findDuplicateReason(client, other),
  );
  return { assigneeIds: [...new Set(duplicates.map(({ assigneeId }) => assigneeId))] };
}

/** Replaces the `clientId` of a merged client, which a device that was offline still uses. */
export async function redirectMergedClients<Row extends object>(
  session: OrganizationSession,
  records: readonly Row[],
): Promise<Row[]> {
  async function readCurrentId(clientId: string): Promise<string> {
    const snapshot = await session.transaction.get(session.getCollection('clients').doc(clientId));
    const mergedInto: unknown = snapshot.get('mergedInto');
    return typeof mergedInto === 'string' ? readCurrentId(mergedInto) : clientId;
  }
  return Promise.all(
    records.map(async (record) =>
      'clientId' in record ? { ...record, clientId: await readCurrentId(String(record.clientId)) } : record,
    ),
  );
}

/** Every document that refers to `clientId`: the organisation's, and the private ones of its past readers. */
async function readReferences(session: OrganizationSession, { id: clientId, assigneeId }: Client) {
  const [history, supervisors] = await Promise.all([
    readHistory(session, clientId),
    readSupervisors(session),
  ]);
  const readerIds = [
    assigneeId,
    ...history.map(({ previousAssigneeId }) => previousAssigneeId),
    ...supervisors.map(({ userId }) => userId),
  ].filter((userId) => userId !== null);
  const sharedSources = [
    ...getDependentCollections('clients'),
    ...getLinkingCollections('clientId', session.organization.id),
  ].map(({ collection, field }) => ({ query: session.getCollection(collection), field }));
  const privateSources = [...new Set(readerIds)].flatMap((userId) =>
    [...getLinkingCollections('clientId', null), { collection: 'unreadComments', field: 'subjectId' }].map(
      ({ collection, field }) => ({
        query: getScopeCollection(session.firestore, getPrivateScope(userId), collection),
        field,
      }),
    ),
  );
  const references = await Promise.all(
    [...sharedSources, ...privateSources].map(async ({ query, field }) => {
      const { docs } = await session.transaction.get(
        query.where(field, '==', clientId).select('isTombstone'),
      );
      return docs.filter(isLiveRecord).map(({ ref }) => ({ reference: ref, field }));
    }),
  );
  return references.flat();
}

/** The earlier start counts, so that merging into a new client neither delays a release nor permits a deletion. */
function mergeTenure(clients: Client[]): Pick<Client, 'createdAt' | 'reassignedAt'> {
  const heldSince = Math.min(...clients.map(({ reassignedAt, createdAt }) => reassignedAt ?? createdAt));
  return {
    createdAt: Math.min(...clients.map(({ createdAt }) => createdAt)),
    reassignedAt: clients.some(({ reassignedAt }) => reassignedAt !== null) ? heldSince : null,
  };
}

/** The duplicate is archived like a deleted client, so a manager can restore its values. */
export async function mergeClients(
  context: ServerContext,
  userId: string,
  input: MergeClientsInput,
): Promise<null> {
  const scope = { orgId: input.orgId, userId };
  const clientId = input.client.id;
  if (clientId === input.duplicate.id)
    throw createCommonError('invalid_input', `duplicate.id equals client.id ${clientId}`);

  const task = await runAsMember(context, scope, 'member', async (session, actor) => {
    const { transaction } = session;
    const [submission] = await readSubmissions(session, 'clients', [input.client]);
    const duplicateSnapshot = await transaction.get(session.getCollection('clients').doc(input.duplicate.id));
    const client = submission && parseRecord(clientSchema, submission.snapshot);
    const duplicate = parseRecord(clientSchema, duplicateSnapshot);
    assertPermitted(
      submission !== undefined && client?.ownerId === userId,
      actor,
      `merge clientId ${clientId}`,
    );
    if (duplicateSnapshot.get('mergedInto') === clientId) return null;
    assertPermitted(duplicate?.ownerId === userId, actor, `merge clientId ${input.duplicate.id}`);
    if (client.updatedAt !== input.client.updatedAt || duplicate.updatedAt !== input.duplicate.updatedAt)
      throw createOrganizationError(
        'merge_outdated',
        `clientId ${clientId} or ${duplicate.id} has a newer version`,
      );

    const [references, archive, followUps, duplicateFollowUps] = await Promise.all([
      readReferences(session, duplicate),
      prepareClientArchive(context, transaction, scope, duplicate),
      readLatestFollowUps(session, clientId, NO_REPLY_LIMIT),
      readLatestFollowUps(session, duplicate.id, NO_REPLY_LIMIT),
    ]);
    const editedFields = getEditedFields('clients', client, submission.record);
    const changes = {
      ...Object.fromEntries(
        Object.entries(submission.record).filter(([field]) => editedFields.includes(field)),
      ),
      ...mergeTenure([client, duplicate]),
      updatedAt: Math.max(session.now, client.updatedAt + 1),
    };
    transaction.update(submission.snapshot.ref, changes);
    stageClientActivity(session, { ...client, ...changes }, [...followUps, ...duplicateFollowUps]);
    for (const { reference, field } of references) {
      const link = { [field]: clientId };
      transaction.update(reference, isCollectionName(reference.parent.id) ? addSyncStamp(link) : link);
    }
    archive.stageArchive();
    const cleanupTask = stageRemoval(transaction, duplicateSnapshot, scope, 'clients');
    transaction.update(duplicateSnapshot.ref, { mergedInto: clientId });
    return cleanupTask;
  });
  if (task) await runCleanupTask(context, task);
  return null;
}
