import type { Chart } from './model';
import { chordsOf } from './positions';
import { chartInKey } from './transpose';
import type { Chord } from '../music/chord';
import { type Key, semitonesBetween, transposeKey } from '../music/key';
import { chordName, type Notation } from '../music/notation';
import { isSolfege } from '../music/note';
import { transposeChord } from '../music/transpose';

/** How a player wants a chart. What is left out stays as the chart has it, with no capo. */
export type ChartView = { key?: Key; capo?: number; notation?: Notation };

export type NameOf = (chord: Chord) => string;

/** The chart as that player reads it, and the name of each of its chords. */
export function applyView(chart: Chart, { key = chart.key, capo = 0, notation }: ChartView) {
  const shown = chartInKey(chart, key, capo);
  const nameOf = (chord: Chord) => (notation ? chordName(chord, notation, shown.key) : chord.text);
  return { shown, nameOf };
}

/** The same for one of the chart's own chords at a time, with no copy of the chart. */
export function chordViewer(chart: Chart, { key = chart.key, capo = 0, notation }: ChartView) {
  const semitones = semitonesBetween(chart.key, key) - capo;
  const shownKey = transposeKey(chart.key, semitones);
  const seen = new Map<Chord, { chord: Chord; name: string }>();
  return (own: Chord) => {
    let shown = seen.get(own);
    if (!shown) {
      const chord = transposeChord(own, semitones, shownKey);
      shown = { chord, name: notation ? chordName(chord, notation, shownKey) : chord.text };
      seen.set(own, shown);
    }
    return shown;
  };
}

export function chordNamer(chart: Chart, view: ChartView): NameOf {
  const show = chordViewer(chart, view);
  return (own) => show(own).name;
}

/** The notation in which most of a chart's chords were typed. */
export function typedNotation(chart: Chart): Notation {
  const chords = chordsOf(chart);
  const inSolfege = chords.filter(({ style }) => isSolfege(style));
  return inSolfege.length * 2 > chords.length ? 'solfege' : 'letters';
}
