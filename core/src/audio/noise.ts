import type { Random } from '../random';
import { rootMeanSquare } from './pcm';

const OCTAVES = 12;

/**
 * Noise with equal power in each of the twelve octaves below half the sample rate, by the
 * Voss-McCartney method: a sum of random values, each renewed half as often as the one before.
 */
export function pinkNoise(length: number, rms: number, random: Random): Float32Array {
  const rows = Array.from({ length: OCTAVES }, () => random() - 0.5);
  let sum = rows.reduce((total, row) => total + row);
  const samples = new Float32Array(length);
  for (let i = 0; i < length; i++) {
    const row = 31 - Math.clz32((i + 1) & -(i + 1));
    if (row < OCTAVES) {
      const renewed = random() - 0.5;
      sum += renewed - rows[row];
      rows[row] = renewed;
    }
    samples[i] = sum + random() - 0.5;
  }
  const gain = rms / rootMeanSquare(samples);
  for (let i = 0; i < length; i++) samples[i] *= gain;
  return samples;
}
