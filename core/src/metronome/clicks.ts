import type { Pcm } from '../audio/pcm';
import { SYNTH_SAMPLE_RATE } from '../audio/synth';
import type { Pulse } from '../melody/pulse';

export type Stress = 'bar' | 'count' | 'division';

const CLICKS = {
  bar: { hertz: 2093, gain: 0.95 },
  count: { hertz: 1568, gain: 0.7 },
  division: { hertz: 1568, gain: 0.25 },
};
const CLICK_SECONDS = 0.04;
const CLICK_DECAY_SECONDS = 0.007;

/** Rounding a loop this long to whole samples costs at most 4 ms an hour. */
const LEAST_LOOP_SECONDS = 20;

/** Each beat of a bar. In 6/8 the tempo counts two, and the rest divide them. */
export function barStresses({ beatsPerBar, beatsPerCount }: Pulse): Stress[] {
  return Array.from({ length: beatsPerBar }, (_, beat) =>
    beat === 0 ? 'bar' : beat % beatsPerCount === 0 ? 'count' : 'division',
  );
}

function renderClick(stress: Stress): Float32Array {
  const { hertz, gain } = CLICKS[stress];
  return Float32Array.from({ length: CLICK_SECONDS * SYNTH_SAMPLE_RATE }, (_, i) => {
    const seconds = i / SYNTH_SAMPLE_RATE;
    return (
      gain * Math.exp(-seconds / CLICK_DECAY_SECONDS) * Math.sin(2 * Math.PI * hertz * seconds)
    );
  });
}

/** Whole bars to play as a loop, so that the audio clock keeps the time and no timer can drift. */
export function renderClicks(pulse: Pulse): Pcm {
  const { beatsPerBar, secondsPerBeat } = pulse;
  const beats = beatsPerBar * Math.ceil(LEAST_LOOP_SECONDS / (beatsPerBar * secondsPerBeat));
  const startOf = (beat: number) => Math.round(beat * secondsPerBeat * SYNTH_SAMPLE_RATE);
  const clicks = barStresses(pulse).map(renderClick);
  const samples = new Float32Array(startOf(beats));
  for (let beat = 0; beat < beats; beat++) samples.set(clicks[beat % beatsPerBar], startOf(beat));
  return { samples, sampleRate: SYNTH_SAMPLE_RATE };
}
