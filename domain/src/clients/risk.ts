import { type CalendarDate, DAY_MS, sumBy, toCalendarDate } from '../common';
import type { Client, Priority } from './client';
import { NO_REPLY_LIMIT } from './followUpActivity';

const INACTIVITY_POINTS = 40;
const OVERDUE_POINTS = 30;
const NO_REPLY_POINTS = 30;
const HIGH_PRIORITY_SCORE = 60;
const MEDIUM_PRIORITY_SCORE = 30;

export interface RiskContext {
  now: number;
  today: CalendarDate;
  poolReleaseDays: number;
}

interface RiskReason {
  kind: 'inactivity' | 'overdue' | 'no_reply';
  points: number;
  /** User-facing. */
  text: string;
}

export interface Risk extends Pick<Client, 'riskScore' | 'priority'> {
  /** The terms above zero; their points add up to `riskScore`. */
  reasons: RiskReason[];
}

/** Resolves the time zone once for any number of clients. */
export function createRiskContext(
  { timeZone, poolReleaseDays }: { timeZone: string; poolReleaseDays: number },
  now: number,
): RiskContext {
  return { now, today: toCalendarDate(now, timeZone), poolReleaseDays };
}

function getPriority(riskScore: number): Priority {
  if (riskScore >= HIGH_PRIORITY_SCORE) return 'high';
  return riskScore >= MEDIUM_PRIORITY_SCORE ? 'medium' : 'low';
}

/** A won or lost client is not at risk, whatever the score. */
export function isOpenClient({ status }: Pick<Client, 'status'>): boolean {
  return status === 'lead' || status === 'active';
}

export function isFollowUpOverdue(
  { nextFollowUpAt }: Pick<Client, 'nextFollowUpAt'>,
  today: CalendarDate,
): boolean {
  return nextFollowUpAt !== null && nextFollowUpAt < today;
}

export function computeRisk(
  client: Pick<Client, 'createdAt' | 'lastFollowUpAt' | 'nextFollowUpAt' | 'noReplyCount'>,
  { now, today, poolReleaseDays }: RiskContext,
): Risk {
  const reasons: RiskReason[] = [];
  const dayCount = Math.max(0, Math.floor((now - (client.lastFollowUpAt ?? client.createdAt)) / DAY_MS));
  const inactivityPoints = Math.round(
    (INACTIVITY_POINTS * Math.min(dayCount, poolReleaseDays)) / poolReleaseDays,
  );
  if (inactivityPoints > 0) {
    const text = `No follow-up for ${dayCount} ${dayCount === 1 ? 'day' : 'days'}`;
    reasons.push({ kind: 'inactivity', points: inactivityPoints, text });
  }
  if (isFollowUpOverdue(client, today)) {
    reasons.push({ kind: 'overdue', points: OVERDUE_POINTS, text: 'The next follow-up is overdue' });
  }
  if (client.noReplyCount >= NO_REPLY_LIMIT) {
    const text = `No reply to the last ${NO_REPLY_LIMIT} follow-ups`;
    reasons.push({ kind: 'no_reply', points: NO_REPLY_POINTS, text });
  }
  const riskScore = sumBy(reasons, ({ points }) => points);
  return { riskScore, priority: getPriority(riskScore), reasons };
}
