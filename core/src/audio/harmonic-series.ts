import type { Peaks } from './peaks';

/** How well one fundamental accounts for the peaks of a frame. */
export type Series = {
  /** Rough; `firstPartialHertz` refines it. */
  hertz: number;
  /** Comparable only with other series of the same frame. */
  score: number;
  /** How far its partials stand above anything that noise gives, summed in natural logs. */
  evidence: number;
  /** The sum of its partials' squared weights. */
  energy: number;
  /** False when the clear partials all belong to a higher note, as 2, 4 and 6 do. */
  isFundamental: boolean;
  /** The peak that stands for each partial, from index 1; -1 where there is none. */
  peakOfPartial: Int16Array;
};

/** A frame's peaks, each weighted from 0 to 1 by how much it should count. */
export type WeightedPeaks = { peaks: Peaks; weights: Float64Array; highestHertz: number };

const MOST_PARTIALS = 32;
const LONGEST_GAP = 5;
const NOISE_PROMINENCE = 8;

// How far a partial may lie from its expected place, as shares of the fundamental.
const SLACK = 0.04;
const SLACK_PER_PARTIAL = 0.009;
const MOST_SLACK = 0.2;
const SLACK_HERTZ = 1.5;
const MOST_STIFFNESS = 0.0008;

const OFF_CENTRE_COST = 0.15;
const GAP_COST = 0.18;

/** A real note has most of its low partials; a thump or a common subharmonic has few. */
const LOW_PARTIALS = 8;
const PRESENT_WEIGHT = 0.05;
const COMPLETENESS_BONUS = 3;

/** Above this a microphone would have picked the fundamental up, so its absence tells. */
const AUDIBLE_FUNDAMENTAL_HERTZ = 80;
const NO_FUNDAMENTAL_COST = 0.5;

export function emptySeries(): Series {
  const peakOfPartial = new Int16Array(MOST_PARTIALS + 1);
  return { hertz: 0, score: 0, evidence: 0, energy: 0, isFundamental: false, peakOfPartial };
}

function commonDivisor(a: number, b: number): number {
  return b === 0 ? a : commonDivisor(b, a % b);
}

/**
 * Walks up the partials of `fundamental` and writes what it finds into `series`. Each partial is
 * expected from those below it, so the walk keeps up with a stiff string's widening series.
 */
export function matchSeries(frame: WeightedPeaks, fundamental: number, series: Series) {
  const { weights } = frame;
  const { count, hertz, prominence } = frame.peaks;
  const found = series.peakOfPartial.fill(-1);
  let spacing = fundamental;
  let lastPartial = 0;
  let lastWeight = 1;
  let divisor = 0;
  let present = 0;
  let score = 0;
  let evidence = 0;
  let energy = 0;

  for (let partial = 1, from = 0; partial <= MOST_PARTIALS && from < count; partial++) {
    const gap = lastPartial === 0 ? 0 : partial - lastPartial - 1;
    if (gap >= LONGEST_GAP) break;
    const expected = partial * spacing;
    const slack = SLACK + SLACK_PER_PARTIAL * partial + SLACK_HERTZ / fundamental;
    const stretch = (MOST_STIFFNESS * partial * (partial ** 2 - lastPartial ** 2)) / 2;
    const below = Math.min(MOST_SLACK, slack) * fundamental;
    const above = below + (lastPartial === 0 ? 0 : Math.min(MOST_SLACK, stretch) * fundamental);

    while (from < count && hertz[from] < expected - below) from++;
    let peak = -1;
    for (let i = from; i < count && hertz[i] <= expected + above; i++) {
      if (peak < 0 || weights[i] > weights[peak]) peak = i;
    }
    if (peak < 0) continue;

    const weight = weights[peak];
    const offCentre = (hertz[peak] - expected) / (hertz[peak] > expected ? above : below);
    score += (weight * (1 - OFF_CENTRE_COST * offCentre * offCentre)) / (1 + GAP_COST * gap);
    energy += weight * weight;
    if (partial <= LOW_PARTIALS) present += Math.min(1, weight / PRESENT_WEIGHT);
    if (prominence[peak] > NOISE_PROMINENCE) {
      evidence += Math.log(prominence[peak] / NOISE_PROMINENCE);
      divisor = commonDivisor(partial, divisor);
    }
    // A faint peak may be noise, so it moves the expectation less than a strong one.
    spacing += ((hertz[peak] / partial - spacing) * weight) / (weight + 0.3 * lastWeight);
    found[partial] = peak;
    lastPartial = partial;
    lastWeight = weight;
  }

  const inRange = Math.min(LOW_PARTIALS, Math.floor(frame.highestHertz / fundamental));
  const completeness = (present + 0.5) / (inRange + 1);
  const absence = found[1] < 0 ? 1 : Math.max(0, 1 - (2 * weights[found[1]]) / PRESENT_WEIGHT);
  const audibility = 1 / (1 + (AUDIBLE_FUNDAMENTAL_HERTZ / fundamental) ** 4);
  series.score =
    (score * (1 + COMPLETENESS_BONUS * completeness)) /
    (1 + NO_FUNDAMENTAL_COST * absence * audibility);
  series.hertz = fundamental;
  series.evidence = evidence;
  series.energy = energy;
  series.isFundamental = divisor === 1;
}
