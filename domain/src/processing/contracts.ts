import { z } from 'zod';
import { MAX_ACTIVE_JOB_COUNT } from '../billing';
import { defineCallable, defineErrors, idSchema, MINUTE_MS } from '../common';
import { processingOptionsSchema } from './job';
import { LANGUAGE_NAMES } from './languages';

export const GENERATION_TIMEOUT_MS = 30 * MINUTE_MS;

/** Idempotent per `requestId`. Every refusal precedes `upload_required`, so a refused note is never uploaded. */
export const startProcessingContract = defineCallable({
  name: 'startProcessing',
  input: z.object({ noteId: idSchema, requestId: idSchema, options: processingOptionsSchema }),
  output: z.object({ outcome: z.enum(['started', 'upload_required']) }),
});

const generationRequestSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('analysis'), noteId: idSchema }),
  z.object({ kind: z.literal('clientFields'), noteId: idSchema }),
  z.object({ kind: z.literal('comic'), noteId: idSchema }),
  z.object({ kind: z.literal('skill'), noteId: idSchema, skillId: idSchema }),
  z.object({
    kind: z.literal('translation'),
    noteId: idSchema,
    language: z.enum(Object.keys(LANGUAGE_NAMES)),
  }),
]);
export type GenerationRequest = z.infer<typeof generationRequestSchema>;

/** Writes AI outputs from the corrected transcript of a processed note. Uses no minutes. */
export const generateOutputsContract = defineCallable({
  name: 'generateOutputs',
  input: generationRequestSchema,
  output: z.object({ outputsVersion: z.int() }),
  timeoutMs: GENERATION_TIMEOUT_MS,
});

/** Needs no entitlement, so that the Comic pack is sold only for a note that can make a comic. */
export const checkComicContract = defineCallable({
  name: 'checkComic',
  input: z.object({ noteId: idSchema }),
  output: z.object({ isPossible: z.boolean() }),
});

export const createProcessingError = defineErrors({
  empty_file: 'The audio file is empty.',
  corrupt_audio: "The audio file is damaged and can't be read.",
  damaged_upload:
    'The copy in your account is damaged. Retry on the phone that has the original to send it again.',
  live_transcript_stopped: 'The live transcript has stopped.',
  not_audio: 'This file has no audio in it.',
  no_speech: 'No speech found',
  unsupported_language: "The speech is too unclear to transcribe, or isn't in the language you chose.",
  recording_too_long: "Recordings over 4 hours can be played, but they can't be processed.",
  too_many_jobs: `${MAX_ACTIVE_JOB_COUNT} of your recordings are being processed. This one can start when one of them is done.`,
  processing_timeout: 'Processing took too long and was stopped.',
  note_deleted: 'The note was deleted before processing finished.',
  transcript_missing: 'Process this note with AI first.',
  language_model_required: "This needs a writing model, and this server doesn't have one.",
  client_missing: 'Link this note to one of your clients first.',
  transcript_too_short: 'This recording is too short for a comic. It needs at least four things said.',
});
