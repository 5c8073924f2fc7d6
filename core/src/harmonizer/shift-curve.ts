import type { SungNote } from './notes';
import type { Phrase } from './phrases';

/** The share of the singer's distance from the note that a voice makes up. The rest keeps it alive. */
const CORRECTION = 0.7;
/** Any further, and the voice would be in tune with the scale but not with the singer. */
const MAX_CORRECTION_SEMITONES = 0.36;

/** For each frame of the clip, the semitones by which to shift the singer to get a voice. */
export function shiftCurve(
  phrases: Phrase[],
  melody: SungNote[],
  intervals: number[],
  tuningSemitones: number,
): number[] {
  const sung: number[] = [];
  for (const { firstFrame, midi } of phrases) {
    midi.forEach((pitch, frame) => (sung[firstFrame + frame] = pitch - tuningSemitones));
  }

  const shifts: number[] = [];
  melody.forEach(({ firstFrame, frames, midi }, index) => {
    for (let frame = firstFrame; frame < firstFrame + frames; frame++) {
      const wanted = CORRECTION * (midi - sung[frame]);
      const allowed = Math.sign(wanted) * Math.min(Math.abs(wanted), MAX_CORRECTION_SEMITONES);
      shifts[frame] = intervals[index] + allowed;
    }
  });
  return shifts;
}
