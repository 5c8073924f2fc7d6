import { ownSongEntity } from '@salterio/core/contracts/library';
import { LONGEST_RETRY_MS } from '@salterio/core/rules/sync';
import { retryDelayMs } from '@salterio/core/sync/answer';
import { openSyncEngine } from '@salterio/core/sync/engine';
import { syncEntity } from '@salterio/core/sync/entity';
import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { z } from 'zod';

import { createMemoryStore } from '../fakes/text-store';
import { ownSong } from '../support/library';

const record = z.object({ id: z.string(), updatedAt: z.string() });
const note = syncEntity({ name: 'note', schema: record.extend({ text: z.string().max(20) }) });
const score = syncEntity({
  name: 'score',
  schema: record.extend({ best: z.number() }),
  merge: (stored, incoming) => ({ ...incoming, best: Math.max(stored.best, incoming.best) }),
});

const refusing = (status, code) => ({ status, body: { code, message: '' } });

const accepting = ({ changes, cursor }) => ({
  status: 200,
  body: {
    receipts: changes.map(({ id }) => ({ id, stamp: 1, refusal: null })),
    records: changes.map((it) => ({ entity: it.entity, id: it.recordId, record: it.payload })),
    cursor: cursor + changes.length,
    more: false,
    serverTime: 1,
  },
});

async function setUp() {
  const options = {
    queueStore: createMemoryStore(),
    fileStore: createMemoryStore(),
    transport: vi.fn(async (request) => accepting(request)),
    largeEntities: [ownSongEntity],
    now: () => 0,
    newId: randomUUID,
    onChange: () => {},
  };
  const restart = () => openSyncEngine(options);
  return { ...options, restart, engine: await restart() };
}

const textsOf = (engine) => engine.list(note).map(({ text }) => text);
const notes = (...texts) => texts.map((text) => ({ id: text, text }));

test.each([
  ['a timeout', () => Promise.reject(new Error('timeout')), 'unreachable'],
  ['429', async () => refusing(429, 'rate-limited'), 'unreachable'],
  ['500', async () => refusing(500, 'server-error'), 'unreachable'],
  ["a portal's 200", async () => ({ status: 200, body: '<html>' }), 'unreachable'],
  ["a portal's JSON", async () => ({ status: 200, body: { ok: true } }), 'unreachable'],
  ["a portal's 403", async () => ({ status: 403, body: '<html>' }), 'unreachable'],
  ['401', async () => refusing(401, 'sign-in-required'), 'signedOut'],
])('%s keeps the change, also over a restart', async (_, answer, outcome) => {
  const { engine, transport, restart } = await setUp();
  await engine.save(note, notes('uno'));
  transport.mockImplementationOnce(answer);
  expect(await engine.sync()).toBe(outcome);

  const restarted = await restart();
  expect(restarted.changes()).toMatchObject([{ entity: 'note', op: 'create', attempts: 1 }]);
  expect(await restarted.sync()).toBe('synced');
  expect(restarted.changes()).toEqual([]);
  expect(textsOf(restarted)).toEqual(['uno']);
});

test('a change that spoils its request blocks no other, and can be tried again', async () => {
  const { engine, transport } = await setUp();
  transport.mockImplementation(async (request) =>
    JSON.stringify(request).includes('mala') ? refusing(413, 'too-large') : accepting(request),
  );
  await engine.save(note, notes('antes', 'mala', 'luego'));
  expect(await engine.sync()).toBe('synced');
  expect(textsOf(engine)).toEqual(['antes', 'luego']);
  expect(engine.changes()).toMatchObject([{ refusal: { status: 413, code: 'too-large' } }]);

  transport.mockImplementation(async (request) => accepting(request));
  await engine.retryRefused(engine.changes()[0].id);
  await engine.sync();
  expect(textsOf(engine)).toEqual(['antes', 'luego', 'mala']);
  expect(engine.changes()).toEqual([]);
});

