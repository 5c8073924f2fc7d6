import { healthCall } from '@salterio/core/contracts/health';
import { openDatabase } from '@salterio/server/db/connect';
import { enqueue } from '@salterio/server/jobs';
import { afterAll, describe, expect, test } from 'vitest';

import { createScratchDatabase } from '../support/database';
import { proxyDatabase } from '../support/database-proxy';
import { startTestServer } from '../support/server';

const PATIENT = { timeout: 60_000 };

let work: (text: string) => Promise<void>;
const job = { name: 'test-job', run: (_, { text }) => work(text) };

const database = await createScratchDatabase();
const proxy = await proxyDatabase(database.url);
const server = await startTestServer({
  env: { DATABASE_URL: proxy.url, LOG_LEVEL: 'silent' },
  extraFeatures: [{ jobs: [job] }],
});
afterAll(async () => {
  await server.stop();
  proxy.close();
  await database.drop();
});

test('every foreign key has an index, so that a deletion scans no table', async () => {
  const { rows } = await server.db.execute(`
    select conname from pg_constraint
    where contype = 'f' and connamespace = 'public'::regnamespace and not exists (
      select from pg_index where indrelid = conrelid and indkey[0] = conkey[1]
        and (indpred is null or pg_get_expr(indpred, indrelid) like '%IS NOT NULL)'))`);
  expect(rows).toEqual([]);
});

test('a connection that dies as a transaction begins gives up its place in the pool', async () => {
  const own = await proxyDatabase(database.url);
  const { db, pool } = await openDatabase(own.url, () => {});
  pool.once('acquire', own.close);
  await expect(db.transaction(async () => {})).rejects.toThrow('begin');
  await expect.poll(() => pool.totalCount).toBe(0);
  await pool.end();
});

async function expectQueueToEmpty() {
  const unfinished = "select from graphile_worker.jobs where task_identifier = 'test-job'";
  await expect.poll(async () => (await server.db.execute(unfinished)).rowCount, PATIENT).toBe(0);
}

// Vitest fails a run that has an unhandled rejection, which in production would stop the process.
describe.each(['succeed', 'fail'])('jobs that %s', (outcome) => {
  const end = async () => {
    if (outcome === 'fail') throw new Error('On purpose');
  };

  test('one after another during an outage are settled after it', async () => {
    const enders = [];
    work = () => new Promise((resolve) => enders.push(resolve)).then(end);
    for (const text of 'abc') await enqueue(server.db, job, { text });
    await expect.poll(() => enders, PATIENT).toHaveLength(3);

    proxy.cut();
    for (const endJob of enders) {
      endJob();
      await expect(server.anonymous.call(healthCall)).rejects.toMatchObject({ status: 503 });
    }
    const done = [];
    work = async (text) => void done.push(text);
    proxy.restore();
    await enqueue(server.db, job, { text: 'later' });
    await expectQueueToEmpty();
    expect(done).toEqual(
      expect.arrayContaining(outcome === 'fail' ? [...'abc', 'later'] : ['later']),
    );
  });

  test('just as the connection that records it dies leave the queue running', async () => {
    let runs = 0;
    work = async () => {
      if (++runs > 1) return;
      void proxy.cutAt(/(complete|fail)_job/).then(proxy.restore);
      await end();
    };
    await enqueue(server.db, job, { text: 'a' });
    await expect.poll(() => runs, PATIENT).toBe(2);
    await expectQueueToEmpty();
  });
});
