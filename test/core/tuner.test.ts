import { centsBetween, hertzOfMidi } from '@salterio/core/audio/frequency';
import type { Pcm } from '@salterio/core/audio/pcm';
import { renderDrone } from '@salterio/core/audio/synth';
import { noteName } from '@salterio/core/music/note';
import { type Instrument, INSTRUMENT_NAMES, INSTRUMENTS } from '@salterio/core/tuner/instruments';
import { octaveOf, type Pitch } from '@salterio/core/tuner/pitch';
import { readTuning } from '@salterio/core/tuner/reading';
import { createSteadyPitch } from '@salterio/core/tuner/steady-pitch';
import { type Intonation, TEMPERAMENTS, temperedHertz } from '@salterio/core/tuner/temperament';
import { describe, expect, test } from 'vitest';

import { readPitch } from '../../dev/audio/read-pitch';
import { stringTone } from '../../dev/audio/string-tone';

const USUAL: Intonation = { a4Hertz: 440, temperament: 'equal', tonic: 0 };
const [GUITAR] = INSTRUMENTS.guitar;

const named = (pitch: Pitch | null) => pitch && noteName(pitch.note) + octaveOf(pitch.midi);

function shownHertz({ samples, sampleRate }: Pcm, thenSilentSeconds = 0) {
  const shown: (number | null)[] = [];
  const stream = createSteadyPitch(sampleRate, (hertz) => shown.push(hertz));
  stream.push(samples);
  stream.push(new Float32Array(thenSilentSeconds * sampleRate));
  return shown.at(-1) ?? NaN;
}

describe('instruments', () => {
  test('there are 18, and the guitar has its eight tunings', () => {
    expect(INSTRUMENT_NAMES).toHaveLength(18);
    const turns = INSTRUMENTS.guitar.map(({ name, strings }) => [
      name,
      strings.map(({ midi }, i) => midi - GUITAR.strings[i].midi),
    ]);
    expect(Object.fromEntries(turns)).toEqual({
      standard: [0, 0, 0, 0, 0, 0],
      dropD: [-2, 0, 0, 0, 0, 0],
      dadgad: [-2, 0, 0, 0, -2, -2],
      openG: [-2, -2, 0, 0, 0, -2],
      openD: [-2, 0, 0, -1, -2, -2],
      openE: [0, 2, 2, 1, 0, 0],
      halfDown: [-1, -1, -1, -1, -1, -1],
      wholeDown: [-2, -2, -2, -2, -2, -2],
    });
  });

  test.each<[Instrument, string, number[]]>([
    ['guitar', 'standard', [82.41, 110, 146.83, 196, 246.94, 329.63]],
    ['bass', 'fiveString', [30.87, 41.2, 55, 73.42, 98]],
    ['ukulele', 'standard', [392, 261.63, 329.63, 440]],
    ['ukulele', 'lowG', [196, 261.63, 329.63, 440]],
    ['cuatro', 'venezuelan', [220, 293.66, 369.99, 246.94]],
    ['cavaquinho', 'standard', [293.66, 392, 493.88, 587.33]],
    ['violin', 'standard', [196, 293.66, 440, 659.26]],
    ['cello', 'standard', [65.41, 98, 146.83, 220]],
  ])('each open string of a %s (%s) is heard as itself, in tune', (instrument, name, strings) => {
    const tuning = INSTRUMENTS[instrument].find((one) => one.name === name)!;
    strings.forEach((hertz, nearestString) => {
      const reading = readTuning(shownHertz(stringTone(hertz, { seconds: 0.5 })), tuning, USUAL);
      expect(reading).toMatchObject({ nearestString, verdict: 'inTune', isInRange: true });
    });
  });

  test('transposing instruments show what is written for a concert B flat', () => {
    const written = (instrument: Instrument) =>
      INSTRUMENTS[instrument].map((tuning) => named(readTuning(233.08, tuning, USUAL).written));
    expect(written('trumpet')).toEqual(['C4', null]);
    expect(written('clarinet')).toEqual(['C4', 'C#4']);
    expect(written('saxophone')).toEqual(['G4', 'C5', 'C4', 'G5']);
    expect(written('trombone')).toEqual([null, null]);
  });
});

