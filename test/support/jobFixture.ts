import { isDeepStrictEqual } from 'node:util';
import { createId, DEFAULT_PROCESSING_OPTIONS, MINUTE_MS, type PlanId } from '@cuemark/domain';
import { grantPlan, type NoteSeed, seedNote } from '../../dev/demo/serverSeeds';
import { getNoteCollection } from '../../functions/src/data/notes/noteRecords';
import { extractiveAnalyzer } from '../../functions/src/engines/analysis/extractive/extractiveAnalyzer';
import type { ProcessingTask } from '../../functions/src/features/processing/processingContext';
import { runProcessingTask } from '../../functions/src/features/processing/runProcessingTask';
import { startProcessing } from '../../functions/src/features/processing/startProcessing';
import { getServerContext } from './emulatorAdmin';
import { linkOrganization } from './processingSeeds';
import { meeting } from './transcripts';

export const DURATION_MS = 10.5 * MINUTE_MS;

/** The real handlers on Firestore, with a scripted engine and a task queue that the test delivers from. */
export async function createJobFixture(noteFields: NoteSeed = {}, planId: PlanId = 'ai_basic_monthly') {
  const { firestore } = getServerContext();
  const userId = noteFields.ownerId ?? createId();
  if (!noteFields.ownerId) await grantPlan(userId, planId);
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
    startWorker: async () => undefined,
    mergeCheckpoints: jest.fn(async (_checkpoints) => meeting.segments),
  };
  const context = {
    ...getServerContext(),
    getAnalyzer: () => extractiveAnalyzer,
    loadEngine: async () => engine,
    enqueueTask: jest.fn(async (task, _queueName) => {
      // Cloud Tasks refuses a task whose name it knows.
      if (!tasks.some((queuedTask) => isDeepStrictEqual(queuedTask, task))) tasks.push(task);
    }),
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
