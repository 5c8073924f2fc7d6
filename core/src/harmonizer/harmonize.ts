import { cutNotes, type SungNote } from './notes';
import { findPhrases, type Phrase } from './phrases';
import { findPitchCandidates, FRAME_SECONDS } from './pitch-candidates';
import { placePitchMarks } from './pitch-marks';
import { resynthesize } from './resynthesis';
import { shiftCurve } from './shift-curve';
import { findTonality } from './tonality';
import { leadVoice } from './voice-leading';
import type { HarmonyPart, HarmonyVoice } from './voices';
import type { Pcm } from '../audio/pcm';
import type { Key } from '../music/key';

export type PartNote = { midi: number; startSeconds: number; seconds: number };
export type SungPart = { part: HarmonyPart; notes: PartNote[]; samples: Float32Array };

export type Harmonization =
  | { ok: true; key: Key; tuningCents: number; parts: SungPart[] }
  | { ok: false; failure: 'silent' | 'noMelody' };

export type HarmonizeOptions = {
  voices: readonly HarmonyVoice[];
  /** Found from the singing when left out. */
  key?: Key;
  /** The share of the work done, from 0 to 1. */
  onProgress?: (share: number) => void;
};

/** -56 dBFS. A phone that records without gain control puts quiet singing at about -45. */
const SILENCE_LEVEL = 0.0016;
const SUNG_CLARITY = 0.75;
const MIN_SUNG_SECONDS = 0.4;
/** Noise looks periodic now and then, but not for this long. */
const MIN_SUNG_PHRASE_SECONDS = 0.12;
/** Shorter notes are the scoops and slides between those that a singer would write down. */
const MIN_WRITTEN_SECONDS = 0.07;
/** Tracking the pitch takes about as long as singing this many voices. */
const TRACKING_WORK = 4;

function sungSeconds(phrases: Phrase[]): number {
  return phrases
    .map(({ clarity }) => clarity.filter((value) => value >= SUNG_CLARITY).length * FRAME_SECONDS)
    .filter((seconds) => seconds >= MIN_SUNG_PHRASE_SECONDS)
    .reduce((total, seconds) => total + seconds, 0);
}

function writtenNotes(melody: SungNote[], intervals?: number[]): PartNote[] {
  const toSeconds = (frames: number) => Number((frames * FRAME_SECONDS).toFixed(3));
  return melody
    .map(({ midi, firstFrame, frames }, index) => ({
      midi: midi + (intervals?.[index] ?? 0),
      startSeconds: toSeconds(firstFrame),
      seconds: toSeconds(frames),
    }))
    .filter((note) => note.seconds >= MIN_WRITTEN_SECONDS);
}

/** Makes harmony voices from one unaccompanied singer. The first part is the melody itself. */
export function harmonize(
  pcm: Pcm,
  { voices, key: chosenKey, onProgress = () => {} }: HarmonizeOptions,
): Harmonization {
  const report = (work: number) => onProgress(work / (TRACKING_WORK + voices.length));

  const frames = findPitchCandidates(pcm, (share) => report(share * TRACKING_WORK));
  if (frames.every(({ level }) => level < SILENCE_LEVEL)) return { ok: false, failure: 'silent' };
  const phrases = findPhrases(frames);
  if (sungSeconds(phrases) < MIN_SUNG_SECONDS) return { ok: false, failure: 'noMelody' };

  const tonality = findTonality(phrases, chosenKey);
  const { key, tuningSemitones } = tonality;
  const melody = phrases.flatMap((phrase) => cutNotes(phrase, tonality));
  const marked = phrases.map((phrase) => ({ ...phrase, marks: placePitchMarks(pcm, phrase) }));

  const harmonies = voices.map((voice, index) => {
    const intervals = leadVoice(melody, voice, key);
    const shifts = shiftCurve({ phrases, melody, tonality }, voice, intervals);
    const samples = resynthesize(pcm, marked, shifts);
    report(TRACKING_WORK + index + 1);
    return { part: voice, notes: writtenNotes(melody, intervals), samples };
  });

  return {
    ok: true,
    key,
    tuningCents: Math.round(100 * tuningSemitones),
    parts: [{ part: 'melody', notes: writtenNotes(melody), samples: pcm.samples }, ...harmonies],
  };
}
