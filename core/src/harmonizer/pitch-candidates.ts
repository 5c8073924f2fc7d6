import FFT from 'fft.js';

import { highPass } from '../audio/biquad';
import { createDecimator } from '../audio/decimator';
import { midiOfHertz } from '../audio/frequency';
import { type Pcm, rootMeanSquare } from '../audio/pcm';

export const FRAME_SECONDS = 0.005;

export type PitchCandidate = {
  midi: number;
  /** How exactly the sound repeats at this pitch, from 0 to 1. */
  clarity: number;
};

/** `level` is the frame's RMS. The likeliest candidate comes first. */
export type FrameCandidates = { level: number; candidates: PitchCandidate[] };

/** A sound repeats at twice its period too, so the higher of two equal candidates wins. */
export const REWARD_PER_SEMITONE = 0.004;

const ANALYSIS_RATE = 8400;
const LOWEST_HERTZ = 62;
const HIGHEST_HERTZ = 1250;
/** Takes out handling noise and mains hum. A low voice still repeats in its overtones. */
const RUMBLE_HERTZ = 80;
const WINDOW_SECONDS = 0.036;
const MIN_CLARITY = 0.25;
const MAX_CANDIDATES = 6;

/** McLeod's normalised square difference of a frame, by lag. The next call overwrites it. */
function createClarityCurve(frameLength: number, lags: number) {
  const size = 2 ** Math.ceil(Math.log2(frameLength + lags));
  const fft = new FFT(size);
  const padded = new Float64Array(size);
  const power = new Float64Array(size);
  const complex = new Float64Array(2 * size);
  const clarity = new Float64Array(lags);

  return (frame: Float32Array) => {
    padded.set(frame);
    fft.realTransform(complex, padded);
    for (let bin = 0; bin <= size / 2; bin++) {
      power[bin] = power[(size - bin) % size] = complex[2 * bin] ** 2 + complex[2 * bin + 1] ** 2;
    }
    fft.realTransform(complex, power);
    let energy = (2 * complex[0]) / size + 1e-12;
    for (let lag = 0; lag < lags; lag++) {
      clarity[lag] = (2 * complex[2 * lag]) / size / energy;
      energy -= frame[lag] ** 2 + frame[frameLength - 1 - lag] ** 2;
    }
    return clarity;
  };
}

function peaksOf(clarity: Float64Array, sampleRate: number): PitchCandidate[] {
  const firstDip = clarity.findIndex((value) => value < 0);
  if (firstDip < 0) return [];

  const peaks: PitchCandidate[] = [];
  const firstLag = Math.max(firstDip, Math.floor(sampleRate / HIGHEST_HERTZ));
  for (let lag = firstLag; lag < clarity.length - 1; lag++) {
    const rise = clarity[lag] - clarity[lag - 1];
    const fall = clarity[lag] - clarity[lag + 1];
    if (clarity[lag] < MIN_CLARITY || rise <= 0 || fall < 0) continue;
    const offset = (rise - fall) / (2 * (rise + fall));
    peaks.push({
      midi: midiOfHertz(sampleRate / (lag + offset)),
      clarity: clarity[lag] + ((rise - fall) * offset) / 4,
    });
  }
  const merit = (peak: PitchCandidate) => peak.clarity + REWARD_PER_SEMITONE * peak.midi;
  return peaks.sort((a, b) => merit(b) - merit(a)).slice(0, MAX_CANDIDATES);
}

/**
 * The pitches that each frame might have. The tuner's detector must decide as it listens; here the
 * choice is left open until the whole clip is known.
 */
export function findPitchCandidates(
  pcm: Pcm,
  onProgress: (share: number) => void,
): FrameCandidates[] {
  const { sampleRate, push } = createDecimator(pcm.sampleRate, ANALYSIS_RATE);
  const { samples } = highPass({ samples: push(pcm.samples), sampleRate }, RUMBLE_HERTZ);
  const frameLength = Math.round(WINDOW_SECONDS * sampleRate);
  const clarityOf = createClarityCurve(frameLength, Math.ceil(sampleRate / LOWEST_HERTZ) + 2);
  const centred = new Float32Array(samples.length + frameLength);
  centred.set(samples, frameLength >> 1);

  const count = Math.ceil(samples.length / sampleRate / FRAME_SECONDS);
  return Array.from({ length: count }, (_, index) => {
    onProgress(index / count);
    const start = Math.round(index * FRAME_SECONDS * sampleRate);
    const frame = centred.subarray(start, start + frameLength);
    return { level: rootMeanSquare(frame), candidates: peaksOf(clarityOf(frame), sampleRate) };
  });
}
