import type { StageState } from '@salterio/core/contracts/stage';
import { TICK_MS } from '@salterio/core/rules/stage';
import { createStageClient, type StageMemory } from '@salterio/core/stage/client';
import fc from 'fast-check';
import { setImmediate as settle } from 'node:timers/promises';
import { expect, test } from 'vitest';

const chord = (chordIndex: number) => ({
  itemId: 'song',
  itemIndex: 0,
  sectionIndex: 0,
  chordIndex,
});

/** `deaf` loses what the server sends, and `mute` what the device does, with no disconnection. */
const NETWORKS = ['up', 'down', 'deaf', 'mute'] as const;

/** The server's rules in memory, with a clock and networks that a test controls. */
function simulate() {
  let nowMs = 0;
  let seenAtMs: number | null = null;
  const stored = { ...chord(0), setlistId: 'list', seq: 0, leaderId: 'leader' };
  const state = (): StageState => ({
    ...stored,
    leaderQuietMs: seenAtMs === null ? null : nowMs - seenAtMs,
  });
  const devices: { tick: () => void; deliver: () => void }[] = [];

  function answer(userId: string, name: string, sent: StageState) {
    if (name === 'stage:join') return state();
    if (userId !== stored.leaderId || sent.seq <= stored.seq) throw new Error('Refused');
    if (name === 'stage:update') Object.assign(stored, sent, { seq: stored.seq + 1 });
    seenAtMs = nowMs;
    for (const { deliver } of devices) deliver();
    return state();
  }

  function open(userId: string, memory?: StageMemory) {
    let network: (typeof NETWORKS)[number] = 'down';
    const client = createStageClient({
      setlistId: 'list',
      userId,
      memory,
      now: () => nowMs,
      onChange: () => {},
      async send({ name }, payload) {
        await Promise.resolve();
        if (network === 'down' || network === 'mute') throw new Error('Lost');
        const reply = answer(userId, name, payload as StageState);
        if (network === 'deaf') throw new Error('Lost');
        return reply as never;
      },
    });
    function setNetwork(next: typeof network) {
      const changesConnection = (next === 'down') !== (network === 'down');
      network = next;
      if (changesConnection) client.setConnected(next !== 'down');
    }
    const deliver = () => (network === 'up' || network === 'mute') && client.hear(state());
    devices.push({ tick: client.tick, deliver });
    setNetwork('up');
    return { ...client, setNetwork, chord: () => client.view().position.chordIndex };
  }

  async function pass(seconds: number) {
    await settle();
    for (let tick = 0; tick < (seconds * 1000) / TICK_MS; tick++) {
      nowMs += TICK_MS;
      for (const device of devices) device.tick();
      await settle();
    }
  }

  return { stored, open, pass, leader: open('leader'), member: open('member') };
}

test('a member who is dropped for 20 s catches up, and no other screen moves', async () => {
  const { leader, member, open, pass } = simulate();
  const other = open('other');
  await pass(1);
  member.setNetwork('down');
  expect(member.view()).toMatchObject({ link: 'reconnecting', alone: false });
  leader.move(chord(8));
  await pass(20);
  expect(member.view()).toMatchObject({ link: 'offline', alone: true, position: chord(0) });

  member.move(chord(30));
  member.setNetwork('up');
  await pass(0);
  expect([leader, member, other].map((each) => each.chord())).toEqual([8, 8, 8]);
  expect(member.view()).toMatchObject({ link: 'live', alone: false });
});

test('a resting leader stays present, and a lost one is offline after 60 s', async () => {
  const { leader, member, pass } = simulate();
  await pass(120);
  expect(member.view().leader).toBe('present');
  leader.move(chord(3));
  await pass(0);

  leader.setNetwork('down');
  await pass(59);
  expect(member.view().leader).toBe('present');
  await pass(1);
  expect(member.view()).toMatchObject({ leader: 'offline', link: 'live', position: chord(3) });

  member.move(chord(9));
  await pass(30);
  expect(member.chord(), 'their own pages stay while nobody leads').toBe(9);
  leader.setNetwork('up');
  await pass(1);
  expect(member.view()).toMatchObject({ leader: 'present', position: chord(3) });
});

test('a leader sends only the latest position, even after the app was closed', async () => {
  const { stored, leader, member, open, pass } = simulate();
  await pass(1);
  leader.setNetwork('down');
  for (const index of [1, 2, 3]) leader.move(chord(index));
  open('leader', leader.memory());
  await pass(0);
  expect([member.chord(), stored.seq]).toEqual([3, 1]);
});

test("a leader's forgotten tablet does not pull the band back", async () => {
  const { leader, member, open, pass } = simulate();
  const tablet = open('leader');
  await pass(1);
  tablet.setNetwork('down');
  tablet.move(chord(40));
  leader.move(chord(5));
  await pass(1);
  tablet.setNetwork('up');
  await pass(1);
  expect([member.chord(), tablet.chord()]).toEqual([5, 5]);
});

test('a lower seq is ignored, except from a server that starts over', async () => {
  const { stored, leader, member, pass } = simulate();
  leader.move(chord(5));
  await pass(1);
  member.hear({ ...stored, ...chord(2), seq: 0, leaderQuietMs: 0 });
  expect(member.chord()).toBe(5);

  member.setNetwork('down');
  Object.assign(stored, chord(2), { seq: 0 });
  member.setNetwork('up');
  await pass(0);
  expect(member.chord()).toBe(2);
});

test("whatever the network loses, the leader's screen never jumps and the band ends there", async () => {
  const event = fc.record({
    leaderNetwork: fc.constantFrom(...NETWORKS),
    memberNetwork: fc.constantFrom(...NETWORKS),
    taps: fc.array(fc.nat(3), { maxLength: 3 }),
    seconds: fc.nat(5),
  });
  const property = fc.asyncProperty(fc.array(event, { maxLength: 15 }), async (events) => {
    const { leader, member, pass } = simulate();
    let last = 0;
    for (const { leaderNetwork, memberNetwork, taps, seconds } of events) {
      leader.setNetwork(leaderNetwork);
      member.setNetwork(memberNetwork);
      for (last of taps) leader.move(chord(last));
      await pass(seconds);
      expect(leader.chord()).toBe(last);
    }
    for (const device of [leader, member]) device.setNetwork('up');
    await pass(8);
    for (const device of [leader, member]) {
      expect(device.view()).toMatchObject({ link: 'live', apart: false, position: chord(last) });
    }
  });
  await fc.assert(property, { seed: 20270110, numRuns: 500 });
});
