import type { Pcm } from '@salterio/core/audio/pcm';
import { renderNotes, type Timbre } from '@salterio/core/audio/synth';

import { services } from '@/lib/services';

import { gameSettings } from './settings';

/** A run of notes `gap` seconds apart, of which the last rings for `hold`. */
type Jingle = { midis: number[]; gap: number; hold: number; timbre?: Timbre };

const JINGLES = {
  spark: { midis: [83, 88], gap: 0.05, hold: 0.14, timbre: 'sine' },
  pickUp: { midis: [72, 76, 79], gap: 0.06, hold: 0.2 },
  wonder: { midis: [72, 76, 79, 83, 86, 91], gap: 0.07, hold: 0.5, timbre: 'sine' },
  thud: { midis: [48, 43], gap: 0.04, hold: 0.08, timbre: 'organ' },
  splash: { midis: [79, 70, 74, 63, 67, 58], gap: 0.03, hold: 0.08, timbre: 'sine' },
  rumble: { midis: [46, 41, 44, 38, 42, 36, 39], gap: 0.035, hold: 0.12, timbre: 'organ' },
  whoosh: { midis: [67, 71, 75, 79, 83, 87], gap: 0.02, hold: 0.04, timbre: 'sine' },
  trumpet: { midis: [62, 62, 69], gap: 0.11, hold: 0.5, timbre: 'organ' },
  alert: { midis: [76, 82], gap: 0.06, hold: 0.08, timbre: 'organ' },
  tick: { midis: [81], gap: 0, hold: 0.06, timbre: 'sine' },
  right: { midis: [72, 76, 79, 84], gap: 0.07, hold: 0.35 },
  wrong: { midis: [58, 53], gap: 0.12, hold: 0.25, timbre: 'organ' },
  fanfare: { midis: [67, 72, 76, 79, 76, 79, 84], gap: 0.12, hold: 0.7 },
  defeat: { midis: [67, 63, 62, 60], gap: 0.2, hold: 0.6 },
} satisfies Record<string, Jingle>;

export type SoundName = keyof typeof JINGLES;

const GAIN = 0.3;
const rendered: Partial<Record<SoundName, Pcm>> = {};

function render({ midis, gap, hold, timbre }: Jingle): Pcm {
  const notes = midis.map((midi, index) => ({
    midi,
    gain: GAIN,
    startSeconds: index * gap,
    seconds: index === midis.length - 1 ? hold : gap * 1.2,
  }));
  return renderNotes(notes, { timbre });
}

export function playSound(name: SoundName): void {
  if (!gameSettings.read().sounds) return;
  const pcm = (rendered[name] ??= render(JINGLES[name]));
  // A game goes on without its sounds.
  services().sound.play(pcm).done.catch(console.warn);
}
