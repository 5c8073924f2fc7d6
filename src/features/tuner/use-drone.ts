import { renderDrone } from '@salterio/core/audio/synth';
import { pitchOfMidi } from '@salterio/core/tuner/pitch';
import { temperedHertz } from '@salterio/core/tuner/temperament';
import { useEffect, useEffectEvent } from 'react';

import { usePlayback } from '@/hooks/use-playback';

import { useDroneMidi, useIntonation } from './store';

export type Drone = ReturnType<typeof useDrone>;

/** A reference tone, which fades into the new pitch when its note, A4 or the temperament changes. */
export function useDrone() {
  const { playing, play, stop } = usePlayback();
  const midi = useDroneMidi();
  const hertz = temperedHertz(midi, useIntonation());

  const start = () => void play(renderDrone(hertz), { loop: true, fadeIn: true });
  const retune = useEffectEvent(() => playing && start());
  useEffect(() => void retune(), [hertz]);

  return { playing, hertz, pitch: pitchOfMidi(midi), toggle: playing ? stop : start };
}
