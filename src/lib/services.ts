import type { Billing } from './billing';
import type { Microphone } from './microphone/microphone';
import type { Notifier } from './notifier';
import type { Sound } from './sound/sound';
import type { FileStore } from './storage/file-store';

/** What an entry point hands to the app. */
export type AppServices = {
  /** The server's origin, without a closing slash. */
  serverUrl: string;
  billing: Billing;
  notifier: Notifier;
  microphone: Microphone;
  sound: Sound;
  files: FileStore;
};

let provided: AppServices | undefined;

export function provideServices(given: AppServices): void {
  provided = given;
}

/** Usable in components and stores alike, but not while a module loads. */
export function services(): AppServices {
  if (!provided) throw new Error('The entry point has not provided its services yet');
  return provided;
}
