import { endFrameOf, type Phrase } from './phrases';
import { FRAME_SECONDS } from './pitch-candidates';
import { type Pcm, rootMeanSquare } from '../audio/pcm';
import { clamp } from '../clamp';

export type MarkedPhrase = Phrase & { marks: number[] };

/** Every voice repeats the singer's consonants exactly, so at full level they would hiss. */
const CONSONANT_GAIN = 0.35;
const CROSSFADE_SECONDS = 0.008;
const LOUDNESS_STEP_SECONDS = 0.02;
const MAX_MAKEUP_GAIN = 4;

const FADE_STEPS = 1024;
/** Half a Hann window, falling from 1 to 0. */
const FADE = Float32Array.from(
  { length: FADE_STEPS + 1 },
  (_, step) => 0.5 + 0.5 * Math.cos((Math.PI * step) / FADE_STEPS),
);

/** Adds the source around `from` to the output around `to`. Both may lie between samples. */
function addGrain(
  source: Float32Array,
  from: number,
  out: Float32Array,
  to: number,
  reach: number,
) {
  const offset = Math.floor(from - to);
  const fraction = from - to - offset;
  const first = Math.max(0, -offset, Math.ceil(to - reach));
  const last = Math.min(out.length - 1, source.length - 2 - offset, Math.floor(to + reach));
  const stepsPerSample = FADE_STEPS / reach;
  for (let i = first; i <= last; i++) {
    const sample = source[i + offset] * (1 - fraction) + source[i + offset + 1] * fraction;
    out[i] += sample * FADE[(Math.abs(i - to) * stepsPerSample) | 0];
  }
}

/** Overlapping grains partly cancel, by an amount that changes with the vowel and the interval. */
function matchLoudness(out: Float32Array, source: Float32Array, sampleRate: number) {
  const step = Math.round(LOUDNESS_STEP_SECONDS * sampleRate);
  const gainAt = (center: number) => {
    const level = (samples: Float32Array) =>
      rootMeanSquare(samples.subarray(Math.max(0, center - step), center + step));
    return Math.min(MAX_MAKEUP_GAIN, level(source) / (level(out) + 1e-9));
  };
  let gain = gainAt(0);
  const gains = Array.from({ length: Math.ceil(out.length / step) }, (_, block) =>
    gainAt((block + 1) * step),
  );
  gains.forEach((next, block) => {
    const piece = out.subarray(block * step, (block + 1) * step);
    for (let i = 0; i < piece.length; i++) piece[i] *= gain + ((next - gain) * i) / step;
    gain = next;
  });
}

function shiftPhrase({ samples, sampleRate }: Pcm, phrase: MarkedPhrase, shifts: number[]) {
  const { marks, firstFrame } = phrase;
  const hop = FRAME_SECONDS * sampleRate;
  const lastFrame = endFrameOf(phrase) - 1;
  const start = Math.round(firstFrame * hop);
  const sung = samples.subarray(start, Math.round(lastFrame * hop));
  const shifted = new Float32Array(sung.length);

  let cycle = 0;
  for (let position = marks[0]; position < marks[marks.length - 1];) {
    while (marks[cycle + 1] <= position) cycle++;
    const period = marks[cycle + 1] - marks[cycle];
    const frame = Math.round((position + period / 2) / hop);
    const newPeriod = period / 2 ** (shifts[clamp(frame, firstFrame, lastFrame)] / 12);
    const nearest = marks[position - marks[cycle] < period / 2 ? cycle : cycle + 1];
    addGrain(samples, nearest, shifted, position - start, Math.min(period, newPeriod));
    position += newPeriod;
  }
  matchLoudness(shifted, sung, sampleRate);
  return { start, shifted };
}

/**
 * Sings the clip again, `shifts[frame]` semitones away, by pitch-synchronous overlap-add: the
 * singer's own cycles are laid closer together or further apart. Each cycle keeps its shape, and
 * with it the vowel and the timbre.
 */
export function resynthesize(pcm: Pcm, phrases: MarkedPhrase[], shifts: number[]): Float32Array {
  const out = new Float32Array(pcm.samples.length);
  for (let i = 0; i < out.length; i++) out[i] = pcm.samples[i] * CONSONANT_GAIN;
  const crossfade = CROSSFADE_SECONDS * pcm.sampleRate;

  for (const phrase of phrases) {
    const { start, shifted } = shiftPhrase(pcm, phrase, shifts);
    for (let i = 0; i < shifted.length; i++) {
      const share = Math.min(1, i / crossfade, (shifted.length - i) / crossfade);
      out[start + i] += share * (shifted[i] - out[start + i]);
    }
  }
  return out;
}
