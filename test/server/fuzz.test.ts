import { fillPath } from '@salterio/core/contracts/endpoint';
import { MAX_EVENTS_PER_SECOND } from '@salterio/core/rules/realtime';
import { rateLimits } from '@salterio/server/features/limits/tables';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, expect, test } from 'vitest';

import { jsonSchemaOf, loadContracts } from '../../dev/reference/contracts';
import { loadAccessTable } from '../support/access';
import { arbitraryOf, variationsOf } from '../support/arbitrary';
import { seedOr } from '../support/seed';
import { startTestServer } from '../support/server';
import { storedRows } from '../support/stored-rows';

const RUNS = {
  seed: seedOr(1),
  numRuns: Number(process.env.FUZZ_RUNS ?? 40),
  timeout: 20_000,
  endOnFailure: true,
};
const MAX_HEAP_BYTES = 2 ** 29;

const topics = await loadContracts();
const cases = new Map((await loadAccessTable()).cases);
const server = await startTestServer();
afterAll(() => server.stop());
afterEach(async () => {
  expect(process.memoryUsage().heapUsed).toBeLessThan(MAX_HEAP_BYTES);
  await server.db.delete(rateLimits);
});

/** A user who owns what the routes are about, the last route's sound request, and their rows' ids. */
async function arrange(routes) {
  const owner = await server.signUp({ plan: 'pro', ...cases.get(routes[0]).ownerIs });
  const scene = { server, owner, other: await server.signUp() };
  let sound;
  for (const route of routes) sound = await cases.get(route).arrange?.(scene);
  const rows = JSON.stringify(await storedRows(server, [owner.user.id]));
  return { owner, sound: sound ?? {}, ids: [...new Set(rows.match(/\w{8}(-\w{4}){3}-\w{12}/g))] };
}

/** Each value as text that an address can carry. */
const inAddress = (values) =>
  Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value),
    ]),
  );

const ONE_OF_EACH = ['POST /setlists/:id/tokens', 'POST /sync'];
const named = (kind, nameOf) =>
  topics.flatMap((topic) => topic[kind]).map((item) => [nameOf(item), item]);

test.each(named('calls', ({ method, path }) => `${method} ${path}`))('%s', async (route, call) => {
  const { owner, sound, ids } = await arrange([route]);
  const vary = (part) =>
    call[part]
      ? variationsOf(sound[part], jsonSchemaOf(call[part], 'input'), ids)
      : fc.constant({});

  await fc.assert(
    fc.asyncProperty(vary('params'), vary('query'), vary('body'), async (params, query, body) => {
      const { status } = await owner.http.request({
        method: call.method,
        url: fillPath(call.path, inAddress(params)),
        params: inAddress(query),
        data: call.method === 'GET' ? undefined : body,
      });
      expect(status).not.toBe(500);
    }),
    call.params || call.query || call.body ? RUNS : { numRuns: 1 },
  );
});

test.each(named('events', ({ name }) => name).filter(([, event]) => event.reply))(
  '%s',
  async (name, event) => {
    const { owner, ids } = await arrange(ONE_OF_EACH);
    const payloads = fc.array(arbitraryOf(jsonSchemaOf(event.payload, 'input'), ids), {
      maxLength: MAX_EVENTS_PER_SECOND,
    });

    await fc.assert(
      fc.asyncProperty(payloads, async (burst) => {
        const { socket } = await owner.connect();
        const answers = await Promise.all(
          burst.map((payload) => socket.emitWithAck(name, payload)),
        );
        socket.close();
        expect(answers.map(({ status }) => status)).not.toContain(500);
      }),
      RUNS,
    );
  },
);

test.each(named('records', ({ name }) => name))('a synced %s', async (entity, { schema }) => {
  const { owner, ids } = await arrange(ONE_OF_EACH);
  const op = fc.constantFrom('create', 'update', 'update', 'delete');

  await fc.assert(
    fc.asyncProperty(op, arbitraryOf(jsonSchemaOf(schema, 'input'), ids), async (op, payload) => {
      const now = Date.now();
      const change = {
        id: randomUUID(),
        entity,
        op,
        payload,
        recordId: payload?.id,
        changedAt: now,
        seenAt: now,
      };
      const { status } = await owner.http.post('/sync', {
        sentAt: now,
        lastStamp: 0,
        cursor: 0,
        changes: [change],
      });
      expect(status).not.toBe(500);
    }),
    RUNS,
  );
});
