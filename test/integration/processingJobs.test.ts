import { createId, DEFAULT_PROCESSING_OPTIONS, HOUR_MS, MINUTE_MS, type PlanId } from '@cuemark/domain';
import { grantPlan, type NoteSeed, seedNote } from '../../dev/demo/serverSeeds';
import { extractiveAnalyzer } from '../../functions/src/engines/analysis/extractive/extractiveAnalyzer';
import { TextIndex } from '../../functions/src/data/assistant/TextIndex';
import { createTombstone } from '../../functions/src/data/common/records';
import { failTimedOutAttempts } from '../../functions/src/features/processing/failAttempt';
import { getNoteCollection, readCorrectedTranscript } from '../../functions/src/data/notes/noteRecords';
import type { ProcessingTask } from '../../functions/src/features/processing/processingContext';
import { runProcessingTask } from '../../functions/src/features/processing/runProcessingTask';
import { startProcessing } from '../../functions/src/features/processing/startProcessing';
import { planSpans } from '../../functions/src/engines/transcription/spans/planSpans';
import { TranscriptionError } from '../../functions/src/engines/transcription/transcriptionError';
import { getServerContext } from '../support/emulatorAdmin';
import { linkOrganization, readLedger, readNoteChildren } from '../support/processingSeeds';
import { meeting } from '../support/transcripts';

const DURATION_MS = 10.5 * MINUTE_MS;
const SPAN_COUNT = planSpans(DURATION_MS).length;
const CHARGED_LEDGER = ['charge -11', 'purchase 600'];
const REFUNDED_LEDGER = [...CHARGED_LEDGER, 'refund 11'];

/** The real handlers on Firestore, with a scripted engine and a task queue that the test delivers from. */
async function createFixture(noteFields: NoteSeed = {}, planId: PlanId = 'ai_basic_monthly') {
  const { firestore } = getServerContext();
  const userId = createId();
  await grantPlan(userId, planId);
  if (noteFields.orgId) await linkOrganization(userId, noteFields.orgId);
  const note = await seedNote(userId, {
    durationMs: 1000,
    audio: { extension: 'm4a', mime: 'audio/mp4', sizeBytes: 1, chunkCount: 1 },
    remoteUrl: `media:notes/note/${createId()}`,
    ...noteFields,
  });
  const tasks: ProcessingTask[] = [];
  const engine = {
    listLanguages: async () => ['en'],
    probeAudio: jest.fn(async () => ({ durationMs: DURATION_MS })),
    transcribeSpan: jest.fn(async (_source, span) => ({
      span,
      speakerFeatureKind: 'cepstra',
      phrases: [],
    })),
    mergeCheckpoints: jest.fn(async (_checkpoints) => meeting.segments),
  };
  const context = {
    ...getServerContext(),
    getAnalyzer: () => extractiveAnalyzer,
    loadEngine: async () => engine,
    enqueueTask: jest.fn(async (task) => void tasks.push(task)),
  };
  const noteReference = getNoteCollection(firestore, note, 'notes').doc(note.id);
  const deliverTask = (task = tasks.shift()) => runProcessingTask(context, task);
  return {
    userId,
    note,
    noteReference,
    tasks,
    engine,
    context,
    deliverTask,
    startJob: (request = {}, callerId = userId) =>
      startProcessing(context, callerId, {
        noteId: note.id,
        requestId: createId(),
        options: DEFAULT_PROCESSING_OPTIONS,
        ...request,
      }),
    async drainQueue() {
      while (tasks.length > 0) await deliverTask();
    },
    readNote: async () => (await noteReference.get()).data(),
    readJob: async () => (await firestore.doc(`users/${userId}/jobs/${note.id}`).get()).data(),
  };
}

async function expectAttemptRemoved(attemptId: string) {
  const reference = getServerContext().firestore.doc(`processingAttempts/${attemptId}`);
  expect((await reference.get()).exists).toBe(false);
  expect(await reference.listCollections()).toEqual([]);
}

