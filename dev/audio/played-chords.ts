import { pinkNoise } from '@salterio/core/audio/noise';
import type { Pcm } from '@salterio/core/audio/pcm';
import { renderNotes } from '@salterio/core/audio/synth';
import { chordPitchClasses, parseChord } from '@salterio/core/music/chord';
import { pitchClass } from '@salterio/core/music/note';
import { seededRandom } from '@salterio/core/random';

const C3 = 48;
const C4 = 60;
const ROOM_NOISE_RMS = 0.004;

/** A piano in a room playing "G C - D", where each name lasts `seconds` and a dash is a rest. */
export function playedChords(
  names: string,
  { seconds = 2, cents = 0, sampleRate = 22050 } = {},
): Pcm {
  const bars = names.trim().split(/\s+/);
  const notes = bars.flatMap((name, bar) => {
    const chord = parseChord(name);
    if (!chord) return [];
    const rightHand = chordPitchClasses(chord, 'es').map((note) => C4 + note);
    return [C3 + pitchClass(chord.bass ?? chord.root), ...rightHand].map((midi) => ({
      midi: midi + cents / 100,
      startSeconds: bar * seconds,
      seconds,
      gain: 0.16,
    }));
  });
  const length = Math.round(bars.length * seconds * sampleRate);
  const samples = pinkNoise(length, ROOM_NOISE_RMS, seededRandom(1));
  renderNotes(notes, { sampleRate }).samples.forEach((sample, i) => (samples[i] += sample));
  return { samples, sampleRate };
}
