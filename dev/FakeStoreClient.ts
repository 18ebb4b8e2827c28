import { createId, type PlanId, planIdSchema, PLANS } from '@cuemark/domain';
import type {
  StoreClient,
  StoreProduct,
  StorePurchaseResult,
  StoreTransaction,
  SubscriptionReplacement,
} from '../src/types';
import { type FakeReceipt, fakeReceiptSchema } from './fakeReceipt';

/**
 * `unentitled` owns only what it buys; `entitled` already owns AI Basic; `cancelled` dismisses each payment;
 * `pending` holds each payment until the mode changes; `failing` rejects every call.
 */
export type FakeBillingMode = 'unentitled' | 'entitled' | 'cancelled' | 'pending' | 'failing';

const PRICES: Record<PlanId, string> = {
  ai_basic_monthly: '$7.99',
  ai_pro_monthly: '$17.99',
  minutes_120: '$2.99',
  minutes_600: '$11.99',
  comic_pack: '$4.99',
};

type Order = Pick<FakeReceipt, 'planId' | 'accountToken'>;

/** An in-memory store account. */
export class FakeStoreClient implements StoreClient {
  readonly storeName = 'apple';
  private transactions: StoreTransaction[] = [];
  private pendingOrders: Order[] = [];

  constructor(
    private readonly accountToken: string,
    private readonly getMode: () => FakeBillingMode,
    /** Reports changes of the mode, which can complete a payment. */
    readonly subscribe: StoreClient['subscribe'],
  ) {}

  async getPrices(products: StoreProduct[]) {
    this.assertReachable();
    return products.map(({ productId }) => ({
      productId,
      displayPrice: PRICES[planIdSchema.parse(productId)],
    }));
  }

  async purchase(
    { productId }: StoreProduct,
    accountToken: string,
    replacement: SubscriptionReplacement | null,
  ): Promise<StorePurchaseResult> {
    this.assertReachable();
    const mode = this.getMode();
    const planId = planIdSchema.parse(productId);
    if (mode === 'pending') this.pendingOrders.push({ planId, accountToken });
    if (mode === 'pending' || mode === 'cancelled') return { kind: mode };
    if (!replacement?.isDeferred)
      return { kind: 'purchased', transaction: this.addTransaction({ planId, accountToken }) };
    for (const transaction of this.transactions.filter(isSubscription)) {
      const receipt = { ...fakeReceiptSchema.parse(JSON.parse(transaction.receipt)), nextPlanId: planId };
      Object.assign(transaction, { receipt: JSON.stringify(receipt), isFinished: false });
    }
    return { kind: 'deferred' };
  }

  async getTransactions(): Promise<StoreTransaction[]> {
    this.assertReachable();
    const mode = this.getMode();
    if (mode === 'cancelled') this.pendingOrders = [];
    if (mode !== 'pending') this.pendingOrders.splice(0).forEach((order) => this.addTransaction(order));
    if (mode === 'entitled' && !this.transactions.some(isSubscription)) {
      // One id per calendar month, so that a reload does not grant the minutes again.
      this.addTransaction(
        { planId: 'ai_basic_monthly', accountToken: this.accountToken },
        `${this.accountToken}-${new Date().toISOString().slice(0, 7)}`,
      );
    }
    return this.transactions;
  }

  async syncTransactions(): Promise<void> {
    this.assertReachable();
  }

  async finishTransaction(transactionId: string, isConsumable: boolean): Promise<void> {
    this.transactions = this.transactions.flatMap((transaction) => {
      if (transaction.transactionId !== transactionId) return [transaction];
      return isConsumable ? [] : [{ ...transaction, isFinished: true }];
    });
  }

  private addTransaction({ planId, accountToken }: Order, transactionId = createId()): StoreTransaction {
    const replacesSubscription = isSubscription({ productId: planId });
    const originalTransactionId = replacesSubscription ? `${accountToken}-subscription` : transactionId;
    const receipt: FakeReceipt = {
      planId,
      transactionId,
      originalTransactionId,
      accountToken,
      purchasedAt: Date.now(),
    };
    const transaction = {
      transactionId,
      productId: planId,
      receipt: JSON.stringify(receipt),
      isFinished: false,
    };
    this.transactions = [
      ...this.transactions.filter((owned) => !(replacesSubscription && isSubscription(owned))),
      transaction,
    ];
    return transaction;
  }

  private assertReachable(): void {
    if (this.getMode() === 'failing') throw new Error('FakeStoreClient mode is failing');
  }
}

function isSubscription({ productId }: { productId: string }): boolean {
  return PLANS[planIdSchema.parse(productId)].kind === 'subscription';
}
