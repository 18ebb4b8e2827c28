import { DAY_MS, isDowngrade, planIdSchema } from '@cuemark/domain';
import { z } from 'zod';

/** What one store transaction gave. */
export const grantSchema = z.object({
  id: z.string(),
  /** Shared by the periods of one subscription. */
  purchaseId: z.string(),
  replacedPurchaseId: z.string().nullable(),
  planId: planIdSchema,
  /** A grace period extends it, and Google shortens it when another plan replaces this one. */
  expiresAt: z.int().nullable(),
  isRevoked: z.boolean(),
  remainingMinutes: z.int(),
  /** Whether the ledger's balance includes `remainingMinutes`. */
  isActive: z.boolean(),
  /** The first `expiresAt`. */
  periodEndsAt: z.int().nullable().default(null),
  /** Ids of later transactions that continue this period without a payment. */
  aliasIds: z.array(z.string()).default([]),
  /** The grant that took over the unused minutes at a change of plan. */
  successorId: z.string().nullable().default(null),
  /** The plan of the next period, when it is another one. */
  nextPlanId: planIdSchema.nullable().default(null),
  /** The minutes that a sandbox purchase gave; null for a paid one. */
  sandboxMinutes: z.int().nullable().default(null),
});
export type Grant = z.infer<typeof grantSchema>;

/** A store's latest description of a transaction. */
export interface GrantUpdate extends Pick<
  Grant,
  'id' | 'purchaseId' | 'replacedPurchaseId' | 'planId' | 'expiresAt' | 'isRevoked' | 'remainingMinutes'
> {
  isSandbox?: boolean;
  /** Undefined when the description does not include it. */
  nextPlanId?: Grant['nextPlanId'];
}

export const getExpiry = ({ expiresAt }: Pick<Grant, 'expiresAt'>) => expiresAt ?? Number.MAX_SAFE_INTEGER;
const getPeriodEnd = (grant: Grant) => grant.periodEndsAt ?? getExpiry(grant);
const getLatestExpiry = (grant: Grant) => Math.max(getPeriodEnd(grant), getExpiry(grant));

/** The still running period of `update`'s subscription, or of the subscription that it replaces. */
export function findCurrentPeriod(
  grants: readonly Grant[],
  update: GrantUpdate,
  now: number,
): Grant | undefined {
  const [grant] = grants
    .filter(({ purchaseId }) => purchaseId === update.purchaseId || purchaseId === update.replacedPurchaseId)
    .sort((first, second) => getPeriodEnd(second) - getPeriodEnd(first));
  return grant?.successorId === null && getLatestExpiry(grant) > now ? grant : undefined;
}

/** Google moves the rest of a period to a new purchase at a deferred downgrade and at a repeated sign-up. */
export function isContinuation(period: Grant, update: GrantUpdate): boolean {
  return (
    update.replacedPurchaseId === period.purchaseId &&
    update.planId === period.planId &&
    getExpiry(update) <= getLatestExpiry(period) + DAY_MS
  );
}

/** Whether `grant` ends `period` early. A renewal does not, although Apple bills it up to a day ahead. */
export function isPlanChange(period: Grant, grant: Grant): boolean {
  return (
    grant.replacedPurchaseId === period.purchaseId ||
    (isDowngrade(grant.planId, period.planId) && getPeriodEnd(grant) > getPeriodEnd(period))
  );
}

/** True once a later period or another plan has replaced this period of a subscription. */
export function isSuperseded(grant: Grant, grants: readonly Grant[], now: number): boolean {
  const isLaterPeriod = (other: Grant) =>
    other.purchaseId === grant.purchaseId &&
    getPeriodEnd(other) > getPeriodEnd(grant) &&
    !(isDowngrade(grant.planId, other.planId) && now < getPeriodEnd(grant));
  return (
    grant.successorId !== null ||
    grants.some((other) => other.replacedPurchaseId === grant.purchaseId || isLaterPeriod(other))
  );
}
