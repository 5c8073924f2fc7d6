import { READING_INTERVAL_SECONDS } from '@salterio/core/audio/pitch-detector';
import type { Exercise } from '@salterio/core/singing/level';
import type { LivePitch } from '@salterio/core/singing/take';
import { createStore } from 'zustand';

/** The voice is drawn in pieces, so that a new reading redraws only the last. */
const READINGS_PER_PIECE = 20;
/** The dove hides the end of the line, which can so grow in strokes. */
const READINGS_PER_STROKE = 3;
/** Enough to reach the left edge of a tablet. */
const KEPT_PIECES = 6;
/** A note lights up once this much of it was in tune. */
const LIT_SHARE = 0.3;

type State = {
  latest: LivePitch | null;
  /** To a tenth of a semitone. In a breath it stays where the voice left it. */
  lastSung: number | null;
  pieces: LivePitch[][];
  undrawn: LivePitch[];
  secondsInTune: Partial<Record<number, number>>;
};

const BLANK: State = { latest: null, lastSung: null, pieces: [], undrawn: [], secondsInTune: {} };

function traced(pieces: LivePitch[][], undrawn: LivePitch[]) {
  if (undrawn.length < READINGS_PER_STROKE) return { pieces, undrawn };
  const last = pieces.at(-1) ?? [];
  return {
    undrawn: [],
    pieces:
      last.length < READINGS_PER_PIECE
        ? [...pieces.slice(0, -1), [...last, ...undrawn]]
        : [...pieces.slice(1 - KEPT_PIECES), [...last.slice(-1), ...undrawn]],
  };
}

function withPitch({ lastSung, pieces, undrawn, secondsInTune }: State, pitch: LivePitch): State {
  const { seconds, midi, verdict, noteIndex } = pitch;
  // The count-in's own note reaches the microphone too.
  if (seconds < 0) return { ...BLANK, latest: { ...pitch, midi: null, verdict: 'missed' } };
  const gained = verdict === 'inTune' ? READING_INTERVAL_SECONDS : 0;
  return {
    ...traced(pieces, [...undrawn, pitch]),
    latest: pitch,
    lastSung: midi === null ? lastSung : Math.round(10 * midi) / 10,
    secondsInTune: { ...secondsInTune, [noteIndex]: (secondsInTune[noteIndex] ?? 0) + gained },
  };
}

export type LiveTake = ReturnType<typeof createLiveTake>;

/** What changes twenty times a second, kept where only the parts that show it draw again. */
export function createLiveTake({ notes }: Exercise) {
  const store = createStore(() => BLANK);
  return {
    store,
    add: (pitch: LivePitch) => store.setState((state) => withPitch(state, pitch)),
    clear: () => store.setState(BLANK),
    isLit: (state: State, index: number) =>
      (state.secondsInTune[index] ?? 0) >= LIT_SHARE * notes[index].seconds,
  };
}
