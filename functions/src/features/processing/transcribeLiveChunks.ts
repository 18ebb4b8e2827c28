import { createProcessingError, type transcribeLiveChunksContract } from '@cuemark/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { z } from 'zod';
import {
  getChargedMinutes,
  getLiveCheckpoints,
  getLiveChunks,
  getLiveSessionReference,
  liveChunkSchema,
  type LiveSession,
  readLiveSession,
} from '../../data/media/liveSessions';
import { addLeftContext, createLiveLines } from '../../engines/transcription/live/liveSpans';
import type { SpanCheckpoint } from '../../engines/transcription/spans/spanCheckpoint';
import { createCheckpointDocument, readCheckpoints } from './checkpointDocuments';
import type { ProcessingContext } from './processingContext';
import { type LiveRequest, storeLiveChunks } from './storeLiveChunks';

/** Null when a duplicate request has committed the span, or the session has closed. */
async function transcribeNextSpan(
  context: ProcessingContext,
  reference: DocumentReference,
  session: LiveSession,
  isFinal: boolean,
): Promise<SpanCheckpoint | null> {
  const { format, spanCount: index, transcribedMs: startMs } = session;
  const span = { index, startMs, endMs: Math.round(session.durationMs) };
  const { docs } = await getLiveChunks(reference)
    .where('endMs', '>', addLeftContext(span).startMs)
    .orderBy('endMs')
    .get();
  const chunks = docs.map((document) => liveChunkSchema.parse(document.data()));
  if (!chunks[0])
    throw createProcessingError('live_transcript_stopped', `${reference.path} has no chunk at ${startMs} ms`);
  const frames = Buffer.concat(chunks.map((chunk) => chunk.frames));
  const engine = await context.loadEngine();
  const checkpoint = await engine.transcribeLiveSpan(
    { recordingKey: reference.path, format, frames, startMs: chunks[0].startMs, isFinal },
    span,
    session,
  );

  return context.firestore.runTransaction(async (transaction) => {
    const current = await readLiveSession(reference, transaction);
    if (!current?.isOpen || current.spanCount !== index) return null;
    transaction.set(
      getLiveCheckpoints(reference).doc(String(index)),
      createCheckpointDocument(checkpoint, context.now()),
    );
    transaction.update(reference, {
      spanCount: index + 1,
      transcribedMs: checkpoint.span.endMs,
      hasText: current.hasText || createLiveLines([checkpoint]).length > 0,
      uncommittedRunCount: 0,
    } satisfies Partial<LiveSession>);
    return checkpoint;
  });
}

/** Runs the `transcribing` stage of the note's future job, one span per request. */
export async function transcribeLiveChunks(
  context: ProcessingContext,
  userId: string,
  request: LiveRequest,
): Promise<z.output<typeof transcribeLiveChunksContract.output>> {
  const reference = getLiveSessionReference(context.firestore, userId, request.noteId);
  const { session, hasPendingSpan } = await storeLiveChunks(context, userId, request);
  const checkpoint =
    hasPendingSpan && (await transcribeNextSpan(context, reference, session, request.isFinal));
  const firstSpanIndex = request.firstSpanIndex ?? Infinity;
  const checkpoints =
    firstSpanIndex < session.spanCount
      ? await readCheckpoints(
          getLiveCheckpoints(reference)
            .orderBy('spanIndex')
            .startAt(firstSpanIndex)
            .endBefore(session.spanCount),
        )
      : [];
  if (checkpoint && firstSpanIndex <= checkpoint.span.index) checkpoints.push(checkpoint);
  return {
    chunkCount: session.chunkCount,
    spanCount: session.spanCount + (checkpoint ? 1 : 0),
    chargedMinutes: getChargedMinutes(session, request),
    lines: createLiveLines(checkpoints),
  };
}
