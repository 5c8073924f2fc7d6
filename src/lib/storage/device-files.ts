import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from './file-store';

const fileAt = (path: string) => new File(Paths.document, 'store', path);
const folderAt = (path: string) => new Directory(Paths.document, 'store', path);
const draftFile = () => new File(Paths.document, 'unfinished-write');
/** Holds the draft's path, and exists only while the draft is whole. */
const noteFile = () => new File(Paths.document, 'unfinished-write-path');

/** Both systems delete the old file before they move the new one, and the app may die in between. */
function finishWrite() {
  const [draft, note] = [draftFile(), noteFile()];
  if (!note.exists) return;
  try {
    const path = note.textSync();
    if (path && draft.exists) draft.moveSync(fileAt(path), { overwrite: true });
  } finally {
    note.delete();
  }
}

export function createFileStore(): FileStore {
  finishWrite();
  return {
    async read(path) {
      const file = fileAt(path);
      return file.exists ? file.text() : null;
    },
    async write(path, text) {
      fileAt(path).parentDirectory.create({ intermediates: true, idempotent: true });
      draftFile().write(text);
      noteFile().write(path);
      finishWrite();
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
