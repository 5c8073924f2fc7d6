import { pulseOf } from '@salterio/core/melody/pulse';
import { barStresses, renderClicks } from '@salterio/core/metronome/clicks';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { usePlayback } from '@/hooks/use-playback';
import { useSettled } from '@/hooks/use-settled';
import { useStayAwake } from '@/hooks/use-stay-awake';

export type MetronomeSetting = { tempo: number; time: string };

export type Metronome = ReturnType<typeof useMetronome>;

export function useMetronome({ tempo, time }: MetronomeSetting) {
  const { playing, play, stop } = usePlayback();
  /** How far into the bar the sound is, in beats; -1 while it is silent. */
  const beat = useSharedValue(-1);
  const readBeat = useRef((): number => -1);
  const settledTempo = useSettled(tempo);
  const pulse = pulseOf({ tempo, time });

  function start() {
    const playback = play(renderClicks(pulse), { loop: true });
    readBeat.current = () =>
      (playback.positionSeconds() / pulse.secondsPerBeat) % pulse.beatsPerBar;
  }

  const restart = useEffectEvent(() => playing && start());
  useEffect(() => void restart(), [settledTempo, time]);

  useEffect(() => {
    if (!playing) return;
    let frame = 0;
    const show = () => {
      beat.set(readBeat.current());
      frame = requestAnimationFrame(show);
    };
    show();
    return () => {
      cancelAnimationFrame(frame);
      beat.set(-1);
    };
  }, [playing, beat]);

  useStayAwake(playing);

  return {
    tempo,
    time,
    playing,
    beat,
    stresses: barStresses(pulse),
    toggle: playing ? stop : start,
  };
}
