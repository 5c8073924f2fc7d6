import { pinkNoise } from '@salterio/core/audio/noise';
import { encodeWav } from '@salterio/core/audio/wav';
import { harmonizerCalls } from '@salterio/core/contracts/harmonizer';
import { seededRandom } from '@salterio/core/random';
import { MAX_CLIP_BYTES } from '@salterio/core/rules/harmonizer';
import { decodeClip } from '@salterio/server/features/harmonizer/decode';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { createMp3Encoder, createOggEncoder } from 'wasm-media-encoders';
import wavefile from 'wavefile';

import { uploadFile } from '../support/media';
import { startTestServer } from '../support/server';
import { heardInPart, heardNotes, sing, TUNE } from '../support/singer';

const server = await startTestServer();
afterAll(() => server.stop());

const tune = sing();

/** The synthetic singer's tune, in formats that no dependency can write. */
const fixture = (name) => readFile(new URL(`../fixtures/harmonizer/${name}`, import.meta.url));
const wavOf = (samples) => encodeWav({ samples, sampleRate: 8000 });

async function encodeWith(createEncoder, { samples, sampleRate } = tune) {
  const encoder = await createEncoder();
  encoder.configure({ channels: 1, sampleRate });
  return Buffer.concat([encoder.encode([samples]).slice(), encoder.finalize()]);
}

function studioWav() {
  const { samples, sampleRate } = sing(TUNE.melody, { sampleRate: 96000 });
  const file = new wavefile.WaveFile();
  file.fromScratch(2, sampleRate, '32f', [samples, samples.map(() => NaN)]);
  return file.toBuffer();
}

const decodeBytes = (bytes) =>
  server.context.media.withScratch(async (folder) => {
    await writeFile(join(folder, 'clip'), bytes);
    return decodeClip(join(folder, 'clip'));
  });

async function harmonized(user, bytes, query = '') {
  const params = await uploadFile(user, bytes, `/ai/harmonize?${query}`);
  const read = () => user.call(harmonizerCalls.read, { params });
  await expect.poll(async () => (await read()).status, { timeout: 55_000 }).not.toBe('queued');
  return read();
}

test('returns the chosen voices, each at its pitches', async () => {
  const user = await server.signUp();
  const { arrangement } = await harmonized(
    user,
    await fixture('tune.m4a'),
    'voices=fifth,thirdBelow',
  );

  expect(arrangement.key).toBe('G');
  expect(arrangement.parts.map(({ part }) => part)).toEqual(['melody', 'thirdBelow', 'fifth']);
  for (const part of arrangement.parts)
    expect(await heardInPart(user, part)).toEqual(TUNE[part.part]);
});

test.each([
  ['m4a', () => fixture('tune.m4a')],
  ['WebM with no stated length', () => fixture('tune.webm')],
  ['Ogg Opus', () => fixture('tune.opus')],
  ['Ogg Vorbis', () => encodeWith(createOggEncoder)],
  ['MP3', () => encodeWith(createMp3Encoder)],
  ['WAV', () => encodeWav(tune)],
  ['a 96 kHz float WAV with one broken channel', studioWav],
])('reads %s', async (_, make) => {
  expect(heardNotes(await decodeBytes(await make()))).toEqual(TUNE.melody);
});

test('reads 30 s, and stops reading a small file that lasts much longer', async () => {
  expect((await decodeBytes(wavOf(new Float32Array(30 * 8000)))).samples).toHaveLength(30 * 8000);
  const long = { samples: new Float32Array(120 * 8000), sampleRate: 8000 };
  expect(await decodeBytes(await encodeWith(createOggEncoder, long))).toBe('tooLong');
});

test.each([
  ['silent', () => wavOf(new Float32Array(16_000))],
  ['noMelody', () => wavOf(pinkNoise(40_000, 0.1, seededRandom(1)))],
  ['tooLong', () => wavOf(new Float32Array(31 * 8000))],
  ['notAudio', async () => (await fixture('tune.m4a')).subarray(0, 2000)],
])('a clip that is %s says so and costs nothing', async (failure, make) => {
  const user = await server.signUp();
  expect(await harmonized(user, await make())).toMatchObject({
    status: 'failed',
    failure,
    sourceUrl: null,
  });
  expect((await user.call(harmonizerCalls.list)).remaining).toBe(3);
});

test.each([
  ['not-audio', Buffer.from('Sublime gracia')],
  ['clip-too-large', Buffer.alloc(MAX_CLIP_BYTES + 1)],
])('an upload is refused as %s before anything is queued', async (code, bytes) => {
  const user = await server.signUp();
  await expect(harmonized(user, bytes)).rejects.toMatchObject({ code });
  expect(await user.call(harmonizerCalls.list)).toEqual({ clips: [], remaining: 3 });
});
