import {
  assertProcessableDuration,
  CHUNK_DURATION_MS,
  CHUNK_FORMATS,
  createCommonError,
  createId,
  createNote,
  createProcessingError,
  createWorkspaceRecord,
  DAY_MS,
  getPrivateScope,
  getRequiredMinutes,
  isPaymentRefusal,
  PCM_BYTES_PER_MS,
  SECOND_MS,
  type transcribeLiveChunksContract,
} from '@cuemark/domain';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import type { z } from 'zod';
import { assertEntitled, chargeMinutes, listPayerScopes } from '../../data/ledgers/payments';
import {
  getChargedMinutes,
  getLiveChunks,
  getLiveSessionReference,
  type LiveChunk,
  type LiveSession,
  readLiveSession,
} from '../../data/media/liveSessions';
import { readVocabulary } from '../../data/notes/readVocabulary';
import { MAX_DEFERRED_MS } from '../../engines/transcription/live/liveSpans';
import { admitJob, assertLanguageSupported } from './admission';
import { getJobReference } from './attempts';
import { CHECKPOINT_LIFETIME_MS } from './checkpointDocuments';
import type { ProcessingContext } from './processingContext';

export type LiveRequest = z.output<typeof transcribeLiveChunksContract.input>;

export const MAX_UNCOMMITTED_RUN_COUNT = 5;
/** The charge outlives the chunks, and a note's stay in Trash. */
const SESSION_LIFETIME_MS = 90 * DAY_MS;
const MAX_CHUNK_DURATION_MS = CHUNK_DURATION_MS + SECOND_MS;
/** A pause closes a chunk early. This bounds the work that one charged minute causes. */
const MAX_CHUNKS_PER_MINUTE = 30;

async function createSession(
  context: ProcessingContext,
  transaction: Transaction,
  userId: string,
  { noteId, clientId, orgId, format, language }: LiveRequest,
): Promise<LiveSession> {
  const { firestore, now } = context;
  // The private scope, unless the user is a member of `orgId`.
  const [scope = getPrivateScope(userId)] = await listPayerScopes(firestore, { userId, orgId });
  if ((await transaction.get(getJobReference(firestore, scope, noteId))).exists)
    throw createProcessingError('live_transcript_stopped', `noteId ${noteId} already has a job`);
  await assertEntitled(context, scope, { feature: 'ai', requiredMinutes: 1 });
  await assertLanguageSupported(context, language);
  await admitJob(context, transaction, userId);
  // The note is pushed only after Stop.
  const note = createNote({
    ...createWorkspaceRecord(noteId, scope, now()),
    clientId,
    scenario: 'meeting',
    source: 'mic',
    timeZone: 'UTC',
  });
  return {
    format,
    language,
    vocabulary: await readVocabulary(firestore, note),
    isOpen: true,
    chunkCount: 0,
    durationMs: 0,
    storedByteCount: 0,
    spanCount: 0,
    transcribedMs: 0,
    hasText: false,
    uncommittedRunCount: 0,
    charge: [],
    chargeEntryId: createId(),
    expiresAt: now() + CHECKPOINT_LIFETIME_MS - DAY_MS,
  };
}

/** Adds the request's chunks that `session` lacks to its totals, and returns them. */
function appendChunks(session: LiveSession, { firstChunkIndex, chunksBase64 }: LiveRequest): LiveChunk[] {
  if (firstChunkIndex > session.chunkCount) return [];
  const { measureFrames, extractStoredBytes } = CHUNK_FORMATS[session.format];
  return chunksBase64.slice(session.chunkCount - firstChunkIndex).map((chunkBase64) => {
    const content = Buffer.from(chunkBase64, 'base64');
    const { byteLength, durationMs } = measureFrames(content, Infinity);
    const startMs = session.durationMs;
    const endMs = startMs + durationMs;
    if (
      durationMs > MAX_CHUNK_DURATION_MS ||
      byteLength === 0 ||
      byteLength > durationMs * PCM_BYTES_PER_MS ||
      session.chunkCount >= MAX_CHUNKS_PER_MINUTE * getRequiredMinutes(endMs)
    ) {
      throw createCommonError(
        'invalid_input',
        `chunkIndex ${session.chunkCount} has byteLength ${byteLength} and durationMs ${durationMs} at startMs ${startMs}`,
      );
    }
    assertProcessableDuration(endMs);
    const frames = content.subarray(0, byteLength);
    session.chunkCount++;
    session.durationMs = endMs;
    session.storedByteCount += extractStoredBytes(frames).length;
    return { frames, startMs, endMs, endOffset: session.storedByteCount };
  });
}

/**
 * Stores the new chunks and charges each minute that they start. Chunks that exhaust the minutes are stored too, so
 * that they are not sent again, but none after them. Resolves only when all stored audio is paid for.
 */
export async function storeLiveChunks(context: ProcessingContext, userId: string, request: LiveRequest) {
  const { firestore, now } = context;
  const { noteId, orgId } = request;
  const scope = { userId, orgId };
  const reference = getLiveSessionReference(firestore, userId, noteId);
  const { chargeError, ...result } = await firestore.runTransaction(async (transaction) => {
    const session =
      (await readLiveSession(reference, transaction)) ??
      (await createSession(context, transaction, userId, request));
    const { isOpen, expiresAt, uncommittedRunCount, chunkCount: firstChunkIndex } = session;
    if (!isOpen || expiresAt <= now() || uncommittedRunCount >= MAX_UNCOMMITTED_RUN_COUNT) {
      throw createProcessingError(
        'live_transcript_stopped',
        `${reference.path} has isOpen ${isOpen}, expiresAt ${expiresAt} and uncommittedRunCount ${uncommittedRunCount}`,
      );
    }
    const getUnpaidMinutes = () =>
      getRequiredMinutes(Math.round(session.durationMs)) - getChargedMinutes(session, scope);
    const wasPaid = getUnpaidMinutes() <= 0;
    const newChunks = appendChunks(session, request);
    const unpaidMinutes = getUnpaidMinutes();
    let chargeError: unknown;
    try {
      if (unpaidMinutes > 0) {
        session.charge.push(
          ...(await chargeMinutes(context, transaction, scope, unpaidMinutes, noteId, session.chargeEntryId)),
        );
      }
    } catch (error) {
      if (!wasPaid || !isPaymentRefusal(error)) throw error;
      chargeError = error;
    }

    const pendingMs = Math.round(session.durationMs) - session.transcribedMs;
    const hasPendingSpan = !chargeError && pendingMs > (request.isFinal ? 0 : MAX_DEFERRED_MS);
    if (hasPendingSpan) session.uncommittedRunCount++;
    for (const [index, chunk] of newChunks.entries()) {
      transaction.create(getLiveChunks(reference).doc(String(firstChunkIndex + index)), {
        ...chunk,
        deleteAt: Timestamp.fromMillis(now() + CHECKPOINT_LIFETIME_MS),
      });
    }
    if (session.chunkCount > 0)
      transaction.set(reference, { ...session, deleteAt: Timestamp.fromMillis(now() + SESSION_LIFETIME_MS) });
    return { session, hasPendingSpan, chargeError };
  });
  if (chargeError) throw chargeError;
  return result;
}
