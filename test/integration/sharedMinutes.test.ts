import {
  askAssistantContract,
  createId,
  DAY_MS,
  getAccountToken,
  getAvailableMinutes,
  getOrganizationPath,
  getPrivateScope,
} from '@cuemark/domain';
import { grantPlan } from '../../dev/demo/serverSeeds';
import { toVerifiedPurchase } from '../../dev/FakePurchaseVerifier';
import { readAllowances, runWithAllowance } from '../../functions/src/data/ledgers/allowances';
import { readEntitlements } from '../../functions/src/data/ledgers/creditAccountStore';
import { chargeMinutes, refundCharge } from '../../functions/src/data/ledgers/payments';
import { TranscriptionError } from '../../functions/src/engines/transcription/transcriptionError';
import { deleteAccount } from '../../functions/src/features/account/deleteAccount';
import {
  applyPurchaseUpdate,
  preparePurchase,
  redeemPurchase,
} from '../../functions/src/features/billing/applyPurchase';
import { changeOrganization } from '../../functions/src/features/organizations/changeOrganization';
import { createAccountDeletionHook } from '../../functions/src/features/organizations/removeMember';
import { getServerContext } from '../support/emulatorAdmin';
import { connectTestUser } from '../support/emulatorClient';
import { createJobFixture } from '../support/jobFixture';
import { createSeedUser, seedOrganization } from '../support/organizationSeeds';
import { readLedger } from '../support/processingSeeds';

jest.mock('firebase-functions/logger');

const context = getServerContext();
const { firestore } = context;

async function createFixture({ user = createSeedUser(), packCount = 1 } = {}) {
  const organization = await seedOrganization(createSeedUser());
  const { orgId } = organization;
  const adminId = organization.admin.userId;
  const { userId } = await organization.addMember(user, 'Noah New');
  const scope = { userId, orgId };
  await preparePurchase(context, { userId: adminId, orgId });
  for (let index = 0; index < packCount; index++) await grantPlan(adminId, 'minutes_120', orgId);
  return {
    ...scope,
    scope,
    adminId,
    createPurchase(planId = 'minutes_120') {
      const transactionId = createId();
      return toVerifiedPurchase({
        planId,
        transactionId,
        originalTransactionId: transactionId,
        accountToken: getAccountToken(orgId),
        purchasedAt: Date.now(),
      });
    },
    chargeNote: (minutes: number, noteScope = scope, chargeContext = context) =>
      firestore.runTransaction((transaction) =>
        chargeMinutes(chargeContext, transaction, noteScope, minutes, 'note'),
      ),
    setCap: (capMinutes: number | null) =>
      changeOrganization(context, adminId, {
        orgId,
        change: { kind: 'set_minute_cap', memberId: userId, capMinutes },
      }),
    readBalance: async () => getAvailableMinutes(await readEntitlements(firestore, scope), Date.now()),
    async readSharedLedger() {
      const { docs } = await organization.getCollection('creditLedger').get();
      return docs.map((entry) => `${entry.get('kind')} ${entry.get('minutes')}`).sort();
    },
  };
}

describe('purchases', () => {
  test('the notification and the receipt grant a pack once, to the organisation only', async () => {
    const { adminId, createPurchase, readSharedLedger } = await createFixture({ packCount: 0 });
    const purchase = { ...createPurchase(), acknowledgePurchase: jest.fn(async () => undefined) };
    await applyPurchaseUpdate(context, purchase);
    expect(purchase.acknowledgePurchase).toHaveBeenCalledTimes(1);
    expect(await redeemPurchase(context, adminId, purchase)).toEqual([]);
    expect(await readSharedLedger()).toEqual(['purchase 120']);
    expect(await readLedger(adminId)).toEqual([]);
  });

  test("a store's refund removes the unused minutes, and its reversal returns them", async () => {
    const { adminId, createPurchase, chargeNote, readBalance } = await createFixture({ packCount: 0 });
    const purchase = { ...createPurchase(), signedAt: 1 };
    await redeemPurchase(context, adminId, purchase);
    await chargeNote(20);
    await applyPurchaseUpdate(context, { ...purchase, isRevoked: true, signedAt: 2 });
    await redeemPurchase(context, adminId, purchase);
    await expect(chargeNote(1)).rejects.toMatchObject({ code: 'insufficient_shared_minutes' });
    await applyPurchaseUpdate(context, { ...purchase, isRefundReversed: true, signedAt: 3 });
    expect(await readBalance()).toBe(100);
  });

  test('an organisation cannot hold a subscription', async () => {
    const { adminId, createPurchase, readSharedLedger } = await createFixture({ packCount: 0 });
    const purchase = createPurchase('ai_pro_monthly');
    await applyPurchaseUpdate(context, purchase);
    await expect(redeemPurchase(context, adminId, purchase)).rejects.toMatchObject({
      code: 'purchase_other_account',
    });
    expect(await readSharedLedger()).toEqual([]);
  });
});

