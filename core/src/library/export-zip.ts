import { strToU8, zipSync, type Zippable } from 'fflate';

import { fileNameOf } from './file-name';
import type { Song } from '../contracts/songs';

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
