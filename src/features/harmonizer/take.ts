import type { AudioFile } from './tracks';

/** A melody that was recorded or picked. It stays on the device until the user confirms its upload. */
export type Take = {
  /** Becomes the clip's id. */
  id: string;
  title: string;
  files: readonly [AudioFile];
  /** The level meter's readings. A picked file has none. */
  levels: readonly number[];
};

/** Holds the one unsent take through a restart. */
export type KeptTake = {
  read: () => Promise<Take | null>;
  write: (take: Take) => Promise<void>;
  remove: () => Promise<void>;
};
