/**
 * Text files on the device, for data too large for AsyncStorage. A path is names joined by
 * slashes, such as `bible/rv1909/John.3`, and never holds text that a user typed.
 */
export type FileStore = {
  read: (path: string) => Promise<string | null>;
  /** Leaves the old text or the new, never a part of it. */
  write: (path: string, text: string) => Promise<void>;
  remove: (path: string) => Promise<void>;
  /** The names of the files directly in a folder. */
  list: (folder: string) => Promise<string[]>;
  removeFolder: (folder: string) => Promise<void>;
};
