import { createHash, createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import {
  createAuthError,
  DAY_MS,
  LONG_CODE_INTERVAL_MS,
  LONG_SIGN_IN_CODE_LENGTH,
  MAX_SIGN_IN_FAILURE_COUNT,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MS,
  SIGN_IN_LOCK_DURATION_MS,
} from '@cuemark/domain';
import { type DocumentSnapshot, type Firestore, Timestamp } from 'firebase-admin/firestore';
import type { ServerContext } from '../../data/common/context';
import { getRequiredSetting } from '../../data/common/environment';

// Refusing an address at its daily limits would let anyone lock its owner out. It gets long codes instead:
// they cannot be guessed, so a wrong one locks nothing, and one stays valid until the next may be sent.
const MAX_DAILY_FAILURE_COUNT = 15;
const MAX_DAILY_CODE_COUNT = 10;

const EMPTY_CODE = { codeHash: null as string | null, expiresAt: 0, isLongCode: false };
const INITIAL_STATE = {
  ...EMPTY_CODE,
  /** Wrong codes since the last success or lock; a new code does not reset it. */
  failureCount: 0,
  lockedUntil: 0,
  dailyFailureCount: 0,
  dailyCodeCount: 0,
  dayEndsAt: 0,
};
type SignInState = typeof INITIAL_STATE;

/** Keyed, because an unkeyed hash of six digits is reversed by enumeration. */
function hashSignInCode(email: string, code: string): string {
  return createHmac('sha256', getRequiredSetting('SIGN_IN_CODE_SECRET'))
    .update(`${email}:${code}`)
    .digest('hex');
}

const getStateReference = (firestore: Firestore, email: string) =>
  firestore.doc(`signInCodes/${createHash('sha256').update(email).digest('hex')}`);

function parseState(snapshot: DocumentSnapshot, now: number): SignInState {
  const state = { ...INITIAL_STATE, ...snapshot.data() };
  return state.dayEndsAt > now
    ? state
    : { ...state, dailyFailureCount: 0, dailyCodeCount: 0, dayEndsAt: now + DAY_MS };
}

const isAtDailyLimit = ({ dailyFailureCount, dailyCodeCount }: SignInState) =>
  dailyFailureCount >= MAX_DAILY_FAILURE_COUNT || dailyCodeCount >= MAX_DAILY_CODE_COUNT;

/** Applies `getTransition` to the e-mail's state in a transaction. Throws `email_locked` during a lock. */
function applyTransition<Result>(
  { firestore, now }: ServerContext,
  email: string,
  getTransition: (state: SignInState) => { changes?: Partial<SignInState>; result: Result },
): Promise<Result> {
  const reference = getStateReference(firestore, email);
  return firestore.runTransaction(async (transaction) => {
    const state = parseState(await transaction.get(reference), now());
    if (state.lockedUntil > now())
      throw createAuthError('email_locked', `lockedUntil is ${state.lockedUntil}`);
    const { changes, result } = getTransition(state);
    if (changes)
      transaction.set(reference, { ...state, ...changes, deleteAt: Timestamp.fromMillis(now() + DAY_MS) });
    return result;
  });
}

export async function requiresLongCode({ firestore, now }: ServerContext, email: string): Promise<boolean> {
  return isAtDailyLimit(parseState(await getStateReference(firestore, email).get(), now()));
}

/** Replaces the e-mail's current code and returns the new one, or null when a long code stays in force. */
export function issueCode(
  context: ServerContext,
  email: string,
  { forceLongCode = false } = {},
): Promise<string | null> {
  return applyTransition(context, email, (state) => {
    const minExpiresAt = context.now() + SIGN_IN_CODE_LIFETIME_MS;
    const isLongCode = forceLongCode || isAtDailyLimit(state);
    if (isLongCode && state.isLongCode && state.expiresAt > minExpiresAt) return { result: null };
    const codeLength = isLongCode ? LONG_SIGN_IN_CODE_LENGTH : SIGN_IN_CODE_LENGTH;
    const code = String(randomInt(10 ** codeLength)).padStart(codeLength, '0');
    const changes = {
      codeHash: hashSignInCode(email, code),
      expiresAt: minExpiresAt + (isLongCode ? LONG_CODE_INTERVAL_MS : 0),
      isLongCode,
      dailyCodeCount: state.dailyCodeCount + 1,
    };
    return { changes, result: code };
  });
}

/** Reverts `issueCode` for a code that could not be sent. */
export async function revokeCode(context: ServerContext, email: string, code: string): Promise<void> {
  await applyTransition(context, email, ({ codeHash, dailyCodeCount }) =>
    codeHash === hashSignInCode(email, code)
      ? { changes: { ...EMPTY_CODE, dailyCodeCount: Math.max(0, dailyCodeCount - 1) }, result: null }
      : { result: null },
  );
}

function countFailure(state: SignInState, now: number) {
  const failureCount = state.failureCount + 1;
  const dailyFailureCount = state.dailyFailureCount + 1;
  if (failureCount < MAX_SIGN_IN_FAILURE_COUNT && dailyFailureCount < MAX_DAILY_FAILURE_COUNT)
    return { changes: { failureCount, dailyFailureCount }, result: 'code_incorrect' } as const;
  const lockedUntil = now + SIGN_IN_LOCK_DURATION_MS;
  return {
    changes: { ...EMPTY_CODE, failureCount: 0, dailyFailureCount, lockedUntil },
    result: 'email_locked',
  } as const;
}

/** Resolves at most once per issued code. */
export async function redeemCode(context: ServerContext, email: string, code: string): Promise<void> {
  type ErrorCode = Parameters<typeof createAuthError>[0];
  const errorCode = await applyTransition<ErrorCode | null>(context, email, (state) => {
    if (state.codeHash === null || state.expiresAt <= context.now()) return { result: 'code_expired' };
    if (timingSafeEqual(Buffer.from(state.codeHash), Buffer.from(hashSignInCode(email, code))))
      return { changes: INITIAL_STATE, result: null };
    return state.isLongCode ? { result: 'code_incorrect' } : countFailure(state, context.now());
  });
  if (errorCode) throw createAuthError(errorCode, `Sign-in refused with ${errorCode}`);
}
