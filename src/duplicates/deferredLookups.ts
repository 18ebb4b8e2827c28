import { type Client, getMembershipId } from '@cuemark/domain';
import { getMemberName } from '../organizations';
import type { LocalDatabase, LocalTableDefinition } from '../storage';
import { SYNC_NOTICES } from '../sync';
import type { NetworkMonitor, Unsubscribe } from '../types';
import { createSerialTask } from '../utils/createSerialTask';
import { type DuplicateReport, findHolders, type LookupDependencies } from './findDuplicates';

/** A client that was saved without the server's answer. `excludedIds` are the matches that the user has seen. */
const DEFERRED_LOOKUPS: LocalTableDefinition<{ id: string; excludedIds: string[] }> = {
  name: 'duplicateLookups',
};

export function deferLookup(
  database: LocalDatabase,
  clientId: string,
  { duplicates }: DuplicateReport,
): Promise<void> {
  const excludedIds = [clientId, ...duplicates.map(({ client }) => client.id)];
  return database.runTransaction((transaction) =>
    transaction.setLocal(DEFERRED_LOOKUPS, { id: clientId, excludedIds }),
  );
}

/** `Bob Hale (with Ada Admin, in the pool)`. */
function describeMatch(database: LocalDatabase, client: Client, assigneeIds: (string | null)[]): string {
  const holders = assigneeIds.map((assigneeId) => {
    if (assigneeId === null) return 'in the pool';
    if (assigneeId === database.ownerId) return 'with you';
    const member = database.getTable('memberships').get(getMembershipId(client.orgId ?? '', assigneeId));
    return `with ${member ? getMemberName(member) : 'a colleague'}`;
  });
  return `${client.name} (${holders.join(', ')})`;
}

/** Repeats each deferred lookup until the server answers, and reports a match as a notice. */
export function startDeferredLookups({
  database,
  network,
  organizationApi,
}: LookupDependencies & { network: NetworkMonitor }): Unsubscribe {
  const lookups = database.getLocalTable(DEFERRED_LOOKUPS);
  const task = createSerialTask('Deferred duplicate lookup', async () => {
    if (!network.getState().isOnline) return;
    for (const { id, excludedIds } of lookups.getAll()) {
      const client = database.getTable('clients').get(id);
      const assigneeIds = client?.orgId
        ? await findHolders(organizationApi, client.orgId, client, excludedIds)
        : [];
      await database.runTransaction((transaction) => {
        transaction.removeLocal(DEFERRED_LOOKUPS, id);
        if (!client || assigneeIds.length === 0) return;
        const recordTitle = describeMatch(database, client, assigneeIds);
        transaction.setLocal(SYNC_NOTICES, { id: `duplicate/${id}`, kind: 'duplicate', recordTitle });
      });
    }
  });
  const unsubscribers = [lookups.subscribe(task.schedule), network.subscribe(task.schedule), task.stop];
  task.schedule();
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
