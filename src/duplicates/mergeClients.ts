import {
  AppError,
  type Client,
  clientSchema,
  createOrganizationError,
  deriveId,
  getEditedFields,
} from '@cuemark/domain';
import type { OrganizationApi } from '../organizations';
import { findChildren, type LocalDatabase, type ReplicaTransaction } from '../storage';
import { MERGED_CLIENTS, stageClientLinks, SYNC_CONFLICTS, type SyncEngine } from '../sync';
import type { MergePlan } from './planMerge';

interface MergeDependencies {
  database: LocalDatabase;
  sync: Pick<SyncEngine, 'flushRecord'>;
  organizationApi: Pick<OrganizationApi, 'mergeClients' | 'requireServer'>;
}

function stagePrivateMerge(database: LocalDatabase, transaction: ReplicaTransaction, plan: MergePlan): void {
  const { client, duplicate } = plan;
  const clients = database.getTable('clients');
  const storedClient = clients.get(client.id);
  if (
    storedClient?.updatedAt !== client.updatedAt ||
    clients.get(duplicate.id)?.updatedAt !== duplicate.updatedAt
  )
    throw createOrganizationError(
      'merge_outdated',
      `clientId ${client.id} or ${duplicate.id} has a newer version`,
    );

  const editedFields = getEditedFields('clients', storedClient, client);
  transaction.update(
    'clients',
    client.id,
    Object.fromEntries(Object.entries(client).filter(([field]) => editedFields.includes(field))),
  );
  // A device cannot change a record's parent. The id is derived, so two devices' merges create one copy.
  for (const followUp of database.getTable('followUps').findBy('clientId', duplicate.id)) {
    const id = deriveId('mergedFollowUp', followUp.id, client.id);
    // The copy exists when another device's edit has restored a duplicate that was merged before.
    if (!database.getTable('followUps').get(id))
      transaction.create('followUps', { ...followUp, id, clientId: client.id });
    transaction.remove('followUps', followUp.id);
  }
  // As the parent of the merged history, the kept client outlasts a concurrent removal even with unchanged values.
  transaction.enqueueParents('followUps', { id: duplicate.id, clientId: client.id });
  stageClientLinks(database, transaction, duplicate.id, client.id);
  transaction.setLocal(MERGED_CLIENTS, { id: duplicate.id, mergedInto: client.id });
  transaction.remove('clients', duplicate.id);
}

/** The plan lacks this device's side of a conflict, which would end with the merge. */
function assertNoConflict(database: LocalDatabase, { id, name }: Client): void {
  const recordIds = [id, ...findChildren(database, 'clients', id).map(({ record }) => record.id)];
  const conflicts = database.getLocalTable(SYNC_CONFLICTS).getAll();
  if (!conflicts.some(({ recordId }) => recordIds.includes(recordId))) return;
  throw new AppError(
    'merge_has_conflict',
    `clientId ${id} has an unresolved conflict`,
    `${name} was changed on two devices. Choose what to keep, and then merge.`,
  );
}

/** Atomic. An organisation's merge moves colleagues' records, so the server performs it. */
export async function mergeClients(
  { database, sync, organizationApi }: MergeDependencies,
  plan: MergePlan,
): Promise<void> {
  const { client, duplicate } = plan;
  for (const record of [client, duplicate]) assertNoConflict(database, record);
  const { error } = clientSchema.safeParse(client);
  if (error) {
    throw new AppError(
      'merge_too_long',
      `The merged ${error.issues.map(({ path }) => path.join('.')).join(', ')} exceeds its limit`,
      'Together, their needs or notes are too long for one client. Shorten them first.',
    );
  }
  if (client.orgId === null)
    return database.runReplicaTransaction((transaction) => stagePrivateMerge(database, transaction, plan));

  organizationApi.requireServer();
  await Promise.all([
    sync.flushRecord('clients', client.id),
    sync.flushRecord('clients', duplicate.id),
    ...findChildren(database, 'clients', duplicate.id).map(({ collection, record }) =>
      sync.flushRecord(collection, record.id),
    ),
  ]);
  const { id, updatedAt } = duplicate;
  await organizationApi.mergeClients({ orgId: client.orgId, client, duplicate: { id, updatedAt } });
  // The server cannot know the links that have not synced yet.
  await database.runTransaction((transaction) => stageClientLinks(database, transaction, id, client.id));
}
