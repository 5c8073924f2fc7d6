import { File } from 'expo-file-system';

import { createFileStore } from '@/lib/storage/device-files';

test('a write replaces the text and leaves no other file in its folder', async () => {
  const store = createFileStore();
  await store.write('songs/one', 'old');
  await store.write('songs/one', 'new');
  expect(await createFileStore().read('songs/one')).toBe('new');
  expect(await store.list('songs')).toEqual(['one']);
});

test('the next start finishes a write that died after the old file was deleted', async () => {
  const store = createFileStore();
  await store.write('sync/records', 'old');
  jest.spyOn(File.prototype, 'moveSync').mockImplementationOnce((target) => {
    target.delete();
    // A dead app cleans nothing up.
    jest.spyOn(File.prototype, 'delete').mockImplementationOnce(() => {});
    throw new Error('killed');
  });
  await expect(store.write('sync/records', 'new')).rejects.toThrow('killed');
  expect(await store.read('sync/records')).toBeNull();

  expect(await createFileStore().read('sync/records')).toBe('new');
});
