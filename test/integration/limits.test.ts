import {
  askAssistantContract,
  authorizeUploadContract,
  createId,
  DAY_MS,
  extractAttachmentTextContract,
  generateOutputsContract,
  getPrivateScope,
  HOUR_MS,
  MAX_MEDIA_SIZE_BYTES,
  MINUTE_MS,
  type Scope,
} from '@cuemark/domain';
import { grantPlan, seedNote, seedProcessedNote } from '../../dev/demo/serverSeeds';
import { runSweeps } from '../../dev/runSweeps';
import { addSyncStamp } from '../../functions/src/data/common/records';
import { readAllowances, runWithAllowance } from '../../functions/src/data/ledgers/allowances';
import { getUsageReference } from '../../functions/src/data/ledgers/usageStore';
import { resolveRemoteUrl } from '../../functions/src/data/media/mediaRecords';
import { authorizeUpload, uploadGrantSweep } from '../../functions/src/data/media/uploadGrants';
import { getNetworkKey } from '../../functions/src/features/auth/network';
import { requestCode, verifyCode } from '../../functions/src/features/auth/signIn';
import {
  NETWORK_FAILURE_LIMIT,
  NETWORK_REQUEST_LIMITS,
} from '../../functions/src/features/auth/signInLimits';
import { confirmUpload } from '../../functions/src/features/media/confirmUpload';
import { joinOrganization } from '../../functions/src/features/organizations/enrollment';
import { moveNote } from '../../functions/src/features/organizations/moveNote';
import { removeRecords } from '../../functions/src/features/sync/removeRecords';
import { TranscriptionError } from '../../functions/src/engines/transcription/transcriptionError';
import { createTusMediaStore } from '../../src/api/tusMediaStore';
import { runTusUpload } from '../../src/api/tusUpload';
import { createTestEmail, getServerContext } from '../support/emulatorAdmin';
import { connectTestUser } from '../support/emulatorClient';
import { createJobFixture } from '../support/jobFixture';
import { MemoryFileStore } from '../support/MemoryFileStore';
import { createSeedUser, seedOrganization } from '../support/organizationSeeds';
import {
  chargeMinutes,
  linkOrganization,
  readActivePlans,
  readNoteChildren,
} from '../support/processingSeeds';
import { createSampleRecord, SAMPLE_AUDIO } from '../support/sampleRecords';
import { meeting } from '../support/transcripts';

jest.mock('firebase-functions/logger');

const GIGABYTE = 1024 ** 3;
const context = getServerContext();
const { firestore, mediaServer } = context;
const getContextAt = (now: number) => ({ ...context, now: () => now });
const readUsage = async (scope: Scope) => (await getUsageReference(firestore, scope).get()).data();

afterEach(() => jest.restoreAllMocks());

