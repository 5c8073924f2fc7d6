/** Mono audio, with samples from -1 to 1. */
export type Pcm = { samples: Float32Array; sampleRate: number };

export function rootMeanSquare(samples: Float32Array): number {
  let sum = 0;
  for (let i = 0; i < samples.length; i++) sum += samples[i] * samples[i];
  return samples.length === 0 ? 0 : Math.sqrt(sum / samples.length);
}
