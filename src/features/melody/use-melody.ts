import type { Chart } from '@salterio/core/chart/model';
import type { ChartPosition } from '@salterio/core/chart/positions';
import { transposeChart } from '@salterio/core/chart/transpose';
import { arrangeMelody, positionAt } from '@salterio/core/melody/arrange';
import { renderArrangement } from '@salterio/core/melody/render';
import { sectionMelodies } from '@salterio/core/melody/sections';
import { type Key, semitonesBetween } from '@salterio/core/music/key';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { usePlayback } from '@/hooks/use-playback';

/** One section, or without an index the whole song. */
type Request = { sectionIndex?: number };

const POSITION_INTERVAL_MS = 80;

export type MelodyPlayer = ReturnType<typeof useMelody>;

/** Plays a chart's melodies. When the key changes, the sound goes on from the same place. */
export function useMelody(chart: Chart, soundingKey: Key) {
  const semitones = semitonesBetween(chart.key, soundingKey);
  const player = usePlayback();
  const [request, setRequest] = useState<Request | null>(null);
  const [position, setPosition] = useState<ChartPosition | null>(null);
  const heardSeconds = useRef(0);
  const play = useEffectEvent(player.play);

  useEffect(() => {
    if (!request) return;
    const arrangement = arrangeMelody(transposeChart(chart, semitones), request.sectionIndex);
    const { samples, sampleRate } = renderArrangement(arrangement);
    const from = heardSeconds.current;
    const playback = play({ samples: samples.subarray(Math.floor(from * sampleRate)), sampleRate });

    const timer = setInterval(() => {
      heardSeconds.current = from + playback.positionSeconds();
      setPosition(positionAt(arrangement, heardSeconds.current));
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
      setPosition(null);
    };
  }, [chart, semitones, request]);

  return {
    sectionIndexes: sectionMelodies(chart).map(({ sectionIndex }) => sectionIndex),
    playing: request !== null,
    /** The chord that sounds. */
    position,
    start(sectionIndex?: number) {
      heardSeconds.current = 0;
      setRequest({ sectionIndex });
    },
    stop: () => setRequest(null),
  };
}
