import { createId, DAY_MS, getAccountToken, getPrivateScope } from '@cuemark/domain';
import { runWithAllowance } from '../../functions/src/data/ledgers/allowances';
import { createAppleVerifier } from '../../functions/src/features/billing/appleVerifier';
import { preparePurchase, redeemPurchase } from '../../functions/src/features/billing/applyPurchase';
import { assertEntitled } from '../../functions/src/data/ledgers/payments';
import { handleStoreNotification } from '../../functions/src/features/billing/handleStoreNotification';
import { createAppStoreSigner } from '../support/appStoreSigner';
import { getServerContext } from '../support/emulatorAdmin';
import { chargeMinutes, readActivePlans, readLedger } from '../support/processingSeeds';

jest.mock('firebase-functions/logger');

const APP_ID = 'com.example.cuemark';
const context = getServerContext();
const addDays = (dayCount: number) => Date.now() + dayCount * DAY_MS;
let userId: string;

beforeEach(() => {
  userId = createId();
});

const expectNotEntitled = (feature = 'ai') =>
  expect(assertEntitled(context, getPrivateScope(userId), { feature })).rejects.toMatchObject({
    code: 'entitlement_required',
  });

describe('App Store', () => {
  const signer = createAppStoreSigner();
  const otherSigner = createAppStoreSigner();
  const app = { bundleId: APP_ID, appAppleId: 1234, environment: 'Production' };
  const verifier = createAppleVerifier({
    ...app,
    rootCertificates: [signer.rootCertificate],
    enableOnlineChecks: false,
  });

  const createTransaction = (fields = {}) => ({
    ...app,
    productId: 'ai_basic_monthly',
    transactionId: `${userId}-1`,
    originalTransactionId: `${userId}-1`,
    appAccountToken: getAccountToken(userId),
    expiresDate: addDays(30),
    ...fields,
  });
  const signTransaction = (fields = {}) => signer.signPayload(createTransaction(fields));
  const redeemReceipt = async (receipt: string, callerId = userId) =>
    redeemPurchase(
      context,
      callerId,
      await verifier.verifyReceipt({ store: 'apple', productId: 'ai_pro_monthly', receipt }),
    );
  const sendNotification = (
    notificationType: string,
    signedTransactionInfo: string,
    { sender = signer, renewalInfo = undefined } = {},
  ) =>
    handleStoreNotification(context, verifier, 'apple', {
      signedPayload: sender.signPayload({
        notificationType,
        data: {
          ...app,
          signedTransactionInfo,
          signedRenewalInfo:
            renewalInfo && sender.signPayload({ environment: app.environment, ...renewalInfo }),
        },
      }),
    });

  test('grants the signed product once, however often it is replayed', async () => {
    const receipt = signTransaction();
    await Promise.all([redeemReceipt(receipt), redeemReceipt(receipt)]);
    expect(await redeemReceipt(receipt)).toMatchObject([
      { key: 'ai_basic', active: true, creditsMinutes: 600 },
    ]);
    expect(await readLedger(userId)).toEqual(['purchase 600']);
  });

  test.each([
    ['another certificate chain', 'purchase_invalid', () => otherSigner.signPayload(createTransaction())],
    [
      'an altered payload',
      'purchase_invalid',
      () =>
        signTransaction({ productId: 'ai_pro_monthly' }).replace(/[^.]+$/, signTransaction().split('.')[2]),
    ],
    ['no JWS', 'purchase_invalid', () => JSON.stringify(createTransaction())],
    ['another app', 'purchase_invalid', () => signTransaction({ bundleId: 'com.example.other' })],
    [
      'the Xcode environment',
      'purchase_invalid',
      () => otherSigner.signPayload(createTransaction({ environment: 'Xcode' })),
    ],
    ['an unknown product', 'purchase_invalid', () => signTransaction({ productId: 'other' })],
    [
      'another account',
      'purchase_other_account',
      () => signTransaction({ appAccountToken: getAccountToken('other') }),
    ],
  ])('a receipt with %s grants nothing', async (_name, code, createReceipt) => {
    await expect(redeemReceipt(createReceipt())).rejects.toMatchObject({ code });
    expect(await readLedger(userId)).toEqual([]);
  });

  test('sandbox purchases give 30 minutes each, 180 in a lifetime, and allowances that never renew', async () => {
    const redeemSandboxPurchase = (fields: object) =>
      redeemReceipt(signTransaction({ environment: 'Sandbox', transactionId: createId(), ...fields }));
    // Renewals whose minutes expire unused do not count.
    for (let periodIndex = 0; periodIndex < 8; periodIndex++)
      await redeemSandboxPurchase({ expiresDate: addDays(100 + periodIndex) });
    for (let packIndex = 0; packIndex < 6; packIndex++) {
      expect(await readActivePlans(userId)).toEqual(['ai_basic 30']);
      await chargeMinutes(userId, 30);
      await redeemSandboxPurchase({
        productId: 'minutes_600',
        originalTransactionId: createId(),
        expiresDate: undefined,
      });
    }
    expect(await readActivePlans(userId)).toEqual(['ai_basic 0']);

    const askAfter = (dayCount: number) =>
      runWithAllowance(
        { ...context, now: () => addDays(dayCount) },
        getPrivateScope(userId),
        'question',
        async () => null,
      );
    await askAfter(0);
    await context.firestore.doc(`users/${userId}/usage/personal`).update({ 'counters.question.count': 100 });
    await expect(askAfter(62)).rejects.toMatchObject({
      userMessage:
        "You've reached your limit of 100 Assistant questions. The limits of a test purchase don't renew.",
    });
  });

  test('a notification grants a purchase that the app never redeemed', async () => {
    expect(await preparePurchase(context, getPrivateScope(userId))).toEqual({ ownedPlanIds: [] });
    await sendNotification(
      'SUBSCRIBED',
      signTransaction({ appAccountToken: getAccountToken(userId).toUpperCase() }),
    );
    expect(await preparePurchase(context, getPrivateScope(userId))).toEqual({
      ownedPlanIds: ['ai_basic_monthly'],
    });
    expect(await readLedger(userId)).toEqual(['purchase 600']);
  });

  test('an upgrade starts at once and keeps the unused minutes', async () => {
    const receipt = signTransaction({ expiresDate: addDays(20) });
    await redeemReceipt(receipt);
    await chargeMinutes(userId, 100);
    await sendNotification(
      'DID_CHANGE_RENEWAL_PREF',
      signTransaction({ productId: 'ai_pro_monthly', transactionId: `${userId}-2` }),
    );
    await redeemReceipt(receipt);
    expect(await readActivePlans(userId)).toEqual(['ai_pro 2900']);
    expect(await readLedger(userId)).toEqual(['charge -100', 'purchase 2400', 'purchase 600']);
  });

  test('a downgrade takes nothing before the period ends, also when Apple bills it a day ahead', async () => {
    const receipt = signTransaction({ productId: 'ai_pro_monthly', expiresDate: addDays(1) });
    await redeemReceipt(receipt);
    await sendNotification('DID_CHANGE_RENEWAL_PREF', receipt, {
      renewalInfo: { autoRenewProductId: 'ai_basic_monthly' },
    });
    expect(await redeemReceipt(receipt)).toMatchObject([
      { key: 'ai_pro', creditsMinutes: 2400, nextKey: 'ai_basic' },
    ]);

    await sendNotification(
      'DID_RENEW',
      signTransaction({ transactionId: `${userId}-2`, expiresDate: addDays(31) }),
    );
    expect(await readActivePlans(userId)).toEqual(['ai_basic 600', 'ai_pro 2400']);
    expect(await readActivePlans(userId, addDays(2))).toEqual(['ai_basic 600']);
  });

  test('a billing grace period keeps the plan, and Restore does not shorten it', async () => {
    const receipt = signTransaction();
    await redeemReceipt(receipt);
    await chargeMinutes(userId, 100);
    const clock = jest.spyOn(context, 'now').mockReturnValue(addDays(30.1));
    await sendNotification('DID_FAIL_TO_RENEW', receipt, {
      renewalInfo: { gracePeriodExpiresDate: addDays(46) },
    });
    await redeemReceipt(receipt);
    expect(await readActivePlans(userId, addDays(45))).toEqual(['ai_basic 500']);
    expect(await readActivePlans(userId, addDays(47))).toEqual([]);

    await sendNotification(
      'DID_RENEW',
      signTransaction({ transactionId: `${userId}-2`, expiresDate: addDays(60) }),
    );
    clock.mockRestore();
    expect(await readActivePlans(userId, addDays(47))).toEqual(['ai_basic 600']);
  });

  test.each([
    ['REFUND', 'REFUND_REVERSED'],
    ['REFUND_REVERSED', 'REFUND'],
  ])(
    'a reversed refund returns the remaining minutes, with %s delivered before %s',
    async (firstType, secondType) => {
      const pack = { productId: 'minutes_120', expiresDate: undefined };
      const refundedAt = Date.now() + 1000;
      await redeemReceipt(signTransaction(pack));
      await chargeMinutes(userId, 20);
      const signRefund = (signedDate: number) =>
        signTransaction({ ...pack, signedDate, revocationDate: signedDate });
      const transactionByType = {
        REFUND: signRefund(refundedAt),
        REFUND_REVERSED: signTransaction({ ...pack, signedDate: refundedAt + 1000 }),
      };
      for (const type of [firstType, secondType, firstType])
        await sendNotification(type, transactionByType[type]);
      expect(await readActivePlans(userId)).toEqual(['ai_basic 100']);

      await sendNotification('REFUND', signRefund(refundedAt + 2000));
      await redeemReceipt(transactionByType.REFUND_REVERSED);
      expect(await readActivePlans(userId)).toEqual([]);
    },
  );

  test('a user in STORE_SANDBOX_USER_IDS gets a sandbox purchase in full', async () => {
    const environment = jest.replaceProperty(process, 'env', {
      ...process.env,
      STORE_SANDBOX_USER_IDS: `other, ${userId}`,
    });
    expect(await redeemReceipt(signTransaction({ environment: 'Sandbox' }))).toMatchObject([
      { creditsMinutes: 600, isSandbox: false },
    ]);
    environment.restore();
  });

  test('a purchase without an account token belongs to the first user who redeems it', async () => {
    const receipt = signTransaction({ appAccountToken: undefined });
    await redeemReceipt(receipt);
    await expect(redeemReceipt(receipt, createId())).rejects.toMatchObject({
      code: 'purchase_other_account',
    });
  });

  test('notifications renew once and expire a subscription; a forged one is refused', async () => {
    await redeemReceipt(signTransaction());
    const renewal = { transactionId: `${userId}-2`, expiresDate: addDays(60) };
    expect(await sendNotification('DID_RENEW', signTransaction(renewal), { sender: otherSigner })).toBe(
      false,
    );
    expect(await readLedger(userId)).toEqual(['purchase 600']);

    await sendNotification('DID_RENEW', signTransaction(renewal));
    await redeemReceipt(signTransaction(renewal));
    expect(await readLedger(userId)).toEqual(['expiry -600', 'purchase 600', 'renewal 600']);

    const clock = jest.spyOn(context, 'now').mockReturnValue(addDays(61));
    await sendNotification('EXPIRED', signTransaction(renewal));
    clock.mockRestore();
    await expectNotEntitled();
  });

  test.each(['before', 'after'])(
    'a refund %s the first redemption voids the original receipt',
    async (order) => {
      const pack = { productId: 'comic_pack', expiresDate: undefined };
      const receipt = signTransaction(pack);
      if (order === 'after') await redeemReceipt(receipt);
      await sendNotification('REFUND', signTransaction({ ...pack, revocationDate: Date.now() }));
      await expectNotEntitled('comic');
      expect(await redeemReceipt(receipt)).toMatchObject([{ key: 'comic_pack', active: false }]);
    },
  );

  test("a deleted account's subscription passes to one new account, with minutes from its next renewal", async () => {
    const [receipt, newUserId] = [signTransaction(), createId()];
    const expectRefusal = (callerId: string) =>
      expect(redeemReceipt(receipt, callerId)).rejects.toMatchObject({ code: 'purchase_other_account' });
    await redeemReceipt(receipt);
    await expectRefusal(newUserId);

    await context.firestore.recursiveDelete(context.firestore.doc(`users/${userId}`));
    expect(await redeemReceipt(receipt, newUserId)).toMatchObject([{ active: true, creditsMinutes: 0 }]);
    await expectRefusal(createId());

    await sendNotification(
      'DID_RENEW',
      signTransaction({ transactionId: `${userId}-2`, expiresDate: addDays(60) }),
    );
    expect(await readLedger(newUserId)).toEqual(['purchase 0', 'renewal 600']);
  });

  test.each([
    ['comic_pack', true],
    ['minutes_120', false],
  ])("restoring a deleted account's %s gives active %s and no minutes", async (productId, active) => {
    const receipt = signTransaction({ productId, expiresDate: undefined });
    await redeemReceipt(receipt);
    await context.firestore.recursiveDelete(context.firestore.doc(`users/${userId}`));
    expect(await redeemReceipt(receipt, createId())).toMatchObject([{ active, creditsMinutes: 0 }]);
  });

  test('a renewal writes nothing to a deleted account', async () => {
    await redeemReceipt(signTransaction());
    const userReference = context.firestore.doc(`users/${userId}`);
    await context.firestore.recursiveDelete(userReference);
    await sendNotification('DID_RENEW', signTransaction({ transactionId: `${userId}-2` }));
    expect(await userReference.listCollections()).toEqual([]);
  });
});
