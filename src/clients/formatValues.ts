import {
  type CalendarDate,
  calendarDateSchema,
  type FieldType,
  type FieldValue,
  formatDecimal,
  getCurrentDueTime,
  type Schedule,
} from '@cuemark/domain';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatDuration } from 'date-fns/formatDuration';
import { parseISO } from 'date-fns/parseISO';
import pluralize from 'pluralize';
import { formatCalendarDate, formatDate, formatTime } from '../utils/format';

export function formatFieldValue(type: FieldType, value: FieldValue): string {
  if (Array.isArray(value)) return value.join(', ');
  if (type === 'number') return formatDecimal(value);
  return type === 'date' && calendarDateSchema.safeParse(value).success ? formatCalendarDate(value) : value;
}

const formatOverdueDays = (dayCount: number) => `${pluralize('day', dayCount, true)} overdue`;

/** `3 days overdue`, `due today`, `due tomorrow` or `due 14 Jan`. */
export function formatDueDate(dueDate: CalendarDate, today: CalendarDate): string {
  const dayCount = differenceInCalendarDays(parseISO(dueDate), parseISO(today));
  if (dayCount < 0) return formatOverdueDays(-dayCount);
  return `due ${['today', 'tomorrow'][dayCount] ?? formatCalendarDate(dueDate)}`;
}

function getDueMoment(schedule: Schedule): Date | null {
  const dueTime = getCurrentDueTime(schedule);
  if (dueTime) return new Date(dueTime.at);
  return schedule.dueDate ? parseISO(schedule.dueDate) : null;
}

function appendTime(dayText: string, schedule: Schedule): string {
  const dueTime = getCurrentDueTime(schedule);
  return dueTime ? `${dayText}, ${formatTime(dueTime.at)}` : dayText;
}

/** `Sat 9 Jan` or `Sat 9 Jan, 10:30`, in the device's time zone. Empty without a date. */
export function formatSchedule(schedule: Schedule): string {
  const moment = getDueMoment(schedule);
  return moment ? appendTime(`${format(moment, 'EEE')} ${formatDate(moment)}`, schedule) : '';
}

export function formatReminder(reminderMinutes: number | null): string {
  if (reminderMinutes === null) return 'No reminder';
  if (reminderMinutes === 0) return 'At the time';
  return `${formatDuration({ hours: Math.floor(reminderMinutes / 60), minutes: reminderMinutes % 60 })} before`;
}

/** Like `formatSchedule`, with `3 days overdue`, `Today` and `Tomorrow, 10:30`. Null without a date. */
export function describeSchedule(
  schedule: Schedule,
  now: number,
): { text: string; isOverdue: boolean } | null {
  const moment = getDueMoment(schedule);
  if (!moment) return null;
  const dayCount = differenceInCalendarDays(moment, now);
  if (dayCount < 0) return { text: formatOverdueDays(-dayCount), isOverdue: true };
  const dayText = ['Today', 'Tomorrow'][dayCount];
  return { text: dayText ? appendTime(dayText, schedule) : formatSchedule(schedule), isOverdue: false };
}
