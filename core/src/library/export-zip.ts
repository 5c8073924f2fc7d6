import { strToU8, zipSync, type Zippable } from 'fflate';

import type { Song } from '../contracts/songs';

const MAX_NAME_LETTERS = 60;
const RESERVED_ON_WINDOWS = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

/** A title as a file name that every system accepts, without an extension. */
function fileNameOf(title: string): string {
  const plain = title.replace(/[\0-\x1f\x7f/\\:*?"<>|.#%\s]+/g, ' ').trim();
  const name = [...plain].slice(0, MAX_NAME_LETTERS).join('').trim();
  return !name || RESERVED_ON_WINDOWS.test(name) ? `Salterio ${name}`.trim() : name;
}

/** One ChordPro file for each song, holding its stored text. */
export function zipSongs(
  songs: readonly Pick<Song, 'title' | 'chordPro' | 'updatedAt'>[],
): Uint8Array {
  const files: Zippable = {};
  const taken = new Set<string>();
  for (const { title, chordPro, updatedAt } of songs) {
    const base = fileNameOf(title);
    let name = base;
    for (let number = 2; taken.has(name.toLowerCase()); number++) name = `${base} ${number}`;
    taken.add(name.toLowerCase());
    files[`${name}.cho`] = [strToU8(chordPro), { mtime: updatedAt }];
  }
  return zipSync(files);
}
