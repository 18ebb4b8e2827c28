import {
  createRequirementError,
  type Entitlement,
  entitlementKeySchema,
  isExpired,
  type LedgerEntry,
  meetsRequirement,
  PLANS,
  SANDBOX_LIFETIME_MINUTES,
  SANDBOX_PURCHASE_MINUTES,
  type Scope,
  sumBy,
} from '@cuemark/domain';
import { z } from 'zod';
import {
  findCurrentPeriod,
  getExpiry,
  type Grant,
  grantSchema,
  type GrantUpdate,
  isContinuation,
  isPlanChange,
  isSuperseded,
} from './grant';

/** The minutes that a job took from each grant, and the organisation that holds the grant. */
export const chargeSchema = z.array(
  z.object({ grantId: z.string(), minutes: z.int(), orgId: z.string().nullable().default(null) }),
);
export type Charge = z.infer<typeof chargeSchema>;

type EntryKind = Pick<LedgerEntry, 'kind'> & Partial<Pick<LedgerEntry, 'isRestoration'>>;
const RESTORATION: EntryKind = { kind: 'renewal', isRestoration: true };

const sumMinutes = (grants: Grant[]) => sumBy(grants, (grant) => grant.remainingMinutes);
const isSandboxGrant = (grant: Grant) => grant.sandboxMinutes !== null;

/**
 * The grants of a user, or of the organisation in which `scope.userId` acts, at the time `now`. Every change of
 * the balance adds a ledger entry.
 */
export class CreditAccount {
  readonly grants: Grant[];
  readonly newLedgerEntries: Omit<LedgerEntry, 'id'>[] = [];

  constructor(
    readonly scope: Scope,
    grants: readonly Grant[],
    private readonly now: number,
  ) {
    this.grants = grants.map((grant) => ({ ...grant }));
    this.settleGrants();
  }

  get holderId(): string {
    return this.scope.orgId ?? this.scope.userId;
  }

  findGrant(grantId: string): Grant | undefined {
    return this.grants.find(({ id, aliasIds }) => id === grantId || aliasIds.includes(grantId));
  }

  /** Adds a period's minutes once. A repeated update changes only its expiry, revocation and next plan. */
  applyGrant(update: GrantUpdate): void {
    const grant = this.findGrant(update.id);
    const period = findCurrentPeriod(this.grants, update, this.now);
    if (grant) {
      this.updateGrant(grant, update);
    } else if (period && isContinuation(period, update)) {
      period.aliasIds = [...period.aliasIds, update.id];
      this.updateGrant(period, { ...update, isRevoked: period.isRevoked || update.isRevoked });
    } else {
      this.addGrant(update, period);
    }
  }

  /** Takes the minutes that expire first. */
  chargeMinutes(minutes: number, noteId: string): Charge {
    const grants = this.getActiveGrants().sort((first, second) => getExpiry(first) - getExpiry(second));
    const entitlements = this.getEntitlements();
    const requirement = { feature: 'ai', requiredMinutes: minutes } as const;
    if (!meetsRequirement(entitlements, requirement, this.now))
      throw createRequirementError(entitlements, requirement, this.now);
    const { orgId } = this.scope;
    const charge: Charge = [];
    let unpaidMinutes = minutes;
    for (const grant of grants) {
      const deductedMinutes = Math.min(unpaidMinutes, grant.remainingMinutes);
      grant.remainingMinutes -= deductedMinutes;
      unpaidMinutes -= deductedMinutes;
      if (deductedMinutes > 0) charge.push({ grantId: grant.id, minutes: deductedMinutes, orgId });
    }
    this.addLedgerEntry({ kind: 'charge', minutes: -minutes, noteId });
    return charge;
  }

  /** Minutes of a grant that has ended since the charge end with it. */
  refundCharge(charge: Charge, noteId: string): void {
    const previousBalance = sumMinutes(this.getActiveGrants());
    for (const { grantId, minutes } of charge) {
      let grant = this.findGrant(grantId);
      while (grant?.successorId) grant = this.findGrant(grant.successorId);
      if (grant) grant.remainingMinutes += minutes;
    }
    const minutes = sumMinutes(this.getActiveGrants()) - previousBalance;
    if (minutes > 0) this.addLedgerEntry({ kind: 'refund', minutes, noteId });
  }

