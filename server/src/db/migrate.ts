import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';
import type pg from 'pg';

import { MIGRATIONS_DIR } from '../paths';
import { SetupError } from '../setup-error';

async function requireUtf8(client: pg.PoolClient) {
  const { rows } = await client.query<{ server_encoding: string }>('show server_encoding');
  const [{ server_encoding: encoding }] = rows;
  if (encoding === 'UTF8') return;
  throw new SetupError(
    `The database in DATABASE_URL is ${encoding}. Create it with: createdb -E UTF8 -T template0 NAME`,
  );
}

/** Migrates and then runs `prepare`, while any other starting process waits its turn. */
export async function migrateDatabase(pool: pg.Pool, prepare?: () => Promise<void>): Promise<void> {
  const client = await pool.connect();
  try {
    await requireUtf8(client);
    await client.query("select pg_advisory_lock(hashtext('salterio start'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIR });
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => {}) });
    await prepare?.();
  } finally {
    // Closing the connection lets go of the lock.
    client.release(true);
  }
}
