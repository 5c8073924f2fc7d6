import type { Melody } from './notation';
import { type Pulse, pulseOf } from './pulse';
import { sectionMelodies } from './sections';
import type { Chart } from '../chart/model';
import { type ChartPosition, chordsOf } from '../chart/positions';
import type { Language } from '../contracts/common';
import { type Chord, chordIntervals } from '../music/chord';
import { mod12, pitchClass } from '../music/note';
import { MAX_MELODY_SECONDS } from '../rules/melody';

/** Notes that start and end together. */
export type Strike = { midis: number[]; startSeconds: number; seconds: number };

/** Within the tune, and within the chords, each strike ends before the next begins. */
export type Arrangement = {
  tune: Strike[];
  chords: (Strike & { position: ChartPosition })[];
};

// The tune lies around A4, where a phone's speaker is clear, and the chords lie under it.
const TUNE_CENTRE_MIDI = 69;
const LOWEST_CHORD_MIDI = 53;
const LOWEST_BASS_MIDI = 41;

const SHORTEST_STRUM_BEATS = 0.5;

const atOrAbove = (lowestMidi: number, pitch: number) => lowestMidi + mod12(pitch - lowestMidi);

function voiceChord(chord: Chord, language: Language): number[] {
  const root = pitchClass(chord.root);
  return [
    atOrAbove(LOWEST_BASS_MIDI, pitchClass(chord.bass ?? chord.root)),
    ...chordIntervals(chord, language).map((tone) => atOrAbove(LOWEST_CHORD_MIDI, root + tone)),
  ];
}

function tonicMidiOf(chart: Chart, melodies: Melody[]): number {
  const pitches = new Set(melodies.flatMap(({ notes }) => notes.map((note) => note.semitones)));
  const middle = Math.round((Math.min(...pitches) + Math.max(...pitches)) / 2);
  return atOrAbove(TUNE_CENTRE_MIDI - middle - 6, pitchClass(chart.key.tonic));
}

const pickupBeatsOf = ({ barLineBeats }: Melody, { beatsPerBar }: Pulse) =>
  (barLineBeats[0] ?? 0) % beatsPerBar;

/** A chord is struck where it falls, then on each strong beat until the next chord. */
function strumsOf(melody: Melody, pulse: Pulse) {
  const { beatsPerStrum, secondsPerBeat } = pulse;
  const lastHeard = MAX_MELODY_SECONDS / secondsPerBeat;
  let strong = pickupBeatsOf(melody, pulse);
  return melody.chordBeats.flatMap((first, chordIndex) => {
    const end = Math.min(melody.chordBeats[chordIndex + 1] ?? melody.beats, lastHeard);
    if (first >= end) return [];
    const starts = [first];
    for (; strong <= end - SHORTEST_STRUM_BEATS; strong += beatsPerStrum) {
      if (strong >= first + SHORTEST_STRUM_BEATS) starts.push(strong);
    }
    return starts.map((startBeat, index) => ({
      chordIndex,
      startBeat,
      beats: (starts[index + 1] ?? end) - startBeat,
    }));
  });
}

/**
 * A chart's melodies over its chords, in its key: every section that has one, joined in time,
 * or only the section at `onlySectionIndex`.
 */
export function arrangeMelody(chart: Chart, onlySectionIndex?: number): Arrangement {
  const sections = sectionMelodies(chart);
  const arrangement: Arrangement = { tune: [], chords: [] };
  const pulse = pulseOf(chart);
  // Chosen for the whole song, so that a section sounds in the same octave alone as with the rest.
  const tonicMidi = tonicMidiOf(
    chart,
    sections.map(({ melody }) => melody),
  );

  let endBeat = 0;
  let firstDownbeat: number | undefined;
  for (const { sectionIndex, melody } of sections) {
    if (onlySectionIndex !== undefined && sectionIndex !== onlySectionIndex) continue;
    if (endBeat * pulse.secondsPerBeat >= MAX_MELODY_SECONDS) break;

    const pickup = pickupBeatsOf(melody, pulse);
    firstDownbeat ??= pickup;
    const barsBefore = Math.ceil((endBeat + pickup - firstDownbeat) / pulse.beatsPerBar);
    const offset = firstDownbeat + barsBefore * pulse.beatsPerBar - pickup;
    const timeOf = ({ startBeat, beats }: { startBeat: number; beats: number }) => ({
      startSeconds: (offset + startBeat) * pulse.secondsPerBeat,
      seconds: beats * pulse.secondsPerBeat,
    });

    for (const note of melody.notes) {
      arrangement.tune.push({ midis: [tonicMidi + note.semitones], ...timeOf(note) });
    }
    const chords = chordsOf({ sections: [chart.sections[sectionIndex]] }).map(
      (chord, chordIndex) => ({
        midis: voiceChord(chord, chart.language),
        position: { sectionIndex, chordIndex },
      }),
    );
    // After an edit that adds or removes a chord, the marks would strike the wrong ones.
    if (chords.length === melody.chordBeats.length) {
      for (const strum of strumsOf(melody, pulse)) {
        arrangement.chords.push({ ...chords[strum.chordIndex], ...timeOf(strum) });
      }
    }
    endBeat = offset + melody.beats;
  }

  const fits = ({ startSeconds, seconds }: Strike) => startSeconds + seconds <= MAX_MELODY_SECONDS;
  return { tune: arrangement.tune.filter(fits), chords: arrangement.chords.filter(fits) };
}

/** The chord that sounds at a moment; null during an opening pickup. */
export function positionAt({ chords }: Arrangement, seconds: number): ChartPosition | null {
  let position = null;
  for (const chord of chords) {
    if (chord.startSeconds > seconds) break;
    position = chord.position;
  }
  return position;
}
