import {
  createCommonError,
  getOrganizationPath,
  hasMinimumRole,
  type Membership,
  membershipSchema,
  type Role,
} from '@cuemark/domain';
import type { CollectionReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { parseRecord, readDocument } from '../common/records';

export interface MemberScope {
  orgId: string;
  userId: string;
}

export function getOrganizationCollection(
  firestore: Firestore,
  orgId: string,
  name: string,
): CollectionReference {
  return firestore.collection(`${getOrganizationPath(orgId)}/${name}`);
}

export function assertPermitted(
  isPermitted: boolean,
  { userId }: { userId: string },
  action: string,
): asserts isPermitted {
  if (!isPermitted) throw createCommonError('permission_denied', `userId ${userId} cannot ${action}`);
}

/** Throws `permission_denied` unless the user is a member with at least `minimumRole`. */
export async function requireMembership(
  firestore: Firestore,
  scope: MemberScope,
  minimumRole: Role = 'member',
  transaction?: Transaction,
): Promise<Membership> {
  const reference = getOrganizationCollection(firestore, scope.orgId, 'memberships').doc(scope.userId);
  const membership = parseRecord(membershipSchema, await readDocument(reference, transaction));
  assertPermitted(
    membership !== null && hasMinimumRole(membership, minimumRole),
    scope,
    `act with role ${minimumRole} in orgId ${scope.orgId}`,
  );
  return membership;
}
