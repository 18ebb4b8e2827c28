import {
  AppError,
  canManageMember,
  canManageUnit,
  createCommonError,
  createOrganizationError,
  hasErrorCode,
  type Membership,
  type OrganizationChangeOf,
  roleSchema,
} from '@cuemark/domain';
import type { AccountDeletionHook } from '../hooks';
import type { ServerContext } from '../../data/common/context';
import { getOrganizationIds } from '../../data/common/findRecord';
import { getHandoverReference, type Handover, runHandover } from './handover';
import { revokeInviteCodes, stageNewInviteCode } from './invitations';
import { readOtherAdmin, stageMembershipRemoval } from './members';
import { assertPermitted, type MemberScope } from '../../data/organizations/membership';
import {
  type OrganizationSession,
  readMember,
  readMembersWithRoles,
  readUnits,
  runAsMember,
} from './session';
import { stageOwnerChange } from './settings';

/** Access ends with this commit. Pass the result to `runHandover` afterwards. */
function stageHandover(
  session: OrganizationSession,
  member: Membership,
  options: Partial<Handover> = {},
): Handover {
  const { orgId, userId } = member;
  const handover = {
    orgId,
    memberId: userId,
    actorId: userId,
    successorId: null,
    deletesOrganization: false,
    ...options,
  };
  stageMembershipRemoval(session, member, handover.actorId);
  session.transaction.set(getHandoverReference(session.firestore, handover), handover);
  return handover;
}

export async function removeMember(
  context: ServerContext,
  scope: MemberScope,
  { memberId, successorId }: OrganizationChangeOf<'remove_member'>,
): Promise<void> {
  const handover = await runAsMember(context, scope, 'manager', async (session, actor) => {
    if (successorId === memberId) {
      throw createCommonError('invalid_input', `successorId equals memberId ${memberId}`);
    }
    const [member, units] = await Promise.all([readMember(session, memberId), readUnits(session)]);
    const successor = successorId === null ? actor : await readMember(session, successorId);
    assertPermitted(
      canManageMember(actor, member, units) && canManageUnit(actor, successor.unitId, units),
      actor,
      `remove memberId ${memberId} with successorId ${successorId}`,
    );
    const admin = await readOtherAdmin(session, memberId);
    // The member could otherwise join again with a code that they know.
    await revokeInviteCodes(session);
    stageNewInviteCode(session, scope.orgId);
    stageOwnerChange(session, member, admin);
    return stageHandover(session, member, { actorId: actor.userId, successorId });
  });
  await runHandover(context, handover);
}

export async function leaveOrganization(context: ServerContext, scope: MemberScope): Promise<void> {
  const handover = await runAsMember(context, scope, 'member', async (session, actor) => {
    stageOwnerChange(session, actor, await readOtherAdmin(session, actor.userId));
    return stageHandover(session, actor);
  });
  await runHandover(context, handover);
}

/** Only for an admin who is the sole member, and so can have no successor. */
export async function deleteOrganization(context: ServerContext, scope: MemberScope): Promise<void> {
  const handover = await runAsMember(context, scope, 'admin', async (session, actor) => {
    const memberCount = (await readMembersWithRoles(session, roleSchema.options)).length;
    if (memberCount > 1) {
      throw createOrganizationError(
        'organization_not_empty',
        `orgId ${scope.orgId} has memberCount ${memberCount}`,
      );
    }
    await revokeInviteCodes(session);
    return stageHandover(session, actor, { deletesOrganization: true });
  });
  await runHandover(context, handover);
}

/** Names the organisation, because the user is not looking at it. */
async function assertHasOtherAdmin(session: OrganizationSession, { userId }: Membership): Promise<void> {
  try {
    await readOtherAdmin(session, userId);
  } catch (error) {
    if (!hasErrorCode(error, 'last_admin')) throw error;
    throw new AppError(
      'last_admin',
      `userId ${userId} cannot be deleted as the last admin of orgId ${session.organization.id}`,
      `You're the last admin of ${session.organization.name}. Make someone else an admin, or delete the organisation, first.`,
      { cause: error },
    );
  }
}

/** Checks every organisation before it leaves the first, so that a refusal changes nothing. */
export function createAccountDeletionHook(context: ServerContext): AccountDeletionHook {
  return async (userId) => {
    const scopes = (await getOrganizationIds(context.firestore, userId)).map((orgId) => ({ orgId, userId }));
    for (const scope of scopes) await runAsMember(context, scope, 'member', assertHasOtherAdmin);
    for (const scope of scopes) await leaveOrganization(context, scope);
  };
}
