import type { Chart } from './model';
import { chordsOf, countUses } from './positions';
import type { Chord } from '../music/chord';
import { type Key, semitonesBetween } from '../music/key';
import { mod12, pitchClass } from '../music/note';

// How hard a chord is for an ordinary player, by root: 0 is an easy open shape, 3 a full barre.
//                    C  C#  D   Eb  E     F    F# G  Ab  A    Bb   B
const MAJOR_EFFORT = [0, 3, 0.05, 3, 0.25, 1.2, 3, 0, 3, 0.2, 2.5, 2];
const MINOR_EFFORT = [2.5, 1.8, 0.1, 3, 0, 2.5, 1.4, 2.5, 2.5, 0, 2.5, 1.2];
const B = 11;
const OPEN_B7_EFFORT = 0.4;

const CLAMPING_EFFORT = 0.3;
const EFFORT_PER_FRET = 0.05;
const HIGHEST_SUGGESTED = 7;

function shapeEffort({ root, quality }: Chord, semitones: number): number {
  const pitch = mod12(pitchClass(root) + semitones);
  if (quality.third === 3) return MINOR_EFFORT[pitch];
  return pitch === B && quality.seventh === 10 ? OPEN_B7_EFFORT : MAJOR_EFFORT[pitch];
}

/** The fret that gives the easiest shapes for a song that is to sound in `key`; 0 for no capo. */
export function suggestCapo(chart: Chart, key: Key = chart.key): number {
  const chords = chordsOf(chart);
  const uses = countUses(chords);
  const semitones = semitonesBetween(chart.key, key);
  const efforts = Array.from({ length: HIGHEST_SUGGESTED + 1 }, (_, capo) => {
    const total = uses.reduce(
      (sum, [chord, count]) => sum + count * shapeEffort(chord, semitones - capo),
      0,
    );
    return total / (chords.length || 1) + (capo && CLAMPING_EFFORT + capo * EFFORT_PER_FRET);
  });
  return efforts.indexOf(Math.min(...efforts));
}
