import { createBillingError, DAY_MS, PLANS, type PurchaseReceipt } from '@cuemark/domain';
import type { PurchaseVerifier, VerifiedPurchase } from '../functions/src/features/billing';
import { type FakeReceipt, fakeReceiptSchema } from './fakeReceipt';

const SUBSCRIPTION_PERIOD_MS = 30 * DAY_MS;

export function toVerifiedPurchase({ purchasedAt, ...receipt }: FakeReceipt): VerifiedPurchase {
  return {
    ...receipt,
    store: 'apple',
    quantity: 1,
    replacedTransactionId: null,
    expiresAt: PLANS[receipt.planId].kind === 'subscription' ? purchasedAt + SUBSCRIPTION_PERIOD_MS : null,
    isRevoked: false,
    isSandbox: false,
  };
}

/** Accepts the unsigned receipts of `FakeBilling`. */
export class FakePurchaseVerifier implements PurchaseVerifier {
  async verifyReceipt({ receipt }: PurchaseReceipt): Promise<VerifiedPurchase> {
    try {
      return toVerifiedPurchase(fakeReceiptSchema.parse(JSON.parse(receipt)));
    } catch (cause) {
      throw createBillingError('purchase_invalid', 'receipt does not match fakeReceiptSchema', { cause });
    }
  }

  async verifyNotification(): Promise<never> {
    throw createBillingError('purchase_invalid', 'FakeStoreClient sends no notifications');
  }
}
