import { loadTracks } from '@/features/harmonizer/load-tracks';

const mockFiles = new Set<string>();
const mockCalls: string[] = [];

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  File: function (folder: string, name: string) {
    const uri = `${folder}/${name}`;
    return { uri, write: () => mockFiles.add(uri), delete: () => mockFiles.delete(uri) };
  },
}));

// Like an iPhone, this player never loads Ogg.
jest.mock('expo-audio', () => ({
  setAudioModeAsync: async () => {},
  createAudioPlayer(uri: string) {
    const note = (call: string) => () => mockCalls.push(`${call} ${uri.slice(-3)}`);
    return {
      isLoaded: !uri.endsWith('.ogg'),
      addListener() {},
      pause() {},
      remove() {},
      seekTo: () => Promise.resolve().then(note('sought')),
      play: note('play'),
      release: note('release'),
    };
  },
}));

const load = (...extensions: string[]) =>
  loadTracks(
    extensions.map((extension) => ({ bytes: new Uint8Array(4), extension })),
    () => {},
  );

beforeEach(() => void mockCalls.splice(0));

test('no part starts until all are in place', async () => {
  const tracks = await load('.mp3', '.wav');
  await tracks.playFrom(3);
  expect(mockCalls).toEqual(['sought mp3', 'sought wav', 'play mp3', 'play wav']);
  tracks.release();
  expect(mockFiles.size).toBe(0);
});

test('pausing while the parts seek keeps them paused', async () => {
  const tracks = await load('.mp3');
  const starting = tracks.playFrom(0);
  tracks.pause();
  await starting;
  tracks.release();
  expect(mockCalls).toEqual(['sought mp3', 'release mp3']);
});

test('a file that the phone cannot play is refused, and nothing is left behind', async () => {
  jest.useFakeTimers();
  const refused = expect(load('.mp3', '.ogg')).rejects.toThrow('did not load');
  await jest.runAllTimersAsync();
  await refused;
  jest.useRealTimers();
  expect(mockCalls).toEqual(['release mp3', 'release ogg']);
  expect(mockFiles.size).toBe(0);
});
