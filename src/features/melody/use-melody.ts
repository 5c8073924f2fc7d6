import type { Chart } from '@salterio/core/chart/model';
import type { ChartPosition } from '@salterio/core/chart/positions';
import { transposeChart } from '@salterio/core/chart/transpose';
import { arrangeMelody, positionAt } from '@salterio/core/melody/arrange';
import { renderArrangement } from '@salterio/core/melody/render';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { usePlayback } from '@/hooks/use-playback';

/** One section, or without an index the whole song. */
type Request = { sectionIndex?: number };

const POSITION_INTERVAL_MS = 80;

/** Plays a chart's melodies. When the key changes, the sound goes on from the same place. */
export function useMelody(
  chart: Chart,
  semitones: number,
  onPosition?: (position: ChartPosition | null) => void,
) {
  const player = usePlayback();
  const [request, setRequest] = useState<Request | null>(null);
  const heardSeconds = useRef(0);
  const play = useEffectEvent(player.play);
  const report = useEffectEvent((position: ChartPosition | null) => onPosition?.(position));

  useEffect(() => {
    if (!request) return;
    const arrangement = arrangeMelody(transposeChart(chart, semitones), request.sectionIndex);
    const { samples, sampleRate } = renderArrangement(arrangement);
    const from = heardSeconds.current;
    const playback = play({ samples: samples.subarray(Math.floor(from * sampleRate)), sampleRate });

    let shown: ChartPosition | null = null;
    const timer = setInterval(() => {
      heardSeconds.current = from + playback.positionSeconds();
      const position = positionAt(arrangement, heardSeconds.current);
      if (position !== shown) report(position);
      shown = position;
    }, POSITION_INTERVAL_MS);

    let replaced = false;
    const finish = () => {
      if (!replaced) setRequest(null);
    };
    playback.done.then(finish, finish);

    return () => {
      replaced = true;
      clearInterval(timer);
      playback.stop();
      report(null);
    };
  }, [chart, semitones, request]);

  return {
    request,
    start(sectionIndex?: number) {
      heardSeconds.current = 0;
      setRequest({ sectionIndex });
    },
    stop: () => setRequest(null),
  };
}
