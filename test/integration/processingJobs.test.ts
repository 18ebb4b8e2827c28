import { createId, HOUR_MS, MINUTE_MS } from '@cuemark/domain';
import { write } from 'firebase-functions/logger';
import { TextIndex } from '../../functions/src/data/assistant/TextIndex';
import { createTombstone } from '../../functions/src/data/common/records';
import { planSpans } from '../../functions/src/engines/transcription/spans/planSpans';
import { TranscriptionError } from '../../functions/src/engines/transcription/transcriptionError';
import { recoverAttempts } from '../../functions/src/features/processing/recoverAttempts';
import { getServerContext } from '../support/emulatorAdmin';
import { createJobFixture, DURATION_MS } from '../support/jobFixture';
import { linkOrganization, readLedger, readNoteChildren, readNoteSegments } from '../support/processingSeeds';
import { meeting } from '../support/transcripts';

jest.mock('firebase-functions/logger');

const SPAN_COUNT = planSpans(DURATION_MS).length;
const CHARGED_LEDGER = ['charge -11', 'purchase 600'];
const REFUNDED_LEDGER = [...CHARGED_LEDGER, 'refund 11'];

async function expectAttemptRemoved(attemptId: string) {
  const reference = getServerContext().firestore.doc(`processingAttempts/${attemptId}`);
  expect((await reference.get()).exists).toBe(false);
  expect(await reference.listCollections()).toEqual([]);
}

test('a job charges the measured duration once and writes every result, however often it is delivered', async () => {
  const { userId, note, tasks, engine, startJob, deliverTask, readNote, readJob } = await createJobFixture();
  for (const requestId of ['first', 'first', 'second']) await startJob({ requestId });
  expect(tasks).toHaveLength(1);
  const [{ attemptId }] = tasks;
  expect(await readNote()).toMatchObject({ status: 'processing' });

  // Each stage is delivered a second time while its first worker is still running.
  for (const step of [engine.probeAudio, engine.transcribeSpan, engine.mergeCheckpoints]) {
    const runStep = step.getMockImplementation();
    step.mockImplementationOnce(async (...parameters) => {
      await deliverTask(tasks[0]);
      return runStep(...parameters);
    });
  }
  while (tasks.length > 0) {
    await deliverTask(tasks[0]);
    await deliverTask();
  }

  expect(await readLedger(userId)).toEqual(CHARGED_LEDGER);
  expect(await readNote()).toMatchObject({
    status: 'processed',
    title: '',
    suggestedTitle: expect.any(String),
  });
  expect(await readJob()).toMatchObject({
    status: 'processed',
    durationMs: DURATION_MS,
    spanCount: SPAN_COUNT,
  });
  expect(engine.transcribeSpan).toHaveBeenCalledTimes(SPAN_COUNT + 1);
  expect(engine.mergeCheckpoints.mock.calls[0][0].map(({ span }) => span)).toEqual(planSpans(DURATION_MS));
  expect(await readNoteSegments(note)).toEqual(meeting.segments);
  const outputs = await readNoteChildren(note, 'aiOutputs');
  expect(outputs.map(({ kind }) => kind).sort()).toEqual([
    'chapters',
    'decisions',
    'mindmap',
    'recap',
    'speakers',
    'summary',
    'todos',
  ]);
  expect(await readNoteChildren(note, 'todos')).toHaveLength(
    outputs.find(({ kind }) => kind === 'todos').items.length,
  );
  expect(await readNoteChildren(note, 'assistantIndex')).toHaveLength(1);
  await expectAttemptRemoved(attemptId);
});

test("a failure of the Assistant's index leaves the job processed and charged once", async () => {
  const { userId, startJob, drainQueue, readJob } = await createJobFixture();
  const readTexts = jest.spyOn(TextIndex.prototype, 'readTexts').mockRejectedValueOnce(new Error('Outage'));
  await startJob();
  await drainQueue();
  expect(readTexts).toHaveBeenCalledTimes(1);
  expect(await readJob()).toMatchObject({ status: 'processed' });
  expect(await readLedger(userId)).toEqual(CHARGED_LEDGER);
  readTexts.mockRestore();
});

test('a redelivery continues a job whose worker stopped between its commit and its enqueue', async () => {
  const { userId, tasks, engine, startJob, deliverTask, readNote } = await createJobFixture();
  await startJob();
  while (tasks.length > 0) {
    const taskCount = tasks.length;
    await deliverTask(tasks[0]);
    tasks.length = taskCount;
    await deliverTask();
  }
  expect(await readNote()).toMatchObject({ status: 'processed' });
  expect(engine.transcribeSpan).toHaveBeenCalledTimes(SPAN_COUNT);
  expect(await readLedger(userId)).toEqual(CHARGED_LEDGER);
});

