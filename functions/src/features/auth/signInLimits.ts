import { randomInt } from 'node:crypto';
import { DAY_MS, hasErrorCode, HOUR_MS, MINUTE_MS } from '@cuemark/domain';
import { z } from 'zod';
import type { ServerContext } from '../../data/common/context';
import { consumeRateLimit, type RateLimit } from '../../data/common/rateLimit';

function createNetworkLimit(name: string, maxCount: number, windowMs: number): RateLimit {
  const userMessagePrefix =
    'Too many sign-in attempts from this network. Use another connection, such as mobile data, or try again';
  return { name, maxCount, windowMs, userMessagePrefix };
}

export const ADDRESS_REQUEST_LIMIT = { name: 'requestCodeByEmail', maxCount: 5, windowMs: 15 * MINUTE_MS };
export const NETWORK_REQUEST_LIMITS = [
  createNetworkLimit('requestCodeByNetworkHourly', 300, HOUR_MS),
  createNetworkLimit('requestCodeByNetworkDaily', 600, DAY_MS),
];
export const NETWORK_FAILURE_LIMIT = createNetworkLimit('incorrectCodeByNetwork', 200, DAY_MS);

const RESERVED_REQUEST_LIMIT = { name: 'reservedMailByNetwork', maxCount: 5, windowMs: DAY_MS };
/** Keeps each counter document far below Firestore's sustained write rate. */
const MAX_MAIL_COUNT_PER_SHARD = 250;
const hourlyMailCountSchema = z.coerce.number().int().min(2).default(2000);

async function selectMailPool(context: ServerContext, networkKey: string | null) {
  if (networkKey === null) return 'shared';
  try {
    await consumeRateLimit(context, RESERVED_REQUEST_LIMIT, networkKey);
    return 'reserved';
  } catch (error) {
    if (hasErrorCode(error, 'rate_limited')) return 'shared';
    throw error;
  }
}

/**
 * Counts one e-mail against the global limit. Half of it is reserved for each network's first requests of
 * the day, so that a few networks cannot exhaust it for all others.
 */
export async function consumeMailLimit(context: ServerContext, networkKey: string | null): Promise<void> {
  const poolSize = Math.floor(
    hourlyMailCountSchema.parse(process.env.SIGN_IN_MAILS_PER_HOUR || undefined) / 2,
  );
  const shardCount = Math.ceil(poolSize / MAX_MAIL_COUNT_PER_SHARD);
  const limit = {
    name: 'signInMail',
    maxCount: Math.floor(poolSize / shardCount),
    windowMs: HOUR_MS,
    userMessagePrefix: "We can't send more sign-in e-mails right now. Try again",
  };
  await consumeRateLimit(
    context,
    limit,
    `${await selectMailPool(context, networkKey)}${randomInt(shardCount)}`,
  );
}
