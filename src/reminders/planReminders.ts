import { type CalendarDate, deriveId, toCalendarDate } from '@cuemark/domain';
import { tz } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import type { AgendaItem } from '../clients';
import type { Reminder } from '../types/reminders';
import { compareText } from '../utils/compareText';

/** iOS keeps only the 64 earliest pending notifications of an app. */
const MAX_REMINDER_COUNT = 64;
const REMINDER_TIME = '09:00';

/** One reminder per item on the morning of its due date; for a to-do without a date, the morning after its creation. */
export function planReminders(agenda: readonly AgendaItem[], timeZone: string, now: number): Reminder[] {
  const inTimeZone = { in: tz(timeZone) };
  const getTriggerTime = (date: CalendarDate) => parseISO(`${date}T${REMINDER_TIME}`, inTimeZone).getTime();
  const getNextDate = (timestamp: number) =>
    toCalendarDate(addDays(timestamp, 1, inTimeZone).getTime(), timeZone);
  const today = toCalendarDate(now, timeZone);
  const firstDate = getTriggerTime(today) > now ? today : getNextDate(now);
  // Time zone conversion is slow, so it is skipped for to-dos whose reminder has certainly passed.
  const earliestCreationTime = subDays(now, 2).getTime();

  return agenda
    .flatMap((item) => {
      const createdAt = item.todo?.createdAt ?? 0;
      const date = item.dueDate ?? (createdAt > earliestCreationTime ? getNextDate(createdAt) : null);
      return date !== null && date >= firstDate ? [{ ...item, date }] : [];
    })
    .sort((left, right) => compareText(left.date, right.date))
    .slice(0, MAX_REMINDER_COUNT)
    .map(({ id, client, todo, date }) => {
      const content = {
        clientId: client.id,
        title: client.name,
        body: todo ? `To do: ${todo.text}` : 'Follow-up due today',
        triggerAt: getTriggerTime(date),
      };
      return { id: deriveId('reminder', id, ...Object.values(content)), ...content };
    });
}
