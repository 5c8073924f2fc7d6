import { hertzOfMidi } from './frequency';
import type { Pcm } from './pcm';

export type SynthNote = {
  /** May be fractional, for a note that is off pitch. */
  midi: number;
  startSeconds: number;
  seconds: number;
  /** Peak level from 0 to 1. Notes that overlap add up. */
  gain?: number;
};

/** Each has strong overtones, since a phone's speaker gives little below 400 Hz. */
const TIMBRES = {
  sine: { partials: [1], decaySeconds: Infinity },
  organ: { partials: [1, 0.6, 0.35, 0.25, 0.1, 0.08], decaySeconds: Infinity },
  piano: { partials: [1, 0.55, 0.3, 0.16, 0.09, 0.04], decaySeconds: 1.1 },
} as const;

export type Timbre = keyof typeof TIMBRES;

/** Enough for every partial that we synthesize, at half the cost of 44.1 kHz. */
export const SYNTH_SAMPLE_RATE = 22050;

const DEFAULT_GAIN = 0.5;
const ATTACK_SECONDS = 0.008;
const RELEASE_SECONDS = 0.04;
const TABLE_SIZE = 4096;

/** One cycle of a timbre's first `count` partials, with a peak of 1. */
function waveTable(timbre: Timbre, count: number): Float32Array {
  const table = new Float32Array(TABLE_SIZE);
  TIMBRES[timbre].partials.slice(0, count).forEach((level, index) => {
    const step = (2 * Math.PI * (index + 1)) / TABLE_SIZE;
    for (let i = 0; i < TABLE_SIZE; i++) table[i] += level * Math.sin(step * i);
  });
  const peak = table.reduce((highest, value) => Math.max(highest, value), Number.MIN_VALUE);
  return table.map((value) => value / peak);
}

/** Renders notes, each faded in and out within its own length so that none clicks. */
export function renderNotes(
  notes: readonly SynthNote[],
  {
    timbre = 'piano',
    sampleRate = SYNTH_SAMPLE_RATE,
  }: { timbre?: Timbre; sampleRate?: number } = {},
): Pcm {
  const seconds = notes.reduce((end, note) => Math.max(end, note.startSeconds + note.seconds), 0);
  const samples = new Float32Array(Math.round(seconds * sampleRate));
  const { partials, decaySeconds } = TIMBRES[timbre];
  const decay = Math.exp(-1 / (decaySeconds * sampleRate));
  const tables: Float32Array[] = [];

  for (const note of notes) {
    const hertz = hertzOfMidi(note.midi);
    const audible = Math.min(partials.length, Math.floor(sampleRate / 2 / hertz));
    const table = (tables[audible] ??= waveTable(timbre, audible));
    const step = (hertz * TABLE_SIZE) / sampleRate;
    const start = Math.round(note.startSeconds * sampleRate);
    const length = Math.round((note.startSeconds + note.seconds) * sampleRate) - start;
    const attack = Math.min(ATTACK_SECONDS * sampleRate, length / 2);
    const release = Math.min(RELEASE_SECONDS * sampleRate, length / 2);
    let level = note.gain ?? DEFAULT_GAIN;
    for (let i = 0; i < length; i++) {
      const fade = i < attack ? i / attack : length - i < release ? (length - i) / release : 1;
      samples[start + i] += table[(i * step) & (TABLE_SIZE - 1)] * level * fade;
      level *= decay;
    }
  }
  return { samples, sampleRate };
}

const DRONE_SECONDS = 10;

/** A held tone of a whole number of cycles, so that its end meets its start with no click. */
export function renderDrone(hertz: number): Pcm {
  const cycles = Math.round(hertz * DRONE_SECONDS);
  const samples = new Float32Array(Math.round((cycles * SYNTH_SAMPLE_RATE) / hertz));
  const table = waveTable('organ', Math.floor(SYNTH_SAMPLE_RATE / 2 / hertz));
  const step = (cycles * TABLE_SIZE) / samples.length;
  for (let i = 0; i < samples.length; i++)
    samples[i] = DEFAULT_GAIN * table[(i * step) & (TABLE_SIZE - 1)];
  return { samples, sampleRate: SYNTH_SAMPLE_RATE };
}
