import { z } from 'zod';
import {
  calendarDateSchema,
  dueTimeSchema,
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
  dueTime: dueTimeSchema.nullable().default(null),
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

/** A to-do that outlives any note, or an appointment. Always private, even for an organisation's client. */
export const taskSchema = todoSchema.omit({ assignee: true, origin: true, isDoubtful: true }).extend({
  kind: z.enum(['task', 'appointment']),
  clientId: idSchema.nullable(),
  productId: idSchema.nullable(),
  /** The recording in which it was agreed, at `startMs`. */
  noteId: idSchema.nullable(),
});
export type Task = z.infer<typeof taskSchema>;

export const TASK_KIND_LABELS: Record<Task['kind'], string> = { task: 'Task', appointment: 'Appointment' };
