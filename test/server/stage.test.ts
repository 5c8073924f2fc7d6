import { setlistCalls, setlistItemEntity } from '@salterio/core/contracts/setlists';
import { stageEvents } from '@salterio/core/contracts/stage';
import { HOUR_MS } from '@salterio/core/time';
import { stageStates } from '@salterio/server/features/stage/tables';
import { eq } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../support/server';
import { createSetlist, joinSetlist } from '../support/setlists';

const server = await startTestServer();
afterAll(() => server.stop());

async function band() {
  const [leader, member] = [await server.signUp(), await server.signUp()];
  const made = await createSetlist(server, leader);
  const { setlistId, items } = made;
  const follower = await joinSetlist(setlistId, leader, member);
  const lead = await leader.connect();
  const read = () => lead.send(stageEvents.join, { setlistId });
  await read();
  const moveTo = (seq: number, chordIndex = seq) => {
    return { setlistId, seq, itemId: items[1].id, itemIndex: 1, sectionIndex: 1, chordIndex };
  };
  return { ...made, leader, member, lead, follower, read, moveTo };
}

test('a state is broadcast only once it is stored, and a join brings all of it', async () => {
  const { setlistId, leader, lead, follower, read, moveTo } = await band();
  const heard = follower.collect(stageEvents.state);

  const { moving } = await server.db.transaction(async (tx) => {
    await tx.select().from(stageStates).where(eq(stageStates.setlistId, setlistId)).for('update');
    const moving = lead.send(stageEvents.update, moveTo(1));
    await read();
    await follower.send(stageEvents.join, { setlistId });
    expect(heard).toEqual([]);
    return { moving };
  });

  const state = { ...moveTo(1), leaderId: leader.user.id };
  expect(await moving).toMatchObject(state);
  await expect.poll(() => heard).toMatchObject([state]);
  expect(await read()).toMatchObject(state);
});

test('only the leader moves, only forward in seq, and only members hear', async () => {
  const { setlistId, lead, follower, read, moveTo } = await band();
  const stranger = await (await server.signUp()).connect();
  const overheard = stranger.collect(stageEvents.state);
  const refusal = (status: number) => ({ status });

  await expect(stranger.send(stageEvents.join, { setlistId })).rejects.toMatchObject(refusal(404));
  await lead.send(stageEvents.update, moveTo(1));
  await expect(lead.send(stageEvents.update, moveTo(1, 9))).rejects.toMatchObject(refusal(409));
  await expect(lead.send(stageEvents.update, moveTo(2, -1))).rejects.toMatchObject(refusal(400));
  await expect(follower.send(stageEvents.update, moveTo(2))).rejects.toMatchObject(refusal(403));
  await expect(follower.send(stageEvents.pulse, { setlistId })).rejects.toMatchObject(refusal(403));
  await expect(stranger.send(stageEvents.update, moveTo(2))).rejects.toMatchObject(refusal(404));
  const nobody = await server.anonymous.connect();
  await expect(nobody.send(stageEvents.join, { setlistId })).rejects.toMatchObject(refusal(401));

  expect(await read()).toMatchObject(moveTo(1));
  expect(overheard).toEqual([]);
  expect(await lead.send(stageEvents.update, moveTo(2 ** 31 - 1, 5))).toMatchObject({ seq: 2 });
});

test('the band stays on its song when the list changes', async () => {
  const { items, device, lead, read, moveTo } = await band();
  await lead.send(stageEvents.update, moveTo(1));
  const after = async (edit: Promise<void>) => edit.then(device.sync).then(read);

  const reordered = await after(device.save(setlistItemEntity, [{ ...items[0], position: 'a5' }]));
  expect(reordered).toMatchObject({ itemId: items[1].id, itemIndex: 0, sectionIndex: 1 });

  const removed = await after(device.remove(setlistItemEntity, [items[1].id]));
  expect(removed).toMatchObject({
    itemId: items[2].id,
    itemIndex: 0,
    sectionIndex: 0,
    chordIndex: 0,
  });
});

test('the leader hands over, and the owner can take the lead back', async () => {
  const { setlistId, leader, member, lead, follower, read, moveTo } = await band();
  const to = ({ user }: typeof leader) => ({
    params: { id: setlistId },
    body: { userId: user.id },
  });

  await expect(member.call(setlistCalls.handOver, to(member))).rejects.toMatchObject({
    status: 403,
  });
  await expect(leader.call(setlistCalls.handOver, to(await server.signUp()))).rejects.toMatchObject(
    { status: 404 },
  );
  const news = follower.next(stageEvents.state);
  await leader.call(setlistCalls.handOver, to(member));
  expect(await news).toMatchObject({ leaderId: member.user.id, seq: 1 });
  await expect(lead.send(stageEvents.update, moveTo(2))).rejects.toMatchObject({ status: 403 });
  await follower.send(stageEvents.update, moveTo(2));

  await leader.call(setlistCalls.handOver, to(leader));
  expect(await read()).toMatchObject({ leaderId: leader.user.id, chordIndex: 2 });
});

test('the state says how long the leader has been quiet', async () => {
  const { setlistId, lead, read } = await band();
  expect((await read()).leaderQuietMs).toBeNull();
  await lead.send(stageEvents.pulse, { setlistId });
  server.clock.advance(HOUR_MS);
  expect((await read()).leaderQuietMs).toBeGreaterThanOrEqual(HOUR_MS);
  expect((await lead.send(stageEvents.pulse, { setlistId })).leaderQuietMs).toBeLessThan(HOUR_MS);
});
