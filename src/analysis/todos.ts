import {
  calendarDateSchema,
  createId,
  createWorkspaceRecord,
  findSpeakerLabel,
  getSpeakerName,
  MAX_NAME_LENGTH,
  MAX_TODO_LENGTH,
  type Note,
  type Todo,
} from '@cuemark/domain';
import { z } from 'zod';
import type { LocalDatabase } from '../storage';
import { getChangedValues } from '../utils/getChangedValues';

export const todoFormSchema = z.object({
  text: z
    .string()
    .trim()
    .min(1, 'Enter what needs doing')
    .max(MAX_TODO_LENGTH, `Use at most ${MAX_TODO_LENGTH} characters`),
  assignee: z.string().trim().max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters`),
  dueDate: calendarDateSchema.nullable(),
});
export type TodoFormValues = z.infer<typeof todoFormSchema>;

export function getTodoFormValues(
  todo: Todo | undefined,
  speakerNames: Note['speakerNames'],
): TodoFormValues {
  return {
    text: todo?.text ?? '',
    assignee: getSpeakerName(todo?.assignee ?? '', speakerNames),
    dueDate: todo?.dueDate ?? null,
  };
}

const toAssignee = (name: string, note: Note) => findSpeakerLabel(name, note.speakerNames) || null;

export function addTodo(
  database: LocalDatabase,
  note: Note,
  values: TodoFormValues & { startMs: number },
  now: number,
): Promise<void> {
  return database.runTransaction((transaction) =>
    transaction.create('todos', {
      ...createWorkspaceRecord(createId(), { userId: note.ownerId, orgId: note.orgId }, now),
      ...values,
      noteId: note.id,
      assignee: toAssignee(values.assignee, note),
      done: false,
      origin: 'user',
      isDoubtful: false,
      dueTime: null,
    }),
  );
}

/** Writes the fields that differ from `todo`. An edited to-do is kept by regeneration. */
export function editTodo(
  database: LocalDatabase,
  note: Note,
  todo: Todo,
  values: TodoFormValues,
  now: number,
): Promise<void> {
  // Regeneration can remove the record while its form is open.
  if (!database.getTable('todos').get(todo.id))
    return addTodo(database, note, { ...values, startMs: todo.startMs }, now);
  const changes = getChangedValues(getTodoFormValues(todo, note.speakerNames), values);
  return database.runTransaction((transaction) => {
    if (Object.keys(changes).length === 0) return;
    transaction.update('todos', todo.id, {
      ...changes,
      ...(changes.assignee !== undefined && { assignee: toAssignee(changes.assignee, note) }),
      origin: 'user',
    });
  });
}

export function setTodoDone(database: LocalDatabase, todoId: string, done: boolean): Promise<void> {
  return database.runTransaction((transaction) => transaction.update('todos', todoId, { done }));
}

export function removeTodo(database: LocalDatabase, todoId: string): Promise<void> {
  return database.runTransaction((transaction) => transaction.remove('todos', todoId));
}
