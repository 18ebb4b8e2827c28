import { z } from 'zod';
import { idSchema, offsetMsSchema, timestampSchema } from '../common';

export const assistantMessageSchema = z.object({
  id: idSchema,
  userId: idSchema,
  scope: z.enum(['notes', 'clients', 'products', 'organization']),
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  citations: z.array(z.object({ noteId: idSchema, startMs: offsetMsSchema })),
  at: timestampSchema,
});
export type AssistantMessage = z.infer<typeof assistantMessageSchema>;
