import { setAudioModeAsync } from 'expo-audio';

let prepared: Promise<void> | null = null;

/**
 * Lets the phone play and listen at once, with the ringer off and beside other apps. It is set
 * only once: setting it again would take an open microphone out of its measurement mode.
 */
export function prepareAudioSession(): Promise<void> {
  prepared ??= setAudioModeAsync({
    allowsRecording: true,
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  }).catch((error: unknown) => {
    prepared = null;
    throw error;
  });
  return prepared;
}
