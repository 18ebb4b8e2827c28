import { z } from 'zod';
import { getOrganizationPath } from '../common';

export const INVITE_CODE_LENGTH = 8;
/** Without 0, O, 1 and I, which are easily confused. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

/** Accepts a code in any case, with spaces or dashes, or a pasted text that contains the invitation link. */
export const inviteCodeInputSchema = z
  .string()
  .max(1000, `Enter the ${INVITE_CODE_LENGTH}-character code.`)
  .transform((text) =>
    (/\/join\/(\w+)/.exec(text)?.[1] ?? text).replace(/[\s\p{Pd}\p{Cf}]/gu, '').toUpperCase(),
  )
  .refine(
    (code) => code.length === INVITE_CODE_LENGTH && /^[A-Z0-9]+$/.test(code),
    `Enter the ${INVITE_CODE_LENGTH}-character code.`,
  );

export const invitationSchema = z.object({ inviteCode: z.string().length(INVITE_CODE_LENGTH) });

/** A document of its own, because rules cannot hide a field of the organisation from members. */
export function getInvitationPath(orgId: string): string {
  return `${getOrganizationPath(orgId)}/settings/invitation`;
}
