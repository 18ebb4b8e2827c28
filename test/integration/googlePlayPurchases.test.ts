import { createId, DAY_MS, getAccountToken, getPrivateScope } from '@cuemark/domain';
import { preparePurchase, redeemPurchase } from '../../functions/src/features/billing/applyPurchase';
import { handleStoreNotification } from '../../functions/src/features/billing/handleStoreNotification';
import { getServerContext } from '../support/emulatorAdmin';
import { startGooglePlayStub } from '../support/googlePlayStub';
import { chargeMinutes, readActivePlans, readLedger } from '../support/processingSeeds';

jest.mock('firebase-functions/logger');

const PACKAGE_NAME = 'com.example.cuemark';
const UNACKNOWLEDGED_STATE = 'ACKNOWLEDGEMENT_STATE_PENDING';
const context = getServerContext();
const addDays = (dayCount: number) => Date.now() + dayCount * DAY_MS;
let play: Awaited<ReturnType<typeof startGooglePlayStub>>;
let userId: string;

beforeAll(async () => {
  play = await startGooglePlayStub(PACKAGE_NAME);
});
afterAll(() => play.stop());
beforeEach(() => {
  userId = createId();
  play.outage.method = null;
});

function storeProduct(productId = 'minutes_120', fields = {}): string {
  const token = createId();
  play.purchaseByToken.set(token, {
    productLineItem: [
      { productId, productOfferDetails: { consumptionState: 'CONSUMPTION_STATE_YET_TO_BE_CONSUMED' } },
    ],
    purchaseStateContext: { purchaseState: 'PURCHASED' },
    acknowledgementState: UNACKNOWLEDGED_STATE,
    obfuscatedExternalAccountId: getAccountToken(userId),
    ...fields,
  });
  return token;
}

const createLineItem = (productId: string, orderIndex: number, dayCount: number) => ({
  productId,
  expiryTime: new Date(addDays(dayCount)).toISOString(),
  latestSuccessfulOrderId: `${userId}..${orderIndex}`,
});

function storeSubscription(
  lineItems: object[] = [createLineItem('ai_basic_monthly', 0, 30)],
  fields = {},
): string {
  const token = createId();
  play.purchaseByToken.set(token, {
    lineItems,
    acknowledgementState: UNACKNOWLEDGED_STATE,
    externalAccountIdentifiers: { obfuscatedExternalAccountId: getAccountToken(userId) },
    ...fields,
  });
  return token;
}

const isAcknowledged = (token: string) =>
  play.purchaseByToken.get(token).acknowledgementState !== UNACKNOWLEDGED_STATE;
const isSubscription = (token: string) => Boolean(play.purchaseByToken.get(token)?.lineItems);

/** The caller always names the more expensive product. */
async function redeemToken(receipt: string) {
  const productId = isSubscription(receipt) ? 'ai_pro_monthly' : 'minutes_600';
  return redeemPurchase(
    context,
    userId,
    await play.verifier.verifyReceipt({ store: 'google', productId, receipt }),
  );
}

const sendNotification = (fields: object, now = Date.now()) =>
  handleStoreNotification({ ...context, now: () => now }, play.verifier, 'google', {
    packageName: PACKAGE_NAME,
    ...fields,
  });

/** Applies `changes` to the purchase, and sends Google's notification of that. */
function notifyChange(purchaseToken: string, changes = {}, now = Date.now()) {
  Object.assign(play.purchaseByToken.get(purchaseToken), changes);
  const field = isSubscription(purchaseToken) ? 'subscriptionNotification' : 'oneTimeProductNotification';
  return sendNotification({ [field]: { purchaseToken } }, now);
}

