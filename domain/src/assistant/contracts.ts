import { z } from 'zod';
import { defineCallable, idSchema, MINUTE_MS, timeZoneSchema } from '../common';
import { textStatusSchema } from '../notes';
import { assistantMessageSchema, assistantSelectionSchema } from './assistantMessage';
import { recordQuerySchema } from './recordQuery';

export const MAX_QUESTION_LENGTH = 500;
export const ASSISTANT_TIMEOUT_MS = 5 * MINUTE_MS;

export const questionSchema = z.string().trim().min(1).max(MAX_QUESTION_LENGTH);

export const askAssistantContract = defineCallable({
  name: 'askAssistant',
  input: assistantSelectionSchema
    .extend({
      /** Repeating a request with the same id replaces its messages instead of adding more. */
      questionId: idSchema,
      question: questionSchema,
      /** The user's edit of an answer's query. It is run in place of `question`. */
      query: recordQuerySchema.nullable().default(null),
      previousAnswerId: idSchema.nullable(),
      /** The device's; decides what is overdue in the private workspace. */
      timeZone: timeZoneSchema,
    })
    .refine(
      ({ scope, orgId }) => scope !== 'organization' || orgId !== null,
      'scope organization requires an orgId',
    ),
  output: z.object({ question: assistantMessageSchema, answer: assistantMessageSchema }),
  timeoutMs: ASSISTANT_TIMEOUT_MS,
});
export type AssistantRequest = z.infer<typeof askAssistantContract.input>;

/** Streamed while a language model writes: the whole answer so far. */
export const answerChunkSchema = z.object({ text: z.string() });

export const clearAssistantHistoryContract = defineCallable({
  name: 'clearAssistantHistory',
  input: z.null(),
  output: z.null(),
});

export const extractAttachmentTextContract = defineCallable({
  name: 'extractAttachmentText',
  input: z.object({ attachmentId: idSchema }),
  output: z.object({ textStatus: textStatusSchema }),
  timeoutMs: ASSISTANT_TIMEOUT_MS,
});
