import type { ClientAssignment } from '../clients';
import { type Membership, type OrgUnit, type Role, roleSchema } from './organization';
import { isInSubtree } from './units';

export type Actor = Pick<Membership, 'userId' | 'role' | 'unitId'>;

export const ROLE_LABELS: Record<Role, string> = { member: 'Member', manager: 'Manager', admin: 'Admin' };

export function hasMinimumRole({ role }: { role: Role | null }, minimumRole: Role): boolean {
  return role !== null && roleSchema.options.indexOf(role) >= roleSchema.options.indexOf(minimumRole);
}

/** An admin manages every unit; a manager their own unit and those below it. */
export function canManageUnit(actor: Actor, unitId: string, units: readonly OrgUnit[]): boolean {
  return actor.role === 'admin' || (actor.role === 'manager' && isInSubtree(units, unitId, actor.unitId));
}

/** Excludes the root, and a manager's own unit. */
export function canDeleteUnit(actor: Actor, { parentId }: OrgUnit, units: readonly OrgUnit[]): boolean {
  return parentId !== null && canManageUnit(actor, parentId, units);
}

/** Whether `actor` may change or remove a member with this role and unit, or give them to a member. */
export function canManageMember(
  actor: Actor,
  { role, unitId }: Pick<Membership, 'role' | 'unitId'>,
  units: readonly OrgUnit[],
): boolean {
  return hasMinimumRole(actor, role) && canManageUnit(actor, unitId, units);
}

/** Pool rules apply to every unit, so a manager needs the whole tree. */
export function canEditPoolRules(actor: Actor, units: readonly OrgUnit[]): boolean {
  return units.some(({ id, parentId }) => parentId === null && canManageUnit(actor, id, units));
}

/** Whether `actor` is the client's assignee or manages the assignee. False for a pooled client. */
export function isResponsibleForClient(actor: Actor, client: ClientAssignment): boolean {
  return (
    client.assigneeId === actor.userId ||
    (actor.role === 'admin' && !client.inPool) ||
    (actor.role === 'manager' && client.unitPath.includes(actor.unitId))
  );
}

/** Equal to `canReadClient` in firestore.rules. */
export function canReadClient(actor: Actor, client: ClientAssignment): boolean {
  return client.inPool || isResponsibleForClient(actor, client);
}
