import type { Step } from './route';

// How sure the tracker must be. A wrong move costs more the further it scrolls.
const SURE_OF_NEXT = 0.5;
const SURE_OF_SECTION = 0.7;
const SURE_OF_JUMP = 0.8;
const LEAD_TO_JUMP = 2;
/** Among lines that read alike, the likelier one wins. */
const TIE_BREAK = 1e-3;

/**
 * Returns a function from the chance of each step to the step to show. Verses that share their
 * chords cannot be told apart by ear, so their chances count together.
 */
export function createStepChooser(steps: Step[]) {
  const byText = new Float64Array(steps.length);
  const byMusic = new Float64Array(steps.length);

  return (belief: Float64Array, shown: number): number => {
    byText.fill(0);
    byMusic.fill(0);
    for (let i = 0; i < steps.length; i++) {
      byText[steps[i].sameText] += belief[i];
      byMusic[steps[i].sameMusic] += belief[i];
    }
    const rank = (step: number) => byText[steps[step].sameText] + TIE_BREAK * belief[step];
    let best = shown;
    for (let i = 0; i < steps.length; i++) if (belief[i] > 0 && rank(i) > rank(best)) best = i;

    const { sameMusic, position } = steps[best];
    const isSure =
      best === shown + 1
        ? byMusic[sameMusic] >= (position.chordIndex === 0 ? SURE_OF_SECTION : SURE_OF_NEXT)
        : byMusic[sameMusic] >= SURE_OF_JUMP && belief[best] > LEAD_TO_JUMP * belief[shown];
    return isSure ? best : shown;
  };
}
