import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';

import { SetupError } from '../setup-error';

/** The database, or a transaction in it. */
export type Db = PgDatabase<NodePgQueryResultHKT>;
export type Database = { db: Db; pool: pg.Pool };

/** What the development commands use when DATABASE_URL is not set. */
export const LOCAL_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/salterio';

export function unreachable(url: string, cause: unknown): SetupError {
  const { host, pathname } = new URL(url);
  const { message, code } = cause as NodeJS.ErrnoException;
  return new SetupError(
    `Cannot use PostgreSQL at ${host}${pathname} (${message || code}). Start it, or set ` +
      'DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE. To run the development ' +
      'server or the tests, that user must be allowed to create databases.',
    { cause },
  );
}

export const isAnswering = (pool: pg.Pool) =>
  pool.query('select 1').then(
    () => true,
    () => false,
  );

/** Drizzle's own transactions never release a connection that dies on `begin`. */
function drizzleOn(pool: pg.Pool): Db {
  const on = (client: pg.Pool | pg.PoolClient): Db => drizzle(client, { casing: 'snake_case' });
  const byClient = new WeakMap<pg.PoolClient, Db>();
  const transaction: Db['transaction'] = async (work, config) => {
    const client = await pool.connect();
    const db = byClient.get(client) ?? on(client);
    byClient.set(client, db);
    return db.transaction(work, config).finally(() => client.release());
  };
  return Object.assign(on(pool), { transaction });
}

export async function openDatabase(
  url: string,
  onLostConnection: (error: Error) => void = console.error,
): Promise<Database> {
  const pool = new pg.Pool({ connectionString: url, max: 20, connectionTimeoutMillis: 10_000 });
  // A restart of PostgreSQL raises an error on every client, also those that are checked out.
  // The pool repeats the error of an idle one, which its own listener has reported already.
  pool.on('connect', (client) => client.on('error', onLostConnection));
  pool.on('error', () => {});
  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    throw unreachable(url, error);
  }
  return { pool, db: drizzleOn(pool) };
}
