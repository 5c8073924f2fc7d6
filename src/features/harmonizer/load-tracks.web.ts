import { watchInterruption } from '@/lib/sound/audio-context';
import { FADE_SECONDS } from '@/lib/sound/sound';

import type { LoadTracks } from './tracks';

/** Long enough that every track is booked for the same instant before that instant comes. */
const LEAD_SECONDS = 0.03;

export const loadTracks: LoadTracks = async (files, { onEnded, onInterrupted }) => {
  const context = new AudioContext();
  // Decoding empties the buffer that it is given.
  const decoding = files.map(({ bytes }) => context.decodeAudioData(bytes.slice().buffer));
  const buffers = await Promise.all(decoding).catch(async (error: unknown) => {
    await context.close();
    throw error;
  });
  const volumes = buffers.map(() => new GainNode(context));
  let sources: AudioBufferSourceNode[] = [];
  let start = { atTime: 0, fromSeconds: 0 };
  const stopWatching = watchInterruption(context, onInterrupted);

  function pause() {
    for (const source of sources.splice(0)) {
      source.onended = null;
      source.stop();
    }
  }

  return {
    seconds: buffers[0].duration,
    async playFrom(fromSeconds) {
      pause();
      start = { atTime: context.currentTime + LEAD_SECONDS, fromSeconds };
      sources = buffers.map((buffer) => new AudioBufferSourceNode(context, { buffer }));
      sources.forEach((source, track) => {
        source.connect(volumes[track]).connect(context.destination);
        source.start(start.atTime, fromSeconds);
      });
      sources[0].onended = onEnded;
      await context.resume();
    },
    pause,
    positionSeconds: () => start.fromSeconds + Math.max(0, context.currentTime - start.atTime),
    setAudible(track, audible) {
      volumes[track].gain.setTargetAtTime(Number(audible), context.currentTime, FADE_SECONDS / 6);
    },
    release() {
      pause();
      stopWatching();
      void context.close();
    },
  };
};
