import { getMembershipId, type Note } from '@cuemark/domain';
import { FORMER_MEMBER_NAME, getMemberName } from '../organizations';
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
  return isFormerMember ? FORMER_MEMBER_NAME : 'Team member';
}

/** Null for a note that the user wrote. The owner of a handed-over note is not its author. */
export function useNoteAuthorName({ orgId, ownerId, isHandedOver }: Note): string | null {
  const ownerName = useMemberName(orgId, ownerId);
  return isHandedOver ? FORMER_MEMBER_NAME : ownerName;
}
