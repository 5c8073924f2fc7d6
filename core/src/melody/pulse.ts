import type { Chart } from '../chart/model';

/** A beat here is the time signature's lower note, as in a melody. */
export type Pulse = {
  beatsPerBar: number;
  beatsPerCount: number;
  beatsPerStrum: number;
  secondsPerBeat: number;
};

export const DEFAULT_TEMPO = 90;
const DEFAULT_BEATS_PER_BAR = 4;

export function pulseOf({ time, tempo }: Pick<Chart, 'time' | 'tempo'>): Pulse {
  const [upper, lower] = time.split('/').map(Number);
  const beatsPerBar = upper || DEFAULT_BEATS_PER_BAR;
  // The tempo of 6/8, 9/8 and 12/8 counts dotted quarters.
  const beatsPerCount = lower === 8 && beatsPerBar > 3 && beatsPerBar % 3 === 0 ? 3 : 1;
  return {
    beatsPerBar,
    beatsPerCount,
    beatsPerStrum: beatsPerBar % 2 === 0 ? beatsPerBar / 2 : beatsPerBar,
    secondsPerBeat: 60 / (tempo ?? DEFAULT_TEMPO) / beatsPerCount,
  };
}
