import { type AppError, getNextStatus, getPrivateScope, sumBy } from '@cuemark/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { readAllowances } from '../../data/ledgers/allowances';
import { refundCharge } from '../../data/ledgers/payments';
import type { ServerContext } from '../../data/common/context';
import { logFailure } from '../../data/common/logFailure';
import { addSyncStamp, createTombstone } from '../../data/common/records';
import { getChargedMinutes, type LiveSession, readLiveSession } from '../../data/media/liveSessions';
import {
  type Attempt,
  type AttemptState,
  completeJob,
  getLogIds,
  listAttemptDocuments,
  readAttempt,
} from './attempts';

/**
 * Always returns the attempt's minutes. The daily limits that this counts against refuse later jobs instead.
 * Resolves to the minutes of a live transcript that stay charged, because it has delivered its text.
 */
async function refundAttempt(
  context: ServerContext,
  transaction: Transaction,
  { attempt, references }: AttemptState,
  errorCode: string,
): Promise<number> {
  const { scope, noteId, remoteUrl } = attempt;
  const allowances = await readAllowances(context, transaction, getPrivateScope(scope.userId));
  const session = await readLiveSession(references.liveSession, transaction);
  const isLiveTextInvalid = remoteUrl === null && errorCode === 'unsupported_language';
  const refundsSession = session && errorCode !== 'note_deleted' && (!session.hasText || isLiveTextInvalid);
  const charge = [...(attempt.charge ?? []), ...(refundsSession ? session.charge : [])];
  await refundCharge(context, transaction, scope.userId, charge, noteId);
  if (refundsSession)
    transaction.update(references.liveSession, { charge: [] } satisfies Partial<LiveSession>);
  allowances.stageCounts({ failedJob: 1, refundedMinute: sumBy(charge, ({ minutes }) => minutes) });
  return refundsSession ? 0 : getChargedMinutes(session, scope);
}

/**
 * Ends the attempt and returns its minutes in one transaction. Does nothing when it has already ended. The minutes
 * pay for the transcript, so once that is stored the job completes without notes, which the user can regenerate.
 */
export async function failAttempt(
  context: ServerContext,
  attemptId: string,
  error: AppError,
  shouldFail: (attempt: Attempt) => boolean = () => true,
): Promise<void> {
  const { code, userMessage } = error;
  const failedState = await context.firestore.runTransaction(async (transaction) => {
    const state = await readAttempt(context.firestore, attemptId, transaction);
    if (!state || !shouldFail(state.attempt)) return null;
    const { attempt, job, note, references } = state;
    const attemptDocuments = await listAttemptDocuments(transaction, state);

    if (attempt.hasTranscript && job && note?.status === 'processing') {
      completeJob(context, transaction, { ...state, job, note });
      attemptDocuments.forEach((reference) => transaction.delete(reference));
      return state;
    }
    if (job) {
      const prepaidMinutes = attempt.hasTranscript
        ? 0
        : await refundAttempt(context, transaction, state, code);
      const failedJob = {
        ...job,
        status: 'failed',
        failure: { code, userMessage },
        prepaidMinutes,
        updatedAt: context.now(),
      };
      transaction.set(references.job, note ? addSyncStamp(failedJob) : createTombstone(job));
    } else if (!attempt.hasTranscript) {
      // The account has been deleted, and nothing may be written to it.
      const sharedCharge = (attempt.charge ?? []).filter(({ orgId }) => orgId !== null);
      await refundCharge(context, transaction, attempt.scope.userId, sharedCharge, attempt.noteId);
    }
    if (note?.status === 'processing') {
      transaction.update(references.note, addSyncStamp({ status: getNextStatus(note.status, 'error') }));
    }
    attemptDocuments.forEach((reference) => transaction.delete(reference));
    return state;
  });
  if (failedState)
    logFailure('processingJob', error, { ...getLogIds(failedState), stage: failedState.job?.stage });
}
