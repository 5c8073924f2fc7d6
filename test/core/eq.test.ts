import { highPass } from '@salterio/core/audio/biquad';
import { pinkNoise } from '@salterio/core/audio/noise';
import type { Pcm } from '@salterio/core/audio/pcm';
import { adviseBand, unevenness } from '@salterio/core/eq/advice';
import { type BandReading, createBandMeter } from '@salterio/core/eq/band-meter';
import { BAND_HERTZ } from '@salterio/core/eq/bands';
import { findProblem, roomResponse } from '@salterio/core/eq/response';
import { renderTestNoise } from '@salterio/core/eq/test-noise';
import { seededRandom } from '@salterio/core/random';
import { EQ_POSITION_SECONDS } from '@salterio/core/rules/eq';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { BOOMY_ROOM, looped, throughBells, trueResponse } from '../support/room';

const QUIET = BAND_HERTZ.map(() => -80);
const testNoise = looped(renderTestNoise(), EQ_POSITION_SECONDS, 0.2);

/** By another method than the app's own noise, as a mixer's generator would be. */
const otherNoise = (sampleRate: number, seed = 1): Pcm => ({
  samples: pinkNoise(EQ_POSITION_SECONDS * sampleRate, 0.03, seededRandom(seed)),
  sampleRate,
});

function hear({ samples, sampleRate }: Pcm, pieceLength = 2400) {
  const readings: BandReading[] = [];
  const meter = createBandMeter(sampleRate, (reading) => readings.push(reading));
  for (let start = 0; start < samples.length; start += pieceLength) {
    meter.push(samples.subarray(start, start + pieceLength));
  }
  return readings[readings.length - 1].average;
}

const responseOf = (pcm: Pcm) => roomResponse([hear(pcm).levels], QUIET);
const flatWith = (changes: Record<number, number>, level = -40) =>
  BAND_HERTZ.map((hertz) => level + (changes[hertz] ?? 0));

describe('pink noise through known filters comes back within 1.5 dB in every band', () => {
  function expectRecovered(noise: Pcm, bells: typeof BOOMY_ROOM) {
    const truth = trueResponse(bells, noise.sampleRate);
    responseOf(throughBells(noise, bells)).forEach(({ decibels }, band) => {
      expect(Math.abs(decibels - truth[band])).toBeLessThan(1.5);
    });
  }

  test.each([44100, 48000])("with another generator's noise at %i Hz", (sampleRate) => {
    expectRecovered(otherNoise(sampleRate), BOOMY_ROOM);
  });

  test('for any three filters', () => {
    const bell = fc.record({
      hertz: fc.integer({ min: 0, max: 90 }).map((step) => 31.25 * 2 ** (step / 10)),
      decibels: fc.integer({ min: -12, max: 12 }),
      q: fc.constantFrom(0.7, 1.4, 3),
    });
    const bells = fc.array(bell, { minLength: 3, maxLength: 3 });
    fc.assert(
      fc.property(bells, (chosen) => expectRecovered(testNoise, chosen)),
      { seed: 9, numRuns: 20 },
    );
  });
});

test('flat noise gives no advice over 1 dB', () => {
  expect(responseOf(testNoise).map(adviseBand)).toEqual(BAND_HERTZ.map(() => 0));
  for (const seed of [1, 2, 3, 4]) {
    const advice = responseOf(otherNoise(seed % 2 ? 44100 : 48000, seed)).map(adviseBand);
    expect(advice.filter((decibels) => Math.abs(decibels ?? 0) > 1)).toEqual([]);
  }
});

test('following the advice makes the room more even', () => {
  const room = throughBells(testNoise, BOOMY_ROOM);
  const before = responseOf(room);
  const faders = BAND_HERTZ.map((hertz, band) => ({
    hertz,
    decibels: adviseBand(before[band]) ?? 0,
    q: 1.4,
  }));
  const [was, is] = unevenness(before, responseOf(throughBells(room, faders)));
  expect(is).toBeLessThan(was / 2);
});

test('reads a tone at its true level, in pieces of any size', () => {
  const samples = Float32Array.from(
    { length: 96000 },
    (_, i) => 0.1 * Math.sin((Math.PI * i) / 24),
  );
  const { levels } = hear({ samples, sampleRate: 48000 }, 127);
  expect(levels[BAND_HERTZ.indexOf(1000)]).toBeCloseTo(-23, 1);
  expect(hear({ samples, sampleRate: 48000 }, 50_000).levels).toEqual(levels);
});

test('cuts a peak in full and fills half of a dip, within the limits', () => {
  const levels = flatWith({ 63: 20, 250: 6, 1000: -6, 4000: -25 });
  expect(roomResponse([levels], QUIET).map(adviseBand)).toEqual([0, -12, 0, -6, 0, 3, 0, 6, 0, 0]);
});

test('a loud position counts no more than a distant one', () => {
  const positions = [flatWith({ 250: 8 }, -20), flatWith({ 2000: 8 }, -50)];
  expect(roomResponse(positions, QUIET).map(adviseBand)).toEqual([0, 0, 0, -6, 0, 0, -6, 0, 0, 0]);
});

describe('marks a band instead of advising', () => {
  test('when the room is nearly as loud without the noise', () => {
    const response = roomResponse(
      [flatWith({ 63: 8, 500: -8 })],
      flatWith({ 63: 25, 500: 6 }, -60),
    );
    expect([response[1].doubt, response[4].doubt]).toEqual(['roomNoise', 'roomNoise']);
    expect(response.map(adviseBand)).toEqual([0, null, 0, 0, null, 0, 0, 0, 0, 0]);
  });

  test("when a phone's microphone loses the bass", () => {
    const response = roomResponse([hear(highPass(testNoise, 150)).levels], flatWith({}, -120));
    expect([response[1].doubt, response[2].doubt]).toEqual(['microphone', 'microphone']);
    expect(response.map(adviseBand)).toEqual([null, null, null, 0, 0, 0, 0, 0, 0, 0]);
  });

  test('when the sample rate cannot hold it', () => {
    expect(responseOf(otherNoise(16000))[9].doubt).toBe('microphone');
  });
});

test.each([
  ['clipping', 15],
  ['noSignal', 0.01],
  ['noSignal', 0],
  [null, 1],
])('finds the problem %s at a gain of %d', (problem, gain) => {
  expect(findProblem(hear(looped(testNoise, 2, gain)), QUIET)).toBe(problem);
});

test('a whistle is not taken for the noise', () => {
  expect(findProblem({ levels: flatWith({ 2000: 50 }, -80), clipped: false }, QUIET)).toBe(
    'noSignal',
  );
});
