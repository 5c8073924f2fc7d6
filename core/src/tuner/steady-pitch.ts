import { centsBetween } from '../audio/frequency';
import { createPitchDetector, type PitchDetector } from '../audio/pitch-detector';

/** Time to look up from the peg after the string has died away. */
const LINGER_SECONDS = 1.5;
/** A reading further than this from the last is another note, or a slip of the detector. */
const LEAP_CENTS = 40;
const SMOOTHING = 0.4;

/** The detector's pitch as a display wants it: calm, and deaf to a leap that lasts one reading. */
export function createSteadyPitch(
  sampleRate: number,
  onPitch: (hertz: number | null) => void,
): PitchDetector {
  let shown: number | null = null;
  let previous: number | null = null;
  let lastHeard = 0;

  const isNear = (hertz: number, other: number | null): other is number =>
    other !== null && Math.abs(centsBetween(hertz, other)) < LEAP_CENTS;

  return createPitchDetector({
    sampleRate,
    onReading({ hertz, seconds }) {
      if (hertz !== null && isNear(hertz, previous)) {
        shown = isNear(hertz, shown) ? shown + SMOOTHING * (hertz - shown) : hertz;
        lastHeard = seconds;
        onPitch(shown);
      } else if (shown !== null && seconds - lastHeard > LINGER_SECONDS) {
        shown = null;
        onPitch(null);
      }
      previous = hertz;
    },
  });
}
