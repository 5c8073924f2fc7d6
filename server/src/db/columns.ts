import { customType, timestamp, uuid } from 'drizzle-orm/pg-core';

export const primaryId = () => uuid().primaryKey().defaultRandom();

/** An instant, kept to the millisecond so that it survives a trip through `Date`. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** Text that sorts by code point, as JavaScript compares it, and serves prefix searches. */
export const bytewiseText = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });
