import type { SungNote } from './notes';
import type { Phrase } from './phrases';
import { isInKey, type Tonality } from './tonality';
import { type HarmonyVoice, VOICE_INTERVALS } from './voices';
import { clamp } from '../clamp';
import type { Key } from '../music/key';

/** The share of the singer's distance from a note that a voice makes up. The rest keeps it alive. */
const CORRECTION = 0.7;
/** Any further, and the voice would be in tune with the scale but not with the singer. */
const MAX_CORRECTION_SEMITONES = 0.38;
/** Further than this from every note of the key, a voice is heard as outside it. */
const IN_KEY_SEMITONES = 0.42;

const within = (value: number, centre: number) =>
  clamp(value, centre - MAX_CORRECTION_SEMITONES, centre + MAX_CORRECTION_SEMITONES);

const soundsInKey = (midi: number, key: Key) =>
  isInKey(Math.round(midi), key) && Math.abs(midi - Math.round(midi)) <= IN_KEY_SEMITONES;

/** While the singer slides between notes, a voice keeps to the key wherever its interval allows. */
function steppingShift(sung: number, shift: number, voice: HarmonyVoice, key: Key): number {
  if (soundsInKey(sung + shift, key)) return shift;
  const nearest = Math.round(sung + shift);
  const [stepped = shift] = [nearest - 1, nearest, nearest + 1]
    .flatMap((note) => VOICE_INTERVALS[voice].map((interval) => within(note - sung, interval)))
    .filter((other) => soundsInKey(sung + other, key))
    .sort((a, b) => Math.abs(a - shift) - Math.abs(b - shift));
  return stepped;
}

/** For each voiced frame of the clip, the semitones by which to shift the singer to get a voice. */
export function shiftCurve(
  { phrases, melody, tonality }: { phrases: Phrase[]; melody: SungNote[]; tonality: Tonality },
  voice: HarmonyVoice,
  intervals: number[],
): number[] {
  const sung: number[] = [];
  for (const { firstFrame, midi } of phrases) {
    midi.forEach((pitch, frame) => (sung[firstFrame + frame] = pitch - tonality.tuningSemitones));
  }

  const shifts: number[] = [];
  melody.forEach(({ firstFrame, frames, midi }, index) => {
    const interval = intervals[index];
    for (let frame = firstFrame; frame < firstFrame + frames; frame++) {
      const corrected = within(interval + CORRECTION * (midi - sung[frame]), interval);
      shifts[frame] = steppingShift(sung[frame], corrected, voice, tonality.key);
    }
  });
  return shifts;
}
