import { setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

/** The recorder closes the session from another thread, after it has said that it stopped. */
const RECORDER_CLEANUP_MS = 250;

let prepared: Promise<void> | null = null;
const resumers = new Set<() => void>();

/**
 * Lets the phone play with the ringer off and beside other apps. The recorder adds recording for
 * as long as it listens; asking for it here would put Bluetooth headphones in call quality. It is
 * not set again while the microphone is open, which would end the recording.
 */
export function prepareAudioSession(): Promise<void> {
  prepared ??= setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  }).catch((error: unknown) => {
    prepared = null;
    throw error;
  });
  return prepared;
}

/** Calls `resume` whenever the microphone has silenced a sound, until the result is called. */
export function keepSounding(resume: () => void): () => void {
  resumers.add(resume);
  return () => void resumers.delete(resume);
}

/** On iOS the recorder closes the session as it starts and as it stops, which pauses every player. */
export function resumeSounds(): void {
  if (Platform.OS !== 'ios') return;
  try {
    resumers.forEach((resume) => resume());
  } catch {
    // iOS refuses during a call, and the microphone must open or close all the same.
  }
}

/** Returns the session to playing, once the microphone has closed. */
export async function reclaimAudioSession(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  await new Promise((resolve) => setTimeout(resolve, RECORDER_CLEANUP_MS));
  prepared = null;
  // After a failure, the next sound tries again and tells the user.
  await prepareAudioSession().then(resumeSounds, () => undefined);
}
