import { type CalendarDate, defineErrors, MINUTE_MS, toCalendarDate } from '../common';
import type { Client } from './client';
import type { FollowUp } from './followUp';

/** The number of latest follow-ups that determine a client's activity. */
export const NO_REPLY_LIMIT = 3;
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

export type FollowUpActivity = Pick<Client, 'lastFollowUpAt' | 'noReplyCount'>;
type FollowUpOrder = Pick<FollowUp, 'at' | 'createdAt'>;

const createFollowUpError = defineErrors({
  follow_up_in_future: "A follow-up can't be dated in the future.",
});

export function sortFollowUpsNewestFirst<Item extends FollowUpOrder>(followUps: readonly Item[]): Item[] {
  return [...followUps].sort((left, right) => right.at - left.at || right.createdAt - left.createdAt);
}

/** Independent of the order of `followUps`, so a back-dated one never moves `lastFollowUpAt` backwards. */
export function getFollowUpActivity(
  followUps: readonly (FollowUpOrder & Pick<FollowUp, 'outcome'>)[],
): FollowUpActivity {
  const latestFollowUps = sortFollowUpsNewestFirst(followUps).slice(0, NO_REPLY_LIMIT);
  const replyIndex = latestFollowUps.findIndex(({ outcome }) => outcome === 'replied');
  return {
    lastFollowUpAt: latestFollowUps[0]?.at ?? null,
    noReplyCount: replyIndex === -1 ? latestFollowUps.length : replyIndex,
  };
}

export function assertFollowUpNotInFuture({ at }: Pick<FollowUp, 'at'>, now: number): void {
  if (at > now + MAX_CLOCK_SKEW_MS) {
    throw createFollowUpError('follow_up_in_future', `at ${at} exceeds the current time ${now}`);
  }
}

/**
 * The client's `nextFollowUpAt` once `followUp` is added. A reply completes a date that was due by its day. Any
 * other date yields only to a `nextAt` that has not passed, and to none of a back-dated follow-up.
 */
export function getNextFollowUpDate(
  { nextFollowUpAt, lastFollowUpAt }: Pick<Client, 'nextFollowUpAt' | 'lastFollowUpAt'>,
  { at, nextAt, outcome, createdAt }: Pick<FollowUp, 'at' | 'nextAt' | 'outcome' | 'createdAt'>,
  timeZone: string,
): CalendarDate | null {
  if (lastFollowUpAt !== null && at < lastFollowUpAt) {
    return nextFollowUpAt ?? (nextAt && nextAt > toCalendarDate(lastFollowUpAt, timeZone) ? nextAt : null);
  }
  if (nextFollowUpAt === null) return nextAt;
  if (nextFollowUpAt <= toCalendarDate(at, timeZone))
    return outcome === 'no_reply' ? (nextAt ?? nextFollowUpAt) : nextAt;
  return nextAt && nextAt >= toCalendarDate(createdAt, timeZone) ? nextAt : nextFollowUpAt;
}

/** The client's `nextFollowUpAt` once `removed` is deleted. A date that was set or completed since then stays. */
export function getRestoredFollowUpDate(
  { nextFollowUpAt }: Pick<Client, 'nextFollowUpAt'>,
  removed: FollowUp,
  followUps: readonly FollowUp[],
): CalendarDate | null {
  const isSuperseded =
    nextFollowUpAt !== removed.nextAt ||
    followUps.some(
      ({ at, outcome, nextAt }) => at > removed.at && (outcome === 'replied' || nextAt !== null),
    );
  return isSuperseded ? nextFollowUpAt : (removed.replacedDate ?? nextFollowUpAt);
}
