import {
  CARDINAL_WORD_SOURCE,
  type CalendarDate,
  type Condition,
  findNumbers,
  MONTH_NAMES,
  MONTH_PREFIX_SOURCE,
  MONTH_SOURCE,
  type Operator,
  WEEKDAY_NAMES,
  WEEKDAY_SOURCE,
} from '@cuemark/domain';
import { add } from 'date-fns/add';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';

const ORDINAL = String.raw`\d\d?(?:st|nd|rd|th)?`;
export const PERIOD_PATTERN = new RegExp(
  String.raw`\b(?:(?<preposition>by|before|between|until|to|after|since|from|in|on|for|within|during) )?(?:the )?(?<end>end of (?:the )?)?(?:${[
    String.raw`(?<day>today|tonight|tomorrow|yesterday|this(?= morning| afternoon| evening))(?: morning| afternoon| evening)?`,
    String.raw`(?:(?<comparison>more than|over|at least) (?:the )?)?(?:(?<direction>last|past|next|coming) )?(?<count>\d{1,3}|one|${CARDINAL_WORD_SOURCE}|(?<=in |for |by |than |over |least )a|a(?= \w+ ago)) (?<countUnit>day|week|month|year)s?`,
    String.raw`(?<offset>this |last |past |next |(?<=end of the ))(?<unit>week|month|year)`,
    String.raw`(?<weekOffset>this |last |next )?(?<weekday>${WEEKDAY_SOURCE})`,
    String.raw`(?:(?<leadingDay>${ORDINAL}) (?:of )?)?(?<month>${MONTH_SOURCE}|${MONTH_PREFIX_SOURCE})(?: (?<trailingDay>${ORDINAL}))?(?:,? (?<year>20\d\d))?`,
  ].join('|')})(?<ago> ago)?(?:'s)?\b`,
  'g',
);

export type Period = Partial<Record<string, string>>;

const FUTURE_PATTERN = /tomorrow|next|coming/;
const PERIOD_STARTS: Record<string, (date: Date) => Date> = {
  week: startOfISOWeek,
  month: startOfMonth,
  year: startOfYear,
};

const getOffset = (word = '') => (/yesterday|last|past/.test(word) ? -1 : Number(FUTURE_PATTERN.test(word)));
const addUnits = (date: Date, count: number, unit = 'day') => add(date, { [`${unit}s`]: count });
const spanUnit = (firstDay: Date, unit = 'day') => [firstDay, addUnits(addUnits(firstDay, 1, unit), -1)];
const compareDates = (operator: Operator, dates: Date[]) => ({
  operator,
  values: dates.map((date) => lightFormat(date, 'yyyy-MM-dd')),
});

/** The first and the last day. A week starts on Monday; a weekday or a month is the nearest one in the direction `sign`. */
function getBounds(period: Period, today: Date, sign: number): Date[] {
  const { count = '', countUnit, unit, offset, weekday, weekOffset, month, year } = period;
  if (count || offset === 'past ') {
    const unitCount = (findNumbers(count)[0]?.value ?? 1) * (getOffset(period.direction ?? offset) || sign);
    return [today, addUnits(today, unitCount, countUnit ?? unit)].sort((left, right) => +left - +right);
  }
  if (unit) return spanUnit(addUnits(PERIOD_STARTS[unit]?.(today) ?? today, getOffset(offset), unit), unit);
  if (weekday) {
    const weekdayIndex = WEEKDAY_NAMES.indexOf(weekday);
    if (getOffset(weekOffset) > 0) return spanUnit(addUnits(startOfISOWeek(today), 6 + (weekdayIndex || 7)));
    const step = getOffset(weekOffset) || sign;
    const dayCount = (step * (weekdayIndex - today.getDay()) + 7) % 7 || -7 * getOffset(weekOffset);
    return spanUnit(addUnits(today, step * dayCount));
  }
  if (!month) return spanUnit(addUnits(today, getOffset(period.day)));
  const day = period.leadingDay ?? period.trailingDay;
  const monthIndex = MONTH_NAMES.findIndex((name) => name.startsWith(month));
  const spanYear = (fullYear: number) =>
    spanUnit(new Date(fullYear, monthIndex, parseInt(day ?? '1')), day ? 'day' : 'month');
  const bounds = spanYear(Number(year ?? today.getFullYear()));
  return year || bounds.some((date) => sign * (+date - +today) >= 0)
    ? bounds
    : spanYear(today.getFullYear() + sign);
}

export function resolvePeriod(
  period: Period,
  date: CalendarDate,
  isPast: boolean,
): Pick<Condition, 'operator' | 'values'> {
  const { preposition, comparison, end, ago } = period;
  const today = parseISO(date);
  const [firstDay = today, lastDay = today] = getBounds(period, today, isPast || ago ? -1 : 1);
  if (ago && comparison) return compareDates(comparison === 'at least' ? 'at_most' : 'under', [firstDay]);
  if (preposition === 'after') return compareDates('over', [ago ? firstDay : lastDay]);
  if (preposition === 'since') return compareDates('at_least', [firstDay]);
  if (ago) return compareDates('is', [firstDay]);
  if (end || preposition === 'by' || preposition === 'until') return compareDates('at_most', [lastDay]);
  if (preposition === 'before') return compareDates('under', [firstDay]);
  return +firstDay === +lastDay
    ? compareDates('is', [firstDay])
    : compareDates('between', [firstDay, lastDay]);
}
