import { type CalendarDate, getCurrentDueTime, HOUR_MS, type Product } from '@cuemark/domain';
import { parseISO } from 'date-fns/parseISO';
import type { CalendarEvent } from '../types';
import type { AgendaItem } from './agenda';

export function createCalendarEvent(
  item: AgendaItem & { dueDate: CalendarDate },
  product: Product | undefined,
): CalendarEvent {
  const dueTime = getCurrentDueTime(item);
  // Calendar apps read an all-day event's start in local time or in UTC; noon is the same day in both.
  const startAt = dueTime?.at ?? parseISO(`${item.dueDate}T12:00`).getTime();
  return {
    title: item.title,
    notes: [item.client?.name, item.client?.phone].filter(Boolean).join('\n'),
    location: String(product?.attributes.address ?? product?.name ?? ''),
    startAt,
    endAt: startAt + HOUR_MS,
    isAllDay: !dueTime,
  };
}
