import {
  generateOutputsContract,
  GENERATION_TIMEOUT_MS,
  SECOND_MS,
  startProcessingContract,
} from '@cuemark/domain';
import { getFunctions } from 'firebase-admin/functions';
import { onSchedule } from 'firebase-functions/scheduler';
import { onTaskDispatched } from 'firebase-functions/tasks';
import { createAnalyzer } from '../../engines/analysis';
import { createCallable } from '../callable';
import type { ServerContext } from '../../data/common/context';
import { readLanguageModelConfiguration } from '../../engines/languageModel/configuration';
import type { TranscriptionEngine } from '../../engines/transcription';
import { failTimedOutAttempts } from './failAttempt';
import { generateOutputs } from './generateOutputs';
import { type ProcessingContext, processingTaskSchema } from './processingContext';
import { MAX_TASK_ERROR_COUNT, runProcessingTask } from './runProcessingTask';
import { startProcessing } from './startProcessing';

const TASK_TIMEOUT_SECONDS = 1800;
/** One delivery can run all three stages, and each stage counts its own errors. */
const MAX_DELIVERY_COUNT = 3 * MAX_TASK_ERROR_COUNT;

function createProcessingContext(context: ServerContext): ProcessingContext {
  let engine: TranscriptionEngine | undefined;
  return {
    ...context,
    getAnalyzer: () => createAnalyzer({ languageModel: readLanguageModelConfiguration(process.env) }),
    async loadEngine() {
      const { createTranscriptionEngine, readTranscriptionOptions } =
        await import('../../engines/transcription');
      return (engine ??= createTranscriptionEngine(readTranscriptionOptions()));
    },
    enqueueTask: (task) =>
      getFunctions()
        .taskQueue('runProcessingTask')
        .enqueue(task, { dispatchDeadlineSeconds: TASK_TIMEOUT_SECONDS }),
  };
}

/** Each of the `maxConcurrentTaskCount` tasks has an instance to itself and uses all of its cores. */
export function createProcessingFunctions(serverContext: ServerContext, maxConcurrentTaskCount: number) {
  const context = createProcessingContext(serverContext);
  return {
    startProcessing: createCallable(startProcessingContract, (request, { userId }) =>
      startProcessing(context, userId, request),
    ),

    runProcessingTask: onTaskDispatched(
      {
        memory: '2GiB',
        cpu: 2,
        concurrency: 1,
        timeoutSeconds: TASK_TIMEOUT_SECONDS,
        retryConfig: { maxAttempts: MAX_DELIVERY_COUNT, minBackoffSeconds: 10, maxBackoffSeconds: 120 },
        rateLimits: { maxConcurrentDispatches: maxConcurrentTaskCount },
      },
      ({ data }) => runProcessingTask(context, processingTaskSchema.parse(data)),
    ),

    failTimedOutJobs: onSchedule('every 10 minutes', () => failTimedOutAttempts(context)),

    generateOutputs: createCallable(
      generateOutputsContract,
      (request, { userId }) => generateOutputs(context, userId, request),
      {
        memory: '1GiB',
        timeoutSeconds: GENERATION_TIMEOUT_MS / SECOND_MS,
      },
    ),
  };
}
