import type { Pcm } from '@salterio/core/audio/pcm';
import { harmonize } from '@salterio/core/harmonizer/harmonize';
import { mixParts } from '@salterio/core/harmonizer/mix';
import { keyName, parseKey } from '@salterio/core/music/key';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createMp3Encoder } from 'wasm-media-encoders';

import { decodeClip } from './decode';
import type { HarmonyOutcome, HarmonyTask } from './harmonizer';

/** Where each stage ends, as a share of a typical job's time. */
const [DECODED, HARMONIZED] = [0.1, 0.45];
const PROGRESS_STEP = 0.02;
const PIECE_SAMPLES = 65_536;

async function createMp3Writer() {
  const encoder = await createMp3Encoder();
  return (path: string, { samples, sampleRate }: Pcm, gain = 1) => {
    // At a constant bit rate, players seek all parts to the same instant.
    encoder.configure({ channels: 1, sampleRate, bitrate: 96 });
    const pieces: Uint8Array[] = [];
    for (let start = 0; start < samples.length; start += PIECE_SAMPLES) {
      const piece = samples.slice(start, start + PIECE_SAMPLES);
      for (let i = 0; i < piece.length; i++) piece[i] *= gain;
      // The encoder reuses the memory that it returns.
      pieces.push(encoder.encode([piece]).slice());
    }
    return writeFile(path, [...pieces, encoder.finalize().slice()]);
  };
}

/** The whole job, from the uploaded file to an MP3 for each part and one for the mix. */
export async function renderHarmony(
  { sourcePath, folder, voices, key }: HarmonyTask,
  onProgress: (share: number) => void,
): Promise<HarmonyOutcome> {
  let reported = 0;
  const stage = (from: number, to: number) => (share: number) => {
    const done = from + share * (to - from);
    if (done - reported >= PROGRESS_STEP) onProgress((reported = done));
  };

  const pcm = await decodeClip(sourcePath);
  if (typeof pcm === 'string') return { failure: pcm };
  const result = harmonize(pcm, {
    voices,
    key: parseKey(key ?? '') ?? undefined,
    onProgress: stage(DECODED, HARMONIZED),
  });
  if (!result.ok) return { failure: result.failure };

  const { sampleRate } = pcm;
  const { mix, gains } = mixParts(result.parts);
  const pathOf = (name: string) => join(folder, `${name}.mp3`);
  const writeMp3 = await createMp3Writer();
  for (const [index, { part, samples }] of result.parts.entries()) {
    await writeMp3(pathOf(part), { samples, sampleRate }, gains[index]);
    stage(HARMONIZED, 1)((index + 1) / (result.parts.length + 1));
  }
  await writeMp3(pathOf('mix'), { samples: mix, sampleRate });

  return {
    key: keyName(result.key),
    tuningCents: result.tuningCents,
    seconds: mix.length / sampleRate,
    mixPath: pathOf('mix'),
    parts: result.parts.map(({ part, notes }) => ({ part, notes, path: pathOf(part) })),
  };
}
