import type { BandLevels } from '@salterio/core/eq/bands';
import { roomResponse } from '@salterio/core/eq/response';
import { MAX_EQ_POSITIONS } from '@salterio/core/rules/eq';
import { useState } from 'react';

import type { Step } from './step-screen';
import { type Measurement, measurementActions, useMeasurements } from './store';

/** One setting of the mixer, measured from one or more positions. */
type Round = { positions: BandLevels[]; before: Measurement | null };

/** The assistant's steps. What was kept changes only when a position has been measured in full. */
export function useSurvey() {
  const { latest } = useMeasurements();
  const [step, setStep] = useState<Step>('guide');
  const [quiet, setQuiet] = useState<BandLevels | null>(null);
  const [round, setRound] = useState<Round>({ positions: [], before: null });
  const [finished, setFinished] = useState<Round | null>(null);

  function begin(next: Round, first: Step) {
    setRound(next);
    setStep(first);
  }

  return {
    step,
    quiet,
    position: round.positions.length + 1,
    show: setStep,
    cancel: () => setStep(round.before || round.positions.length > 0 ? 'result' : 'guide'),
    start: () => begin({ positions: [], before: null }, 'quiet'),
    compare: () => begin({ positions: [], before: latest }, quiet ? 'noise' : 'quiet'),
    /** Null for a result from an earlier visit, whose positions were not kept, and for a full one. */
    addPosition:
      finished && finished.positions.length < MAX_EQ_POSITIONS
        ? () => begin(finished, 'noise')
        : null,
    onQuiet(levels: BandLevels) {
      setQuiet(levels);
      setStep('noise');
    },
    onPosition(levels: BandLevels, room: BandLevels) {
      const positions = [...round.positions, levels];
      measurementActions.keep(roomResponse(positions, room), positions.length, round.before);
      setFinished({ ...round, positions });
      setStep('result');
    },
  };
}
