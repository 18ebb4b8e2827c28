import { addCalendarDays, type CalendarDate } from '../common';
import { type Client, type DealState, WEEK_DAY_COUNT } from './client';
import { isOpenClient } from './risk';

type DealFields = DealState & Pick<Client, 'closedOn' | 'closeReason' | 'dealHistory'>;

/** The first of the seven days that end with `today`. */
export function getWeekStart(today: CalendarDate): CalendarDate {
  return addCalendarDays(today, 1 - WEEK_DAY_COUNT);
}

/** The deal as it was when `date` began. `date` is at most a week ago. */
export function getDealBefore(
  client: DealState & Pick<Client, 'dealHistory'>,
  date: CalendarDate,
): DealState {
  return client.dealHistory.find((entry) => entry.date >= date) ?? client;
}

/** The fields that follow from changing `stored` to `edited`. Every writer of a stage or a value adds them. */
export function deriveDealFields(
  stored: DealFields,
  edited: DealFields,
  today: CalendarDate,
): Partial<DealFields> {
  const { status, stageId, dealValue } = stored;
  if (edited.status === status && edited.stageId === stageId && edited.dealValue === dealValue) return {};
  const weekStart = getWeekStart(today);
  const earlierEntries = stored.dealHistory.filter(({ date }) => date >= weekStart && date < today);
  const dayStart = getDealBefore(stored, today);
  const dealHistory = [
    ...earlierEntries.slice(1 - WEEK_DAY_COUNT),
    { date: today, status: dayStart.status, stageId: dayStart.stageId, dealValue: dayStart.dealValue },
  ];
  if (edited.status === status) return { dealHistory };
  if (isOpenClient(edited)) return { dealHistory, closedOn: null, closeReason: null };
  // An unchanged `closedOn` belongs to the previous outcome.
  return { dealHistory, closedOn: edited.closedOn === stored.closedOn ? today : (edited.closedOn ?? today) };
}
