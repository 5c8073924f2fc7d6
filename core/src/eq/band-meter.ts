import { BAND_HERTZ, bandEdges, type BandLevels, decibelsOf } from './bands';
import { createPowerSpectrum } from '../audio/spectrum';

export type Hearing = { levels: BandLevels; clipped: boolean };

export type BandReading = {
  /** About the last half second. */
  live: Hearing;
  /** Everything since the meter began or was restarted. */
  average: Hearing;
  seconds: number;
};

/** Puts seven bins in the lowest band. */
const BIN_HERTZ = 3;
/** Converters and codecs filter out what lies above these, so the top band is read up to them. */
const HIGHEST_HERTZ = 19_000;
const HIGHEST_SHARE_OF_RATE = 0.45;
const MIN_OCTAVES_COVERED = 0.25;
/** `createPowerSpectrum` reads amplitudes, and its Hann window spreads noise over 1.5 bins. */
const SPECTRUM_GAIN = 2 * 1.5;
const LIVE_SMOOTHING = 0.35;
const FULL_SCALE = 0.98;
const MAX_CLIPPED_SHARE = 0.0005;

/** Reads a band's power per octave from a spectrum. A bin on its edge counts by the part inside. */
function createBandReader(band: number, sampleRate: number, size: number) {
  const [low, edge] = bandEdges(band);
  const high = Math.min(edge, HIGHEST_HERTZ, HIGHEST_SHARE_OF_RATE * sampleRate);
  const octaves = Math.log2(high / low);
  if (octaves < MIN_OCTAVES_COVERED) return null;

  const [from, to] = [low, high].map((hertz) => (hertz * size) / sampleRate + 0.5);
  const [first, last] = [Math.floor(from), Math.floor(to)];
  return (power: Float64Array) => {
    let sum = power[first] * (first + 1 - from) + power[last] * (to - last);
    for (let bin = first + 1; bin < last; bin++) sum += power[bin];
    return sum / SPECTRUM_GAIN / octaves;
  };
}

function clippedShare(frame: Float32Array): number {
  let count = 0;
  for (let i = 0; i < frame.length; i++) {
    if (frame[i] >= FULL_SCALE || frame[i] <= -FULL_SCALE) count++;
  }
  return count / frame.length;
}

/** Measures the ten bands of a stream, six times a second. It holds a third of a second of audio. */
export function createBandMeter(sampleRate: number, onReading: (reading: BandReading) => void) {
  const size = 2 ** Math.round(Math.log2(sampleRate / BIN_HERTZ));
  const hop = size / 2;
  const spectrumOf = createPowerSpectrum(size);
  const bands = BAND_HERTZ.map((_, band) => ({
    read: createBandReader(band, sampleRate, size),
    live: 0,
    total: 0,
  }));
  const frame = new Float32Array(size);
  let [filled, frames, clippedTotal] = [0, 0, 0];

  function analyse() {
    const spectrum = spectrumOf(frame);
    const clipped = clippedShare(frame.subarray(hop));
    frames++;
    clippedTotal += clipped;
    for (const band of bands) {
      const power = band.read?.(spectrum) ?? 0;
      band.live += (power - band.live) * Math.max(LIVE_SMOOTHING, 1 / frames);
      band.total += power;
    }
    onReading({
      live: {
        levels: bands.map(({ read, live }) => read && decibelsOf(live)),
        clipped: clipped > MAX_CLIPPED_SHARE,
      },
      average: {
        levels: bands.map(({ read, total }) => read && decibelsOf(total / frames)),
        clipped: clippedTotal / frames > MAX_CLIPPED_SHARE,
      },
      seconds: ((frames + 1) * hop) / sampleRate,
    });
  }

  return {
    /** Forgets what it has heard. */
    restart() {
      filled = frames = clippedTotal = 0;
      for (const band of bands) band.total = 0;
    },
    push(samples: Float32Array) {
      for (let taken = 0; taken < samples.length;) {
        const piece = samples.subarray(taken, taken + size - filled);
        frame.set(piece, filled);
        taken += piece.length;
        filled += piece.length;
        if (filled < size) return;
        analyse();
        frame.copyWithin(0, hop);
        filled = hop;
      }
    },
  };
}
