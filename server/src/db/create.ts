import pg from 'pg';

import { LOCAL_DATABASE_URL, openDatabase, unreachable } from './connect';
import { readDatabaseUrl } from '../config';

const NO_SUCH_DATABASE = '3D000';

/** DATABASE_URL, or that of an ordinary local PostgreSQL. */
export const chosenDatabaseUrl = () =>
  readDatabaseUrl({ DATABASE_URL: process.env.DATABASE_URL || LOCAL_DATABASE_URL });

export function withDatabaseName(url: string, name: string): string {
  return Object.assign(new URL(url), { pathname: `/${name}` }).href;
}

/** Runs a statement about whole databases on the server that `url` names. */
export async function administer(url: string, statement: string): Promise<void> {
  const { pool } = await openDatabase(withDatabaseName(url, 'postgres'));
  try {
    await pool.query(statement);
  } catch (error) {
    throw unreachable(url, error);
  } finally {
    await pool.end();
  }
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
  } catch (error) {
    if ((error as pg.DatabaseError).code !== NO_SUCH_DATABASE) throw unreachable(url, error);
    const name = pg.escapeIdentifier(String(client.database));
    await administer(url, `create database ${name} template template0 encoding 'UTF8'`);
  } finally {
    await client.end();
  }
}
