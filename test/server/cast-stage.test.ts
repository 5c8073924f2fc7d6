import { castCalls, castChangedEvent } from '@salterio/core/contracts/cast';
import { setlistCalls, setlistEntity, setlistItemEntity } from '@salterio/core/contracts/setlists';
import { stageEvents } from '@salterio/core/contracts/stage';
import { followStage } from '@salterio/server/features/cast/follow';
import { afterAll, expect, test } from 'vitest';

import { createCountingRelay } from '../fakes/cast-relay';
import { deckSaying, joinAsScreen, startCast } from '../support/cast';
import { startTestServer } from '../support/server';
import { createSetlist, joinSetlist } from '../support/setlists';

const relay = createCountingRelay();
const server = await startTestServer({ services: { cast: relay } });
afterAll(() => server.stop());

const VERSE = 'Vienes con la luz de la mañana\nLlenas de tu paz esta casa';
const CHORUS = 'Te damos gracias, Señor';
const SECOND_SONG = 'Hay un sitio en tu mesa para mí';

/** The session belongs to a member who does not lead, as a projectionist's would. */
async function arrange(firstItem = {}) {
  const [leader, owner] = [await server.signUp(), await server.signUp()];
  const list = await createSetlist(server, leader, firstItem);
  const { setlistId, items } = list;
  await joinSetlist(setlistId, leader, owner);
  const { code, push } = await startCast(owner);
  await push({ setlistId });
  const screen = await joinAsScreen(server.url, code);
  const socket = await leader.connect();
  let seq = 0;
  const move = (itemIndex, sectionIndex, chordIndex = 0) =>
    socket.send(stageEvents.update, {
      setlistId,
      itemId: items[itemIndex].id,
      itemIndex,
      sectionIndex,
      chordIndex,
      seq: ++seq,
    });
  const shown = async () => (await screen.now()).text;
  return { ...list, leader, owner, code, push, screen, move, shown };
}

test("Stage moves the wall by itself, in the item's section order", async () => {
  const { owner, move, shown } = await arrange({ sectionOrder: ['C', 'V1'] });
  expect(await shown()).toBe(CHORUS);
  const news = (await owner.connect()).next(castChangedEvent);
  await move(0, 1);
  await news;
  expect(await shown()).toBe(VERSE);
});

test('chords within a slide wake no screen, and a blackout outlasts moves', async () => {
  const { code, push, move, shown } = await arrange();
  await move(0, 0, 1);
  await shown();
  const { seq } = await push({ blackout: true });
  const told = relay.told;
  for (const chord of [2, 3, 4])
    await move(0, 0, chord).then(() => followStage(server.context, code));
  expect(relay.told).toBe(told);

  await move(1, 0);
  expect(await shown()).toBe('');
  expect(await push({ blackout: false })).toMatchObject({ seq: seq + 2 });
  expect(await shown()).toBe(SECOND_SONG);
});

test('a push holds the wall until the band plays another song', async () => {
  const { push, move, shown } = await arrange();
  await move(0, 1);
  await shown();
  await push({ deck: deckSaying('Oremos') });
  await move(0, 2);
  expect(await shown()).toBe('Oremos');
  await move(1, 0);
  expect(await shown(), 'the next song is only cued').toBe('Oremos');
  await move(1, 0, 1);
  expect(await shown()).toBe(SECOND_SONG);
});

test('once told not to follow, it stays until told again', async () => {
  const { push, move, shown } = await arrange();
  await push({ following: false });
  await push({ deck: deckSaying('Oremos') });
  await move(1, 0, 1);
  expect(await shown()).toBe('Oremos');
  await push({ following: true });
  expect(await shown()).toBe(SECOND_SONG);
});

test('members push, but only the owner links or ends, and only to a list of theirs', async () => {
  const { leader, code, push, setlistId, shown } = await arrange();
  expect((await leader.call(castCalls.list)).sessions).toMatchObject([{ code }]);
  await push({ deck: deckSaying('Bienvenidos') }, leader);
  expect(await shown()).toBe('Bienvenidos');

  await expect(push({ setlistId: null }, leader)).rejects.toMatchObject({ status: 403 });
  await expect(leader.call(castCalls.end, { params: { code } })).rejects.toMatchObject({
    status: 403,
  });
  const strangers = await startCast(await server.signUp());
  await expect(strangers.push({ setlistId })).rejects.toMatchObject({ status: 404 });
});

test('an owner who is removed from the list loses its songs, and the band their screen', async () => {
  const { leader, owner, push, setlistId, move, shown } = await arrange();
  await leader.call(setlistCalls.removeMember, {
    params: { id: setlistId, userId: owner.user.id },
  });
  await expect(push({ blackout: true }, leader)).rejects.toMatchObject({ status: 404 });
  await move(1, 0);
  expect(await shown()).toBe(VERSE);
  expect((await owner.call(castCalls.list)).sessions).toMatchObject([{ setlistId: null }]);
});

test('the wall follows a removed song, and outlives a deleted list', async () => {
  const { device, items, setlistId, push, shown } = await arrange();
  await device.remove(setlistItemEntity, [items[0].id]);
  await device.sync();
  expect(await shown()).toBe(SECOND_SONG);
  await device.remove(setlistEntity, [setlistId]);
  await device.sync();
  expect(await push({})).toMatchObject({ setlistId: null, following: false });
  expect(await shown()).toBe(SECOND_SONG);
});
