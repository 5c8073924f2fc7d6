import { renderCountIn, renderGuide } from '@salterio/core/singing/guide';
import type { Exercise } from '@salterio/core/singing/level';
import type { TakeScore } from '@salterio/core/singing/score';
import { listenToTake } from '@salterio/core/singing/take';
import { useState } from 'react';

import { useListening } from '@/hooks/use-listening';
import { usePlayback } from '@/hooks/use-playback';

import { createLiveTake } from './live-take';

export type Step = 'ready' | 'hearing' | 'singing';

/** Plays the guide, then opens the microphone. Never both at once, or the guide would score. */
export function useTake(exercise: Exercise, onScored: (score: TakeScore) => void) {
  const [step, setStep] = useState<Step>('ready');
  const [live] = useState(() => createLiveTake(exercise));
  const playback = usePlayback();

  // Each stream is one take, so after a phone call the count-in starts over.
  const microphone = useListening({
    enabled: step === 'singing',
    createProcessor(sampleRate) {
      live.clear();
      playback.play(renderCountIn(exercise));
      return listenToTake(exercise, sampleRate, { onPitch: live.add, onEnd: onScored });
    },
  });

  function goTo(next: Step) {
    playback.stop();
    live.clear();
    setStep(next);
  }

  async function hear() {
    const guide = playback.play(renderGuide(exercise));
    setStep('hearing');
    const outcome = await guide.done.catch(() => 'stopped');
    const next = outcome === 'ended' ? 'singing' : 'ready';
    setStep((current) => (current === 'hearing' ? next : current));
  }

  return { step, live, microphone, hear, sing: () => goTo('singing'), stop: () => goTo('ready') };
}
