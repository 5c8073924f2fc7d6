import { CAST_THEMES } from '@salterio/core/cast/themes';
import { castCalls, castChangedEvent } from '@salterio/core/contracts/cast';
import {
  CAST_GUESS_RATE,
  CAST_IDLE_HOURS,
  SCREEN_GONE_MS,
  SCREEN_WAIT_MS,
} from '@salterio/core/rules/cast';
import { HOUR_MS } from '@salterio/core/time';
import { sweepCasts } from '@salterio/server/features/cast/feature';
import { castSessions } from '@salterio/server/features/cast/tables';
import { rateLimits } from '@salterio/server/features/limits/tables';
import { afterAll, afterEach, expect, test } from 'vitest';

import { deckSaying, joinAsScreen, startCast } from '../support/cast';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.stop());
afterEach(async () => {
  server.clock.reset();
  await server.db.delete(rateLimits);
});

const GONE = { status: 404, code: 'not-found' };
const join = (code) => server.anonymous.call(castCalls.join, { body: { code } });

async function arrange() {
  const owner = await server.signUp();
  const cast = await startCast(owner);
  return { owner, ...cast, screen: await joinAsScreen(server.url, cast.code) };
}

test('a screen shows each push, and learns nothing but its slide', async () => {
  const { push, screen } = await arrange();
  const after = async (change) => (await Promise.all([screen.next(), push(change)]))[0];

  const first = await after({ deck: deckSaying('Uno', 'Dos') });
  expect(first.text).toBe('Uno');
  expect(JSON.stringify(first)).not.toContain('Dos');
  expect(await after({ index: 99, theme: 'paper' })).toMatchObject({
    text: 'Dos',
    colors: CAST_THEMES.paper,
  });
  expect(await after({ blackout: true })).toMatchObject({ text: '', colors: CAST_THEMES.night });
  expect(await after({ blackout: false })).toMatchObject({ text: 'Dos' });
});

test('a user has one session, whose code may be typed loosely', async () => {
  const owner = await server.signUp();
  const [{ code }, second] = await Promise.all([startCast(owner), startCast(owner)]);
  expect(second.code).toBe(code);
  expect(await join(` ${code.slice(0, 3)}-${code.slice(3)}`.toLowerCase())).toEqual(
    await join(code),
  );
});

test("neither the code nor a screen's token lets anyone push", async () => {
  const { push, screen } = await arrange();
  await expect(push({ blackout: true }, await server.signUp())).rejects.toMatchObject(GONE);
  await expect(push({ blackout: true }, server.clientFor(screen.token))).rejects.toMatchObject({
    status: 401,
  });
});

test('the remote hears a screen arrive, and finds out when it has gone', async () => {
  const owner = await server.signUp();
  const { code } = await startCast(owner);
  const news = (await owner.connect()).next(castChangedEvent);
  const isConnected = async () => (await owner.call(castCalls.list)).sessions[0].screenConnected;

  expect(await isConnected()).toBe(false);
  await joinAsScreen(server.url, code);
  expect(await news).toEqual({ code, seq: 1 });
  expect(await isConnected()).toBe(true);
  server.clock.advance(SCREEN_GONE_MS);
  expect(await isConnected()).toBe(false);
});

test('ending a session sends its screen away', async () => {
  const { owner, code, screen } = await arrange();
  const sentAway = expect(screen.next()).rejects.toMatchObject(GONE);
  await owner.call(castCalls.end, { params: { code } });
  await sentAway;
  await expect(join(code)).rejects.toMatchObject(GONE);
});

test('a code lasts while it is used, and an open screen alone does not keep it', async () => {
  const { owner, code, push, screen } = await arrange();
  server.clock.advance((CAST_IDLE_HOURS - 1) * HOUR_MS);
  await push({ theme: 'ember' });
  server.clock.advance((CAST_IDLE_HOURS - 1) * HOUR_MS);
  await screen.now();
  server.clock.advance(HOUR_MS);

  for (const attempt of [() => join(code), screen.now, () => push({ index: 0 })]) {
    await expect(attempt()).rejects.toMatchObject(GONE);
  }
  expect((await startCast(owner)).code).not.toBe(code);
  await sweepCasts.run(server.context);
  expect(await server.db.$count(castSessions)).toBe(1);
});

test('wrong codes are limited even when sent at once, and right ones are not', async () => {
  const { code, screen } = await arrange();
  for (let count = 0; count <= CAST_GUESS_RATE.points; count++) await join(code);

  const guesses = Array.from({ length: 3 * CAST_GUESS_RATE.points }, () =>
    join('000000').catch(({ status }) => status),
  );
  expect((await Promise.all(guesses)).filter((status) => status !== 429)).toHaveLength(
    CAST_GUESS_RATE.points,
  );
  await expect(join(code)).rejects.toMatchObject({ status: 429 });
  expect(await screen.now()).toMatchObject({ text: '' });
});

test('a screen on another process is woken by a push', async () => {
  const sibling = await server.startSibling();
  try {
    const { code, push } = await startCast(await server.signUp());
    const screen = await joinAsScreen(sibling.url, code);
    let woken = false;
    sibling.context.cast.listen(screen.token, () => (woken = true));
    const [view] = await Promise.all([screen.next(), push({ deck: deckSaying('Amén') })]);
    expect(view.text).toBe('Amén');
    await expect.poll(() => woken, { timeout: SCREEN_WAIT_MS }).toBe(true);
  } finally {
    await sibling.stop();
  }
});

test('a restart answers the waiting screen and keeps its slide', async () => {
  const { owner, push, screen } = await arrange();
  await push({ deck: deckSaying('Uno', 'Dos'), index: 1 });
  const { seq } = await screen.now();
  const seenAt = async () =>
    (await server.db.select().from(castSessions)).find((row) => row.ownerId === owner.user.id)
      .screenSeenAt;
  const before = await seenAt();
  server.clock.advance(1);
  const waiting = screen.next();
  await expect.poll(seenAt, { timeout: SCREEN_WAIT_MS }).not.toEqual(before);

  await server.restart();
  expect(await waiting).toMatchObject({ seq, text: 'Dos' });
  await expect.poll(screen.now, { timeout: SCREEN_WAIT_MS }).toMatchObject({ text: 'Dos' });
});
