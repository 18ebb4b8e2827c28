import {
  createProcessingError,
  getNextStatus,
  getPrivateScope,
  HOUR_MS,
  idSchema,
  type Job,
  jobSchema,
  type Note,
  noteSchema,
  type Scope,
  termSchema,
} from '@cuemark/domain';
import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { chargeSchema } from '../../data/ledgers/CreditAccount';
import type { ServerContext } from '../../data/common/context';
import { addSyncStamp, getScopeCollection, parseRecord, readDocument } from '../../data/common/records';
import { getLiveSessionReference } from '../../data/media/liveSessions';

export const ATTEMPTS_COLLECTION = 'processingAttempts';

/** An attempt that records no progress for this long has timed out. Twice the longest run of one task. */
export const PROGRESS_TIMEOUT_MS = HOUR_MS;

/** An hour of audio runs in one round. */
export const MAX_PARALLEL_SPAN_COUNT = 12;

/** The server's private state of one run of a job. It exists only during the run, so a late task finds nothing to do. */
const attemptSchema = z.object({
  scope: z.object({ userId: idSchema, orgId: idSchema.nullable() }),
  noteId: idSchema,
  /** Null when a live transcript covers the whole recording. */
  remoteUrl: z.string().nullable(),
  /** The checkpoints of the note's live session cover the audio before this time. */
  liveEndMs: z.int().default(0),
  /** Null until the duration has been measured. */
  charge: chargeSchema.nullable(),
  errorCountByTask: z.record(z.string(), z.int()),
  deadlineAt: z.int(),
  maxParallelSpanCount: z.int().default(MAX_PARALLEL_SPAN_COUNT),
  hasTranscript: z.boolean().default(false),
  /** Read once, so that every span is decoded with the same terms. */
  vocabulary: z.array(termSchema).default([]),
});
export type Attempt = z.infer<typeof attemptSchema>;

export interface AttemptState {
  attempt: Attempt;
  /** Null once the account is deleted. */
  job: Job | null;
  /** Null once the note is removed. */
  note: Note | null;
  references: Record<'attempt' | 'job' | 'note' | 'liveSession', DocumentReference>;
}

export type RunnableAttempt = AttemptState & { job: Job; note: Note };

export function assertRunnable(state: AttemptState): asserts state is RunnableAttempt {
  if (!state.job || !state.note || state.note.deletedAt !== null) {
    throw createProcessingError('note_deleted', `noteId ${state.attempt.noteId} or its account was deleted`);
  }
}

/** A job belongs to the user who pays for it, also when its note is in an organisation. */
export function getJobReference(firestore: Firestore, { userId }: Scope, noteId: string): DocumentReference {
  return getScopeCollection(firestore, getPrivateScope(userId), 'jobs').doc(noteId);
}

/** The ids that a log entry of the attempt carries. */
export function getLogIds({ attempt, references }: AttemptState) {
  return { jobId: attempt.noteId, attemptId: references.attempt.id, userId: attempt.scope.userId };
}

export function getCheckpointCollection({ references }: AttemptState) {
  return references.attempt.collection('checkpoints');
}

/** Null when the attempt has ended. */
export async function readAttempt(
  firestore: Firestore,
  attemptId: string,
  transaction?: Transaction,
): Promise<AttemptState | null> {
  const attemptReference = firestore.collection(ATTEMPTS_COLLECTION).doc(attemptId);
  const attempt = parseRecord(attemptSchema, await readDocument(attemptReference, transaction));
  if (!attempt) return null;
  const references = {
    attempt: attemptReference,
    job: getJobReference(firestore, attempt.scope, attempt.noteId),
    note: getScopeCollection(firestore, attempt.scope, 'notes').doc(attempt.noteId),
    liveSession: getLiveSessionReference(firestore, attempt.scope.userId, attempt.noteId),
  };
  const [job, note] = await Promise.all([
    readDocument(references.job, transaction),
    readDocument(references.note, transaction),
  ]);
  return { attempt, job: parseRecord(jobSchema, job), note: parseRecord(noteSchema, note), references };
}

/**
 * A stage works outside a transaction, then commits only if no duplicate of its task has done so. Resolves to
 * `commitResult`'s value, or to null when the attempt has ended.
 */
export function commitStage(
  { firestore }: ServerContext,
  { references }: RunnableAttempt,
  commitResult: (transaction: Transaction, current: RunnableAttempt) => Promise<Job | null>,
): Promise<Job | null> {
  return firestore.runTransaction(async (transaction) => {
    const current = await readAttempt(firestore, references.attempt.id, transaction);
    if (!current) return null;
    assertRunnable(current);
    return commitResult(transaction, current);
  });
}

export async function createAudioSource({ mediaServer }: ServerContext, { attempt }: RunnableAttempt) {
  if (attempt.remoteUrl === null) throw new Error(`The attempt of noteId ${attempt.noteId} has no remoteUrl`);
  return { url: await mediaServer.createDownloadUrl(attempt.remoteUrl) };
}

/** Updates the job and restarts the attempt's timeout. Returns the updated job. */
export function recordProgress(
  { now }: ServerContext,
  transaction: Transaction,
  { job, references }: RunnableAttempt,
  changes: Partial<Job>,
): Job {
  transaction.update(references.job, addSyncStamp({ ...changes, updatedAt: now() }));
  transaction.update(references.attempt, { deadlineAt: now() + PROGRESS_TIMEOUT_MS });
  return { ...job, ...changes };
}

export function completeJob(
  { now }: ServerContext,
  transaction: Transaction,
  { note, references }: RunnableAttempt,
): void {
  transaction.update(references.note, addSyncStamp({ status: getNextStatus(note.status, 'job_completed') }));
  transaction.update(references.job, addSyncStamp({ status: 'processed', updatedAt: now() }));
}

/** The attempt and its checkpoints, for deletion by the transaction that ends it. */
export async function listAttemptDocuments(
  transaction: Transaction,
  state: AttemptState,
): Promise<DocumentReference[]> {
  const checkpoints = await transaction.get(getCheckpointCollection(state).select());
  return [state.references.attempt, ...checkpoints.docs.map(({ ref }) => ref)];
}
