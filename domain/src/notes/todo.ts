import { z } from 'zod';
import {
  calendarDateSchema,
  idSchema,
  offsetMsSchema,
  shortTextSchema,
  workspaceRecordSchema,
} from '../common';

export const MAX_TODO_LENGTH = 1000;

export const todoSchema = workspaceRecordSchema.extend({
  noteId: idSchema,
  text: z.string().min(1).max(MAX_TODO_LENGTH),
  startMs: offsetMsSchema,
  done: z.boolean(),
  dueDate: calendarDateSchema.nullable(),
  /** Name or speaker label of the person responsible. */
  assignee: shortTextSchema.nullable(),
  /** `user` once added or edited by hand. Regeneration replaces only `ai` to-dos that are not done. */
  origin: z.enum(['ai', 'user']),
  /** From the item that it was made of. Read it through `needsChecking`. */
  isDoubtful: z.boolean().default(false),
});
export type Todo = z.infer<typeof todoSchema>;

/** Ticking or editing a doubtful to-do settles the doubt. */
export function needsChecking({ isDoubtful, origin, done }: Todo): boolean {
  return isDoubtful && origin === 'ai' && !done;
}
