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
import type { ServerContext } from '../../data/common/context';
import { parseRecord, parseRecords } from '../../data/common/records';
import { ANSWER_CHECKS, runAnswerCheck } from './answerChecks';
import {
  getOrganizationCollection,
  type MemberScope,
  requireMembership,
} from '../../data/organizations/membership';

/** Simultaneous claims abort each other, and each round of retries may commit only one. */
const MAX_ATTEMPT_COUNT = 10;

/** One transaction on one organisation. Firestore requires every read to precede the first write. */
export interface OrganizationSession {
  firestore: Firestore;
  transaction: Transaction;
  organization: Organization;
  now: number;
  /** Users who can read less after the commit. Their stored Assistant answers are then checked. */
  restrictedUserIds: Set<string>;
  getCollection(name: string): CollectionReference;
}

async function runSession<Actor, Result>(
  { firestore, now }: ServerContext,
  orgId: string,
  readActor: (transaction: Transaction) => Promise<Actor>,
  runOperation: (session: OrganizationSession, actor: Actor) => Result | Promise<Result>,
): Promise<Result> {
  const checkReference = firestore.collection(ANSWER_CHECKS).doc();
  const getCollection = (name: string) => getOrganizationCollection(firestore, orgId, name);
  const { result, answerCheck } = await firestore.runTransaction(
    async (transaction) => {
      const actor = await readActor(transaction);
      const snapshot = await transaction.get(firestore.doc(getOrganizationPath(orgId)));
      const organization = parseRecord(organizationSchema, snapshot);
      if (!organization) throw createCommonError('not_found', `orgId ${orgId} does not exist`);
      const restrictedUserIds = new Set<string>();
      const result = await runOperation(
        { firestore, transaction, organization, now: now(), restrictedUserIds, getCollection },
        actor,
      );
      const answerCheck = restrictedUserIds.size > 0 ? { orgId, userIds: [...restrictedUserIds] } : null;
      if (answerCheck) transaction.set(checkReference, answerCheck);
      return { result, answerCheck };
    },
    { maxAttempts: MAX_ATTEMPT_COUNT },
  );
  if (answerCheck) await runAnswerCheck(checkReference, answerCheck);
  return result;
}

/** Checks no permission. */
export function runAsServer<Result>(
  context: ServerContext,
  orgId: string,
  runOperation: (session: OrganizationSession) => Promise<Result>,
): Promise<Result> {
  return runSession(context, orgId, async () => null, runOperation);
}

/** The role is read in the transaction, so a removal or demotion cannot interleave with the change. */
export function runAsMember<Result>(
  context: ServerContext,
  scope: MemberScope,
  minimumRole: Role,
  runOperation: (session: OrganizationSession, actor: Membership) => Result | Promise<Result>,
): Promise<Result> {
  const readActor = (transaction: Transaction) =>
    requireMembership(context.firestore, scope, minimumRole, transaction);
  return runSession(context, scope.orgId, readActor, runOperation);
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
