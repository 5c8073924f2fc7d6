import type { SungPart } from './harmonize';

/** About 3 dB under the melody, so that it stays in front. */
const HARMONY_GAIN = 0.7;
const MIX_PEAK = 0.9;

/** The parts' sum, and the gain for each at which they add up to it without clipping. */
export function mixParts(parts: readonly SungPart[]): { mix: Float32Array; gains: number[] } {
  const balance = parts.map(({ part }) => (part === 'melody' ? 1 : HARMONY_GAIN));
  const mix = new Float32Array(parts[0].samples.length);
  parts.forEach(({ samples }, index) => {
    const gain = balance[index];
    for (let i = 0; i < mix.length; i++) mix[i] += samples[i] * gain;
  });

  let peak = 1e-6;
  for (let i = 0; i < mix.length; i++) peak = Math.max(peak, Math.abs(mix[i]));
  const scale = MIX_PEAK / peak;
  for (let i = 0; i < mix.length; i++) mix[i] *= scale;
  return { mix, gains: balance.map((gain) => gain * scale) };
}
