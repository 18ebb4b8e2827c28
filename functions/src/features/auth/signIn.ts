import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS, SIGN_IN_CODE_LIFETIME_MS } from '@cuemark/domain';
import { type Auth, FirebaseAuthError, type UserRecord } from 'firebase-admin/auth';
import type { ServerContext } from '../../data/common/context';
import { consumeRateLimit, type RateLimit } from '../../data/common/rateLimit';
import type { Mailer } from './mailer';
import { issueCode, redeemCode } from './signInCodes';

const EMAIL_RATE_LIMIT: RateLimit = { name: 'requestCodeByEmail', maxCount: 5, windowMs: 15 * MINUTE_MS };
const IP_RATE_LIMIT: RateLimit = { name: 'requestCodeByIp', maxCount: 300, windowMs: HOUR_MS };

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

export async function requestCode(
  context: ServerContext,
  mailer: Mailer,
  email: string,
  ipAddress: string | undefined,
): Promise<null> {
  if (ipAddress) await consumeRateLimit(context, IP_RATE_LIMIT, ipAddress);
  await consumeRateLimit(context, EMAIL_RATE_LIMIT, email);
  const code = await issueCode(context, email);
  await mailer.sendMail({
    to: email,
    subject: `${code} is your Cuemark sign-in code`,
    text: [
      `Enter this code in Cuemark to sign in: ${code}`,
      `It works once and expires in ${SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS} minutes.`,
      "If you didn't ask for it, you can ignore this e-mail.",
    ].join('\n\n'),
  });
  return null;
}

export async function verifyCode(context: ServerContext, email: string, code: string) {
  await redeemCode(context, email, code);
  const user = await getOrCreateUser(context.auth, email);
  return { customToken: await context.auth.createCustomToken(user.uid) };
}
