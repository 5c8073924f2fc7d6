import { clamp } from '../clamp';

/** Wide enough to hold the gaps between several partials of the lowest bass note. */
const BLOCK_BINS = 64;
const STEP_BINS = BLOCK_BINS / 2;
const QUANTILE = 0.3;
/** The power in a bin of noise is exponentially distributed, which ties a quantile to the mean. */
const MEAN_PER_QUANTILE = -1 / Math.log(1 - QUANTILE);

/**
 * Returns a function that estimates the mean noise power under the first `bins` of a spectrum.
 * Room noise is roughly pink, so each block is levelled by frequency before its quiet bins are
 * picked. The next call overwrites the result.
 */
export function createNoiseFloor(bins: number): (power: Float64Array) => Float64Array {
  const block = new Float64Array(Math.min(BLOCK_BINS, bins - 1));
  const levels = new Float64Array(Math.ceil(bins / STEP_BINS) + 1);
  const floor = new Float64Array(bins);

  return (power) => {
    for (let step = 0; step < levels.length; step++) {
      const first = clamp((step - 1) * STEP_BINS, 1, bins - block.length);
      for (let i = 0; i < block.length; i++) block[i] = power[first + i] * (first + i);
      levels[step] = block.sort()[Math.floor(QUANTILE * block.length)] * MEAN_PER_QUANTILE;
    }
    for (let bin = 1; bin < bins; bin++) {
      const step = (bin / STEP_BINS) | 0;
      const beyond = bin / STEP_BINS - step;
      floor[bin] = (levels[step] + (levels[step + 1] - levels[step]) * beyond) / bin;
    }
    return floor;
  };
}
