import type { Harmonizer } from '@salterio/server/features/harmonizer/harmonizer';
import { copyFile } from 'node:fs/promises';
import { join } from 'node:path';

/** Returns the recording itself as every voice. `before` lets a test stall a job or break it. */
export function createFakeHarmonizer() {
  const fake: Harmonizer & { before: (key: string | null) => Promise<unknown> } = {
    before: async () => {},
    async render({ sourcePath, folder, voices, key }, onProgress) {
      onProgress(0.5);
      await fake.before(key);
      const copy = (name: string) =>
        copyFile(sourcePath, join(folder, name)).then(() => join(folder, name));
      const parts = await Promise.all(
        (['melody', ...voices] as const).map(async (part) => ({
          part,
          notes: [],
          path: await copy(part),
        })),
      );
      return { key: key ?? 'C', tuningCents: 0, seconds: 1, mixPath: await copy('mix'), parts };
    },
  };
  return fake;
}
