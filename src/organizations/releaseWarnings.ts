import {
  type Client,
  type FollowUp,
  getDaysUntilRelease,
  type PoolRules,
  RELEASE_WARNING_DAYS,
} from '@cuemark/domain';
import pluralize from 'pluralize';
import { getClientActivity, groupFollowUpsByClientId } from '../clients';

export interface ReleaseWarning {
  client: Client;
  dayCount: number;
}

/** The most urgent first. A follow-up that is not synced yet counts. */
export function getReleaseWarnings(
  clients: readonly Client[],
  followUps: readonly FollowUp[],
  rules: PoolRules,
  now: number,
): ReleaseWarning[] {
  const followUpsByClientId = groupFollowUpsByClientId(followUps);
  return clients
    .flatMap((client) => {
      const activity = getClientActivity(client, followUpsByClientId.get(client.id) ?? []);
      const dayCount = getDaysUntilRelease({ ...client, ...activity }, rules, now);
      return dayCount !== null && dayCount <= RELEASE_WARNING_DAYS ? [{ client, dayCount }] : [];
    })
    .sort((left, right) => left.dayCount - right.dayCount);
}

export function formatReleaseWarning({ dayCount }: ReleaseWarning): string {
  return dayCount === 0
    ? 'Due to return to the pool'
    : `Returns to the pool in ${pluralize('day', dayCount, true)}`;
}
