import { accountCalls } from '@salterio/core/contracts/accounts';

import { searchStoredSongs } from '@/features/library/song-store';
import { loadSong } from '@/features/songs/use-song';
import { callApi } from '@/lib/http';
import { provideServices } from '@/lib/services';
import { sessionActions } from '@/lib/session';
import { createFileStore } from '@/lib/storage/device-files';
import { tokenStorage } from '@/lib/storage/token';

const { url, token, ids } = JSON.parse(process.env.TEST_SERVER);
const files = createFileStore();
provideServices({ serverUrl: url, files });

const signIn = async () =>
  sessionActions.open(token, await callApi(accountCalls.read, {}, { token }));

afterEach(async () => {
  await sessionActions.close();
  jest.restoreAllMocks();
});

test('a keychain that could not be read at one start still holds the session at the next', async () => {
  await tokenStorage.write(token);
  await expect(callApi(accountCalls.read, {})).rejects.toMatchObject({ status: 401 });
  expect(await tokenStorage.read()).toBe(token);
});

test.each(['sync/progress', 'songs/manifest'])(
  'while %s cannot be read, songs come from the server, and the device is tried again',
  async (file) => {
    const { read } = files;
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const failing = jest
      .spyOn(files, 'read')
      .mockImplementation((path) =>
        path.endsWith(file) ? Promise.reject(new Error('I/O error')) : read(path),
      );
    await signIn();
    expect(await loadSong(ids.song)).toMatchObject({ title: 'Santa Biblia' });

    failing.mockRestore();
    expect(await searchStoredSongs({ mode: 'title', q: '' })).toEqual([]);
  },
);
