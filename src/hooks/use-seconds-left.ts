import { useEffect, useState } from 'react';

/** Counts down from `startMs` by the clock, so time spent in another app counts too. */
export function useSecondsLeft(startMs: number, seconds: number): number {
  const [nowMs, setNowMs] = useState(startMs);
  const left = Math.max(0, seconds - Math.round(Math.max(0, nowMs - startMs) / 1000));
  const running = left > 0;
  useEffect(() => {
    if (!running) return;
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [running]);
  return left;
}
