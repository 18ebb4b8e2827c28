import { type Client, type ClientStatus, deduplicateNames, groupBy } from '@cuemark/domain';

const MAX_SUGGESTION_COUNT = 6;
const MAX_SUGGESTION_LENGTH = 30;
const STARTER_REASONS: Partial<Record<ClientStatus, string[]>> = {
  won: ['Best fit', 'Price', 'Service', 'Referral'],
  lost: ['Price', 'Chose a competitor', 'Timing', 'No reply'],
};

/** The workspace's most used reasons for `status`, then common ones. */
export function suggestCloseReasons(clients: readonly Client[], status: ClientStatus): string[] {
  const starterReasons = STARTER_REASONS[status];
  if (!starterReasons) return [];
  const closedClients = clients.filter((client) => client.status === status);
  const usedReasons = [...groupBy(closedClients, ({ closeReason }) => closeReason)]
    .sort(([, left], [, right]) => right.length - left.length)
    .flatMap(([reason]) => (reason && reason.length <= MAX_SUGGESTION_LENGTH ? reason : []));
  return deduplicateNames([...usedReasons, ...starterReasons]).slice(0, MAX_SUGGESTION_COUNT);
}
