import { ASSISTANT_TIMEOUT_MS, extractAttachmentTextContract, SECOND_MS } from '@cuemark/domain';
import { createCallable } from '../callable';
import type { ServerContext } from '../../data/common/context';
import { SECRETS } from '../../data/common/environment';
import { extractAttachmentText } from './extractAttachmentText';

export function createExtractionFunctions(context: ServerContext) {
  return {
    extractAttachmentText: createCallable(
      extractAttachmentTextContract,
      async ({ attachmentId }, { userId }) => ({
        textStatus: await extractAttachmentText(context, userId, attachmentId),
      }),
      // One file can use most of the memory of an instance.
      {
        memory: '2GiB',
        concurrency: 1,
        secrets: [SECRETS.mediaToken],
        timeoutSeconds: ASSISTANT_TIMEOUT_MS / SECOND_MS,
      },
    ),
  };
}
