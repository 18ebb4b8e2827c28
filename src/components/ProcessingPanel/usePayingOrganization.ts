import { findPayer, type Note, type Organization } from '@cuemark/domain';
import { readPayers } from '../../billing';
import { useDatabaseReader } from '../../hooks/useDatabaseReader';
import { useEntitlements } from '../../hooks/useEntitlements';
import { useRecords } from '../../hooks/useRecords';
import { useServerTime } from '../../hooks/useServerTime';
import { useWorkspace } from '../../hooks/useWorkspace';

/**
 * `organization` would pay for the private `note` once it is shared; the selected one has precedence.
 * `canUserPay` says that the user's own minutes suffice.
 */
export function usePayingOrganization(
  note: Note,
  requiredMinutes: number,
): { organization: Organization | undefined; canUserPay: boolean } {
  const database = useDatabaseReader();
  const { orgId: selectedOrgId } = useWorkspace();
  const { payers } = useEntitlements();
  const now = useServerTime();
  const requirement = { feature: 'ai', requiredMinutes } as const;
  const candidates = useRecords('organizations').filter(
    ({ id }) =>
      note.orgId === null && findPayer(readPayers(database, id, now), requirement, now)?.orgId === id,
  );
  return {
    organization: candidates.find(({ id }) => id === selectedOrgId) ?? candidates[0],
    canUserPay: findPayer(payers, requirement, now) !== undefined,
  };
}
