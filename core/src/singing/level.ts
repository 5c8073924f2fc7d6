import type { Language } from '../contracts/common';
import { parseMelody } from '../melody/notation';

export const CHAPTERS = ['pitch', 'ear', 'hymns'] as const;
export type Chapter = (typeof CHAPTERS)[number];

type Tune = { bpm: number; melody: string };
export type HymnTune = Tune & { id: string; title: string; syllables: string[] };

/** The levels as `content/singing` stores them. A hymn level names a melody for each language. */
export type SingingSource = Record<
  'pitch' | 'ear',
  (Tune & { title: Record<Language, string> })[]
> & {
  hymns: Record<Language, string>[];
};

export type SingingLevel = Tune & {
  /** From 1, across all chapters. */
  number: number;
  chapter: Chapter;
  title: string;
  language: Language;
  /** Without words, the notes are sung to their sol-fa names. */
  syllables?: string[];
};

export type TargetNote = { midi: number; startSeconds: number; seconds: number; syllable: string };

/** A level, timed in seconds and moved to one singer's voice. */
export type Exercise = { notes: TargetNote[]; seconds: number; beatSeconds: number };

const SOL_FA: Record<Language, string[]> = {
  es: ['do', 'di', 're', 'me', 'mi', 'fa', 'fi', 'sol', 'le', 'la', 'te', 'si'],
  pt: ['dó', 'di', 'ré', 'me', 'mi', 'fá', 'fi', 'sol', 'le', 'lá', 'te', 'si'],
};

export function singingLevels(
  source: SingingSource,
  hymns: readonly HymnTune[],
  language: Language,
): SingingLevel[] {
  const drills = (chapter: 'pitch' | 'ear') =>
    source[chapter].map((drill) => ({ ...drill, chapter, title: drill.title[language] }));
  const hymnLevels = source.hymns.map((ids) => {
    const hymn = hymns.find(({ id }) => id === ids[language]);
    if (!hymn) throw new Error(`The hymnal has no melody named ${ids[language]}`);
    return { ...hymn, chapter: 'hymns' as const };
  });
  return [...drills('pitch'), ...drills('ear'), ...hymnLevels].map((level, index) => ({
    ...level,
    language,
    number: index + 1,
  }));
}

/** Transposes the level so that the middle of its range falls on `centreMidi`. */
export function exerciseFor(level: SingingLevel, centreMidi: number): Exercise {
  const melody = parseMelody(level.melody);
  if (!melody) throw new Error(`The melody of level ${level.number} cannot be read`);
  const heights = melody.notes.map(({ semitones }) => semitones);
  const tonic = Math.round(centreMidi - (Math.min(...heights) + Math.max(...heights)) / 2);
  const beatSeconds = 60 / level.bpm;

  let sung = 0;
  const notes = melody.notes.map(({ semitones, startBeat, beats, startsSyllable }) => ({
    midi: tonic + semitones,
    startSeconds: startBeat * beatSeconds,
    seconds: beats * beatSeconds,
    syllable: startsSyllable
      ? (level.syllables?.[sung++].trim() ?? SOL_FA[level.language][(semitones + 24) % 12])
      : '',
  }));
  const last = notes[notes.length - 1];
  return { notes, beatSeconds, seconds: last.startSeconds + last.seconds };
}
