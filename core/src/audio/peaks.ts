import { createDecimator } from './decimator';
import { createNoiseFloor } from './noise-floor';
import { createPowerSpectrum } from './spectrum';

/** The steady tones in one window of audio, lowest first. The arrays are reused. */
export type Peaks = {
  count: number;
  hertz: Float64Array;
  amplitude: Float64Array;
  /** Power over that of the noise around it. */
  prominence: Float64Array;
};

export type PeakStreamOptions = {
  sampleRate: number;
  windowSeconds: number;
  hopSeconds: number;
  lowestHertz: number;
  highestHertz: number;
  /** `seconds` is the end of the audio heard so far. */
  onPeaks: (peaks: Peaks, seconds: number) => void;
};

/** Holds the first partial of a piano's top note. */
const ANALYSIS_RATE = 11025;
/** A window this much shorter than asked is worth an FFT of half the size. */
const SHORTEST_WINDOW_SHARE = 0.88;
const LEAST_PROMINENCE = 4;
/** Below the loudest bin by this power ratio lie only aliases and the window's side lobes. */
const DYNAMIC_RANGE = 1e-6;
/** About the rounding noise of 16-bit audio in one bin. */
const LEAST_NOISE_POWER = 1e-12;
/** Raised to this, the power around a Hann window's peak is all but a parabola. */
const PARABOLA_EXPONENT = 0.1146;
/** Covers the decimator's delay, so that a piece one hop long yields its frame at once. */
const EARLY_SECONDS = 0.001;

/** Takes audio in pieces of any size and finds its spectral peaks once a hop. */
export function createPeakStream(options: PeakStreamOptions) {
  const { windowSeconds, hopSeconds, onPeaks } = options;
  const decimator = createDecimator(options.sampleRate, ANALYSIS_RATE);
  const rate = decimator.sampleRate;
  const size = 2 ** Math.ceil(Math.log2(SHORTEST_WINDOW_SHARE * windowSeconds * rate));
  const frame = new Float32Array(Math.min(size, Math.round(windowSeconds * rate)));
  const binHertz = rate / size;
  const firstBin = Math.max(2, Math.floor(options.lowestHertz / binHertz));
  const endBin = Math.min(size / 2, Math.ceil(options.highestHertz / binHertz));
  const powerOf = createPowerSpectrum(size, frame.length);
  const noiseUnder = createNoiseFloor(endBin);
  const peaks: Peaks = {
    count: 0,
    hertz: new Float64Array(endBin),
    amplitude: new Float64Array(endBin),
    prominence: new Float64Array(endBin),
  };
  let heard = 0;
  let frames = 0;

  function findPeaks() {
    const power = powerOf(frame);
    const noise = noiseUnder(power);
    let loudest = 0;
    for (let bin = firstBin; bin < endBin; bin++) if (power[bin] > loudest) loudest = power[bin];
    const leastNoise = loudest * DYNAMIC_RANGE + LEAST_NOISE_POWER;

    let count = 0;
    for (let bin = firstBin; bin < endBin; bin++) {
      const here = power[bin];
      if (here <= power[bin - 1] || here < power[bin + 1]) continue;
      const prominence = here / (noise[bin] + leastNoise);
      if (!(prominence >= LEAST_PROMINENCE)) continue;
      const below = (power[bin - 1] / here) ** PARABOLA_EXPONENT;
      const above = (power[bin + 1] / here) ** PARABOLA_EXPONENT;
      const offset = (above - below) / (2 * (2 - below - above));
      peaks.hertz[count] = (bin + offset) * binHertz;
      peaks.amplitude[count] = Math.sqrt(here);
      peaks.prominence[count++] = prominence;
    }
    peaks.count = count;
  }

  return {
    push(samples: Float32Array) {
      const fresh = decimator.push(samples);
      for (let taken = 0; taken < fresh.length;) {
        const frameEnd = Math.floor(((frames + 1) * hopSeconds - EARLY_SECONDS) * rate);
        const count = Math.min(fresh.length - taken, frameEnd - heard, frame.length);
        frame.copyWithin(0, count);
        frame.set(fresh.subarray(taken, taken + count), frame.length - count);
        taken += count;
        heard += count;
        if (heard < frameEnd) continue;
        findPeaks();
        onPeaks(peaks, ++frames * hopSeconds);
      }
    },
  };
}
