import {
  canDeleteUnit,
  canManageMember,
  canManageUnit,
  createOrganizationError,
  foldText,
  MAX_UNIT_COUNT,
  MAX_UNIT_DEPTH,
  type Membership,
  membershipSchema,
  type OrganizationChangeOf,
  type OrgUnit,
} from '@cuemark/domain';
import type { ServerContext } from '../../data/common/context';
import { addSyncStamp, createTombstone, parseRecords } from '../../data/common/records';
import { revokeInviteCodes } from './invitations';
import { getUnit, updateMember } from './members';
import { assertPermitted, type MemberScope } from '../../data/organizations/membership';
import { type OrganizationSession, readUnits, runAsMember } from './session';

function stageUnit(session: OrganizationSession, unit: OrgUnit, units: readonly OrgUnit[]): void {
  const siblings = units.filter(({ id, parentId }) => parentId === unit.parentId && id !== unit.id);
  if (siblings.some(({ name }) => foldText(name) === foldText(unit.name))) {
    throw createOrganizationError(
      'unit_name_taken',
      `parentId ${unit.parentId} already has a unit with this name`,
    );
  }
  session.transaction.set(session.getCollection('units').doc(unit.id), addSyncStamp(unit));
}

/** Idempotent: an existing `unitId` is left unchanged. */
export async function addUnit(
  session: OrganizationSession,
  actor: Membership,
  { unitId, parentId, name }: OrganizationChangeOf<'add_unit'>,
): Promise<void> {
  const units = await readUnits(session);
  const depth = getUnit(units, parentId).depth + 1;
  assertPermitted(canManageUnit(actor, parentId, units), actor, `add a unit to parentId ${parentId}`);
  if (units.some(({ id }) => id === unitId)) return;
  if (depth > MAX_UNIT_DEPTH) {
    throw createOrganizationError('unit_too_deep', `depth ${depth} exceeds MAX_UNIT_DEPTH ${MAX_UNIT_DEPTH}`);
  }
  if (units.length >= MAX_UNIT_COUNT) {
    throw createOrganizationError('unit_limit_reached', `orgId ${actor.orgId} has ${units.length} units`);
  }
  stageUnit(session, { id: unitId, orgId: actor.orgId, parentId, name, depth }, units);
}

export async function renameUnit(
  session: OrganizationSession,
  actor: Membership,
  { unitId, name }: OrganizationChangeOf<'rename_unit'>,
): Promise<void> {
  const units = await readUnits(session);
  assertPermitted(canManageUnit(actor, unitId, units), actor, `rename unitId ${unitId}`);
  stageUnit(session, { ...getUnit(units, unitId), name }, units);
}

/** Throws unless `actor` may delete the unit and move all of its members. */
async function readMembersToMove(session: OrganizationSession, actor: Membership, unitId: string) {
  const units = await readUnits(session);
  const query = session.getCollection('memberships').where('unitId', '==', unitId);
  const members = parseRecords(membershipSchema, await session.transaction.get(query));
  assertPermitted(
    canDeleteUnit(actor, getUnit(units, unitId), units) &&
      members.every((member) => canManageMember(actor, member, units)),
    actor,
    `delete unitId ${unitId}`,
  );
  if (units.some(({ parentId }) => parentId === unitId)) {
    throw createOrganizationError('unit_has_children', `unitId ${unitId} has child units`);
  }
  return members;
}

export async function deleteUnit(
  context: ServerContext,
  scope: MemberScope,
  { unitId, targetUnitId }: OrganizationChangeOf<'delete_unit'>,
): Promise<void> {
  const members = await runAsMember(context, scope, 'manager', (session, actor) =>
    readMembersToMove(session, actor, unitId),
  );
  for (const { userId } of members) await updateMember(context, scope, userId, { unitId: targetUnitId });
  await runAsMember(context, scope, 'manager', async (session, actor) => {
    const memberCount = (await readMembersToMove(session, actor, unitId)).length;
    if (memberCount > 0) {
      throw createOrganizationError('unit_has_members', `unitId ${unitId} has memberCount ${memberCount}`);
    }
    await revokeInviteCodes(session, unitId);
    session.transaction.set(session.getCollection('units').doc(unitId), createTombstone({ id: unitId }));
  });
}
