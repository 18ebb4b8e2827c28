import {
  createOrganizationError,
  type CreateOrganizationInput,
  DEFAULT_POOL_CLAIM_LIMIT,
  DEFAULT_POOL_RELEASE_DAYS,
  deriveId,
  type Enrollment,
  getOrganizationPath,
  getPrivateScope,
  getRootUnitId,
  type JoinOrganizationInput,
  MAX_MEMBERSHIP_COUNT,
  MINUTE_MS,
  type Organization,
  organizationLinkSchema,
  organizationSchema,
  type OrgUnit,
  toMicroseconds,
} from '@cuemark/domain';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import type { z } from 'zod';
import type { Caller } from '../callable';
import type { ServerContext } from '../../data/common/context';
import { consumeRateLimit } from '../../data/common/rateLimit';
import {
  addSyncStamp,
  getScopeCollection,
  getSyncedAt,
  isLiveRecord,
  parseRecord,
} from '../../data/common/records';
import { getInviteCodeReference, getInvitedUnitId, stageNewInviteCode } from './invitations';
import { addMember, getMemberReferences } from './members';
import {
  assertPermitted,
  getOrganizationCollection,
  type MemberScope,
} from '../../data/organizations/membership';
import { findMember, runAsServer } from './session';

const CREATION_RATE_LIMIT = { name: 'createOrganization', maxCount: 10, windowMs: 15 * MINUTE_MS };
/** Consumed before the lookup, so that concurrent guesses count too. */
const JOIN_RATE_LIMIT = { name: 'joinOrganization', maxCount: 10, windowMs: 15 * MINUTE_MS };

type User = Pick<Caller, 'userId' | 'email'>;

async function readEnrollment({ firestore }: ServerContext, scope: MemberScope): Promise<Enrollment> {
  async function readDocument<Fields extends object>(
    schema: z.ZodType<Fields>,
    reference: DocumentReference,
  ) {
    const snapshot = await reference.get();
    const record = parseRecord(schema, snapshot);
    assertPermitted(record !== null, scope, `read ${reference.path}`);
    return { ...record, syncedAt: toMicroseconds(getSyncedAt(snapshot)) };
  }
  const [organization, link] = await Promise.all([
    readDocument(organizationSchema, firestore.doc(getOrganizationPath(scope.orgId))),
    readDocument(organizationLinkSchema, getMemberReferences(firestore, scope).link),
  ]);
  return { orgId: scope.orgId, organization, link };
}

/** Each organisation has a free storage quota, so the number that one account keeps alive is bounded. */
async function assertMembershipAvailable(
  { firestore }: ServerContext,
  transaction: Transaction,
  userId: string,
) {
  const links = await transaction.get(
    getScopeCollection(firestore, getPrivateScope(userId), 'organizationLinks'),
  );
  const membershipCount = links.docs.filter(isLiveRecord).length;
  if (membershipCount >= MAX_MEMBERSHIP_COUNT)
    throw createOrganizationError(
      'membership_limit_reached',
      `userId ${userId} has membershipCount ${membershipCount}`,
    );
}

export async function createOrganization(
  context: ServerContext,
  { userId, email }: User,
  { requestId, displayName, ...settings }: CreateOrganizationInput,
): Promise<Enrollment> {
  const { firestore } = context;
  await consumeRateLimit(context, CREATION_RATE_LIMIT, userId);
  const orgId = deriveId('organization', userId, requestId);
  const organization: Organization = {
    ...settings,
    id: orgId,
    ownerId: userId,
    poolReleaseDays: DEFAULT_POOL_RELEASE_DAYS,
    poolClaimLimit: DEFAULT_POOL_CLAIM_LIMIT,
    keepWonClients: false,
    vocabulary: [],
    stages: [],
    createdAt: context.now(),
  };
  const rootUnit: OrgUnit = {
    id: getRootUnitId(orgId),
    orgId,
    parentId: null,
    name: settings.name,
    depth: 1,
  };

  await firestore.runTransaction(async (transaction) => {
    const reference = firestore.doc(getOrganizationPath(orgId));
    if ((await transaction.get(reference)).exists) return;
    await assertMembershipAvailable(context, transaction, userId);
    await addMember(
      { firestore, transaction },
      { userId, orgId, unitId: rootUnit.id, role: 'admin', displayName, email },
    );
    transaction.create(reference, addSyncStamp(organization));
    transaction.create(
      getOrganizationCollection(firestore, orgId, 'units').doc(rootUnit.id),
      addSyncStamp(rootUnit),
    );
    stageNewInviteCode({ firestore, transaction }, orgId);
  });
  return readEnrollment(context, { orgId, userId });
}

/** A new member starts in the code's unit. An existing member keeps their role and unit. */
export async function joinOrganization(
  context: ServerContext,
  { userId, email }: User,
  { inviteCode, displayName }: JoinOrganizationInput,
): Promise<Enrollment> {
  await consumeRateLimit(context, JOIN_RATE_LIMIT, userId);
  const refusal = createOrganizationError(
    'invite_code_unknown',
    `userId ${userId} sent an unknown inviteCode`,
  );
  const codeReference = getInviteCodeReference(context.firestore, inviteCode);
  const orgId: unknown = (await codeReference.get()).get('orgId');
  if (typeof orgId !== 'string') throw refusal;

  await runAsServer(context, orgId, async (session) => {
    const code = await session.transaction.get(codeReference);
    if (!code.exists) throw refusal;
    if (!(await findMember(session, userId))) {
      await assertMembershipAvailable(context, session.transaction, userId);
      await addMember(session, {
        userId,
        orgId,
        unitId: getInvitedUnitId(code),
        role: 'member',
        displayName,
        email,
      });
    }
  });
  return readEnrollment(context, { orgId, userId });
}
