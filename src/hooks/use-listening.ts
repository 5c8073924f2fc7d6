import { useEffect, useEffectEvent, useRef, useState } from 'react';

import {
  type AudioProcessor,
  keepListening,
  type StreamStatus,
} from '@/lib/microphone/keep-listening';
import { services } from '@/lib/services';

import { useIsOnScreen } from './use-is-on-screen';

export type ListeningStatus = 'off' | 'opening' | StreamStatus;

type Options = {
  enabled?: boolean;
  /** Called again after each interruption, since audio is missing and the rate may differ. */
  createProcessor: (sampleRate: number) => AudioProcessor;
};

/** Holds the microphone open while this screen is in view. */
export function useListening({ enabled = true, createProcessor }: Options) {
  const active = useIsOnScreen() && enabled;
  const [streamStatus, setStreamStatus] = useState<StreamStatus | null>(null);
  const [retries, setRetries] = useState(0);
  const newProcessor = useEffectEvent(createProcessor);

  // The system's question itself takes the app out of view. Asking on each return would never end.
  const hasAsked = useRef(false);
  useEffect(() => {
    hasAsked.current = false;
  }, [enabled, retries]);

  useEffect(() => {
    if (!active) return;
    const stop = keepListening(services().microphone, {
      mayAsk: !hasAsked.current,
      createProcessor: (sampleRate) => newProcessor(sampleRate),
      onStatus: setStreamStatus,
    });
    hasAsked.current = true;
    return () => {
      stop();
      setStreamStatus(null);
    };
  }, [active, retries]);

  const status: ListeningStatus = active ? (streamStatus ?? 'opening') : 'off';
  return { status, retry: () => setRetries(retries + 1) };
}
