import { createId, DAY_MS, getAccountToken } from '@cuemark/domain';
import { startHttpServer } from '../../dev/scripts/httpServer';
import { createAppleVerifier } from '../../functions/src/features/billing/appleVerifier';
import { redeemPurchase } from '../../functions/src/features/billing/applyPurchase';
import { assertEntitled } from '../../functions/src/data/ledgers/creditAccountStore';
import { createGoogleVerifier } from '../../functions/src/features/billing/googleVerifier';
import { handleStoreNotification } from '../../functions/src/features/billing/handleStoreNotification';
import { createAppStoreSigner } from '../support/appStoreSigner';
import { getServerContext } from '../support/emulatorAdmin';
import { readLedger } from '../support/processingSeeds';

const APP_ID = 'com.example.cuemark';
const context = getServerContext();
const addDays = (dayCount: number) => Date.now() + dayCount * DAY_MS;
let userId: string;

beforeEach(() => {
  userId = createId();
});

const expectNotEntitled = (feature = 'ai') =>
  expect(assertEntitled(context, userId, { feature })).rejects.toMatchObject({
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
  const sendNotification = (notificationType: string, signedTransactionInfo: string, sender = signer) =>
    handleStoreNotification(context, verifier, 'apple', {
      signedPayload: sender.signPayload({ notificationType, data: { ...app, signedTransactionInfo } }),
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
    ['the sandbox', 'purchase_invalid', () => signTransaction({ environment: 'Sandbox' })],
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

  test('a user in STORE_SANDBOX_USER_IDS can redeem a sandbox purchase', async () => {
    const environment = jest.replaceProperty(process, 'env', {
      ...process.env,
      STORE_SANDBOX_USER_IDS: `other, ${userId}`,
    });
    expect(await redeemReceipt(signTransaction({ environment: 'Sandbox' }))).toMatchObject([
      { active: true },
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
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    expect(await sendNotification('DID_RENEW', signTransaction(renewal), otherSigner)).toBe(false);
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

describe('Google Play', () => {
  const responseByPath = new Map<string, object | number>();
  let server: Awaited<ReturnType<typeof startHttpServer>>;
  let verifier: ReturnType<typeof createGoogleVerifier>;

  beforeAll(async () => {
    server = await startHttpServer((request, response) => {
      const body =
        request.headers.authorization === 'Bearer test' ? (responseByPath.get(request.url) ?? 400) : 401;
      response.writeHead(typeof body === 'number' ? body : 200).end(JSON.stringify(body));
    });
    verifier = createGoogleVerifier({
      apiUrl: server.url,
      packageName: APP_ID,
      getRequestHeaders: async () => new Headers({ authorization: 'Bearer test' }),
    });
  });
  afterAll(() => server.stop());

  function storeResponse(
    resource: string,
    body: object | number,
    { token = createId(), packageName = APP_ID } = {},
  ) {
    responseByPath.set(
      `/androidpublisher/v3/applications/${packageName}/purchases/${resource}/tokens/${token}`,
      body,
    );
    return token;
  }
  const storeProduct = (fields = {}, location = {}) =>
    storeResponse(
      'productsv2',
      {
        productLineItem: [{ productId: 'minutes_120' }],
        purchaseStateContext: { purchaseState: 'PURCHASED' },
        obfuscatedExternalAccountId: getAccountToken(userId),
        ...fields,
      },
      location,
    );
  const storeSubscription = ({
    productId = 'ai_basic_monthly',
    orderIndex = 0,
    dayCount = 30,
    token = createId(),
    ...fields
  } = {}) =>
    storeResponse(
      'subscriptionsv2',
      {
        lineItems: [
          {
            productId,
            expiryTime: new Date(addDays(dayCount)).toISOString(),
            latestSuccessfulOrderId: `${userId}..${orderIndex}`,
          },
        ],
        externalAccountIdentifiers: { obfuscatedExternalAccountId: getAccountToken(userId) },
        ...fields,
      },
      { token },
    );
  const redeemToken = async (receipt: string, productId = 'minutes_600') =>
    redeemPurchase(context, userId, await verifier.verifyReceipt({ store: 'google', productId, receipt }));
  const sendNotification = (fields: object) =>
    handleStoreNotification(context, verifier, 'google', { packageName: APP_ID, ...fields });

  test('grants the product that Google names, once, until it is voided', async () => {
    const purchaseToken = storeProduct();
    await redeemToken(purchaseToken);
    expect(await redeemToken(purchaseToken)).toMatchObject([
      { active: true, creditsMinutes: 120, expiresAt: null },
    ]);
    await sendNotification({
      voidedPurchaseNotification: { purchaseToken, orderId: 'order', productType: 2 },
    });
    await redeemToken(purchaseToken);
    expect(await readLedger(userId)).toEqual(['purchase 120', 'revocation -120']);
    await expectNotEntitled();
  });

  test.each([
    ['an unknown token', 'purchase_invalid', () => createId()],
    ['a second spelling of a valid token', 'purchase_invalid', () => `./${storeProduct()}`],
    [
      'a purchase in another app',
      'purchase_invalid',
      () => storeProduct({}, { packageName: 'com.example.other' }),
    ],
    [
      'a pending payment',
      'purchase_invalid',
      () => storeProduct({ purchaseStateContext: { purchaseState: 'PENDING' } }),
    ],
    ['a test purchase', 'purchase_invalid', () => storeProduct({ testPurchaseContext: { fopType: 'TEST' } })],
    [
      "another account's purchase",
      'purchase_other_account',
      () => storeProduct({ obfuscatedExternalAccountId: getAccountToken('other') }),
    ],
  ])('%s grants nothing', async (_name, code, createToken) => {
    await expect(redeemToken(createToken())).rejects.toMatchObject({ code });
    expect(await readLedger(userId)).toEqual([]);
  });

  test('an outage of the API rejects a notification, so that it is sent again', async () => {
    const purchaseToken = storeResponse('subscriptionsv2', 503);
    await expect(sendNotification({ subscriptionNotification: { purchaseToken } })).rejects.toThrow(
      'status 503',
    );
  });

  test('a subscription renews, is replaced by an upgrade, and expires', async () => {
    const token = storeSubscription();
    await redeemToken(token, 'ai_basic_monthly');
    await sendNotification({
      subscriptionNotification: { purchaseToken: storeSubscription({ token, orderIndex: 1, dayCount: 60 }) },
    });
    expect(await readLedger(userId)).toEqual(['expiry -600', 'purchase 600', 'renewal 600']);

    const upgrade = {
      token: createId(),
      productId: 'ai_pro_monthly',
      orderIndex: 2,
      linkedPurchaseToken: token,
    };
    expect(await redeemToken(storeSubscription(upgrade), 'ai_pro_monthly')).toMatchObject([
      { key: 'ai_basic', active: false, creditsMinutes: 0 },
      { key: 'ai_pro', active: true, creditsMinutes: 2400 },
    ]);
    await sendNotification({
      subscriptionNotification: { purchaseToken: storeSubscription({ ...upgrade, dayCount: -1 }) },
    });
    await expectNotEntitled();
  });
});
