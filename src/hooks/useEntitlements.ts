import {
  type Entitlement,
  findPayer,
  getSpendableMinutes,
  hasFeature,
  ownsPlan,
  type Payer,
  type Plan,
  PLANS,
} from '@cuemark/domain';
import { readEntitlements, readPayers } from '../billing';
import { useDatabaseReader } from './useDatabaseReader';
import { useServerTime } from './useServerTime';

export interface EntitlementSummary {
  /** The user's own. */
  entitlements: readonly Entitlement[];
  payers: Payer[];
  hasAi: boolean;
  hasComic: boolean;
  /** The most that one recording can use. */
  availableMinutes: number;
  /** The current subscription and the non-consumable packs. */
  ownedPlans: Plan[];
}

/**
 * What pays for work in the workspace `orgId`, by the device's copy, so it works offline. The server checks every
 * paid call again.
 */
export function useEntitlements(orgId: string | null = null): EntitlementSummary {
  const database = useDatabaseReader();
  const now = useServerTime();
  const entitlements = readEntitlements(database, null);
  const payers = readPayers(database, orgId, now);
  return {
    entitlements,
    payers,
    hasAi: findPayer(payers, { feature: 'ai' }, now) !== undefined,
    hasComic: hasFeature(entitlements, 'comic', now),
    availableMinutes: Math.max(...payers.map((payer) => getSpendableMinutes(payer, now))),
    ownedPlans: Object.values(PLANS).filter((plan) => ownsPlan(entitlements, plan, now)),
  };
}
