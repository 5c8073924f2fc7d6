import { clamp } from '../clamp';
import { METRONOME_BPM } from '../rules/metronome';

const MOST_TAPS = 8;
/** Longer than a beat at the slowest tempo: the player has stopped. */
const LONGEST_GAP_MS = 2200;
/** A gap this far from the last one starts a new tempo instead of bending the old. */
const CHANGE_RATIO = 1.4;

export const playableTempo = (bpm: number) =>
  clamp(Math.round(bpm), METRONOME_BPM.min, METRONOME_BPM.max);

/** Returns a function from the time of each tap to the tempo, which is null after the first. */
export function createTapTempo(): (atMs: number) => number | null {
  let taps: number[] = [];
  return (atMs) => {
    const [last = -Infinity, before = NaN] = taps;
    const ratio = (atMs - last) / (last - before);
    if (atMs - last > LONGEST_GAP_MS) taps = [];
    else if (ratio > CHANGE_RATIO || ratio < 1 / CHANGE_RATIO) taps = [last];
    taps = [atMs, ...taps].slice(0, MOST_TAPS);
    const gaps = taps.length - 1;
    return gaps === 0 ? null : playableTempo((60_000 * gaps) / (atMs - taps[gaps]));
  };
}
