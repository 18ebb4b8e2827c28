import { z } from 'zod';
import { type AppError, idSchema, MINUTE_MS, timestampSchema } from '../common';
import { createBillingError } from './billingError';

export const entitlementKeySchema = z.enum(['ai_basic', 'ai_pro', 'comic_pack']);
export type EntitlementKey = z.infer<typeof entitlementKeySchema>;

/** Server-written; `id` equals `key`, which in an organisation follows `orgId` and an underscore. */
export const entitlementSchema = z.object({
  id: idSchema,
  /** In an organisation, the user who last changed the balance. */
  userId: idSchema,
  orgId: idSchema.nullable().default(null),
  key: entitlementKeySchema,
  /** As of the last write; `isEntitlementActive` also applies `expiresAt`. */
  active: z.boolean(),
  /** End of the subscription period; null without a subscription. */
  expiresAt: timestampSchema.nullable(),
  creditsMinutes: z.int(),
  /** The part of `creditsMinutes` that came from minute packs, which outlasts `expiresAt`. */
  packMinutes: z.int().default(0),
  /** The paid packs that have minutes left. */
  packCount: z.int().default(0),
  /** Comes from a store's test purchase, which has small limits. */
  isSandbox: z.boolean().default(false),
  /** The subscription that replaces this one at `expiresAt`. */
  nextKey: entitlementKeySchema.nullable().default(null),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

type PaidFeature = 'ai' | 'comic';

const FEATURE_BY_ENTITLEMENT_KEY: Record<EntitlementKey, PaidFeature> = {
  ai_basic: 'ai',
  ai_pro: 'ai',
  comic_pack: 'comic',
};

export interface EntitlementRequirement {
  feature: PaidFeature;
  requiredMinutes?: number;
}

/** Credits that a transcription uses: the audio minutes, rounded up. */
export function getRequiredMinutes(durationMs: number): number {
  return Math.ceil(durationMs / MINUTE_MS);
}

export function isExpired({ expiresAt }: { expiresAt: number | null }, now: number): boolean {
  return expiresAt !== null && expiresAt <= now;
}

export function isEntitlementActive(entitlement: Entitlement, now: number): boolean {
  return entitlement.active && (!isExpired(entitlement, now) || entitlement.packMinutes > 0);
}

export function hasFeature(entitlements: readonly Entitlement[], feature: PaidFeature, now: number): boolean {
  return entitlements.some(
    (entitlement) =>
      FEATURE_BY_ENTITLEMENT_KEY[entitlement.key] === feature && isEntitlementActive(entitlement, now),
  );
}

export function getAvailableMinutes(entitlements: readonly Entitlement[], now: number): number {
  return entitlements
    .filter((entitlement) => entitlement.active)
    .reduce(
      (total, entitlement) =>
        total + (isExpired(entitlement, now) ? entitlement.packMinutes : entitlement.creditsMinutes),
      0,
    );
}

export function meetsRequirement(
  entitlements: readonly Entitlement[],
  { feature, requiredMinutes = 0 }: EntitlementRequirement,
  now: number,
): boolean {
  return hasFeature(entitlements, feature, now) && getAvailableMinutes(entitlements, now) >= requiredMinutes;
}

/** Says why `entitlements` do not meet the requirement. */
export function createRequirementError(
  entitlements: readonly Entitlement[],
  { feature, requiredMinutes }: EntitlementRequirement,
  now: number,
): AppError {
  return hasFeature(entitlements, feature, now)
    ? createBillingError(
        'insufficient_minutes',
        `requiredMinutes ${requiredMinutes} exceeds availableMinutes ${getAvailableMinutes(entitlements, now)}`,
      )
    : createBillingError('entitlement_required', `No active entitlement covers feature ${feature}`);
}
