import {
  type CalendarDate,
  createTimeZoneContext,
  deriveId,
  getNoteTitle,
  toCalendarDate,
} from '@cuemark/domain';
import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import { type AgendaItem, type AgendaSources, getAgenda } from '../clients';
import type { Reminder } from '../types';
import { compareText } from '../utils/compareText';

/** iOS keeps only the 64 earliest pending notifications of an app. */
const MAX_REMINDER_COUNT = 64;
const REMINDER_TIME = '09:00';

type ReminderItem = Omit<AgendaItem, 'client'> & Pick<Reminder, 'title' | 'target'>;

/** The agenda, and the user's open to-dos that have a due date but no client. */
function listReminderItems(sources: AgendaSources): ReminderItem[] {
  const items = getAgenda(sources).map(({ client, ...item }): ReminderItem => ({
    ...item,
    title: client.name,
    target: { clientId: client.id },
  }));
  const agendaIds = new Set(items.map(({ id }) => id));
  const noteById = new Map(sources.notes.map((note) => [note.id, note]));
  for (const todo of sources.todos) {
    const { id, noteId, dueDate } = todo;
    if (dueDate === null || todo.done || todo.ownerId !== sources.userId || agendaIds.has(id)) continue;
    const note = noteById.get(noteId);
    if (note?.deletedAt === null)
      items.push({ id, todo, dueDate, title: getNoteTitle(note), target: { noteId } });
  }
  return items;
}

/** One reminder per item on the morning of its due date; for a to-do without a date, the morning after its creation. */
export function planReminders(sources: AgendaSources, timeZone: string, now: number): Reminder[] {
  const inTimeZone = { in: createTimeZoneContext(timeZone) };
  const getTriggerTime = (date: CalendarDate) => parseISO(`${date}T${REMINDER_TIME}`, inTimeZone).getTime();
  const getNextDate = (timestamp: number) =>
    toCalendarDate(addDays(timestamp, 1, inTimeZone).getTime(), timeZone);
  const today = toCalendarDate(now, timeZone);
  const firstDate = getTriggerTime(today) > now ? today : getNextDate(now);
  // Time zone conversion is slow, so it is skipped for to-dos whose reminder has certainly passed.
  const earliestCreationTime = subDays(now, 2).getTime();

  return listReminderItems(sources)
    .flatMap((item) => {
      const createdAt = item.todo?.createdAt ?? 0;
      const date = item.dueDate ?? (createdAt > earliestCreationTime ? getNextDate(createdAt) : null);
      return date !== null && date >= firstDate ? [{ ...item, date }] : [];
    })
    .sort((left, right) => compareText(left.date, right.date))
    .slice(0, MAX_REMINDER_COUNT)
    .map(({ id, title, target, todo, date }) => {
      const content = {
        title,
        body: todo ? `To do: ${todo.text}` : 'Follow-up due today',
        triggerAt: getTriggerTime(date),
      };
      return {
        id: deriveId('reminder', id, ...Object.values({ ...target, ...content })),
        target,
        ...content,
      };
    });
}
