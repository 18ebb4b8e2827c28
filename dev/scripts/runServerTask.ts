import { finishAccountDeletions } from '../../functions/src/features/account/deleteAccount';
import { refreshOrganizations } from '../../functions/src/features/organizations/dailyJob';
import { failTimedOutAttempts } from '../../functions/src/features/processing/failAttempt';
import { purgeExpiredRecords } from '../../functions/src/features/sync/purge';
import { createDemoLogins } from '../demo/seedDemo';
import { getServerContext } from '../demo/serverContext';

// The dev API runs this in a subprocess, so that each task uses the functions' current source.

/** The emulator does not run schedules. */
async function runDailyJobs(): Promise<null> {
  for (const runJob of [
    refreshOrganizations,
    purgeExpiredRecords,
    finishAccountDeletions,
    failTimedOutAttempts,
  ]) {
    await runJob(getServerContext());
  }
  return null;
}

const TASKS = { createDemoLogins, runDailyJobs };
export type ServerTaskName = keyof typeof TASKS;

void TASKS[process.argv[2] as ServerTaskName]().then((result) =>
  process.stdout.write(JSON.stringify(result), () => process.exit()),
);
