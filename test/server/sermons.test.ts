import { draftOutlineCall, outlineEntity } from '@salterio/core/contracts/sermons';
import { DRAFT_RATE } from '@salterio/core/rules/sermons';
import { createOutlineDrafter } from '@salterio/server/features/sermons/drafter';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';

import { sampleDrafter } from '../../dev/stand-ins/drafter';
import { createSmallBible } from '../fakes/bible-source';
import { startTestServer } from '../support/server';
import { openDevice } from '../support/sync';

const JSON_TYPE = { 'content-type': 'application/json' };
const GOOD = {
  title: 'El amor de Dios',
  points: [{ text: 'Dios da.', references: ['Juan 3:16'] }],
};
const saying = (content) => (response) =>
  response.writeHead(200, JSON_TYPE).end(JSON.stringify({ choices: [{ message: { content } }] }));

const asked = [];
let answer;
const model = createServer(async (request, response) => {
  asked.push({ url: request.url, headers: request.headers, body: await json(request) });
  answer(response);
}).listen(0, '127.0.0.1');
await once(model, 'listening');

const env = {
  OUTLINE_MODEL_URL: `http://127.0.0.1:${model.address().port}/v1`,
  OUTLINE_MODEL: 'small',
  OUTLINE_MODEL_KEY: 'key',
};
const server = await startTestServer({ env });
afterAll(() => {
  model.close().closeAllConnections();
  return server.stop();
});

async function suggest(body = {}, on = server) {
  return (await on.signUp()).call(draftOutlineCall, { body: { passage: 'Juan 3:16', ...body } });
}

describe('Suggest', () => {
  test("sends the passage's real text to the operator's model", async () => {
    answer = saying(JSON.stringify(GOOD));
    expect(await suggest({ passage: 'Jo 3,16-17', title: 'Amor', language: 'pt' })).toEqual({
      title: 'El amor de Dios',
      points: ['Dios da. (João 3:16)'],
      droppedReferences: 0,
      sample: false,
    });
    const { url, headers, body } = asked.at(-1);
    expect([url, headers.authorization, body.model]).toEqual([
      '/v1/chat/completions',
      'Bearer key',
      'small',
    ]);
    expect(body.messages[0].content).toContain('Portuguese');
    expect(JSON.parse(body.messages[1].content)).toMatchObject({
      title: 'Amor',
      verses: [{ text: expect.stringContaining('de tal manera amó') }, { reference: 'João 3:17' }],
    });
  });

  test('drops references that do not exist, from the lists and from the prose', async () => {
    const points = [
      { text: 'Cree (Juan 3:99).', references: ['Romanos 5:8', 'Salmo 151', 'Hezequías 3:1'] },
      { text: 'Los 12 lo vieron (4 Juan 1:1; Juan 1:14).', references: ['Juan 1:14'] },
    ];
    answer = saying(
      `<think>{?}</think>\`\`\`json\n${JSON.stringify({ title: 'Fe', points })}\n\`\`\``,
    );
    expect(await suggest()).toMatchObject({
      points: ['Cree. (Romanos 5:8)', 'Los 12 lo vieron (Juan 1:14).'],
      droppedReferences: 4,
    });
  });

  test.each([
    ['prose', saying('Con gusto te ayudo.'), 'model-malformed'],
    ['no content', saying(null), 'model-malformed'],
    ['cut JSON', saying(JSON.stringify(GOOD).slice(0, -2)), 'model-malformed'],
    ['no points', saying('{"title": "Fe", "points": []}'), 'model-malformed'],
    ['a NUL', saying(JSON.stringify({ ...GOOD, title: 'a\0' })), 'model-malformed'],
    ['a web page', (response) => response.end('<html>'), 'model-malformed'],
    ['an error', (response) => response.writeHead(500).end(), 'model-unreachable'],
    ['a refused key', (response) => response.writeHead(401).end(), 'model-unreachable'],
    ['a dropped connection', (response) => response.destroy(), 'model-unreachable'],
  ])('names the failure when the model answers with %s', async (_, behaviour, code) => {
    answer = behaviour;
    await expect(suggest()).rejects.toMatchObject({ status: 502, code });
  });

  test.each([
    ['before its headers', () => {}],
    ['in the middle of its reply', (response) => response.writeHead(200, JSON_TYPE).write('{')],
  ])('gives up on a model that stalls %s', async (_, behaviour) => {
    answer = behaviour;
    const request = { language: 'es', title: '', reference: '', verses: [] };
    await expect(createOutlineDrafter(env, 300).draft(request)).rejects.toMatchObject({
      code: 'model-slow',
    });
  });

  test.each([
    ['Juan 3:99', 'no-such-passage'],
    ['la fe', 'no-such-passage'],
    ['Salmos 1-150', 'passage-too-long'],
  ])('refuses "%s" as %s', async (passage, code) => {
    await expect(suggest({ passage })).rejects.toMatchObject({ status: 422, code });
  });

  test("limits each user's rate", async () => {
    answer = saying(JSON.stringify(GOOD));
    const { call } = await server.signUp();
    const ask = () => call(draftOutlineCall, { body: { passage: 'Juan 3:16' } });
    await Promise.all(Array.from({ length: DRAFT_RATE.points }, ask));
    await expect(ask()).rejects.toMatchObject({ status: 429 });
    expect((await suggest()).title).toBe(GOOD.title);
  });

  test('tries while the model is down use up no drafts', async () => {
    answer = (response) => response.writeHead(503).end();
    const { call } = await server.signUp();
    const ask = () => call(draftOutlineCall, { body: { passage: 'Juan 3:16' } });
    await Promise.allSettled(Array.from({ length: DRAFT_RATE.points }, ask));
    answer = saying(JSON.stringify(GOOD));
    expect((await ask()).title).toBe(GOOD.title);
  });

  test('says so when no model is set up', async () => {
    const bare = await startTestServer();
    onTestFinished(bare.stop);
    await expect(suggest({}, bare)).rejects.toMatchObject({ status: 503, code: 'model-missing' });
  });

  test('the stand-in builds on the passage, and is labelled', async () => {
    const bible = createSmallBible({ Jude: [{ verses: ['Uno.', '', 'Tres.'] }] });
    const dev = await startTestServer({ services: { drafter: sampleDrafter, bible } });
    onTestFinished(dev.stop);
    const { sample, points } = await suggest({ passage: 'Judas 1-3' }, dev);
    expect(sample).toBe(true);
    expect(points.slice(1, -1)).toEqual(['«Uno» (Judas 1:1)', '«Tres» (Judas 1:3)']);
  });
});

test("an outline reaches its owner's other device, and nobody else", async () => {
  const preacher = await server.signUp();
  const [phone, tablet] = [await openDevice(preacher), await openDevice(preacher)];
  const stranger = await openDevice(await server.signUp());
  const outline = {
    id: randomUUID(),
    title: 'Fe',
    passage: 'He 11',
    points: ['a,"b"\\', 'NULL', ''],
  };

  await phone.save(outlineEntity, [outline]);
  await phone.sync();
  await stranger.save(outlineEntity, [{ ...outline, title: 'Mío' }]);
  await stranger.sync();
  await tablet.sync();
  expect(tablet.list(outlineEntity)).toMatchObject([outline]);
  expect(stranger.list(outlineEntity)).toEqual([]);

  await tablet.remove(outlineEntity, [outline.id]);
  await tablet.sync();
  await phone.sync();
  expect(phone.list(outlineEntity)).toEqual([]);
});
