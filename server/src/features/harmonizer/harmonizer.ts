import type { ClipFailure } from '@salterio/core/contracts/harmonizer';
import type { PartNote } from '@salterio/core/harmonizer/harmonize';
import type { HarmonyPart, HarmonyVoice } from '@salterio/core/harmonizer/voices';

import { runWorker } from '../../workers';

export type HarmonyTask = {
  sourcePath: string;
  /** Where the MP3 files go. */
  folder: string;
  voices: HarmonyVoice[];
  /** Null finds the key from the singing. */
  key: string | null;
};

export type RenderedHarmony = {
  key: string;
  tuningCents: number;
  seconds: number;
  mixPath: string;
  parts: { part: HarmonyPart; notes: PartNote[]; path: string }[];
};

export type HarmonyOutcome = RenderedHarmony | { failure: ClipFailure };

export type Harmonizer = {
  render: (task: HarmonyTask, onProgress: (share: number) => void) => Promise<HarmonyOutcome>;
};

const TIMEOUT_MS = 120_000;

export const createHarmonizer = (): Harmonizer => ({
  render: (task, onProgress) => runWorker('harmony', task, { timeoutMs: TIMEOUT_MS, onProgress }),
});
