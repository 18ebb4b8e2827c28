import { type Job, SECOND_MS } from '@cuemark/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { logFailure } from '../../data/common/logFailure';
import { addSyncStamp } from '../../data/common/records';
import { planSpans } from '../../engines/transcription/spans/planSpans';
import {
  assertRunnable,
  commitStage,
  createAudioSource,
  getCheckpointCollection,
  PROGRESS_TIMEOUT_MS,
  readAttempt,
  recordProgress,
  type RunnableAttempt,
} from './attempts';
import { createCheckpointDocument } from './checkpointDocuments';
import type { ProcessingContext, ProcessingTask } from './processingContext';

// A span's commit is one write to its own checkpoint, so spans never wait for each other's locks.

const MIN_PROGRESS_INTERVAL_MS = SECOND_MS;

const createSpanTask = ({ references }: RunnableAttempt, spanIndex: number): ProcessingTask => ({
  stage: 'transcribing',
  attemptId: references.attempt.id,
  spanIndex,
});

/** Each of these spans enqueues one more when it ends, behind the tasks of other jobs. */
export function createFirstSpanTasks(state: RunnableAttempt, { spanCount }: Job): ProcessingTask[] {
  const length = Math.min(spanCount, state.attempt.maxParallelSpanCount);
  return Array.from({ length }, (_, spanIndex) => createSpanTask(state, spanIndex));
}

async function writeCheckpoint(
  context: ProcessingContext,
  state: RunnableAttempt,
  spanIndex: number,
): Promise<void> {
  const { durationMs, options, spanCount } = state.job;
  const reference = getCheckpointCollection(state).doc(String(spanIndex));
  if ((await reference.get()).exists) return;
  const span = planSpans(durationMs ?? 0, state.attempt.liveEndMs)[spanIndex];
  if (!span) throw new Error(`spanIndex ${spanIndex} exceeds spanCount ${spanCount}`);
  const engine = await context.loadEngine();
  const checkpoint = await engine.transcribeSpan(await createAudioSource(context, state), span, {
    ...options,
    vocabulary: state.attempt.vocabulary,
  });
  await reference.set(createCheckpointDocument(checkpoint, context.now()));
}

/** Progress is only displayed, so it is throttled and may fail. Updating the attempt fails once that has ended. */
async function reportProgress(
  { firestore, now }: ProcessingContext,
  { job, references }: RunnableAttempt,
  spanIndexes: number[],
): Promise<void> {
  if (now() - job.updatedAt < MIN_PROGRESS_INTERVAL_MS) return;
  const completedSpanIndexes = FieldValue.arrayUnion(...spanIndexes);
  await firestore
    .batch()
    .update(references.attempt, { deadlineAt: now() + PROGRESS_TIMEOUT_MS })
    .update(references.job, addSyncStamp({ completedSpanIndexes, updatedAt: now() }))
    .commit()
    .catch((error: unknown) => logFailure('reportProgress', error, { jobId: job.id }));
}

/** Transcribes the span unless it has a checkpoint, and resolves to the tasks that follow. */
export async function transcribeSpan(
  context: ProcessingContext,
  state: RunnableAttempt,
  spanIndex: number,
): Promise<ProcessingTask[]> {
  const attemptId = state.references.attempt.id;
  const checkpoints = getCheckpointCollection(state);
  await writeCheckpoint(context, state, spanIndex);

  const spanIndexes = (await checkpoints.select().get()).docs.map(({ id }) => Number(id));
  const current = await readAttempt(context.firestore, attemptId);
  if (!current) {
    await checkpoints.doc(String(spanIndex)).delete();
    return [];
  }
  assertRunnable(current);
  const { job, attempt } = current;
  if (job.stage !== 'transcribing') return [];
  if (spanIndexes.length < job.spanCount) {
    await reportProgress(context, current, spanIndexes);
    const nextSpanIndex = spanIndex + attempt.maxParallelSpanCount;
    return nextSpanIndex < job.spanCount ? [createSpanTask(current, nextSpanIndex)] : [];
  }
  // Of the spans that end together, only the one that changes the stage continues.
  const analyzingJob = await commitStage(context, state, async (transaction, locked) =>
    locked.job.stage === 'transcribing'
      ? recordProgress(context, transaction, locked, {
          stage: 'analyzing',
          completedSpanIndexes: spanIndexes,
        })
      : null,
  );
  return analyzingJob ? [{ stage: 'analyzing', attemptId }] : [];
}
