import { z } from 'zod';
import { deriveId, idSchema, offsetMsSchema, timestampSchema } from '../common';
import { recordQuerySchema } from './recordQuery';

export const assistantScopeSchema = z.enum(['notes', 'clients', 'products', 'organization']);
export type AssistantScope = z.infer<typeof assistantScopeSchema>;

/** Limits a question to one note, or to one client with its follow-ups and notes. */
const assistantFocusSchema = z.object({ kind: z.enum(['note', 'client']), id: idSchema });

/** What a question is asked of. `orgId` is the workspace whose clients and products apply. */
export const assistantSelectionSchema = z.object({
  scope: assistantScopeSchema,
  orgId: idSchema.nullable(),
  focus: assistantFocusSchema.nullable(),
});
export type AssistantSelection = z.infer<typeof assistantSelectionSchema>;

export function isSameSelection(left: AssistantSelection, right: AssistantSelection): boolean {
  return left.scope === right.scope && left.orgId === right.orgId && left.focus?.id === right.focus?.id;
}

/** The organisation whose allowance a question uses. Without a focus, the notes scope spans workspaces. */
export function getPayingOrgId({ scope, orgId, focus }: AssistantSelection): string | null {
  return scope === 'notes' && !focus ? null : orgId;
}

const citationTargetSchema = z.discriminatedUnion('kind', [
  /** `startMs` is null for written text. */
  z.object({ kind: z.literal('note'), noteId: idSchema, startMs: offsetMsSchema.nullable() }),
  z.object({ kind: z.literal('client'), clientId: idSchema }),
  z.object({ kind: z.literal('product'), productId: idSchema }),
  z.object({
    kind: z.literal('document'),
    attachmentId: idSchema,
    pageNumber: z.int().positive().nullable(),
  }),
]);
export type CitationTarget = z.infer<typeof citationTargetSchema>;

/** `lineIndex` is the line of the message's `text` that the citation supports. */
const citationSchema = citationTargetSchema.and(
  z.object({ label: z.string(), lineIndex: z.int().nonnegative() }),
);
export type Citation = z.infer<typeof citationSchema>;

/** The names, separated by commas, that a pronoun in the next question can stand for. */
const subjectSchema = z.object({ kind: z.enum(['person', 'product']), name: z.string() }).nullable();

/** What a follow-up question needs to know about the exchange before it. */
const conversationStateSchema = z.object({
  /** The question with its references to earlier questions resolved. */
  question: z.string(),
  /** Named by the question. */
  subject: subjectSchema,
  /** Listed by the answer. */
  listedSubject: subjectSchema,
  /** How many results of `question` have been shown. */
  resultCount: z.int().nonnegative(),
});
export type ConversationState = z.infer<typeof conversationStateSchema>;

export const assistantMessageSchema = assistantSelectionSchema.extend({
  id: idSchema,
  userId: idSchema,
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  citations: z.array(citationSchema),
  /** Document paths of the records that an answer draws on, and of their organisations. */
  sourceIds: z.array(z.string()),
  conversation: conversationStateSchema.nullable(),
  /** How a question about records was understood. */
  query: recordQuerySchema.nullable().default(null),
  /** The parts of the question that `query` does not express. With any, the query was not run. */
  unknownPhrases: z.array(z.string()).default([]),
  /** The results after those in `text`. */
  remainingCount: z.int().nonnegative().default(0),
  at: timestampSchema,
});
export type AssistantMessage = z.infer<typeof assistantMessageSchema>;

export const getAnswerId = (questionId: string) => deriveId(questionId, 'answer');

export function parseSourceId(sourceId: string): { collection: string; id: string } {
  const [collection = '', id = ''] = sourceId.split('/').slice(-2);
  return { collection, id };
}
