import { randomInt } from 'node:crypto';
import {
  getInvitationPath,
  invitationSchema,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
} from '@cuemark/domain';
import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import type { OrganizationSession } from './session';

/** Maps a valid code to its organisation. Only the server reads it. */
export function getInviteCodeReference(firestore: Firestore, inviteCode: string): DocumentReference {
  return firestore.collection('inviteCodes').doc(inviteCode);
}

export function stageNewInviteCode(firestore: Firestore, transaction: Transaction, orgId: string): void {
  const inviteCode = Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  ).join('');
  // `create` fails on a collision, so a code never changes its organisation.
  transaction.create(getInviteCodeReference(firestore, inviteCode), { orgId });
  transaction.set(firestore.doc(getInvitationPath(orgId)), { inviteCode });
}

/** Reads, then writes. */
export async function revokeInviteCode({
  firestore,
  transaction,
  organization,
}: OrganizationSession): Promise<void> {
  const invitation = await transaction.get(firestore.doc(getInvitationPath(organization.id)));
  transaction.delete(getInviteCodeReference(firestore, invitationSchema.parse(invitation.data()).inviteCode));
}

/** Reads, then writes. */
export async function rotateInviteCode(session: OrganizationSession): Promise<void> {
  await revokeInviteCode(session);
  stageNewInviteCode(session.firestore, session.transaction, session.organization.id);
}
