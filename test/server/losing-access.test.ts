import { accountCalls, authCalls } from '@salterio/core/contracts/accounts';
import { castCalls } from '@salterio/core/contracts/cast';
import { setlistCalls, setlistEntity } from '@salterio/core/contracts/setlists';
import { stageEvents } from '@salterio/core/contracts/stage';
import { triviaEvents } from '@salterio/core/contracts/trivia';
import { ROOM_LIFETIME_MS } from '@salterio/core/rules/trivia';
import { HOUR_MS } from '@salterio/core/time';
import { findCaller } from '@salterio/server/features/accounts/sessions';
import { sessions } from '@salterio/server/features/accounts/tables';
import { stageRoom } from '@salterio/server/features/stage/audience';
import { sweepRooms } from '@salterio/server/features/trivia/feature';
import { triviaChannel } from '@salterio/server/features/trivia/referee';
import { eq } from 'drizzle-orm';
import { afterAll, afterEach, expect, test } from 'vitest';

import { joinAsScreen, startCast } from '../support/cast';
import { startTestServer } from '../support/server';
import { createSetlist, invitationTo } from '../support/setlists';
import { openDevice } from '../support/sync';

const PATIENT = { timeout: 20_000 };

const server = await startTestServer();
const sibling = await server.startSibling();
afterEach(() => server.clock.reset());
afterAll(async () => {
  await sibling.stop();
  await server.stop();
});

async function enterOnBothProcesses(users, event, payload) {
  for (const user of users) {
    for (const { url } of [server, sibling]) await (await user.connect(url)).send(event, payload);
  }
}

/** Waits until each process has just these users' sockets in the room. */
function expectListeners(room: string, users) {
  const listenersAt = async ({ context }) =>
    (await context.io.local.in(room).fetchSockets()).map(({ data }) => data.user.id);
  const ids = users.map(({ user }) => user.id);
  return expect
    .poll(() => Promise.all([server, sibling].map(listenersAt)), PATIENT)
    .toEqual([ids, ids]);
}

const ENDS_OF_A_SESSION = {
  'signs out': ({ member }) => member.call(authCalls.signOut),
  'deletes their account': ({ member }) => member.call(accountCalls.remove),
};

async function bandOnStage() {
  const [leader, member] = [await server.signUp(), await server.signUp()];
  const { setlistId, device } = await createSetlist(server, leader);
  const token = await invitationTo(setlistId, leader);
  await enterOnBothProcesses([leader, member], stageEvents.join, { token });
  await expectListeners(stageRoom(setlistId), [leader, member]);
  const { push } = await startCast(leader);
  await push({ setlistId, following: true });
  await push({ blackout: true }, member);
  const seat = { params: { id: setlistId, userId: member.user.id } };
  return { leader, member, setlistId, device, push, seat };
}

test.each(
  Object.entries({
    'is removed': ({ leader, seat }) => leader.call(setlistCalls.removeMember, seat),
    leaves: ({ member, seat }) => member.call(setlistCalls.removeMember, seat),
    ...ENDS_OF_A_SESSION,
  }),
)("a member who %s loses the band's Stage and its screen", async (_, lose) => {
  const band = await bandOnStage();
  await lose(band);
  await expectListeners(stageRoom(band.setlistId), [band.leader]);
  await expect(band.push({ blackout: false }, band.member)).rejects.toThrow(/^40[14]/);
});

test('deleting a list empties its Stage and unlinks its screen, unless it is refused', async () => {
  const { leader, member, setlistId, device } = await bandOnStage();
  const membersDevice = await openDevice(member);
  await membersDevice.sync();
  await membersDevice.remove(setlistEntity, [setlistId]);
  await membersDevice.sync();
  await expectListeners(stageRoom(setlistId), [leader, member]);

  await device.remove(setlistEntity, [setlistId]);
  await device.sync();
  await expectListeners(stageRoom(setlistId), []);
  expect(await member.call(castCalls.list)).toEqual({ sessions: [] });
});

async function triviaRoom() {
  const [host, member] = [await server.signUp(), await server.signUp()];
  const { code } = await (await host.connect()).send(triviaEvents.create, { difficulty: 'easy' });
  await enterOnBothProcesses([host, member], triviaEvents.join, { code });
  await expectListeners(triviaChannel(code), [host, member]);
  return { host, member, channel: triviaChannel(code) };
}

test.each(Object.entries(ENDS_OF_A_SESSION))('a player who %s loses the room', async (_, lose) => {
  const room = await triviaRoom();
  await lose(room);
  await expectListeners(room.channel, [room.host]);
});

test('a swept trivia room keeps no listeners for the next one with its code', async () => {
  const { channel } = await triviaRoom();
  server.clock.advance(ROOM_LIFETIME_MS);
  await sweepRooms.run(server.context);
  await expectListeners(channel, []);
});

test("a deleted account's screen is sent away, also on another process", async () => {
  const owner = await server.signUp();
  const screen = await joinAsScreen(sibling.url, (await startCast(owner)).code);
  await owner.call(accountCalls.remove);
  await expect(screen.now()).rejects.toMatchObject({ status: 404 });
});

test('a session that ends while it is being checked lets nobody in', async () => {
  const { user, token } = await server.signUp();
  server.clock.advance(2 * HOUR_MS);
  const waiting = `select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  const { checking } = await server.db.transaction(async (tx) => {
    await tx.delete(sessions).where(eq(sessions.userId, user.id));
    const checking = findCaller(server.context, token);
    await expect.poll(async () => (await server.db.execute(waiting)).rowCount, PATIENT).toBe(1);
    return { checking };
  });
  expect(await checking).toBeNull();
});
