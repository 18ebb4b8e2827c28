import { findPayer, type Note, type Organization } from '@cuemark/domain';
import { readPayers } from '../billing';
import { getPrepaidMinutes, LIVE_SESSIONS } from '../processing';
import { useDatabaseReader } from './useDatabaseReader';
import { useEntitlements } from './useEntitlements';
import { useLocalRow, useRecords } from './useRecords';
import { useServerTime } from './useServerTime';
import { useWorkspace } from './useWorkspace';

/**
 * `organization` would pay for the private `note` once it is shared; the selected one has precedence.
 * `canUserPay` says that the user's own minutes suffice.
 */
export function usePayingOrganization(
  note: Pick<Note, 'id' | 'orgId'>,
  requiredMinutes: number,
): { organization: Organization | undefined; canUserPay: boolean } {
  const database = useDatabaseReader();
  const { orgId: selectedOrgId } = useWorkspace();
  const { payers } = useEntitlements();
  const now = useServerTime();
  const requirement = { feature: 'ai', requiredMinutes } as const;
  const liveSession = useLocalRow(LIVE_SESSIONS, note.id);
  const candidates = useRecords('organizations').filter(({ id }) => {
    if (note.orgId !== null) return false;
    const prepaidMinutes = getPrepaidMinutes(liveSession, id) - getPrepaidMinutes(liveSession, null);
    const remainder = { ...requirement, requiredMinutes: requiredMinutes - prepaidMinutes };
    return findPayer(readPayers(database, id, now), remainder, now)?.orgId === id;
  });
  return {
    organization: candidates.find(({ id }) => id === selectedOrgId) ?? candidates[0],
    canUserPay: findPayer(payers, requirement, now) !== undefined,
  };
}
