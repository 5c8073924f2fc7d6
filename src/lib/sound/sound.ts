import type { Pcm } from '@salterio/core/audio/pcm';

export type Playback = {
  /** Fades out and frees the player. Calling it again does nothing. */
  stop: () => void;
  /** By the audio clock. A loop returns to 0 at each turn. */
  positionSeconds: () => number;
  /** Says how it finished, or rejects if the device cannot play. A call stops it too. */
  done: Promise<'ended' | 'stopped'>;
};

export type PlayOptions = {
  /** Repeats with no gap until stopped. */
  loop?: boolean;
  /** For a loop that starts at full level, such as a drone. */
  fadeIn?: boolean;
};

/** Plays audio that the app rendered. Several sounds may play at once. */
export type Sound = { play: (pcm: Pcm, options?: PlayOptions) => Playback };

export const FADE_SECONDS = 0.06;
