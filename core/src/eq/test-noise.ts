import FFT from 'fft.js';

import type { Pcm } from '../audio/pcm';
import { seededRandom } from '../random';

const SAMPLE_RATE = 48_000;
const LENGTH = 2 ** 17;
/** Anything lower would only strain the loudspeakers. */
const [LOWEST_HERTZ, HIGHEST_HERTZ] = [18, 20_000];
const PEAK = 0.8;

/**
 * Pink noise to measure with. Built from its spectrum, with random phases, it has exactly the same
 * power in every octave, and its end runs into its start with no click.
 */
export function renderTestNoise(): Pcm {
  const random = seededRandom(1);
  const binOf = (hertz: number) => Math.round((hertz * LENGTH) / SAMPLE_RATE);
  const spectrum = new Float64Array(2 * LENGTH);
  for (let bin = binOf(LOWEST_HERTZ), last = binOf(HIGHEST_HERTZ); bin <= last; bin++) {
    const phase = 2 * Math.PI * random();
    spectrum[2 * bin] = Math.cos(phase) / Math.sqrt(bin);
    spectrum[2 * bin + 1] = Math.sin(phase) / Math.sqrt(bin);
  }
  const wave = new Float64Array(2 * LENGTH);
  new FFT(LENGTH).transform(wave, spectrum);

  let peak = 0;
  for (let i = 0; i < LENGTH; i++) peak = Math.max(peak, Math.abs(wave[2 * i]));
  const samples = new Float32Array(LENGTH);
  for (let i = 0; i < LENGTH; i++) samples[i] = (wave[2 * i] * PEAK) / peak;
  return { samples, sampleRate: SAMPLE_RATE };
}
