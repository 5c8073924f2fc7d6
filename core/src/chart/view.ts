import type { Chart } from './model';
import { chordsOf } from './positions';
import { chartInKey } from './transpose';
import type { Chord } from '../music/chord';
import type { Key } from '../music/key';
import { chordName, type Notation } from '../music/notation';
import { isSolfege } from '../music/note';

/** How a player wants a chart. What is left out stays as the chart has it, with no capo. */
export type ChartView = { key?: Key; capo?: number; notation?: Notation };

/** The chart as that player reads it, and the name of each of its chords. */
export function applyView(chart: Chart, { key = chart.key, capo = 0, notation }: ChartView) {
  const shown = chartInKey(chart, key, capo);
  const nameOf = (chord: Chord) => (notation ? chordName(chord, notation, shown.key) : chord.text);
  return { shown, nameOf };
}

/** The notation in which most of a chart's chords were typed. */
export function typedNotation(chart: Chart): Notation {
  const chords = chordsOf(chart);
  const inSolfege = chords.filter(({ style }) => isSolfege(style));
  return inSolfege.length * 2 > chords.length ? 'solfege' : 'letters';
}
