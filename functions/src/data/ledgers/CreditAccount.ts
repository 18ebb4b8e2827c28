import {
  assertRequirement,
  type Entitlement,
  entitlementKeySchema,
  isExpired,
  type LedgerEntry,
  planIdSchema,
  PLANS,
  sumBy,
} from '@cuemark/domain';
import { z } from 'zod';

/** What one store transaction gave. */
export const grantSchema = z.object({
  id: z.string(),
  /** Shared by the periods of one subscription. */
  purchaseId: z.string(),
  replacedPurchaseId: z.string().nullable(),
  planId: planIdSchema,
  expiresAt: z.int().nullable(),
  isRevoked: z.boolean(),
  remainingMinutes: z.int(),
  /** Whether the ledger's balance includes `remainingMinutes`. */
  isActive: z.boolean(),
});
export type Grant = z.infer<typeof grantSchema>;

/** The minutes that a job took from each grant. */
export const chargeSchema = z.array(z.object({ grantId: z.string(), minutes: z.int() }));
type Charge = z.infer<typeof chargeSchema>;

const sumMinutes = (grants: Grant[]) => sumBy(grants, (grant) => grant.remainingMinutes);
const getExpiry = (grant: Grant) => grant.expiresAt ?? Number.MAX_SAFE_INTEGER;

/** One user's grants at the time `now`. Every change of the balance adds a ledger entry. */
export class CreditAccount {
  readonly grants: Grant[];
  readonly newLedgerEntries: Omit<LedgerEntry, 'id'>[] = [];

  constructor(
    readonly userId: string,
    grants: readonly Grant[],
    private readonly now: number,
  ) {
    this.grants = grants.map((grant) => ({ ...grant }));
    this.settleGrants();
  }

  /** Adds the grant once. For a known `id` it updates only the expiry and the revocation, which is final. */
  applyGrant(update: Omit<Grant, 'isActive'>): void {
    const grant = this.grants.find(({ id }) => id === update.id);
    if (grant) {
      grant.expiresAt = update.expiresAt;
      grant.isRevoked ||= update.isRevoked;
    } else {
      this.grants.push({ ...update, isActive: false });
    }
    this.settleGrants();
  }

  /** Takes the minutes that expire first. */
  chargeMinutes(minutes: number, noteId: string): Charge {
    const grants = this.getActiveGrants().sort((first, second) => getExpiry(first) - getExpiry(second));
    assertRequirement(this.getEntitlements(), { feature: 'ai', requiredMinutes: minutes }, this.now);
    const charge: Charge = [];
    let unpaidMinutes = minutes;
    for (const grant of grants) {
      const deductedMinutes = Math.min(unpaidMinutes, grant.remainingMinutes);
      grant.remainingMinutes -= deductedMinutes;
      unpaidMinutes -= deductedMinutes;
      if (deductedMinutes > 0) charge.push({ grantId: grant.id, minutes: deductedMinutes });
    }
    this.addLedgerEntry({ kind: 'charge', minutes: -minutes, noteId });
    return charge;
  }

  /** Minutes of a grant that has ended since the charge end with it. */
  refundCharge(charge: Charge, noteId: string): void {
    const previousBalance = sumMinutes(this.getActiveGrants());
    for (const { grantId, minutes } of charge) {
      const grant = this.grants.find(({ id }) => id === grantId);
      if (grant) grant.remainingMinutes += minutes;
    }
    const minutes = sumMinutes(this.getActiveGrants()) - previousBalance;
    if (minutes > 0) this.addLedgerEntry({ kind: 'refund', minutes, noteId });
  }

  /** One entitlement for each key that was ever granted. */
  getEntitlements(): Entitlement[] {
    return entitlementKeySchema.options.flatMap((key) => {
      const grants = this.grants.filter(({ planId }) => PLANS[planId].entitlementKey === key);
      if (grants.length === 0) return [];
      const activeGrants = grants.filter((grant) => grant.isActive);
      const packs = activeGrants.filter(({ planId }) => PLANS[planId].kind === 'consumable');
      const expiryTimes = activeGrants.flatMap((grant) => grant.expiresAt ?? []);
      return {
        id: key,
        userId: this.userId,
        key,
        active: activeGrants.length > packs.length || sumMinutes(packs) > 0,
        expiresAt: expiryTimes.length > 0 ? Math.max(...expiryTimes) : null,
        creditsMinutes: sumMinutes(activeGrants),
        packMinutes: sumMinutes(packs),
      };
    });
  }

  private getActiveGrants(): Grant[] {
    return this.grants.filter((grant) => grant.isActive);
  }

  /** True once a later period or another plan has replaced this period of a subscription. */
  private isSuperseded(grant: Grant): boolean {
    return this.grants.some(
      (other) =>
        other.replacedPurchaseId === grant.purchaseId ||
        (other.purchaseId === grant.purchaseId && getExpiry(other) > getExpiry(grant)),
    );
  }

  private settleGrants(): void {
    for (const grant of this.grants) {
      const isActive = !grant.isRevoked && !isExpired(grant, this.now) && !this.isSuperseded(grant);
      if (isActive === grant.isActive) continue;
      grant.isActive = isActive;
      const { planId, purchaseId, remainingMinutes, isRevoked } = grant;
      if (isActive) {
        const isRenewal = this.grants.some(
          (other) => other !== grant && other.purchaseId === purchaseId && other.planId === planId,
        );
        this.addLedgerEntry({ kind: isRenewal ? 'renewal' : 'purchase', minutes: remainingMinutes, planId });
      } else if (isRevoked || remainingMinutes > 0) {
        // Subtraction avoids negative zero, which Firestore stores as a double.
        this.addLedgerEntry({
          kind: isRevoked ? 'revocation' : 'expiry',
          minutes: 0 - remainingMinutes,
          planId,
        });
      }
    }
  }

  private addLedgerEntry(entry: Pick<LedgerEntry, 'kind' | 'minutes'> & Partial<LedgerEntry>): void {
    this.newLedgerEntries.push({ planId: null, noteId: null, at: this.now, ...entry });
  }
}
