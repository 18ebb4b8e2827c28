import type { ServerContext } from '../functions/src/data/common/context';
import type { Sweep } from '../functions/src/data/common/sweep';
import { createFirstTask, runSweepTask } from '../functions/src/features/maintenance/sweepTasks';

/** Delivers the sweeps' tasks in this process, so that the caller can await the last one. */
export async function runSweeps(context: ServerContext, sweeps: readonly Sweep[]): Promise<void> {
  const tasks = sweeps.map((sweep) => createFirstTask(sweep, context.now()));
  for (const task of tasks) tasks.push(...(await runSweepTask(context, sweeps, task)));
}
