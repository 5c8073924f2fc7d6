import { endFrameOf, type Phrase } from './phrases';
import { FRAME_SECONDS } from './pitch-candidates';
import { hertzOfMidi } from '../audio/frequency';
import type { Pcm } from '../audio/pcm';
import { clamp } from '../clamp';

/** The most that a mark moves toward the pulse in one cycle, as a share of the cycle. */
const MAX_NUDGE = 0.02;

/**
 * Where the cycle's energy gathers, seen from `mark`: -1 to 1, for early to late. It is near 0 both
 * on the pulse and for a sound that has none, such as a pure tone.
 */
function pulseDirection(samples: Float32Array, mark: number, period: number): number {
  const first = Math.max(0, Math.ceil(mark - period));
  const last = Math.min(samples.length - 1, mark + period);
  let [along, across, total] = [0, 0, Number.MIN_VALUE];
  for (let i = first; i <= last; i += 2) {
    const angle = (Math.PI * (i - mark)) / period;
    const cosine = Math.cos(angle);
    const energy = samples[i] ** 2 * (1 + cosine);
    along += energy * (2 * cosine * cosine - 1);
    across += energy * 2 * cosine * Math.sin(angle);
    total += energy;
  }
  return (
    (Math.atan2(across, along) / Math.PI) * Math.min(1, (4 * Math.hypot(along, across)) / total)
  );
}

/** One position in samples for each cycle of a phrase, kept on the pulse of the vocal folds. */
export function placePitchMarks({ samples, sampleRate }: Pcm, phrase: Phrase): number[] {
  const hop = FRAME_SECONDS * sampleRate;
  const [start, end] = [phrase.firstFrame * hop, (endFrameOf(phrase) - 1) * hop];
  const periodAt = (position: number) => {
    const frame = Math.round((clamp(position, start, end) - start) / hop);
    return sampleRate / hertzOfMidi(phrase.midi[frame]);
  };

  function walk(from: number, direction: 1 | -1): number[] {
    const marks: number[] = [];
    for (let mark = from; direction > 0 ? mark < end : mark > start; marks.push(mark)) {
      const period = periodAt(mark + (direction * periodAt(mark)) / 2);
      mark += direction * period;
      const pull = pulseDirection(samples, mark, period) / 8;
      mark += period * clamp(pull, -MAX_NUDGE, MAX_NUDGE);
    }
    return marks;
  }

  const clearest = start + phrase.clarity.indexOf(Math.max(...phrase.clarity)) * hop;
  const period = periodAt(clearest);
  const anchor = clearest + (pulseDirection(samples, clearest, period) * period) / 2;
  return [...walk(anchor, -1).reverse(), anchor, ...walk(anchor, 1)];
}
