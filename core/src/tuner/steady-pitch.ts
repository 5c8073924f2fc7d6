import { centsBetween } from '../audio/frequency';
import { createPitchDetector, type PitchDetector } from '../audio/pitch-detector';

/** Time to look up from the peg after the string has died away. */
const LINGER_SECONDS = 1.5;
/** Muting a string smears its last readings, so the one that lingers is this many back. */
const SMEARED_READINGS = 6;
/** A reading further than this from the last is another note, or a slip of the detector. */
const LEAP_CENTS = 40;
const SMOOTHING = 0.4;

const isNear = (hertz: number, other?: number | null) =>
  !!other && Math.abs(centsBetween(hertz, other)) < LEAP_CENTS;

/** The detector's pitch as a display wants it: calm, and deaf to a leap that lasts one reading. */
export function createSteadyPitch(
  sampleRate: number,
  onPitch: (hertz: number | null) => void,
): PitchDetector {
  /** What has been shown of the present sound, latest first. */
  const shown: number[] = [];
  let previous: number | null = null;
  let clearAt = Infinity;

  return createPitchDetector({
    sampleRate,
    onReading({ hertz, seconds }) {
      if (hertz !== null && isNear(hertz, previous)) {
        shown.unshift(isNear(hertz, shown[0]) ? shown[0] + SMOOTHING * (hertz - shown[0]) : hertz);
        shown.length = Math.min(shown.length, SMEARED_READINGS + 1);
        clearAt = seconds + LINGER_SECONDS;
        onPitch(shown[0]);
      } else if (seconds > clearAt) {
        shown.length = 0;
        clearAt = Infinity;
        onPitch(null);
      } else if (hertz === null && shown.length > 0) {
        onPitch(shown[shown.length - 1]);
        shown.length = 0;
      }
      previous = hertz;
    },
  });
}
