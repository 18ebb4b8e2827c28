import {
  addCalendarDays,
  type CalendarDate,
  type Client,
  getCurrentDueTime,
  groupBy,
  type Note,
  type Schedule,
  type Task,
  toCalendarDate,
  type Todo,
  toTimestamp,
} from '@cuemark/domain';
import { createIncrementalFilter, createIncrementalIndex } from '../utils/incrementalLists';

type ItemRecord =
  | { kind: 'follow_up'; record: Client }
  | { kind: 'todo'; record: Todo }
  | { kind: 'task'; record: Task }
  | { kind: 'appointment'; record: Task };

/** A client's next follow-up, or an open to-do, task or appointment. `id` is that of `record`. */
export type AgendaItem = ItemRecord &
  Schedule & { id: string; title: string; client: Client | undefined; note: Note | undefined };

export interface AgendaSources {
  userId: string | null;
  clients: readonly Client[];
  notes: readonly Note[];
  todos: readonly Todo[];
  tasks: readonly Task[];
}

const SECTION_TITLES = ['Overdue', 'Today', 'Tomorrow', 'Upcoming', 'No date'] as const;

export interface AgendaSection {
  title: (typeof SECTION_TITLES)[number];
  items: AgendaItem[];
}

const indexClients = createIncrementalIndex<Client>();
const indexNotes = createIncrementalIndex<Note>();
const selectFollowUpClients = createIncrementalFilter(
  ({ nextFollowUpAt }: Client) => nextFollowUpAt !== null,
);
const selectOpenTodos = createIncrementalFilter(({ done }: Todo) => !done);
const selectOpenTasks = createIncrementalFilter(({ done }: Task) => !done);

export function createTodoItem(record: Todo, note: Note, client: Client | undefined): AgendaItem {
  const { id, text: title, dueDate, dueTime } = record;
  return { kind: 'todo', record, id, title, dueDate, dueTime, client, note };
}

export function createTaskItem(record: Task, note: Note | undefined, client: Client | undefined): AgendaItem {
  const { kind, id, text: title, dueDate, dueTime } = record;
  return { kind, record, id, title, dueDate, dueTime, client, note };
}

function createFollowUpItem(client: Client): AgendaItem {
  const { id, name, nextFollowUpAt: dueDate, nextFollowUpTime: dueTime } = client;
  return {
    kind: 'follow_up',
    record: client,
    id,
    title: `Follow up with ${name}`,
    dueDate,
    dueTime,
    client,
    note: undefined,
  };
}

export function getItemProductId({ record }: AgendaItem): string | null {
  return 'productId' in record ? record.productId : null;
}

/**
 * Only the follow-ups and to-dos of `userId`: a manager's device also holds those of the team. `lastDate` omits
 * the items with a later date or none.
 */
export function getAgenda(
  { userId, clients, notes, todos, tasks }: AgendaSources,
  lastDate?: CalendarDate,
): AgendaItem[] {
  const clientById = indexClients(clients);
  const noteById = indexNotes(notes);
  const isListed = (date: CalendarDate | null) => !lastDate || (date !== null && date <= lastDate);
  function findLiveNote(noteId: string | null) {
    const note = noteById.get(noteId);
    return note?.deletedAt === null ? note : undefined;
  }
  const items = [
    ...selectOpenTasks(tasks)
      .filter(({ dueDate }) => isListed(dueDate))
      .map((task) => createTaskItem(task, findLiveNote(task.noteId), clientById.get(task.clientId))),
    ...selectFollowUpClients(clients)
      .filter((client) => client.ownerId === userId && isListed(client.nextFollowUpAt))
      .map(createFollowUpItem),
  ];
  for (const todo of selectOpenTodos(todos)) {
    const note = todo.ownerId === userId && isListed(todo.dueDate) && findLiveNote(todo.noteId);
    if (note) items.push(createTodoItem(todo, note, clientById.get(note.clientId)));
  }
  return items;
}

/** Items with a time come first. */
function sortByTime(items: readonly AgendaItem[]): AgendaItem[] {
  return items
    .filter(getCurrentDueTime)
    .sort((left, right) => (left.dueTime?.at ?? 0) - (right.dueTime?.at ?? 0))
    .concat(items.filter((item) => !getCurrentDueTime(item)));
}

function sortSection(title: AgendaSection['title'], items: AgendaItem[]): AgendaItem[] {
  if (title === 'No date') return items.sort((left, right) => right.record.createdAt - left.record.createdAt);
  if (title === 'Today' || title === 'Tomorrow') return sortByTime(items);
  const itemsByDate = groupBy(items, ({ dueDate }) => dueDate);
  const dates = [...itemsByDate.keys()].sort();
  // What was missed last is the most likely to matter still.
  if (title === 'Overdue') dates.reverse();
  return dates.flatMap((date) => sortByTime(itemsByDate.get(date) ?? []));
}

/** The sections that have items. A time falls on its day in `timeZone`; a date alone is the same everywhere. */
export function groupAgenda(agenda: readonly AgendaItem[], timeZone: string, now: number): AgendaSection[] {
  const today = toCalendarDate(now, timeZone);
  const firstDates: CalendarDate[] = [0, 1, 2].map((dayCount) => addCalendarDays(today, dayCount));
  const startTimes = firstDates.map((date) => toTimestamp(date, '00:00', timeZone));
  const findTitle = <Value>(value: Value, starts: readonly Value[]) => {
    let index = 0;
    while (index < starts.length && value >= (starts[index] as Value)) index++;
    return SECTION_TITLES[index];
  };
  const itemsByTitle = groupBy(agenda, (item) => {
    if (item.dueDate === null) return 'No date';
    const dueTime = getCurrentDueTime(item);
    return dueTime ? findTitle(dueTime.at, startTimes) : findTitle(item.dueDate, firstDates);
  });
  return SECTION_TITLES.flatMap((title) => {
    const items = itemsByTitle.get(title);
    return items ? { title, items: sortSection(title, items) } : [];
  });
}
