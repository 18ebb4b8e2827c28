import { createBillingError, deriveId, type Entitlement, getAccountToken, PLANS } from '@cuemark/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import type { ServerContext } from '../../data/common/context';
import { parseRecord } from '../../data/common/records';
import type { CreditAccount, Grant } from '../../data/ledgers/CreditAccount';
import { readCreditAccount, writeCreditAccount } from '../../data/ledgers/creditAccountStore';
import type { VerifiedPurchase } from './purchaseVerifier';

/** The account that holds a purchase, and the transactions of it that have been granted to any account. */
const bindingSchema = z.object({
  userId: z.string(),
  accountToken: z.string().nullable(),
  grantIds: z.array(z.string()),
});
type Binding = z.infer<typeof bindingSchema>;

/** False once the store account has subscribed again for another user. */
const matchesBinding = (accountToken: string | null, binding: Binding) =>
  accountToken === null || accountToken.toLowerCase() === binding.accountToken;

/** A bound account has at least one grant until it is deleted. */
const isDeleted = (boundAccount: CreditAccount) => boundAccount.grants.length === 0;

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

/** The account token decides, unless it is absent or names a deleted account; the first redeemer then does. */
async function isPurchaser(
  context: ServerContext,
  transaction: Transaction,
  { accountToken }: VerifiedPurchase,
  userId: string,
  binding: Binding | null,
): Promise<boolean> {
  if (accountToken?.toLowerCase() === getAccountToken(userId)) return true;
  if (!binding) return accountToken === null;
  if (!matchesBinding(accountToken, binding)) return false;
  return (
    binding.userId === userId || isDeleted(await readCreditAccount(context, transaction, binding.userId))
  );
}

/** Minutes are granted once per transaction, even when a second account takes the purchase over. */
function writeGrant(
  context: ServerContext,
  transaction: Transaction,
  account: CreditAccount,
  purchase: VerifiedPurchase,
  binding: Binding | null,
): void {
  const grant = toGrant(purchase);
  const grantIds = new Set(binding?.grantIds);
  account.applyGrant(grantIds.has(grant.id) ? { ...grant, remainingMinutes: 0 } : grant);
  writeCreditAccount(context, transaction, account);
  transaction.set(getStoreReferences(context.firestore, grant).bindingReference, {
    userId: account.userId,
    accountToken: purchase.accountToken?.toLowerCase() ?? binding?.accountToken ?? null,
    grantIds: [...grantIds.add(grant.id)],
  } satisfies Binding);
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
    const binding = parseRecord(bindingSchema, await transaction.get(bindingReference));
    const isRevoked = purchase.isRevoked || (await transaction.get(revocationReference)).exists;
    if (!(await isPurchaser(context, transaction, purchase, userId, binding))) {
      throw createBillingError(
        'purchase_other_account',
        `purchaseId ${grant.purchaseId} is not bound to userId ${userId}`,
      );
    }
    writeGrant(context, transaction, account, { ...purchase, isRevoked }, binding);
    return account.getEntitlements();
  });
}

/** Applies a renewal, an expiry or a refund to the account that redeemed the purchase. */
export async function applyPurchaseUpdate(context: ServerContext, purchase: VerifiedPurchase): Promise<void> {
  const grant = toGrant(purchase);
  const { bindingReference, revocationReference } = getStoreReferences(context.firestore, grant);
  await context.firestore.runTransaction(async (transaction) => {
    const binding = parseRecord(bindingSchema, await transaction.get(bindingReference));
    const isBound =
      binding &&
      matchesBinding(purchase.accountToken, binding) &&
      isEnvironmentAllowed(purchase, binding.userId);
    const account = isBound ? await readCreditAccount(context, transaction, binding.userId) : null;
    // Recorded even without an account: a receipt signed before the refund must not be redeemable after it.
    if (grant.isRevoked) transaction.set(revocationReference, { revokedAt: context.now() });
    if (account && !isDeleted(account)) writeGrant(context, transaction, account, purchase, binding);
  });
}
