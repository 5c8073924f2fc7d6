import { cheapestPath } from './cheapest-path';
import type { Phrase } from './phrases';
import { isInKey, type Tonality } from './tonality';

/** A note of the melody. `midi` is whole, on the singer's own tuning. */
export type SungNote = { firstFrame: number; frames: number; midi: number };

/** High enough that vibrato stays one note, and low enough that a quick run is several. */
const NOTE_CHANGE_COST = 2;
/** Between two notes, a singer more likely means the one in the key. */
const OUT_OF_KEY_COST = 0.45;

/** Cuts a phrase into notes, which cover it without gaps. */
export function cutNotes(phrase: Phrase, { key, tuningSemitones }: Tonality): SungNote[] {
  const tuned = phrase.midi.map((midi) => midi - tuningSemitones);
  const path = cheapestPath(
    tuned.map((midi) => [-2, -1, 0, 1, 2].map((step) => Math.round(midi) + step)),
    {
      of: (note, frame) =>
        Math.abs(tuned[frame] - note) + (isInKey(note, key) ? 0 : OUT_OF_KEY_COST),
      between: (from, to) => (from === to ? 0 : NOTE_CHANGE_COST),
    },
  );

  const notes: SungNote[] = [];
  path.forEach((midi, frame) => {
    if (midi === path[frame - 1]) notes[notes.length - 1].frames++;
    else notes.push({ firstFrame: phrase.firstFrame + frame, frames: 1, midi });
  });
  return notes;
}
