import { createBillingError, deriveId, type Entitlement, getAccountToken, PLANS } from '@cuemark/domain';
import type { Firestore } from 'firebase-admin/firestore';
import type { ServerContext } from '../common/context';
import type { Grant } from './CreditAccount';
import { readCreditAccount, writeCreditAccount } from './creditAccountStore';
import type { VerifiedPurchase } from './purchaseVerifier';

function toGrant(purchase: VerifiedPurchase): Omit<Grant, 'isActive'> {
  const { store, planId, expiresAt, isRevoked, replacedTransactionId } = purchase;
  return {
    id: deriveId(store, purchase.transactionId),
    purchaseId: deriveId(store, purchase.originalTransactionId),
    replacedPurchaseId: replacedTransactionId && deriveId(store, replacedTransactionId),
    planId,
    expiresAt,
    isRevoked,
    remainingMinutes: PLANS[planId].minutes * purchase.quantity,
  };
}

/** Both documents are outside the user's data, so deleting an account does not free its purchases for a replay. */
function getStoreReferences(firestore: Firestore, grant: Pick<Grant, 'id' | 'purchaseId'>) {
  return {
    bindingReference: firestore.doc(`purchaseBindings/${grant.purchaseId}`),
    revocationReference: firestore.doc(`revokedTransactions/${grant.id}`),
  };
}

/** Sandbox purchases are free, so only listed users may redeem them: testers and the stores' reviewers. */
function isEnvironmentAllowed({ isSandbox }: VerifiedPurchase, userId: string): boolean {
  return !isSandbox || (process.env.STORE_SANDBOX_USER_IDS ?? '').split(/[\s,]+/).includes(userId);
}

/** The account token decides; a purchase without one belongs to the first user who redeemed it. */
function isPurchaser({ accountToken }: VerifiedPurchase, userId: string, boundUserId: unknown): boolean {
  return accountToken === null
    ? (boundUserId ?? userId) === userId
    : accountToken.toLowerCase() === getAccountToken(userId);
}

/** Grants `purchase` to `userId` once and returns the user's entitlements. */
export async function redeemPurchase(
  context: ServerContext,
  userId: string,
  purchase: VerifiedPurchase,
): Promise<Entitlement[]> {
  if (!isEnvironmentAllowed(purchase, userId)) {
    throw createBillingError('purchase_invalid', `userId ${userId} is not in STORE_SANDBOX_USER_IDS`);
  }
  const grant = toGrant(purchase);
  const { bindingReference, revocationReference } = getStoreReferences(context.firestore, grant);
  return context.firestore.runTransaction(async (transaction) => {
    const account = await readCreditAccount(context, transaction, userId);
    const [binding, revocation] = await transaction.getAll(bindingReference, revocationReference);
    if (!isPurchaser(purchase, userId, binding?.get('userId'))) {
      throw createBillingError(
        'purchase_other_account',
        `purchaseId ${grant.purchaseId} is not bound to userId ${userId}`,
      );
    }
    account.applyGrant({ ...grant, isRevoked: grant.isRevoked || Boolean(revocation?.exists) });
    transaction.set(bindingReference, { userId });
    writeCreditAccount(context, transaction, account);
    return account.getEntitlements();
  });
}

/** Applies a renewal, an expiry or a refund to the account that redeemed the purchase. */
export async function applyPurchaseUpdate(context: ServerContext, purchase: VerifiedPurchase): Promise<void> {
  const grant = toGrant(purchase);
  const { bindingReference, revocationReference } = getStoreReferences(context.firestore, grant);
  await context.firestore.runTransaction(async (transaction) => {
    const userId: unknown = (await transaction.get(bindingReference)).get('userId');
    const isBound =
      typeof userId === 'string' &&
      isPurchaser(purchase, userId, userId) &&
      isEnvironmentAllowed(purchase, userId);
    const account = isBound ? await readCreditAccount(context, transaction, userId) : null;
    // Recorded even without an account: a receipt signed before the refund must not be redeemable after it.
    if (grant.isRevoked) transaction.set(revocationReference, { revokedAt: context.now() });
    // An account without grants has been deleted.
    if (!account || account.grants.length === 0) return;
    account.applyGrant(grant);
    writeCreditAccount(context, transaction, account);
  });
}
