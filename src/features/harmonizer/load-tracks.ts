import { prepareAudioSession } from '@/lib/sound/audio-session';
import { type FilePlayer, openFilePlayer, type Silence } from '@/lib/sound/file-player';

import type { LoadTracks } from './tracks';

/** A player that cannot read its file may never say so. */
const LOAD_TIMEOUT_MS = 5000;

function untilLoaded({ audio }: FilePlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The file did not load')), LOAD_TIMEOUT_MS);
    function check({ isLoaded }: { isLoaded: boolean }) {
      if (!isLoaded) return;
      clearTimeout(timer);
      resolve();
    }
    audio.addListener('playbackStatusUpdate', check);
    check(audio);
  });
}

export const loadTracks: LoadTracks = async (files, { onEnded, onInterrupted }) => {
  await prepareAudioSession();
  const players: FilePlayer[] = [];
  let commands = 0;

  function pause() {
    commands++;
    for (const player of players) player.pause();
  }

  function onSilence(why: Silence) {
    pause();
    if (why === 'ended') onEnded();
    else onInterrupted();
  }

  // The list is emptied, because any call to a released player throws.
  const release = () => players.splice(0).forEach((player) => player.release());

  try {
    for (const { bytes, extension } of files)
      players.push(openFilePlayer(bytes, extension, onSilence));
    await Promise.all(players.map(untilLoaded));
  } catch (error) {
    release();
    throw error;
  }

  return {
    seconds: players[0].audio.duration,
    // Each player has its own clock, so all are put in place before any starts.
    async playFrom(seconds) {
      pause();
      const command = commands;
      await Promise.all(players.map(({ audio }) => audio.seekTo(seconds, 0, 0)));
      if (command === commands) for (const player of players) player.play();
    },
    pause,
    positionSeconds: () => players[0]?.audio.currentTime ?? 0,
    setAudible(track, audible) {
      if (players[track]) players[track].audio.muted = !audible;
    },
    release,
  };
};
