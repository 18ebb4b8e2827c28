import { z } from 'zod';
import { type Entitlement, type EntitlementKey, isExpired } from './entitlement';

/** Also the product id in App Store Connect and in Play Console. */
export const planIdSchema = z.enum([
  'ai_basic_monthly',
  'ai_pro_monthly',
  'minutes_120',
  'minutes_600',
  'comic_pack',
]);
export type PlanId = z.infer<typeof planIdSchema>;

export type PlanKind = 'subscription' | 'consumable' | 'nonConsumable';

export interface Plan {
  id: PlanId;
  name: string;
  kind: PlanKind;
  entitlementKey: EntitlementKey;
  /** Per month for a subscription, otherwise once. */
  minutes: number;
}

export const PLANS: { [Id in PlanId]: Plan & { id: Id } } = {
  ai_basic_monthly: {
    id: 'ai_basic_monthly',
    name: 'AI Basic',
    kind: 'subscription',
    entitlementKey: 'ai_basic',
    minutes: 600,
  },
  ai_pro_monthly: {
    id: 'ai_pro_monthly',
    name: 'AI Pro',
    kind: 'subscription',
    entitlementKey: 'ai_pro',
    minutes: 2400,
  },
  minutes_120: {
    id: 'minutes_120',
    name: '120-minute pack',
    kind: 'consumable',
    entitlementKey: 'ai_basic',
    minutes: 120,
  },
  minutes_600: {
    id: 'minutes_600',
    name: '600-minute pack',
    kind: 'consumable',
    entitlementKey: 'ai_basic',
    minutes: 600,
  },
  comic_pack: {
    id: 'comic_pack',
    name: 'Comic pack',
    kind: 'nonConsumable',
    entitlementKey: 'comic_pack',
    minutes: 0,
  },
};

export function findPlan(productId: string | undefined): Plan | undefined {
  return Object.values(PLANS).find((plan) => plan.id === productId);
}

/** Whether the user holds `plan` now. A consumable is never held: it can be bought again. */
export function ownsPlan(entitlements: readonly Entitlement[], plan: Plan, now: number): boolean {
  const entitlement = entitlements.find(({ key }) => key === plan.entitlementKey);
  if (!entitlement?.active || plan.kind === 'consumable') return false;
  return plan.kind === 'nonConsumable' || (entitlement.expiresAt !== null && !isExpired(entitlement, now));
}

/** Both are subscriptions. A downgrade starts when the paid period ends; an upgrade starts at once. */
export function isDowngrade(currentPlanId: PlanId, newPlanId: PlanId): boolean {
  return PLANS[newPlanId].minutes < PLANS[currentPlanId].minutes;
}
