import {
  AppError,
  assertProcessableDuration,
  canTransition,
  createCommonError,
  createId,
  createProcessingError,
  getLanguageName,
  getNextStatus,
  getPrivateScope,
  getRemainingRetryCount,
  getRequiredMinutes,
  type Job,
  jobSchema,
  MAX_ACTIVE_JOB_COUNT,
  type Note,
  noteSchema,
  type startProcessingContract,
} from '@cuemark/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { z } from 'zod';
import { readAllowances } from '../../data/ledgers/allowances';
import { assertEntitled } from '../../data/ledgers/payments';
import { addSyncStamp, getScopeCollection, parseRecord } from '../../data/common/records';
import {
  type Attempt,
  ATTEMPTS_COLLECTION,
  getJobReference,
  MAX_PARALLEL_SPAN_COUNT,
  PROGRESS_TIMEOUT_MS,
} from './attempts';
import { failAttempt } from './failAttempt';
import { findOwnedNote } from '../../data/notes/noteRecords';
import { readVocabulary } from '../../data/notes/readVocabulary';
import type { ProcessingContext } from './processingContext';

type StartRequest = z.output<typeof startProcessingContract.input>;
type StartResponse = z.output<typeof startProcessingContract.output>;

const MAX_LISTED_LANGUAGE_COUNT = 5;

async function assertLanguageSupported(context: ProcessingContext, language: string): Promise<void> {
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

/** True for a repeated request, and for a note that another request has taken or completed. */
function isAlreadyStarted(note: Note, job: Job | null, requestId: string): boolean {
  return job?.requestId === requestId || !canTransition(note.status, 'job_started');
}

function createJob({ noteId, requestId, options }: StartRequest, previousJob: Job | null, now: number): Job {
  const isRetry = previousJob?.status === 'failed' && getRemainingRetryCount(previousJob) > 0;
  return {
    id: noteId,
    requestId,
    options,
    status: 'processing',
    stage: 'measuring',
    durationMs: null,
    spanCount: 0,
    completedSpanIndexes: [],
    retryCount: isRetry ? previousJob.retryCount + 1 : 0,
    failure: null,
    updatedAt: now,
  };
}

/** An earlier call can have died between its commit and its enqueue. */
async function enqueueStartedJob(
  context: ProcessingContext,
  userId: string,
  noteId: string,
): Promise<StartResponse> {
  const { docs } = await context.firestore
    .collection(ATTEMPTS_COLLECTION)
    .where('scope.userId', '==', userId)
    .where('noteId', '==', noteId)
    .where('charge', '==', null)
    .get();
  for (const { id: attemptId } of docs)
    await context.enqueueTask({ stage: 'measuring', attemptId }, 'runProcessingTask');
  return { outcome: 'started' };
}

/** Throws when the user may not start a job now. Resolves to the number of their jobs that are running. */
async function admitJob(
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

/** Refuses early on the duration that the device reports. The charge waits for the server's own measurement. */
export async function startProcessing(
  context: ProcessingContext,
  userId: string,
  request: StartRequest,
): Promise<StartResponse> {
  const { firestore, now } = context;
  const { noteId, requestId, options } = request;
  const { note, noteReference, scope } = await findOwnedNote(firestore, userId, noteId);
  const jobReference = getJobReference(firestore, scope, noteId);
  const job = parseRecord(jobSchema, await jobReference.get());
  if (isAlreadyStarted(note, job, requestId)) return enqueueStartedJob(context, userId, noteId);

  if (!note.audio) throw createCommonError('invalid_input', `noteId ${noteId} has no audio`);
  const durationMs = job?.durationMs ?? note.durationMs;
  assertProcessableDuration(durationMs);
  await assertEntitled(context, scope, {
    feature: 'ai',
    requiredMinutes: Math.max(1, getRequiredMinutes(durationMs)),
  });
  await assertLanguageSupported(context, options.language);
  const { remoteUrl } = note;
  if (remoteUrl === null) {
    await firestore.runTransaction((transaction) => admitJob(context, transaction, userId), {
      readOnly: true,
    });
    return { outcome: 'upload_required' };
  }

  const attemptId = createId();
  const vocabulary = await readVocabulary(firestore, note);
  const isCreated = await firestore.runTransaction(async (transaction) => {
    const currentJob = parseRecord(jobSchema, await transaction.get(jobReference));
    const currentNote = parseRecord(noteSchema, await transaction.get(noteReference));
    if (!currentNote) throw createCommonError('not_found', `${noteReference.path} was removed or moved`);
    if (isAlreadyStarted(currentNote, currentJob, requestId)) return false;
    const activeJobCount = await admitJob(context, transaction, userId);
    const attempt: Attempt = {
      scope,
      noteId,
      remoteUrl,
      charge: null,
      errorCountByTask: {},
      hasTranscript: false,
      vocabulary,
      deadlineAt: now() + PROGRESS_TIMEOUT_MS,
      maxParallelSpanCount: Math.floor(MAX_PARALLEL_SPAN_COUNT / (activeJobCount + 1)),
    };
    transaction.create(firestore.collection(ATTEMPTS_COLLECTION).doc(attemptId), attempt);
    transaction.set(jobReference, addSyncStamp(createJob(request, currentJob, now())));
    transaction.update(
      noteReference,
      addSyncStamp({ status: getNextStatus(currentNote.status, 'job_started') }),
    );
    return true;
  });

  try {
    if (isCreated) await context.enqueueTask({ stage: 'measuring', attemptId }, 'runProcessingTask');
  } catch (error) {
    await failAttempt(
      context,
      attemptId,
      createCommonError('server_error', `enqueueTask failed for attemptId ${attemptId}`),
    );
    throw error;
  }
  return { outcome: 'started' };
}
