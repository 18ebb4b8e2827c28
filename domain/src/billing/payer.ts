import { hasErrorCode, sumBy } from '../common';
import { createBillingError } from './billingError';
import {
  createRequirementError,
  type Entitlement,
  type EntitlementRequirement,
  getAvailableMinutes,
  meetsRequirement,
} from './entitlement';
import type { LedgerEntry } from './ledgerEntry';

/** An account that can pay for a user's work. In a list, the organisation precedes the user. */
export interface Payer {
  /** Null for the user's own account. */
  orgId: string | null;
  entitlements: readonly Entitlement[];
  /** What the member's monthly cap still allows. Infinity without a cap. */
  remainingCapMinutes: number;
}

export function getUtcMonthStart(now: number): number {
  const date = new Date(now);
  return Date.UTC(date.getUTCFullYear(), date.getUTCMonth());
}

/** The charges less the refunds among one member's `entries`, in the UTC month of `now`. */
export function getUsedMinutes(entries: readonly LedgerEntry[], now: number): number {
  const monthStart = getUtcMonthStart(now);
  return Math.max(
    0,
    sumBy(entries, ({ at, minutes }) => (at >= monthStart ? -minutes : 0)),
  );
}

export function getSpendableMinutes({ entitlements, remainingCapMinutes }: Payer, now: number): number {
  return Math.max(0, Math.min(getAvailableMinutes(entitlements, now), remainingCapMinutes));
}

/** The first of `payers` that covers all of `requirement`. */
export function findPayer<Candidate extends Payer>(
  payers: readonly Candidate[],
  requirement: EntitlementRequirement,
  now: number,
): Candidate | undefined {
  return payers.find(
    (payer) =>
      meetsRequirement(payer.entitlements, requirement, now) &&
      getSpendableMinutes(payer, now) >= (requirement.requiredMinutes ?? 0),
  );
}

/** Whether `error` is one that `requirePayer` throws. */
export function isPaymentRefusal(error: unknown): boolean {
  return hasErrorCode(
    error,
    'entitlement_required',
    'insufficient_minutes',
    'insufficient_shared_minutes',
    'minute_cap_exceeded',
  );
}

/** Like `findPayer`, but throws the refusal of an organisation that has bought minutes, or else the user's. */
export function requirePayer<Candidate extends Payer>(
  payers: readonly Candidate[],
  requirement: EntitlementRequirement,
  now: number,
): Candidate {
  const payer = findPayer(payers, requirement, now);
  if (payer) return payer;
  const organization = payers.find(({ orgId, entitlements }) => orgId !== null && entitlements.length > 0);
  if (!organization || requirement.feature !== 'ai')
    throw createRequirementError(payers.at(-1)?.entitlements ?? [], requirement, now);
  throw createBillingError(
    meetsRequirement(organization.entitlements, requirement, now)
      ? 'minute_cap_exceeded'
      : 'insufficient_shared_minutes',
    `requiredMinutes ${requirement.requiredMinutes ?? 1} exceeds spendableMinutes ${getSpendableMinutes(organization, now)} of orgId ${organization.orgId}`,
  );
}
