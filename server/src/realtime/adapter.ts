import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';

import type { Log } from '../log';

/**
 * Socket.IO's postgres adapter. What other processes say while it has lost PostgreSQL is gone for
 * good, so `onGap` runs each time that it listens again.
 */
export function postgresAdapter(pool: pg.Pool, log: Log, onGap: () => void) {
  let hasListened = false;

  /** The adapter takes a connection of its own only to LISTEN on it. */
  async function connect() {
    const client = await pool.connect();
    const { release } = client;
    let released = false;
    // Never back into the pool, where it would go on listening.
    client.release = () => {
      if (!released) release(true);
      released = true;
    };
    // The adapter would keep a dead connection's place in the pool.
    client.once('end', client.release);
    if (hasListened) client.once('drain', onGap);
    hasListened = true;
    return client;
  }

  return createAdapter({ connect, query: pool.query.bind(pool) } as pg.Pool, {
    errorHandler: (error) => log.warn({ err: error }, 'The socket adapter lost PostgreSQL'),
  });
}