test.each(['a repeated call', 'the schedule'])(
  '%s enqueues a job whose start died after its commit',
  async (cause) => {
    const { note, tasks, context, startJob } = await createJobFixture();
    await startJob({ requestId: note.id });
    const lostTask = tasks.pop();
    await (cause === 'the schedule' ? recoverAttempts(context) : startJob({ requestId: note.id }));
    expect(tasks).toContainEqual(lostTask);
  },
);

test('spans commit without a transaction, and none is transcribed again after a later failure', async () => {
  const { tasks, engine, context, startJob, deliverTask, drainQueue, readJob } = await createJobFixture();
  engine.probeAudio.mockResolvedValue({ durationMs: HOUR_MS });
  await startJob();
  await deliverTask();
  const runTransaction = jest.spyOn(context.firestore, 'runTransaction');
  await Promise.all(tasks.splice(1).map((task) => deliverTask(task)));
  expect(runTransaction).not.toHaveBeenCalled();

  runTransaction.mockRejectedValueOnce(new Error('ABORTED'));
  await expect(deliverTask(tasks[0])).rejects.toThrow('ABORTED');
  runTransaction.mockRestore();
  await drainQueue();
  expect(engine.transcribeSpan).toHaveBeenCalledTimes(planSpans(HOUR_MS).length);
  expect(await readJob()).toMatchObject({ status: 'processed' });
});

test('a span reports its progress, and removes its checkpoint when the attempt has ended meanwhile', async () => {
  const { tasks, engine, context, noteReference, startJob, deliverTask, readJob } = await createJobFixture();
  engine.probeAudio.mockResolvedValue({ durationMs: HOUR_MS });
  await startJob();
  const [{ attemptId }] = tasks;
  await deliverTask();
  context.now = () => Date.now() + MINUTE_MS;
  await deliverTask();
  expect(await readJob()).toMatchObject({ completedSpanIndexes: [0] });

  engine.transcribeSpan.mockImplementationOnce(async (...parameters) => {
    await noteReference.update({ deletedAt: 1 });
    await deliverTask();
    return engine.transcribeSpan(...parameters);
  });
  await deliverTask();
  await expectAttemptRemoved(attemptId);
});

test.each([
  ['entitlement_required', {}, 'comic_pack', {}],
  ['insufficient_minutes', { durationMs: 3 * HOUR_MS }, 'minutes_120', {}],
  ['recording_too_long', { durationMs: 241 * MINUTE_MS }, 'ai_basic_monthly', {}],
  ['unsupported_language', {}, 'ai_basic_monthly', { options: { language: 'de', speakerCount: null } }],
  ['not_found', { deletedAt: 1 }, 'ai_basic_monthly', {}],
])('%s is refused before the upload', async (code, noteFields, planId, request) => {
  const { tasks, startJob, readJob } = await createJobFixture({ ...noteFields, remoteUrl: null }, planId);
  await expect(startJob(request)).rejects.toMatchObject({ code });
  expect(tasks).toEqual([]);
  expect(await readJob()).toBeUndefined();
});

test.each([
  ['recording_too_long', async () => ({ durationMs: 241 * MINUTE_MS })],
  ['insufficient_minutes', async () => ({ durationMs: 3 * HOUR_MS })],
  ['corrupt_audio', () => Promise.reject(new TranscriptionError('corrupt_audio', 'No frame decoded'))],
])('a measurement that gives %s fails the job without a charge', async (code, probeAudio) => {
  const { userId, engine, startJob, drainQueue, readNote, readJob } = await createJobFixture(
    {},
    'minutes_120',
  );
  engine.probeAudio.mockImplementation(probeAudio);
  await startJob();
  await drainQueue();
  expect(await readNote()).toMatchObject({ status: 'failed', remoteUrl: expect.any(String) });
  expect(await readJob()).toMatchObject({ status: 'failed', failure: { code } });
  expect(write).toHaveBeenLastCalledWith(
    expect.objectContaining({ jobId: (await readJob()).id, userId, code }),
  );
  expect(await readLedger(userId)).toEqual(['purchase 120']);
});

test('the third error of one task fails the job and returns its minutes', async () => {
  const { userId, tasks, engine, startJob, deliverTask, drainQueue, readJob } = await createJobFixture();
  engine.transcribeSpan.mockRejectedValue(new Error('ECONNRESET'));
  await startJob();
  await deliverTask();
  await expect(deliverTask(tasks[0])).rejects.toThrow('ECONNRESET');
  await expect(deliverTask(tasks[0])).rejects.toThrow('ECONNRESET');
  await drainQueue();
  expect(await readJob()).toMatchObject({ status: 'failed', failure: { code: 'server_error' } });
  expect(await readLedger(userId)).toEqual(REFUNDED_LEDGER);
});

