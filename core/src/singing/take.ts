import { countInSeconds } from './guide';
import type { Exercise } from './level';
import {
  centsOff,
  LONGEST_DELAY_SECONDS,
  scoreTake,
  type SungPitch,
  type TakeScore,
  type Verdict,
  verdictOf,
} from './score';
import { VOICE_RANGE } from './voice';
import { midiOfHertz } from '../audio/frequency';
import { createPitchDetector, type PitchDetector } from '../audio/pitch-detector';

/** The true delay is known only once a take is scored. Until then it is drawn with this one. */
const USUAL_DELAY_SECONDS = 0.1;

/** A reading as the singer sees it: `midi` is moved to the octave of the note that is due. */
export type LivePitch = SungPitch & { noteIndex: number; verdict: Verdict };

export function listenToVoice(sampleRate: number, onPitch: (pitch: SungPitch) => void) {
  return createPitchDetector({
    sampleRate,
    ...VOICE_RANGE,
    onReading: ({ seconds, hertz }) => onPitch({ seconds, midi: hertz && midiOfHertz(hertz) }),
  });
}

function livePitch({ notes }: Exercise, pitch: SungPitch): LivePitch {
  const seconds = pitch.seconds - USUAL_DELAY_SECONDS;
  const noteIndex = Math.max(
    0,
    notes.findLastIndex((note) => note.startSeconds <= seconds),
  );
  if (pitch.midi === null) return { seconds, noteIndex, midi: null, verdict: 'missed' };
  const target = notes[noteIndex].midi;
  const cents = centsOff(pitch.midi, target);
  return { seconds, noteIndex, midi: target + cents / 100, verdict: verdictOf(cents) };
}

type Listener = { onPitch: (pitch: LivePitch) => void; onEnd: (score: TakeScore) => void };

/** Hears one take, from the first click of its count-in. It keeps pitches and never samples. */
export function listenToTake(
  exercise: Exercise,
  sampleRate: number,
  { onPitch, onEnd }: Listener,
): PitchDetector {
  const take: SungPitch[] = [];
  let isOver = false;
  return listenToVoice(sampleRate, ({ seconds, midi }) => {
    if (isOver) return;
    const pitch = { seconds: seconds - countInSeconds(exercise), midi };
    take.push(pitch);
    onPitch(livePitch(exercise, pitch));
    isOver = pitch.seconds >= exercise.seconds + LONGEST_DELAY_SECONDS;
    if (isOver) onEnd(scoreTake(exercise.notes, take));
  });
}