describe('storage', () => {
  const files = new MemoryFileStore();
  beforeAll(() => files.writeFile('file', 'bytes'));

  async function createOwner() {
    const user = await connectTestUser();
    const { userId, server } = user;
    return {
      ...user,
      store: createTusMediaStore(server, files),
      readStoredBytes: async (orgId = null) => (await readUsage({ userId, orgId }))?.storedBytes ?? 0,
      async addNote(sizeBytes = SAMPLE_AUDIO.sizeBytes, orgId = null) {
        const note = await seedNote(userId, { orgId, audio: { ...SAMPLE_AUDIO, sizeBytes } });
        const target = { collection: 'notes' as const, recordId: note.id };
        return {
          ...note,
          target,
          reference: firestore.doc(`users/${userId}/notes/${note.id}`),
          authorizeUpload: (destinationOrgId = null) =>
            authorizeUpload(context, userId, target, { destinationOrgId }),
          removeNote: () => removeRecords(context, userId, { collection: 'notes', orgId, records: [note] }),
        };
      },
    };
  }

  /** Reserves all of a free quota but `remainingBytes`. */
  async function fillQuota(
    owner: Awaited<ReturnType<typeof createOwner>>,
    remainingBytes: number,
    orgId = null,
  ) {
    const lastSizeBytes = GIGABYTE - 2 * MAX_MEDIA_SIZE_BYTES - remainingBytes;
    for (const sizeBytes of [MAX_MEDIA_SIZE_BYTES, MAX_MEDIA_SIZE_BYTES, lastSizeBytes])
      await (await owner.addNote(sizeBytes, orgId)).authorizeUpload();
  }

  test('a free account stores 1 GB; a refused file uploads after a removal or with a plan', async () => {
    const owner = await createOwner();
    const [first, second, third] = [await owner.addNote(), await owner.addNote(), await owner.addNote()];
    await fillQuota(owner, SAMPLE_AUDIO.sizeBytes);
    await owner.store.upload('file', first.target);
    await expect(owner.store.upload('file', second.target)).rejects.toMatchObject({
      code: 'storage_quota_exceeded',
      userMessage: expect.stringContaining('Your cloud storage is full, so this file stays on your phone.'),
    });
    expect(await owner.readStoredBytes()).toBe(GIGABYTE);

    await first.removeNote();
    await owner.store.upload('file', second.target);
    await grantPlan(owner.userId);
    const remoteUrl = await owner.store.upload('file', third.target);

    // Above the quota after the plan has ended, files stay readable.
    await firestore.doc(`users/${owner.userId}/entitlements/ai_basic`).update({ expiresAt: 1 });
    await expect((await owner.addNote()).authorizeUpload()).rejects.toMatchObject({
      code: 'storage_quota_exceeded',
    });
    await owner.store.download(remoteUrl, 'copy');
    expect(await files.readBytes('copy')).toEqual(await files.readBytes('file'));
  });

  test('a token stores only the declared size, and a smaller declaration frees no quota', async () => {
    const owner = await createOwner();
    const note = await owner.addNote(4);
    await expect(owner.store.upload('file', note.target)).rejects.toMatchObject({
      code: 'media_transfer_failed',
    });
    expect(await mediaServer.getSize(resolveRemoteUrl(await note.reference.get()))).toBeNull();
    await note.reference.update({ 'audio.sizeBytes': 1 });
    await note.authorizeUpload();
    expect(await owner.readStoredBytes()).toBe(4);
  });

  test('a removal frees the quota and revokes the upload token', async () => {
    const owner = await createOwner();
    const note = await owner.addNote();
    const grant = await owner.server.functions.call(authorizeUploadContract, note.target);
    await note.removeNote();
    expect(await owner.readStoredBytes()).toBe(0);
    await expect(runTusUpload({ files, localPath: 'file', sizeBytes: 5, grant })).rejects.toMatchObject({
      code: 'media_token_expired',
    });
  });

  test('an unconfirmed file expires after 7 days, and can then be uploaded again', async () => {
    const owner = await createOwner();
    const note = await owner.addNote();
    const remoteUrl = resolveRemoteUrl(await note.reference.get());
    await runTusUpload({ files, localPath: 'file', sizeBytes: 5, grant: await note.authorizeUpload() });
    const { docs } = await firestore.collection('uploadGrants').where('remoteUrl', '==', remoteUrl).get();
    async function runSweepAfter(dayCount: number) {
      await docs[0].ref.update({ grantedAt: Date.now() - dayCount * DAY_MS });
      await runSweeps(context, [uploadGrantSweep]);
      return [await mediaServer.getSize(remoteUrl), await owner.readStoredBytes()];
    }
    expect(await runSweepAfter(6)).toEqual([5, 5]);

    // The file expires between a confirmation's size check and its commit.
    jest.spyOn(mediaServer, 'getSize').mockImplementationOnce(async () => {
      expect(await runSweepAfter(8)).toEqual([null, 0]);
      return 5;
    });
    await expect(confirmUpload(context, owner.userId, note.target)).rejects.toMatchObject({
      code: 'media_transfer_failed',
    });
    expect(await mediaServer.getSize(await owner.store.upload('file', note.target))).toBe(5);
  });

  test("an organisation has 1 GB plus its members' plans, and a refused note stays private", async () => {
    const owner = await createOwner();
    const organization = await seedOrganization(owner);
    const { orgId } = organization;
    const note = await owner.addNote();
    await owner.store.upload('file', note.target);
    await fillQuota(owner, 0, orgId);
    const shareNote = () => moveNote(context, owner.userId, { orgId, noteId: note.id });
    await expect(shareNote()).rejects.toMatchObject({
      code: 'organization_quota_exceeded',
      userMessage: expect.stringContaining("Your organisation's cloud storage is full."),
    });
    await expect((await owner.addNote()).authorizeUpload(orgId)).rejects.toMatchObject({
      code: 'organization_quota_exceeded',
    });
    expect((await note.reference.get()).data()).toMatchObject({
      workspace: 'private',
      remoteUrl: expect.any(String),
    });

    await grantPlan((await organization.addMember(createSeedUser(), 'Mia')).userId);
    await shareNote();
    expect(await owner.readStoredBytes()).toBe(0);
    expect(await readUsage({ userId: owner.userId, orgId })).toMatchObject({
      storedBytes: GIGABYTE + 5,
      storageLimit: { sizeBytes: 21 * GIGABYTE },
    });
  });

  test('a member with a full private quota shares a note; uploads that are never moved stop at 1,000 MB', async () => {
    const owner = await createOwner();
    const { orgId } = await seedOrganization(owner);
    await fillQuota(owner, 0);
    const note = await owner.addNote();
    await expect(note.authorizeUpload(createId())).rejects.toMatchObject({ code: 'permission_denied' });
    await owner.store.upload('file', note.target, { destinationOrgId: orgId });
    await moveNote(context, owner.userId, { orgId, noteId: note.id });
    expect([await owner.readStoredBytes(), await owner.readStoredBytes(orgId)]).toEqual([GIGABYTE, 5]);

    for (let fileIndex = 0; fileIndex < 2; fileIndex++)
      await (await owner.addNote(MAX_MEDIA_SIZE_BYTES)).authorizeUpload(orgId);
    await expect((await owner.addNote()).authorizeUpload(orgId)).rejects.toMatchObject({
      code: 'storage_quota_exceeded',
    });
  });

  test('a user creates or joins at most 10 organisations', async () => {
    const user = createSeedUser();
    const inviteCode = await (await seedOrganization(createSeedUser())).readInviteCode();
    await Promise.all(Array.from({ length: 9 }, () => linkOrganization(user.userId, createId())));
    await seedOrganization(user);
    const refusal = { userMessage: 'You can be in at most 10 organisations. Leave one first.' };
    await expect(seedOrganization(user)).rejects.toMatchObject(refusal);
    await expect(joinOrganization(context, user, { inviteCode, displayName: 'Ana' })).rejects.toMatchObject(
      refusal,
    );
  });
});