test('no speech returns the minutes; after 3 retries the next request starts a new job', async () => {
  const { userId, engine, startJob, drainQueue, readJob } = await createJobFixture();
  engine.mergeCheckpoints.mockRejectedValue(new TranscriptionError('no_speech', 'phraseCount is 0'));
  await startJob();
  await drainQueue();
  expect(await readJob()).toMatchObject({ retryCount: 0, failure: { userMessage: 'No speech found' } });
  expect(await readLedger(userId)).toEqual(REFUNDED_LEDGER);

  engine.probeAudio.mockRejectedValue(new TranscriptionError('not_audio', 'No audio stream'));
  for (const retryCount of [1, 2, 3, 0]) {
    await startJob();
    await drainQueue();
    expect(await readJob()).toMatchObject({ status: 'failed', retryCount });
  }
});

test('processing a note again after its removal and restoration raises its result versions', async () => {
  const { note, noteReference, startJob, drainQueue, readNote } = await createJobFixture();
  const processNote = () => startJob().then(drainQueue).then(readNote);
  const firstResult = await processNote();
  await noteReference.set(note);
  const secondResult = await processNote();
  for (const field of ['transcriptVersion', 'outputsVersion']) {
    expect(firstResult[field]).toBeGreaterThan(0);
    expect(secondResult[field]).toBeGreaterThan(firstResult[field]);
  }
});

test('a job past its deadline fails, and its late tasks change nothing', async () => {
  const { userId, tasks, context, startJob, deliverTask, drainQueue, readNote, readJob } =
    await createJobFixture();
  await startJob();
  await deliverTask();
  await recoverAttempts({ ...context, enqueueTask: async () => undefined });
  expect(await readNote()).toMatchObject({ status: 'processing' });

  await context.firestore.doc(`processingAttempts/${tasks[0].attemptId}`).update({ deadlineAt: Date.now() });
  await recoverAttempts({ ...context, enqueueTask: async () => undefined });
  await drainQueue();
  expect(await readNote()).toMatchObject({ status: 'failed', transcriptVersion: 0 });
  expect(await readJob()).toMatchObject({ failure: { code: 'processing_timeout' } });
  expect(await readLedger(userId)).toEqual(REFUNDED_LEDGER);
});

describe('deletion during the analysis', () => {
  async function runJobWithDeletion(deleteData) {
    const fixture = await createJobFixture();
    fixture.engine.mergeCheckpoints.mockImplementation(async () => {
      await deleteData(fixture);
      return meeting.segments;
    });
    await fixture.startJob();
    const [{ attemptId }] = fixture.tasks;
    await fixture.drainQueue();
    await expectAttemptRemoved(attemptId);
    return fixture;
  }

  test('of the note leaves no result and returns the minutes', async () => {
    const { userId, note, readJob } = await runJobWithDeletion(({ note, noteReference }) =>
      noteReference.set(createTombstone(note)),
    );
    for (const name of ['transcripts', 'aiOutputs', 'todos'])
      expect(await readNoteChildren(note, name)).toEqual([]);
    expect(await readJob()).toMatchObject({ isTombstone: true });
    expect(await readLedger(userId)).toEqual(REFUNDED_LEDGER);
  });

  test('of the account leaves no document', async () => {
    const { firestore } = getServerContext();
    const { userId } = await runJobWithDeletion(({ userId }) =>
      firestore.recursiveDelete(firestore.doc(`users/${userId}`)),
    );
    expect(await firestore.doc(`users/${userId}`).listCollections()).toEqual([]);
  });
});

test("an organisation's note is processed for its owner only, at the owner's cost", async () => {
  const [orgId, memberId] = [createId(), createId()];
  const { userId, note, startJob, drainQueue, readNote } = await createJobFixture({ orgId });
  await linkOrganization(memberId, orgId);
  await expect(startJob({}, memberId)).rejects.toMatchObject({ code: 'permission_denied' });
  await expect(startJob({}, createId())).rejects.toMatchObject({ code: 'not_found' });
  await startJob();
  await drainQueue();
  expect(await readNote()).toMatchObject({ status: 'processed' });
  expect((await readNoteChildren(note, 'todos'))[0]).toMatchObject({
    workspace: 'org',
    orgId,
    ownerId: userId,
  });
  expect(await readLedger(userId)).toEqual(CHARGED_LEDGER);
});
