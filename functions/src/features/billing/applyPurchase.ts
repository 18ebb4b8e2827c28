import {
  createBillingError,
  type Entitlement,
  getAccountToken,
  getPrivateScope,
  ownsPlan,
  PLANS,
  type Scope,
} from '@cuemark/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../../data/common/context';
import { logFailure } from '../../data/common/logFailure';
import type { CreditAccount } from '../../data/ledgers/CreditAccount';
import {
  findScopeByAccountToken,
  readCreditAccount,
  readEntitlements,
  writeCreditAccount,
} from '../../data/ledgers/creditAccountStore';
import { requireMembership } from '../../data/organizations/membership';
import { type Binding, readPurchaseRecords, stagePurchase } from './purchaseRecords';
import type { VerifiedPurchase } from './purchaseVerifier';

/** False once the store account has subscribed again for another user. */
const matchesBinding = (accountToken: string | null, binding: Binding) =>
  accountToken === null || accountToken === binding.accountToken;

/** A bound account has at least one grant until it is deleted. */
const isDeleted = (boundAccount: CreditAccount) => boundAccount.grants.length === 0;

const readBoundAccount = (context: ServerContext, transaction: Transaction, { userId, orgId }: Binding) =>
  readCreditAccount(context, transaction, { userId, orgId });

/** The account that the purchase's token names. An organisation can hold only minute packs. */
async function findTokenScope({ firestore }: ServerContext, { accountToken, planId }: VerifiedPurchase) {
  const scope = await findScopeByAccountToken(firestore, accountToken);
  return scope?.orgId && PLANS[planId].kind !== 'consumable' ? null : scope;
}

/** Writing the account registers its token for `findScopeByAccountToken`. */
export function preparePurchase(context: ServerContext, { userId, orgId }: Scope) {
  return context.firestore.runTransaction(async (transaction) => {
    if (orgId !== null) await requireMembership(context.firestore, { userId, orgId }, 'admin', transaction);
    const account = await readCreditAccount(context, transaction, { userId, orgId });
    writeCreditAccount(context, transaction, account);
    const plans = Object.values(PLANS).filter((plan) =>
      ownsPlan(account.getEntitlements(), plan, context.now()),
    );
    return { ownedPlanIds: plans.map(({ id }) => id) };
  });
}

/** The account token decides, unless it is absent or names a deleted account; the first redeemer then does. */
async function isPurchaser(
  context: ServerContext,
  transaction: Transaction,
  { accountToken }: VerifiedPurchase,
  userId: string,
  binding: Binding | null,
): Promise<boolean> {
  if (accountToken === getAccountToken(userId)) return true;
  if (!binding) return accountToken === null;
  if (!matchesBinding(accountToken, binding)) return false;
  return binding.userId === userId || isDeleted(await readBoundAccount(context, transaction, binding));
}

/**
 * Grants `purchase` once, to `userId` or to the organisation that it was bought for, and returns the user's
 * entitlements. A paid pack reaches its organisation even when the buyer is no longer an admin.
 */
export async function redeemPurchase(
  context: ServerContext,
  userId: string,
  purchase: VerifiedPurchase,
): Promise<Entitlement[]> {
  const tokenScope =
    purchase.accountToken === getAccountToken(userId) ? null : await findTokenScope(context, purchase);
  const orgId = tokenScope?.orgId ?? null;
  const entitlements = await context.firestore.runTransaction(async (transaction) => {
    const account = await readCreditAccount(context, transaction, { userId, orgId });
    const records = await readPurchaseRecords(context, transaction, purchase);
    if (orgId === null && !(await isPurchaser(context, transaction, purchase, userId, records.binding))) {
      throw createBillingError(
        'purchase_other_account',
        `The purchase of planId ${purchase.planId} is not bound to userId ${userId}`,
      );
    }
    stagePurchase(context, transaction, account, purchase, records);
    return account.getEntitlements();
  });
  // The grant stands if this fails: the store's notification is retried until it has acknowledged the purchase.
  await acknowledgeGrant(purchase).catch((error: unknown) =>
    logFailure('acknowledgePurchase', error, { userId }),
  );
  return orgId === null ? entitlements : readEntitlements(context.firestore, getPrivateScope(userId));
}

async function acknowledgeGrant({ isRevoked, acknowledgePurchase }: VerifiedPurchase): Promise<void> {
  if (!isRevoked) await acknowledgePurchase?.();
}

/** The account that holds the purchase, or else the one that its token names. Null when that account is deleted. */
async function findPurchaserAccount(
  context: ServerContext,
  transaction: Transaction,
  purchase: VerifiedPurchase,
  binding: Binding | null,
): Promise<CreditAccount | null> {
  if (binding && matchesBinding(purchase.accountToken, binding)) {
    const account = await readBoundAccount(context, transaction, binding);
    return isDeleted(account) ? null : account;
  }
  const scope = await findTokenScope(context, purchase);
  return scope && readCreditAccount(context, transaction, scope);
}

/** Applies a store's notification. A purchase that reaches no account stays unacknowledged, so Google refunds it. */
export async function applyPurchaseUpdate(context: ServerContext, purchase: VerifiedPurchase): Promise<void> {
  const isGranted = await context.firestore.runTransaction(async (transaction) => {
    const records = await readPurchaseRecords(context, transaction, purchase);
    const account = await findPurchaserAccount(context, transaction, purchase, records.binding);
    stagePurchase(context, transaction, account, purchase, records);
    return account !== null;
  });
  if (isGranted) await acknowledgeGrant(purchase);
}
