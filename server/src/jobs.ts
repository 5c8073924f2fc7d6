import { sql } from 'drizzle-orm';

import type { Context } from './context';
import type { Db } from './db/connect';

/**
 * Work that PostgreSQL queues, and retries with growing delays until it returns. It must be safe to
 * repeat: one that ends during an outage runs again.
 */
export type Job<Payload = void> = {
  name: string;
  /** A crontab pattern, for a job that also runs by itself. */
  schedule?: string;
  run: (context: Context, payload: Payload) => Promise<void>;
};

type EnqueueOptions = {
  runAt?: Date;
  /** Lower ones run first. The default is 0. */
  priority?: number;
  /** Replaces a waiting job with the same key. */
  key?: string;
};

/** Given a transaction, the job exists only if that commits. */
export async function enqueue<Payload>(
  db: Db,
  job: Job<Payload>,
  payload: Payload,
  { runAt, priority, key }: EnqueueOptions = {},
): Promise<void> {
  await db.execute(sql`select graphile_worker.add_job(
    ${job.name}, ${JSON.stringify(payload ?? {})}::json,
    run_at => ${runAt ?? null}, priority => ${priority ?? null}, job_key => ${key ?? null})`);
}
