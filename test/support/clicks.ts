import type { Pcm } from '@salterio/core/audio/pcm';

/** When each click leaves the silence before it. */
export function clickSeconds({ samples, sampleRate }: Pcm): number[] {
  const starts: number[] = [];
  for (let i = 0; i < samples.length; i++) {
    if (samples[i + 1] && !samples[i] && !samples[i - 1]) starts.push(i / sampleRate);
  }
  return starts;
}
