import { act, renderHook } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { strToU8, zipSync } from 'fflate';

import { importActions, useImport } from '@/features/library/import/store';

jest.mock('expo-document-picker');
jest.useFakeTimers({ doNotFake: ['performance'] });

const SONGS = 20;
const picked = new File(Paths.cache, 'cantos.zip');

async function startImport() {
  const songs = Array.from({ length: SONGS }, (_, n) => [`${n}.cho`, strToU8(`[G]Canto ${n}`)]);
  picked.write(zipSync(Object.fromEntries(songs)));
  getDocumentAsync.mockResolvedValue({ assets: [{ name: picked.name, uri: picked.uri }] });
  // A slow phone, on which each look at the clock finds it later.
  let now = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (now += 10));
  const { result } = renderHook(useImport);
  await act(async () => void importActions.pickFiles());
  return result;
}

const nextTurn = () => act(async () => jest.runOnlyPendingTimers());

afterEach(() => act(importActions.clear));

test('the screen has its turns while a zip is read, and the picker’s copy is deleted', async () => {
  const state = await startImport();
  const shares = new Set();
  while (state.current.progress) {
    shares.add(state.current.progress.share);
    await nextTurn();
  }
  expect(shares.size).toBeGreaterThanOrEqual(SONGS / 2);
  expect(state.current.entries).toHaveLength(SONGS);
  expect(picked.exists).toBe(false);
});

test('leaving the screen stops the reading', async () => {
  const state = await startImport();
  await nextTurn();
  act(importActions.clear);
  await nextTurn();
  expect(state.current).toEqual({ entries: [], faults: [], progress: null });
});
