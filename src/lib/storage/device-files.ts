import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from './file-store';

export function createFileStore(): FileStore {
  const fileAt = (path: string) => new File(Paths.document, 'store', path);
  const folderAt = (path: string) => new Directory(Paths.document, 'store', path);
  return {
    async read(path) {
      const file = fileAt(path);
      return file.exists ? file.text() : null;
    },
    async write(path, text) {
      const draft = new File(Paths.document, 'unfinished-write');
      const file = fileAt(path);
      draft.write(text);
      file.parentDirectory.create({ intermediates: true, idempotent: true });
      draft.moveSync(file, { overwrite: true });
    },
    async remove(path) {
      const file = fileAt(path);
      if (file.exists) file.delete();
    },
    async list(path) {
      const folder = folderAt(path);
      const entries = folder.exists ? folder.list() : [];
      return entries.filter((entry) => entry instanceof File).map((file) => file.name);
    },
    async removeFolder(path) {
      const folder = folderAt(path);
      if (folder.exists) folder.delete();
    },
  };
}
