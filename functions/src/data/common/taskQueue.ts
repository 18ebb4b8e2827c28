import { deriveId } from '@cuemark/domain';
import { getFunctions } from 'firebase-admin/functions';
import { z } from 'zod';

/** The longest that Cloud Tasks waits for a response. */
export const TASK_TIMEOUT_SECONDS = 1800;

const duplicateTaskErrorSchema = z.object({ code: z.literal('functions/task-already-exists') });

/** Idempotent for at least an hour: the task is named after `payload`, and Cloud Tasks refuses a known name. */
export async function enqueueTaskOnce(functionName: string, payload: Record<string, unknown>): Promise<void> {
  try {
    await getFunctions()
      .taskQueue(functionName)
      .enqueue(payload, {
        id: deriveId(JSON.stringify(payload)),
        dispatchDeadlineSeconds: TASK_TIMEOUT_SECONDS,
      });
  } catch (error) {
    if (!duplicateTaskErrorSchema.safeParse(error).success) throw error;
  }
}
