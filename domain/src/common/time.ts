import { TZDate } from '@date-fns/tz';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { CalendarDate } from './primitives';
import { resolveTimeZone } from './timeZones';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The `in` option of date-fns for a stored `timeZone`, which this device may not know. */
export function createTimeZoneContext(timeZone: string): (date: Date | number | string) => TZDate {
  return (date) => new TZDate(new Date(date).getTime(), resolveTimeZone(timeZone));
}

export function toCalendarDate(timestamp: number, timeZone: string): CalendarDate {
  return lightFormat(createTimeZoneContext(timeZone)(timestamp), 'yyyy-MM-dd');
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, date.length);
}

/** The instant at which a clock in `timeZone` shows `time` (`HH:mm`) on `date`. */
export function toTimestamp(date: CalendarDate, time: string, timeZone: string): number {
  return parseISO(`${date}T${time}`, { in: createTimeZoneContext(timeZone) }).getTime();
}
