import { midiOfHertz } from '../audio/frequency';
import { createPeakStream, type Peaks } from '../audio/peaks';

/** What is sounding in one frame, by pitch class from C. The arrays are reused. */
export type Chroma = {
  /** Of length 1 as a vector, or all zero. */
  notes: Float64Array;
  /** The same for the low notes alone, fading to zero when there are hardly any. */
  bass: Float64Array;
  /** From 0 to 1: how much of the sound is held tones, which noise and speech lack. */
  steadiness: number;
};

export const FRAME_SECONDS = 0.1;

const WINDOW_SECONDS = 0.186;
const LOWEST_HERTZ = 52;
const HIGHEST_HERTZ = 2600;
const MIDI_NOTES = 128;

const AMPLITUDE_EXPONENT = 0.5;
const HALF_TRUSTED_PROMINENCE = 10;
/** Above this, peaks are more and more the overtones of lower notes. */
const TREBLE_HERTZ = 1100;
const BASS_HERTZ = 150;
const FAINT_BASS_SHARE = 0.15;

/** The last chord rings on in the room, so part of each note's recent level is taken off. */
const ECHO_SHARE = 0.3;
const ECHO_KEPT = 0.5;

/** The instrument's offset from A440 is the mean of about the last five seconds. */
const TUNING_KEPT = 0.98;
const OFF_PITCH_COST = 3;
const STEADY_SHARE = 0.004;
const STEADY_HERTZ = 1;

const lengthOf = (vector: Float64Array) => Math.hypot(...vector);

/** Takes audio in pieces of any size and describes every 100 ms of it. */
export function createChromaStream(sampleRate: number, onChroma: (chroma: Chroma) => void) {
  const chroma: Chroma = { notes: new Float64Array(12), bass: new Float64Array(12), steadiness: 0 };
  const levels = new Float64Array(MIDI_NOTES);
  const echoes = new Float64Array(MIDI_NOTES);
  const tuning = { x: 0, y: 0 };
  const lastHertz: number[] = [];

  /** Sums the peaks into `levels`, and returns the share of them that the last frame had too. */
  function gather({ count, hertz, amplitude, prominence }: Peaks): number {
    const offset = Math.atan2(tuning.y, tuning.x) / (2 * Math.PI);
    let total = 0;
    let steady = 0;
    tuning.x *= TUNING_KEPT;
    tuning.y *= TUNING_KEPT;
    levels.fill(0);

    for (let i = 0, last = 0; i < count; i++) {
      const midi = midiOfHertz(hertz[i]);
      const note = Math.round(midi - offset);
      const size = amplitude[i] ** AMPLITUDE_EXPONENT / (1 + (hertz[i] / TREBLE_HERTZ) ** 2);
      const weight = size / (1 + (HALF_TRUSTED_PROMINENCE / prominence[i]) ** 2);
      levels[note] += weight * Math.max(0, 1 - OFF_PITCH_COST * (midi - offset - note) ** 2);
      tuning.x += weight * Math.cos(2 * Math.PI * midi);
      tuning.y += weight * Math.sin(2 * Math.PI * midi);

      const reach = STEADY_HERTZ + STEADY_SHARE * hertz[i];
      while (lastHertz[last] < hertz[i] - reach) last++;
      if (lastHertz[last] <= hertz[i] + reach) steady += weight;
      total += size;
    }
    lastHertz.length = count;
    for (let i = 0; i < count; i++) lastHertz[i] = hertz[i];
    return total > 0 ? steady / total : 0;
  }

  function fold() {
    const { notes, bass } = chroma;
    const bassMidi = midiOfHertz(BASS_HERTZ);
    notes.fill(0);
    bass.fill(0);
    for (let note = 0; note < MIDI_NOTES; note++) {
      const fresh = levels[note] - ECHO_SHARE * echoes[note];
      echoes[note] = ECHO_KEPT * echoes[note] + (1 - ECHO_KEPT) * levels[note];
      if (fresh <= 0) continue;
      notes[note % 12] += fresh;
      bass[note % 12] += fresh / (1 + 2 ** ((note - bassMidi) / 2));
    }
    const length = lengthOf(notes) || 1;
    const bassLength = lengthOf(bass) + FAINT_BASS_SHARE * length;
    for (let i = 0; i < 12; i++) {
      notes[i] /= length;
      bass[i] /= bassLength;
    }
  }

  return createPeakStream({
    sampleRate,
    windowSeconds: WINDOW_SECONDS,
    hopSeconds: FRAME_SECONDS,
    lowestHertz: LOWEST_HERTZ,
    highestHertz: HIGHEST_HERTZ,
    onPeaks(peaks) {
      chroma.steadiness = gather(peaks);
      fold();
      onChroma(chroma);
    },
  });
}
