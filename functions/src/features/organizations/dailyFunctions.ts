import { idSchema } from '@cuemark/domain';
import { getFunctions } from 'firebase-admin/functions';
import { onSchedule } from 'firebase-functions/scheduler';
import { onTaskDispatched } from 'firebase-functions/tasks';
import { z } from 'zod';
import type { ServerContext } from '../../data/common/context';
import { SECRETS } from '../../data/common/environment';
import { TASK_TIMEOUT_SECONDS } from '../../data/common/taskQueue';
import { refreshOrganization, refreshOrganizations } from './dailyJob';

export const MAX_CONCURRENT_REFRESH_COUNT = 10;
const refreshTaskSchema = z.object({ orgId: idSchema });

export function enqueueRefresh(orgId: string): Promise<void> {
  return getFunctions()
    .taskQueue('refreshOrganization')
    .enqueue({ orgId }, { dispatchDeadlineSeconds: TASK_TIMEOUT_SECONDS });
}

/** The schedule enqueues one task per organisation, so each has its own timeout and retries. */
export function createDailyFunctions(context: ServerContext) {
  return {
    refreshOrganizations: onSchedule(
      {
        schedule: 'every day 02:00',
        timeoutSeconds: TASK_TIMEOUT_SECONDS,
        retryCount: 2,
        secrets: [SECRETS.mediaToken],
      },
      () => refreshOrganizations(context, enqueueRefresh),
    ),
    refreshOrganization: onTaskDispatched(
      {
        // Bounds an instance's memory to one page of clients.
        concurrency: 1,
        timeoutSeconds: TASK_TIMEOUT_SECONDS,
        retryConfig: { maxAttempts: 3, minBackoffSeconds: 60 },
        rateLimits: { maxConcurrentDispatches: MAX_CONCURRENT_REFRESH_COUNT },
      },
      ({ data }) => refreshOrganization(context, refreshTaskSchema.parse(data).orgId),
    ),
  };
}
