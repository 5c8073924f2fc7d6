import { MAX_MELODY_LENGTH } from '../rules/melody';

export type MelodyNote = {
  /** From the key's tonic; negative below it. */
  semitones: number;
  startBeat: number;
  beats: number;
  /** The section's lyric line, from 0. */
  line: number;
  /** False for the later notes of a syllable that is sung to several. */
  startsSyllable: boolean;
};

/** Times count the time signature's lower note from the melody's start: eighths in 6/8. */
export type Melody = {
  notes: MelodyNote[];
  /** When each of the section's chords falls, in order. */
  chordBeats: number[];
  barLineBeats: number[];
  beats: number;
};

/** Degrees always count up the major scale, so a minor tune writes `b3`. */
const DEGREE_SEMITONES = [0, 2, 4, 5, 7, 9, 11];
const SHIFT_SEMITONES: Record<string, number> = { '#': 1, b: -1, "'": 12, ',': -12 };

const REST = '0';
const HOLD = '-';
const SLUR = '~';
const EVENT = /^(\*?)(~?[#b]?[1-7](?:'{1,2}|,{1,2})?|0|-)(?::(\d{1,2}|\d{0,2}\.\d{1,3}))?$/;

function semitonesOf(pitch: string): number {
  let semitones = 0;
  for (const sign of pitch) {
    semitones += SHIFT_SEMITONES[sign] ?? DEGREE_SEMITONES[Number(sign) - 1] ?? 0;
  }
  return semitones;
}

/** Reads `5, | *1:1.5 2:.5 3 ~5 | *2:3 / …`, as docs/hymnal.md describes; null for anything else. */
export function parseMelody(text: string): Melody | null {
  if (text.length > MAX_MELODY_LENGTH) return null;
  const melody: Melody = { notes: [], chordBeats: [], barLineBeats: [], beats: 0 };
  let line = 0;
  let sounding: MelodyNote | null = null;

  for (const token of text.trim().split(/\s+/)) {
    if (token === '|') {
      melody.barLineBeats.push(melody.beats);
      continue;
    }
    if (token === '/') {
      line++;
      continue;
    }
    const event = EVENT.exec(token);
    if (!event) return null;
    const [, chordMark, sign, length = '1'] = event;
    const beats = Number(length);
    if (beats === 0) return null;

    if (sign === REST) {
      sounding = null;
    } else if (sign === HOLD) {
      if (!sounding) return null;
      sounding.beats += beats;
    } else {
      const startsSyllable = !sign.startsWith(SLUR);
      if (!startsSyllable && !sounding) return null;
      sounding = {
        semitones: semitonesOf(sign),
        startBeat: melody.beats,
        beats,
        line,
        startsSyllable,
      };
      melody.notes.push(sounding);
    }
    if (chordMark) melody.chordBeats.push(melody.beats);
    melody.beats += beats;
  }
  return melody.notes.length > 0 ? melody : null;
}
