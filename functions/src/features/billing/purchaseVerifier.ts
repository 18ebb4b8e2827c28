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
  /** Lower case. Null for a purchase made outside the app, such as a redeemed code. */
  accountToken: string | null;
  /** Includes a billing grace period. */
  expiresAt: number | null;
  isRevoked: boolean;
  isSandbox: boolean;
  /** When the store signed this description, which can arrive late or be replayed. Absent for a live lookup. */
  signedAt?: number;
  isRefundReversed?: boolean;
  /** The plan of the next period, when it is another one. Absent when the store does not say. */
  nextPlanId?: PlanId | null;
  /** Present until the store has been told of the grant. Google refunds such a purchase after three days. */
  acknowledgePurchase?: () => Promise<void>;
}

/** Rejects with `purchase_invalid` when the store does not vouch for the input. Any other error is retryable. */
export interface PurchaseVerifier {
  verifyReceipt(receipt: PurchaseReceipt): Promise<VerifiedPurchase>;
  /** Null for a notification that concerns no paid transaction. */
  verifyNotification(store: StoreName, notification: unknown): Promise<VerifiedPurchase | null>;
}
