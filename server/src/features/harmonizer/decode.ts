import { createDecimator } from '@salterio/core/audio/decimator';
import type { Pcm } from '@salterio/core/audio/pcm';
import { clamp } from '@salterio/core/clamp';
import {
  CLIP_GRACE_SECONDS,
  MAX_CLIP_SAMPLE_RATE,
  MAX_CLIP_SECONDS,
  MIN_CLIP_SAMPLE_RATE,
} from '@salterio/core/rules/harmonizer';
import decode, { type AudioData } from 'audio-decode';
import { createReadStream } from 'node:fs';

import { type AudioFormat, audioFormatOf } from './audio-format';

type Decoded = Pcm | 'notAudio' | 'tooLong';

const LONGEST_SECONDS = MAX_CLIP_SECONDS + CLIP_GRACE_SECONDS;
const WORKING_RATE = 40_000;
/** Small, because a few kilobytes of compressed silence hold minutes of audio. */
const PIECE_BYTES = 4096;
const AAC_PACKET_SAMPLES = 1024;

/** An MP4 with its index at the end decodes all at once, so its length is checked beforehand. */
async function isLongMp4(path: string): Promise<boolean> {
  const { FilePathSource, Input, MP4 } = await import('mediabunny');
  const input = new Input({ source: new FilePathSource(path), formats: [MP4] });
  try {
    let packets = 0;
    for (const track of await input.getAudioTracks()) {
      packets += (await track.computePacketStats()).packetCount;
    }
    const mostPackets = (LONGEST_SECONDS * MAX_CLIP_SAMPLE_RATE) / AAC_PACKET_SAMPLES;
    return packets > mostPackets || (await input.computeDuration()) > LONGEST_SECONDS;
  } finally {
    input.dispose();
  }
}

function mono({ channelData }: AudioData): Float32Array {
  const sum = new Float32Array(channelData[0].length);
  for (const channel of channelData) {
    // A WAV of floats may hold anything, NaN included.
    for (let i = 0; i < sum.length; i++) {
      sum[i] += clamp(channel[i] || 0, -2, 2) / channelData.length;
    }
  }
  return sum;
}

function createCollector(fromRate: number) {
  const decimator = createDecimator(fromRate, WORKING_RATE);
  const { sampleRate } = decimator;
  const samples = new Float32Array(Math.floor(LONGEST_SECONDS * sampleRate));
  let length = 0;
  return {
    /** False once the audio is too long. */
    add(piece: AudioData): boolean {
      const fresh = decimator.push(mono(piece));
      if (length + fresh.length > samples.length) return false;
      samples.set(fresh, length);
      length += fresh.length;
      return true;
    },
    result: (): Pcm => ({ samples: samples.subarray(0, length), sampleRate }),
  };
}

async function* readPieces(path: string) {
  // The decoders count on `slice` to copy, which a Buffer's does not.
  for await (const bytes of createReadStream(path, { highWaterMark: PIECE_BYTES })) {
    yield new Uint8Array(bytes);
  }
}

async function decodePieces(path: string, format: AudioFormat): Promise<Decoded> {
  if (format === 'm4a' && (await isLongMp4(path))) return 'tooLong';

  let collector: ReturnType<typeof createCollector> | undefined;
  for await (const piece of decode(readPieces(path), format)) {
    const { sampleRate } = piece;
    if (sampleRate < MIN_CLIP_SAMPLE_RATE || sampleRate > MAX_CLIP_SAMPLE_RATE) return 'notAudio';
    collector ??= createCollector(sampleRate);
    if (!collector.add(piece)) return 'tooLong';
  }
  return collector?.result() ?? 'notAudio';
}

/** Reads a clip as mono, and gives up as soon as it proves too long. */
export async function decodeClip(path: string): Promise<Decoded> {
  const format = await audioFormatOf(path);
  return format ? decodePieces(path, format).catch(() => 'notAudio' as const) : 'notAudio';
}
