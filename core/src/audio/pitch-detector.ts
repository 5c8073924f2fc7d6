import { firstPartialHertz } from './first-partial';
import { emptySeries, matchSeries, type WeightedPeaks } from './harmonic-series';
import { createPeakStream, type Peaks } from './peaks';

export type PitchReading = {
  /** The end of the audio heard so far. */
  seconds: number;
  /** Null when nothing with a pitch is sounding. */
  hertz: number | null;
};

export type PitchDetectorOptions = {
  sampleRate: number;
  /** A higher floor shortens the window, so that readings follow a quick voice sooner. */
  lowestHertz?: number;
  highestHertz?: number;
  onReading: (reading: PitchReading) => void;
};

export type PitchDetector = { push: (samples: Float32Array) => void };

export const READING_INTERVAL_SECONDS = 0.05;

/** A Hann window this long keeps neighbouring partials apart. */
const PERIODS_PER_WINDOW = 4.85;
const HIGHEST_PARTIAL_HERTZ = 5000;

// A peak counts by its amplitude, flattened, and less where it is rumble, treble or near the noise.
const AMPLITUDE_EXPONENT = 0.65;
const TREBLE_EXPONENT = -0.2;
const RUMBLE_HERTZ = 60;
const HALF_TRUSTED_PROMINENCE = 35;

/** Candidates are the heaviest peaks, each divided by 1, 2, 3 and so on. */
const SEED_PEAKS = 6;
const DIVISORS = 5;
const BASS_DIVISORS = 12;
const BASS_HERTZ = 130;

const EVIDENCE_TO_START = 4.5;
const EVIDENCE_TO_HOLD = 0.5;
const LEAST_ENERGY_SHARE = 0.25;
/** A held note's score includes its overtones, so one of those has to beat it by less. */
const MARGIN_FOR_RELATIVE = 1.05;
const MARGIN_FOR_STRANGER = 1.35;
/** A note outlasts this many frames in which noise or beating hides it. */
const GRACE_FRAMES = 2;

/** Fills in the weights, with the heaviest as 1, and returns the sum of their squares. */
function weigh({ peaks, weights }: WeightedPeaks): number {
  let heaviest = 0;
  for (let i = 0; i < peaks.count; i++) {
    const hertz = peaks.hertz[i];
    const level = ((peaks.amplitude[i] * hertz) / (hertz + RUMBLE_HERTZ)) ** AMPLITUDE_EXPONENT;
    const doubt = HALF_TRUSTED_PROMINENCE / peaks.prominence[i];
    weights[i] = (level * hertz ** TREBLE_EXPONENT) / (1 + doubt * doubt);
    heaviest = Math.max(heaviest, weights[i]);
  }
  let energy = 0;
  for (let i = 0; i < peaks.count; i++) {
    weights[i] /= heaviest;
    energy += weights[i] * weights[i];
  }
  return energy;
}

function heaviestBelow({ peaks, weights }: WeightedPeaks, limit: number): number {
  let heaviest = -1;
  for (let i = 0; i < peaks.count; i++) {
    if (weights[i] < limit && (heaviest < 0 || weights[i] > weights[heaviest])) heaviest = i;
  }
  return heaviest;
}

function marginBetween(a: number, b: number): number {
  const ratio = Math.max(a / b, b / a);
  const whole = Math.round(ratio);
  if (Math.abs(ratio / whole - 1) > 0.03 || (b < a && whole > 3)) return MARGIN_FOR_STRANGER;
  return whole === 1 ? 1 : MARGIN_FOR_RELATIVE;
}

/** Takes audio in pieces of any size and gives a reading for every 50 ms of it. */
export function createPitchDetector({
  sampleRate,
  lowestHertz = 26,
  highestHertz = 4500,
  onReading,
}: PitchDetectorOptions): PitchDetector {
  const highestPartial = Math.min(HIGHEST_PARTIAL_HERTZ, sampleRate / 2);
  let frame: WeightedPeaks;
  let best = emptySeries();
  let other = emptySeries();
  let held: number | null = null;
  let framesLost = 0;

  function findBest() {
    best.score = best.evidence = 0;
    let seed = heaviestBelow(frame, Infinity);
    for (let seeds = 0; seeds < SEED_PEAKS && seed >= 0; seeds++) {
      for (let divisor = 1; divisor <= BASS_DIVISORS; divisor++) {
        const hertz = frame.peaks.hertz[seed] / divisor;
        if (hertz < lowestHertz) break;
        if (hertz > highestHertz || (divisor > DIVISORS && hertz > BASS_HERTZ)) continue;
        matchSeries(frame, hertz, other);
        if (other.isFundamental && other.score > best.score) [best, other] = [other, best];
      }
      seed = heaviestBelow(frame, frame.weights[seed]);
    }
  }

  function read(peaks: Peaks): number | null {
    frame ??= {
      peaks,
      weights: new Float64Array(peaks.hertz.length),
      highestHertz: highestPartial,
    };
    const energy = weigh(frame);
    findBest();
    const isClear = best.evidence > EVIDENCE_TO_START && best.energy > LEAST_ENERGY_SHARE * energy;
    let chosen = isClear ? best : null;

    if (held !== null) {
      matchSeries(frame, held, other);
      const isBeaten = isClear && best.score > other.score * marginBetween(held, best.hertz);
      if (other.evidence > EVIDENCE_TO_HOLD && !isBeaten) chosen = other;
    }
    if (chosen) {
      const hertz = firstPartialHertz(peaks, chosen);
      if (chosen === best || Math.abs(hertz / chosen.hertz - 1) < 0.04) {
        framesLost = 0;
        return hertz;
      }
    }
    return ++framesLost > GRACE_FRAMES ? null : held;
  }

  return createPeakStream({
    sampleRate,
    windowSeconds: PERIODS_PER_WINDOW / lowestHertz,
    hopSeconds: READING_INTERVAL_SECONDS,
    lowestHertz,
    highestHertz: highestPartial,
    onPeaks(peaks, seconds) {
      held = read(peaks);
      onReading({ seconds, hertz: held });
    },
  });
}
