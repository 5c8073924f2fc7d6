import FFT from 'fft.js';

import { midiOfHertz } from '../audio/frequency';
import type { Pcm } from '../audio/pcm';

export const FRAME_SECONDS = 0.005;

export type PitchCandidate = { midi: number; clarity: number };
export type FrameCandidates = { level: number; candidates: PitchCandidate[] };

const LOWEST_HERTZ = 62;
const HIGHEST_HERTZ = 1250;
const WINDOW_SECONDS = 0.036;
const MIN_CLARITY = 0.25;
const MAX_CANDIDATES = 6;

function voiceBand({ samples, sampleRate }: Pcm): Pcm {
  const factor = Math.max(1, Math.floor(sampleRate / 8000));
  const out = new Float32Array(Math.floor(samples.length / factor));
  const rate = sampleRate / factor;
  const pole = Math.exp((-2 * Math.PI * 60) / rate);
  let [low, low2] = [0, 0];
  for (let i = 1; i < out.length - 1; i++) {
    let sum = 0;
    for (let k = 1 - factor; k < factor; k++)
      sum += samples[i * factor + k] * (factor - Math.abs(k));
    sum /= factor * factor;
    low = pole * low + (1 - pole) * sum;
    low2 = pole * low2 + (1 - pole) * (sum - low);
    out[i] = sum - low - low2;
  }
  return { samples: out, sampleRate: rate };
}

export function findPitchCandidates(
  pcm: Pcm,
  onProgress: (share: number) => void,
): FrameCandidates[] {
  const { samples, sampleRate } = voiceBand(pcm);
  const size = Math.round(WINDOW_SECONDS * sampleRate);
  const maxLag = Math.ceil(sampleRate / LOWEST_HERTZ);
  const n = 2 ** Math.ceil(Math.log2(size + maxLag));
  const fft = new FFT(n);
  const frame = new Float64Array(n);
  const power = new Float64Array(n);
  const spectrum = new Float64Array(2 * n);
  const clarity = new Float64Array(maxLag + 2);
  const count = Math.floor(pcm.samples.length / pcm.sampleRate / FRAME_SECONDS) + 1;

  return Array.from({ length: count }, (_, index) => {
    onProgress(index / count);
    const start = Math.round(index * FRAME_SECONDS * sampleRate - size / 2);
    let energy = 0;
    for (let i = 0; i < size; i++) {
      frame[i] = start + i >= 0 && start + i < samples.length ? samples[start + i] : 0;
      energy += 2 * frame[i] ** 2;
    }
    const level = Math.sqrt(energy / 2 / size);
    const candidates: PitchCandidate[] = [];
    if (level < 1e-6) return { level, candidates };
    fft.realTransform(spectrum, frame);
    for (let i = 0; i <= n / 2; i++)
      power[i] = power[(n - i) % n] = spectrum[2 * i] ** 2 + spectrum[2 * i + 1] ** 2;
    fft.realTransform(spectrum, power);
    for (let lag = 0; lag < clarity.length; lag++) {
      clarity[lag] = (2 * spectrum[2 * lag]) / n / energy;
      energy -= frame[lag] ** 2 + frame[size - 1 - lag] ** 2;
    }
    let lag = 1;
    while (lag < maxLag && clarity[lag] > 0) lag++;
    for (; lag <= maxLag; lag++) {
      const [before, at, after] = [clarity[lag - 1], clarity[lag], clarity[lag + 1]];
      if (at < MIN_CLARITY || at <= before || at < after || lag < sampleRate / HIGHEST_HERTZ)
        continue;
      const offset = (before - after) / (2 * (before - 2 * at + after));
      candidates.push({
        midi: midiOfHertz(sampleRate / (lag + offset)),
        clarity: at - ((before - after) * offset) / 4,
      });
    }
    candidates.sort((a, b) => b.clarity + 0.003 * b.midi - a.clarity - 0.003 * a.midi);
    return { level, candidates: candidates.slice(0, MAX_CANDIDATES) };
  });
}
