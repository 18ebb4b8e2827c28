import {
  AppError,
  type AssignClientsInput,
  canManageUnit,
  canReadClient,
  type Client,
  createCommonError,
  createOrganizationError,
  getIdlePeriodStart,
  hasMinimumRole,
  type Membership,
} from '@cuemark/domain';
import type { ServerContext } from '../../data/common/context';
import {
  type Assignee,
  readAssignee,
  readClients,
  readHistory,
  readSupervisors,
  stageReassignment,
} from './assignments';
import { assertPermitted } from '../../data/organizations/membership';
import { findMember, type OrganizationSession, readMember, readUnits, runAsMember } from './session';

function assertCapacity({ userId, remainingCapacity }: Assignee, clientCount: number): void {
  if (clientCount <= remainingCapacity) return;
  throw createOrganizationError(
    'claim_limit_reached',
    `clientCount ${clientCount} exceeds remainingCapacity ${remainingCapacity} of userId ${userId}`,
  );
}

async function readIdlePeriodStart(
  session: OrganizationSession,
  client: Client,
  assigneeId: string | null,
): Promise<number> {
  if (assigneeId === null || !client.inPool) return session.now;
  return getIdlePeriodStart(
    await readHistory(session, client.id),
    assigneeId,
    session.organization,
    session.now,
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
    const reassignedAt = await readIdlePeriodStart(session, client, userId);
    // No device replicates the pool, so no supervisor loses access.
    stageReassignment(session, client, {
      assignee,
      supervisors: [],
      kind: 'claimed',
      actorId: userId,
      reassignedAt,
    });
    return null;
  });
}

async function readManagedAssignee(session: OrganizationSession, actor: Membership, assigneeId: string) {
  const [member, units] = await Promise.all([readMember(session, assigneeId), readUnits(session)]);
  assertPermitted(canManageUnit(actor, member.unitId, units), actor, `assign to assigneeId ${assigneeId}`);
  return readAssignee(session, member, units);
}

/** Names the client only to a caller who can read it. */
async function createStaleSelectionError(
  session: OrganizationSession,
  actor: Membership,
  client: Client,
): Promise<AppError> {
  const { id, assigneeId, inPool } = client;
  const holder =
    assigneeId !== null && hasMinimumRole(actor, 'manager') ? await findMember(session, assigneeId) : null;
  const clientName = canReadClient(actor, client) ? client.name : 'One of these clients';
  const destination = inPool ? 'the pool' : (holder?.displayName ?? 'a teammate');
  return new AppError(
    'selection_stale',
    `clientId ${id} has the unexpected assigneeId ${assigneeId}`,
    `${clientName} has just gone to ${destination}. Check your selection and try again.`,
  );
}

/** Skips clients that were deleted or already have that assignee, so a repeated call changes nothing. */
export function assignClients(
  context: ServerContext,
  userId: string,
  { orgId, clientIds, assigneeId, expectedAssigneeIds }: AssignClientsInput,
): Promise<null> {
  return runAsMember(context, { orgId, userId }, 'member', async (session, actor) => {
    const assignee = assigneeId === null ? null : await readManagedAssignee(session, actor, assigneeId);
    const [clients, supervisors] = await Promise.all([
      readClients(session, clientIds),
      readSupervisors(session),
    ]);
    const changedClients = clients.filter((client) => client.assigneeId !== assigneeId);
    const staleClient =
      expectedAssigneeIds &&
      changedClients.find((client) => client.assigneeId !== expectedAssigneeIds[client.id]);
    if (staleClient) throw await createStaleSelectionError(session, actor, staleClient);
    for (const client of clients) {
      assertPermitted(canReadClient(actor, client), actor, `reassign clientId ${client.id}`);
    }
    if (assignee) assertCapacity(assignee, changedClients.length);
    const kind = assignee ? 'assigned' : 'released';
    const startTimes = await Promise.all(
      changedClients.map((client) => readIdlePeriodStart(session, client, assigneeId)),
    );
    changedClients.forEach((client, index) =>
      stageReassignment(session, client, {
        assignee,
        supervisors,
        kind,
        actorId: userId,
        reassignedAt: startTimes[index],
      }),
    );
    return null;
  });
}
