import { createBillingError, type Entitlement, getAccountToken, ownsPlan, PLANS } from '@cuemark/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../../data/common/context';
import { logFailure } from '../../data/common/logFailure';
import type { CreditAccount } from '../../data/ledgers/CreditAccount';
import {
  findUserIdByAccountToken,
  readCreditAccount,
  writeCreditAccount,
} from '../../data/ledgers/creditAccountStore';
import { type Binding, readPurchaseRecords, stagePurchase } from './purchaseRecords';
import type { VerifiedPurchase } from './purchaseVerifier';

/** False once the store account has subscribed again for another user. */
const matchesBinding = (accountToken: string | null, binding: Binding) =>
  accountToken === null || accountToken === binding.accountToken;

/** A bound account has at least one grant until it is deleted. */
const isDeleted = (boundAccount: CreditAccount) => boundAccount.grants.length === 0;

/** Writing the account registers its token for `findUserIdByAccountToken`. */
export function preparePurchase(context: ServerContext, userId: string) {
  return context.firestore.runTransaction(async (transaction) => {
    const account = await readCreditAccount(context, transaction, userId);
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
  return (
    binding.userId === userId || isDeleted(await readCreditAccount(context, transaction, binding.userId))
  );
}

/** Grants `purchase` to `userId` once and returns the user's entitlements. */
export async function redeemPurchase(
  context: ServerContext,
  userId: string,
  purchase: VerifiedPurchase,
): Promise<Entitlement[]> {
  const entitlements = await context.firestore.runTransaction(async (transaction) => {
    const account = await readCreditAccount(context, transaction, userId);
    const records = await readPurchaseRecords(context, transaction, purchase);
    if (!(await isPurchaser(context, transaction, purchase, userId, records.binding))) {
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
  return entitlements;
}

async function acknowledgeGrant({ isRevoked, acknowledgePurchase }: VerifiedPurchase): Promise<void> {
  if (!isRevoked) await acknowledgePurchase?.();
}

/** The account that holds the purchase, or else the one that its token names. Null when that account is deleted. */
async function findPurchaserAccount(
  context: ServerContext,
  transaction: Transaction,
  { accountToken }: VerifiedPurchase,
  binding: Binding | null,
): Promise<CreditAccount | null> {
  if (binding && matchesBinding(accountToken, binding)) {
    const account = await readCreditAccount(context, transaction, binding.userId);
    return isDeleted(account) ? null : account;
  }
  const userId = accountToken && (await findUserIdByAccountToken(context.firestore, accountToken));
  return userId ? readCreditAccount(context, transaction, userId) : null;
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
