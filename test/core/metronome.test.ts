import { pulseOf } from '@salterio/core/melody/pulse';
import { renderClicks } from '@salterio/core/metronome/clicks';
import { createTapTempo } from '@salterio/core/metronome/tap-tempo';
import { expect, test } from 'vitest';

import { clickSeconds } from '../support/clicks';

test.each([30, 71, 97, 133, 239])(
  'at %i BPM each click is on its sample, and an hour drifts under 5 ms',
  (tempo) => {
    const loop = renderClicks(pulseOf({ tempo, time: '3/4' }));
    const clicks = clickSeconds(loop);
    expect(clicks.length % 3).toBe(0);
    clicks.forEach((seconds, beat) => expect(seconds).toBeCloseTo((60 * beat) / tempo, 4));

    const exactSeconds = (60 * clicks.length) / tempo;
    expect(3600 * Math.abs(loop.samples.length / loop.sampleRate / exactSeconds - 1)).toBeLessThan(
      0.005,
    );
  },
);

test('6/8 is two beats of three, the first one strongest', () => {
  const { samples, sampleRate } = renderClicks(pulseOf({ tempo: 60, time: '6/8' }));
  const [one, two, three, four, five, , nextOne] = Array.from({ length: 7 }, (_, eighth) =>
    Math.max(...samples.subarray((eighth * sampleRate) / 3, ((eighth + 1) * sampleRate) / 3)),
  );
  expect(one).toBeGreaterThan(four);
  expect(four).toBeGreaterThan(two);
  expect([three, five, nextOne]).toEqual([two, two, one]);
});

test.each([
  ['one tap is no tempo', [0], null],
  ['uneven taps are averaged', [0, 480, 1030, 1490, 2000], 120],
  ['a pause starts again', [0, 500, 1000, 6000, 6750], 80],
  ['a new pace is taken at once', [0, 1000, 2000, 3000, 3500, 4000], 120],
  ['a double tap stays in range', [0, 0], 240],
])('tap tempo: %s', (_, taps, tempo) => {
  expect(taps.map(createTapTempo()).at(-1)).toBe(tempo);
});
