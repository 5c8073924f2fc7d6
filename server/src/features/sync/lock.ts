import { sql } from 'drizzle-orm';

import type { Db } from '../../db/connect';

/**
 * Holds `key` until the transaction ends. Code that changes who may see a record takes its table's
 * `lock` key, or a simultaneous push could announce to the old audience.
 */
export async function lockKey(tx: Db, key: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
}