describe.each([
  ['a subscription', () => storeSubscription(), ['ai_basic 600']],
  ['a minute pack', () => storeProduct(), ['ai_basic 120']],
  ['the comic pack', () => storeProduct('comic_pack'), ['comic_pack 0']],
])('%s', (_name, storePurchase, expectedPlans) => {
  test('is granted once as the product that Google names, and acknowledged by the server', async () => {
    const token = storePurchase();
    await redeemToken(token);
    expect(isAcknowledged(token)).toBe(true);
    await notifyChange(token);
    await redeemToken(token);
    expect(await readActivePlans(userId)).toEqual(expectedPlans);
  });

  test('is granted and acknowledged by its notification alone', async () => {
    await preparePurchase(context, getPrivateScope(userId));
    const token = storePurchase();
    await notifyChange(token);
    expect(await readActivePlans(userId)).toEqual(expectedPlans);
    expect(isAcknowledged(token)).toBe(true);
  });

  test('stays unacknowledged when its account has been deleted', async () => {
    await preparePurchase(context, getPrivateScope(userId));
    const userReference = context.firestore.doc(`users/${userId}`);
    await context.firestore.recursiveDelete(userReference);
    const token = storePurchase();
    await notifyChange(token);
    expect(isAcknowledged(token)).toBe(false);
    expect(await userReference.listCollections()).toEqual([]);
  });
});

test('a pending payment is granted and consumed when it completes', async () => {
  await preparePurchase(context, getPrivateScope(userId));
  const token = storeProduct('minutes_120', { purchaseStateContext: { purchaseState: 'PENDING' } });
  await expect(redeemToken(token)).rejects.toMatchObject({ code: 'purchase_invalid' });
  await notifyChange(token);
  expect([await readLedger(userId), isAcknowledged(token)]).toEqual([[], false]);

  await notifyChange(token, { purchaseStateContext: { purchaseState: 'PURCHASED' } });
  expect(await readLedger(userId)).toEqual(['purchase 120']);
  expect(play.purchaseByToken.get(token).productLineItem).toMatchObject([
    { productOfferDetails: { consumptionState: 'CONSUMPTION_STATE_CONSUMED' } },
  ]);
});

test('a failed acknowledgement keeps the grant, and rejects the notification so that it is sent again', async () => {
  const token = storeSubscription();
  play.outage.method = 'POST';
  expect(await redeemToken(token)).toMatchObject([{ active: true }]);
  for (play.outage.method of ['POST', 'GET']) await expect(notifyChange(token)).rejects.toThrow('status 503');
  play.outage.method = null;
  await notifyChange(token);
  expect([await readLedger(userId), isAcknowledged(token)]).toEqual([['purchase 600'], true]);
});

test('a voided purchase loses its minutes and cannot be redeemed again', async () => {
  const purchaseToken = storeProduct();
  await redeemToken(purchaseToken);
  await sendNotification({ voidedPurchaseNotification: { purchaseToken, orderId: 'order', productType: 2 } });
  await redeemToken(purchaseToken);
  expect(await readLedger(userId)).toEqual(['purchase 120', 'revocation -120']);
  expect(await readActivePlans(userId)).toEqual([]);
});

test.each([
  ['an unknown token', 'purchase_invalid', () => createId()],
  ['a second spelling of a valid token', 'purchase_invalid', () => `./${storeProduct()}`],
  [
    "another account's purchase",
    'purchase_other_account',
    () => storeProduct('minutes_120', { obfuscatedExternalAccountId: getAccountToken('other') }),
  ],
])('%s grants nothing', async (_name, code, createToken) => {
  await expect(redeemToken(createToken())).rejects.toMatchObject({ code });
  expect(await readLedger(userId)).toEqual([]);
});

test('a test purchase gets the sandbox allowance', async () => {
  const token = storeProduct('minutes_600', { testPurchaseContext: { fopType: 'TEST' } });
  expect(await redeemToken(token)).toMatchObject([{ creditsMinutes: 30, isSandbox: true }]);
});

test('a subscription lasts through its grace period, ends on hold, and renews on recovery', async () => {
  const token = storeSubscription();
  await redeemToken(token);
  await chargeMinutes(userId, 100);
  await notifyChange(token, { lineItems: [createLineItem('ai_basic_monthly', 0, 37)] }, addDays(31));
  expect(await readActivePlans(userId, addDays(36))).toEqual(['ai_basic 500']);
  expect(await readActivePlans(userId, addDays(38))).toEqual([]);

  await notifyChange(token, { lineItems: [createLineItem('ai_basic_monthly', 1, 70)] }, addDays(40));
  expect(await readActivePlans(userId, addDays(41))).toEqual(['ai_basic 600']);
});

test('a sign-up in the Play Store after a lapse reaches the earlier subscriber', async () => {
  const expiredPurchaseToken = storeSubscription([createLineItem('ai_basic_monthly', 0, -5)]);
  await redeemToken(expiredPurchaseToken);
  const token = storeSubscription([createLineItem('ai_basic_monthly', 1, 30)], {
    externalAccountIdentifiers: undefined,
    outOfAppPurchaseContext: { expiredPurchaseToken },
  });
  await notifyChange(token);
  expect([await readActivePlans(userId), isAcknowledged(token)]).toEqual([['ai_basic 600'], true]);
});

describe.each(['before', 'after'])('with the old purchase reported as expired %s the new one', (order) => {
  /** Subscribes to `productId`, uses 100 minutes, and replaces that purchase by one of `lineItems`. */
  async function replaceSubscription(productId: string, lineItems: object[]): Promise<string> {
    const linkedPurchaseToken = storeSubscription([createLineItem(productId, 0, 30)]);
    await redeemToken(linkedPurchaseToken);
    await chargeMinutes(userId, 100);
    const token = storeSubscription(lineItems, { linkedPurchaseToken });
    if (order === 'after') await notifyChange(token);
    await notifyChange(linkedPurchaseToken, { lineItems: [createLineItem(productId, 0, 0)] });
    await notifyChange(token);
    expect(isAcknowledged(token)).toBe(true);
    return token;
  }

  test('an upgrade keeps the unused minutes until the next renewal', async () => {
    const token = await replaceSubscription('ai_basic_monthly', [createLineItem('ai_pro_monthly', 1, 43)]);
    expect(await readActivePlans(userId, addDays(42))).toEqual(['ai_pro 2900']);
    await notifyChange(token, { lineItems: [createLineItem('ai_pro_monthly', 2, 73)] }, addDays(42.9));
    expect(await readActivePlans(userId, addDays(44))).toEqual(['ai_pro 2400']);
  });

  test('an immediate downgrade keeps the unused minutes', async () => {
    await replaceSubscription('ai_pro_monthly', [createLineItem('ai_basic_monthly', 1, 97)]);
    expect(await readActivePlans(userId)).toEqual(['ai_basic 2900']);
  });

  // Google does not document which order the old plan has in the new purchase.
  test.each([0, 1])(
    'a deferred downgrade with orderIndex %i starts when the period ends',
    async (orderIndex) => {
      const proItem = createLineItem('ai_pro_monthly', orderIndex, 30);
      const token = await replaceSubscription('ai_pro_monthly', [
        { ...proItem, deferredItemReplacement: { productId: 'ai_basic_monthly' } },
        { productId: 'ai_basic_monthly' },
      ]);
      expect(await redeemToken(token)).toMatchObject([{ key: 'ai_pro', nextKey: 'ai_basic' }]);
      expect(await readActivePlans(userId, addDays(29))).toEqual(['ai_pro 2300']);

      await notifyChange(
        token,
        { lineItems: [createLineItem('ai_basic_monthly', 2, 60), proItem] },
        addDays(30.1),
      );
      expect(await readActivePlans(userId, addDays(31))).toEqual(['ai_basic 600']);
    },
  );

  test('subscribing again before the period ends adds no minutes', async () => {
    await replaceSubscription('ai_basic_monthly', [createLineItem('ai_basic_monthly', 1, 30)]);
    expect(await readActivePlans(userId)).toEqual(['ai_basic 500']);
  });
});
