import {
  addCalendarDays,
  DAY_MS,
  getCurrentDueTime,
  getNoteTitle,
  memoizeByText,
  MINUTE_MS,
  toCalendarDate,
  toTimestamp,
} from '@cuemark/domain';
import { str as computeCrc32 } from 'crc-32';
import { type AgendaItem, type AgendaSources, formatSchedule, getAgenda } from '../clients';
import type { Reminder } from '../types';

/** iOS keeps only the 64 earliest pending notifications of an app. */
const MAX_REMINDER_COUNT = 64;
const REMINDER_TIME = '09:00';

/** Time zone conversion is slow, so it runs once per date. */
const getDefaultTimeConverter = memoizeByText((timeZone) =>
  memoizeByText((date) => toTimestamp(date, REMINDER_TIME, timeZone)),
);

function getContent(item: AgendaItem): Pick<Reminder, 'title' | 'body' | 'target'> {
  const { id, kind, title, client, note } = item;
  const untimedBodies = {
    follow_up: 'Follow-up due today',
    appointment: `Today: ${title}`,
    todo: `To do: ${title}`,
    task: `To do: ${title}`,
  };
  const body = getCurrentDueTime(item) ? `${formatSchedule(item)}: ${title}` : untimedBodies[kind];
  if (client) return { title: client.name, body, target: { clientId: client.id } };
  if (note && kind === 'todo') return { title: getNoteTitle(note), body, target: { noteId: note.id } };
  return { title: 'Agenda', body, target: { taskId: id } };
}

/**
 * One reminder per item: before its time, or else on the morning of its date. A client's to-do without a date
 * has it the morning after its creation.
 */
export function planReminders(sources: AgendaSources, timeZone: string, now: number): Reminder[] {
  const today = toCalendarDate(now, timeZone);
  const getDefaultTime = getDefaultTimeConverter(timeZone);

  function getTriggerTime(item: AgendaItem): number | null {
    const dueTime = getCurrentDueTime(item);
    if (dueTime)
      return dueTime.reminderMinutes === null ? null : dueTime.at - dueTime.reminderMinutes * MINUTE_MS;
    const { createdAt } = item.record;
    const isRecentPromise = item.kind === 'todo' && item.client && createdAt > now - 2 * DAY_MS;
    const date =
      item.dueDate ?? (isRecentPromise ? addCalendarDays(toCalendarDate(createdAt, timeZone), 1) : null);
    return date === null || date < today ? null : getDefaultTime(date);
  }

  return getAgenda(sources)
    .map((item) => ({ item, triggerAt: getTriggerTime(item) ?? 0 }))
    .filter(({ triggerAt }) => triggerAt > now)
    .sort((left, right) => left.triggerAt - right.triggerAt)
    .slice(0, MAX_REMINDER_COUNT)
    .map(({ item, triggerAt }) => {
      const content = { ...getContent(item), triggerAt };
      return { id: `${item.id}:${computeCrc32(JSON.stringify(content))}`, ...content };
    });
}
