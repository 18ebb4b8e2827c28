import { randomInt } from 'node:crypto';
import {
  canManageUnit,
  getInvitationPath,
  getRootUnitId,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  type Membership,
} from '@cuemark/domain';
import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import type { ServerContext } from '../../data/common/context';
import { assertPermitted } from '../../data/organizations/membership';
import { getUnit } from './members';
import { type OrganizationSession, readUnits, runAsMember } from './session';

const INVITE_CODES = 'inviteCodes';

/** Maps a valid code to its organisation and unit. Only the server reads it. */
export function getInviteCodeReference(firestore: Firestore, inviteCode: string): DocumentReference {
  return firestore.collection(INVITE_CODES).doc(inviteCode);
}

/** A code of release 1.0 has no `unitId`. */
export function getInvitedUnitId(code: DocumentSnapshot): string {
  return String(code.get('unitId') ?? getRootUnitId(String(code.get('orgId'))));
}

export function stageNewInviteCode(
  { firestore, transaction }: Pick<OrganizationSession, 'firestore' | 'transaction'>,
  orgId: string,
  unitId = getRootUnitId(orgId),
): string {
  const inviteCode = Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  ).join('');
  // `create` fails on a collision, so a code never changes its organisation.
  transaction.create(getInviteCodeReference(firestore, inviteCode), { orgId, unitId });
  if (unitId === getRootUnitId(orgId))
    transaction.set(firestore.doc(getInvitationPath(orgId)), { inviteCode });
  return inviteCode;
}

/** Without a `unitId`, those of every unit. */
async function readInviteCodes(
  { firestore, transaction, organization }: OrganizationSession,
  unitId?: string,
) {
  const { docs } = await transaction.get(
    firestore.collection(INVITE_CODES).where('orgId', '==', organization.id),
  );
  return docs.filter((code) => unitId === undefined || getInvitedUnitId(code) === unitId);
}

/** Reads, then writes. Without a `unitId`, revokes the code of every unit. */
export async function revokeInviteCodes(session: OrganizationSession, unitId?: string): Promise<void> {
  for (const { ref } of await readInviteCodes(session, unitId)) session.transaction.delete(ref);
}

async function assertCanInvite(
  session: OrganizationSession,
  actor: Membership,
  unitId: string,
): Promise<void> {
  const units = await readUnits(session);
  assertPermitted(
    canManageUnit(actor, getUnit(units, unitId).id, units),
    actor,
    `invite to unitId ${unitId}`,
  );
}

/** Every manager can replace the root unit's code, because release 1.0 shows it to all of them. */
export async function rotateInviteCode(
  session: OrganizationSession,
  actor: Membership,
  unitId = getRootUnitId(actor.orgId),
): Promise<void> {
  if (unitId !== getRootUnitId(actor.orgId)) await assertCanInvite(session, actor, unitId);
  await revokeInviteCodes(session, unitId);
  stageNewInviteCode(session, actor.orgId, unitId);
}

export function getInviteCode(
  context: ServerContext,
  userId: string,
  { orgId, unitId }: { orgId: string; unitId: string },
): Promise<{ inviteCode: string }> {
  return runAsMember(context, { orgId, userId }, 'manager', async (session, actor) => {
    await assertCanInvite(session, actor, unitId);
    const [code] = await readInviteCodes(session, unitId);
    return { inviteCode: code?.id ?? stageNewInviteCode(session, orgId, unitId) };
  });
}
