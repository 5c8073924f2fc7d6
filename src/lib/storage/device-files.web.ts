import { createStore, del, delMany, get, keys, set } from 'idb-keyval';

import type { FileStore } from './file-store';

export function createFileStore(): FileStore {
  const store = createStore('salterio', 'files');
  const pathsUnder = async (folder: string) =>
    (await keys<string>(store)).filter((path) => path.startsWith(`${folder}/`));
  return {
    read: async (path) => (await get<string>(path, store)) ?? null,
    write: (path, text) => set(path, text, store),
    remove: (path) => del(path, store),
    async list(folder) {
      const names = (await pathsUnder(folder)).map((path) => path.slice(folder.length + 1));
      return names.filter((name) => !name.includes('/'));
    },
    removeFolder: async (folder) => delMany(await pathsUnder(folder), store),
  };
}
