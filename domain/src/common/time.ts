import { TZDate } from '@date-fns/tz';
import { lightFormat } from 'date-fns/lightFormat';
import type { CalendarDate } from './primitives';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function toCalendarDate(timestamp: number, timeZone: string): CalendarDate {
  return lightFormat(new TZDate(timestamp, timeZone), 'yyyy-MM-dd');
}
