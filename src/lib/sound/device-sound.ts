import { encodeWav } from '@salterio/core/audio/wav';
import type { AudioPlayer } from 'expo-audio';

import { prepareAudioSession } from './audio-session';
import { openFilePlayer, type Silence } from './file-player';
import { FADE_SECONDS, type Sound } from './sound';

const FADE_STEPS = 4;

/** The players have no volume ramp, but both systems smooth each step. */
async function fade(audio: AudioPlayer, from: number, to: number) {
  for (let step = 1; step <= FADE_STEPS; step++) {
    audio.volume = from + ((to - from) * step) / FADE_STEPS;
    await new Promise((resolve) => setTimeout(resolve, (1000 * FADE_SECONDS) / FADE_STEPS));
  }
}

export function createSound(): Sound {
  return {
    play(pcm, { loop = false, fadeIn = false } = {}) {
      let audio: AudioPlayer | null = null;
      let outcome: Silence | 'stopped' | null = null;
      let wake = () => {};
      const finished = new Promise<void>((resolve) => (wake = resolve));

      function finish(how: Silence | 'stopped') {
        outcome ??= how;
        wake();
      }

      async function playThrough() {
        const player = openFilePlayer(encodeWav(pcm), '.wav', finish);
        try {
          audio = player.audio;
          audio.loop = loop;
          audio.volume = fadeIn ? 0 : 1;
          player.play();
          if (fadeIn) await fade(audio, 0, 1);
          await finished;
          if (outcome === 'stopped') await fade(audio, 1, 0);
        } finally {
          audio = null;
          player.release();
        }
      }

      async function run() {
        await prepareAudioSession();
        if (!outcome) await playThrough();
        if (outcome === 'failed') throw new Error('The player failed');
        return outcome === 'ended' ? 'ended' : 'stopped';
      }

      return {
        done: run(),
        stop: () => finish('stopped'),
        positionSeconds: () =>
          outcome === 'ended' ? pcm.samples.length / pcm.sampleRate : (audio?.currentTime ?? 0),
      };
    },
  };
}
