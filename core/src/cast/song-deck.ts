import { deckOf } from './decks';
import { splitText } from './split-text';
import { lineLyrics } from '../chart/lyrics';
import type { Chart, Line } from '../chart/model';
import { type ChartPosition, chordPositions } from '../chart/positions';
import { parseChordPro } from '../chart/read-text';
import type { Deck } from '../contracts/cast';
import type { Song } from '../contracts/songs';
import { SLIDE_LINES, STAGE_SLIDE_LINES } from '../rules/cast';

type CastSong = Pick<Song, 'title' | 'artist' | 'chordPro' | 'language'>;
type Stanza = { sectionIndex: number; firstLine: number; lines: string[] };

const hasChord = (line: Line) => line.kind === 'lyrics' && line.segments.some(({ chord }) => chord);

/** Each section's sung lines in even groups of about `maxLines`, begun only where `mayBegin`. */
function stanzasOf(chart: Chart, maxLines: number, mayBegin = (_: Line) => true): Stanza[] {
  return chart.sections.flatMap(({ lines }, sectionIndex) => {
    const lyrics = lines.map(lineLyrics);
    const count = lyrics.filter(Boolean).length;
    const size = count / Math.ceil(count / maxLines);
    const stanzas: Stanza[] = [];
    lyrics.forEach((text, lineIndex) => {
      if (!text) return;
      const last = stanzas.at(-1);
      if (last && (last.lines.length < size || !mayBegin(lines[lineIndex]))) last.lines.push(text);
      else stanzas.push({ sectionIndex, firstLine: last ? lineIndex : 0, lines: [text] });
    });
    return stanzas;
  });
}

const deckWith = ({ title, artist }: Pick<CastSong, 'title' | 'artist'>, texts: string[]) =>
  deckOf('song', title, [
    { text: title, caption: artist },
    ...texts.map((text) => ({ text, caption: title })),
  ]);

/** A title slide, then the lyrics without chords. */
export function songDeck(song: CastSong): Deck {
  const stanzas = stanzasOf(parseChordPro(song.chordPro, song.language), SLIDE_LINES);
  return deckWith(
    song,
    stanzas.flatMap(({ lines }) => splitText(lines.join('\n'))),
  );
}

/**
 * A song's slides and the one that the band is on: the title during an instrumental section.
 * Stage moves from chord to chord, so it could never reach a slide that began without one.
 */
export function stageDeck(
  title: string,
  chart: Chart,
  { sectionIndex, chordIndex }: ChartPosition,
) {
  const stanzas = stanzasOf(chart, STAGE_SLIDE_LINES, hasChord);
  const chord = chordPositions(chart).find(
    (each) => each.sectionIndex === sectionIndex && each.chordIndex === chordIndex,
  );
  const current = stanzas.findLastIndex(
    (each) => each.sectionIndex === sectionIndex && each.firstLine <= (chord?.lineIndex ?? 0),
  );
  const deck = deckWith(
    { title, artist: chart.artist },
    stanzas.map(({ lines }) => lines.join('\n')),
  );
  const isSplit = stanzas.filter((each) => each.sectionIndex === sectionIndex).length > 1;
  return { deck, index: Math.min(current + 1, deck.slides.length - 1), isSplit };
}
