import { Directory, File, Paths } from 'expo-file-system';

import type { KeptTake } from './take';

// In the cache, because a phone's backup would upload its documents without the user's yes.
const folder = () => new Directory(Paths.cache, 'take');
const audioFile = () => new File(folder(), 'audio');
/** Written last, so that it exists only beside a whole recording. */
const detailsFile = () => new File(folder(), 'details.json');

function clear() {
  if (folder().exists) folder().delete();
}

export const keptTake: KeptTake = {
  async read() {
    if (!detailsFile().exists || !audioFile().exists) return null;
    const { extension, ...details } = JSON.parse(await detailsFile().text());
    return { ...details, files: [{ bytes: await audioFile().bytes(), extension }] };
  },
  async write({ files: [{ bytes, extension }], ...details }) {
    clear();
    folder().create();
    audioFile().write(bytes);
    detailsFile().write(JSON.stringify({ ...details, extension }));
  },
  remove: async () => clear(),
};
