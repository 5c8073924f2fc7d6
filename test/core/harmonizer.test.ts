import { pinkNoise } from '@salterio/core/audio/noise';
import { rootMeanSquare } from '@salterio/core/audio/pcm';
import { createPowerSpectrum } from '@salterio/core/audio/spectrum';
import { renderNotes } from '@salterio/core/audio/synth';
import { cheapestPath } from '@salterio/core/harmonizer/cheapest-path';
import { harmonize } from '@salterio/core/harmonizer/harmonize';
import { mixParts } from '@salterio/core/harmonizer/mix';
import { createRecorder } from '@salterio/core/harmonizer/recorder';
import { ALL_KEYS, isInKey, spellInKey } from '@salterio/core/harmonizer/tonality';
import { leadVoice } from '@salterio/core/harmonizer/voice-leading';
import { HARMONY_VOICES as voices } from '@salterio/core/harmonizer/voices';
import { keyName, parseKey } from '@salterio/core/music/key';
import { noteName } from '@salterio/core/music/note';
import { seededRandom } from '@salterio/core/random';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { heardNotes, NOTE_SECONDS, sing, TUNE } from '../support/singer';

const moved = (notes, semitones) => notes.map((midi) => midi + semitones);
const written = ({ notes }) => notes.map(({ midi }) => midi);

function expectTune(pcm, { semitones = 0, cents = 0 } = {}) {
  const result = harmonize(pcm, { voices });
  for (const part of result.parts) {
    const expected = moved(TUNE[part.part], semitones);
    expect(written(part)).toEqual(expected);
    expect(heardNotes({ ...pcm, samples: part.samples }, cents)).toEqual(expected);
  }
  return result;
}

describe('sings the notes that a choir would', () => {
  test.each([
    ['a bass', -12, 'G', 44100],
    ['a tenor on a telephone line', 1, 'Ab', 8000],
    ['an alto', 7, 'D', 22050],
    ['a soprano', 14, 'A', 48000],
  ])('for %s', (_, semitones, key, sampleRate) => {
    const result = expectTune(sing(moved(TUNE.melody, semitones), { sampleRate }), { semitones });
    expect(keyName(result.key)).toBe(key);
  });

  test.each([-40, 40])('for a singer %i cents off A440', (cents) => {
    const { tuningCents } = expectTune(sing(TUNE.melody, { cents }), { cents });
    expect(Math.abs(tuningCents - cents)).toBeLessThanOrEqual(5);
  });

  test('for a quiet singer in a noisy room', () => {
    const { samples, sampleRate } = sing(TUNE.melody, { gain: 0.01 });
    const noise = pinkNoise(samples.length, rootMeanSquare(samples) / 8, seededRandom(3));
    expectTune({ samples: samples.map((sample, i) => sample + noise[i]), sampleRate });
  });

  test.each(['sine', 'organ', 'piano'])('for a tune played with the %s timbre', (timbre) => {
    const notes = TUNE.melody.map((midi, i) => ({
      midi,
      startSeconds: i * NOTE_SECONDS,
      seconds: NOTE_SECONDS,
    }));
    expectTune(renderNotes(notes, { timbre }));
  });
});

test('finds a minor key', () => {
  const result = harmonize(sing([57, 60, 64, 62, 60, 59, 57, 65, 64, 57]), {
    voices: ['thirdAbove'],
  });
  expect(keyName(result.key)).toBe('Am');
  expect(written(result.parts[1])).toEqual([60, 64, 67, 65, 64, 62, 60, 69, 67, 60]);
});

test.each([
  ['G', 66, 'F#'],
  ['Db', 66, 'Gb'],
  ['Dm', 61, 'C#'],
  ['Dm', 70, 'Bb'],
])('in %s, note %i is written %s', (key, midi, name) => {
  expect(noteName(spellInKey(midi, parseKey(key)))).toBe(name);
});

test('a corrected key changes the notes that differ between the keys', () => {
  const result = harmonize(sing(), { voices: ['thirdAbove'], key: parseKey('C') });
  expect(written(result.parts[1])).toEqual([59, 60, 62, 64, 65, 62, 60, 59]);
});

