import {
  AppError,
  createCommonError,
  createProcessingError,
  hasErrorCode,
  isPaymentRefusal,
  type Job,
  MINUTE_MS,
} from '@cuemark/domain';
import { logFailure } from '../../data/common/logFailure';
import { TranscriptionError } from '../../engines/transcription/transcriptionError';
import { analyzeAndComplete } from './analyzeTranscript';
import { assertRunnable, type AttemptState, getLogIds, readAttempt, type RunnableAttempt } from './attempts';
import { failAttempt } from './failAttempt';
import { measureAndCharge } from './measureAudio';
import type { ProcessingContext, ProcessingTask } from './processingContext';
import { createFirstSpanTasks, transcribeSpan } from './transcribeSpan';

export const MAX_TASK_ERROR_COUNT = 3;
const MAX_SHORT_DURATION_MS = 15 * MINUTE_MS;

const PERMANENT_ERROR_CODES = ['recording_too_long', 'damaged_upload', 'no_speech', 'note_deleted'];

/**
 * Skips the work that an earlier delivery has committed, and resolves to the tasks that follow. A redelivery
 * thereby repairs a worker that died between its commit and its enqueue.
 */
async function runStage(
  context: ProcessingContext,
  state: RunnableAttempt,
  task: ProcessingTask,
): Promise<{ job: Job | null; nextTasks: ProcessingTask[] }> {
  const { job } = state;
  if (job.stage === 'analyzing' && task.stage !== 'analyzing')
    return { job, nextTasks: [{ stage: 'analyzing', attemptId: task.attemptId }] };
  switch (task.stage) {
    case 'measuring': {
      if (job.stage !== 'measuring') return { job, nextTasks: createFirstSpanTasks(state, job) };
      const measuredJob = await measureAndCharge(context, state);
      return measuredJob
        ? runStage(context, { ...state, job: measuredJob }, task)
        : { job: null, nextTasks: [] };
    }
    case 'transcribing':
      return { job, nextTasks: await transcribeSpan(context, state, task.spanIndex) };
    case 'analyzing':
      if (await analyzeAndComplete(context, state))
        await context.enqueueTask(
          { ...task, roundIndex: (task.roundIndex ?? 0) + 1 },
          'runLongProcessingTask',
        );
      return { job: null, nextTasks: [] };
  }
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
  state: AttemptState,
  task: ProcessingTask,
  error: unknown,
): Promise<void> {
  const isPermanent =
    error instanceof TranscriptionError ||
    isPaymentRefusal(error) ||
    hasErrorCode(error, ...PERMANENT_ERROR_CODES);
  if (!isPermanent) {
    logFailure('runProcessingTask', error, { ...getLogIds(state), stage: task.stage });
    if ((await incrementErrorCount(context, task)) < MAX_TASK_ERROR_COUNT) throw error;
  }
  await failAttempt(context, task.attemptId, toAppError(error));
}

/** Idempotent. Rejects when the queue should deliver `task` again. */
export async function runProcessingTask(context: ProcessingContext, task: ProcessingTask): Promise<void> {
  const state = await readAttempt(context.firestore, task.attemptId);
  if (!state) return;
  let nextTask: ProcessingTask | undefined;
  try {
    assertRunnable(state);
    const { job, nextTasks } = await runStage(context, state, task);
    [nextTask] = nextTasks;
    if (job && job.spanCount > 1 && nextTask?.stage === 'transcribing') {
      const queueName =
        (job.durationMs ?? 0) > MAX_SHORT_DURATION_MS ? 'runLongProcessingTask' : 'runProcessingTask';
      await Promise.all(nextTasks.map((spanTask) => context.enqueueTask(spanTask, queueName)));
      return;
    }
  } catch (error) {
    return handleTaskError(context, state, task, error);
  }
  // A sole span and the analysis run in this delivery, which saves the queue's latency and a cold start.
  if (nextTask) await runProcessingTask(context, nextTask);
}
