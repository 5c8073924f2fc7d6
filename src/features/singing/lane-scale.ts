import { clamp } from '@salterio/core/clamp';
import type { Exercise } from '@salterio/core/singing/level';
import { median } from '@salterio/core/singing/score';

const SPARE_SEMITONES = 3;
const LEAST_SEMITONES = 12;
/** A typical note is at least this wide, so that its syllable fits under it. */
const NOTE_POINTS = 76;
const SLOWEST_POINTS_PER_SECOND = 80;

export type LaneScale = ReturnType<typeof laneScale>;

/** Where times and pitches fall on a lane of this height. */
export function laneScale({ notes }: Exercise, height: number) {
  const midis = notes.map(({ midi }) => midi);
  const [lowest, highest] = [Math.min(...midis), Math.max(...midis)];
  const semitone = height / Math.max(LEAST_SEMITONES, highest - lowest + 2 * SPARE_SEMITONES);
  const speed = Math.max(
    SLOWEST_POINTS_PER_SECOND,
    NOTE_POINTS / median(notes.map(({ seconds }) => seconds)),
  );
  return {
    height,
    xOf: (seconds: number) => Math.round(seconds * speed),
    yOf(midi: number) {
      const y = height / 2 - (midi - (lowest + highest) / 2) * semitone;
      return Math.round(clamp(y, semitone, height - semitone));
    },
  };
}
