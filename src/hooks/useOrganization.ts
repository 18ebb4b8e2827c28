import {
  type Actor,
  canManageUnit,
  groupBy,
  type Membership,
  type Organization,
  type OrgUnit,
} from '@cuemark/domain';
import { useMemo } from 'react';
import { sortMembers, sortUnitTree } from '../organizations';
import { useRecord, useRecordsBy } from './useRecords';
import { useServices } from './useServices';

/** An organisation as the current user sees it. */
export interface OrganizationView {
  organization: Organization;
  actor: Actor;
  /** In tree order. */
  units: OrgUnit[];
  /** The members of the actor's subtree, by name. Empty for the role `member`. */
  managedMembers: Membership[];
}

/** Null in the private workspace, and when the user is not a member. */
export function useOrganization(orgId: string | null): OrganizationView | null {
  const { ownerId: userId } = useServices().database;
  const organization = useRecord('organizations', orgId);
  const link = useRecord('organizationLinks', orgId);
  const units = useRecordsBy('units', 'orgId', orgId ?? '');
  const members = useRecordsBy('memberships', 'orgId', orgId ?? '');
  return useMemo(() => {
    if (!organization || !link) return null;
    const actor = { userId, role: link.role, unitId: link.unitId };
    const managedMembers = sortMembers(members.filter(({ unitId }) => canManageUnit(actor, unitId, units)));
    return { organization, actor, units: sortUnitTree(units), managedMembers };
  }, [userId, organization, link, units, members]);
}

/** Returns a function that counts the clients of the user or of a member whom they manage. */
export function useClientCounter(orgId: string): (userId: string) => number {
  const clients = useRecordsBy('clients', 'orgId', orgId);
  const clientsByAssigneeId = useMemo(() => groupBy(clients, ({ assigneeId }) => assigneeId), [clients]);
  return (userId) => clientsByAssigneeId.get(userId)?.length ?? 0;
}
