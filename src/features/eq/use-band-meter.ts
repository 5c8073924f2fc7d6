import { type BandReading, createBandMeter, type Hearing } from '@salterio/core/eq/band-meter';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useListening } from '@/hooks/use-listening';
import { useStayAwake } from '@/hooks/use-stay-awake';

type Meter = ReturnType<typeof createBandMeter>;

/** The ten bands, live. After an interruption, the average starts again by itself. */
export function useBandMeter() {
  const [latest, setLatest] = useState<BandReading | null>(null);
  const meter = useRef<Meter | null>(null);
  const { status, retry } = useListening({
    createProcessor(sampleRate) {
      meter.current = createBandMeter(sampleRate, setLatest);
      setLatest(null);
      return meter.current;
    },
  });
  useStayAwake();

  function restartAverage() {
    meter.current?.restart();
    setLatest((reading) => reading && { ...reading, seconds: 0 });
  }

  return { status, retry, reading: status === 'listening' ? latest : null, restartAverage };
}

export type BandMeter = ReturnType<typeof useBandMeter>;

/** Hands over the average once it covers `seconds`, and returns the share covered so far. */
export function useAverage(
  reading: BandReading | null,
  seconds: number,
  onCovered: (average: Hearing) => void,
): number {
  const share = (reading?.seconds ?? 0) / seconds;
  const covered = share >= 1;
  const handOver = useEffectEvent(() => reading && onCovered(reading.average));
  useEffect(() => {
    if (covered) handOver();
  }, [covered]);
  return share;
}
