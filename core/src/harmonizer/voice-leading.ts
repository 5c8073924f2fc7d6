import { cheapestPath } from './cheapest-path';
import type { SungNote } from './notes';
import { FRAME_SECONDS } from './pitch-candidates';
import { isInKey } from './tonality';
import { type HarmonyVoice, VOICE_INTERVALS } from './voices';
import type { Key } from '../music/key';

const TRITONE = 6;

const OUT_OF_KEY_COST_PER_SECOND = 60;
/**
 * On one degree, the key's own fifth is a tritone. A note held this long takes it; a passing note
 * keeps the perfect fifth, and steps outside the key for that moment.
 */
const HELD_SECONDS = 0.3;
const TRITONE_COST = HELD_SECONDS * OUT_OF_KEY_COST_PER_SECOND;
const COST_PER_SEMITONE_MOVED = 0.1;
const TRITONE_LEAP_COST = 1;

/** For each note of the melody, the semitones from it to the voice's note. */
export function leadVoice(melody: SungNote[], voice: HarmonyVoice, key: Key): number[] {
  const intervals =
    voice === 'fifth' ? [...VOICE_INTERVALS.fifth, TRITONE] : VOICE_INTERVALS[voice];
  return cheapestPath<number>(
    melody.map(() => intervals),
    {
      of(interval, index) {
        const { midi, frames } = melody[index];
        const outside = isInKey(midi + interval, key) ? 0 : OUT_OF_KEY_COST_PER_SECOND;
        return outside * frames * FRAME_SECONDS + (interval === TRITONE ? TRITONE_COST : 0);
      },
      between(from, to, index) {
        const leap = Math.abs(melody[index].midi + to - melody[index - 1].midi - from);
        return COST_PER_SEMITONE_MOVED * leap + (leap === TRITONE ? TRITONE_LEAP_COST : 0);
      },
    },
  );
}
