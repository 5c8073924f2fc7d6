import { setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

/** Plays a sound on from where it was paused. */
type Resume = () => void;

let prepared: Promise<void> | null = null;
let recorderIsStarting = false;
const sounding = new Set<Resume>();
/** Those that played when the recorder stopped, and that it has yet to pause. */
const awaitingPause = new Set<Resume>();

function setModeAfter(step: Promise<unknown>): Promise<void> {
  return step
    .then(() => setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }))
    .catch((error: unknown) => {
      prepared = null;
      throw error;
    });
}

/**
 * Lets the phone play with the ringer off and beside other apps. The recorder adds recording for
 * as long as it listens; asking for it here would put Bluetooth headphones in call quality. It is
 * not set again while the microphone is open, which would end the recording.
 */
export const prepareAudioSession = () => (prepared ??= setModeAfter(Promise.resolve()));

/** Carries a sound through the recorder's starts and stops, until `leaveSession`. */
export const joinSession = (resume: Resume) => void sounding.add(resume);

export function leaveSession(resume: Resume): void {
  sounding.delete(resume);
  awaitingPause.delete(resume);
}

/** Says whether it was the recorder that paused this sound, which then goes on. */
export function undoRecorderPause(resume: Resume): boolean {
  if (recorderIsStarting) return true;
  if (!awaitingPause.delete(resume)) return false;
  resume();
  return true;
}

/** On iOS the recorder closes the session before it starts, which pauses every player. */
export async function startRecorder<Result>(start: () => Promise<Result>): Promise<Result> {
  await prepareAudioSession();
  if (Platform.OS !== 'ios') return start();
  recorderIsStarting = true;
  try {
    return await start();
  } finally {
    recorderIsStarting = false;
    awaitingPause.clear();
    sounding.forEach((resume) => resume());
  }
}

/**
 * On iOS the recorder closes the session once more after it stops, from another thread and with
 * no event. That leaves the category alone, so playing is restored at once, and each player
 * reports its own pause whenever it comes.
 */
export async function stopRecorder(stop: () => Promise<unknown>): Promise<void> {
  if (Platform.OS !== 'ios') return void (await stop());
  sounding.forEach((resume) => awaitingPause.add(resume));
  prepared = setModeAfter(stop());
  // After a failure, the next sound tries again and tells the user.
  await prepared.catch(() => undefined);
}
