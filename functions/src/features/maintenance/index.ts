import { onSchedule } from 'firebase-functions/scheduler';
import { onTaskDispatched } from 'firebase-functions/tasks';
import type { ServerContext } from '../../data/common/context';
import { SECRETS } from '../../data/common/environment';
import { logFailure } from '../../data/common/logFailure';
import type { Sweep } from '../../data/common/sweep';
import { enqueueTaskOnce, TASK_TIMEOUT_SECONDS } from '../../data/common/taskQueue';
import { createFirstTask, runSweepTask, type SweepTask, sweepTaskSchema } from './sweepTasks';

export const MAX_CONCURRENT_SWEEP_TASK_COUNT = 100;

async function enqueueTasks(tasks: SweepTask[]): Promise<void> {
  await Promise.all(tasks.map((task) => enqueueTaskOnce('runSweepTask', task)));
}

/** The schedule only starts the sweeps, so each has its own timeouts and retries, and none waits for another. */
export function createMaintenanceFunctions(context: ServerContext, sweeps: readonly Sweep[]) {
  return {
    purgeExpiredRecords: onSchedule({ schedule: 'every day 03:00', retryCount: 2 }, () =>
      enqueueTasks(sweeps.map((sweep) => createFirstTask(sweep, context.now()))),
    ),

    runSweepTask: onTaskDispatched(
      {
        concurrency: 10,
        secrets: [SECRETS.mediaToken],
        timeoutSeconds: TASK_TIMEOUT_SECONDS,
        retryConfig: { maxAttempts: 5, minBackoffSeconds: 60 },
        rateLimits: { maxConcurrentDispatches: MAX_CONCURRENT_SWEEP_TASK_COUNT },
      },
      async ({ data, id }) => {
        const task = sweepTaskSchema.parse(data);
        try {
          await enqueueTasks(await runSweepTask(context, sweeps, task));
        } catch (error) {
          logFailure('runSweepTask', error, { jobId: id, sweepName: task.sweepName });
          throw error;
        }
      },
    ),
  };
}
