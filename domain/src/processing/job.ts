import { z } from 'zod';
import { idSchema, offsetMsSchema, timestampSchema } from '../common';

export const MAX_JOB_RETRY_COUNT = 3;
export const MAX_SPEAKER_COUNT_HINT = 8;

export const processingOptionsSchema = z.object({
  /** ISO 639-1 code of the spoken language. */
  language: z.string().regex(/^[a-z]{2}$/),
  /** Null counts the speakers automatically. */
  speakerCount: z.int().min(1).max(MAX_SPEAKER_COUNT_HINT).nullable(),
});
export type ProcessingOptions = z.infer<typeof processingOptionsSchema>;

export const DEFAULT_PROCESSING_OPTIONS: ProcessingOptions = { language: 'en', speakerCount: null };

/** The stored form of an `AppError`. */
const processingFailureSchema = z.object({ code: z.string(), userMessage: z.string() });
export type ProcessingFailure = z.infer<typeof processingFailureSchema>;

/** The latest processing job of a note; `id` is the note's. Server-written. */
export const jobSchema = z.object({
  id: idSchema,
  /** The request that started the current attempt. */
  requestId: idSchema,
  options: processingOptionsSchema,
  status: z.enum(['processing', 'processed', 'failed']),
  stage: z.enum(['measuring', 'transcribing', 'analyzing']),
  /** As measured by the server; null until then. */
  durationMs: offsetMsSchema.nullable(),
  spanCount: z.int().nonnegative(),
  completedSpanIndexes: z.array(z.int().nonnegative()),
  retryCount: z.int().nonnegative(),
  failure: processingFailureSchema.nullable(),
  /** After a failure, the minutes of a live transcript that stay charged and count towards a retry. */
  prepaidMinutes: z.int().nonnegative().default(0),
  updatedAt: timestampSchema,
});
export type Job = z.infer<typeof jobSchema>;

/** At 0, the next request starts a new job. */
export function getRemainingRetryCount(job: Pick<Job, 'retryCount'>): number {
  return Math.max(0, MAX_JOB_RETRY_COUNT - job.retryCount);
}

/** Fraction of the job that is complete. Measuring and analysis each count as one span. */
export function getJobProgress({ stage, spanCount, completedSpanIndexes }: Job): number {
  return stage === 'measuring' ? 0 : (completedSpanIndexes.length + 1) / (spanCount + 2);
}
