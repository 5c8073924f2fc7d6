import { A4_MIDI, STANDARD_A4_HERTZ } from '@salterio/core/audio/frequency';
import {
  type Instrument,
  INSTRUMENT_NAMES,
  INSTRUMENTS,
  type TuningName,
} from '@salterio/core/tuner/instruments';
import type { Intonation } from '@salterio/core/tuner/temperament';

import { useAccount } from '@/lib/session';
import { rememberedStore } from '@/lib/storage/remembered';

export const VISUAL_NAMES = ['needle', 'strobe', 'bar', 'circle', 'graph', 'text'] as const;
export type VisualName = (typeof VISUAL_NAMES)[number];

type State = {
  /** Null until one is chosen: the profile's instrument stands in. */
  instrument: Instrument | null;
  tunings: Partial<Record<Instrument, TuningName>>;
  intonation: Intonation;
  visual: VisualName;
  noteStyle: 'letter' | 'solfege';
  droneMidi: number;
};

const useStore = rememberedStore<State>('tuner', {
  instrument: null,
  tunings: {},
  intonation: { a4Hertz: STANDARD_A4_HERTZ, temperament: 'equal', tonic: 0 },
  visual: 'needle',
  noteStyle: 'letter',
  droneMidi: A4_MIDI,
});

export const useIntonation = () => useStore((state) => state.intonation);
export const useVisualName = () => useStore((state) => state.visual);
export const useNoteStyle = () => useStore((state) => state.noteStyle);
export const useDroneMidi = () => useStore((state) => state.droneMidi);

export function useInstrument() {
  const played: string | null | undefined = useAccount()?.instrument;
  const instrument =
    useStore((state) => state.instrument) ??
    INSTRUMENT_NAMES.find((name) => name === played) ??
    'guitar';
  const chosen = useStore((state) => state.tunings[instrument]);
  const tunings = INSTRUMENTS[instrument];
  return { instrument, tunings, tuning: tunings.find(({ name }) => name === chosen) ?? tunings[0] };
}

export const tunerActions = {
  choose: (choices: Partial<State>) => void useStore.setState(choices),
  chooseTuning: (instrument: Instrument, name: TuningName) =>
    void useStore.setState(({ tunings }) => ({ tunings: { ...tunings, [instrument]: name } })),
  adjust: (change: Partial<Intonation>) =>
    void useStore.setState(({ intonation }) => ({ intonation: { ...intonation, ...change } })),
};
