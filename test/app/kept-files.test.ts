import { Directory, File, Paths } from 'expo-file-system';

import { keptTake } from '@/features/harmonizer/kept-take';
import { takeActions } from '@/features/harmonizer/store';
import { keepFile, previewUri } from '@/features/media/kept-files';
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
    ['sent', () => takeActions.markSent(take)],
    ['its account signs out', sessionActions.close],
  ])('is deleted when %s', async (_, end) => {
    await sessionActions.open('token', { id: 'ana' });
    takeActions.hold(take);
    await end();
    expect(await keptTake.read()).toBeNull();
  });
});
