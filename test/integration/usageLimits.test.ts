import {
  askAssistantContract,
  createId,
  DAY_MS,
  extractAttachmentTextContract,
  generateOutputsContract,
  getPrivateScope,
  HOUR_MS,
} from '@cuemark/domain';
import { grantPlan, seedProcessedNote } from '../../dev/demo/serverSeeds';
import { addSyncStamp } from '../../functions/src/data/common/records';
import { readAllowances, runWithAllowance } from '../../functions/src/data/ledgers/allowances';
import { TranscriptionError } from '../../functions/src/engines/transcription/transcriptionError';
import { getServerContext } from '../support/emulatorAdmin';
import { connectTestUser } from '../support/emulatorClient';
import { createJobFixture } from '../support/jobFixture';
import { chargeMinutes, readActivePlans, readNoteChildren } from '../support/processingSeeds';
import { createSampleRecord } from '../support/sampleRecords';
import { meeting } from '../support/transcripts';

jest.mock('firebase-functions/logger');

const context = getServerContext();
const { firestore } = context;
const getContextAt = (now: number) => ({ ...context, now: () => now });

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
