import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';
import type pg from 'pg';

import { MIGRATIONS_DIR } from '../paths';

/** Migrates and then runs `prepare`, while any other starting process waits its turn. */
export async function migrateDatabase(pool: pg.Pool, prepare?: () => Promise<void>): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('salterio start'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIR });
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => {}) });
    await prepare?.();
  } finally {
    // Closing the connection lets go of the lock.
    client.release(true);
  }
}
