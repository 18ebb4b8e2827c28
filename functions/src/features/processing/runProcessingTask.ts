import { AppError, createCommonError, createProcessingError, hasErrorCode, type Job } from '@cuemark/domain';
import { TranscriptionError } from '../../engines/transcription/transcriptionError';
import { assertRunnable, readAttempt, type RunnableAttempt } from './attempts';
import { failAttempt } from './failAttempt';
import type { ProcessingContext, ProcessingTask } from './processingContext';
import { analyzeAndComplete, measureAndCharge, transcribeSpan } from './stages';

export const MAX_TASK_ERROR_COUNT = 3;

const PERMANENT_ERROR_CODES = [
  'entitlement_required',
  'insufficient_minutes',
  'recording_too_long',
  'no_speech',
  'note_deleted',
];

/** Skips the work that an earlier delivery has committed. */
async function runStage(
  context: ProcessingContext,
  state: RunnableAttempt,
  task: ProcessingTask,
): Promise<Job | null> {
  const { job } = state;
  if (job.stage !== task.stage) return job;
  switch (task.stage) {
    case 'measuring':
      return measureAndCharge(context, state);
    case 'transcribing':
      return job.completedSpanIndexes.includes(task.spanIndex)
        ? job
        : transcribeSpan(context, state, task.spanIndex);
    case 'analyzing':
      return analyzeAndComplete(context, state);
  }
}

/** Derived from the job alone, so a redelivery repairs a worker that died between its commit and its enqueue. */
function getNextTasks({ stage, attemptId }: ProcessingTask, job: Job): ProcessingTask[] {
  if (job.stage === 'analyzing') return [{ stage: 'analyzing', attemptId }];
  if (stage !== 'measuring') return [];
  return Array.from({ length: job.spanCount }, (_, spanIndex) => ({
    stage: 'transcribing' as const,
    attemptId,
    spanIndex,
  })).filter(({ spanIndex }) => !job.completedSpanIndexes.includes(spanIndex));
}

function incrementErrorCount({ firestore }: ProcessingContext, task: ProcessingTask): Promise<number> {
  const taskKey = task.stage === 'transcribing' ? `span${task.spanIndex}` : task.stage;
  return firestore.runTransaction(async (transaction) => {
    const state = await readAttempt(firestore, task.attemptId, transaction);
    const errorCount = (state?.attempt.errorCountByTask[taskKey] ?? 0) + 1;
    if (state) transaction.update(state.references.attempt, { [`errorCountByTask.${taskKey}`]: errorCount });
    return errorCount;
  });
}

function toAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  return error instanceof TranscriptionError
    ? createProcessingError(error.code, error.message)
    : createCommonError('server_error', String(error));
}

async function handleTaskError(
  context: ProcessingContext,
  task: ProcessingTask,
  error: unknown,
): Promise<void> {
  const isPermanent = error instanceof TranscriptionError || hasErrorCode(error, ...PERMANENT_ERROR_CODES);
  if (!isPermanent) {
    if ((await incrementErrorCount(context, task)) < MAX_TASK_ERROR_COUNT) throw error;
    console.error(
      `Stage ${task.stage} of attemptId ${task.attemptId} failed ${MAX_TASK_ERROR_COUNT} times:`,
      error,
    );
  }
  await failAttempt(context, task.attemptId, toAppError(error));
}

/** Idempotent. Rejects when the queue should deliver `task` again. */
export async function runProcessingTask(context: ProcessingContext, task: ProcessingTask): Promise<void> {
  const state = await readAttempt(context.firestore, task.attemptId);
  if (!state) return;
  let nextTasks: ProcessingTask[];
  try {
    assertRunnable(state);
    const job = await runStage(context, state, task);
    nextTasks = job ? getNextTasks(task, job) : [];
    if (nextTasks.length > 1) {
      await Promise.all(nextTasks.map((nextTask) => context.enqueueTask(nextTask)));
      return;
    }
  } catch (error) {
    return handleTaskError(context, task, error);
  }
  // A sole successor runs in this delivery, which saves the queue's latency and a cold start.
  if (nextTasks[0]) await runProcessingTask(context, nextTasks[0]);
}
