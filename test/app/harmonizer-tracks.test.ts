import { Directory, Paths } from 'expo-file-system';

import { loadTracks } from '@/features/harmonizer/load-tracks';

import { pauseAll, players, statuses } from './support/phone-audio';

const events = { onEnded: jest.fn(), onInterrupted: jest.fn() };
const sounding = () => players.map(({ paused }) => !paused);
let tracks;

async function load(...extensions: string[]) {
  const files = extensions.map((extension) => ({ bytes: new Uint8Array(4), extension }));
  tracks = await loadTracks(files, events);
}

afterEach(() => {
  tracks.release();
  jest.clearAllMocks();
  expect(players).toEqual([]);
  expect(new Directory(Paths.cache, 'sounds').list()).toEqual([]);
});

test('no part starts until all are in place, and they end once', async () => {
  await load('.mp3', '.wav');
  const starting = tracks.playFrom(3);
  expect(sounding()).toEqual([false, false]);
  await starting;
  expect(players).toMatchObject(Array(2).fill({ paused: false, currentTime: 3 }));

  players.forEach((player) => player.reachEnd());
  await statuses();
  expect(events.onEnded).toHaveBeenCalledTimes(1);
  expect(events.onInterrupted).not.toHaveBeenCalled();
});

test('pausing while the parts seek keeps them paused', async () => {
  await load('.mp3');
  const starting = tracks.playFrom(0);
  tracks.pause();
  await starting;
  expect(sounding()).toEqual([false]);
});

test('a jump is no interruption', async () => {
  await load('.mp3');
  await tracks.playFrom(0);
  await tracks.playFrom(5);
  await statuses();
  expect(sounding()).toEqual([true]);
  expect(events.onInterrupted).not.toHaveBeenCalled();
});

test('a call pauses the parts, and they stay paused when the library resumes them', async () => {
  await load('.mp3', '.mp3');
  await tracks.playFrom(0);
  pauseAll();
  await statuses();
  expect(events.onInterrupted).toHaveBeenCalledTimes(1);

  players.forEach((player) => player.play());
  await statuses();
  expect(sounding()).toEqual([false, false]);
});

test('a file that the phone cannot play is refused, and nothing is left behind', async () => {
  jest.useFakeTimers();
  const refused = expect(load('.mp3', '.ogg')).rejects.toThrow('did not load');
  await jest.runAllTimersAsync();
  await refused;
  jest.useRealTimers();
});
