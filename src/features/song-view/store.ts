import type { Chart } from '@salterio/core/chart/model';
import { hasChords } from '@salterio/core/chart/positions';
import { typedNotation } from '@salterio/core/chart/view';
import { type Key, semitonesBetween, transposeKey } from '@salterio/core/music/key';
import type { Notation } from '@salterio/core/music/notation';
import { MAX_REMEMBERED_SONGS } from '@salterio/core/rules/chart';

import { CHART_FONT_SIZE } from '@/features/chart/chart-view';
import { CHART_INSTRUMENTS, type ChartInstrument } from '@/features/chart/chord-diagram';
import { useAccount } from '@/lib/session';
import { rememberedStore } from '@/lib/storage/remembered';

type Display = {
  instrument: ChartInstrument;
  notation: Notation;
  lyricsOnly: boolean;
  showsDiagrams: boolean;
  fontSize: number;
};

/** How a song is shown. `capo` is 0 for anyone but a guitarist. */
export type SongSetup = Display & { key: Key; capo: number };

export type Choices = Partial<SongSetup>;

type State = {
  /** The latest display choices, with which a song opens until it has its own. */
  usual: Partial<Display>;
  /** By song id, the most recently changed last. */
  songs: Record<string, Choices>;
};

const useStore = rememberedStore<State>('song-view', { usual: {}, songs: {} });

export function useSongSetup(songId: string, chart: Chart): SongSetup {
  const usual = useStore((state) => state.usual);
  const own = useStore((state) => state.songs[songId]);
  const played = useAccount()?.instrument;
  const chosen: Choices = { ...usual, ...own };

  const instrument =
    chosen.instrument ?? CHART_INSTRUMENTS.find((name) => name === played) ?? 'guitar';
  const key = chosen.key ?? chart.key;
  return {
    instrument,
    // The song may have been edited into another mode since the key was chosen.
    key: transposeKey(chart.key, semitonesBetween(chart.key, key)),
    capo: instrument === 'guitar' ? (chosen.capo ?? chart.capo) : 0,
    notation: chosen.notation ?? typedNotation(chart),
    lyricsOnly: chosen.lyricsOnly || !hasChords(chart),
    showsDiagrams: chosen.showsDiagrams ?? true,
    fontSize: chosen.fontSize ?? CHART_FONT_SIZE.usual,
  };
}

export const songViewActions = {
  choose(songId: string, choices: Choices) {
    const { key, capo, ...display } = choices;
    useStore.setState(({ usual, songs: { [songId]: own, ...others } }) => ({
      usual: { ...usual, ...display },
      songs: {
        ...Object.fromEntries(Object.entries(others).slice(1 - MAX_REMEMBERED_SONGS)),
        [songId]: { ...own, ...choices },
      },
    }));
  },
  transpose(songId: string, chart: Chart, semitones: number) {
    const key = useStore.getState().songs[songId]?.key ?? chart.key;
    songViewActions.choose(songId, { key: transposeKey(key, semitones) });
  },
};
