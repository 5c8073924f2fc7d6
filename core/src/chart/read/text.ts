import { assemble } from './assemble';
import { readDirective, readRows } from './chordpro';
import { unquote } from './clean';
import { readInContext } from './context';
import type { Draft } from './draft';
import { readHeading } from './heading';
import { type Chord, type ChordParser, parseChord } from '../../music/chord';
import { numberChordParser } from '../../music/notation';

/** The lines of each song. One ends at `{new_song}`, or at a second `{title}` after its words. */
export function splitSongs(text: string): string[][] {
  let song: string[] = [];
  const songs = [song];
  let hasTitle = false;
  let hasBody = false;
  for (const line of unquote(text.split('\n').map((raw) => raw.trimEnd()))) {
    const name = /^\s*\{\s*[nt]/i.test(line) ? readDirective(line.trim())?.name : undefined;
    const isBreak = name === 'new_song' || name === 'ns';
    const isTitle = name === 'title' || name === 't';
    if (isBreak || (isTitle && hasBody)) {
      songs.push((song = []));
      hasTitle = hasBody = false;
    }
    hasTitle ||= isTitle;
    hasBody ||= hasTitle && /^\s*[^\s{#]/.test(line);
    if (!isBreak) song.push(line);
  }
  return songs.filter((lines) => lines.some(Boolean));
}

const readWith = (lines: string[], parse: ChordParser) =>
  assemble(readHeading(readInContext(readRows(lines, parse))));

const hasLine = ({ sections }: Draft, matches: (chords: Chord[]) => boolean) =>
  sections.some(({ lines }) =>
    lines.some(
      (line) =>
        line.kind === 'lyrics' && matches(line.segments.flatMap(({ chord }) => chord ?? [])),
    ),
  );

/** Reads one song in ChordPro, OnSong or chords over lyrics, or in any mixture of them. */
export function readTextSong(lines: string[]): Draft {
  const draft = readWith(lines, parseChord);
  // "b7" reads as a B7 in lower case, so it proves nothing.
  if (!draft.key || hasLine(draft, (chords) => chords.some(({ text }) => text[0] !== 'b')))
    return draft;
  // A key and no chords: they may be Nashville numbers. Stanza numbers never come two to a line.
  const numbered = readWith(lines, numberChordParser(draft.shapeKey ?? draft.key));
  return hasLine(numbered, (chords) => chords.length > 1) ? numbered : draft;
}
