import type { Chart } from '@salterio/core/chart/model';
import { fingerprintOf } from '@salterio/core/library/fingerprint';
import { checkOwnSong, type SongProblem } from '@salterio/core/library/own-song';
import { songFields, type SongFields } from '@salterio/core/songs/song-fields';
import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { create } from 'zustand';

import { onlyStep, readPicked, type PickedReading, type PickedStep } from './read-picked';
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
const SONGS_PER_SAVE = 20;
/** How long the work goes on before the screen has its turn. */
const BUSY_MS = 40;

const useStore = create<State>(() => NOTHING);
export const useImport = () => useStore();

/** Leaving the screen replaces it, which stops the work that was under way. */
let visit = new AbortController();

/** Call it before each piece of work, with the share that is done. False means stop. */
type CarryOn = (share: number) => Promise<boolean>;

/** Lets the screen draw its progress and take touches during `work`. Says whether it finished. */
async function withProgress(task: Progress['task'], work: (carryOn: CarryOn) => Promise<void>) {
  const { signal } = visit;
  let pauseAt = 0;
  try {
    await work(async (share) => {
      if (performance.now() >= pauseAt) {
        useStore.setState({ progress: { task, share } });
        await new Promise((resolve) => setTimeout(resolve));
        pauseAt = performance.now() + BUSY_MS;
      }
      return !signal.aborted;
    });
    return !signal.aborted;
  } finally {
    useStore.setState({ progress: null });
  }
}

const knownFingerprints = () =>
  new Set([
    ...ownSongs.all().map(({ fingerprint }) => fingerprint),
    ...useStore.getState().entries.map(({ fields }) => fingerprintOf(fields.chordPro)),
  ]);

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

/** Adds what the sources give to the list, all at once when the last has been read. */
const addReadings = (sources: (() => Promise<Iterable<PickedStep>>)[]) =>
  withProgress('reading', async (carryOn) => {
    const fingerprints = knownFingerprints();
    const entries: Entry[] = [];
    const faults: Fault[] = [];
    for (const [index, open] of sources.entries()) {
      if (!(await carryOn(index / sources.length))) return;
      for (const { reading, share } of await open()) {
        const done = (index + share) / sources.length;
        if (!(await carryOn(done))) return;
        if (!reading.ok) faults.push({ ...reading, id: randomUUID() });
        for (const chart of reading.ok ? reading.charts : []) {
          if (!(await carryOn(done))) return;
          entries.push(entryOf(chart, fingerprints));
        }
      }
    }
    useStore.setState((listed) => ({
      entries: [...listed.entries, ...entries],
      faults: [...listed.faults, ...faults],
    }));
  });

export const importActions = {
  async pickFiles() {
    const { assets } = await getDocumentAsync({ multiple: true, base64: false });
    if (assets) await addReadings(assets.map((asset) => () => readPicked(asset)));
  },

  addCharts: (charts: Chart[]) =>
    addReadings([async () => onlyStep({ file: '', ok: true, charts })]),

  entry: (id: string | undefined) => useStore.getState().entries.find((entry) => entry.id === id),
  choose: (id: string, chosen: boolean) => changeEntry(id, { chosen }),
  correct: (id: string, fields: SongFields) =>
    changeEntry(id, { fields, problem: undefined, known: false, chosen: true }),

  /** Saved entries leave the list, so trying again after a failure saves none twice. */
  saveChosen(churchId: string | null): Promise<boolean> {
    const chosen = useStore.getState().entries.filter((entry) => entry.chosen);
    return withProgress('saving', async (carryOn) => {
      for (let done = 0; done < chosen.length; done += SONGS_PER_SAVE) {
        if (!(await carryOn(done / chosen.length))) return;
        const some = chosen.slice(done, done + SONGS_PER_SAVE);
        await ownSongActions.add(
          some.map(({ fields }) => fields),
          churchId,
        );
        const saved = new Set(some.map(({ id }) => id));
        useStore.setState(({ entries }) => ({
          entries: entries.filter(({ id }) => !saved.has(id)),
        }));
      }
    });
  },

  clear() {
    visit.abort();
    visit = new AbortController();
    useStore.setState(NOTHING);
  },
};
