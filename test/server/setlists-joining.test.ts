import { notificationEvent } from '@salterio/core/contracts/notifications';
import { setlistCalls, setlistEntity } from '@salterio/core/contracts/setlists';
import { stageEvents } from '@salterio/core/contracts/stage';
import { MAX_MEMBERS } from '@salterio/core/rules/setlists';
import { HOUR_MS } from '@salterio/core/time';
import { afterAll, expect, test } from 'vitest';

import { startTestServer, type TestUser } from '../support/server';
import { createSetlist, invitationTo, joinSetlist, titlesOn } from '../support/setlists';
import { storedRows } from '../support/stored-rows';
import { openDevice } from '../support/sync';

const server = await startTestServer();
afterAll(() => server.stop());

async function invited() {
  const owner = await server.signUp();
  const made = await createSetlist(server, owner);
  return { ...made, owner, token: await invitationTo(made.setlistId, owner) };
}

/** `joined`, or the refusal's code. */
async function scan(token: string, user?: TestUser): Promise<string> {
  const socket = await (user ?? (await server.signUp())).connect();
  return socket.send(stageEvents.join, { token }).then(
    () => 'joined',
    ({ code }) => code,
  );
}

test('a token is stored hashed and lasts 24 hours, and membership outlasts it', async () => {
  const { setlistId, token } = await invited();
  const member = await server.signUp();
  server.clock.advance(23.9 * HOUR_MS);
  expect(await scan(token, member)).toBe('joined');
  expect(await scan(token, member), 'a second scan').toBe('joined');
  expect(await storedRows(server, [token])).toEqual([]);

  server.clock.advance(0.1 * HOUR_MS);
  expect(await scan(token)).toBe('invitation-expired');
  expect(await scan('x'.repeat(32))).toBe('invitation-unknown');
  expect(await (await member.connect()).send(stageEvents.join, { setlistId })).toMatchObject({
    setlistId,
  });
});

test("a member revokes their own tokens, and the owner everyone's", async () => {
  const { setlistId: id, owner, token } = await invited();
  const member = await server.signUp();
  await scan(token, member);

  const first = await invitationTo(id, member);
  await member.call(setlistCalls.revoke, { params: { id } });
  expect([await scan(first), await scan(token)]).toEqual(['invitation-unknown', 'joined']);

  const second = await invitationTo(id, member);
  await owner.call(setlistCalls.revoke, { params: { id } });
  for (const revoked of [second, token]) expect(await scan(revoked)).toBe('invitation-unknown');
});

test('whoever left may come back by the same link, and whoever was removed may not', async () => {
  const { setlistId: id, owner, token } = await invited();
  const member = await server.signUp();
  const params = { id, userId: member.user.id };
  await scan(token, member);
  await member.call(setlistCalls.removeMember, { params });
  expect(await scan(token, member)).toBe('joined');
  await owner.call(setlistCalls.removeMember, { params });
  expect(await scan(token, member)).toBe('invitation-unknown');
});

test('thirty members hold under simultaneous joins', async () => {
  const { setlistId, device, token } = await invited();
  const outcomes = await Promise.all(Array.from({ length: 50 }, () => scan(token)));
  expect(outcomes.filter((outcome) => outcome === 'joined')).toHaveLength(MAX_MEMBERS - 1);
  expect(new Set(outcomes)).toEqual(new Set(['joined', 'band-full']));
  await device.sync();
  expect(device.get(setlistEntity, setlistId)?.members).toHaveLength(MAX_MEMBERS);
});

test('a past bandmate is added with no scan and is told, and a stranger cannot be', async () => {
  const { setlistId: pastId, owner, device } = await invited();
  const [mate, stranger] = [await server.signUp(), await server.signUp()];
  const arrival = (await owner.connect()).next(notificationEvent);
  const socket = await joinSetlist(pastId, owner, mate);
  expect(await arrival).toMatchObject({ kind: 'setlist-joined', refId: pastId });
  await device.remove(setlistEntity, [pastId]).then(device.sync);

  const { setlistId: id } = await createSetlist(server, owner);
  const add = ({ user }: TestUser) =>
    owner.call(setlistCalls.addMember, { params: { id }, body: { userId: user.id } });
  expect((await owner.call(setlistCalls.bandmates)).items).toMatchObject([
    { userId: mate.user.id },
  ]);
  await expect(add(stranger)).rejects.toMatchObject({ status: 404 });

  const [told] = await Promise.all([socket.next(notificationEvent), add(mate)]);
  expect(told).toMatchObject({ kind: 'setlist-invitation', refId: id });
  const phone = await openDevice(mate);
  await phone.sync();
  expect(titlesOn(phone)).toHaveLength(3);
});
