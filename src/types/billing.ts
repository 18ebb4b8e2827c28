import type { Entitlement, Plan, PlanId, PlanKind, StoreName } from '@cuemark/domain';
import type { ServerConnection } from './backend';
import type { Unsubscribe } from './system';

export interface PricedPlan extends Plan {
  /** Formatted by the store in the user's currency. */
  displayPrice: string;
}

export type PurchaseResult =
  | { kind: 'purchased'; entitlements: Entitlement[] }
  /** The plan starts when the current one's period ends. */
  | { kind: 'deferred' }
  /** Nothing was charged, because the account has `planId`. */
  | { kind: 'already_owned'; planId: PlanId }
  | { kind: 'pending' }
  | { kind: 'cancelled' };

export interface BillingAccount {
  userId: string;
  server: ServerConnection;
}

/** Only the server turns a purchase into an entitlement. Failures are `AppError`s. */
export interface Billing {
  /** The store's page for changing or cancelling a subscription. */
  readonly subscriptionsUrl: string;
  getPlans(): Promise<PricedPlan[]>;
  /** Changes a subscription only when it is `replacedPlanId`, the one that the user chose to switch from. */
  purchase(planId: PlanId, replacedPlanId?: PlanId): Promise<PurchaseResult>;
  /** Buys a minute pack for an organisation that the user is an admin of. */
  purchaseForOrganization(planId: PlanId, orgId: string): Promise<PurchaseResult>;
  restore(): Promise<Entitlement[]>;
  getEntitlements(): Promise<Entitlement[]>;
  /** Sends the server every paid transaction that it has not confirmed yet. */
  redeemUnfinishedTransactions(): Promise<void>;
  /** Reports a transaction that arrives outside `purchase`: a renewal or an approved pending payment. */
  subscribeToTransactions(listener: () => void): Unsubscribe;
}

export interface StoreProduct {
  productId: string;
  kind: PlanKind;
}

/** A paid transaction. */
export interface StoreTransaction {
  /** What `finishTransaction` takes: Apple's transaction id or Google's purchase token. */
  transactionId: string;
  productId: string;
  receipt: string;
  isFinished: boolean;
}

export type StorePurchaseResult =
  | { kind: 'purchased'; transaction: StoreTransaction }
  | { kind: 'pending' }
  | { kind: 'cancelled' }
  | { kind: 'deferred' }
  | { kind: 'already_owned' };

export interface SubscriptionReplacement {
  transactionId: string;
  /** Whether the replacement waits for the end of the paid period. */
  isDeferred: boolean;
}

/** The device's app store. Rejects with the platform's own errors. */
export interface StoreClient {
  readonly storeName: StoreName;
  /** Omits the products that the store does not sell. */
  getPrices(products: StoreProduct[]): Promise<{ productId: string; displayPrice: string }[]>;
  /** Apple infers `replacement` from the subscription group and its levels. */
  purchase(
    product: StoreProduct,
    accountToken: string,
    replacement: SubscriptionReplacement | null,
  ): Promise<StorePurchaseResult>;
  /** What the store account owns now, and every unfinished transaction. */
  getTransactions(): Promise<StoreTransaction[]>;
  /** Refreshes the device's copy of the transactions. Can ask for the store password. */
  syncTransactions(): Promise<void>;
  finishTransaction(transactionId: string, isConsumable: boolean): Promise<void>;
  subscribe(listener: () => void): Unsubscribe;
}
