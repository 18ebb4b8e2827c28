import { ASSISTANT_TIMEOUT_MS, extractAttachmentTextContract, SECOND_MS } from '@cuemark/domain';
import { createCallable } from '../common/callable';
import type { ServerContext } from '../common/context';
import { extractAttachmentText } from './extractAttachmentText';

export function createExtractionFunctions(context: ServerContext) {
  return {
    extractAttachmentText: createCallable(
      extractAttachmentTextContract,
      async ({ attachmentId }, { userId }) => ({
        textStatus: await extractAttachmentText(context, userId, attachmentId),
      }),
      // The memory limit is measured on the whole process, so an instance reads one file at a time.
      { memory: '2GiB', concurrency: 1, timeoutSeconds: ASSISTANT_TIMEOUT_MS / SECOND_MS },
    ),
  };
}
