import { SCALE_CENTS } from '@salterio/core/rules/tuner';
import type { Tuning } from '@salterio/core/tuner/instruments';
import type { Pitch } from '@salterio/core/tuner/pitch';
import { readTuning, type TunerReading } from '@salterio/core/tuner/reading';
import { createSteadyPitch } from '@salterio/core/tuner/steady-pitch';
import type { Intonation } from '@salterio/core/tuner/temperament';
import { useEffect, useRef } from 'react';
import { clamp, Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { create } from 'zustand';

import { useListening } from '@/hooks/use-listening';

/** A little longer than iOS leaves between two pieces of audio, so that movement never halts. */
const GLIDE = { duration: 130, easing: Easing.linear };

const useLatest = create<{ reading: TunerReading | null }>(() => ({ reading: null }));

/** One fact of the latest reading, for a label that renders again only when that fact changes. */
export function useReading<Fact extends string | number | boolean | null>(
  pick: (reading: TunerReading) => Fact,
) {
  return useLatest(({ reading }) => reading && pick(reading));
}

/** Listens, and moves `cents` on the UI thread. The calling screen renders for no reading. */
export function useTuner(tuning: Tuning, intonation: Intonation, locked: Pitch | null) {
  const cents = useSharedValue(0);
  const setting = useRef([tuning, intonation, locked] as const);
  useEffect(() => {
    setting.current = [tuning, intonation, locked];
  }, [tuning, intonation, locked]);

  const microphone = useListening({
    createProcessor: (sampleRate) =>
      createSteadyPitch(sampleRate, (hertz) => {
        const reading = hertz === null ? null : readTuning(hertz, ...setting.current);
        useLatest.setState({ reading });
        cents.set(withTiming(clamp(reading?.cents ?? 0, -SCALE_CENTS, SCALE_CENTS), GLIDE));
      }),
  });

  useEffect(() => {
    if (microphone.status !== 'listening') return;
    return () => {
      useLatest.setState({ reading: null });
      cents.set(0);
    };
  }, [microphone.status, cents]);

  return { cents, microphone };
}
