import { SWEEPS } from '../../functions/src/createFunctions';
import { refreshOrganizations } from '../../functions/src/features/organizations/dailyJob';
import { createProcessingContext } from '../../functions/src/features/processing';
import { recoverAttempts } from '../../functions/src/features/processing/recoverAttempts';
import { createDemoLogins } from '../demo/seedDemo';
import { getServerContext } from '../demo/serverContext';
import { runSweeps } from '../runSweeps';

// The dev API runs this in a subprocess, so that each task uses the functions' current source.

/** The emulator does not run schedules. */
async function runDailyJobs(): Promise<null> {
  const context = getServerContext();
  await refreshOrganizations(context);
  await runSweeps(context, SWEEPS);
  await recoverAttempts(createProcessingContext(context));
  return null;
}

const TASKS = { createDemoLogins, runDailyJobs };
export type ServerTaskName = keyof typeof TASKS;

void TASKS[process.argv[2] as ServerTaskName]().then((result) =>
  process.stdout.write(JSON.stringify(result), () => process.exit()),
);
