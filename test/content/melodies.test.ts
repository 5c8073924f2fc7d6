import { lyricLines } from '@salterio/core/chart/lyrics';
import type { Section } from '@salterio/core/chart/model';
import { chordsOf } from '@salterio/core/chart/positions';
import type { Melody } from '@salterio/core/melody/notation';
import { pulseOf } from '@salterio/core/melody/pulse';
import { melodyTextOf, sectionMelodies } from '@salterio/core/melody/sections';
import { chordPitchClasses } from '@salterio/core/music/chord';
import { keyName } from '@salterio/core/music/key';
import { mod12, pitchClass } from '@salterio/core/music/note';
import { describe, expect, test } from 'vitest';

import bundled from '@content/melodies.json';

import { catalog, sungLines } from './catalog';
import { isSingableIn } from './syllables';

/** An octave and a fourth: the range of "Noche de paz". */
const WIDEST_RANGE_SEMITONES = 17;
const LEAST_CHORD_TONE_SHARE = 0.6;

const sung = catalog.filter(({ chart }) => chart.sections.some(melodyTextOf));
const hymns = sung.filter(({ chart }) => chart.category === 'hymn');

/** Each line, cut at the chords that start a syllable, with the syllables that each piece gets. */
function piecesOf(section: Section, { notes, chordBeats }: Melody) {
  let chordIndex = 0;
  return sungLines(section).flatMap((segments, line) => {
    const starts = notes
      .filter((note) => note.line === line && note.startsSyllable)
      .map((note) => note.startBeat);
    const pieces = [{ words: '', first: 0 }];
    for (const { chord, lyric } of segments) {
      const first = chord ? starts.indexOf(chordBeats[chordIndex++]) : -1;
      if (first >= 0) pieces.push({ words: '', first });
      pieces[pieces.length - 1].words += lyric;
    }
    return pieces.map(({ words, first }, index) => ({
      words,
      syllables: (pieces[index + 1]?.first ?? starts.length) - first,
    }));
  });
}

test('at least 15 hymn tunes have their melody', () => {
  expect(new Set(hymns.map(({ chart }) => chart.credits.tune)).size).toBeGreaterThanOrEqual(15);
});

test('every original song has a verse, a chorus and a bridge, each with a melody of its own', () => {
  const texts = [];
  for (const { file, chart } of catalog.filter((song) => song.chart.category === 'current')) {
    const sections = sectionMelodies(chart).map(({ sectionIndex }) => chart.sections[sectionIndex]);
    expect(
      sections.map(({ kind }) => kind),
      file,
    ).toEqual(['verse', 'chorus', 'bridge']);
    texts.push(...sections.map(melodyTextOf));
  }
  expect(new Set(texts).size).toBe(texts.length);
});

test("the bundled melodies are the hymns' first stanzas", () => {
  expect(bundled.melodies.map(({ language, id }) => `${language}/${id}.cho`).sort()).toEqual(
    hymns.map(({ file }) => file).sort(),
  );
  for (const { id, syllables, ...entry } of bundled.melodies) {
    const { chart } = hymns.find(({ file }) => file === `${entry.language}/${id}.cho`)!;
    const [stanza] = chart.sections;
    expect(entry).toEqual({
      title: chart.title,
      language: chart.language,
      key: keyName(chart.key),
      bpm: chart.tempo,
      time: chart.time,
      melody: melodyTextOf(stanza),
    });
    expect(pulseOf(chart).secondsPerBeat).toBeCloseTo(60 / entry.bpm);
    expect(syllables.join('').trim()).toBe(lyricLines({ sections: [stanza] }).join(' '));
    expect(syllables.filter((syllable) => !isSingableIn(syllable, 1))).toEqual([]);
    const { notes } = sectionMelodies(chart)[0].melody;
    expect(syllables).toHaveLength(notes.filter((note) => note.startsSyllable).length);
  }
});

describe.each(sung)('the melodies of $file', ({ text, chart }) => {
  const parts = sectionMelodies(chart).map(({ sectionIndex, melody }) => ({
    section: chart.sections[sectionIndex],
    melody,
  }));

  test('can all be read, and a congregation can reach them', () => {
    expect(parts).toHaveLength(text.split('{x_melody:').length - 1);
    const pitches = parts.flatMap(({ melody }) => melody.notes.map((note) => note.semitones));
    expect(Math.max(...pitches) - Math.min(...pitches)).toBeLessThanOrEqual(WIDEST_RANGE_SEMITONES);
  });

  test('fill their bars', () => {
    const { beatsPerBar } = pulseOf(chart);
    for (const { melody } of parts) {
      const edges = [0, ...melody.barLineBeats, melody.beats];
      const bars = edges.slice(1).map((edge, index) => edge - edges[index]);
      expect(new Set(bars.slice(1, -1))).toEqual(new Set([beatsPerBar]));
      expect(Math.max(...bars)).toBe(beatsPerBar);
    }
  });

  test('fit the syllables between each two chords, in every stanza', () => {
    for (const { section, melody } of parts) {
      for (const stanza of chart.sections.filter(({ kind }) => kind === section.kind)) {
        expect(sungLines(stanza)).toHaveLength(melody.notes.at(-1)!.line + 1);
        expect(chordsOf({ sections: [stanza] })).toHaveLength(melody.chordBeats.length);
        expect(
          piecesOf(stanza, melody).filter(
            ({ words, syllables }) => !isSingableIn(words, syllables),
          ),
        ).toEqual([]);
      }
    }
  });

  test('touch every chord, and rest mostly on chord tones', () => {
    const tonic = pitchClass(chart.key.tonic);
    for (const { section, melody } of parts) {
      let beatsInChord = 0;
      chordsOf({ sections: [section] }).forEach((chord, index) => {
        const tones = chordPitchClasses(chord, chart.language);
        const [from, to = melody.beats] = melody.chordBeats.slice(index);
        const beats = melody.notes
          .filter(({ semitones }) => tones.includes(mod12(tonic + semitones)))
          .map((note) => Math.min(to, note.startBeat + note.beats) - Math.max(from, note.startBeat))
          .reduce((sum, overlap) => sum + Math.max(0, overlap), 0);
        expect.soft(beats, `${section.kind}, chord ${index}: ${chord.text}`).toBeGreaterThan(0);
        beatsInChord += beats;
      });
      const beatsSung = melody.notes.reduce((sum, { beats }) => sum + beats, 0);
      expect
        .soft(beatsInChord / beatsSung, section.kind)
        .toBeGreaterThanOrEqual(LEAST_CHORD_TONE_SHARE);
    }
  });
});
