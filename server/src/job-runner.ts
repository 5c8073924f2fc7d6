import { Logger, parseCronItems, run, type Runner, type Task } from 'graphile-worker';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import type { Context } from './context';
import type { Job } from './jobs';
import { withoutParameters } from './log';

const RESTART_MS = 1000;

function startRunner(context: Context): Promise<Runner> {
  const jobs = context.features.flatMap((feature) => feature.jobs ?? []);
  const taskOf =
    (job: Job<never>): Task =>
    (payload) =>
      job.run(context, payload as never).catch((error) => Promise.reject(withoutParameters(error)));

  return run({
    pgPool: context.pool,
    concurrency: 3,
    noHandleSignals: true,
    // Unbatched, a failure to record a job's end is an unhandled rejection. Batched, it only stops
    // the runner.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: Object.fromEntries(jobs.map((job) => [job.name, taskOf(job)])),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
    ),
    logger: new Logger(() => (level, message) => {
      context.log[level === 'error' ? 'error' : 'debug'](message);
    }),
  });
}

/** Runs the features' jobs. A runner that an outage stops is replaced, and its jobs are freed. */
export function runJobs(context: Context): { stop: () => Promise<void> } {
  const shutdown = new AbortController();
  const shuttingDown = once(shutdown.signal, 'abort');
  let stoppedIds: string[] = [];

  async function runUntilStopped() {
    await context.pool.query('select graphile_worker.force_unlock_workers($1)', [stoppedIds]);
    const runner = await startRunner(context);
    const failed = once(runner.events, 'pool:fatalError').then(([{ workerPool }]) => {
      stoppedIds = [workerPool.id];
    });
    const drained = once(runner.events, 'pool:gracefulShutdown:complete');
    await Promise.race([shuttingDown, failed]);
    // After a failure, `stop` may never settle.
    await Promise.race([runner.stop(), Promise.all([failed, drained])]);
  }

  async function keepRunning() {
    while (!shutdown.signal.aborted) {
      await runUntilStopped().catch(async (error: unknown) => {
        context.log.warn({ err: error }, 'Jobs are waiting for PostgreSQL');
        await sleep(RESTART_MS);
      });
    }
  }

  const running = keepRunning();
  return {
    stop() {
      shutdown.abort();
      return running;
    },
  };
}
