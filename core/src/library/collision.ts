import { fingerprintOf } from './fingerprint';
import { parseChordPro } from '../chart/read-text';
import { writeChordPro } from '../chart/write-chordpro';
import type { Language } from '../contracts/common';
import type { OwnSong } from '../contracts/library';
import { MAX_REPLACED_TEXTS, MAX_TITLE_LENGTH } from '../rules/library';

const COPY_MARKS: Record<Language, string> = { es: ' (copia)', pt: ' (cópia)' };

/** The `replaces` of an edit that began from this version. */
export const replacing = ({ replaces, chordPro }: Pick<OwnSong, 'replaces' | 'chordPro'>) =>
  [...new Set([...replaces, fingerprintOf(chordPro)])].slice(-MAX_REPLACED_TEXTS);

/** A change that leaves the text as its device had it, such as sharing the song. */
export function keepsText({ replaces, chordPro }: OwnSong): boolean {
  const own = fingerprintOf(chordPro);
  return replaces.length > 0 && replaces.every((fingerprint) => fingerprint === own);
}

/** Whether the edit was made by someone who had seen the stored text. */
export const buildsOn = (edit: OwnSong, stored: OwnSong) =>
  edit.chordPro === stored.chordPro || edit.replaces.includes(fingerprintOf(stored.chordPro));

/** The losing version of a collision, as a private song of its own. */
export function copyOf(song: OwnSong, id: string, readerLanguage: Language): OwnSong {
  const mark = COPY_MARKS[readerLanguage];
  const title = song.title.length + mark.length > MAX_TITLE_LENGTH ? song.title : song.title + mark;
  const chordPro = writeChordPro({ ...parseChordPro(song.chordPro, song.language), title });
  return { ...song, id, title, chordPro, churchId: null, replaces: [] };
}
