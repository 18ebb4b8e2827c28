import { type AppError, createProcessingError, getNextStatus } from '@cuemark/domain';
import { readCreditAccount, writeCreditAccount } from '../../data/ledgers/creditAccountStore';
import type { ServerContext } from '../../data/common/context';
import { addSyncStamp, createTombstone, readPages } from '../../data/common/records';
import { type Attempt, ATTEMPTS_COLLECTION, listAttemptDocuments, readAttempt } from './attempts';

/** Ends the attempt and returns its minutes in one transaction. Does nothing when it has already ended. */
export async function failAttempt(
  context: ServerContext,
  attemptId: string,
  { code, userMessage }: AppError,
  shouldFail: (attempt: Attempt) => boolean = () => true,
): Promise<void> {
  await context.firestore.runTransaction(async (transaction) => {
    const state = await readAttempt(context.firestore, attemptId, transaction);
    if (!state || !shouldFail(state.attempt)) return;
    const { attempt, job, note, references } = state;
    const attemptDocuments = await listAttemptDocuments(transaction, state);

    // Without a job the account has been deleted, and nothing may be written to it.
    if (job && attempt.charge) {
      const account = await readCreditAccount(context, transaction, attempt.scope.userId);
      account.refundCharge(attempt.charge, attempt.noteId);
      writeCreditAccount(context, transaction, account);
    }
    if (job) {
      const failedJob = {
        ...job,
        status: 'failed',
        failure: { code, userMessage },
        updatedAt: context.now(),
      };
      transaction.set(references.job, note ? addSyncStamp(failedJob) : createTombstone(job));
    }
    if (note?.status === 'processing') {
      transaction.update(references.note, addSyncStamp({ status: getNextStatus(note.status, 'error') }));
    }
    attemptDocuments.forEach((reference) => transaction.delete(reference));
  });
}

export async function failTimedOutAttempts(context: ServerContext): Promise<void> {
  const now = context.now();
  const error = createProcessingError('processing_timeout', `deadlineAt is not after ${now}`);
  for await (const page of readPages(
    context.firestore.collection(ATTEMPTS_COLLECTION).where('deadlineAt', '<=', now),
  )) {
    await Promise.all(
      page.map(({ id }) => failAttempt(context, id, error, ({ deadlineAt }) => deadlineAt <= now)),
    );
  }
}
