import {
  AppError,
  createProcessingError,
  getLanguageName,
  getPrivateScope,
  MAX_ACTIVE_JOB_COUNT,
} from '@cuemark/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { getScopeCollection } from '../../data/common/records';
import { readAllowances } from '../../data/ledgers/allowances';
import type { ProcessingContext } from './processingContext';

const MAX_LISTED_LANGUAGE_COUNT = 5;

export async function assertLanguageSupported(context: ProcessingContext, language: string): Promise<void> {
  const languages = await (await context.loadEngine()).listLanguages();
  if (languages.includes(language)) return;
  const alternatives =
    languages.length <= MAX_LISTED_LANGUAGE_COUNT
      ? ` Available: ${languages.map(getLanguageName).join(', ')}.`
      : '';
  throw new AppError(
    'unsupported_language',
    `language ${language} is not one of ${languages.join(', ')}`,
    `${getLanguageName(language)} can't be transcribed yet.${alternatives}`,
  );
}

/** Throws when the user may not start a job now. Resolves to the number of their jobs that are running. */
export async function admitJob(
  context: ProcessingContext,
  transaction: Transaction,
  userId: string,
): Promise<number> {
  const allowances = await readAllowances(context, transaction, getPrivateScope(userId));
  allowances.assertRemaining('failedJob');
  allowances.assertRemaining('refundedMinute');
  const jobs = getScopeCollection(context.firestore, getPrivateScope(userId), 'jobs');
  const { size: activeJobCount } = await transaction.get(jobs.where('status', '==', 'processing').select());
  if (activeJobCount >= MAX_ACTIVE_JOB_COUNT)
    throw createProcessingError('too_many_jobs', `activeJobCount ${activeJobCount} has reached the limit`);
  return activeJobCount;
}
