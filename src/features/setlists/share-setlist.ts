import { writeChartText } from '@salterio/core/chart/write-text';
import type { Setlist, SetlistItem } from '@salterio/core/contracts/setlists';
import { itemChart, soundingKeyOf } from '@salterio/core/setlists/item-chart';
import { t } from 'i18next';

import { shareCharts } from '@/features/library/share-charts';
import { loadSong } from '@/features/songs/use-song';
import { preferenceActions } from '@/lib/preferences';
import { shareText } from '@/lib/share';
import { toast } from '@/lib/toast';

import { itemsIn } from './collections';
import { longDay } from './dates';

const notesOf = ({ capo, sectionOrder, note }: SetlistItem) =>
  [capo > 0 ? t('setlists.item.capoAt', { capo }) : '', sectionOrder.join(' '), note].filter(
    Boolean,
  );

const coverLineOf = ({ date, context }: Setlist) =>
  `${longDay(date, preferenceActions.language())} · ${t(`setlists.contexts.${context}`)}`;

/** The whole band reads these, so the chords are the sounding ones, with each section once. */
async function readableSongs(items: SetlistItem[]) {
  const results = await Promise.allSettled(
    items.map(async (item) => {
      const chart = itemChart(await loadSong(item.songId), []);
      return { chart, view: { key: soundingKeyOf(chart, item.key) }, notes: notesOf(item) };
    }),
  );
  const songs = results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
  return { songs, leftOut: items.length - songs.length };
}

export async function shareSetlist(setlist: Setlist, format: 'pdf' | 'text'): Promise<void> {
  const items = itemsIn(setlist.id);
  const { songs, leftOut } = await readableSongs(items);
  const coverLine = coverLineOf(setlist);
  if (format === 'pdf') {
    await shareCharts.pdf({ title: setlist.name, coverLine, songs });
  } else {
    const order = items.map((item, index) =>
      [`${index + 1}. ${item.title} (${item.key})`, ...notesOf(item)].join('\n   '),
    );
    const charts = songs.map(({ chart, view }) => writeChartText(chart, view));
    await shareText([`${setlist.name}\n${coverLine}`, order.join('\n'), ...charts].join('\n\n'));
  }
  if (leftOut > 0) toast.show(t('setlists.leftOut', { count: leftOut }));
}
