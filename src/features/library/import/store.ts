import type { Chart } from '@salterio/core/chart/model';
import { fingerprintOf } from '@salterio/core/library/fingerprint';
import { checkOwnSong, type SongProblem } from '@salterio/core/library/own-song';
import { songFields, type SongFields } from '@salterio/core/songs/song-fields';
import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { create } from 'zustand';

import { readPicked, type PickedReading } from './read-picked';
import { ownSongs } from '../collections';
import { ownSongActions } from '../own-songs';

/** A song that was read and waits for the user's yes. */
export type Entry = {
  id: string;
  fields: SongFields;
  problem?: SongProblem;
  /** The library, or an earlier entry, has exactly this chart. */
  known: boolean;
  chosen: boolean;
};
export type Fault = Extract<PickedReading, { ok: false }> & { id: string };

type Progress = { task: 'reading' | 'saving'; share: number };
type State = { entries: Entry[]; faults: Fault[]; progress: Progress | null };

const NOTHING: State = { entries: [], faults: [], progress: null };
const SONGS_PER_STEP = 20;

const useStore = create<State>(() => NOTHING);
export const useImport = () => useStore();

/** Leaving the screen replaces it, which stops the work that was under way. */
let visit = new AbortController();

/** Works through `items` a few at a time, and lets the screen draw its progress in between. */
async function inSteps<Item>(
  task: Progress['task'],
  items: readonly Item[],
  step: (some: Item[]) => unknown,
) {
  const { signal } = visit;
  try {
    for (let done = 0; done < items.length; done += SONGS_PER_STEP) {
      useStore.setState({ progress: { task, share: done / items.length } });
      await new Promise((resolve) => setTimeout(resolve));
      if (signal.aborted) break;
      await step(items.slice(done, done + SONGS_PER_STEP));
    }
    return !signal.aborted;
  } finally {
    useStore.setState({ progress: null });
  }
}

function entryOf(chart: Chart, fingerprints: Set<string>): Entry {
  const id = randomUUID();
  const checked = checkOwnSong(chart);
  if (!checked.ok)
    return { id, fields: songFields(chart), problem: checked.problem, known: false, chosen: false };
  const fingerprint = fingerprintOf(checked.fields.chordPro);
  const known = fingerprints.has(fingerprint);
  fingerprints.add(fingerprint);
  return { id, fields: checked.fields, known, chosen: !known };
}

const changeEntry = (id: string, changes: Partial<Entry>) =>
  useStore.setState(({ entries }) => ({
    entries: entries.map((entry) => (entry.id === id ? { ...entry, ...changes } : entry)),
  }));

export const importActions = {
  async pickFiles() {
    const { assets } = await getDocumentAsync({ multiple: true, base64: false });
    const readings: PickedReading[][] = [];
    const finished = await inSteps('reading', assets ?? [], async (some) => {
      for (const asset of some) readings.push(await readPicked(asset));
    });
    if (!finished) return;
    const failed = readings
      .flat()
      .flatMap((reading) => (reading.ok ? [] : { ...reading, id: randomUUID() }));
    useStore.setState(({ faults }) => ({ faults: [...faults, ...failed] }));
    await importActions.addCharts(
      readings.flat().flatMap((reading) => (reading.ok ? reading.charts : [])),
    );
  },

  async addCharts(charts: readonly Chart[]) {
    const fingerprints = new Set([
      ...ownSongs.all().map(({ fingerprint }) => fingerprint),
      ...useStore.getState().entries.map(({ fields }) => fingerprintOf(fields.chordPro)),
    ]);
    await inSteps('reading', charts, (some) => {
      const added = some.map((chart) => entryOf(chart, fingerprints));
      useStore.setState(({ entries }) => ({ entries: [...entries, ...added] }));
    });
  },

  entry: (id: string | undefined) => useStore.getState().entries.find((entry) => entry.id === id),
  choose: (id: string, chosen: boolean) => changeEntry(id, { chosen }),
  correct: (id: string, fields: SongFields) =>
    changeEntry(id, { fields, problem: undefined, known: false, chosen: true }),

  /** Saved entries leave the list, so trying again after a failure saves none twice. */
  saveChosen(churchId: string | null): Promise<boolean> {
    const chosen = useStore.getState().entries.filter((entry) => entry.chosen);
    return inSteps('saving', chosen, async (some) => {
      await ownSongActions.add(
        some.map(({ fields }) => fields),
        churchId,
      );
      const saved = new Set(some.map(({ id }) => id));
      useStore.setState(({ entries }) => ({ entries: entries.filter(({ id }) => !saved.has(id)) }));
    });
  },

  clear() {
    visit.abort();
    visit = new AbortController();
    useStore.setState(NOTHING);
  },
};
