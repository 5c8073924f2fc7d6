import type { Chart, Line, Section, Segment } from './model';
import type { Chord } from '../music/chord';
import { type Key, semitonesBetween, transposeKey } from '../music/key';
import { mod12 } from '../music/note';
import { transposeChord } from '../music/transpose';

/** The same sections with each chord replaced. `change` runs once for each distinct chord. */
export function mapChords(sections: Section[], change: (chord: Chord) => Chord): Section[] {
  const changed = new Map<Chord, Chord>();
  const mapSegment = (segment: Segment): Segment => {
    if (!segment.chord) return segment;
    let chord = changed.get(segment.chord);
    if (!chord) changed.set(segment.chord, (chord = change(segment.chord)));
    return { chord, lyric: segment.lyric };
  };
  const mapLine = (line: Line): Line =>
    line.kind === 'lyrics' ? { kind: 'lyrics', segments: line.segments.map(mapSegment) } : line;
  return sections.map((section) => ({ ...section, lines: section.lines.map(mapLine) }));
}

/** The chart in another key. The suggested capo belonged to the old key, so it is dropped. */
export function transposeChart(chart: Chart, semitones: number): Chart {
  if (mod12(semitones) === 0) return chart;
  const key = transposeKey(chart.key, semitones);
  const sections = mapChords(chart.sections, (chord) => transposeChord(chord, semitones, key));
  return { ...chart, key, capo: 0, sections };
}

/** What a player reads to sound in `key` with a capo. The result's key is that of the shapes. */
export function chartInKey(chart: Chart, key: Key, capo = 0): Chart {
  return transposeChart(chart, semitonesBetween(chart.key, key) - capo);
}
