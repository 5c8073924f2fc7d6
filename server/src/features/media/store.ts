import { mkdir, mkdtemp, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';

import type { Config } from '../../config';

export type MediaStore = {
  /** Lends `work` an empty folder on the store's own disk, and deletes it afterwards. */
  withScratch: <Result>(work: (folder: string) => Promise<Result>) => Promise<Result>;
  /** Deletes the scratch folders that a crash left behind. */
  sweepScratch: (before: Date) => Promise<void>;
  /** Moves a finished file from a scratch folder into the store. */
  keep: (id: string, path: string) => Promise<void>;
  pathOf: (id: string) => string;
  remove: (id: string) => Promise<void>;
};

export function createMediaStore({ MEDIA_DIR }: Pick<Config, 'MEDIA_DIR'>): MediaStore {
  const scratch = resolve(MEDIA_DIR, 'scratch');
  const pathOf = (id: string) => resolve(MEDIA_DIR, id.slice(0, 2), id);
  const removeAll = (path: string) => rm(path, { recursive: true, force: true });

  return {
    pathOf,
    remove: (id) => removeAll(pathOf(id)),
    async keep(id, path) {
      await mkdir(dirname(pathOf(id)), { recursive: true });
      await rename(path, pathOf(id));
    },
    async withScratch(work) {
      await mkdir(scratch, { recursive: true });
      const folder = await mkdtemp(join(scratch, 'work-'));
      try {
        return await work(folder);
      } finally {
        await removeAll(folder);
      }
    },
    async sweepScratch(before) {
      await mkdir(scratch, { recursive: true });
      for (const name of await readdir(scratch)) {
        const folder = join(scratch, name);
        // A folder in use may be gone by now.
        const details = await stat(folder).catch(() => null);
        if (details && details.mtime < before) await removeAll(folder);
      }
    },
  };
}
