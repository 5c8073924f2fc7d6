type Costs<Choice> = {
  /** The cost of taking `choice` at `step`. */
  of: (choice: Choice, step: number) => number;
  /** The cost of going from the previous step's choice to this step's. */
  between: (from: Choice, to: Choice, step: number) => number;
};

/** The Viterbi search: one choice from each step, with the least total cost. */
export function cheapestPath<Choice>(
  steps: readonly (readonly Choice[])[],
  costs: Costs<Choice>,
): Choice[] {
  const cameFrom: number[][] = [];
  let totals: number[] = [];

  steps.forEach((choices, step) => {
    const origins = choices.map(() => 0);
    totals = choices.map((choice, index) => {
      let least = step === 0 ? 0 : Infinity;
      for (let from = 0; from < totals.length; from++) {
        const total = totals[from] + costs.between(steps[step - 1][from], choice, step);
        if (total < least) {
          least = total;
          origins[index] = from;
        }
      }
      return least + costs.of(choice, step);
    });
    cameFrom.push(origins);
  });

  const path: Choice[] = [];
  let index = totals.indexOf(Math.min(...totals));
  for (let step = steps.length - 1; step >= 0; step--) {
    path.push(steps[step][index]);
    index = cameFrom[step][index];
  }
  return path.reverse();
}
