import { encodeWav } from '@salterio/core/audio/wav';
import { type AudioPlayer, createAudioPlayer } from 'expo-audio';
import { Directory, File, Paths } from 'expo-file-system';

import { keepSounding, prepareAudioSession } from './audio-session';
import { FADE_SECONDS, type Sound } from './sound';

const FADE_STEPS = 4;

/** The players have no volume ramp, but both systems smooth each step. */
async function fade(player: AudioPlayer, from: number, to: number) {
  for (let step = 1; step <= FADE_STEPS; step++) {
    player.volume = from + ((to - from) * step) / FADE_STEPS;
    await new Promise((resolve) => setTimeout(resolve, (1000 * FADE_SECONDS) / FADE_STEPS));
  }
}

export function createSound(): Sound {
  // The player reads only files. Names restart with the app, so leftovers are overwritten.
  const folder = new Directory(Paths.cache, 'sounds');
  let played = 0;

  return {
    play(pcm, { loop = false, fadeIn = false } = {}) {
      let player: AudioPlayer | null = null;
      let outcome: 'ended' | 'stopped' | null = null;
      let wake = () => {};

      function finish(how: 'ended' | 'stopped') {
        outcome ??= how;
        wake();
      }

      async function playFile(file: File) {
        // Without this option, a sound that ends closes the session under an open microphone.
        const started = createAudioPlayer(file.uri, { keepAudioSessionActive: true });
        const finished = new Promise<void>((resolve) => (wake = resolve));
        const letGo = keepSounding(() => outcome || started.play());
        player = started;
        try {
          started.addListener('playbackStatusUpdate', ({ didJustFinish }) => {
            if (didJustFinish && !loop) finish('ended');
          });
          started.loop = loop;
          started.volume = fadeIn ? 0 : 1;
          started.play();
          if (fadeIn) await fade(started, 0, 1);
          await finished;
          if (outcome === 'stopped') await fade(started, 1, 0);
        } finally {
          letGo();
          player = null;
          started.pause();
          started.remove();
          started.release();
        }
      }

      async function run() {
        await prepareAudioSession();
        if (outcome) return outcome;
        folder.create({ idempotent: true });
        const file = new File(folder, `${played++}.wav`);
        file.create({ overwrite: true });
        try {
          file.write(encodeWav(pcm));
          await playFile(file);
        } finally {
          file.delete();
        }
        return outcome ?? 'ended';
      }

      return {
        done: run(),
        stop: () => finish('stopped'),
        positionSeconds: () =>
          outcome === 'ended' ? pcm.samples.length / pcm.sampleRate : (player?.currentTime ?? 0),
      };
    },
  };
}
