/** `extension` starts with its dot. */
export type AudioFile = { bytes: Uint8Array<ArrayBuffer>; extension: string };

/** Audio files of one length, which play together. */
export type Tracks = {
  seconds: number;
  /** Starts, or jumps if they are playing. */
  playFrom: (seconds: number) => Promise<void>;
  pause: () => void;
  positionSeconds: () => number;
  setAudible: (track: number, audible: boolean) => void;
  release: () => void;
};

export type TrackEvents = {
  onEnded: () => void;
  /** A call, another app or unplugged headphones have paused them. */
  onInterrupted: () => void;
};

/** Rejects when the device cannot play one of the files. */
export type LoadTracks = (files: readonly AudioFile[], events: TrackEvents) => Promise<Tracks>;
