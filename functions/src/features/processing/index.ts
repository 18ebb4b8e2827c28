import {
  checkComicContract,
  discardLiveSessionContract,
  generateOutputsContract,
  GENERATION_TIMEOUT_MS,
  restoreNoteResultsContract,
  SECOND_MS,
  startProcessingContract,
  transcribeLiveChunksContract,
} from '@cuemark/domain';
import type { GlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';
import { onTaskDispatched } from 'firebase-functions/tasks';
import { createAnalyzer } from '../../engines/analysis';
import { createCallable } from '../callable';
import type { ServerContext } from '../../data/common/context';
import { SECRETS } from '../../data/common/environment';
import { enqueueTaskOnce, TASK_TIMEOUT_SECONDS } from '../../data/common/taskQueue';
import { runWithAllowance } from '../../data/ledgers/allowances';
import { discardLiveSession, getLiveSessionReference } from '../../data/media/liveSessions';
import { readLanguageModelConfiguration } from '../../engines/languageModel/configuration';
import type { TranscriptionEngine } from '../../engines/transcription';
import { checkComic, findGenerationScope, generateOutputs } from './generateOutputs';
import { type ProcessingContext, processingTaskSchema } from './processingContext';
import { recoverAttempts } from './recoverAttempts';
import { restoreNoteResults } from './restoreNoteResults';
import { MAX_TASK_ERROR_COUNT, runProcessingTask } from './runProcessingTask';
import { startProcessing } from './startProcessing';
import { transcribeLiveChunks } from './transcribeLiveChunks';

/** One delivery can run all three stages, and each stage counts its own errors. */
const MAX_DELIVERY_COUNT = 3 * MAX_TASK_ERROR_COUNT;

export function createProcessingContext(context: ServerContext): ProcessingContext {
  let engine: TranscriptionEngine | undefined;
  return {
    ...context,
    getAnalyzer: (checkpoints) =>
      createAnalyzer({ languageModel: readLanguageModelConfiguration(process.env), checkpoints }),
    async loadEngine() {
      const { createTranscriptionEngine, readTranscriptionOptions } =
        await import('../../engines/transcription');
      return (engine ??= createTranscriptionEngine(readTranscriptionOptions()));
    },
    enqueueTask: (task, queueName) => enqueueTaskOnce(queueName, task),
  };
}

/** Each of a queue's `maxConcurrentTaskCount` tasks has an instance to itself and uses all of its cores. */
export function createProcessingFunctions(
  serverContext: ServerContext,
  maxConcurrentTaskCount: number,
  taskMemory: GlobalOptions['memory'],
) {
  const context = createProcessingContext(serverContext);
  const createTaskFunction = () =>
    onTaskDispatched(
      {
        memory: taskMemory,
        cpu: 2,
        concurrency: 1,
        secrets: [SECRETS.mediaToken, SECRETS.languageModelKey],
        timeoutSeconds: TASK_TIMEOUT_SECONDS,
        retryConfig: { maxAttempts: MAX_DELIVERY_COUNT, minBackoffSeconds: 10, maxBackoffSeconds: 120 },
        rateLimits: { maxConcurrentDispatches: maxConcurrentTaskCount },
      },
      ({ data }) => runProcessingTask(context, processingTaskSchema.parse(data)),
    );
  return {
    startProcessing: createCallable(startProcessingContract, (request, { userId }) =>
      startProcessing(context, userId, request),
    ),

    transcribeLiveChunks: createCallable(
      transcribeLiveChunksContract,
      (request, { userId }) => transcribeLiveChunks(context, userId, request),
      { memory: taskMemory, cpu: 2, concurrency: 4 },
    ),

    discardLiveSession: createCallable(discardLiveSessionContract, ({ noteId }, { userId }) =>
      discardLiveSession(getLiveSessionReference(context.firestore, userId, noteId)),
    ),

    restoreNoteResults: createCallable(restoreNoteResultsContract, (results, { userId }) =>
      restoreNoteResults(context, userId, results),
    ),

    runProcessingTask: createTaskFunction(),
    runLongProcessingTask: createTaskFunction(),

    failTimedOutJobs: onSchedule({ schedule: 'every 1 minutes', timeoutSeconds: TASK_TIMEOUT_SECONDS }, () =>
      recoverAttempts(context),
    ),

    checkComic: createCallable(
      checkComicContract,
      ({ noteId }, { userId }) => checkComic(context, userId, noteId),
      { memory: '1GiB' },
    ),

    generateOutputs: createCallable(
      generateOutputsContract,
      async (request, { userId }) =>
        runWithAllowance(context, await findGenerationScope(context, userId, request), 'generation', () =>
          generateOutputs(context, userId, request),
        ),
      {
        memory: '1GiB',
        secrets: [SECRETS.languageModelKey],
        timeoutSeconds: GENERATION_TIMEOUT_MS / SECOND_MS,
      },
    ),
  };
}
