import { highPass } from '@salterio/core/audio/biquad';
import { centsBetween, hertzOfMidi } from '@salterio/core/audio/frequency';
import { pinkNoise } from '@salterio/core/audio/noise';
import { type Pcm, rootMeanSquare } from '@salterio/core/audio/pcm';
import { createPitchDetector, type PitchReading } from '@salterio/core/audio/pitch-detector';
import { renderNotes } from '@salterio/core/audio/synth';
import { seededRandom } from '@salterio/core/random';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { readPitch } from '../../dev/audio/read-pitch';
import { stringTone } from '../../dev/audio/string-tone';

const seconds = 0.6;

/** The largest error once the attack is over. A missing reading is infinitely wrong. */
function worstCents(pcm: Pcm, truth: number): number {
  const settled = readPitch(pcm).filter((reading) => reading.seconds > 0.19);
  expect(settled.length).toBeGreaterThan(5);
  return Math.max(...settled.map(({ hertz }) => Math.abs(centsBetween(hertz ?? 0, truth))));
}

test.each([8000, 16000, 22050, 44100, 48000, 96000])(
  'reads within a cent at %i samples a second',
  (sampleRate) => {
    for (const hertz of [30.87, 82.1, 197, 440, 1330]) {
      expect(worstCents(stringTone(hertz, { seconds, sampleRate }), hertz)).toBeLessThan(1);
    }
  },
);

test("reads a piano's lowest and highest keys, and a bare sine", () => {
  for (const hertz of [27.5, 4186])
    expect(worstCents(stringTone(hertz, { seconds }), hertz)).toBeLessThan(2);
  expect(worstCents(stringTone(440, { seconds, partials: [1] }), 440)).toBeLessThan(0.5);
});

test("a stiff string's sharp overtones do not pull the reading", () => {
  expect(worstCents(stringTone(110, { seconds, stiffness: 0.0004 }), 110)).toBeLessThan(1);
});

test('finds the note when the microphone loses its fundamental', () => {
  expect(worstCents(highPass(stringTone(55, { seconds }), 150), 55)).toBeLessThan(2);
  expect(worstCents(stringTone(82.41, { seconds, partials: [2, 3, 4, 5, 6] }), 82.41)).toBeLessThan(
    2,
  );
});

test('finds the note in noise 10 dB below it', () => {
  const { samples, sampleRate } = stringTone(146.83, { seconds });
  const noise = pinkNoise(samples.length, 0.316 * rootMeanSquare(samples), seededRandom(3));
  expect(
    worstCents({ samples: samples.map((sample, i) => sample + noise[i]), sampleRate }, 146.83),
  ).toBeLessThan(5);
});

test.each([
  ['silence', new Float32Array(441_000)],
  ['an offset', new Float32Array(441_000).fill(0.3)],
  ['noise', pinkNoise(441_000, 0.2, seededRandom(4))],
])('%s has no pitch', (_, samples) => {
  expect(readPitch({ samples, sampleRate: 44100 }).map(({ hertz }) => hertz)).toEqual(
    Array(200).fill(null),
  );
});

test('follows a change of note, even by an octave, within a quarter of a second', () => {
  const melody = [45, 57, 45, 52, 46];
  const readings = readPitch(
    renderNotes(melody.map((midi, i) => ({ midi, startSeconds: i / 2, seconds: 0.5 }))),
  );
  melody.forEach((midi, i) => expect(readings[10 * i + 4].hertz).toBeCloseTo(hertzOfMidi(midi), 0));
});

test('recovers from samples that are not numbers', () => {
  const pcm = stringTone(220, { seconds: 1 });
  pcm.samples.fill(NaN, 9000, 9100);
  expect(readPitch(pcm).at(-1)?.hertz).toBeCloseTo(220, 1);
});

test('gives the same readings however the audio is cut', () => {
  const pcm = stringTone(196, { seconds, sampleRate: 48000 });
  const expected = readPitch(pcm);
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 20_000 }), { minLength: 1 }), (sizes) => {
      const readings: PitchReading[] = [];
      const detector = createPitchDetector({
        sampleRate: 48000,
        onReading: (reading) => readings.push(reading),
      });
      for (let start = 0, piece = 0; start < pcm.samples.length; piece++) {
        detector.push(pcm.samples.subarray(start, (start += sizes[piece % sizes.length])));
      }
      expect(readings).toEqual(expected);
    }),
    { seed: 5, numRuns: 25 },
  );
});
