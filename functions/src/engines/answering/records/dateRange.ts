import {
  type CalendarDate,
  MONTH_NAMES,
  MONTH_PREFIX_SOURCE,
  parseNumber,
  toCalendarDate,
  WEEKDAY_NAMES,
  WEEKDAY_SOURCE,
} from '@cuemark/domain';
import { resolveDueDate } from '@cuemark/domain/src/language/dueDate';
import { TZDate } from '@date-fns/tz';
import { add } from 'date-fns/add';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import type { Knowledge } from '../knowledge';
import type { QuestionScanner } from './QuestionScanner';

/** Both dates are inclusive. */
interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
  description: string;
}

const EARLIEST_DATE = '0001-01-01';
const OFFSET_BY_WORD: Record<string, number> = { yesterday: -1, last: -1, past: -1, tomorrow: 1, next: 1 };
const PERIOD_STARTS: Record<string, (date: TZDate) => TZDate> = {
  week: startOfISOWeek,
  month: startOfMonth,
  year: startOfYear,
};
const PAST_WEEKDAY_PATTERN = new RegExp(`\\b(?:(since) )?(last )?(${WEEKDAY_SOURCE})(?:'s)?\\b`);
const ORDINAL = '(\\d\\d?)(?:st|nd|rd|th)?';
const PAST_DATE_PATTERN = new RegExp(
  `\\b(?:(since)|in|on|from) (?:(?:the )?${ORDINAL} (?:of )?)?([a-z]{3,9})(?: ${ORDINAL})?(?:,? (20\\d\\d))?\\b`,
);
const MONTH = `${MONTH_PREFIX_SOURCE}[a-z]*`;
const DAY_PATTERN = new RegExp(
  `\\b(?:(by|before|until|on) )?((?:next )?${WEEKDAY_SOURCE}|\\d\\d?(?:st|nd|rd|th)? ${MONTH}|${MONTH} \\d\\d?)\\b`,
);

const dateFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeZone: 'UTC' });

/** `7 Jan 2027`. Answers are stored, so a relative date would become wrong. */
export function formatAbsoluteDate(date: CalendarDate): string {
  return dateFormat.format(new Date(date));
}

export function isInRange(date: CalendarDate | null, { startDate, endDate }: DateRange): boolean {
  return date !== null && date >= startDate && date <= endDate;
}

/** "today", "last week", "in the next 10 days" or "in two weeks". A week starts on Monday. */
export function consumeDateRange(
  scanner: QuestionScanner,
  { now, timeZone }: Knowledge,
  defaultDirection = 'last',
): DateRange | null {
  const today = new TZDate(now, timeZone);
  const createRange = (description: string, ...dates: Date[]): DateRange => ({
    startDate: toCalendarDate(Math.min(...dates.map(Number)), timeZone),
    endDate: toCalendarDate(Math.max(...dates.map(Number)), timeZone),
    description,
  });
  return (
    scanner.consumeValue(
      /\b(?:(?:in|for|within|over) (?:over |the )?)?(?:(last|past|next) )?(\d{1,3}|[a-z]+) (day|week|month)s?\b/,
      ([, direction = defaultDirection, countWord = '', unit = '']) => {
        const count = parseNumber(countWord);
        if (Number.isNaN(count)) return null;
        const description = `in the ${direction} ${count === 1 ? unit : `${count} ${unit}s`}`;
        return createRange(
          description,
          today,
          add(today, { [`${unit}s`]: count * (OFFSET_BY_WORD[direction] ?? 0) }),
        );
      },
    ) ??
    scanner.consumeValue(
      /\b(today|tonight|this (?:morning|afternoon|evening)|tomorrow|yesterday)(?: (?:morning|afternoon|evening))?(?:'s)?\b/,
      ([, word = '']) => createRange(word, add(today, { days: OFFSET_BY_WORD[word] ?? 0 })),
    ) ??
    scanner.consumeValue(/\b(this|last|past|next) (week|month|year)(?:'s)?\b/, ([, word = '', unit = '']) => {
      const startDate = add(PERIOD_STARTS[unit]?.(today) ?? today, {
        [`${unit}s`]: OFFSET_BY_WORD[word] ?? 0,
      });
      return createRange(`${word} ${unit}`, startDate, add(startDate, { [`${unit}s`]: 1, days: -1 }));
    })
  );
}

/** Also reads "on Tuesday", "since 5 January" and "in December", as their latest occurrence up to today. */
export function consumePastRange(scanner: QuestionScanner, knowledge: Knowledge): DateRange | null {
  const { now, timeZone } = knowledge;
  const today = new TZDate(now, timeZone);
  function createRange(isOpenEnded: boolean, firstDay: Date, lastDay = firstDay): DateRange {
    const startDate = toCalendarDate(firstDay.getTime(), timeZone);
    const endDate = toCalendarDate(isOpenEnded ? now : lastDay.getTime(), timeZone);
    const [start, end] = [startDate, endDate].map(formatAbsoluteDate);
    return { startDate, endDate, description: start === end ? `on ${start}` : `from ${start} to ${end}` };
  }
  return (
    consumeDateRange(scanner, knowledge) ??
    scanner.consumeValue(PAST_WEEKDAY_PATTERN, ([, since, last, weekday = '']) => {
      const dayCount = (today.getDay() - WEEKDAY_NAMES.indexOf(weekday) + 7) % 7 || (last ? 7 : 0);
      return createRange(Boolean(since), add(today, { days: -dayCount }));
    }) ??
    scanner.consumeValue(PAST_DATE_PATTERN, ([, since, leadingDay, month = '', day = leadingDay, year]) => {
      const monthIndex = MONTH_NAMES.findIndex((name) => name === month || name.slice(0, 3) === month);
      if (monthIndex === -1) return null;
      const date = new TZDate(Number(year ?? today.getFullYear()), monthIndex, Number(day ?? 1), timeZone);
      const firstDay = !year && date > today ? add(date, { years: -1 }) : date;
      return createRange(Boolean(since), firstDay, day ? firstDay : add(firstDay, { months: 1, days: -1 }));
    })
  );
}

/** Also reads "by Friday" and "on 14 March", which for a due date lie ahead. */
export function consumeDueRange(scanner: QuestionScanner, knowledge: Knowledge): DateRange | null {
  return (
    consumeDateRange(scanner, knowledge, scanner.has(/\bago\b/) ? 'last' : 'next') ??
    scanner.consumeValue(DAY_PATTERN, ([, preposition = 'on', day = '']) => {
      const endDate = resolveDueDate(`by ${day}`, {
        recordedAt: knowledge.now,
        timeZone: knowledge.timeZone,
      });
      if (endDate === null) return null;
      const isSingleDay = preposition === 'on';
      return {
        startDate: isSingleDay ? endDate : EARLIEST_DATE,
        endDate,
        description: `${isSingleDay ? 'on' : 'by'} ${formatAbsoluteDate(endDate)}`,
      };
    })
  );
}
