import { createProcessingError } from '@cuemark/domain';
import type { Query } from 'firebase-admin/firestore';
import { logFailure } from '../../data/common/logFailure';
import { readPages } from '../../data/common/records';
import { ATTEMPTS_COLLECTION } from './attempts';
import { failAttempt } from './failAttempt';
import type { ProcessingContext } from './processingContext';

/** One attempt's failure does not stop the others. */
async function recoverEach(
  query: Query,
  recoverAttempt: (attemptId: string) => Promise<void>,
): Promise<void> {
  for await (const page of readPages(query)) {
    await Promise.all(
      page.map(({ id: attemptId }) =>
        recoverAttempt(attemptId).catch((error: unknown) =>
          logFailure('recoverAttempt', error, { attemptId }),
        ),
      ),
    );
  }
}

/** Fails the attempts that are past their deadline, and enqueues those whose start died before its enqueue. */
export async function recoverAttempts(context: ProcessingContext): Promise<void> {
  const now = context.now();
  const attempts = context.firestore.collection(ATTEMPTS_COLLECTION);
  const timeoutError = createProcessingError('processing_timeout', `deadlineAt is not after ${now}`);
  await recoverEach(attempts.where('deadlineAt', '<=', now), (attemptId) =>
    failAttempt(context, attemptId, timeoutError, ({ deadlineAt }) => deadlineAt <= now),
  );
  await recoverEach(attempts.where('charge', '==', null), (attemptId) =>
    context.enqueueTask({ stage: 'measuring', attemptId }, 'runProcessingTask'),
  );
}
