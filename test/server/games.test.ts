import { gameCalls } from '@salterio/core/contracts/games';
import { progressEntity } from '@salterio/core/games/progress';
import { BOARD_ROWS } from '@salterio/core/rules/games';
import { WEEK_MS } from '@salterio/core/time';
import { HIGHEST_TRIVIA_SCORE } from '@salterio/core/trivia/score';
import { users } from '@salterio/server/features/accounts/tables';
import { follows, restrictions } from '@salterio/server/features/people/tables';
import { eq } from 'drizzle-orm';
import { afterAll, afterEach, expect, test } from 'vitest';

import { progressOf, syncScores } from '../support/games';
import { insertChurch } from '../support/people';
import { startTestServer } from '../support/server';
import { openDevice } from '../support/sync';

const server = await startTestServer();
afterEach(() => server.clock.reset());
afterAll(() => server.stop());

async function player(displayName, scores, values = {}) {
  const account = await server.signUp({ displayName, ...values });
  await syncScores(account, 'trivia', scores);
  return account;
}

async function boardOf(viewer, among, period = 'all', game = 'trivia') {
  const { rows } = await viewer.call(gameCalls.board, {
    params: { game },
    query: { among, period },
  });
  return rows.map(({ rank, displayName, score }) => `${rank} ${displayName} ${score}`);
}

test('two devices that played offline end with the better score of each level', async () => {
  const singer = await server.signUp();
  const first = await syncScores(singer, 'psalmist', [90, 40]);
  const second = await syncScores(singer, 'psalmist', [60, 70, 55]);
  await first.sync();
  for (const device of [first, second]) {
    expect(device.get(progressEntity, 'psalmist').scores).toEqual([90, 70, 55]);
  }
  expect(await boardOf(singer, 'friends', 'all', 'psalmist')).toEqual(['1 Guitarrista 215']);
});

test.each([
  ['a take above 100', progressOf('psalmist', [101])],
  ['more than ten instant answers give', progressOf('trivia', [HIGHEST_TRIVIA_SCORE + 1])],
  ['more than a level holds', progressOf('sanctuary', [9000])],
  ['a level that does not exist', progressOf('trivia', [1, 1, 1, 1, 1])],
  ['a skipped level', { ...progressOf('sanctuary', [900]), scores: [900, 0, 900] }],
  ['a week better than the best', { ...progressOf('trivia', [5000]), scores: [600] }],
  [
    'an unearned ability',
    { ...progressOf('sanctuary', [900]), abilities: { shield: 3, stillness: 0, manna: 0 } },
  ],
])('the server refuses %s', async (_, progress) => {
  const cheat = await server.signUp();
  const device = await openDevice(cheat);
  await device.save(progressEntity, [progress]);
  await device.sync();
  expect(JSON.stringify(device.changes()[0].refusal)).toContain('impossible-score');
  expect(await boardOf(cheat, 'friends', 'all', progress.id)).toEqual([]);
});

test('the board of friends holds the viewer and whom they follow, and ties share a rank', async () => {
  const viewer = await player('Piano', [1000, 500]);
  const friends = [await player('Bajo', [4000]), await player('Bajo', [3000, 1000])];
  await player('Desconocido', [9000]);
  await server.db
    .insert(follows)
    .values(friends.map(({ user }) => ({ followerId: viewer.user.id, targetUserId: user.id })));

  expect(await boardOf(viewer, 'friends')).toEqual(['1 Bajo 4000', '1 Bajo 4000', '3 Piano 1500']);
  expect(await boardOf(viewer, 'friends', 'all', 'sanctuary')).toEqual([]);
  expect(await boardOf(viewer, 'church')).toEqual([]);
});

test("a church's board leaves out other churches, blocks and suspended members", async () => {
  const member = { churchId: (await insertChurch(server.db)).id };
  const viewer = await player('Piano', [1000], member);
  await player('Voz', [2000], member);
  await player('Visita', [3000], { churchId: (await insertChurch(server.db)).id });
  const blocker = await player('Bloquea', [4000], member);
  await server.db
    .insert(restrictions)
    .values({ userId: blocker.user.id, targetId: viewer.user.id, kind: 'block' });
  const suspended = await player('Suspendido', [5000], member);
  await server.db.update(users).set({ suspended: true }).where(eq(users.id, suspended.user.id));

  expect(await boardOf(viewer, 'church')).toEqual(['1 Voz 2000', '2 Piano 1000']);
});

test('each week starts from nothing, and counts a play that beats no record', async () => {
  const viewer = await player('Piano', [6000]);
  expect(await boardOf(viewer, 'friends', 'week')).toEqual(['1 Piano 6000']);

  server.clock.advance(WEEK_MS);
  expect(await boardOf(viewer, 'friends', 'week')).toEqual([]);
  await syncScores(viewer, 'trivia', [2500], server.clock.now());
  expect(await boardOf(viewer, 'friends', 'week')).toEqual(['1 Piano 2500']);
  expect(await boardOf(viewer, 'friends', 'all')).toEqual(['1 Piano 6000']);
});

test('a viewer below the last row still sees their own place', async () => {
  const member = { churchId: (await insertChurch(server.db)).id };
  const viewer = await player('Piano', [500], member);
  await Promise.all(
    Array.from({ length: BOARD_ROWS + 2 }, (_, index) => player('Coro', [600 + index], member)),
  );
  const board = await boardOf(viewer, 'church');
  expect(board).toHaveLength(BOARD_ROWS + 1);
  expect(board.at(-1)).toBe(`${BOARD_ROWS + 3} Piano 500`);
});
