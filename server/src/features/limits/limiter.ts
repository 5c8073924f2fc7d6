import { getTableName } from 'drizzle-orm';
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';

import { rateLimits } from './tables';
import type { Context } from '../../context';
import { Refusal } from '../../refusal';
import { keyedHash } from '../../secrets';

export type Rate = { points: number; seconds: number };

export type Limiter = {
  /** Counts a use by `key`, and refuses with 429 past the limit. */
  take: (key: string, points?: number) => Promise<void>;
  /** Gives back a use that turned out not to count. */
  refund: (key: string, points?: number) => Promise<void>;
};

async function consume(limiter: RateLimiterAbstract, key: string, points = 1) {
  try {
    await limiter.consume(key, points);
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    const seconds = Math.ceil(error.msBeforeNext / 1000);
    throw new Refusal(429, 'rate-limited', `Too many tries; wait ${seconds} s`, seconds);
  }
}

/** A limit that each server process keeps by itself, so that it costs no query. */
export function createLocalLimiter({ points, seconds }: Rate): Pick<Limiter, 'take'> {
  const limiter = new RateLimiterMemory({ points, duration: seconds });
  return { take: (key, used) => consume(limiter, key, used) };
}

/** A limit that every server process shares. Keys are stored hashed, as they name people. */
export function createLimiter(context: Context, name: string, rate: Rate): Limiter {
  const limiter = new RateLimiterPostgres({
    storeClient: context.pool,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    keyPrefix: name,
    points: rate.points,
    duration: rate.seconds,
  });
  const hashed = (key: string) => keyedHash(context.config, key);
  return {
    take: (key, points) => consume(limiter, hashed(key), points),
    refund: async (key, points) => void (await limiter.reward(hashed(key), points)),
  };
}