function addUsage(userId: string, counts: object, usageContext = context) {
  return firestore.runTransaction(async (transaction) =>
    (await readAllowances(usageContext, transaction, getPrivateScope(userId))).stageCounts(counts),
  );
}

describe('processing', () => {
  test('a sixth job is refused before its upload, and starts once another has ended', async () => {
    const first = await createJobFixture();
    const ownerId = first.userId;
    await first.startJob();
    for (let jobIndex = 1; jobIndex < 5; jobIndex++) await (await createJobFixture({ ownerId })).startJob();

    const sixth = await createJobFixture({ ownerId });
    for (const fixture of [sixth, await createJobFixture({ ownerId, remoteUrl: null })]) {
      await expect(fixture.startJob()).rejects.toMatchObject({
        code: 'too_many_jobs',
        userMessage: '5 of your recordings are being processed. This one can start when one of them is done.',
      });
      expect(await fixture.readNote()).toMatchObject({ status: 'local' });
    }
    await first.drainQueue();
    expect(await sixth.startJob()).toEqual({ outcome: 'started' });
  });

  test.each([
    [{ failedJob: 19 }, '20 failed recordings'],
    [{ refundedMinute: 590 }, '600 minutes of failed recordings'],
  ])(
    'after %j the next failure is refunded, and further jobs wait for the next day',
    async (counts, limitText) => {
      const { userId, context: jobContext, engine, startJob, drainQueue } = await createJobFixture();
      const now = Date.now();
      jobContext.now = () => now;
      await addUsage(userId, counts, jobContext);
      engine.mergeCheckpoints.mockRejectedValue(new TranscriptionError('no_speech', 'phraseCount is 0'));
      await startJob().then(drainQueue);
      await expect(startJob()).rejects.toMatchObject({
        code: 'allowance_exceeded',
        userMessage: expect.stringContaining(
          `You've reached your limit of ${limitText}. The limit renews in`,
        ),
      });
      expect(await readActivePlans(userId)).toEqual(['ai_basic 600']);
      jobContext.now = () => now + DAY_MS;
      expect(await startJob()).toEqual({ outcome: 'started' });
    },
  );

  test("a 4-hour file holds at most 12 tasks, none of them in the memos' queue", async () => {
    const {
      userId,
      context: jobContext,
      engine,
      tasks,
      startJob,
      deliverTask,
      readNote,
    } = await createJobFixture();
    engine.probeAudio.mockResolvedValue({ durationMs: 4 * HOUR_MS });
    await startJob();
    const second = await createJobFixture({ ownerId: userId });
    second.engine.probeAudio.mockResolvedValue({ durationMs: 4 * HOUR_MS });
    await second.startJob().then(() => second.deliverTask());
    expect(second.tasks).toHaveLength(6);

    const taskCounts = [];
    while (tasks.length > 0) taskCounts.push(await deliverTask().then(() => tasks.length));
    expect(Math.max(...taskCounts)).toBe(12);
    expect(await readNote()).toMatchObject({ status: 'processed' });

    const memo = await createJobFixture();
    await memo.startJob().then(memo.drainQueue);
    const getSpanQueueNames = ({ enqueueTask }) => [
      ...new Set(
        enqueueTask.mock.calls.filter(([{ stage }]) => stage === 'transcribing').map(([, name]) => name),
      ),
    ];
    expect([jobContext, memo.context].map(getSpanQueueNames)).toEqual([
      ['runLongProcessingTask'],
      ['runProcessingTask'],
    ]);
  });
});

