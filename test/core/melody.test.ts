import { midiOfHertz } from '@salterio/core/audio/frequency';
import { createPitchDetector } from '@salterio/core/audio/pitch-detector';
import { parseChordPro } from '@salterio/core/chart/read-text';
import { transposeChart } from '@salterio/core/chart/transpose';
import { arrangeMelody, positionAt } from '@salterio/core/melody/arrange';
import { parseMelody } from '@salterio/core/melody/notation';
import { renderArrangement } from '@salterio/core/melody/render';
import { MAX_MELODY_LENGTH, MAX_MELODY_SECONDS } from '@salterio/core/rules/melody';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const SEEDED = { seed: 6, numRuns: 300 };

const section = (kind, melody, words) =>
  `{start_of_${kind}}\n{x_melody: ${melody}}\n${words}\n{end_of_${kind}}\n`;

/** At 60 beats a minute, so that a beat is a second. */
const chartOf = (body, time = '3/4') =>
  parseChordPro(`{key: G}\n{tempo: 60}\n{time: ${time}}\n${body}`);

const VERSE = section('verse', '5, | *1:2 3 | *2:3 | *1:2', 'la [G]la la [D/F#]la [G]la');
const CHORUS = section('chorus', '3 | *4:3 | 6:3 | *5:3', 'la [C]la la [G]la');
const song = chartOf(`${VERSE}${CHORUS}{chorus}`);

const startsOf = (strikes) => strikes.map(({ startSeconds }) => startSeconds);
const classesOf = (strikes, shift = 0) =>
  strikes.map(({ midis }) => midis.map((midi) => (midi + shift) % 12));

describe('the notation', () => {
  test('reads degrees, accidentals and octaves', () => {
    const { notes } = parseMelody("1 2 b3 3 4 #4 5 6 b7 7 1' 5, b3'' 1,,")!;
    expect(notes.map((note) => note.semitones)).toEqual([
      0, 2, 3, 4, 5, 6, 7, 9, 10, 11, 12, -5, 27, -24,
    ]);
  });

  test('reads lengths, slurs, holds, rests, chords, bars and lines', () => {
    expect(parseMelody('5:.5 | *1:1.5 ~2:.5 3:2 | *-:2 0 / 5')).toEqual({
      notes: [
        { semitones: 7, startBeat: 0, beats: 0.5, line: 0, startsSyllable: true },
        { semitones: 0, startBeat: 0.5, beats: 1.5, line: 0, startsSyllable: true },
        { semitones: 2, startBeat: 2, beats: 0.5, line: 0, startsSyllable: false },
        { semitones: 4, startBeat: 2.5, beats: 4, line: 0, startsSyllable: true },
        { semitones: 7, startBeat: 7.5, beats: 1, line: 1, startsSyllable: true },
      ],
      chordBeats: [0.5, 4.5],
      barLineBeats: [0.5, 4.5],
      beats: 8.5,
    });
  });

  test.each([
    '',
    '| /',
    '0 0',
    '8',
    'do re',
    '1:0',
    '1:',
    '1:100',
    '- 1',
    '~1',
    '1 0 -',
    "1',",
    "1'''",
  ])('refuses %j', (text) => expect(parseMelody(text)).toBeNull());

  test('refuses a melody past the size limit', () => {
    expect(parseMelody('1 '.repeat(MAX_MELODY_LENGTH / 2))).not.toBeNull();
    expect(parseMelody('1 '.repeat(MAX_MELODY_LENGTH / 2 + 1))).toBeNull();
  });
});

