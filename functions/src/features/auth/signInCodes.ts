import { createHash, createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import {
  createAuthError,
  DAY_MS,
  MAX_SIGN_IN_FAILURE_COUNT,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MS,
  SIGN_IN_LOCK_DURATION_MS,
} from '@cuemark/domain';
import { Timestamp } from 'firebase-admin/firestore';
import type { ServerContext } from '../../data/common/context';
import { getRequiredSetting } from '../../data/common/environment';

interface SignInState {
  codeHash: string | null;
  expiresAt: number;
  /** Wrong codes since the last success or lock; a new code does not reset it. */
  failureCount: number;
  lockedUntil: number;
}

interface Transition {
  changes?: Partial<SignInState>;
  errorCode?: Parameters<typeof createAuthError>[0];
}

const INITIAL_STATE: SignInState = { codeHash: null, expiresAt: 0, failureCount: 0, lockedUntil: 0 };

/** Keyed, because an unkeyed hash of six digits is reversed by enumeration. */
function hashSignInCode(email: string, code: string): string {
  return createHmac('sha256', getRequiredSetting('SIGN_IN_CODE_SECRET'))
    .update(`${email}:${code}`)
    .digest('hex');
}

/** Applies `getTransition` to an unlocked e-mail's state in a transaction, then throws its error. */
async function applyTransition(
  { firestore, now }: ServerContext,
  email: string,
  getTransition: (state: SignInState) => Transition,
): Promise<void> {
  const reference = firestore.doc(`signInCodes/${createHash('sha256').update(email).digest('hex')}`);
  const errorCode = await firestore.runTransaction(async (transaction) => {
    const state = ((await transaction.get(reference)).data() as SignInState | undefined) ?? INITIAL_STATE;
    if (state.lockedUntil > now()) return 'email_locked';
    const { changes, errorCode } = getTransition(state);
    if (changes)
      transaction.set(reference, { ...state, ...changes, deleteAt: Timestamp.fromMillis(now() + DAY_MS) });
    return errorCode;
  });
  if (errorCode) throw createAuthError(errorCode, `Sign-in refused with ${errorCode}`);
}

/** Replaces the e-mail's current code and returns the new one. */
export async function issueCode(context: ServerContext, email: string): Promise<string> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  await applyTransition(context, email, () => ({
    changes: { codeHash: hashSignInCode(email, code), expiresAt: context.now() + SIGN_IN_CODE_LIFETIME_MS },
  }));
  return code;
}

/** Resolves at most once per issued code. */
export function redeemCode(context: ServerContext, email: string, code: string): Promise<void> {
  return applyTransition(context, email, ({ codeHash, expiresAt, failureCount }) => {
    if (codeHash === null || expiresAt <= context.now()) return { errorCode: 'code_expired' };
    if (timingSafeEqual(Buffer.from(codeHash), Buffer.from(hashSignInCode(email, code))))
      return { changes: INITIAL_STATE };
    if (failureCount + 1 < MAX_SIGN_IN_FAILURE_COUNT) {
      return { changes: { failureCount: failureCount + 1 }, errorCode: 'code_incorrect' };
    }
    return {
      changes: { ...INITIAL_STATE, lockedUntil: context.now() + SIGN_IN_LOCK_DURATION_MS },
      errorCode: 'email_locked',
    };
  });
}
