import type { PlanId, PurchaseReceipt, StoreName } from '@cuemark/domain';

/** A paid transaction as its store describes it. */
export interface VerifiedPurchase {
  store: StoreName;
  planId: PlanId;
  quantity: number;
  /** Unique per payment: each subscription period has its own. */
  transactionId: string;
  /** Shared by the periods of one subscription. */
  originalTransactionId: string;
  /** `originalTransactionId` of the subscription that this one replaces. */
  replacedTransactionId: string | null;
  /** Null for a purchase made outside the app, such as a redeemed code. */
  accountToken: string | null;
  expiresAt: number | null;
  isRevoked: boolean;
  isSandbox: boolean;
}

/** Rejects with `purchase_invalid` when the store does not vouch for the input. Any other error is retryable. */
export interface PurchaseVerifier {
  verifyReceipt(receipt: PurchaseReceipt): Promise<VerifiedPurchase>;
  /** Null for a notification that concerns no paid transaction. */
  verifyNotification(store: StoreName, notification: unknown): Promise<VerifiedPurchase | null>;
}
