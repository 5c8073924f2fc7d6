import { type Pcm, rootMeanSquare } from '../audio/pcm';
import { clamp } from '../clamp';
import { MAX_CLIP_SECONDS } from '../rules/harmonizer';

const LEVEL_SECONDS = 0.1;
/** The meter's range, in dB under full scale. */
const [METER_FLOOR, METER_TOP] = [-60, -6];

/** Gathers a stream until it is as long as a clip may be. */
export function createRecorder(sampleRate: number) {
  const samples = new Float32Array(MAX_CLIP_SECONDS * sampleRate);
  const step = Math.round(LEVEL_SECONDS * sampleRate);
  let levels: readonly number[] = [];
  let length = 0;

  return {
    push(piece: Float32Array) {
      const fitting = piece.subarray(0, samples.length - length);
      samples.set(fitting, length);
      length += fitting.length;
      for (let start = levels.length * step; start + step <= length; start += step) {
        const decibels = 20 * Math.log10(rootMeanSquare(samples.subarray(start, start + step)));
        const share = (decibels - METER_FLOOR) / (METER_TOP - METER_FLOOR);
        levels = [...levels, clamp(share, 0, 1)];
      }
    },
    isFull: () => length === samples.length,
    /** From 0 to 1, for each tenth of a second. It is the same list until it grows. */
    levels: () => levels,
    seconds: () => length / sampleRate,
    recording: (): Pcm => ({ samples: samples.subarray(0, length), sampleRate }),
  };
}

export type Recorder = ReturnType<typeof createRecorder>;
