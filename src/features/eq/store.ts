import type { BandResponse } from '@salterio/core/eq/response';

import { rememberedStore } from '@/lib/storage/remembered';

/** All that is kept of a measurement: a figure for each band. */
export type Measurement = { bands: BandResponse[]; positions: number; measuredAt: string };

/** `before` is the measurement that the latest is compared with. */
type State = { latest: Measurement | null; before: Measurement | null };

const useStore = rememberedStore<State>('eq', { latest: null, before: null });

export const useMeasurements = () => useStore();

export const measurementActions = {
  keep(bands: BandResponse[], positions: number, before: Measurement | null) {
    useStore.setState({
      latest: { bands, positions, measuredAt: new Date().toISOString() },
      before,
    });
  },
};
