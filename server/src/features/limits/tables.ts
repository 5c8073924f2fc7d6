import { bigint, integer, pgTable, text } from 'drizzle-orm/pg-core';

/** The counters of rate-limiter-flexible, in the shape that it expects. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
