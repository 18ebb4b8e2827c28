import { LONG_CODE_INTERVAL_MS, SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MS } from '@cuemark/domain';
import type { Preferences, SignInDraft } from '../types';

/** The stored draft, without a code that has expired. */
export function readSignInDraft({ signInDraft }: Preferences, now: number): SignInDraft {
  const { email = '', pendingCode = null } = signInDraft ?? {};
  if (!pendingCode) return { email, pendingCode };
  const isLongCode = pendingCode.codeLength > SIGN_IN_CODE_LENGTH;
  const expiresAt =
    pendingCode.requestedAt + SIGN_IN_CODE_LIFETIME_MS + (isLongCode ? LONG_CODE_INTERVAL_MS : 0);
  return { email, pendingCode: now < expiresAt ? pendingCode : null };
}
