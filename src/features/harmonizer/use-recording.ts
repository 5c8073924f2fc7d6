import { encodeWav } from '@salterio/core/audio/wav';
import { createRecorder, type Recorder } from '@salterio/core/harmonizer/recorder';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useListening } from '@/hooks/use-listening';
import { useStayAwake } from '@/hooks/use-stay-awake';

import { takeActions } from './store';

/** Records a take into the store. A call or a change of screen ends it and keeps what was sung. */
export function useRecording() {
  const [wanted, setWanted] = useState(false);
  const [levels, setLevels] = useState<readonly number[]>([]);
  const [seconds, setSeconds] = useState(0);
  const current = useRef<Recorder | null>(null);
  useStayAwake(wanted);

  function stop() {
    const recorder = current.current;
    current.current = null;
    setWanted(false);
    if (!recorder) return;
    const file = { bytes: encodeWav(recorder.recording()), extension: '.wav' };
    takeActions.hold({ title: '', files: [file], levels: recorder.levels() });
  }

  const { status, retry } = useListening({
    enabled: wanted,
    createProcessor(sampleRate) {
      const recorder = createRecorder(sampleRate);
      current.current = recorder;
      return {
        push(samples) {
          recorder.push(samples);
          setLevels(recorder.levels());
          setSeconds(Math.floor(recorder.seconds()));
          if (recorder.isFull()) stop();
        },
      };
    },
  });

  const onStreamEnded = useEffectEvent(stop);
  useEffect(() => {
    if (status === 'listening') return () => onStreamEnded();
  }, [status]);

  return { status, retry, levels, seconds, start: () => setWanted(true), stop };
}
