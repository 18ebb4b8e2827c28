import { z } from 'zod';
import { AppError, DAY_MS, formatDelay, idSchema, timestampSchema } from '../common';
import { createBillingError } from './billingError';
import { type Entitlement, isEntitlementActive } from './entitlement';
import { type AllowanceKind, DAILY_LIMITS, FREE_LIMITS, getLimit } from './limits';

const WARNING_FRACTION = 0.8;

/** What one workspace has used of its limits. Server-written; `id` is `getUsageId(orgId)`. */
export const usageSchema = z.object({
  id: idSchema,
  orgId: idSchema.nullable(),
  /** Includes the uploads that are in progress. */
  storedBytes: z.int(),
  /** An organisation's quota, which depends on its members' plans. Null for a user. */
  storageLimit: z.object({ sizeBytes: z.int(), computedAt: timestampSchema }).nullable(),
  /** By `AllowanceKind`. A counter of another period counts as 0. */
  counters: z.record(z.string(), z.object({ count: z.int(), resetsAt: timestampSchema.nullable() })),
});
export type Usage = z.infer<typeof usageSchema>;

export interface LimitStatus {
  used: number;
  limit: number;
}

export interface AllowanceStatus extends LimitStatus {
  kind: AllowanceKind;
  /** The organisation whose members share it. */
  orgId: string | null;
  /** Null for the lifetime allowance of sandbox purchases. */
  resetsAt: number | null;
}

/** User-facing plural nouns. */
export const ALLOWANCE_NAMES: Record<AllowanceKind, string> = {
  question: 'Assistant questions',
  generation: 'AI rewrites, Skill runs and comics',
  extraction: 'document and photo scans',
  failedJob: 'failed recordings',
  refundedMinute: 'minutes of failed recordings',
};

export function getUsageId(orgId: string | null): string {
  return orgId ?? 'personal';
}

/** Stands for a workspace that has no `usage` record yet. */
export function createUsage(orgId: string | null): Usage {
  return { id: getUsageId(orgId), orgId, storedBytes: 0, storageLimit: null, counters: {} };
}

/** In bytes. `entitlements` are the user's, and apply only to the private workspace. */
export function getStorageStatus(
  usage: Usage,
  entitlements: readonly Entitlement[],
  now: number,
): LimitStatus {
  const limit =
    usage.orgId === null
      ? getLimit(entitlements, 'storageBytes', now)
      : (usage.storageLimit?.sizeBytes ?? FREE_LIMITS.storageBytes);
  return { used: usage.storedBytes, limit };
}

const isDailyKind = (kind: AllowanceKind): kind is keyof typeof DAILY_LIMITS => kind in DAILY_LIMITS;

function getAllowancePeriod(entitlements: readonly Entitlement[], kind: AllowanceKind, now: number) {
  if (isDailyKind(kind)) return { limit: DAILY_LIMITS[kind], resetsAt: now - (now % DAY_MS) + DAY_MS };
  const activeEntitlements = entitlements.filter((entitlement) => isEntitlementActive(entitlement, now));
  const date = new Date(now);
  return {
    limit: getLimit(entitlements, kind, now),
    resetsAt: activeEntitlements.every(({ isSandbox }) => isSandbox)
      ? null
      : Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + 1),
  };
}

export function getAllowanceStatus(
  usage: Usage,
  entitlements: readonly Entitlement[],
  kind: AllowanceKind,
  now: number,
): AllowanceStatus {
  const period = getAllowancePeriod(entitlements, kind, now);
  const counter = usage.counters[kind];
  const used = counter?.resetsAt === period.resetsAt ? counter.count : 0;
  return { ...period, kind, orgId: usage.orgId, used };
}

/** The organisation's allowance applies first, and the user's once that is used up. */
export function selectAllowance(shared: AllowanceStatus, own: AllowanceStatus): AllowanceStatus {
  return shared.used < shared.limit || (shared.limit > 0 && own.limit === 0) ? shared : own;
}

export function isNearLimit({ used, limit }: LimitStatus): boolean {
  return limit > 0 && used >= limit * WARNING_FRACTION;
}

export function describeReset({ resetsAt }: AllowanceStatus, now: number): string {
  return resetsAt === null
    ? "The limits of a test purchase don't renew."
    : `The limit renews in ${formatDelay(resetsAt - now)}.`;
}

/** Throws `allowance_exceeded`, or `entitlement_required` when no plan includes the allowance. */
export function assertAllowanceRemains(status: AllowanceStatus, now: number): void {
  const { kind, used, limit } = status;
  if (limit === 0)
    throw createBillingError('entitlement_required', `No active entitlement covers kind ${kind}`);
  if (used < limit) return;
  throw new AppError(
    'allowance_exceeded',
    `used ${used} of kind ${kind} has reached limit ${limit}`,
    `${status.orgId ? 'Your organisation has reached its' : "You've reached your"} limit of ${limit.toLocaleString('en')} ${ALLOWANCE_NAMES[kind]}. ${describeReset(status, now)}`,
  );
}
