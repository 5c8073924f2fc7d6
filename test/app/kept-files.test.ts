import { renderHook } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';

import { keptTake } from '@/features/harmonizer/kept-take';
import { takeActions } from '@/features/harmonizer/store';
import { keepFile, previewUri } from '@/features/media/kept-files';
import { draftActions, useDraft } from '@/features/wall/draft-store';
import { wallApi } from '@/features/wall/wall-api';
import { sessionActions } from '@/lib/session';

test('a draft’s photo still shows after iOS has moved the app’s folder', async () => {
  const picked = new File(Paths.cache, 'picked.jpg');
  picked.write('a photo');
  await keepFile({ name: 'one.jpg', uri: picked.uri });
  const stored = { name: 'one.jpg', uri: 'file:///Application/OLD/Documents/uploads/one.jpg' };
  expect(await new File(previewUri(stored)).text()).toBe('a photo');
});

describe('an unsent recording', () => {
  const files = [{ bytes: Uint8Array.of(1, 2, 3), extension: '.wav' }];
  const take = { title: 'Coro', files, levels: [0.5] };

  test('is kept for the next start, outside the folder that a phone backs up', async () => {
    const documents = () => new Directory(Paths.document).list().map(({ name }) => name);
    const before = documents();
    takeActions.hold(take);
    expect(await keptTake.read()).toEqual({ ...take, id: expect.any(String) });
    expect(documents()).toEqual(before);
  });

  test.each([
    ['discarded', takeActions.discard],
    ['sent', async () => takeActions.markSent(await keptTake.read())],
    ['its account signs out', sessionActions.close],
  ])('is deleted when %s', async (_, end) => {
    await sessionActions.open('token', { id: 'ana' });
    takeActions.hold(take);
    await end();
    expect(await keptTake.read()).toBeNull();
  });

  test('outlasts the slow upload of the one before it', async () => {
    takeActions.hold(take);
    const uploading = await keptTake.read();
    takeActions.hold({ ...take, title: 'Puente' });
    takeActions.markSent(uploading);
    expect(await keptTake.read()).toMatchObject({ title: 'Puente' });
  });
});

test.each([
  ['rewritten', () => {}],
  ['discarded and begun anew', draftActions.clear],
])('a post’s draft that is %s outlasts a slow publishing', async (_, meanwhile) => {
  jest.spyOn(wallApi, 'publish').mockImplementationOnce(async (post) => {
    meanwhile();
    draftActions.change({ text: 'Oren por mi madre' });
    return post;
  });
  draftActions.change({ text: 'Hoy ensayamos' });
  await draftActions.publish('es', () => {});
  expect(renderHook(useDraft).result.current).toMatchObject({
    id: null,
    text: 'Oren por mi madre',
  });
});

test('a key that is changed after a lost answer stays in the draft', async () => {
  const song = { id: 'sublime-gracia', key: 'G' };
  const stored = { type: 'arrangement', text: '', song, imageUrl: null };
  jest.spyOn(wallApi, 'publish').mockRejectedValueOnce('lost').mockResolvedValueOnce(stored);
  draftActions.change({ type: 'arrangement', text: '', song });
  await expect(draftActions.publish('es', () => {})).rejects.toBe('lost');
  draftActions.change({ song: { ...song, key: 'A' } });
  expect(await draftActions.publish('es', () => {})).toBe(false);
});
