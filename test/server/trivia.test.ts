import { triviaEvents } from '@salterio/core/contracts/trivia';
import {
  AWAY_AFTER_MS,
  COUNTDOWN_MS,
  LATE_ANSWER_MS,
  MAX_ROOM_PLAYERS,
  QUESTION_MS,
  REVEAL_MS,
  ROOM_ENTRY_RATE,
  ROOM_LIFETIME_MS,
} from '@salterio/core/rules/trivia';
import { MINUTE_MS } from '@salterio/core/time';
import { HIGHEST_TRIVIA_SCORE } from '@salterio/core/trivia/score';
import { sweepRooms } from '@salterio/server/features/trivia/feature';
import { triviaRooms } from '@salterio/server/features/trivia/tables';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestServer } from '../support/server';
import { rightChoice } from '../support/trivia';

const { create, join, start, answer, leave } = triviaEvents;

// Time stands still unless a test moves it, so a slow machine changes no score.
let nowMs = Date.now();
const pass = (ms) => (nowMs += ms);

let server;
beforeAll(async () => {
  server = await startTestServer({ services: { clock: { now: () => new Date(nowMs) } } });
});
afterAll(() => server.stop());

async function newPlayer(values, url) {
  const account = await server.signUp(values);
  return { ...account, id: account.user.id, ...(await account.connect(url)) };
}

async function roomOf(...players) {
  const { code } = await players[0].send(create, { difficulty: 'easy' });
  for (const player of players) await player.send(join, { code });
  return code;
}

const look = async (player, code) => (await player.send(join, { code })).room;

async function firstQuestion(host, code) {
  await host.send(start, { code, difficulty: 'easy' });
  pass(COUNTDOWN_MS);
  return look(host, code);
}

function reply(player, { code, round, questionIndex, question }, offset = 0) {
  const choice = (rightChoice(question) + offset) % 4;
  return player.send(answer, { code, round, questionIndex, choice });
}

const scoreIn = (room, player) => room.standings.find(({ userId }) => userId === player.id).score;
const rowsOf = (code) => server.db.select().from(triviaRooms).where(eq(triviaRooms.code, code));

test('a game runs from lobby to podium, and a rematch has new questions and no points', async () => {
  const [host, guest] = [await newPlayer(), await newPlayer()];
  const code = await roomOf(host, guest);
  expect(await look(guest, code.toLowerCase())).toMatchObject({ phase: 'lobby', hostId: host.id });
  await expect(guest.send(start, { code, difficulty: 'easy' })).rejects.toMatchObject({
    status: 403,
  });

  const prompts = [];
  let room = await firstQuestion(host, code);
  expect(await rowsOf(code)).toMatchObject([{ state: 'playing' }]);
  while (room.phase === 'question') {
    prompts.push(room.question.prompt);
    await reply(host, room, 1);
    await reply(guest, room);
    pass(REVEAL_MS);
    room = await look(host, code);
  }
  expect(new Set(prompts).size).toBe(10);
  expect(room).toMatchObject({
    phase: 'finished',
    standings: [
      { userId: guest.id, rank: 1, right: 10, score: HIGHEST_TRIVIA_SCORE },
      { userId: host.id, rank: 2, score: 0 },
    ],
  });

  const rematch = await firstQuestion(host, code);
  expect(rematch).toMatchObject({ round: 2, answered: 0, standings: [{ score: 0 }, { score: 0 }] });
  expect(prompts).not.toContain(rematch.question.prompt);
  await expect(reply(guest, { ...rematch, round: 1 })).rejects.toMatchObject({ status: 409 });
});

test('the server times each answer, takes only the first, and tells the right one afterwards', async () => {
  const [quick, fickle, late] = [await newPlayer(), await newPlayer(), await newPlayer()];
  const code = await roomOf(quick, fickle, late);
  const heard = [];
  late.socket.onAny((_, payload) => heard.push(payload));
  const room = await firstQuestion(quick, code);

  pass(3000);
  await reply(quick, room);
  const first = await reply(fickle, room, 1);
  expect(await reply(fickle, room)).toEqual(first);
  await expect.poll(() => heard.at(-1)).toMatchObject({ answered: 2 });
  expect(JSON.stringify([heard, await look(late, code)])).not.toMatch(
    /"answer"|"verse"|"score":[1-9]/,
  );

  pass(QUESTION_MS + LATE_ANSWER_MS);
  await expect(reply(late, room)).rejects.toMatchObject({ code: 'question-closed' });
  const reveal = await look(late, code);
  expect(reveal.solution.answer).toBe(rightChoice(room.question));
  expect([quick, fickle, late].map((player) => scoreIn(reveal, player))).toEqual([900, 0, 0]);
});

test('of simultaneous answers by one player, exactly one counts', async () => {
  const [host, guest] = [await newPlayer(), await newPlayer()];
  const room = await firstQuestion(host, await roomOf(host, guest));
  const replies = await Promise.all([0, 1, 2, 3].map((offset) => reply(guest, room, offset)));
  expect(new Set(replies.map(({ choice }) => choice)).size).toBe(1);
});

test('a player who drops comes back to their score and their answer', async () => {
  const [host, guest] = [await newPlayer(), await newPlayer()];
  const code = await roomOf(host, guest);
  const first = await firstQuestion(host, code);
  await Promise.all([reply(host, first), reply(guest, first)]);
  pass(REVEAL_MS);
  const { choice } = await reply(guest, await look(guest, code));
  guest.socket.close();

  const back = await (await guest.connect()).send(join, { code });
  expect([back.choice, back.room.questionIndex, scoreIn(back.room, guest)]).toEqual([
    choice,
    1,
    1000,
  ]);
});

