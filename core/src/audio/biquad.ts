import type { Pcm } from './pcm';

/** The two sections' Q in a fourth-order Butterworth filter. */
const BUTTERWORTH_QS = [0.5412, 1.3066];

/** A Butterworth high-pass of 24 dB an octave. */
export function highPass({ samples, sampleRate }: Pcm, cutoffHertz: number): Pcm {
  const filtered = Float32Array.from(samples);
  const angle = (2 * Math.PI * cutoffHertz) / sampleRate;
  for (const q of BUTTERWORTH_QS) {
    const damping = Math.sin(angle) / (2 * q);
    const gain = (1 + Math.cos(angle)) / 2 / (1 + damping);
    const feedback1 = (-2 * Math.cos(angle)) / (1 + damping);
    const feedback2 = (1 - damping) / (1 + damping);
    let state1 = 0;
    let state2 = 0;
    for (let i = 0; i < filtered.length; i++) {
      const input = gain * filtered[i];
      const output = input + state1;
      state1 = state2 - 2 * input - feedback1 * output;
      state2 = input - feedback2 * output;
      filtered[i] = output;
    }
  }
  return { samples: filtered, sampleRate };
}
