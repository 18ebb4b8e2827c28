import {
  type AssignClientsInput,
  canManageUnit,
  canReadClient,
  createCommonError,
  createOrganizationError,
  type Membership,
} from '@cuemark/domain';
import type { ServerContext } from '../../data/common/context';
import { type Assignee, readAssignee, readClients, readSupervisors, stageReassignment } from './assignments';
import { assertPermitted } from '../../data/organizations/membership';
import { type OrganizationSession, readMember, readUnits, runAsMember } from './session';

function assertCapacity({ userId, remainingCapacity }: Assignee, clientCount: number): void {
  if (clientCount <= remainingCapacity) return;
  throw createOrganizationError(
    'claim_limit_reached',
    `clientCount ${clientCount} exceeds remainingCapacity ${remainingCapacity} of userId ${userId}`,
  );
}

/** Idempotent for the winner. */
export function claimClient(
  context: ServerContext,
  userId: string,
  { orgId, clientId }: { orgId: string; clientId: string },
): Promise<null> {
  return runAsMember(context, { orgId, userId }, 'member', async (session, actor) => {
    const [client] = await readClients(session, [clientId]);
    if (!client) throw createCommonError('not_found', `clientId ${clientId} does not exist`);
    if (client.assigneeId === userId) return null;
    if (!client.inPool)
      throw createOrganizationError('already_claimed', `clientId ${clientId} is not in the pool`);
    const assignee = await readAssignee(session, actor, await readUnits(session));
    assertCapacity(assignee, 1);
    // No device replicates the pool, so no supervisor loses access.
    stageReassignment(session, client, { assignee, supervisors: [], kind: 'claimed', actorId: userId });
    return null;
  });
}

async function readManagedAssignee(session: OrganizationSession, actor: Membership, assigneeId: string) {
  const [member, units] = await Promise.all([readMember(session, assigneeId), readUnits(session)]);
  assertPermitted(canManageUnit(actor, member.unitId, units), actor, `assign to assigneeId ${assigneeId}`);
  return readAssignee(session, member, units);
}

/** Skips clients that were deleted or already have that assignee, so a repeated call changes nothing. */
export function assignClients(
  context: ServerContext,
  userId: string,
  { orgId, clientIds, assigneeId }: AssignClientsInput,
): Promise<null> {
  return runAsMember(context, { orgId, userId }, 'member', async (session, actor) => {
    const assignee = assigneeId === null ? null : await readManagedAssignee(session, actor, assigneeId);
    const [clients, supervisors] = await Promise.all([
      readClients(session, clientIds),
      readSupervisors(session),
    ]);
    for (const client of clients) {
      assertPermitted(canReadClient(actor, client), actor, `reassign clientId ${client.id}`);
    }
    const changedClients = clients.filter((client) => client.assigneeId !== assigneeId);
    if (assignee) assertCapacity(assignee, changedClients.length);
    const kind = assignee ? 'assigned' : 'released';
    for (const client of changedClients) {
      stageReassignment(session, client, { assignee, supervisors, kind, actorId: userId });
    }
    return null;
  });
}
