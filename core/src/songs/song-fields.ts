import type { Chart } from '../chart/model';
import { writeChordPro } from '../chart/write-chordpro';
import type { Song } from '../contracts/songs';
import { keyName } from '../music/key';

export type SongFields = Omit<Song, 'id' | 'ownerId' | 'churchId' | 'updatedAt'>;

const DEFAULT_BPM = 80;

/** What is stored of a chart. */
export const songFields = (chart: Chart): SongFields => ({
  title: chart.title,
  artist: chart.artist,
  language: chart.language,
  category: chart.category ?? 'current',
  originalKey: keyName(chart.key),
  bpm: chart.tempo ?? DEFAULT_BPM,
  chordPro: writeChordPro(chart),
  themes: chart.themes,
});
