import { type CalendarDate, HOUR_MS, MINUTE_MS, SECOND_MS } from '@cuemark/domain';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import type { Region } from '../types';

const FILE_SIZE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];

let patterns = { date: 'd MMM', dateWithYear: 'd MMM yyyy', time: 'HH:mm' };

/** Call it at start-up, before anything is formatted. Month names stay English, like the rest of the app. */
export function setRegionFormats({ isMonthFirst, uses24HourClock }: Region): void {
  patterns = {
    date: isMonthFirst ? 'MMM d' : 'd MMM',
    dateWithYear: isMonthFirst ? 'MMM d, yyyy' : 'd MMM yyyy',
    time: uses24HourClock ? 'HH:mm' : 'h:mm a',
  };
}

const padTwoDigits = (value: number) => String(value).padStart(2, '0');

/** `4:07`, or `1:04:07` from one hour. */
export function formatOffset(offsetMs: number): string {
  const totalSeconds = Math.floor(Math.max(0, offsetMs) / SECOND_MS);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** `42 s`, `12 min` or `1 h 5 min`. */
export function formatDuration(durationMs: number): string {
  if (durationMs < MINUTE_MS) return `${Math.floor(durationMs / SECOND_MS)} s`;
  const hours = Math.floor(durationMs / HOUR_MS);
  const minutes = Math.floor(durationMs / MINUTE_MS) % 60;
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}

export function formatFileSize(sizeBytes: number): string {
  const unitIndex = Math.min(Math.floor(Math.log2(Math.max(1, sizeBytes)) / 10), FILE_SIZE_UNITS.length - 1);
  const value = sizeBytes / 1024 ** unitIndex;
  return `${Number(value.toFixed(value < 10 ? 1 : 0))} ${FILE_SIZE_UNITS[unitIndex]}`;
}

/** `7 Jan`, with the year when it is not the year of `now`. */
export function formatDate(date: number | Date, now = Date.now()): string {
  return format(date, isSameYear(date, now) ? patterns.date : patterns.dateWithYear);
}

export function formatTime(time: number | Date): string {
  return format(time, patterns.time);
}

export function formatDateTime(timestamp: number, now = Date.now()): string {
  return `${formatDate(timestamp, now)}, ${formatTime(timestamp)}`;
}

export function formatCalendarDate(date: CalendarDate, now = Date.now()): string {
  return formatDate(parseISO(date), now);
}

/** `time` (`HH:mm`) on a day without a daylight saving transition. */
export function parseTime(time: string): Date {
  return parseISO(`2024-01-10T${time}`);
}