describe('monthly allowances', () => {
  const expectRefusal = (request: Promise<unknown>, limitText: string) =>
    expect(request).rejects.toMatchObject({
      code: 'allowance_exceeded',
      userMessage: expect.stringContaining(`You've reached your limit of ${limitText}. The limit renews in`),
    });

  test("a pack's last minute covers its allowances and no more; earlier results stay, and a plan raises them", async () => {
    const { userId, server } = await connectTestUser();
    await grantPlan(userId, 'minutes_120');
    await chargeMinutes(userId, 119);
    const note = await seedProcessedNote(userId, meeting.segments);
    const attachment = createSampleRecord('attachments', getPrivateScope(userId), { noteId: note.id });
    await firestore.doc(`users/${userId}/attachments/${attachment.id}`).set(addSyncStamp(attachment));
    await addUsage(userId, { question: 149, generation: 74, extraction: 300 });
    const askQuestion = () =>
      server.functions.call(askAssistantContract, {
        scope: 'notes',
        orgId: null,
        focus: null,
        questionId: createId(),
        previousAnswerId: null,
        question: 'What did we decide?',
        timeZone: 'UTC',
      });
    const regenerateNotes = () =>
      server.functions.call(generateOutputsContract, { kind: 'analysis', noteId: note.id });

    await askQuestion();
    await regenerateNotes();
    const outputs = await readNoteChildren(note, 'aiOutputs');
    await expectRefusal(askQuestion(), '150 Assistant questions');
    await expectRefusal(regenerateNotes(), '75 AI rewrites, Skill runs and comics');
    await expectRefusal(
      server.functions.call(extractAttachmentTextContract, { attachmentId: attachment.id }),
      '300 document and photo scans',
    );
    expect(await readNoteChildren(note, 'aiOutputs')).toEqual(outputs);
    expect(await readActivePlans(userId)).toEqual(['ai_basic 1']);

    await grantPlan(userId);
    expect(await askQuestion()).toMatchObject({ answer: { role: 'assistant' } });
  });

  test('an allowance renews each month, and a failed call does not use it', async () => {
    const [userId, now] = [createId(), Date.now()];
    await grantPlan(userId, 'minutes_120');
    await addUsage(userId, { question: 149 }, getContextAt(now));
    const runAt = (time: number, runOperation = async () => 'answer') =>
      runWithAllowance(getContextAt(time), getPrivateScope(userId), 'question', runOperation);
    await expect(runAt(now, () => Promise.reject(new Error('Outage')))).rejects.toThrow('Outage');
    expect(await runAt(now)).toBe('answer');
    await expectRefusal(runAt(now), '150 Assistant questions');
    expect(await runAt(now + 32 * DAY_MS)).toBe('answer');
  });
});

