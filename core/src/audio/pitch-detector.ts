import FFT from 'fft.js';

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

/** Takes audio in pieces of any size and gives a reading for every 50 ms of it. */
export function createPitchDetector({
  sampleRate,
  lowestHertz = 26,
  highestHertz = 4400,
  onReading,
}: PitchDetectorOptions): PitchDetector {
  const factor = Math.max(1, Math.floor(sampleRate / 11025));
  const rate = sampleRate / factor;
  const size = 2 ** Math.ceil(Math.log2((2 * rate) / lowestHertz));
  const hop = Math.round(rate * READING_INTERVAL_SECONDS);
  const fft = new FFT(2 * size);
  const recent = new Float32Array(size);
  const frame = new Float64Array(2 * size);
  const power = new Float64Array(2 * size);
  const spectrum = new Float64Array(4 * size);
  const clarity = new Float64Array(size);
  let [sum, summed, written] = [0, 0, 0];

  function measure(): number | null {
    for (let i = 0; i < size; i++) frame[i] = recent[(written + i) % size];
    fft.realTransform(spectrum, frame);
    for (let i = 1; i <= size; i++) {
      power[i] = power[2 * size - i] = spectrum[2 * i] ** 2 + spectrum[2 * i + 1] ** 2;
    }
    fft.realTransform(spectrum, power);
    let energy = spectrum[0] / size;
    if (energy < 1e-8 * size) return null;
    const peaks: number[] = [];
    for (let lag = 0; lag < rate / lowestHertz; lag++) {
      clarity[lag] = spectrum[2 * lag] / size / energy;
      energy -= frame[lag] ** 2 + frame[size - 1 - lag] ** 2;
      const isPeak = clarity[lag - 1] > clarity[lag - 2] && clarity[lag - 1] >= clarity[lag];
      if (isPeak && lag > rate / highestHertz) peaks.push(lag - 1);
    }
    const best = Math.max(...peaks.map((lag) => clarity[lag]));
    const lag = peaks.find((peak) => clarity[peak] >= 0.9 * best);
    if (lag === undefined || best < 0.7) return null;
    const [before, at, after] = clarity.subarray(lag - 1, lag + 2);
    return rate / (lag + (before - after) / (2 * (before - 2 * at + after)));
  }

  return {
    push(samples) {
      for (let i = 0; i < samples.length; i++) {
        sum += samples[i];
        if (++summed < factor) continue;
        recent[written++ % size] = sum / factor;
        sum = summed = 0;
        if (written % hop === 0) onReading({ seconds: written / rate, hertz: measure() });
      }
    },
  };
}
