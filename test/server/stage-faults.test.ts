import { setlistCalls } from '@salterio/core/contracts/setlists';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import { proxyDatabase } from '../support/database-proxy';
import { startTestServer } from '../support/server';
import { spawnServer } from '../support/server-process';
import { createSetlist, joinSetlist } from '../support/setlists';
import { openStage, type OpenStage } from '../support/stage';

const PATIENT = { timeout: 60_000, interval: 50 };
const SLOW_TEST = { timeout: 240_000 };

/** Arranges bands, and is the healthy process beside the ones that fail. */
const server = await startTestServer();
afterAll(() => server.stop());

async function startProcess(DATABASE_URL: string, PORT = '0') {
  const { SMTP_URL, SECRET, PUBLIC_URL, MEDIA_DIR } = server.context.config;
  const child = spawnServer({
    env: { SMTP_URL, SECRET, PUBLIC_URL, MEDIA_DIR, DATABASE_URL, PORT },
    args: ['--import=tsx', 'server/src/main.ts'],
  });
  onTestFinished(async () => void (await child.stop('SIGKILL')));
  return { ...child, url: await child.listening };
}

/** A band on Stage, each player at one of `urls` and the leader at the first. */
async function playingBand(urls: string[]) {
  const users = await Promise.all(urls.map(() => server.signUp()));
  const { setlistId, items } = await createSetlist(server, users[0]);
  for (const member of users.slice(1)) await joinSetlist(setlistId, users[0], member);
  const stages = users.map((user, index) => openStage(urls[index], user, setlistId));
  onTestFinished(() => stages.forEach((stage) => stage.close()));

  const play = (chordIndex: number) =>
    stages[0].move({ itemId: items[1].id, itemIndex: 1, sectionIndex: 1, chordIndex });
  play(1);
  await expectAll(stages, 'live on 1');
  return { setlistId, users, stages, play };
}

function expectAll(stages: OpenStage[], expected: string) {
  const describe = ({ view }: OpenStage) =>
    `${view().link === 'live' ? 'live' : 'down'} on ${view().position.chordIndex}`;
  return expect.poll(() => stages.map(describe), PATIENT).toEqual(stages.map(() => expected));
}

test('a killed process loses no position, and its players return', SLOW_TEST, async () => {
  const { DATABASE_URL } = server.context.config;
  const doomed = await startProcess(DATABASE_URL);
  const resting = await playingBand([doomed.url, doomed.url]);
  const playing = await playingBand([doomed.url, doomed.url, server.url]);

  await doomed.stop('SIGKILL');
  await expectAll([...resting.stages, playing.stages[0]], 'down on 1');
  for (const chordIndex of [2, 3, 4]) playing.play(chordIndex);

  await startProcess(DATABASE_URL, new URL(doomed.url).port);
  await expectAll(resting.stages, 'live on 1');
  await expectAll(playing.stages, 'live on 4');
  expect(playing.stages[2].memory().state?.seq, 'only the latest move was sent').toBe(2);
});

test('two processes carry a band through the loss of PostgreSQL', SLOW_TEST, async () => {
  const database = await proxyDatabase(server.context.config.DATABASE_URL);
  onTestFinished(database.close);
  const [one, two] = await Promise.all([startProcess(database.url), startProcess(database.url)]);
  const { setlistId, users, stages, play } = await playingBand([
    one.url,
    one.url,
    two.url,
    two.url,
  ]);
  const [leader, , remote, removed] = stages;

  database.cut();
  play(2);
  await expectAll([leader], 'down on 2');
  // One phone reconnects while no session can be checked, and one loses its place unheard.
  remote.socket.io.engine.close();
  await users[0].call(setlistCalls.removeMember, {
    params: { id: setlistId, userId: users[3].user.id },
  });
  await new Promise((resolve) => remote.socket.io.once('reconnect', resolve));

  database.restore();
  await expectAll(stages.slice(0, 3), 'live on 2');
  play(3);
  await expectAll(stages.slice(0, 3), 'live on 3');
  await expectAll([removed], 'down on 1');
  expect(await Promise.all([one.stop(), two.stop()]), one.output()).toEqual([0, 0]);
});
