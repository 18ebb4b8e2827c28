import type { CalendarDate, Client, Note, Todo } from '@cuemark/domain';
import { compareNames, compareText } from '../utils/compareText';

/** A client's next follow-up, or an open to-do of one of its notes. */
export interface AgendaItem {
  id: string;
  client: Client;
  todo: Todo | null;
  dueDate: CalendarDate | null;
}

export interface AgendaSources {
  userId: string;
  clients: readonly Client[];
  notes: readonly Note[];
  todos: readonly Todo[];
}

/** Only the user's own follow-ups and to-dos: a manager's device also holds those of the team. */
export function getAgenda({ userId, clients, notes, todos }: AgendaSources): AgendaItem[] {
  const items: AgendaItem[] = clients
    .filter((client) => client.ownerId === userId && client.nextFollowUpAt !== null)
    .map((client) => ({ id: client.id, client, todo: null, dueDate: client.nextFollowUpAt }));

  const openTodos = todos.filter((todo) => !todo.done && todo.ownerId === userId);
  const noteIds = new Set(openTodos.map(({ noteId }) => noteId));
  const clientIdByNoteId = new Map(
    notes
      .filter((note) => noteIds.has(note.id) && note.deletedAt === null)
      .map((note) => [note.id, note.clientId]),
  );
  const clientIds = new Set(clientIdByNoteId.values());
  const clientById = new Map<string | null | undefined, Client>(
    clients.filter(({ id }) => clientIds.has(id)).map((client) => [client.id, client]),
  );
  for (const todo of openTodos) {
    const client = clientById.get(clientIdByNoteId.get(todo.noteId));
    if (client) items.push({ id: todo.id, client, todo, dueDate: todo.dueDate });
  }
  return items;
}

/** Overdue items, then today's, then to-dos without a date, newest first. */
export function getDueItems(agenda: readonly AgendaItem[], today: CalendarDate): AgendaItem[] {
  return agenda
    .filter(({ dueDate }) => dueDate === null || dueDate <= today)
    .sort(
      (left, right) =>
        Number(left.dueDate === null) - Number(right.dueDate === null) ||
        compareText(left.dueDate ?? '', right.dueDate ?? '') ||
        (right.todo?.createdAt ?? 0) - (left.todo?.createdAt ?? 0) ||
        compareNames(left.client, right.client),
    );
}
