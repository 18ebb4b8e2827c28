import { z } from 'zod';
import { type CalendarDate, calendarDateSchema, toCalendarDate, toTimestamp } from '../common';
import { createTextInputSchema } from '../fields';
import { followUpSchema, MAX_FOLLOW_UP_SUMMARY_LENGTH } from './followUp';

export function createFollowUpFormSchema(today: CalendarDate) {
  return z
    .object({
      kind: followUpSchema.shape.kind,
      outcome: followUpSchema.shape.outcome,
      summary: createTextInputSchema(MAX_FOLLOW_UP_SUMMARY_LENGTH),
      date: z
        .string()
        .nullable()
        .pipe(z.iso.date('Choose a date.'))
        .refine(
          (date) => date <= today,
          "A follow-up can't be in the future. Use Next follow-up to plan one.",
        ),
      nextAt: calendarDateSchema.nullable(),
    })
    .refine(({ date, nextAt }) => nextAt === null || nextAt >= date, {
      path: ['nextAt'],
      message: "The next follow-up can't be before this one.",
    });
}

/** `now` for today; noon in `timeZone` for an earlier `date`. */
export function getFollowUpTimestamp(date: CalendarDate, timeZone: string, now: number): number {
  if (date === toCalendarDate(now, timeZone)) return now;
  return toTimestamp(date, '12:00', timeZone);
}