describe('a reading', () => {
  test('is chromatic, with the nearest string as a hint', () => {
    const reading = readTuning(440, GUITAR, USUAL);
    expect(named(reading.target)).toBe('A4');
    expect(reading).toMatchObject({ cents: 0, verdict: 'inTune', nearestString: 5 });
    expect(readTuning(110, INSTRUMENTS.flute[0], USUAL)).toMatchObject({
      target: { midi: 45 },
      nearestString: -1,
      isInRange: false,
    });
  });

  test('counts from a locked string, however far that is', () => {
    const reading = readTuning(98, GUITAR, USUAL, GUITAR.strings[1]);
    expect([named(reading.heard), named(reading.target), reading.verdict]).toEqual([
      'G2',
      'A2',
      'flat',
    ]);
    expect(reading.cents).toBeCloseTo(-200, 0);
  });

  test('is in tune within five cents', () => {
    const verdicts = [-6, -5, 5, 6].map(
      (cents) => readTuning(hertzOfMidi(69 + cents / 100), GUITAR, USUAL).verdict,
    );
    expect(verdicts).toEqual(['flat', 'inTune', 'inTune', 'sharp']);
  });

  test('follows the reference', () => {
    expect(named(readTuning(440, GUITAR, { ...USUAL, a4Hertz: 415 }).target)).toBe('Bb4');
    expect(readTuning(466, GUITAR, { ...USUAL, a4Hertz: 466 })).toMatchObject({
      target: { midi: 69 },
      cents: 0,
    });
  });

  test('stays a moment after the string is muted, then goes', () => {
    expect(shownHertz(stringTone(110), 1)).toBeCloseTo(110, 0);
    expect(shownHertz(stringTone(110), 3)).toBeNaN();
  });

  // Reported of another tuner, whose 50 Hz floor hid the lowest bass notes.
  test.each([[[1, 2, 3, 4, 5]], [[2, 3, 4, 5]]])(
    'of 41.20 Hz with partials %j is E1 on a bass',
    (partials) => {
      const reading = readTuning(
        shownHertz(stringTone(41.2, { partials })),
        INSTRUMENTS.bass[0],
        USUAL,
      );
      expect(named(reading.target)).toBe('E1');
      expect(Math.abs(reading.cents)).toBeLessThan(5);
    },
  );
});

describe.each(TEMPERAMENTS)('%s temperament', (temperament) => {
  // Cents above the tonic. The middle three are pyth_12, meanquar and werck3 of the Scala archive.
  const published = {
    equal: [100, 200, 300, 400, 500, 600, 700, 800, 900, 1000, 1100],
    pythagorean: [113.7, 203.9, 294.1, 407.8, 498, 611.7, 702, 815.6, 905.9, 996.1, 1109.8],
    meantone: [76, 193.2, 310.3, 386.3, 503.4, 579.5, 696.6, 772.6, 889.7, 1006.8, 1082.9],
    werckmeister: [90.2, 192.2, 294.1, 390.2, 498, 588.3, 696.1, 792.2, 888.3, 996.1, 1092.2],
    just: [111.7, 203.9, 315.6, 386.3, 498, 590.2, 702, 813.7, 884.4, 1017.6, 1088.3],
  }[temperament];

  test.each([0, 2, 7, 10])('matches its table from tonic %i, and keeps A4', (tonic) => {
    const intonation = { a4Hertz: 442, temperament, tonic };
    expect(temperedHertz(69, intonation)).toBe(442);
    published.forEach((cents, i) => {
      const hertz = temperedHertz(48 + tonic, intonation) * 2 ** (cents / 1200);
      const reading = readTuning(hertz, GUITAR, intonation);
      expect(reading.target.midi).toBe(49 + tonic + i);
      expect(reading.cents).toBeCloseTo(0, 1);
    });
  });
});

test.each([41.2, 261.63, 443.7, 3951])(
  'a drone of %f Hz is on pitch and loops with no click',
  (hertz) => {
    const { samples, sampleRate } = renderDrone(hertz);
    const heard = readPitch({ samples: samples.subarray(0, sampleRate), sampleRate }).at(-1)?.hertz;
    expect(Math.abs(centsBetween(heard ?? 0, hertz))).toBeLessThan(0.3);
    // The wave is odd about the start of a cycle, so a whole last cycle mirrors the first.
    for (let i = 1; i < 20; i++)
      expect(Math.abs(samples[i] + samples[samples.length - i])).toBeLessThan(0.005);
  },
);
