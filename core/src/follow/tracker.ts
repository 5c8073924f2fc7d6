import { FRAME_SECONDS } from './chroma';
import type { Route } from './route';
import { type Lengths, likelyLengths, type Rhythm, rhythmAfter, survival } from './timing';

/** One account of the performance: the band is on this step, and has been for this long. */
type Guess = {
  step: number;
  seconds: number;
  chance: number;
  rhythm: Rhythm;
  lengths: Lengths;
  /** The chance that the chord would last as long as it has. */
  survived: number;
};

/** Turns a difference in fit into log odds, for one frame. */
const SHARPNESS = 5.5;
/** No frame counts for more than this much fit, so that one wrong chord loses nothing. */
const WORST_MISFIT = 0.5;
/** The chance, each frame, that the band has gone somewhere that the route does not foresee. */
const LEAP = 1e-6;
const NEGLIGIBLE = 1e-7;
const MOST_GUESSES = 120;

// Odds after a pause, against taking up the same chord, which has 1.
const RESUME_AT_NEXT = 0.7;
const RESUME_AS_SHOWN = 0.3;
const RESUME_ELSEWHERE = 0.01;

/**
 * A hidden semi-Markov model over the route, filtered forward. Each guess carries its own tempo
 * and the lengths of the chords behind it, so the second verse is expected to go as the first did.
 */
export function createTracker({ steps, templates, sectionStarts }: Route, firstRhythm: Rhythm) {
  const belief = new Float64Array(steps.length);
  const likelihood = new Float64Array(templates.length);
  const arriving = new Float64Array(steps.length);
  const strongest = new Float64Array(steps.length);
  const cameFrom: (Guess | null)[] = steps.map(() => null);
  let guesses: Guess[] = [];
  let leadingRhythm = firstRhythm;

  function guessAt(step: number, chance: number, rhythm: Rhythm): Guess {
    const lengths = likelyLengths(steps[step], rhythm);
    return { step, seconds: 0, chance, rhythm, lengths, survived: 1 };
  }

  const freshRhythm = (step: number): Rhythm => ({
    ...leadingRhythm,
    tempoDoubt: firstRhythm.tempoDoubt,
    beat: steps[step].lineStart === step ? 0 : null,
  });

  function settle() {
    guesses.sort((a, b) => b.chance - a.chance);
    guesses.length = Math.min(guesses.length, MOST_GUESSES);
    const total = guesses.reduce((sum, guess) => sum + guess.chance, 0);
    belief.fill(0);
    for (const guess of guesses) {
      guess.chance /= total;
      belief[guess.step] += guess.chance;
    }
    leadingRhythm = guesses[0].rhythm;
  }

  /** Ages each guess by a frame, and sends the chance that its chord ends now to its exits. */
  function advance() {
    arriving.fill(LEAP / steps.length);
    strongest.set(arriving);
    cameFrom.fill(null);
    for (const guess of guesses) {
      guess.seconds += FRAME_SECONDS;
      const survived = survival(guess.lengths, guess.rhythm, guess.seconds + FRAME_SECONDS / 2);
      const leaving = guess.chance * (1 - survived / guess.survived);
      guess.survived = survived;
      const { exits } = steps[guess.step];
      for (let i = 0; i < exits.length; i++) {
        const { step, chance } = exits[i];
        const flow = leaving * chance;
        guess.chance -= flow;
        arriving[step] += flow;
        if (flow <= strongest[step]) continue;
        strongest[step] = flow;
        cameFrom[step] = guess;
      }
    }
  }

  return {
    /** The chance of each step. */
    belief,

    /** The band is about to play this step, or has just begun it. */
    startAt(step: number) {
      guesses = [guessAt(step, 1, freshRhythm(step))];
      settle();
    },

    /**
     * The band was last heard on `step`. It goes on from there, from the top of something, or from
     * where the screen has scrolled to since.
     */
    resumeNear(step: number, scrolledTo: number) {
      const odds = new Map(sectionStarts.map((start) => [start, RESUME_ELSEWHERE]));
      odds
        .set(steps[step].lineStart, RESUME_ELSEWHERE)
        .set(scrolledTo, RESUME_AS_SHOWN)
        .set(step, 1);
      if (step + 1 < steps.length) odds.set(step + 1, RESUME_AT_NEXT);
      guesses = Array.from(odds, ([at, chance]) => guessAt(at, chance, freshRhythm(at)));
      settle();
    },

    /** Takes one frame's fit to each of the route's templates. */
    hear(fits: Float64Array) {
      const bestFit = Math.max(...fits);
      for (let i = 0; i < fits.length; i++) {
        likelihood[i] = Math.exp(-SHARPNESS * Math.min(WORST_MISFIT, bestFit - fits[i]));
      }
      advance();

      let total = 0;
      for (const guess of guesses) total += guess.chance *= likelihood[steps[guess.step].template];
      const least = total * NEGLIGIBLE;
      guesses = guesses.filter((guess) => guess.chance > least);

      for (let step = 0; step < steps.length; step++) {
        const chance = arriving[step] * likelihood[steps[step].template];
        if (chance <= least) continue;
        const from = cameFrom[step];
        const rhythm = from
          ? rhythmAfter(steps[from.step], from.lengths, from.rhythm, from.seconds)
          : freshRhythm(step);
        guesses.push(guessAt(step, chance, rhythm));
      }
      settle();
    },
  };
}
