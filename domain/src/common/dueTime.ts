import { lightFormat } from 'date-fns/lightFormat';
import { z } from 'zod';
import { type CalendarDate, calendarDateSchema, timestampSchema } from './primitives';
import { createTimeZoneContext, toCalendarDate, toTimestamp } from './time';

export const DEFAULT_REMINDER_MINUTES = 30;

/** The time of day of a due date. `at` is an instant, so a change of time zone does not move it. */
export const dueTimeSchema = z.object({
  /** The due date that this time refines. A writer that changes only that date thereby removes the time. */
  date: calendarDateSchema,
  at: timestampSchema,
  /** How long before `at` the reminder fires; null means none. */
  reminderMinutes: z.int().nonnegative().nullable(),
});
type DueTime = z.infer<typeof dueTimeSchema>;

export interface Schedule {
  dueDate: CalendarDate | null;
  dueTime: DueTime | null;
}

/** A schedule as a wall clock shows it. `time` is `HH:mm`. */
export const scheduleInputSchema = z.object({
  date: calendarDateSchema.nullable(),
  time: z.iso.time({ precision: -1 }).nullable(),
  reminderMinutes: dueTimeSchema.shape.reminderMinutes,
});
export type ScheduleInput = z.infer<typeof scheduleInputSchema>;

export function getCurrentDueTime({ dueDate, dueTime }: Schedule): DueTime | null {
  return dueTime && dueTime.date === dueDate ? dueTime : null;
}

/** Uses the offset that `timeZone` has on that date. */
export function createSchedule({ date, time, reminderMinutes }: ScheduleInput, timeZone: string): Schedule {
  if (date === null || time === null) return { dueDate: date, dueTime: null };
  const at = toTimestamp(date, time, timeZone);
  return { dueDate: date, dueTime: { date, at, reminderMinutes } };
}

export function getScheduleInput(schedule: Schedule, timeZone: string): ScheduleInput {
  const dueTime = getCurrentDueTime(schedule);
  if (!dueTime) return { date: schedule.dueDate, time: null, reminderMinutes: DEFAULT_REMINDER_MINUTES };
  return {
    date: toCalendarDate(dueTime.at, timeZone),
    time: lightFormat(createTimeZoneContext(timeZone)(dueTime.at), 'HH:mm'),
    reminderMinutes: dueTime.reminderMinutes,
  };
}
