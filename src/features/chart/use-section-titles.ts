import type { Chart } from '@salterio/core/chart/model';
import { sectionTitles } from '@salterio/core/chart/section-names';

import { useLanguage } from '@/lib/preferences';

/** What to call each section, in the reader's language where the chart gives no name. */
export const useSectionTitles = (chart: Chart) => sectionTitles(chart.sections, useLanguage());
