import { z } from 'zod';
import { defineCallable, idSchema, offsetMsSchema } from '../common';
import { captureFormatSchema, CHUNK_DURATION_MS, PCM_BYTES_PER_MS } from '../media';
import { processingOptionsSchema } from './job';

export const MAX_CHUNKS_PER_REQUEST = 6;
const MAX_CHUNK_BASE64_LENGTH = 4 * Math.ceil((CHUNK_DURATION_MS * PCM_BYTES_PER_MS) / 3);

const liveLineSchema = z.object({ startMs: offsetMsSchema, text: z.string() });
export type LiveLine = z.infer<typeof liveLineSchema>;

/**
 * Whether the minutes that a live transcript took from `payerOrgId` count for its note in the workspace `noteOrgId`.
 * The user's own (null) count in every workspace, and an organisation's only in its own.
 */
export function isChargeApplicable(payerOrgId: string | null, noteOrgId: string | null): boolean {
  return payerOrgId === null || payerOrgId === noteOrgId;
}

/**
 * Stores, charges and transcribes the next chunks of a recording whose note the server need not have. Idempotent.
 * Without chunks it reports the progress or the refusal, so a caller that lacks a reply sends no audio twice.
 */
export const transcribeLiveChunksContract = defineCallable({
  name: 'transcribeLiveChunks',
  input: z.object({
    noteId: idSchema,
    clientId: idSchema.nullable(),
    /** The organisation that the note moves to after Stop, whose shared minutes pay first. */
    orgId: idSchema.nullable().default(null),
    format: captureFormatSchema,
    language: processingOptionsSchema.shape.language,
    firstChunkIndex: z.int().nonnegative(),
    chunksBase64: z.array(z.string().max(MAX_CHUNK_BASE64_LENGTH)).max(MAX_CHUNKS_PER_REQUEST),
    /** Capture is paused or stopped after these chunks, so their last words are complete. */
    isFinal: z.boolean(),
    /** The first span whose line the caller lacks; null requests no lines. */
    firstSpanIndex: z.int().nonnegative().nullable(),
  }),
  output: z.object({
    chunkCount: z.int(),
    spanCount: z.int(),
    chargedMinutes: z.int(),
    lines: z.array(liveLineSchema),
  }),
});

/** Removes the chunks and the text of a live transcript from the server. Returns no minutes. */
export const discardLiveSessionContract = defineCallable({
  name: 'discardLiveSession',
  input: z.object({ noteId: idSchema }),
  output: z.null(),
});