describe('minutes', () => {
  test("pay for a member's shared note, and return to the organisation when its job fails", async () => {
    const { userId, orgId, readSharedLedger } = await createFixture();
    const { engine, startJob, drainQueue, readNote } = await createJobFixture({ ownerId: userId, orgId });
    engine.mergeCheckpoints.mockRejectedValueOnce(new TranscriptionError('no_speech', 'phraseCount is 0'));
    await startJob().then(drainQueue);
    await startJob().then(drainQueue);
    expect(await readNote()).toMatchObject({ status: 'processed' });
    expect(await readSharedLedger()).toEqual(['charge -11', 'charge -11', 'purchase 120', 'refund 11']);
    expect(await readLedger(userId)).toEqual([]);
  });

  test.each([
    ['minute_cap_exceeded', ({ setCap }) => setCap(5)],
    ['insufficient_shared_minutes', ({ chargeNote }) => chargeNote(115)],
  ])('a job fails with %s at its first measurement', async (code, limitMinutes) => {
    const fixture = await createFixture();
    await limitMinutes(fixture);
    const { userId, orgId } = fixture;
    const { startJob, deliverTask, readJob } = await createJobFixture({ ownerId: userId, orgId });
    await startJob();
    await deliverTask();
    expect(await readJob()).toMatchObject({ status: 'failed', failure: { code } });
  });

  test("return to the organisation when the member's account is deleted during the job", async () => {
    const { userId, orgId, readSharedLedger } = await createFixture();
    const { startJob, deliverTask, drainQueue } = await createJobFixture({ ownerId: userId, orgId });
    await startJob();
    await deliverTask();
    await deleteAccount(context, userId, [createAccountDeletionHook(context)]);
    await drainQueue();
    expect(await readSharedLedger()).toEqual(['charge -11', 'purchase 120', 'refund 11']);
    expect(await firestore.doc(`users/${userId}`).listCollections()).toEqual([]);
  });

  test("have a ledger entry apart from that of the note's live transcript", async () => {
    const { scope, userId, orgId } = await createFixture();
    await grantPlan(userId);
    const liveEntryId = createId();
    for (const noteScope of [getPrivateScope(userId), scope]) {
      await firestore.runTransaction((transaction) =>
        chargeMinutes(context, transaction, noteScope, 1, 'note', liveEntryId),
      );
    }
    const readChargeIds = async (scopePath: string) =>
      (await firestore.collection(`${scopePath}/creditLedger`).where('kind', '==', 'charge').get()).docs.map(
        ({ id }) => id,
      );
    expect(await readChargeIds(`users/${userId}`)).toEqual([liveEntryId]);
    expect(await readChargeIds(getOrganizationPath(orgId))).toEqual([`${orgId}_${liveEntryId}`]);
  });

  test("do not pay for a private note or for a non-member's work", async () => {
    const { userId, orgId, chargeNote, readBalance } = await createFixture();
    const refusal = { code: 'entitlement_required' };
    await expect((await createJobFixture({ ownerId: userId })).startJob()).rejects.toMatchObject(refusal);
    await expect(chargeNote(1, { userId: createId(), orgId })).rejects.toMatchObject(refusal);
    expect(await readBalance()).toBe(120);
  });

  test("a cap limits one member for the month, after which the member's own plan pays", async () => {
    const { scope, userId, orgId, adminId, chargeNote, setCap, readBalance } = await createFixture();
    await setCap(30);
    await chargeNote(30);
    await expect(chargeNote(1)).rejects.toMatchObject({ code: 'minute_cap_exceeded' });
    await expect((await createJobFixture({ ownerId: userId, orgId })).startJob()).rejects.toMatchObject({
      code: 'minute_cap_exceeded',
    });
    await chargeNote(40, { userId: adminId, orgId });

    await grantPlan(userId, 'minutes_120');
    expect(await chargeNote(5)).toMatchObject([{ orgId: null, minutes: 5 }]);
    await chargeNote(10, scope, { ...context, now: () => Date.now() + 31 * DAY_MS });
    await setCap(null);
    await chargeNote(35);
    expect(await readBalance()).toBe(5);
  });

  test.each([
    ['balance', null, 50],
    ['cap', 25, 10],
  ])('concurrent charges never exceed the %s', async (_limitName, capMinutes, minutes) => {
    const { chargeNote, setCap, readBalance } = await createFixture();
    await setCap(capMinutes);
    const results = await Promise.allSettled([1, 2, 3].map(() => chargeNote(minutes)));
    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(2);
    expect(await readBalance()).toBe(120 - 2 * minutes);
  });

  test('a refund writes nothing to a deleted organisation', async () => {
    const { userId, orgId, adminId, chargeNote } = await createFixture();
    const charge = await chargeNote(10);
    await changeOrganization(context, userId, { orgId, change: { kind: 'leave' } });
    await changeOrganization(context, adminId, { orgId, change: { kind: 'delete_organization' } });
    await firestore.runTransaction((transaction) =>
      refundCharge(context, transaction, userId, charge, 'note'),
    );
    expect(await firestore.doc(getOrganizationPath(orgId)).listCollections()).toEqual([]);
  });
});

describe('allowances', () => {
  test("a member without a purchase can ask in the organisation's scope, and not about their own notes", async () => {
    const user = await connectTestUser();
    const { orgId } = await createFixture({ user: { ...createSeedUser(), userId: user.userId } });
    const askQuestion = (scope: string) =>
      user.server.functions.call(askAssistantContract, {
        scope,
        orgId,
        focus: null,
        questionId: createId(),
        previousAnswerId: null,
        question: 'What was decided?',
        timeZone: 'UTC',
      });
    expect(await askQuestion('organization')).toMatchObject({ answer: { role: 'assistant' } });
    await expect(askQuestion('notes')).rejects.toMatchObject({ code: 'entitlement_required' });
  });

  test("each pack adds to the shared limit, after which the member's own allowance applies", async () => {
    const { scope, userId } = await createFixture({ packCount: 2 });
    await firestore.runTransaction(async (transaction) =>
      (await readAllowances(context, transaction, scope)).stageCounts({ question: 299 }),
    );
    const askQuestion = () => runWithAllowance(context, scope, 'question', async () => 'answer');
    await askQuestion();
    await expect(askQuestion()).rejects.toMatchObject({
      userMessage: expect.stringContaining('Your organisation has reached its limit of 300'),
    });
    await grantPlan(userId);
    expect(await askQuestion()).toBe('answer');
  });
});
