import { cheapestPath } from './cheapest-path';
import { type FrameCandidates, type PitchCandidate, REWARD_PER_SEMITONE } from './pitch-candidates';

/** An unbroken stretch of voiced sound, with one value for each frame. */
export type Phrase = {
  firstFrame: number;
  midi: number[];
  /** From 0 to 1. It is 0 where the pitch is only carried over from a neighbour. */
  clarity: number[];
};

/** A frame less clear than this is unvoiced, unless its neighbours argue otherwise. */
const VOICING_CLARITY = 0.42;
/** Frames 40 dB under the loudest are breath, hum or reverberation. */
const QUIET_SHARE = 0.01;
const COST_PER_SEMITONE_JUMPED = 0.09;
const VOICING_CHANGE_COST = 0.55;
const MIN_PHRASE_FRAMES = 5;
/** A voice is pitched a little before and after it is clear; left unshifted, that would double it. */
const EDGE_FRAMES = 4;

type Choice = PitchCandidate | null;

function choosePitches(frames: FrameCandidates[]): Choice[] {
  const quiet = QUIET_SHARE * Math.max(...frames.map(({ level }) => level));
  const likeliest = frames.map(({ candidates }) => candidates[0]?.midi ?? 0);
  return cheapestPath<Choice>(
    frames.map(({ level, candidates }) => (level < quiet ? [null] : [null, ...candidates])),
    {
      of: (choice, frame) =>
        choice
          ? -choice.clarity - REWARD_PER_SEMITONE * (choice.midi - likeliest[frame])
          : -VOICING_CLARITY,
      between(from, to) {
        if (from && to) return COST_PER_SEMITONE_JUMPED * Math.abs(to.midi - from.midi);
        return from === to ? 0 : VOICING_CHANGE_COST;
      },
    },
  );
}

function voicedRuns(pitches: Choice[]): Phrase[] {
  const runs: Phrase[] = [];
  pitches.forEach((pitch, frame) => {
    if (!pitch) return;
    if (!pitches[frame - 1]) runs.push({ firstFrame: frame, midi: [], clarity: [] });
    runs[runs.length - 1].midi.push(pitch.midi);
    runs[runs.length - 1].clarity.push(pitch.clarity);
  });
  return runs.filter((run) => run.midi.length >= MIN_PHRASE_FRAMES);
}

export const endFrameOf = (phrase: Phrase) => phrase.firstFrame + phrase.midi.length;

/** Picks the likeliest pitch line through the whole clip, and cuts it where the voice rests. */
export function findPhrases(frames: FrameCandidates[]): Phrase[] {
  const runs = voicedRuns(choosePitches(frames));
  const edge = (gap: number, value: number) =>
    Array<number>(Math.min(EDGE_FRAMES, Math.floor(gap / 2))).fill(value);

  return runs.map((run, index) => {
    const before = run.firstFrame - (index > 0 ? endFrameOf(runs[index - 1]) : 0);
    const after = (runs[index + 1]?.firstFrame ?? frames.length) - endFrameOf(run);
    const lead = edge(before, run.midi[0]);
    return {
      firstFrame: run.firstFrame - lead.length,
      midi: [...lead, ...run.midi, ...edge(after, run.midi[run.midi.length - 1])],
      clarity: [...edge(before, 0), ...run.clarity, ...edge(after, 0)],
    };
  });
}
