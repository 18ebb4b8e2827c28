import {
  type CalendarDate,
  calendarDateSchema,
  type FieldType,
  type FieldValue,
  formatDecimal,
} from '@cuemark/domain';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import pluralize from 'pluralize';
import { formatCalendarDate } from '../utils/format';

export function formatFieldValue(type: FieldType, value: FieldValue): string {
  if (Array.isArray(value)) return value.join(', ');
  if (type === 'number') return formatDecimal(value);
  return type === 'date' && calendarDateSchema.safeParse(value).success ? formatCalendarDate(value) : value;
}

/** `3 days overdue`, `due today`, `due tomorrow` or `due 14 Jan`. */
export function formatDueDate(dueDate: CalendarDate, today: CalendarDate): string {
  const dayCount = differenceInCalendarDays(parseISO(dueDate), parseISO(today));
  if (dayCount < 0) return `${pluralize('day', -dayCount, true)} overdue`;
  return `due ${['today', 'tomorrow'][dayCount] ?? formatCalendarDate(dueDate)}`;
}
