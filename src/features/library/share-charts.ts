import { writeChordPro } from '@salterio/core/chart/write-chordpro';
import { writeChartText } from '@salterio/core/chart/write-text';
import { printedHtml, type PrintJob } from '@salterio/core/library/print';
import { useTranslation } from 'react-i18next';

import type { MenuItem } from '@/components/ui/menu-sheet';
import { preferenceActions } from '@/lib/preferences';
import { shareFile, sharePdf, shareText } from '@/lib/share';
import { toast } from '@/lib/toast';

/** One song or a whole setlist, each chart with the key, capo and notation to share it in. */
export type SharedCharts = Omit<PrintJob, 'language'>;

export const shareCharts = {
  pdf: (charts: SharedCharts) =>
    sharePdf(
      `${charts.title}.pdf`,
      printedHtml({ ...charts, language: preferenceActions.language() }),
    ),

  text: ({ songs }: SharedCharts) =>
    shareText(songs.map(({ chart, view }) => writeChartText(chart, view)).join('\n\n')),

  chordPro({ title, songs }: SharedCharts) {
    const texts = songs.map(({ chart, view }) => writeChordPro(chart, view));
    return shareFile(`${title}.cho`, texts.join('\n{new_song}\n'), 'text/plain');
  },
};

const FORMATS = [
  { format: 'pdf', icon: 'document-outline' },
  { format: 'text', icon: 'chatbubble-outline' },
  { format: 'chordPro', icon: 'code-slash-outline' },
] as const;

/** Menu entries for the three formats. `gather` runs only once one is chosen. */
export function useShareItems(gather: () => SharedCharts | Promise<SharedCharts>): MenuItem[] {
  const { t } = useTranslation();
  return FORMATS.map(({ format, icon }) => ({
    icon,
    label: t(`library.share.${format}`),
    onPress: () => Promise.resolve().then(gather).then(shareCharts[format]).catch(toast.error),
  }));
}
