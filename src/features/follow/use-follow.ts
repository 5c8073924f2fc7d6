import type { Chart } from '@salterio/core/chart/model';
import { type ChartPosition, hasChords } from '@salterio/core/chart/positions';
import { transposeChart } from '@salterio/core/chart/transpose';
import { createFollower, type Follower, type FollowMode } from '@salterio/core/follow/follower';
import { DEFAULT_TEMPO } from '@salterio/core/melody/pulse';
import { type Key, semitonesBetween } from '@salterio/core/music/key';
import { SCROLL_SPEED } from '@salterio/core/rules/follow';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useListening } from '@/hooks/use-listening';
import { useStayAwake } from '@/hooks/use-stay-awake';

const TICK_MS = 100;

type Options = {
  chart: Chart;
  soundingKey: Key;
  /** The screen owns it. A change that `onMove` did not ask for is a tap, and wins. */
  position: ChartPosition | null;
  onMove: (position: ChartPosition) => void;
  holdsInSilence?: boolean;
};

export type Follow = ReturnType<typeof useFollow>;

/** Moves a position along a chart as the microphone hears it played. */
export function useFollow(options: Options) {
  const { chart, soundingKey, position, onMove, holdsInSilence = false } = options;
  const [on, setOn] = useState(false);
  const [mode, setMode] = useState<FollowMode>('waiting');
  const [speed, setSpeed] = useState<number>(SCROLL_SPEED.usual);
  const follower = useRef<Follower | null>(null);
  /** Our own moves that have not come back as `position` yet. */
  const awaited = useRef<ChartPosition[]>([]);
  const semitones = semitonesBetween(chart.key, soundingKey);
  const sectionIndex = position?.sectionIndex ?? 0;
  const chordIndex = position?.chordIndex ?? 0;

  const announce = useEffectEvent((moved: ChartPosition) => {
    awaited.current.push(moved);
    onMove(moved);
  });
  const takeOver = useEffectEvent((created: Follower) => {
    created.setSpeed(speed / SCROLL_SPEED.usual);
    const first = created.moveTo({ sectionIndex, chordIndex });
    if (!position) announce(first);
  });

  useEffect(() => {
    if (!on) return;
    follower.current = createFollower(transposeChart(chart, semitones), {
      holdsInSilence,
      onMove: (moved) => announce(moved),
      onMode: setMode,
    });
    if (follower.current) takeOver(follower.current);
    return () => {
      follower.current = null;
      awaited.current = [];
      setMode('waiting');
    };
  }, [on, chart, semitones, holdsInSilence]);

  useEffect(() => {
    const own = awaited.current.findLastIndex(
      (moved) => moved.sectionIndex === sectionIndex && moved.chordIndex === chordIndex,
    );
    awaited.current = own < 0 ? [] : awaited.current.slice(own + 1);
    if (own < 0) follower.current?.moveTo({ sectionIndex, chordIndex });
  }, [sectionIndex, chordIndex]);

  const microphone = useListening({
    enabled: on,
    // The microphone stays open from one song or key to the next.
    createProcessor(sampleRate) {
      let listener: Follower | null = null;
      let stream: ReturnType<Follower['listen']> | undefined;
      return {
        push(samples) {
          if (listener !== follower.current) {
            listener = follower.current;
            stream = listener?.listen(sampleRate);
          }
          stream?.push(samples);
        },
      };
    },
  });

  const isDeaf = microphone.status === 'denied' || microphone.status === 'unavailable';
  useEffect(() => {
    if (!isDeaf) return;
    let lastTick = performance.now();
    const timer = setInterval(() => {
      const now = performance.now();
      follower.current?.passUnheard((now - lastTick) / 1000);
      lastTick = now;
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [isDeaf]);

  useStayAwake(on);

  return {
    on,
    toggle: () => setOn(!on),
    hasChords: hasChords(chart),
    mode,
    microphone,
    isDeaf,
    speed,
    scrollBpm: Math.round(((chart.tempo ?? DEFAULT_TEMPO) * speed) / SCROLL_SPEED.usual),
    setSpeed(percent: number) {
      setSpeed(percent);
      follower.current?.setSpeed(percent / SCROLL_SPEED.usual);
    },
  };
}
