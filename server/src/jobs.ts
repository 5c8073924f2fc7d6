import { sql } from 'drizzle-orm';
import { Logger, parseCronItems, run, type Runner, type Task } from 'graphile-worker';
import { setTimeout as sleep } from 'node:timers/promises';

import type { Context } from './context';
import { isAnswering, type Db } from './db/connect';
import { withoutParameters } from './log';

/** Work that PostgreSQL queues, and retries with growing delays until it returns. */
export type Job<Payload = void> = {
  name: string;
  /** A crontab pattern, for a job that also runs by itself. */
  schedule?: string;
  run: (context: Context, payload: Payload) => Promise<void>;
};

type EnqueueOptions = {
  runAt?: Date;
  maxAttempts?: number;
  /** Replaces a waiting job with the same key. */
  key?: string;
};

/** Given a transaction, the job exists only if that commits. */
export async function enqueue<Payload>(
  db: Db,
  job: Job<Payload>,
  payload: Payload,
  { runAt, maxAttempts, key }: EnqueueOptions = {},
): Promise<void> {
  await db.execute(sql`select graphile_worker.add_job(
    ${job.name}, ${JSON.stringify(payload ?? {})}::json,
    run_at => ${runAt ?? null}, max_attempts => ${maxAttempts ?? null}, job_key => ${key ?? null})`);
}

const OUTAGE_POLL_MS = 500;

/**
 * graphile-worker records a job's end only once, and lets a failure to do so end the process. So a
 * job that ends during an outage waits it out.
 */
async function outlastOutage({ pool }: Context, shutdown: AbortSignal) {
  while (!shutdown.aborted && !(await isAnswering(pool))) await sleep(OUTAGE_POLL_MS);
}

export function startJobs(context: Context): Promise<Runner> {
  const jobs = context.features.flatMap((feature) => feature.jobs ?? []);
  const taskOf =
    (job: Job<never>): Task =>
    (payload, { abortSignal }) =>
      job
        .run(context, payload as never)
        .catch((error) => Promise.reject(withoutParameters(error)))
        .finally(() => outlastOutage(context, abortSignal));

  return run({
    pgPool: context.pool,
    concurrency: 3,
    noHandleSignals: true,
    taskList: Object.fromEntries(jobs.map((job) => [job.name, taskOf(job)])),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
    ),
    logger: new Logger(() => (level, message) => {
      context.log[level === 'error' ? 'error' : 'debug'](message);
    }),
  });
}
