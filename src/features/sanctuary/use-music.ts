import type { Pcm } from '@salterio/core/audio/pcm';
import { renderNotes, type SynthNote } from '@salterio/core/audio/synth';
import { parseMelody } from '@salterio/core/melody/notation';
import type { Story } from '@salterio/core/sanctuary/level';
import { useEffect } from 'react';

import { useGameSetting } from '@/features/games/settings';
import { services } from '@/lib/services';
import themes from '@content/sanctuary/music.json';

const SAMPLE_RATE = 11025;
const GAIN = 0.09;

const rendered: Partial<Record<Story, Pcm>> = {};

function renderTheme(story: Story): Pcm {
  const { bpm, tonicMidi, melody, bass } = themes[story];
  const voice = (text: string, tonic: number): SynthNote[] =>
    (parseMelody(text)?.notes ?? []).map(({ semitones, startBeat, beats }) => ({
      midi: tonic + semitones,
      startSeconds: (startBeat * 60) / bpm,
      seconds: (beats * 60) / bpm,
      gain: GAIN,
    }));
  const notes = [...voice(melody, tonicMidi), ...voice(bass, tonicMidi - 12)];
  return renderNotes(notes, { sampleRate: SAMPLE_RATE });
}

const themeOf = (story: Story) => (rendered[story] ??= renderTheme(story));

/** Loops the story's tune while `playing`. */
export function useMusic(story: Story, playing: boolean): void {
  const isOn = useGameSetting('music') && playing;
  useEffect(() => {
    if (!isOn) return;
    const playback = services().sound.play(themeOf(story), { loop: true });
    // A game goes on without its music.
    playback.done.catch(console.warn);
    return playback.stop;
  }, [story, isOn]);
}
