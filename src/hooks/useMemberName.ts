import { getMembershipId } from '@cuemark/domain';
import { useRecord } from './useRecords';
import { useServices } from './useServices';

/** The name of another member of the organisation. Null for the current user and in the private workspace. */
export function useMemberName(orgId: string | null, userId: string | null): string | null {
  const { ownerId } = useServices().database;
  const membershipId = orgId && userId && userId !== ownerId ? getMembershipId(orgId, userId) : null;
  const membership = useRecord('memberships', membershipId);
  if (!membershipId) return null;
  return membership ? membership.displayName || membership.email : 'Former member';
}
