// Not re-exported by the package index, so that only its importers load the date parser.
import { casual } from 'chrono-node/en';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfQuarter } from 'date-fns/endOfQuarter';
import { endOfYear } from 'date-fns/endOfYear';
import { isWeekend } from 'date-fns/isWeekend';
import { lightFormat } from 'date-fns/lightFormat';
import { setDate } from 'date-fns/setDate';
import { setISODay } from 'date-fns/setISODay';
import type { CalendarDate } from '../common/primitives';
import { toCalendarDate } from '../common/time';
import { MONTH_PREFIX_SOURCE } from './calendarNames';

const PERIOD_END = /\bend of (?:the |this )?(next )?(day|week|month|quarter|year)\b|\bthis (week|month)\b/i;
const DAY_OF_MONTH = /\b(?:by|on|before|until|due) the ((?:\w+ty[ -])?\w+(?:st|nd|rd|th))(?=[.,?]|$| at\b)/i;
const WEEKS_AFTER_DAY = /\b(?:(two|2) weeks|(?:a|one) week) (?:on |from )?(?=\w+day|tomorrow)/i;
// "The notes from Monday" and "for two weeks" describe the task, not its deadline.
const DESCRIPTIVE_PREFIX = /\b(?:from|since|last|about|every|the|our|a) $/i;
// chrono also reads abbreviations that speech never contains: "sat", "sun".
const DATE_WORD = new RegExp(
  String.raw`\d|day|tomorrow|night|morning|noon|evening|hour|week|month|year|\b${MONTH_PREFIX_SOURCE}`,
  'i',
);
const DEADLINE_PREFIX = /\b(?:by|before|until|due|no later than)(?: the)?(?: end of)? $/i;

/** A working week ends on Friday, and at a weekend "this week" is the coming one. */
function resolvePeriodEnd(text: string, today: Date): Date | null {
  const [, next, endedUnit, unit = endedUnit] = PERIOD_END.exec(text.toLowerCase()) ?? [];
  if (unit === 'week') return setISODay(addWeeks(today, next || isWeekend(today) ? 1 : 0), 5);
  if (unit === 'month') return endOfMonth(addMonths(today, next ? 1 : 0));
  if (unit === 'quarter') return endOfQuarter(addMonths(today, next ? 3 : 0));
  if (unit === 'year') return endOfYear(addMonths(today, next ? 12 : 0));
  return unit ? today : null;
}

function resolveDayOfMonth(text: string, today: Date): Date | null {
  const ordinal = DAY_OF_MONTH.exec(text)?.[1];
  // chrono reads an ordinal, in digits or words, only beside a month.
  const [result] = ordinal ? casual.parse(`${ordinal} of January`) : [];
  if (!result?.start.isCertain('day')) return null;
  const day = result.start.date().getDate();
  const date = setDate(addMonths(today, day < today.getDate() ? 1 : 0), day);
  return date.getDate() === day ? date : null;
}

function resolveNamedDate(text: string, today: Date): Date | null {
  if (!DATE_WORD.test(text)) return null;
  const weekOffset = WEEKS_AFTER_DAY.exec(text);
  if (weekOffset) {
    const day = resolveNamedDate(text.slice(weekOffset.index + weekOffset[0].length), today);
    return day && addWeeks(day, weekOffset[1] ? 2 : 1);
  }
  const candidates = casual.parse(text, today, { forwardDate: true }).flatMap((result) => {
    const prefix = text.slice(0, result.index);
    const isDeadline = DEADLINE_PREFIX.test(prefix);
    const isDescriptive =
      (DESCRIPTIVE_PREFIX.test(prefix) && !/\bon the $/i.test(prefix)) ||
      text.startsWith("'s", result.index + result.text.length) ||
      /^(?:for|now|last)\b|\b(?:second|minute)s?$/i.test(result.text);
    if ((isDescriptive && !isDeadline) || !DATE_WORD.test(result.text)) return [];
    const { start } = result;
    if (start.isCertain('day') || start.isCertain('weekday')) return { date: start.date(), isDeadline };
    if (!start.isCertain('month'))
      return isDeadline || /^(?:this|tonight)/i.test(result.text) ? { date: today, isDeadline } : [];
    if (/\bend of $/i.test(prefix)) return { date: endOfMonth(start.date()), isDeadline };
    return isDeadline ? { date: start.date(), isDeadline } : [];
  });
  return (candidates.find(({ isDeadline }) => isDeadline) ?? candidates[0])?.date ?? null;
}

/** The deadline spoken in `text`, relative to the recording's calendar date in its own time zone. */
export function resolveDueDate(
  text: string,
  { recordedAt, timeZone }: { recordedAt: number; timeZone: string },
): CalendarDate | null {
  const recordingDate = toCalendarDate(recordedAt, timeZone);
  // From here on only calendar arithmetic is needed, so the process's zone is used on both sides.
  const today = new Date(`${recordingDate}T06:00:00`);
  const date =
    resolveNamedDate(
      text
        .replace(PERIOD_END, '')
        .replace(/\bto-(?=morrow|day|night)/gi, 'to')
        .replace(/\ba fortnight/gi, 'two weeks')
        .replace(/ +/g, ' '),
      today,
    ) ??
    resolvePeriodEnd(text, today) ??
    resolveDayOfMonth(text, today);
  const dueDate = date && lightFormat(date, 'yyyy-MM-dd');
  return dueDate?.length === recordingDate.length && dueDate >= recordingDate ? dueDate : null;
}
