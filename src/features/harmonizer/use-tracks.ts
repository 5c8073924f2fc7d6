import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnScreen } from '@/hooks/use-is-on-screen';
import { toast } from '@/lib/toast';

import { loadTracks } from './load-tracks';
import type { AudioFile, Tracks } from './tracks';

export const POSITION_INTERVAL_MS = 100;

type Options = { audible?: readonly boolean[]; repeats?: boolean };

/** Plays files together, and pauses when the screen leaves view. */
export function useTracks(files: readonly AudioFile[] | undefined, options: Options = {}) {
  const { audible, repeats } = options;
  const { t } = useTranslation();
  const onScreen = useIsOnScreen();
  const [loaded, setLoaded] = useState<Tracks | 'unplayable' | null>(null);
  const [playing, setPlaying] = useState(false);
  const [position, setPosition] = useState(0);
  const tracks = loaded === 'unplayable' ? null : loaded;
  if (playing && !onScreen) setPlaying(false);

  function playFrom(seconds: number) {
    setPlaying(true);
    tracks?.playFrom(seconds).catch(() => {
      setPlaying(false);
      toast.show(t('microphone.cannotPlay'));
    });
  }

  const onEnded = useEffectEvent(() => {
    setPosition(0);
    if (repeats) playFrom(0);
    else setPlaying(false);
  });

  useEffect(() => {
    if (!files) return;
    let wanted = true;
    const loading = loadTracks(files, {
      onEnded: () => onEnded(),
      onInterrupted: () => setPlaying(false),
    }).catch(() => null);
    void loading.then((result) => wanted && setLoaded(result ?? 'unplayable'));
    return () => {
      wanted = false;
      setLoaded(null);
      setPlaying(false);
      void loading.then((result) => result?.release());
    };
  }, [files]);

  useEffect(() => {
    audible?.forEach((isAudible, track) => tracks?.setAudible(track, isAudible));
  }, [tracks, audible]);

  useEffect(() => {
    if (!playing || !tracks) return;
    const timer = setInterval(() => setPosition(tracks.positionSeconds()), POSITION_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      tracks.pause();
    };
  }, [tracks, playing]);

  return {
    ready: tracks !== null,
    unplayable: loaded === 'unplayable',
    seconds: tracks?.seconds ?? 0,
    playing,
    position,
    toggle: () => (playing ? setPlaying(false) : playFrom(position)),
    seek(seconds: number) {
      setPosition(seconds);
      if (playing) playFrom(seconds);
    },
  };
}

export type TrackPlayer = ReturnType<typeof useTracks>;
