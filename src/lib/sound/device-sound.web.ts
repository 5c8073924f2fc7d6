import { createAudioContext, watchInterruption } from './audio-context';
import { FADE_SECONDS, type Sound } from './sound';

export function createSound(): Sound {
  let shared: AudioContext | null = null;

  return {
    play({ samples, sampleRate }, { loop = false, fadeIn = false } = {}) {
      const context = (shared ??= createAudioContext());
      void context.resume();

      const buffer = new AudioBuffer({ length: Math.max(1, samples.length), sampleRate });
      buffer.getChannelData(0).set(samples);
      const source = new AudioBufferSourceNode(context, { buffer, loop });
      const volume = new GainNode(context, { gain: fadeIn ? 0 : 1 });
      const fadeTo = (level: number) =>
        volume.gain.setTargetAtTime(level, context.currentTime, FADE_SECONDS / 6);
      const startedAt = context.currentTime;
      let stopped = false;

      source.connect(volume).connect(context.destination);
      source.start();
      fadeTo(1);

      function stop() {
        if (stopped) return;
        stopped = true;
        fadeTo(0);
        source.stop(context.currentTime + FADE_SECONDS);
      }

      return {
        done: new Promise((resolve) => {
          function finish() {
            stopWatching();
            volume.disconnect();
            resolve(stopped ? 'stopped' : 'ended');
          }
          // An interrupted context's clock stands still, so the source would not end.
          const stopWatching = watchInterruption(context, () => {
            stop();
            finish();
          });
          source.onended = finish;
        }),
        stop,
        positionSeconds() {
          const elapsed = context.currentTime - startedAt;
          return loop ? elapsed % buffer.duration : Math.min(elapsed, buffer.duration);
        },
      };
    },
  };
}
