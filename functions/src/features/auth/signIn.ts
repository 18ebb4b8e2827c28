import { randomUUID } from 'node:crypto';
import {
  LONG_SIGN_IN_CODE_LENGTH,
  MINUTE_MS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MS,
} from '@cuemark/domain';
import { type Auth, FirebaseAuthError, type UserRecord } from 'firebase-admin/auth';
import type { ServerContext } from '../../data/common/context';
import { consumeRateLimit, isRateLimitReached, releaseRateLimit } from '../../data/common/rateLimit';
import type { Mailer } from './mailer';
import { issueCode, redeemCode, requiresLongCode, revokeCode } from './signInCodes';
import {
  ADDRESS_REQUEST_LIMIT,
  consumeMailLimit,
  consumeNetworkRequestLimits,
  NETWORK_FAILURE_LIMIT,
} from './signInLimits';
import { storeImplicitProfile } from './storeImplicitProfile';

async function getOrCreateUser(auth: Auth, email: string): Promise<UserRecord> {
  try {
    return await auth.createUser({ uid: randomUUID(), email, emailVerified: true });
  } catch (error) {
    if (!(error instanceof FirebaseAuthError) || error.code !== 'auth/email-already-exists') throw error;
  }
  const user = await auth.getUserByEmail(email);
  if (user.emailVerified) return user;
  // Auth's public API lets a user set any unverified address on their own account; it must not capture its owner.
  await auth.updateUser(user.uid, { email: `${user.uid}@unverified.invalid` });
  return getOrCreateUser(auth, email);
}

function createCodeMail(code: string) {
  const validity =
    code.length === SIGN_IN_CODE_LENGTH
      ? `It works once and expires in ${SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS} minutes.`
      : 'It works once, for an hour. It is longer than usual because there were many attempts to sign in with this address or from this network today.';
  return {
    subject: `${code} is your Cuemark sign-in code`,
    text: [
      `Enter this code in Cuemark to sign in: ${code}`,
      validity,
      "If you didn't ask for it, you can ignore this e-mail.",
    ].join('\n\n'),
  };
}

/** Resolves to the length of the address's current code. */
export async function requestCode(
  context: ServerContext,
  mailer: Mailer,
  email: string,
  networkKey: string | null,
): Promise<number> {
  if (networkKey !== null) await consumeNetworkRequestLimits(context, networkKey);
  const forceLongCode =
    networkKey !== null && (await isRateLimitReached(context, NETWORK_FAILURE_LIMIT, networkKey));
  if (!forceLongCode && !(await requiresLongCode(context, email)))
    await consumeRateLimit(context, ADDRESS_REQUEST_LIMIT, email);
  await consumeMailLimit(context, networkKey);
  const code = await issueCode(context, email, { forceLongCode });
  if (code === null) return LONG_SIGN_IN_CODE_LENGTH;
  try {
    await mailer.sendMail({ to: email, ...createCodeMail(code) });
  } catch (error) {
    await revokeCode(context, email, code);
    throw error;
  }
  return code.length;
}

/** Resolves when `code` proves access to the mailbox. */
export async function verifyCode(
  context: ServerContext,
  email: string,
  code: string,
  networkKey: string | null,
): Promise<void> {
  if (networkKey === null || code.length === LONG_SIGN_IN_CODE_LENGTH)
    return redeemCode(context, email, code);
  // Consumed before the comparison, so that concurrent guesses count too.
  await consumeRateLimit(context, NETWORK_FAILURE_LIMIT, networkKey);
  await redeemCode(context, email, code);
  await releaseRateLimit(context, NETWORK_FAILURE_LIMIT, networkKey);
}

export async function signIn(context: ServerContext, email: string, code: string, networkKey: string | null) {
  await verifyCode(context, email, code, networkKey);
  const user = await getOrCreateUser(context.auth, email);
  await storeImplicitProfile(context, user.uid);
  return { customToken: await context.auth.createCustomToken(user.uid) };
}
