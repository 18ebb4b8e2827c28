import { deriveId, PLANS } from '@cuemark/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import type { ServerContext } from '../../data/common/context';
import { parseRecord } from '../../data/common/records';
import type { CreditAccount } from '../../data/ledgers/CreditAccount';
import { writeCreditAccount } from '../../data/ledgers/creditAccountStore';
import type { VerifiedPurchase } from './purchaseVerifier';

// Both documents are outside the user's data, so deleting an account does not free its purchases for a replay.

/** The account that holds a purchase, and the transactions of it that have been granted to any account. */
const bindingSchema = z.object({
  userId: z.string(),
  orgId: z.string().nullable().default(null),
  accountToken: z.string().nullable(),
  grantIds: z.array(z.string()),
});
export type Binding = z.infer<typeof bindingSchema>;

/** A transaction's latest refund and reversal by the store's clock, so the order of delivery has no effect. */
const refundSchema = z.object({ revokedAt: z.int(), reinstatedAt: z.int().default(0) });
type Refund = z.infer<typeof refundSchema>;

interface PurchaseRecords {
  binding: Binding | null;
  /** Includes what the purchase itself says. Null when the transaction was never refunded. */
  refund: Refund | null;
}

const getGrantId = ({ store, transactionId }: VerifiedPurchase) => deriveId(store, transactionId);

const getBindingReference = (firestore: Firestore, store: string, originalTransactionId: string) =>
  firestore.doc(`purchaseBindings/${deriveId(store, originalTransactionId)}`);

const getRefundReference = (firestore: Firestore, purchase: VerifiedPurchase) =>
  firestore.doc(`revokedTransactions/${getGrantId(purchase)}`);

function mergeRefund(stored: Refund | null, purchase: VerifiedPurchase, now: number): Refund | null {
  const { isRevoked, isRefundReversed, signedAt } = purchase;
  if (!stored && !isRevoked && !isRefundReversed) return null;
  const { revokedAt, reinstatedAt } = stored ?? { revokedAt: 0, reinstatedAt: 0 };
  return isRevoked
    ? { revokedAt: Math.max(revokedAt, signedAt ?? now), reinstatedAt }
    : { revokedAt, reinstatedAt: Math.max(reinstatedAt, signedAt ?? 0) };
}

/** A new purchase without an account token inherits the holder of the subscription that it replaces. */
async function readBinding(firestore: Firestore, transaction: Transaction, purchase: VerifiedPurchase) {
  const { store, originalTransactionId, replacedTransactionId, accountToken } = purchase;
  const readDocument = async (id: string) =>
    parseRecord(bindingSchema, await transaction.get(getBindingReference(firestore, store, id)));
  const binding = await readDocument(originalTransactionId);
  return !binding && accountToken === null && replacedTransactionId
    ? readDocument(replacedTransactionId)
    : binding;
}

export async function readPurchaseRecords(
  { firestore, now }: ServerContext,
  transaction: Transaction,
  purchase: VerifiedPurchase,
): Promise<PurchaseRecords> {
  const binding = await readBinding(firestore, transaction, purchase);
  const storedRefund = parseRecord(
    refundSchema,
    await transaction.get(getRefundReference(firestore, purchase)),
  );
  return { binding, refund: mergeRefund(storedRefund, purchase, now()) };
}

/** Minutes are granted once per transaction, even when a second account takes the purchase over. */
function applyToAccount(
  account: CreditAccount,
  purchase: VerifiedPurchase,
  { binding, refund }: PurchaseRecords,
) {
  const { store, planId, expiresAt, replacedTransactionId, isSandbox, nextPlanId } = purchase;
  const id = getGrantId(purchase);
  const knownGrant = account.findGrant(id);
  // A signed description can predate a grace period, so only a live lookup shortens a period.
  const minExpiresAt = purchase.signedAt === undefined ? 0 : (knownGrant?.expiresAt ?? 0);
  account.applyGrant({
    id,
    purchaseId: deriveId(store, purchase.originalTransactionId),
    replacedPurchaseId: replacedTransactionId && deriveId(store, replacedTransactionId),
    planId,
    nextPlanId,
    isSandbox,
    expiresAt: expiresAt && Math.max(expiresAt, minExpiresAt),
    isRevoked: refund ? refund.revokedAt >= refund.reinstatedAt : (knownGrant?.isRevoked ?? false),
    remainingMinutes: binding?.grantIds.includes(id) ? 0 : PLANS[planId].minutes * purchase.quantity,
  });
}

/** A refund is recorded even without an `account`: a receipt signed before it must not be redeemable after it. */
export function stagePurchase(
  context: ServerContext,
  transaction: Transaction,
  account: CreditAccount | null,
  purchase: VerifiedPurchase,
  records: PurchaseRecords,
): void {
  const { firestore } = context;
  const { binding, refund } = records;
  if (refund) transaction.set(getRefundReference(firestore, purchase), refund);
  if (!account) return;
  const isTester = (process.env.STORE_SANDBOX_USER_IDS ?? '').split(/[\s,]+/).includes(account.holderId);
  applyToAccount(account, { ...purchase, isSandbox: purchase.isSandbox && !isTester }, records);
  writeCreditAccount(context, transaction, account);
  transaction.set(getBindingReference(firestore, purchase.store, purchase.originalTransactionId), {
    ...account.scope,
    accountToken: purchase.accountToken ?? binding?.accountToken ?? null,
    grantIds: [...new Set(binding?.grantIds).add(getGrantId(purchase))],
  } satisfies Binding);
}
