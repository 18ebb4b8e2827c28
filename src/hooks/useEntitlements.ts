import {
  type Entitlement,
  getAvailableMinutes,
  hasFeature,
  ownsPlan,
  type Plan,
  PLANS,
} from '@cuemark/domain';
import { useRecords } from './useRecords';
import { useServerTime } from './useServerTime';

export interface EntitlementSummary {
  entitlements: readonly Entitlement[];
  hasAi: boolean;
  hasComic: boolean;
  availableMinutes: number;
  /** The current subscription and the non-consumable packs. */
  ownedPlans: Plan[];
}

/** The device's copy of the entitlements, so it works offline. The server checks every paid call again. */
export function useEntitlements(): EntitlementSummary {
  const entitlements = useRecords('entitlements');
  const now = useServerTime();
  return {
    entitlements,
    hasAi: hasFeature(entitlements, 'ai', now),
    hasComic: hasFeature(entitlements, 'comic', now),
    availableMinutes: getAvailableMinutes(entitlements, now),
    ownedPlans: Object.values(PLANS).filter((plan) => ownsPlan(entitlements, plan, now)),
  };
}
