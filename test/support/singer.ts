import { hertzOfMidi } from '@salterio/core/audio/frequency';
import type { Pcm } from '@salterio/core/audio/pcm';
import decode from 'audio-decode';
import wavefile from 'wavefile';

import { judgePitch } from './harmony-judge';
import type { TestUser } from './server';

/** G A B C D B A G, and the voices that a choir would put to it in G major. */
export const TUNE = {
  melody: [55, 57, 59, 60, 62, 59, 57, 55],
  thirdAbove: [59, 60, 62, 64, 66, 62, 60, 59],
  thirdBelow: [52, 54, 55, 57, 59, 55, 54, 52],
  fifth: [62, 64, 66, 67, 69, 66, 64, 62],
};
export const NOTE_SECONDS = 0.4;

/** The resonances of an open "a". */
const FORMANTS = [750, 1200, 2600];

const vowelGain = (hertz: number) =>
  FORMANTS.reduce(
    (sum, centre, index) => sum + 1 / (index + 1) / (1 + ((hertz - centre) / 200) ** 2),
    60 / hertz,
  );

/** A synthetic singer, with a vowel, vibrato and slides between the notes. */
export function sing(notes = TUNE.melody, { sampleRate = 44100, cents = 0, gain = 0.1 } = {}): Pcm {
  const samples = new Float32Array(Math.round(notes.length * NOTE_SECONDS * sampleRate));
  let [phase, midi] = [0, notes[0]];
  for (let i = 0; i < samples.length; i++) {
    const seconds = i / sampleRate;
    midi += (notes[Math.floor(seconds / NOTE_SECONDS)] - midi) / (0.015 * sampleRate);
    const hertz = hertzOfMidi(midi + cents / 100 + 0.15 * Math.sin(2 * Math.PI * 5.5 * seconds));
    phase += (2 * Math.PI * hertz) / sampleRate;
    for (let partial = 1; partial * hertz < 3500; partial++) {
      samples[i] += gain * vowelGain(partial * hertz) * Math.sin(partial * phase);
    }
  }
  return { samples, sampleRate };
}

/** At a telephone's rate, pitchy's lags are too coarse and it slips an octave. */
function finelySampled({ samples, sampleRate }: Pcm): Pcm {
  if (sampleRate >= 16_000) return { samples, sampleRate };
  const file = new wavefile.WaveFile();
  file.fromScratch(1, sampleRate, '32f', samples);
  file.toSampleRate(4 * sampleRate, { method: 'sinc' });
  return { samples: Float32Array.from(file.getSamples()), sampleRate: 4 * sampleRate };
}

/** The notes that an independent pitch tracker hears held for 0.15 s or more, without repeats. */
export function heardNotes(pcm: Pcm, cents = 0): number[] {
  const notes: number[] = [];
  let [current, held] = [NaN, 0];
  for (const { midi, voiced } of judgePitch(finelySampled(pcm))) {
    const note = voiced ? Math.round(midi - cents / 100) : NaN;
    [current, held] = [note, note === current ? held + 1 : 1];
    if (held === 15 && notes.at(-1) !== note) notes.push(note);
  }
  return notes;
}

/** The notes heard in one part of a finished clip, as the server serves it. */
export async function heardInPart({ http }: TestUser, { mediaId }: { mediaId: string }) {
  const { data } = await http.get(`/media/${mediaId}`, { responseType: 'arraybuffer' });
  const { channelData, sampleRate } = await decode(data);
  return heardNotes({ samples: channelData[0], sampleRate });
}
