import { createId } from '@cuemark/domain';
import type { FakeBillingMode } from '../../dev/FakeStoreClient';

export const storeState = { getMode: (): FakeBillingMode => 'unentitled', purchases: [] };

function assertConnected() {
  if (storeState.getMode() === 'failing') throw new Error('startConnection returned responseCode 2');
}

/** The native module as the stores' documentation describes it: a pending payment is not listed, and a finished consumable is removed. */
export const storeBillingModule = {
  async getPrices(subscriptionIds: string[], oneTimeProductIds: string[]) {
    assertConnected();
    return [...subscriptionIds, ...oneTimeProductIds]
      .reverse()
      .map((productId) => ({ productId, displayPrice: '4,99 €' }));
  },
  async purchase(
    productId: string,
    isSubscription: boolean,
    accountToken: string,
    replacedTransactionId: string | null,
    isDeferred: boolean,
  ) {
    assertConnected();
    const mode = storeState.getMode();
    if (mode === 'cancelled') return { kind: mode };
    const transactionId = createId();
    if (isDeferred) {
      // Google lists a new, unacknowledged purchase of the old product.
      const purchase = storeState.purchases.find((owned) => owned.transactionId === replacedTransactionId);
      const receipt = JSON.stringify({ ...JSON.parse(purchase.receipt), nextPlanId: productId });
      Object.assign(purchase, { transactionId, receipt, isFinished: false });
      return { kind: 'deferred' };
    }
    const originalTransactionId = (isSubscription && replacedTransactionId) || transactionId;
    const receipt = JSON.stringify({
      planId: productId,
      transactionId,
      originalTransactionId,
      accountToken,
      purchasedAt: Date.now(),
    });
    const transaction = { transactionId, productId, receipt, isFinished: false };
    storeState.purchases = [
      ...storeState.purchases.filter((purchase) => purchase.transactionId !== replacedTransactionId),
      transaction,
    ];
    return mode === 'pending' ? { kind: mode } : { kind: 'purchased', transaction };
  },
  async getTransactions() {
    assertConnected();
    return storeState.getMode() === 'pending' ? [] : storeState.purchases;
  },
  async finishTransaction(transactionId: string, isConsumable: boolean) {
    const index = storeState.purchases.findIndex((purchase) => purchase.transactionId === transactionId);
    if (isConsumable) storeState.purchases.splice(index, 1);
    else storeState.purchases[index].isFinished = true;
  },
  addListener: () => ({ remove: () => undefined }),
};
