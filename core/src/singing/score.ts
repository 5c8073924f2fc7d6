import type { TargetNote } from './level';
import { READING_INTERVAL_SECONDS } from '../audio/pitch-detector';
import { clamp } from '../clamp';
import { total } from '../games/progress';

/** A pitch reading, timed from the exercise's first beat. `midi` is null in silence. */
export type SungPitch = { seconds: number; midi: number | null };

export type Verdict = 'inTune' | 'sharp' | 'flat' | 'missed';

export type NoteScore = {
  verdict: Verdict;
  /** Above the target when positive; 0 for a missed note. */
  cents: number;
  /** These three run from 0 to 1. */
  pitch: number;
  steadiness: number;
  credit: number;
};

export type TakeScore = {
  /** These three run from 0 to 100. */
  score: number;
  pitch: number;
  steadiness: number;
  notes: NoteScore[];
};

export const HIGHEST_SINGING_SCORE = 100;
const IN_TUNE_CENTS = 30;
/** Covers a Bluetooth microphone, the detector's window and a singer who comes in late. */
export const LONGEST_DELAY_SECONDS = 0.5;

const DELAY_STEPS = 20;
const OUT_OF_TUNE_CENTS = 95;
const STEADY_CENTS = 15;
const WAVERING_CENTS = 80;
const STEADINESS_SHARE = 0.3;
/** Consonants and breaths take the rest of a note. */
const FULLY_VOICED_SHARE = 0.65;
const BARELY_VOICED_SHARE = 0.2;
const SCORES_BY_STAR = [50, 75, 90];

const MISSED: NoteScore = { verdict: 'missed', cents: 0, pitch: 0, steadiness: 0, credit: 0 };

export function median(values: readonly number[]): number {
  return [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)];
}

/** The distance to the target's nearest octave, from -600 to 600. */
export function centsOff(midi: number, targetMidi: number): number {
  const semitones = midi - targetMidi;
  return 100 * (semitones - 12 * Math.round(semitones / 12));
}

export function verdictOf(cents: number): Verdict {
  if (Math.abs(cents) <= IN_TUNE_CENTS) return 'inTune';
  return cents > 0 ? 'sharp' : 'flat';
}

/** 1 up to `full`, falling in a straight line to 0 at `none`. */
const fade = (value: number, full: number, none: number) =>
  clamp((none - value) / (none - full), 0, 1);

function scoreNote(note: TargetNote, take: readonly SungPitch[], delay: number): NoteScore {
  // A voice slides into a note and out of it, so its edges are left out.
  const from = note.startSeconds + delay + Math.min(0.15, note.seconds / 4);
  const to = note.startSeconds + delay + note.seconds - Math.min(0.1, note.seconds / 6);
  const readings = take.slice(firstAfter(take, from), firstAfter(take, to));
  const errors = readings.flatMap(({ midi }) => (midi === null ? [] : centsOff(midi, note.midi)));
  const voiced = (errors.length * READING_INTERVAL_SECONDS) / (to - from);
  if (voiced < BARELY_VOICED_SHARE) return MISSED;

  const cents = median(errors);
  const wobble = median(errors.map((error) => Math.abs(error - cents)));
  const pitch = fade(Math.abs(cents), IN_TUNE_CENTS / 2, OUT_OF_TUNE_CENTS);
  const steadiness = fade(wobble, STEADY_CENTS, WAVERING_CENTS);
  const held = Math.min(1, voiced / FULLY_VOICED_SHARE);
  return {
    verdict: verdictOf(cents),
    cents,
    pitch,
    steadiness,
    credit: held * pitch * (1 - STEADINESS_SHARE * (1 - steadiness)),
  };
}

/** A binary search, since a phone scores every note of a hymn at every delay. */
function firstAfter(take: readonly SungPitch[], seconds: number): number {
  let [low, high] = [0, take.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (take[middle].seconds < seconds) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * Scores a take, whose readings are in order of time. A phone does not tell its microphone's
 * delay, so the take is judged at the one delay that suits all of it best.
 */
export function scoreTake(targets: readonly TargetNote[], take: readonly SungPitch[]): TakeScore {
  const seconds = total(targets.map((note) => note.seconds));
  const mean = (scores: NoteScore[], part: 'credit' | 'pitch' | 'steadiness') =>
    total(scores.map((each, index) => each[part] * targets[index].seconds)) / seconds;

  const notes = Array.from({ length: DELAY_STEPS + 1 }, (_, step) =>
    targets.map((note) => scoreNote(note, take, (step * LONGEST_DELAY_SECONDS) / DELAY_STEPS)),
  ).reduce((best, other) => (mean(other, 'credit') > mean(best, 'credit') ? other : best));

  return {
    score: Math.round(HIGHEST_SINGING_SCORE * mean(notes, 'credit')),
    pitch: Math.round(100 * mean(notes, 'pitch')),
    steadiness: Math.round(100 * mean(notes, 'steadiness')),
    notes,
  };
}

export const singingStars = (score: number) =>
  SCORES_BY_STAR.filter((needed) => score >= needed).length;
