import {
  createBillingError,
  createCommonError,
  type Entitlement,
  entitlementSchema,
  findPlan,
  getAccountToken,
  getUserPath,
  hasErrorCode,
  isDowngrade,
  type Plan,
  type PlanId,
  PLANS,
  preparePurchaseContract,
  redeemPurchaseContract,
  type StoreName,
} from '@cuemark/domain';
import type {
  Billing,
  BillingAccount,
  PricedPlan,
  PurchaseResult,
  StoreClient,
  StoreProduct,
  StoreTransaction,
  SubscriptionReplacement,
  Unsubscribe,
} from '../types';
import { logError } from '../utils/logError';

const SUBSCRIPTIONS_URLS: Record<StoreName, string> = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

const toStoreProduct = ({ id, kind }: Plan): StoreProduct => ({ productId: id, kind });

const isSubscription = (productId: string) => findPlan(productId)?.kind === 'subscription';

const isRetryable = (error: unknown) => !hasErrorCode(error, 'purchase_other_account', 'purchase_invalid');

async function callStore<Result>(operation: string, request: Promise<Result>): Promise<Result> {
  try {
    return await request;
  } catch (cause) {
    throw createBillingError('store_unavailable', `StoreClient.${operation} failed`, { cause });
  }
}

/** A transaction is finished only after the server has granted it, so the store redelivers it after any failure. */
export class StoreBilling implements Billing {
  readonly subscriptionsUrl: string;

  constructor(
    private readonly store: StoreClient,
    /** Null when signed out. */
    private readonly account: BillingAccount | null,
  ) {
    this.subscriptionsUrl = SUBSCRIPTIONS_URLS[store.storeName];
  }

  async getPlans(): Promise<PricedPlan[]> {
    const plans = Object.values(PLANS);
    const prices = await callStore('getPrices', this.store.getPrices(plans.map(toStoreProduct)));
    if (prices.length === 0)
      throw createBillingError('store_unavailable', 'StoreClient.getPrices returned no product');
    return plans.flatMap((plan) => {
      const price = prices.find(({ productId }) => productId === plan.id);
      return price ? [{ ...plan, displayPrice: price.displayPrice }] : [];
    });
  }

  async purchase(planId: PlanId, replacedPlanId?: PlanId): Promise<PurchaseResult> {
    const { userId, server } = this.requireAccount();
    const subscription = isSubscription(planId) ? await this.redeemStoreSubscription() : undefined;
    const { ownedPlanIds } = await server.functions.call(preparePurchaseContract, null);
    if (ownedPlanIds.includes(planId)) return { kind: 'already_owned', planId };
    const currentPlanId = isSubscription(planId) ? ownedPlanIds.find(isSubscription) : undefined;
    if (currentPlanId && currentPlanId !== replacedPlanId)
      return { kind: 'already_owned', planId: currentPlanId };
    if (currentPlanId && !subscription)
      throw createBillingError(
        'subscription_other_store',
        `The store account does not own planId ${currentPlanId}`,
      );

    const isDeferred = currentPlanId !== undefined && isDowngrade(currentPlanId, planId);
    const replacement =
      subscription && subscription.productId !== planId
        ? { transactionId: subscription.transactionId, isDeferred }
        : null;
    return this.payForPlan(planId, userId, replacement);
  }

  async purchaseForOrganization(planId: PlanId, orgId: string): Promise<PurchaseResult> {
    if (PLANS[planId].kind !== 'consumable')
      throw createCommonError('invalid_input', `planId ${planId} is not a minute pack`);
    await this.requireAccount().server.functions.call(preparePurchaseContract, { orgId });
    return this.payForPlan(planId, orgId, null);
  }

  private async payForPlan(
    planId: PlanId,
    holderId: string,
    replacement: SubscriptionReplacement | null,
  ): Promise<PurchaseResult> {
    const result = await callStore(
      'purchase',
      this.store.purchase(toStoreProduct(PLANS[planId]), getAccountToken(holderId), replacement),
    );
    if (result.kind === 'deferred') {
      // The store's notification delivers the change if this fails.
      await this.redeemUnfinishedTransactions().catch((error: unknown) =>
        logError('Deferred plan change', error),
      );
    }
    if (result.kind === 'already_owned') return { kind: 'purchased', entitlements: await this.restore() };
    if (result.kind !== 'purchased') return result;
    try {
      return { kind: 'purchased', entitlements: await this.redeemTransaction(result.transaction) };
    } catch (cause) {
      if (!hasErrorCode(cause, 'network_unavailable', 'server_error')) throw cause;
      throw createBillingError('purchase_undelivered', `planId ${planId} is paid but not granted`, { cause });
    }
  }

  async restore(): Promise<Entitlement[]> {
    this.requireAccount();
    await callStore('syncTransactions', this.store.syncTransactions());
    const transactions = await this.getTransactions();
    const errors = await this.redeemTransactions(transactions);
    // Another account's purchase is reported only when there was nothing else to restore.
    const error = errors.length === transactions.length ? errors[0] : errors.find(isRetryable);
    if (error) throw error;
    return this.getEntitlements();
  }

  async getEntitlements(): Promise<Entitlement[]> {
    if (!this.account) return [];
    const collectionPath = `${getUserPath(this.account.userId)}/entitlements`;
    const documents = await this.account.server.documents.queryDocuments({ collectionPath });
    return documents.map(({ data }) => entitlementSchema.parse(data));
  }

  async redeemUnfinishedTransactions(): Promise<void> {
    const transactions = (await this.getTransactions()).filter(({ isFinished }) => !isFinished);
    const error = (await this.redeemTransactions(transactions)).find(isRetryable);
    if (error) throw error;
  }

  subscribeToTransactions(listener: () => void): Unsubscribe {
    return this.store.subscribe(listener);
  }

  private getTransactions(): Promise<StoreTransaction[]> {
    return callStore('getTransactions', this.store.getTransactions());
  }

  /** Rejects before any payment when the store account's subscription is bound to another user. */
  private async redeemStoreSubscription(): Promise<StoreTransaction | undefined> {
    const subscription = (await this.getTransactions()).find(({ productId }) => isSubscription(productId));
    if (subscription) await this.redeemTransaction(subscription);
    return subscription;
  }

  /** Returns the errors, so that one refused transaction does not block the others. */
  private async redeemTransactions(transactions: StoreTransaction[]): Promise<unknown[]> {
    const errors: unknown[] = [];
    for (const transaction of transactions) {
      await this.redeemTransaction(transaction).catch((error: unknown) => errors.push(error));
    }
    return errors;
  }

  private async redeemTransaction({
    transactionId,
    productId,
    receipt,
    isFinished,
  }: StoreTransaction): Promise<Entitlement[]> {
    const { functions } = this.requireAccount().server;
    const { entitlements } = await functions.call(redeemPurchaseContract, {
      store: this.store.storeName,
      productId,
      receipt,
    });
    if (!isFinished) {
      // The grant stands if this fails: the store redelivers the transaction, and it is finished then.
      await this.store
        .finishTransaction(transactionId, findPlan(productId)?.kind === 'consumable')
        .catch((error: unknown) => logError('StoreClient.finishTransaction', error));
    }
    return entitlements;
  }

  private requireAccount(): BillingAccount {
    if (!this.account) throw createCommonError('unauthenticated', 'Billing requires an account');
    return this.account;
  }
}