test('a job charges the measured duration once and writes every result, however often it is delivered', async () => {
  const { userId, note, tasks, engine, startJob, deliverTask, readNote, readJob } = await createFixture();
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
  expect(await readCorrectedTranscript(getServerContext().firestore, note)).toEqual(meeting.segments);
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
  const { userId, startJob, drainQueue, readJob } = await createFixture();
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const readTexts = jest.spyOn(TextIndex.prototype, 'readTexts').mockRejectedValueOnce(new Error('Outage'));
  await startJob();
  await drainQueue();
  expect(readTexts).toHaveBeenCalledTimes(1);
  expect(await readJob()).toMatchObject({ status: 'processed' });
  expect(await readLedger(userId)).toEqual(CHARGED_LEDGER);
  for (const spy of [warn, readTexts]) spy.mockRestore();
});

test('a redelivery continues a job whose worker stopped between its commit and its enqueue', async () => {
  const { userId, tasks, engine, startJob, deliverTask, readNote } = await createFixture();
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

test.each([
  ['entitlement_required', {}, 'comic_pack', {}],
  ['insufficient_minutes', { durationMs: 3 * HOUR_MS }, 'minutes_120', {}],
  ['recording_too_long', { durationMs: 241 * MINUTE_MS }, 'ai_basic_monthly', {}],
  ['unsupported_language', {}, 'ai_basic_monthly', { options: { language: 'de', speakerCount: null } }],
  ['not_found', { deletedAt: 1 }, 'ai_basic_monthly', {}],
])('%s is refused before the upload', async (code, noteFields, planId, request) => {
  const { tasks, startJob, readJob } = await createFixture({ ...noteFields, remoteUrl: null }, planId);
  await expect(startJob(request)).rejects.toMatchObject({ code });
  expect(tasks).toEqual([]);
  expect(await readJob()).toBeUndefined();
});

test.each([
  ['recording_too_long', async () => ({ durationMs: 241 * MINUTE_MS })],
  ['insufficient_minutes', async () => ({ durationMs: 3 * HOUR_MS })],
  ['corrupt_audio', () => Promise.reject(new TranscriptionError('corrupt_audio', 'No frame decoded'))],
])('a measurement that gives %s fails the job without a charge', async (code, probeAudio) => {
  const { userId, engine, startJob, drainQueue, readNote, readJob } = await createFixture({}, 'minutes_120');
  engine.probeAudio.mockImplementation(probeAudio);
  await startJob();
  await drainQueue();
  expect(await readNote()).toMatchObject({ status: 'failed', remoteUrl: expect.any(String) });
  expect(await readJob()).toMatchObject({ status: 'failed', failure: { code } });
  expect(await readLedger(userId)).toEqual(['purchase 120']);
});

test('the third error of one task fails the job and returns its minutes', async () => {
  const { userId, tasks, engine, startJob, deliverTask, drainQueue, readJob } = await createFixture();
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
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
  const { userId, engine, startJob, drainQueue, readJob } = await createFixture();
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
  const { note, noteReference, startJob, drainQueue, readNote } = await createFixture();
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
    await createFixture();
  await startJob();
  await deliverTask();
  await failTimedOutAttempts(context);
  expect(await readNote()).toMatchObject({ status: 'processing' });

  await context.firestore.doc(`processingAttempts/${tasks[0].attemptId}`).update({ deadlineAt: Date.now() });
  await failTimedOutAttempts(context);
  await drainQueue();
  expect(await readNote()).toMatchObject({ status: 'failed', transcriptVersion: 0 });
  expect(await readJob()).toMatchObject({ failure: { code: 'processing_timeout' } });
  expect(await readLedger(userId)).toEqual(REFUNDED_LEDGER);
});

describe('deletion during the analysis', () => {
  async function runJobWithDeletion(deleteData) {
    const fixture = await createFixture();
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
  const { userId, note, startJob, drainQueue, readNote } = await createFixture({ orgId });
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
