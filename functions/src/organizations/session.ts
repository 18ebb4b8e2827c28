import {
  createCommonError,
  createOrganizationError,
  getOrganizationPath,
  type Membership,
  membershipSchema,
  type Organization,
  organizationSchema,
  type OrgUnit,
  orgUnitSchema,
  type Role,
} from '@cuemark/domain';
import type { CollectionReference, Firestore, Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../common/context';
import { parseRecord, parseRecords } from '../common/records';
import { getOrganizationCollection, type MemberScope, requireMembership } from './membership';

/** Simultaneous claims abort each other, and each round of retries may commit only one. */
const MAX_ATTEMPT_COUNT = 10;

/** One transaction on one organisation. Firestore requires every read to precede the first write. */
export interface OrganizationSession {
  firestore: Firestore;
  transaction: Transaction;
  organization: Organization;
  now: number;
  getCollection(name: string): CollectionReference;
}

async function openOrganizationSession(
  { firestore, now }: ServerContext,
  transaction: Transaction,
  orgId: string,
): Promise<OrganizationSession> {
  const snapshot = await transaction.get(firestore.doc(getOrganizationPath(orgId)));
  const organization = parseRecord(organizationSchema, snapshot);
  if (!organization) throw createCommonError('not_found', `orgId ${orgId} does not exist`);
  const getCollection = (name: string) => getOrganizationCollection(firestore, orgId, name);
  return { firestore, transaction, organization, now: now(), getCollection };
}

/** Checks no permission. */
export function runAsServer<Result>(
  context: ServerContext,
  orgId: string,
  run: (session: OrganizationSession) => Promise<Result>,
): Promise<Result> {
  return context.firestore.runTransaction(
    async (transaction) => run(await openOrganizationSession(context, transaction, orgId)),
    { maxAttempts: MAX_ATTEMPT_COUNT },
  );
}

/** The role is read in the transaction, so a removal or demotion cannot interleave with the change. */
export function runAsMember<Result>(
  context: ServerContext,
  scope: MemberScope,
  minimumRole: Role,
  run: (session: OrganizationSession, actor: Membership) => Result | Promise<Result>,
): Promise<Result> {
  return context.firestore.runTransaction(
    async (transaction) => {
      const actor = await requireMembership(context.firestore, scope, minimumRole, transaction);
      return run(await openOrganizationSession(context, transaction, scope.orgId), actor);
    },
    { maxAttempts: MAX_ATTEMPT_COUNT },
  );
}

export async function readUnits(session: OrganizationSession): Promise<OrgUnit[]> {
  return parseRecords(orgUnitSchema, await session.transaction.get(session.getCollection('units')));
}

export async function findMember(session: OrganizationSession, userId: string): Promise<Membership | null> {
  return parseRecord(
    membershipSchema,
    await session.transaction.get(session.getCollection('memberships').doc(userId)),
  );
}

export async function readMember(session: OrganizationSession, userId: string): Promise<Membership> {
  const member = await findMember(session, userId);
  if (!member) {
    throw createOrganizationError(
      'member_not_found',
      `userId ${userId} is not in orgId ${session.organization.id}`,
    );
  }
  return member;
}

export async function readMembersWithRoles(
  session: OrganizationSession,
  roles: Role[],
): Promise<Membership[]> {
  const query = session.getCollection('memberships').where('role', 'in', roles);
  return parseRecords(membershipSchema, await session.transaction.get(query));
}
