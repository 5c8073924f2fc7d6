import type { Pcm } from '@salterio/core/audio/pcm';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { services } from '@/lib/services';
import type { Playback, PlayOptions } from '@/lib/sound/sound';
import { toast } from '@/lib/toast';

import { useIsOnScreen } from './use-is-on-screen';

/** Plays one sound at a time, and stops it when the screen leaves view. */
export function usePlayback() {
  const { t } = useTranslation();
  const onScreen = useIsOnScreen();
  const current = useRef<Playback | null>(null);
  const [playing, setPlaying] = useState(false);

  useEffect(() => {
    if (onScreen) return () => current.current?.stop();
  }, [onScreen]);

  function play(pcm: Pcm, options?: PlayOptions): Playback {
    current.current?.stop();
    const playback = services().sound.play(pcm, options);
    current.current = playback;
    setPlaying(true);
    void playback.done
      .catch(() => toast.show(t('microphone.cannotPlay')))
      .then(() => current.current === playback && setPlaying(false));
    return playback;
  }

  function stop() {
    current.current?.stop();
    setPlaying(false);
  }

  return { playing, play, stop };
}