describe('the arrangement', () => {
  test('joins the sections in time and plays a recalled chorus once', () => {
    const { tune } = arrangeMelody(song);
    expect(tune.flatMap(({ midis }) => midis)).toEqual([62, 67, 71, 69, 67, 71, 72, 76, 74]);
    expect(startsOf(tune)).toEqual([0, 1, 3, 4, 7, 9, 10, 13, 16]);
  });

  test('waits for the next bar when a pickup does not fit in the last one', () => {
    const fullBar = section('verse', '*1:3 | 1:3', '[G]la la');
    expect(startsOf(arrangeMelody(chartOf(fullBar + CHORUS)).tune)).toEqual([0, 3, 8, 9, 12, 15]);
  });

  test('strikes each chord where it falls and on each later bar, over its bass', () => {
    const { chords } = arrangeMelody(song);
    expect(startsOf(chords)).toEqual([1, 4, 7, 10, 13, 16]);
    expect(chords[1].midis).toEqual([42, 62, 54, 57]);
  });

  test('plays one section alone, in the same octave', () => {
    const { tune } = arrangeMelody(song, 1);
    expect(tune.flatMap(({ midis }) => midis)).toEqual([71, 72, 76, 74]);
    expect(startsOf(tune)).toEqual([0, 1, 4, 7]);
  });

  test('follows the chart into every key', () => {
    const original = arrangeMelody(song);
    for (let semitones = 1; semitones < 12; semitones++) {
      const moved = arrangeMelody(transposeChart(song, semitones));
      expect(classesOf(moved.tune)).toEqual(classesOf(original.tune, semitones));
      expect(classesOf(moved.chords)).toEqual(classesOf(original.chords, semitones));
    }
  });

  test('counts the tempo of 6/8 in dotted quarters', () => {
    const { chords } = arrangeMelody(chartOf(section('verse', '*1:6 | 1:6', '[G]la la'), '6/8'));
    expect(startsOf(chords)).toEqual([0, 1, 2, 3]);
  });

  test('plays the tune alone once the chords no longer match their marks', () => {
    const { tune, chords } = arrangeMelody(chartOf(VERSE.replace('[D/F#]', '')));
    expect(tune).toHaveLength(5);
    expect(chords).toEqual([]);
  });

  test('is empty for a chart without a melody', () => {
    expect(arrangeMelody(chartOf('[G]la'))).toEqual({ tune: [], chords: [] });
  });

  test('tells which chord sounds', () => {
    const arrangement = arrangeMelody(song);
    expect([0.5, 4.5, 14].map((seconds) => positionAt(arrangement, seconds))).toEqual([
      null,
      { sectionIndex: 0, chordIndex: 1 },
      { sectionIndex: 1, chordIndex: 0 },
    ]);
  });

  test('keeps any melody in order and within the time limit', () => {
    const token = fc.constantFrom(
      '1',
      "b3':.333",
      '5,:99',
      '*2:.1',
      '*4:.7',
      '~6',
      '-:2',
      '0',
      '*0',
      '|',
      '/',
    );
    const time = fc.constantFrom('2/4', '3/4', '4/4', '6/8', '7/8', '0/0', '');
    fc.assert(
      fc.property(fc.array(token, { maxLength: 30, size: 'max' }), time, (tokens, signature) => {
        const melody = ['1', ...tokens].join(' ');
        const verse = section(
          'verse',
          melody,
          `la ${'[G]la '.repeat(melody.split('*').length - 1)}`,
        );
        for (const strikes of Object.values(arrangeMelody(chartOf(verse + verse, signature)))) {
          let end = 0;
          for (const { startSeconds, seconds } of strikes) {
            expect(startSeconds).toBeGreaterThan(end - 1e-6);
            expect(seconds).toBeGreaterThan(1e-6);
            end = startSeconds + seconds;
          }
          expect(end).toBeLessThanOrEqual(MAX_MELODY_SECONDS);
        }
      }),
      SEEDED,
    );
  });
});

describe('the sound', () => {
  test('has each note at its pitch and time, repeated ones included', () => {
    const chart = chartOf(section('verse', '1 3 1 | 0 5 3', 'la la la la la'));
    const { samples, sampleRate } = renderArrangement(arrangeMelody(chart));
    const heard = [];
    createPitchDetector({
      sampleRate,
      onReading: ({ seconds, hertz }) => {
        if (seconds % 1 > 0.5 && seconds % 1 < 0.9)
          heard[Math.floor(seconds)] = hertz && Math.round(midiOfHertz(hertz));
      },
    }).push(samples);
    expect(heard).toEqual([67, 71, 67, null, 74, 71]);
  });

  test('lasts as long as the song, and is loud without clipping', () => {
    const { samples, sampleRate } = renderArrangement(arrangeMelody(song));
    const peak = samples.reduce((highest, sample) => Math.max(highest, Math.abs(sample)), 0);
    expect(samples.length / sampleRate).toBe(19);
    expect(peak).toBeGreaterThan(0.5);
    expect(peak).toBeLessThan(1);
  });
});
