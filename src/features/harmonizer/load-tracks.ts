import { type AudioPlayer, createAudioPlayer } from 'expo-audio';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

import { prepareAudioSession } from '@/lib/sound/audio-session';

import type { AudioFile, LoadTracks } from './tracks';

/** A player that cannot read its file may never say so. */
const LOAD_TIMEOUT_MS = 5000;

function openTrack({ bytes, extension }: AudioFile) {
  // The player reads only files, and iOS goes by their names.
  const file = new File(Paths.cache, `track-${randomUUID()}${extension}`);
  file.write(bytes);
  return { file, player: createAudioPlayer(file.uri, { keepAudioSessionActive: true }) };
}

function untilLoaded(player: AudioPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The file did not load')), LOAD_TIMEOUT_MS);
    function check({ isLoaded }: { isLoaded: boolean }) {
      if (!isLoaded) return;
      clearTimeout(timer);
      resolve();
    }
    player.addListener('playbackStatusUpdate', check);
    check(player);
  });
}

export const loadTracks: LoadTracks = async (files, onEnded) => {
  await prepareAudioSession();
  const tracks = files.map(openTrack);
  const players = tracks.map(({ player }) => player);
  let commands = 0;

  function pause() {
    commands++;
    for (const player of players) player.pause();
  }

  function release() {
    pause();
    // Emptied, because any call to a released player throws.
    for (const player of players.splice(0)) {
      player.remove();
      player.release();
    }
    for (const { file } of tracks) file.delete();
  }

  try {
    await Promise.all(players.map(untilLoaded));
  } catch (error) {
    release();
    throw error;
  }
  players[0].addListener('playbackStatusUpdate', ({ didJustFinish }) => didJustFinish && onEnded());

  return {
    seconds: players[0].duration,
    // Each player has its own clock, so all are put in place before any starts.
    async playFrom(seconds) {
      pause();
      const command = commands;
      await Promise.all(players.map((player) => player.seekTo(seconds, 0, 0)));
      if (command === commands) for (const player of players) player.play();
    },
    pause,
    positionSeconds: () => players[0]?.currentTime ?? 0,
    setAudible(track, audible) {
      if (players[track]) players[track].muted = !audible;
    },
    release,
  };
};