describe('sign-in', () => {
  /** A client on a clock that the test advances. Each call comes from a new network unless it names one. */
  function createSignInClient(startedAt = Date.now()) {
    const clock = { now: startedAt };
    const mailer = { sendMail: jest.fn(async (_message) => undefined) };
    return {
      clock,
      getMailCount: () => mailer.sendMail.mock.calls.length,
      getLatestCode: (): string => mailer.sendMail.mock.lastCall[0].text.match(/\d+/)[0],
      requestCode: (email: string, networkKey = createId()) =>
        requestCode(getContextAt(clock.now), mailer, email, networkKey),
      verifyCode: (email: string, code: string, networkKey = createId()) =>
        verifyCode(getContextAt(clock.now), email, code, networkKey).then(
          () => 'accepted',
          (error) => error.code,
        ),
    };
  }
  const INCORRECT_CODE = 'incorrect';

  test('an address allows 15 guesses of a short code a day, and its owner can still sign in', async () => {
    const [client, email] = [createSignInClient(), createTestEmail()];
    async function guessCode(guessCount: number) {
      const results = [];
      while (results.length < guessCount) results.push(await client.verifyCode(email, INCORRECT_CODE));
      return results.at(-1);
    }
    for (let lockIndex = 0; lockIndex < 3; lockIndex++) {
      expect(await client.requestCode(email)).toBe(6);
      expect(await guessCode(5)).toBe('email_locked');
      client.clock.now += 15 * MINUTE_MS;
    }
    expect(await client.requestCode(email)).toBe(12);
    expect(await guessCode(6)).toBe('code_incorrect');
    expect(await client.verifyCode(email, client.getLatestCode())).toBe('accepted');
    expect(await client.requestCode(email)).toBe(6);
  });

  test('after 10 codes in a day an address gets one an hour, which further requests do not replace', async () => {
    const [client, email] = [createSignInClient(), createTestEmail()];
    for (let requestIndex = 0; requestIndex < 20; requestIndex++) {
      client.clock.now += 4 * MINUTE_MS;
      await client.requestCode(email);
    }
    expect(client.getMailCount()).toBe(11);
    client.clock.now += HOUR_MS;
    for (let requestIndex = 0; requestIndex < 6; requestIndex++) await client.requestCode(email);
    expect(client.getMailCount()).toBe(12);
    expect(await client.verifyCode(email, client.getLatestCode())).toBe('accepted');
  });

  test("a network's hourly limit covers a whole IPv6 prefix and no other network", async () => {
    jest.replaceProperty(NETWORK_REQUEST_LIMITS.hourly, 'maxCount', 2);
    const [client, email] = [createSignInClient(), createTestEmail()];
    const prefix = `fd00:${createId().slice(0, 4)}:${createId().slice(0, 4)}`;
    await client.requestCode(createTestEmail(), getNetworkKey(`${prefix}:1::1`));
    await client.requestCode(createTestEmail(), getNetworkKey(`${prefix}:ffff::2`));
    await expect(
      client.requestCode(email, getNetworkKey(`${prefix.toUpperCase()}::3`)),
    ).rejects.toMatchObject({
      userMessage: expect.stringMatching(/^Too many sign-in attempts from this network\. .* in 1 hour\.$/),
    });
    expect(await client.requestCode(email)).toBe(6);
    expect(getNetworkKey('::ffff:192.0.2.1')).toBe(getNetworkKey('192.0.2.1'));
  });

  test('past its daily request limit a network gets 5 codes in 15 minutes', async () => {
    jest.replaceProperty(NETWORK_REQUEST_LIMITS.daily, 'maxCount', 2);
    const [client, email, networkKey] = [createSignInClient(), createTestEmail(), createId()];
    for (let requestIndex = 0; requestIndex < 2 + 5; requestIndex++)
      await client.requestCode(createTestEmail(), networkKey);
    await expect(client.requestCode(email, networkKey)).rejects.toMatchObject({
      userMessage: expect.stringMatching(
        /^Too many sign-in attempts from this network\. .* in 15 minutes\.$/,
      ),
    });
    client.clock.now += 15 * MINUTE_MS;
    expect(await client.requestCode(email, networkKey)).toBe(6);
  });

  test('past its daily limit of wrong codes a network cannot guess a short code, and signs in with a long one', async () => {
    jest.replaceProperty(NETWORK_FAILURE_LIMIT, 'maxCount', 1);
    const [client, email, networkKey] = [createSignInClient(), createTestEmail(), createId()];
    await client.requestCode(email, networkKey);
    expect(await client.verifyCode(email, client.getLatestCode(), networkKey)).toBe('accepted');
    expect(await client.requestCode(email, networkKey)).toBe(6);
    expect(await client.verifyCode(email, INCORRECT_CODE, networkKey)).toBe('code_incorrect');
    expect(await client.verifyCode(email, client.getLatestCode(), networkKey)).toBe('rate_limited');
    expect(await client.verifyCode(email, client.getLatestCode())).toBe('accepted');

    expect(await client.requestCode(email, networkKey)).toBe(12);
    expect(await client.verifyCode(email, client.getLatestCode(), networkKey)).toBe('accepted');
  });

  test('the global mail limit lasts an hour, and one network cannot exhaust it for another', async () => {
    jest.replaceProperty(process, 'env', { ...process.env, SIGN_IN_MAILS_PER_HOUR: '12' });
    // Later than the windows that other tests have opened.
    const [client, networkKey] = [createSignInClient(Date.now() + 30 * DAY_MS), createId()];
    for (let mailIndex = 0; mailIndex < 11; mailIndex++)
      await client.requestCode(createTestEmail(), networkKey);
    const refusal = { userMessage: "We can't send more sign-in e-mails right now. Try again in 1 hour." };
    await expect(client.requestCode(createTestEmail(), networkKey)).rejects.toMatchObject(refusal);

    const email = createTestEmail();
    await client.requestCode(email);
    await expect(client.requestCode(email)).rejects.toMatchObject(refusal);
    expect(client.getMailCount()).toBe(12);
    expect(await client.verifyCode(email, client.getLatestCode())).toBe('accepted');
    client.clock.now += HOUR_MS;
    expect(await client.requestCode(email)).toBe(6);
  });
});
