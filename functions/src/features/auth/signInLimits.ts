import { randomInt } from 'node:crypto';
import { DAY_MS, hasErrorCode, HOUR_MS, MINUTE_MS } from '@cuemark/domain';
import { z } from 'zod';
import type { ServerContext } from '../../data/common/context';
import { consumeRateLimit, type RateLimit } from '../../data/common/rateLimit';

const NETWORK_MESSAGE_PREFIX =
  'Too many sign-in attempts from this network. Use another connection, such as mobile data, or try again';

export const ADDRESS_REQUEST_LIMIT = { name: 'requestCodeByEmail', maxCount: 5, windowMs: 15 * MINUTE_MS };

// Unrelated users share a network, so neither daily limit blocks it: past `daily` the `throttled` rate applies,
// and past `NETWORK_FAILURE_LIMIT` it gets long codes.
export const NETWORK_REQUEST_LIMITS = {
  hourly: {
    name: 'requestCodeByNetworkHourly',
    maxCount: 300,
    windowMs: HOUR_MS,
    userMessagePrefix: NETWORK_MESSAGE_PREFIX,
  },
  daily: { name: 'requestCodeByNetworkDaily', maxCount: 600, windowMs: DAY_MS },
  throttled: {
    name: 'requestCodeByNetworkThrottled',
    maxCount: 5,
    windowMs: 15 * MINUTE_MS,
    userMessagePrefix: NETWORK_MESSAGE_PREFIX,
  },
};
export const NETWORK_FAILURE_LIMIT = {
  name: 'incorrectCodeByNetwork',
  maxCount: 200,
  windowMs: DAY_MS,
  userMessagePrefix:
    'Too many wrong codes came from this network. Ask for a new code, which will be longer. Short codes work here again',
};

const RESERVED_REQUEST_LIMIT = { name: 'reservedMailByNetwork', maxCount: 5, windowMs: DAY_MS };
/** Keeps each counter document far below Firestore's sustained write rate. */
const MAX_MAIL_COUNT_PER_SHARD = 250;
const hourlyMailCountSchema = z.coerce.number().int().min(2).default(2000);

/** Resolves to false past `limit.maxCount`. */
async function tryConsumeRateLimit(
  context: ServerContext,
  limit: RateLimit,
  subject: string,
): Promise<boolean> {
  try {
    await consumeRateLimit(context, limit, subject);
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'rate_limited')) return false;
    throw error;
  }
}

export async function consumeNetworkRequestLimits(context: ServerContext, networkKey: string): Promise<void> {
  const { hourly, daily, throttled } = NETWORK_REQUEST_LIMITS;
  await consumeRateLimit(context, hourly, networkKey);
  if (!(await tryConsumeRateLimit(context, daily, networkKey)))
    await consumeRateLimit(context, throttled, networkKey);
}

async function selectMailPool(context: ServerContext, networkKey: string | null) {
  const isReserved =
    networkKey !== null && (await tryConsumeRateLimit(context, RESERVED_REQUEST_LIMIT, networkKey));
  return isReserved ? 'reserved' : 'shared';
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
