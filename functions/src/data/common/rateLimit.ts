import { createHash } from 'node:crypto';
import { createCommonError } from '@cuemark/domain';
import { Timestamp } from 'firebase-admin/firestore';
import type { ServerContext } from './context';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

/** Counts one use by `subject` in a fixed window; throws `rate_limited` past `maxCount`. */
export async function consumeRateLimit(
  { firestore, now }: ServerContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const subjectHash = createHash('sha256').update(subject).digest('hex');
  const reference = firestore.doc(`rateLimits/${limit.name}_${subjectHash}`);
  await firestore.runTransaction(async (transaction) => {
    const counter = (await transaction.get(reference)).data() as
      { count: number; deleteAt: Timestamp } | undefined;
    if (!counter || counter.deleteAt.toMillis() <= now()) {
      transaction.set(reference, { count: 1, deleteAt: Timestamp.fromMillis(now() + limit.windowMs) });
    } else if (counter.count < limit.maxCount) {
      transaction.update(reference, { count: counter.count + 1 });
    } else {
      throw createCommonError(
        'rate_limited',
        `${limit.name} exceeds maxCount ${limit.maxCount} in ${limit.windowMs} ms`,
      );
    }
  });
}
