import { healthCall } from '@salterio/core/contracts/health';
import { openDatabase } from '@salterio/server/db/connect';
import { enqueue } from '@salterio/server/jobs';
import { afterAll, expect, test } from 'vitest';

import { createScratchDatabase } from '../support/database';
import { proxyDatabase } from '../support/database-proxy';
import { startTestServer } from '../support/server';

const PATIENT = { timeout: 60_000 };

const begun = [];
let finishJobs;
const mayFinish = new Promise((resolve) => (finishJobs = resolve));
const slowJob = {
  name: 'slow',
  async run(_, { text }) {
    begun.push(text);
    await mayFinish;
  },
};

const database = await createScratchDatabase();
const proxy = await proxyDatabase(database.url);
const server = await startTestServer({
  env: { DATABASE_URL: proxy.url, LOG_LEVEL: 'silent' },
  extraFeatures: [{ jobs: [slowJob] }],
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

test('jobs that end during an outage are recorded after it', { timeout: 150_000 }, async () => {
  for (const text of 'abc') await enqueue(server.db, slowJob, { text });
  await expect.poll(() => begun, PATIENT).toHaveLength(3);
  proxy.cut();
  finishJobs();
  await expect(server.anonymous.call(healthCall)).rejects.toMatchObject({ status: 503 });
  proxy.restore();
  await enqueue(server.db, slowJob, { text: 'later' });
  const unfinished = "select from graphile_worker.jobs where task_identifier = 'slow'";
  await expect.poll(async () => (await server.db.execute(unfinished)).rowCount, PATIENT).toBe(0);
  expect(begun.toSorted()).toEqual(['a', 'b', 'c', 'later']);
});
