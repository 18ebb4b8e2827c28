import { z } from 'zod';
import { defineCallable, idSchema } from '../common';

const MAX_COMMENT_LENGTH = 2000;

export const reportFormSchema = z.object({
  reason: z.enum(['incorrect', 'offensive', 'private', 'other']),
  comment: z.string().trim().max(MAX_COMMENT_LENGTH, 'Use at most 2,000 characters'),
});

/** One of the Assistant's answers, or the AI outputs of a note. */
const reportTargetSchema = z.object({ kind: z.enum(['answer', 'note']), recordId: idSchema });
export type ReportTarget = z.infer<typeof reportTargetSchema>;

const reportSchema = reportFormSchema.extend(reportTargetSchema.shape);
export type AiReport = z.infer<typeof reportSchema>;

/** Stores a copy of the AI's text for the operator. Idempotent for the same input. */
export const reportAiContentContract = defineCallable({
  name: 'reportAiContent',
  input: reportSchema,
  output: z.null(),
});
