import type { Pcm } from '@salterio/core/audio/pcm';

type ToneOptions = {
  seconds?: number;
  sampleRate?: number;
  partials?: number[];
  /** The inharmonicity B. */
  stiffness?: number;
};

const TWELVE_PARTIALS = Array.from({ length: 12 }, (_, index) => index + 1);

/** A decaying string whose first partial is exactly `hertz`. Higher partials die sooner. */
export function stringTone(
  hertz: number,
  {
    seconds = 1.5,
    sampleRate = 44100,
    partials = TWELVE_PARTIALS,
    stiffness = 0,
  }: ToneOptions = {},
): Pcm {
  const samples = new Float32Array(Math.round(seconds * sampleRate));
  for (const k of partials) {
    const partialHertz = k * hertz * Math.sqrt((1 + stiffness * k * k) / (1 + stiffness));
    if (partialHertz >= sampleRate / 2) continue;
    for (let i = 0; i < samples.length; i++) {
      const time = i / sampleRate;
      const level = (0.25 / k) * Math.exp(-time * (1 + 0.3 * k));
      samples[i] += level * Math.sin(2 * Math.PI * partialHertz * time + k * k);
    }
  }
  return { samples, sampleRate };
}
