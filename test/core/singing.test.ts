import { midiOfHertz } from '@salterio/core/audio/frequency';
import { pinkNoise } from '@salterio/core/audio/noise';
import { createPitchDetector } from '@salterio/core/audio/pitch-detector';
import { renderNotes } from '@salterio/core/audio/synth';
import { seededRandom } from '@salterio/core/random';
import { countInSeconds, renderCountIn } from '@salterio/core/singing/guide';
import { exerciseFor, singingLevels } from '@salterio/core/singing/level';
import { scoreTake } from '@salterio/core/singing/score';
import { centreOfHeldNote, VOICE_CENTRES, VOICE_RANGE } from '@salterio/core/singing/voice';
import { SINGING_LEVELS } from '@salterio/server/features/games/content';
import { describe, expect, test } from 'vitest';

import { melodies } from '@content/melodies.json';
import source from '@content/singing/levels.json';

/** What the app's detector makes of audio that starts `startSeconds` after the first beat. */
function listen({ samples, sampleRate }, startSeconds = 0) {
  const take = [];
  const onReading = ({ seconds, hertz }) =>
    take.push({ seconds: seconds + startSeconds, midi: hertz && midiOfHertz(hertz) });
  createPitchDetector({ sampleRate, ...VOICE_RANGE, onReading }).push(samples);
  return take;
}

function sing(exercise, shiftOf, delaySeconds = 0) {
  const sung = exercise.notes.map((note, index) => ({ ...note, midi: note.midi + shiftOf(index) }));
  return scoreTake(exercise.notes, listen(renderNotes(sung, { timbre: 'organ' }), delaySeconds));
}

const scale = exerciseFor(SINGING_LEVELS[4], VOICE_CENTRES.alto);

test.each(['es', 'pt'])(
  'in %s there are 20 levels or more, each within reach of any voice',
  (language) => {
    const levels = singingLevels(source, melodies, language);
    expect(levels.length).toBeGreaterThanOrEqual(20);
    for (const level of levels) {
      for (const centre of Object.values(VOICE_CENTRES)) {
        const reach = exerciseFor(level, centre).notes.map(({ midi }) => Math.abs(midi - centre));
        expect(Math.max(...reach), level.title).toBeLessThanOrEqual(9);
      }
    }
  },
);

test.each([
  ['es', 'do re mi fa sol la si do'],
  ['pt', 'dó ré mi fá sol lá si dó'],
])('in %s the scale is sung to "%s"', (language, names) => {
  const { notes } = exerciseFor(singingLevels(source, melodies, language)[6], VOICE_CENTRES.alto);
  expect(notes.slice(0, 8).map(({ syllable }) => syllable)).toEqual(names.split(' '));
});

describe.each(SINGING_LEVELS)('level $number, $title', (level) => {
  const exercise = exerciseFor(level, VOICE_CENTRES.alto);

  test('scores 95 or more in tune, also an octave lower, and under 30 a semitone off', () => {
    expect(sing(exercise, () => 0).score).toBeGreaterThanOrEqual(95);
    expect(sing(exercise, () => -12).score).toBeGreaterThanOrEqual(95);
    expect(sing(exercise, () => 1).score).toBeLessThan(30);
    expect(sing(exercise, () => -1).score).toBeLessThan(30);
  });

  test('gives nothing for the count-in, even heard half a second late', () => {
    const take = listen(renderCountIn(exercise), 0.5 - countInSeconds(exercise));
    expect(take.some(({ midi }) => midi !== null)).toBe(true);
    expect(scoreTake(exercise.notes, take).score).toBe(0);
  });
});

test('silence and noise score 0', () => {
  const length = 22050 * 12;
  for (const samples of [new Float32Array(length), pinkNoise(length, 0.1, seededRandom(1))]) {
    expect(scoreTake(scale.notes, listen({ samples, sampleRate: 22050 })).score).toBe(0);
  }
  expect(scoreTake(scale.notes, []).notes.every(({ verdict }) => verdict === 'missed')).toBe(true);
});

test.each([0.1, 0.25, 0.4])('a microphone delay of %s s costs nothing', (delay) => {
  const hymn = exerciseFor(SINGING_LEVELS.at(-1), VOICE_CENTRES.tenor);
  expect(sing(hymn, () => 0, delay).score).toBeGreaterThanOrEqual(95);
});

test('the result names the notes that were sharp or flat, and by how much', () => {
  const { notes } = sing(scale, (index) => [0, 0.45, 0, -0.6][index] ?? 0);
  expect(notes.slice(0, 4).map(({ verdict }) => verdict)).toEqual([
    'inTune',
    'sharp',
    'inTune',
    'flat',
  ]);
  expect(notes[1].cents).toBeCloseTo(45, -1);
  expect(notes[3].cents).toBeCloseTo(-60, -1);
});

test('a wavering note loses steadiness, and keeps its pitch', () => {
  const note = { midi: 60, startSeconds: 0, seconds: 4, syllable: 'do' };
  const wavering = (semitones) =>
    Array.from({ length: 90 }, (_, i) => ({ seconds: i / 20, midi: 60 + semitones * Math.sin(i) }));
  expect(scoreTake([note], wavering(0.2)).score).toBeGreaterThanOrEqual(98);
  const shaky = scoreTake([note], wavering(1));
  expect(shaky.pitch).toBe(100);
  expect(shaky.steadiness).toBeLessThan(30);
  expect(shaky.score).toBeLessThan(80);
});

test('droning one note through a melody earns no star', () => {
  expect(sing(scale, (index) => scale.notes[0].midi - scale.notes[index].midi).score).toBeLessThan(
    50,
  );
});

test("a held note gives the singer's range; talk and silence do not", () => {
  expect(centreOfHeldNote(Array(30).fill(52.2))).toBe(54);
  expect(centreOfHeldNote(Array.from({ length: 30 }, (_, i) => 48 + (i % 9)))).toBeNull();
  expect(centreOfHeldNote(Array(30).fill(null))).toBeNull();
});
