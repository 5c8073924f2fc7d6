import { inSectionOrder } from './section-order';
import type { Chart } from '../chart/model';
import { parseChordPro } from '../chart/read-text';
import type { SetlistItem } from '../contracts/setlists';
import type { Song } from '../contracts/songs';
import { type Key, parseKey, semitonesBetween, transposeKey } from '../music/key';

/** The chart that Stage positions count in. */
export const itemChart = (
  song: Pick<Song, 'chordPro' | 'language'>,
  sectionOrder: SetlistItem['sectionOrder'],
): Chart => inSectionOrder(parseChordPro(song.chordPro, song.language), sectionOrder);

/** An item's key, in the chart's mode: the song may have been edited since the key was chosen. */
export const soundingKeyOf = (chart: Chart, itemKey: string): Key =>
  transposeKey(chart.key, semitonesBetween(chart.key, parseKey(itemKey) ?? chart.key));