test('the game goes on when the host leaves, and the next player becomes host', async () => {
  const [host, guest] = [await newPlayer(), await newPlayer()];
  const code = await roomOf(host, guest);
  await reply(guest, await firstQuestion(host, code));
  const revealed = guest.next(triviaEvents.state);
  await host.send(leave, { code });
  expect(await revealed).toMatchObject({ phase: 'reveal', hostId: guest.id });
});

test('a host who goes silent is stood in for until they return', async () => {
  const [host, guest] = [await newPlayer(), await newPlayer()];
  const code = await roomOf(host, guest);
  pass(AWAY_AFTER_MS);
  expect((await look(guest, code)).hostId).toBe(guest.id);
  expect((await look(host, code)).hostId).toBe(host.id);
});

test('a restart loses no answer and skips no question', async () => {
  const [host, guest] = [await newPlayer(), await newPlayer()];
  const code = await roomOf(host, guest);
  await reply(guest, await firstQuestion(host, code));
  await server.restart(async () => pass(5 * MINUTE_MS));

  const back = await guest.connect();
  const reveal = await look(back, code);
  expect(reveal).toMatchObject({ phase: 'reveal', questionIndex: 0, remainingMs: REVEAL_MS });
  expect(scoreIn(reveal, guest)).toBe(1000);
  pass(REVEAL_MS);
  expect(await look(back, code)).toMatchObject({ questionIndex: 1, remainingMs: QUESTION_MS });
});

test('two processes share a room, and one keeps its clock when the other stops', async () => {
  const sibling = await server.startSibling();
  const [host, guest] = [await newPlayer({}, sibling.url), await newPlayer()];
  const code = await roomOf(host, guest);
  const opened = guest.next(triviaEvents.question);
  await firstQuestion(host, code);
  const room = await opened;
  const revealed = [host, guest].map((player) => player.next(triviaEvents.state));
  await Promise.all([reply(host, room), reply(guest, room)]);
  const [hostSees, guestSees] = await Promise.all(revealed);
  expect(hostSees).toEqual(guestSees);
  expect(hostSees.standings.map(({ score }) => score)).toEqual([1000, 1000]);

  await sibling.stop();
  pass(REVEAL_MS - 20);
  expect((await look(guest, code)).phase).toBe('reveal');
  const next = guest.next(triviaEvents.question);
  pass(20);
  expect(await next).toMatchObject({ questionIndex: 1 });
});

test('a room holds 100 players when more join at once', async () => {
  const players = await Promise.all(
    Array.from({ length: MAX_ROOM_PLAYERS + 5 }, () => newPlayer()),
  );
  const code = await roomOf(players[0]);
  const joins = await Promise.allSettled(players.map((player) => player.send(join, { code })));
  expect(joins.flatMap(({ reason }) => reason?.code ?? [])).toEqual(Array(5).fill('room-full'));
  expect((await look(players[0], code)).standings).toHaveLength(MAX_ROOM_PLAYERS);
  for (const { socket } of players) socket.close();
});

test('strangers, suspended users and bad input are refused', async () => {
  const [host, stranger] = [await newPlayer(), await newPlayer()];
  const room = await firstQuestion(host, await roomOf(host));
  const { code, round } = room;
  const statusOf = (sent) => sent.catch(({ status }) => status);

  expect(await statusOf(reply(stranger, room))).toBe(404);
  expect(await statusOf(stranger.send(start, { code, difficulty: 'easy' }))).toBe(404);
  expect(await statusOf(look(await server.anonymous.connect(), code))).toBe(401);
  expect(await statusOf(look(await newPlayer({ suspended: true }), code))).toBe(403);
  expect(await statusOf(look(host, "'; --"))).toBe(400);
  expect(await statusOf(host.send(answer, { code, round, questionIndex: 0, choice: 4 }))).toBe(400);
});

test('guessing codes is limited, and coming back to a room is not', async () => {
  const player = await newPlayer();
  const code = await roomOf(player);
  for (let guess = 1; guess < ROOM_ENTRY_RATE.points; guess++) {
    await expect(look(player, '00000')).rejects.toMatchObject({ code: 'room-not-found' });
  }
  await expect(look(player, '00000')).rejects.toMatchObject({ status: 429 });
  expect(await look(await player.connect(), code)).toMatchObject({ code });
});

test('an idle room expires and is swept away', async () => {
  const host = await newPlayer();
  const code = await roomOf(host);
  pass(ROOM_LIFETIME_MS);
  await expect(look(host, code)).rejects.toMatchObject({ code: 'room-not-found' });
  await sweepRooms.run(server.context);
  expect(await rowsOf(code)).toEqual([]);
});

test('a deleted account leaves its rooms, and the last to go takes the room along', async () => {
  const [host, guest] = [await newPlayer(), await newPlayer()];
  const code = await roomOf(host, guest);
  await host.http.delete('/me');
  expect(await look(guest, code)).toMatchObject({
    hostId: guest.id,
    standings: [{ userId: guest.id }],
  });
  await guest.http.delete('/me');
  expect(await rowsOf(code)).toEqual([]);
});

test('a host whose heartbeat and farewell arrive together has left', async () => {
  const [host, guest] = [await newPlayer(), await newPlayer()];
  const code = await roomOf(host, guest);
  await Promise.all([host.send(join, { code }), host.send(leave, { code })]);
  expect(await look(guest, code)).toMatchObject({
    hostId: guest.id,
    standings: [{ userId: guest.id }],
  });
});
