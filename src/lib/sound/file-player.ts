import { type AudioStatus, createAudioPlayer } from 'expo-audio';
import { Directory, File, Paths } from 'expo-file-system';

import { joinSession, leaveSession, undoRecorderPause } from './audio-session';

/** Why a player fell silent unasked. A call or unplugged headphones interrupt it. */
export type Silence = 'ended' | 'interrupted' | 'failed';

/** iOS may report the pause at a file's end before it reports the end. */
const END_MARGIN_SECONDS = 0.05;

let filesWritten = 0;

/** The player reads only files, and iOS goes by their extensions. */
function writeFile(bytes: Uint8Array, extension: string): File {
  const folder = new Directory(Paths.cache, 'sounds');
  // An app that was killed has left its files, a user's recording among them.
  if (filesWritten === 0 && folder.exists) folder.delete();
  folder.create({ idempotent: true });
  const file = new File(folder, `${filesWritten++}${extension}`);
  file.write(bytes);
  return file;
}

export type FilePlayer = ReturnType<typeof openFilePlayer>;

/** A phone's player that sounds only between `play` and either `pause` or `onSilence`. */
export function openFilePlayer(
  bytes: Uint8Array,
  extension: string,
  onSilence: (why: Silence) => void,
) {
  const file = writeFile(bytes, extension);
  // Without this option, a sound that ends closes the session under an open microphone.
  const audio = createAudioPlayer(file.uri, { keepAudioSessionActive: true });
  let state: 'paused' | 'starting' | 'sounding' = 'paused';

  function pause() {
    state = 'paused';
    leaveSession(resume);
    audio.pause();
  }

  function fallSilent(why: Silence) {
    pause();
    onSilence(why);
  }

  function resume() {
    try {
      audio.play();
    } catch {
      // iOS refuses during a call.
      fallSilent('interrupted');
    }
  }

  function onPaused({ loop, currentTime, duration }: AudioStatus) {
    if (!loop && currentTime >= duration - END_MARGIN_SECONDS) fallSilent('ended');
    else if (!undoRecorderPause(resume)) fallSilent('interrupted');
  }

  const listener = audio.addListener('playbackStatusUpdate', (status) => {
    if (state === 'paused') {
      // The library resumes by itself after a call and on a return to the app, even if paused since.
      if (status.playing) audio.pause();
    } else if (status.error) fallSilent('failed');
    else if (status.playing) state = 'sounding';
    else if (status.didJustFinish) fallSilent('ended');
    // A status may be older than the last `play`, so the player itself has the last word.
    else if (state === 'sounding' && !status.isBuffering && audio.paused) onPaused(status);
  });

  return {
    /** For its volume, position and length. */
    audio,
    play() {
      audio.play();
      state = 'starting';
      joinSession(resume);
    },
    pause,
    release() {
      pause();
      listener.remove();
      audio.remove();
      audio.release();
      if (file.exists) file.delete();
    },
  };
}
