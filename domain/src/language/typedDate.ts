import { type CalendarDate, calendarDateSchema } from '../common';
import { MONTH_NAMES } from './calendarNames';
import { foldText } from './folding';
import type { ParseResult } from './typedDecimal';

export type DateOrder = 'day_first' | 'month_first';

const MAX_INPUT_LENGTH = 60;
/** Two-digit years below this are in the 21st century. */
const CENTURY_PIVOT_YEAR = 50;

const WEEKDAY_PREFIX_PATTERN = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
const TIME_SUFFIX_PATTERN = /(?:t|,? )\d{1,2}:\d{2}.*$/;

function createCalendarDate(year: string, month: string, day: string): CalendarDate | null {
  const century = Number(year) < CENTURY_PIVOT_YEAR ? '20' : '19';
  const monthNumber = /^[a-z]{3,}$/.test(month)
    ? String(MONTH_NAMES.findIndex((name) => name.startsWith(month)) + 1)
    : month;
  const dayNumber = day.replace(/(?:st|nd|rd|th)$/, '');
  const date = `${year.length === 2 ? century : ''}${year}-${monthNumber.padStart(2, '0')}-${dayNumber.padStart(2, '0')}`;
  return calendarDateSchema.safeParse(date).success ? date : null;
}

/**
 * Parses `2027-01-31`, `31/01/2027`, `1/31/27` or `31 Jan 2027`. A time of day is dropped without a
 * time zone conversion. Without a `dateOrder`, `01/02/2027` is ambiguous.
 */
export function parseCalendarDate(
  text: string,
  dateOrder: DateOrder | null = null,
): ParseResult<CalendarDate> {
  const invalidResult = { kind: 'invalid', message: 'Write the date like 2027-01-31.' } as const;
  if (text.length > MAX_INPUT_LENGTH) return invalidResult;
  const [first, second, third, ...extraParts] = foldText(text)
    .replace(WEEKDAY_PREFIX_PATTERN, '')
    .replace(TIME_SUFFIX_PATTERN, '')
    .replace(/^((?:19|20)\d\d)(\d\d)(\d\d)$/, '$1-$2-$3')
    .split(/ of |[-/., ]+/)
    .filter(Boolean);
  if (!first || !second || !third || extraParts.length > 0) return invalidResult;

  if (/^\d{4}$/.test(first)) {
    const value = createCalendarDate(first, second, third);
    return value ? { kind: 'parsed', value } : invalidResult;
  }
  const dayFirstDate = createCalendarDate(third, second, first);
  const monthFirstDate = createCalendarDate(third, first, second);
  if (dayFirstDate && monthFirstDate && dayFirstDate !== monthFirstDate && !dateOrder) {
    return { kind: 'ambiguous', message: `This date could be ${dayFirstDate} or ${monthFirstDate}.` };
  }
  const value =
    dateOrder === 'month_first' ? (monthFirstDate ?? dayFirstDate) : (dayFirstDate ?? monthFirstDate);
  return value ? { kind: 'parsed', value } : invalidResult;
}
