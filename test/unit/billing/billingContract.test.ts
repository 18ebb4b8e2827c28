import {
  createBillingError,
  createCommonError,
  getAccountToken,
  getAvailableMinutes,
  ownsPlan,
  planIdSchema,
  PLANS,
  preparePurchaseContract,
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
  const account = new CreditAccount({ userId: 'user', orgId: null }, [], Date.now());
  const redeemReceipt = jest.fn(async (receipt) => {
    const { transactionId, originalTransactionId, planId, expiresAt, nextPlanId } =
      await new FakePurchaseVerifier().verifyReceipt(receipt);
    account.applyGrant({
      id: transactionId,
      purchaseId: originalTransactionId,
      replacedPurchaseId: null,
      planId,
      expiresAt,
      nextPlanId,
      isRevoked: false,
      remainingMinutes: PLANS[planId].minutes,
    });
    return { entitlements: account.getEntitlements() };
  });
  const listOwnedPlanIds = () =>
    planIdSchema.options.filter((id) => ownsPlan(account.getEntitlements(), PLANS[id], Date.now()));
  const call = async (contract, input) =>
    contract === preparePurchaseContract ? { ownedPlanIds: listOwnedPlanIds() } : redeemReceipt(input);
  return {
    redeemReceipt,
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

  test("an organisation's pack carries its account token, and a subscription is refused before payment", async () => {
    await expect(billing.purchaseForOrganization('ai_pro_monthly', 'acme')).rejects.toMatchObject({
      code: 'invalid_input',
    });
    expect(await billing.purchaseForOrganization('minutes_600', 'acme')).toMatchObject({ kind: 'purchased' });
    expect(server.redeemReceipt.mock.calls.map(([{ receipt }]) => JSON.parse(receipt))).toMatchObject([
      { planId: 'minutes_600', accountToken: getAccountToken('acme') },
    ]);
  });

  test('purchases are granted and finished, and Restore grants nothing twice', async () => {
    expect(await billing.purchase('ai_basic_monthly')).toMatchObject({
      kind: 'purchased',
      entitlements: [{ key: 'ai_basic', active: true, expiresAt: expect.any(Number), creditsMinutes: 600 }],
    });
    await billing.purchase('minutes_120');
    await billing.purchase('minutes_120');
    await billing.redeemUnfinishedTransactions();
    expect(server.redeemReceipt).toHaveBeenCalledTimes(3);
    expect(await billing.restore()).toMatchObject([{ creditsMinutes: 840 }]);
    expect(server.redeemReceipt).toHaveBeenCalledTimes(4);
  });

  test('an upgrade starts at once and keeps the unused minutes', async () => {
    await billing.purchase('ai_basic_monthly');
    jest.advanceTimersByTime(1000);
    await billing.purchase('ai_pro_monthly', 'ai_basic_monthly');
    expect(await readMinutes()).toBe(3000);
  });

  test('a downgrade is deferred and changes no minutes', async () => {
    await billing.purchase('ai_pro_monthly');
    expect(await billing.purchase('ai_basic_monthly', 'ai_pro_monthly')).toEqual({ kind: 'deferred' });
    expect(await billing.getEntitlements()).toMatchObject([
      { key: 'ai_pro', creditsMinutes: 2400, nextKey: 'ai_basic' },
    ]);
  });

  test('an account with a plan from another store account is not charged again', async () => {
    await billing.purchase('ai_basic_monthly');
    billing = createBilling({ userId: 'user', server }, () => mode);
    for (const planId of ['ai_basic_monthly', 'ai_pro_monthly'] as const)
      expect(await billing.purchase(planId)).toEqual({ kind: 'already_owned', planId: 'ai_basic_monthly' });
    await expect(billing.purchase('ai_pro_monthly', 'ai_basic_monthly')).rejects.toMatchObject({
      code: 'subscription_other_store',
    });
    await billing.redeemUnfinishedTransactions();
    expect(server.redeemReceipt).toHaveBeenCalledTimes(1);
  });

  test('a transaction stays unfinished until the server has granted it', async () => {
    server.redeemReceipt.mockRejectedValueOnce(createCommonError('network_unavailable', 'Connection lost'));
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
    expect(server.redeemReceipt).not.toHaveBeenCalled();
    mode = 'unentitled';
    await billing.redeemUnfinishedTransactions();
    expect(await readMinutes()).toBe(expectedMinutes);
  });

  test("another account's subscription is neither restored nor replaced", async () => {
    await billing.purchase('ai_basic_monthly');
    server.redeemReceipt.mockRejectedValue(
      createBillingError('purchase_other_account', 'accountToken differs'),
    );
    await expect(billing.restore()).rejects.toMatchObject({ code: 'purchase_other_account' });
    await expect(billing.purchase('ai_pro_monthly')).rejects.toMatchObject({
      code: 'purchase_other_account',
    });
    expect(server.redeemReceipt.mock.calls.map(([{ productId }]) => productId)).not.toContain(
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
