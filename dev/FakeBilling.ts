import { getAccountToken, LOCAL_OWNER_ID } from '@cuemark/domain';
import { StoreBilling } from '../src/billing';
import type { BillingAccount, StoreClient } from '../src/types';
import { type FakeBillingMode, FakeStoreClient } from './FakeStoreClient';

/** The billing logic that ships, over a simulated store. Its receipts pass only `FakePurchaseVerifier`. */
export class FakeBilling extends StoreBilling {
  constructor(
    account: BillingAccount | null,
    getMode: () => FakeBillingMode,
    subscribeToMode: StoreClient['subscribe'],
  ) {
    super(
      new FakeStoreClient(getAccountToken(account?.userId ?? LOCAL_OWNER_ID), getMode, subscribeToMode),
      account,
    );
  }
}
