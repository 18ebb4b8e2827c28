import { type Client, getSpeakerName, type Note, splitWords, type Todo } from '@cuemark/domain';
import { type AgendaItem, createTodoItem } from '../clients';
import type { DatabaseReader, LocalDatabase } from '../storage';
import type { Visit } from './readVisit';

export const PROMISE_SIDE_LABELS = { user: 'I owe', client: 'They owe' };
export type PromiseSide = keyof typeof PROMISE_SIDE_LABELS;
export type Promises = Record<PromiseSide, AgendaItem[]>;

const USER_ASSIGNEE = 'Me';
const CLIENT_ROLE_PATTERN = /^(?:the )?(?:client|customer|buyer|tenant|student|parent)s?$/i;

/** A to-do is the user's unless its owner has the client's name or role, or spoke for the client. */
function getPromiseSide(todo: Todo, note: Note, client: Client, visit: Visit | undefined): PromiseSide {
  const assignee = getSpeakerName(todo.assignee ?? '', note.speakerNames);
  const nameWords = splitWords(client.name);
  const isClient =
    visit?.clientSpeakers.includes(assignee) ||
    // The client promised it for someone else: "Sarah will send the payslips".
    (assignee !== '' && todo.text.startsWith(assignee) && visit?.clientStartTimes.includes(todo.startMs)) ||
    CLIENT_ROLE_PATTERN.test(assignee) ||
    splitWords(assignee).some((word) => /\D/.test(word) && nameWords.includes(word));
  return isClient && assignee !== USER_ASSIGNEE ? 'client' : 'user';
}

/** The open to-dos of `notes`, in their order and then as spoken. */
export function listPromises(
  database: DatabaseReader,
  client: Client,
  notes: readonly Note[],
  visits: readonly Visit[],
): Promises {
  const promises: Promises = { user: [], client: [] };
  for (const note of notes) {
    const visit = visits.find(({ noteId }) => noteId === note.id);
    const todos = database
      .getTable('todos')
      .findBy('noteId', note.id)
      .filter(({ done }) => !done);
    for (const todo of todos.sort((left, right) => left.startMs - right.startMs))
      promises[getPromiseSide(todo, note, client, visit)].push(createTodoItem(todo, note, client));
  }
  return promises;
}

export function movePromise(
  database: LocalDatabase,
  todoId: string,
  client: Client,
  side: PromiseSide,
): Promise<void> {
  const assignee = side === 'client' ? client.name : USER_ASSIGNEE;
  return database.runTransaction((transaction) =>
    transaction.update('todos', todoId, { assignee, origin: 'user' }),
  );
}