  /** One entitlement for each key that was ever granted. */
  getEntitlements(): Entitlement[] {
    const { userId, orgId } = this.scope;
    return entitlementKeySchema.options.flatMap((key) => {
      const grants = this.grants.filter(({ planId }) => PLANS[planId].entitlementKey === key);
      if (grants.length === 0) return [];
      const activeGrants = grants.filter((grant) => grant.isActive);
      const packs = activeGrants.filter(({ planId }) => PLANS[planId].kind === 'consumable');
      const periods = activeGrants.filter((grant) => grant.expiresAt !== null);
      const nextPlanId = periods.at(-1)?.nextPlanId;
      const tierGrants = periods.length > 0 ? periods : activeGrants;
      return {
        id: orgId === null ? key : `${orgId}_${key}`,
        userId,
        orgId,
        key,
        active: activeGrants.length > packs.length || sumMinutes(packs) > 0,
        expiresAt: periods.length > 0 ? Math.max(...periods.map(getExpiry)) : null,
        creditsMinutes: sumMinutes(activeGrants),
        packMinutes: sumMinutes(packs),
        packCount: packs.filter((pack) => pack.remainingMinutes > 0 && !isSandboxGrant(pack)).length,
        isSandbox: tierGrants.length > 0 && tierGrants.every(isSandboxGrant),
        nextKey: nextPlanId ? PLANS[nextPlanId].entitlementKey : null,
      };
    });
  }

  private getActiveGrants(): Grant[] {
    return this.grants.filter((grant) => grant.isActive);
  }

  /** Minutes that expired unused do not count, because a sandbox subscription renews every few minutes. */
  private getRemainingSandboxMinutes(): number {
    const grants = this.grants.filter(isSandboxGrant);
    const expiredMinutes = sumMinutes(grants.filter((grant) => !grant.isActive));
    const grantedMinutes = sumBy(grants, (grant) => grant.sandboxMinutes ?? 0);
    return Math.max(0, SANDBOX_LIFETIME_MINUTES - grantedMinutes + expiredMinutes);
  }

  private updateGrant(grant: Grant, update: GrantUpdate): void {
    if (update.replacedPurchaseId === grant.purchaseId) {
      grant.replacedPurchaseId = update.replacedPurchaseId;
      grant.purchaseId = update.purchaseId;
    }
    // The store reports the purchase that a period has moved from as expired.
    if (update.purchaseId === grant.purchaseId) {
      grant.periodEndsAt ??= grant.expiresAt;
      grant.expiresAt = update.expiresAt;
      if (update.nextPlanId !== undefined) grant.nextPlanId = update.nextPlanId;
    }
    grant.isRevoked = update.isRevoked;
    this.settleGrants();
  }

  private addGrant(update: GrantUpdate, period: Grant | undefined): void {
    const sandboxMinutes = update.isSandbox
      ? Math.min(update.remainingMinutes, SANDBOX_PURCHASE_MINUTES, this.getRemainingSandboxMinutes())
      : null;
    const { planId, purchaseId } = update;
    const isRenewal = this.grants.some((other) => other.purchaseId === purchaseId && other.planId === planId);
    const grant = grantSchema.parse({
      ...update,
      remainingMinutes: sandboxMinutes ?? update.remainingMinutes,
      periodEndsAt: update.expiresAt,
      sandboxMinutes,
      isActive: false,
    });
    this.grants.push(grant);
    this.settleGrant(grant, { kind: isRenewal ? 'renewal' : 'purchase' });
    if (grant.isActive && period && !period.isRevoked && isPlanChange(period, grant))
      this.transferMinutes(period, grant);
    this.settleGrants();
  }

  private transferMinutes(period: Grant, successor: Grant): void {
    const { remainingMinutes: minutes, planId } = period;
    if (!period.isActive && minutes > 0) this.addLedgerEntry({ ...RESTORATION, minutes, planId });
    successor.remainingMinutes += minutes;
    period.remainingMinutes = 0;
    period.successorId = successor.id;
  }

  private settleGrants(): void {
    for (const grant of this.grants) this.settleGrant(grant, RESTORATION);
  }

  private settleGrant(grant: Grant, activationKind: EntryKind): void {
    const { planId, remainingMinutes, isRevoked } = grant;
    const isActive = !isRevoked && !isExpired(grant, this.now) && !isSuperseded(grant, this.grants, this.now);
    if (isActive === grant.isActive) return;
    grant.isActive = isActive;
    if (isActive) {
      this.addLedgerEntry({ ...activationKind, minutes: remainingMinutes, planId });
    } else if (isRevoked || remainingMinutes > 0) {
      // Subtraction avoids negative zero, which Firestore stores as a double.
      this.addLedgerEntry({
        kind: isRevoked ? 'revocation' : 'expiry',
        minutes: 0 - remainingMinutes,
        planId,
      });
    }
  }

  private addLedgerEntry(entry: Pick<LedgerEntry, 'kind' | 'minutes'> & Partial<LedgerEntry>): void {
    const { userId, orgId } = this.scope;
    const memberId = orgId !== null && entry.noteId ? userId : null;
    this.newLedgerEntries.push({
      orgId,
      memberId,
      isRestoration: false,
      planId: null,
      noteId: null,
      at: this.now,
      ...entry,
    });
  }
}