test("keeps the singer's vowel and loudness in every voice", () => {
  const powerOf = createPowerSpectrum(2 ** 17);
  const centroid = (samples) => {
    const power = powerOf(samples);
    return (
      power.reduce((sum, value, bin) => sum + value * bin) /
      power.reduce((sum, value) => sum + value)
    );
  };
  const [melody, ...made] = harmonize(sing(), { voices }).parts;
  for (const { samples } of made) {
    // Playing the recording faster or slower would move it by 20 to 50%.
    expect(Math.abs(centroid(samples) / centroid(melody.samples) - 1)).toBeLessThan(0.08);
    expect(rootMeanSquare(samples) / rootMeanSquare(melody.samples)).toBeCloseTo(1, 1);
  }
});

test('the mix is the sum of its parts, and does not clip', () => {
  const { parts } = harmonize(sing(TUNE.melody, { gain: 0.25 }), { voices });
  const { mix, gains } = mixParts(parts);
  expect(mix.every((sample) => Math.abs(sample) < 1)).toBe(true);
  expect(parts.reduce((sum, { samples }, i) => sum + samples[9000] * gains[i], 0)).toBeCloseTo(
    mix[9000],
    5,
  );
});

test('progress only rises, and ends at 1', () => {
  const shares = [];
  harmonize(sing(), { voices, onProgress: (share) => shares.push(share) });
  expect(shares).toEqual(shares.toSorted((a, b) => a - b));
  expect(shares.at(-1)).toBe(1);
});

describe('makes nothing of', () => {
  const LENGTH = 30 * 16_000;
  const white = () =>
    Float32Array.from({ length: LENGTH }, seededRandom(5)).map((value) => value - 0.5);
  const rumble = (sum = 0) => white().map((value) => (sum = 0.995 * sum + value / 20));

  test.each([
    ['no samples', 'silent', () => new Float32Array(0)],
    ['faint hiss', 'silent', () => pinkNoise(LENGTH, 0.0005, seededRandom(5))],
    ['white noise', 'noMelody', white],
    ['pink noise', 'noMelody', () => pinkNoise(LENGTH, 0.1, seededRandom(5))],
    ['rumble', 'noMelody', () => rumble()],
  ])('%s', (_, failure, make) => {
    expect(harmonize({ samples: make(), sampleRate: 16_000 }, { voices }).failure).toBe(failure);
  });
});

test('held notes of any melody in any key get voices in that key', () => {
  const pitches = fc.array(fc.integer({ min: 45, max: 80 }), { maxLength: 30 });
  const inKey = fc.property(
    fc.constantFrom(...ALL_KEYS),
    fc.constantFrom(...voices),
    pitches,
    (key, voice, line) => {
      const melody = line
        .filter((midi) => isInKey(midi, key))
        .map((midi, i) => ({ midi, firstFrame: 80 * i, frames: 80 }));
      return leadVoice(melody, voice, key).every((interval, i) =>
        isInKey(melody[i].midi + interval, key),
      );
    },
  );
  fc.assert(inKey, { seed: 9 });
});

test('the path search agrees with trying every path', () => {
  const steps = fc.array(fc.array(fc.nat(20), { minLength: 1, maxLength: 3 }), { maxLength: 5 });
  const costs = { of: (choice) => choice % 7, between: (from, to) => Math.abs(to - from) };
  const total = (path) =>
    path.reduce(
      (sum, choice, i) => sum + costs.of(choice) + (i && costs.between(path[i - 1], choice)),
      0,
    );
  const agrees = fc.property(steps, (choices) => {
    const paths = choices.reduce(
      (all, step) => all.flatMap((path) => step.map((choice) => [...path, choice])),
      [[]],
    );
    return total(cheapestPath(choices, costs)) === Math.min(...paths.map(total));
  });
  fc.assert(agrees, { seed: 9 });
});

test('the recorder meters what it hears, and takes nothing past 30 s', () => {
  const recorder = createRecorder(8000);
  recorder.push(new Float32Array(800));
  recorder.push(new Float32Array(800).fill(0.9));
  expect([recorder.levels(), recorder.isFull()]).toEqual([[0, 1], false]);
  recorder.push(new Float32Array(40 * 8000));
  expect([recorder.seconds(), recorder.isFull()]).toEqual([30, true]);
});
