import { z } from 'zod';
import { idSchema, offsetMsSchema, shortTextSchema, workspaceRecordSchema } from '../common';
import { fieldValueSchema, MAX_FIELD_TEXT_LENGTH } from '../fields';

/** An accepted or dismissed suggestion with its evidence. Always private, also for an organisation's client. */
export const suggestionDecisionSchema = workspaceRecordSchema.extend({
  clientId: idSchema,
  noteId: idSchema,
  fieldKey: shortTextSchema,
  value: fieldValueSchema,
  quote: z.string().max(MAX_FIELD_TEXT_LENGTH),
  startMs: offsetMsSchema,
  decision: z.enum(['accepted', 'dismissed']),
});
export type SuggestionDecision = z.infer<typeof suggestionDecisionSchema>;
