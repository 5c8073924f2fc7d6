import type { Pcm } from '@salterio/core/audio/pcm';
import decode from 'audio-decode';

const SAMPLE_RATES = { lowest: 4000, highest: 384_000 };

/** The first channel of a WAV, FLAC or Ogg file. */
export async function decodeAudio(bytes: Uint8Array): Promise<Pcm> {
  const { channelData, sampleRate } = await decode(bytes);
  if (!channelData[0]?.length) throw new Error('The file holds no audio');
  if (!(sampleRate >= SAMPLE_RATES.lowest && sampleRate <= SAMPLE_RATES.highest)) {
    throw new Error(`A sample rate of ${sampleRate} Hz is none that a microphone gives`);
  }
  return { samples: channelData[0], sampleRate };
}
