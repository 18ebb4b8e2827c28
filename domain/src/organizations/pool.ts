import { z } from 'zod';
import type { Client } from '../clients';
import { DAY_MS, idSchema, timestampSchema } from '../common';
import { organizationSchema } from './organization';

export const RELEASE_WARNING_DAYS = 3;

export const poolRulesSchema = organizationSchema.pick({
  poolReleaseDays: true,
  poolClaimLimit: true,
  keepWonClients: true,
});
export type PoolRules = z.infer<typeof poolRulesSchema>;

/** One entry of a client's assignment history. */
export const assignmentSchema = z.object({
  id: idSchema,
  clientId: idSchema,
  kind: z.enum(['created', 'claimed', 'assigned', 'released', 'expired', 'handed_over']),
  /** Null for the daily job. */
  actorId: idSchema.nullable(),
  /** Null is the pool, in both fields. At creation, the previous assignee is the creator. */
  previousAssigneeId: idSchema.nullable(),
  assigneeId: idSchema.nullable(),
  at: timestampSchema,
  /** When the previous assignee's idle period had started, apart from follow-ups. */
  heldSince: timestampSchema.optional(),
  /** Marks a `released` entry that restored a deleted client. Release 1.0 rejects an unknown `kind`. */
  isRestoration: z.literal(true).optional(),
});
export type Assignment = z.infer<typeof assignmentSchema>;

type IdleClient = Pick<Client, 'inPool' | 'status' | 'createdAt' | 'lastFollowUpAt' | 'reassignedAt'>;

/** Days until the daily job may release the client, rounded up: 0 when it is due, null when it is exempt. */
export function getDaysUntilRelease(client: IdleClient, rules: PoolRules, now: number): number | null {
  if (client.inPool || (rules.keepWonClients && client.status === 'won')) return null;
  const idleSince = Math.max(client.lastFollowUpAt ?? client.createdAt, client.reassignedAt ?? 0);
  return Math.max(0, Math.ceil((idleSince + rules.poolReleaseDays * DAY_MS - now) / DAY_MS));
}

/** The `reassignedAt` of a client that `userId` takes. One whom they released recently keeps its idle period. */
export function getIdlePeriodStart(
  history: readonly Assignment[],
  userId: string,
  rules: PoolRules,
  now: number,
): number {
  const releases = history.filter(
    ({ kind, actorId, previousAssigneeId, at }) =>
      kind === 'released' &&
      actorId === userId &&
      previousAssigneeId === userId &&
      at > now - rules.poolReleaseDays * DAY_MS,
  );
  return Math.min(now, ...releases.map(({ heldSince = now }) => heldSince));
}

/** Never negative, although a lowered limit can leave a member above it. */
export function getRemainingCapacity(clientCount: number, { poolClaimLimit }: PoolRules): number {
  return Math.max(0, poolClaimLimit - clientCount);
}

export function getResourceUsePercent(clientCount: number, { poolClaimLimit }: PoolRules): number {
  return Math.round((100 * clientCount) / poolClaimLimit);
}
