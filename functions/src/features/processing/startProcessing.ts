import {
  assertProcessableDuration,
  canTransition,
  createCommonError,
  createId,
  getNextStatus,
  getRemainingRetryCount,
  getRequiredMinutes,
  type Job,
  jobSchema,
  type Note,
  noteSchema,
  type startProcessingContract,
} from '@cuemark/domain';
import type { z } from 'zod';
import { assertEntitled } from '../../data/ledgers/payments';
import { addSyncStamp, parseRecord } from '../../data/common/records';
import {
  CLOSED_SESSION_FIELDS,
  getChargedMinutes,
  getLiveSessionReference,
  type LiveSession,
  readLiveSession,
} from '../../data/media/liveSessions';
import { admitJob, assertLanguageSupported } from './admission';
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

const ROUNDING_TOLERANCE_MS = 1;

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
    prepaidMinutes: 0,
    updatedAt: now,
  };
}

/** Divides the audio between a live transcript's checkpoints and the uploaded file. Null while that is missing. */
function planSources(
  note: Note,
  session: LiveSession | null,
  { options }: StartRequest,
  now: number,
): Pick<Attempt, 'liveEndMs' | 'remoteUrl'> | null {
  const liveEndMs =
    session?.language === options.language && session.expiresAt > now ? session.transcribedMs : 0;
  if (liveEndMs > 0 && liveEndMs >= note.durationMs - ROUNDING_TOLERANCE_MS)
    return { liveEndMs, remoteUrl: null };
  return note.remoteUrl === null ? null : { liveEndMs, remoteUrl: note.remoteUrl };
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
  const sessionReference = getLiveSessionReference(firestore, userId, noteId);
  const session = await readLiveSession(sessionReference);
  const requiredMinutes = Math.max(1, getRequiredMinutes(durationMs)) - getChargedMinutes(session, scope);
  if (requiredMinutes > 0) await assertEntitled(context, scope, { feature: 'ai', requiredMinutes });
  await assertLanguageSupported(context, options.language);
  const sources = planSources(note, session, request, now());
  if (!sources) {
    await firestore.runTransaction((transaction) => admitJob(context, transaction, userId), {
      readOnly: true,
    });
    return { outcome: 'upload_required' };
  }

  const attemptId = createId();
  const vocabulary = sources.remoteUrl === null ? [] : await readVocabulary(firestore, note);
  const isCreated = await firestore.runTransaction(async (transaction) => {
    const currentJob = parseRecord(jobSchema, await transaction.get(jobReference));
    const currentNote = parseRecord(noteSchema, await transaction.get(noteReference));
    if (!currentNote) throw createCommonError('not_found', `${noteReference.path} was removed or moved`);
    if (isAlreadyStarted(currentNote, currentJob, requestId)) return false;
    const activeJobCount = await admitJob(context, transaction, userId);
    const attempt: Attempt = {
      scope,
      noteId,
      ...sources,
      charge: null,
      errorCountByTask: {},
      hasTranscript: false,
      vocabulary,
      deadlineAt: now() + PROGRESS_TIMEOUT_MS,
      maxParallelSpanCount: Math.floor(MAX_PARALLEL_SPAN_COUNT / (activeJobCount + 1)),
    };
    transaction.create(firestore.collection(ATTEMPTS_COLLECTION).doc(attemptId), attempt);
    if (session) transaction.update(sessionReference, CLOSED_SESSION_FIELDS);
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
