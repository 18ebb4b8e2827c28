import { getMembershipId } from '@cuemark/domain';
import { getMemberName } from '../organizations';
import { useObservable } from './useObservable';
import { useRecord } from './useRecords';
import { useServices } from './useServices';

/** The name of another member of the organisation. Null for the current user and in the private workspace. */
export function useMemberName(orgId: string | null, userId: string | null): string | null {
  const { database, sync } = useServices();
  const membershipId = orgId && userId && userId !== database.ownerId ? getMembershipId(orgId, userId) : null;
  const membership = useRecord('memberships', membershipId);
  const isMissing = orgId !== null && membershipId !== null && !membership;
  const isFormerMember = useObservable(sync.store, () => isMissing && sync.hasAllMemberships(orgId));
  if (!membershipId) return null;
  if (membership) return getMemberName(membership);
  return isFormerMember ? 'Former member' : 'Team member';
}
