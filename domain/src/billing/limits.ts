import { type Entitlement, isEntitlementActive, isExpired } from './entitlement';
import type { Plan } from './plans';

const GIGABYTE = 1024 ** 3;

export const MAX_ACTIVE_JOB_COUNT = 5;
export const SANDBOX_PURCHASE_MINUTES = 30;
export const SANDBOX_LIFETIME_MINUTES = 180;

/** Counted per UTC day, and the same on every plan. */
export const DAILY_LIMITS = { failedJob: 20, refundedMinute: 600 };

export const FREE_LIMITS = { storageBytes: GIGABYTE, question: 0, generation: 0, extraction: 0 };

/** All but `storageBytes` are counted per UTC month. */
type PlanLimits = typeof FREE_LIMITS;
export type MonthlyAllowanceKind = Exclude<keyof PlanLimits, 'storageBytes'>;
export type AllowanceKind = MonthlyAllowanceKind | keyof typeof DAILY_LIMITS;

const LIMITS_BY_TIER = {
  sandbox: { ...FREE_LIMITS, question: 100, generation: 50, extraction: 100 },
  comic_pack: { ...FREE_LIMITS, generation: 50 },
  minutePack: { storageBytes: 5 * GIGABYTE, question: 150, generation: 75, extraction: 300 },
  ai_basic: { storageBytes: 20 * GIGABYTE, question: 1000, generation: 400, extraction: 2000 },
  ai_pro: { storageBytes: 60 * GIGABYTE, question: 3000, generation: 1200, extraction: 5000 },
} satisfies Record<string, PlanLimits>;

export function getPlanLimits({ kind, entitlementKey }: Plan): PlanLimits {
  return LIMITS_BY_TIER[kind === 'consumable' ? 'minutePack' : entitlementKey];
}

function getTier(entitlement: Entitlement, now: number): keyof typeof LIMITS_BY_TIER {
  if (entitlement.isSandbox) return 'sandbox';
  const isSubscribed = entitlement.expiresAt !== null && !isExpired(entitlement, now);
  return isSubscribed || entitlement.key === 'comic_pack' ? entitlement.key : 'minutePack';
}

/** All members share an organisation's limits, so each of its packs adds to them. */
const getMultiplier = ({ orgId, packCount }: Entitlement) => (orgId ? Math.max(1, packCount) : 1);

/** The highest value of the limit `name` among the active entitlements. */
export function getLimit(entitlements: readonly Entitlement[], name: keyof PlanLimits, now: number): number {
  const values = entitlements
    .filter((entitlement) => isEntitlementActive(entitlement, now))
    .map((entitlement) => LIMITS_BY_TIER[getTier(entitlement, now)][name] * getMultiplier(entitlement));
  return Math.max(FREE_LIMITS[name], ...values);
}
