import {
  canManageMember,
  createCommonError,
  createOrganizationError,
  getMembershipId,
  getPrivateScope,
  getProfileNameHash,
  getUnitPath,
  getUserPath,
  isDisplayNameOutdated,
  type Membership,
  type OrganizationLink,
  type OrgUnit,
  profileSchema,
} from '@cuemark/domain';
import type { Firestore } from 'firebase-admin/firestore';
import type { ServerContext } from '../../data/common/context';
import {
  addSyncStamp,
  createTombstone,
  getScopeCollection,
  parseRecord,
  readPages,
} from '../../data/common/records';
import { readClients, readSupervisors, stageAccessChanges } from './assignments';
import {
  assertPermitted,
  getOrganizationCollection,
  type MemberScope,
} from '../../data/organizations/membership';
import {
  type OrganizationSession,
  readMember,
  readMembersWithRoles,
  readUnits,
  runAsMember,
  runAsServer,
} from './session';
import { stageOwnerChange } from './settings';

type Writer = Pick<OrganizationSession, 'firestore' | 'transaction'>;

export function getMemberReferences(firestore: Firestore, { orgId, userId }: MemberScope) {
  return {
    membership: getOrganizationCollection(firestore, orgId, 'memberships').doc(userId),
    link: getScopeCollection(firestore, getPrivateScope(userId), 'organizationLinks').doc(orgId),
  };
}

/** Also writes the link, which makes the member's devices download their clients again. */
export function stageMembership({ firestore, transaction }: Writer, member: Omit<Membership, 'id'>): void {
  const { orgId, userId, unitId, role } = member;
  const { membership, link } = getMemberReferences(firestore, member);
  transaction.set(membership, addSyncStamp({ ...member, id: getMembershipId(orgId, userId) }));
  transaction.set(link, addSyncStamp({ id: orgId, unitId, role } satisfies OrganizationLink));
}

export function stageMembershipRemoval(
  { firestore, transaction }: Writer,
  member: Membership,
  actorId: string,
): void {
  const { membership, link } = getMemberReferences(firestore, member);
  transaction.set(membership, createTombstone(member));
  transaction.set(link, {
    ...createTombstone({ id: member.orgId }),
    isRemovedByManager: actorId !== member.userId,
  });
}

export function getUnit(units: readonly OrgUnit[], unitId: string): OrgUnit {
  const unit = units.find(({ id }) => id === unitId);
  if (!unit) throw createCommonError('not_found', `unitId ${unitId} does not exist`);
  return unit;
}

/** An admin other than `userId`. Throws `last_admin`. */
export async function readOtherAdmin(session: OrganizationSession, userId: string): Promise<Membership> {
  const admin = (await readMembersWithRoles(session, ['admin'])).find((member) => member.userId !== userId);
  if (!admin) {
    throw createOrganizationError(
      'last_admin',
      `userId ${userId} is the last admin of orgId ${session.organization.id}`,
    );
  }
  return admin;
}

export async function refreshUnitPaths(
  context: ServerContext,
  { orgId, userId }: MemberScope,
): Promise<void> {
  const query = getOrganizationCollection(context.firestore, orgId, 'clients').where(
    'assigneeId',
    '==',
    userId,
  );
  for await (const page of readPages(query.select())) {
    await runAsServer(context, orgId, async (session) => {
      const [member, units, supervisors, clients] = await Promise.all([
        readMember(session, userId),
        readUnits(session),
        readSupervisors(session),
        readClients(
          session,
          page.map(({ id }) => id),
        ),
      ]);
      const unitPath = getUnitPath(units, member.unitId);
      for (const client of clients) {
        if (client.assigneeId !== userId || client.unitPath.at(-1) === member.unitId) continue;
        session.transaction.update(
          session.getCollection('clients').doc(client.id),
          addSyncStamp({ unitPath }),
        );
        stageAccessChanges(session, client, { ...client, unitPath }, supervisors);
      }
    });
  }
}

/** The member's clients follow them to the unit. The daily job completes an interrupted call. */
export async function updateMember(
  context: ServerContext,
  scope: MemberScope,
  memberId: string,
  changes: Partial<Pick<Membership, 'role' | 'unitId'>>,
): Promise<void> {
  await runAsMember(context, scope, 'manager', async (session, actor) => {
    const [member, units] = await Promise.all([readMember(session, memberId), readUnits(session)]);
    const updatedMember = { ...member, ...changes };
    const { role } = updatedMember;
    const unit = getUnit(units, updatedMember.unitId);
    assertPermitted(
      canManageMember(actor, member, units) && canManageMember(actor, updatedMember, units),
      actor,
      `give memberId ${memberId} role ${role} in unitId ${unit.id}`,
    );
    if (member.role === 'admin' && role !== 'admin')
      stageOwnerChange(session, member, await readOtherAdmin(session, memberId));
    if (member.role !== role || member.unitId !== unit.id) stageMembership(session, updatedMember);
    session.restrictedUserIds.add(memberId);
  });
  await refreshUnitPaths(context, { orgId: scope.orgId, userId: memberId });
}

async function readProfileName({ firestore, transaction }: Writer, userId: string): Promise<string> {
  return (
    parseRecord(profileSchema, await transaction.get(firestore.doc(getUserPath(userId))))?.displayName ?? ''
  );
}

/** Reads, then writes. The member's device copies `displayName` to a profile that has none. */
export async function addMember(writer: Writer, member: Omit<Membership, 'id'>): Promise<void> {
  const profileName = (await readProfileName(writer, member.userId)) || member.displayName;
  stageMembership(writer, { ...member, profileNameHash: getProfileNameHash(member.userId, profileName) });
}

export async function refreshDisplayName(session: OrganizationSession, actor: Membership): Promise<void> {
  const displayName = await readProfileName(session, actor.userId);
  if (!isDisplayNameOutdated(actor, displayName)) return;
  session.transaction.update(
    getMemberReferences(session.firestore, actor).membership,
    addSyncStamp({ displayName, profileNameHash: getProfileNameHash(actor.userId, displayName) }),
  );
}
