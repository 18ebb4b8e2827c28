import {
  createBillingError,
  createCommonError,
  getAvailableMinutes,
  planIdSchema,
  PLANS,
} from '@cuemark/domain';
import { FakeBilling } from '../../../dev/FakeBilling';
import { FakePurchaseVerifier } from '../../../dev/FakePurchaseVerifier';
import type { FakeBillingMode } from '../../../dev/FakeStoreClient';
import { CreditAccount } from '../../../functions/src/data/ledgers/CreditAccount';
import { StoreBilling } from '../../../src/billing';
import { nativeStoreClient } from '../../../src/platform/nativeStoreClient';
import { storeState } from '../../support/storeBillingDouble';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('../../../modules/store-billing', () => jest.requireActual('../../support/storeBillingDouble'));

function createServer() {
  const account = new CreditAccount('user', [], Date.now());
  const call = jest.fn(async (_contract, receipt) => {
    const { transactionId, originalTransactionId, planId, expiresAt } =
      await new FakePurchaseVerifier().verifyReceipt(receipt);
    account.applyGrant({
      id: transactionId,
      purchaseId: originalTransactionId,
      replacedPurchaseId: null,
      planId,
      expiresAt,
      isRevoked: false,
      remainingMinutes: PLANS[planId].minutes,
    });
    return { entitlements: account.getEntitlements() };
  });
  return {
    functions: { call },
    documents: { queryDocuments: async () => account.getEntitlements().map((data) => ({ data })) },
  };
}

function createNativeBilling(account, getMode) {
  Object.assign(storeState, { getMode, purchases: [] });
  return new StoreBilling(nativeStoreClient, account);
}

describe.each([
  ['FakeBilling', (account, getMode) => new FakeBilling(account, getMode, () => () => undefined)],
  ['StoreBilling on the native module', createNativeBilling],
])('%s', (_name, createBilling) => {
  let mode: FakeBillingMode;
  let server: ReturnType<typeof createServer>;
  let billing: StoreBilling;
  const readMinutes = async () => getAvailableMinutes(await billing.getEntitlements(), Date.now());

  beforeEach(() => {
    jest.useFakeTimers();
    mode = 'unentitled';
    server = createServer();
    billing = createBilling({ userId: 'user', server }, () => mode);
  });

  test('lists every plan with a price, also when signed out, but sells only to an account', async () => {
    billing = createBilling(null, () => mode);
    expect(await billing.getPlans()).toMatchObject(
      planIdSchema.options.map((id) => ({ id, displayPrice: expect.stringMatching(/\d/) })),
    );
    expect(await billing.getEntitlements()).toEqual([]);
    await expect(billing.purchase('comic_pack')).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test('purchases are granted and finished, and Restore grants nothing twice', async () => {
    expect(await billing.purchase('ai_basic_monthly')).toMatchObject({
      kind: 'purchased',
      entitlements: [{ key: 'ai_basic', active: true, expiresAt: expect.any(Number), creditsMinutes: 600 }],
    });
    await billing.purchase('minutes_120');
    await billing.purchase('minutes_120');
    await billing.redeemUnfinishedTransactions();
    expect(server.functions.call).toHaveBeenCalledTimes(3);
    expect(await billing.restore()).toMatchObject([{ creditsMinutes: 840 }]);
    expect(server.functions.call).toHaveBeenCalledTimes(4);
  });

  test('a new subscription replaces the current one', async () => {
    await billing.purchase('ai_basic_monthly');
    jest.advanceTimersByTime(1000);
    await billing.purchase('ai_pro_monthly');
    expect(await readMinutes()).toBe(2400);
  });

  test('a transaction stays unfinished until the server has granted it', async () => {
    server.functions.call.mockRejectedValueOnce(createCommonError('network_unavailable', 'Connection lost'));
    await expect(billing.purchase('minutes_120')).rejects.toMatchObject({ code: 'purchase_undelivered' });
    expect(await readMinutes()).toBe(0);
    await billing.redeemUnfinishedTransactions();
    expect(await readMinutes()).toBe(120);
  });

  test.each([
    ['cancelled', 0],
    ['pending', 120],
  ])('a %s payment grants nothing at first, then %i minutes', async (kind, expectedMinutes) => {
    mode = kind;
    expect(await billing.purchase('minutes_120')).toEqual({ kind });
    await billing.redeemUnfinishedTransactions();
    expect(server.functions.call).not.toHaveBeenCalled();
    mode = 'unentitled';
    await billing.redeemUnfinishedTransactions();
    expect(await readMinutes()).toBe(expectedMinutes);
  });

  test("another account's subscription is neither restored nor replaced", async () => {
    await billing.purchase('ai_basic_monthly');
    server.functions.call.mockRejectedValue(
      createBillingError('purchase_other_account', 'accountToken differs'),
    );
    await expect(billing.restore()).rejects.toMatchObject({ code: 'purchase_other_account' });
    await expect(billing.purchase('ai_pro_monthly')).rejects.toMatchObject({
      code: 'purchase_other_account',
    });
    expect(server.functions.call.mock.calls.map(([, { productId }]) => productId)).not.toContain(
      'ai_pro_monthly',
    );
  });

  test('an unreachable store gives store_unavailable', async () => {
    mode = 'failing';
    for (const callBilling of [
      () => billing.getPlans(),
      () => billing.purchase('comic_pack'),
      () => billing.restore(),
    ]) {
      await expect(callBilling()).rejects.toMatchObject({ code: 'store_unavailable' });
    }
  });
});
