import type { Arrangement, Strike } from './arrange';
import type { Pcm } from '../audio/pcm';
import { renderNotes, type SynthNote, type Timbre } from '../audio/synth';

/** The least that holds six partials of a tune's highest note. */
export const MELODY_SAMPLE_RATE = 12_000;

// Together they stay under 1, so the mix cannot clip.
const TUNE_GAIN = 0.38;
const CHORD_GAIN = 0.6;

const samplesIn = (seconds: number) => Math.round(seconds * MELODY_SAMPLE_RATE);
const soundOf = ({ midis, seconds }: Strike) => `${midis.join()}:${samplesIn(seconds)}`;

/**
 * A song repeats a few dozen sounds hundreds of times. Each is synthesized once and then copied
 * into place by native code, which matters on an engine without a JIT.
 */
function renderTrack(strikes: Strike[], timbre: Timbre, gain: number, length: number) {
  const notes: SynthNote[] = [];
  const paletteStarts = new Map<string, number>();
  let paletteLength = 0;
  const copies = strikes.map((strike) => {
    const count = samplesIn(strike.seconds);
    let from = paletteStarts.get(soundOf(strike));
    if (from === undefined) {
      from = paletteLength;
      paletteLength += count;
      paletteStarts.set(soundOf(strike), from);
      const time = { startSeconds: from / MELODY_SAMPLE_RATE, seconds: count / MELODY_SAMPLE_RATE };
      for (const midi of strike.midis)
        notes.push({ midi, gain: gain / strike.midis.length, ...time });
    }
    return { from, count, to: samplesIn(strike.startSeconds) };
  });

  const palette = renderNotes(notes, { timbre, sampleRate: MELODY_SAMPLE_RATE }).samples;
  const track = new Float32Array(length);
  for (const { from, count, to } of copies) track.set(palette.subarray(from, from + count), to);
  return track;
}

export function renderArrangement({ tune, chords }: Arrangement): Pcm {
  const length = [...tune, ...chords].reduce(
    (end, strike) => Math.max(end, samplesIn(strike.startSeconds) + samplesIn(strike.seconds)),
    0,
  );
  const samples = renderTrack(tune, 'organ', TUNE_GAIN, length);
  const backing = renderTrack(chords, 'piano', CHORD_GAIN, length);
  for (let i = 0; i < length; i++) samples[i] += backing[i];
  return { samples, sampleRate: MELODY_SAMPLE_RATE };
}
