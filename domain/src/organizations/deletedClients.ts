import { z } from 'zod';
import { type Client, clientSchema } from '../clients';
import { defineCallable, idSchema, MINUTE_MS, timestampSchema } from '../common';
import { clientBatchSchema } from './contracts';

export const CLIENT_RETENTION_DAYS = 30;

/**
 * Whether the assignee may delete `client`: it has been theirs since its creation, and they own all of its
 * `relatedRecords`, which are its follow-ups, comments and linked notes.
 */
export function canDeleteClient(
  { ownerId, reassignedAt }: Pick<Client, 'ownerId' | 'reassignedAt'>,
  relatedRecords: readonly { ownerId?: unknown }[],
): boolean {
  return reassignedAt === null && relatedRecords.every((record) => record.ownerId === ownerId);
}

export const deletedClientSchema = clientSchema
  .pick({ id: true, name: true, assigneeId: true, unitPath: true, inPool: true })
  .extend({ deletedAt: timestampSchema, actorId: idSchema });
export type DeletedClient = z.infer<typeof deletedClientSchema>;

function defineBatchCallable(name: string) {
  const output = z.object({ changedCount: z.int() });
  return defineCallable({ name, input: clientBatchSchema, output, timeoutMs: 9 * MINUTE_MS });
}

/** Skips the clients that have left the pool. */
export const deletePooledClientsContract = defineBatchCallable('deletePooledClients');

/** Returns clients to the pool with their history. Skips those that are not restorable. */
export const restoreClientsContract = defineBatchCallable('restoreClients');

/** The restorable clients of the pool and of the caller's subtree, newest first. */
export const listDeletedClientsContract = defineCallable({
  name: 'listDeletedClients',
  input: z.object({ orgId: idSchema }),
  output: z.object({ clients: z.array(deletedClientSchema) }),
});