test('a change that cannot be stored, or breaks its schema, is not shown', async () => {
  const { engine, queueStore } = await setUp();
  vi.spyOn(queueStore, 'write').mockRejectedValueOnce(new Error('disk full'));
  await expect(engine.save(note, notes('uno'))).rejects.toThrow('disk full');
  await expect(engine.save(note, notes('dos', 'x'.repeat(21)))).rejects.toThrow('Too big');
  expect(textsOf(engine)).toEqual([]);
});

test('saves of one record become one change, until that has been sent', async () => {
  const { engine, transport } = await setUp();
  const type = (...texts) =>
    Promise.all(texts.map((text) => engine.save(note, [{ id: 'a', text }])));
  await type('G', 'Gr', 'Gra');
  transport.mockResolvedValueOnce(null);
  await engine.sync();
  await type('Grac', 'Gracia');
  expect(engine.changes()).toMatchObject([
    { op: 'create', payload: { text: 'Gra' } },
    { op: 'update', payload: { text: 'Gracia' } },
  ]);
});

test('an entity with a merge shows the merged record before the server answers', async () => {
  const { engine } = await setUp();
  await engine.save(score, [{ id: 'trivia', best: 90 }]);
  await engine.save(score, [{ id: 'trivia', best: 40 }]);
  expect(engine.get(score, 'trivia').best).toBe(90);
});

test('starting reads no large record, and the queue holds none', async () => {
  const { engine, fileStore, queueStore, restart } = await setUp();
  const [sent, unsent] = ['Enviada', 'Sin enviar'].map((title) =>
    ownSong(title, { lyrics: 'Letra' }),
  );
  await engine.save(ownSongEntity, [sent]);
  await engine.sync();
  await engine.save(ownSongEntity, [unsent]);

  const read = vi.spyOn(fileStore, 'read');
  const restarted = await restart();
  const readAtStart = read.mock.calls.map(([key]) => fileStore.texts.get(key));
  expect([...readAtStart, ...queueStore.texts.values()].join()).not.toContain('Letra');
  expect(await restarted.readWhole(ownSongEntity, sent.id)).toMatchObject(sent);
  expect(await restarted.readWhole(ownSongEntity, unsent.id)).toMatchObject(unsent);
});

test('a damaged copy is pulled again, and a change in a later format is left alone', async () => {
  const { engine, fileStore, queueStore, transport, restart } = await setUp();
  await engine.save(note, notes('uno'));
  await engine.sync();
  fileStore.texts.set('table.note', '{"format":1,"da');
  queueStore.texts.set('later', '{"format":2,"data":"?"}');
  await (await restart()).sync();
  expect(transport.mock.lastCall[0]).toMatchObject({ cursor: 0, changes: [] });
  expect(await queueStore.keys()).toEqual(['later']);
});

test('an own song whose file is damaged is pulled again', async () => {
  const { engine, fileStore, transport } = await setUp();
  const song = ownSong('Dañada');
  await engine.save(ownSongEntity, [song]);
  await engine.sync();
  fileStore.texts.set(`record.ownSong.${song.id}`, '');
  expect(await engine.readWhole(ownSongEntity, song.id)).toBeNull();
  await engine.sync();
  expect(transport.mock.lastCall[0].cursor).toBe(0);
});

test('an answer that arrives after closing is not stored', async () => {
  const { engine, fileStore, transport } = await setUp();
  transport.mockImplementationOnce(async (request) => {
    await engine.close();
    return accepting(request);
  });
  await expect(engine.sync()).rejects.toThrow('closed');
  expect(await fileStore.keys()).toEqual([]);
});

test('the wait doubles with each failure, up to a limit', () => {
  const delays = [1, 2, 3, 5000].map((failures) => retryDelayMs(failures, () => 1));
  expect(delays).toEqual([2000, 4000, 8000, LONGEST_RETRY_MS]);
});
