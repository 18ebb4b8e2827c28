import { createHash } from 'node:crypto';
import { AppError, formatDelay } from '@cuemark/domain';
import { type DocumentSnapshot, FieldValue, type Firestore, Timestamp } from 'firebase-admin/firestore';
import type { ServerContext } from './context';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
  /** The refusal's user-facing text, to which the remaining time is appended. */
  userMessagePrefix?: string;
}

function getCounterReference(firestore: Firestore, { name }: RateLimit, subject: string) {
  return firestore.doc(`rateLimits/${name}_${createHash('sha256').update(subject).digest('hex')}`);
}

/** Null when no window is open. */
function parseCounter(snapshot: DocumentSnapshot, now: number) {
  const counter = snapshot.data() as { count: number; deleteAt: Timestamp } | undefined;
  return counter && counter.deleteAt.toMillis() > now ? counter : null;
}

export async function isRateLimitReached(
  { firestore, now }: ServerContext,
  limit: RateLimit,
  subject: string,
): Promise<boolean> {
  const counter = parseCounter(await getCounterReference(firestore, limit, subject).get(), now());
  return (counter?.count ?? 0) >= limit.maxCount;
}

/** Counts one use by `subject` in a fixed window; throws `rate_limited` past `maxCount`. */
export async function consumeRateLimit(
  { firestore, now }: ServerContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const { name, maxCount, windowMs, userMessagePrefix = 'Too many attempts. Try again' } = limit;
  const reference = getCounterReference(firestore, limit, subject);
  await firestore.runTransaction(async (transaction) => {
    const counter = parseCounter(await transaction.get(reference), now());
    if (!counter) {
      transaction.set(reference, { count: 1, deleteAt: Timestamp.fromMillis(now() + windowMs) });
    } else if (counter.count < maxCount) {
      transaction.update(reference, { count: counter.count + 1 });
    } else {
      throw new AppError(
        'rate_limited',
        `${name} exceeds maxCount ${maxCount} in ${windowMs} ms`,
        `${userMessagePrefix} in ${formatDelay(counter.deleteAt.toMillis() - now())}.`,
      );
    }
  });
}

/** Reverts one `consumeRateLimit`, for a limit that counts only failures. */
export async function releaseRateLimit(
  { firestore }: ServerContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await getCounterReference(firestore, limit, subject).update({ count: FieldValue.increment(-1) });
}
