import type { Chart } from './model';
import { emptyDraft, finishDraft } from './read/draft';
import { readTextDrafts } from './read/text';
import { type ChartRefusal, refuse } from './refusal';
import type { Language } from '../contracts/common';
import { MAX_CHART_BYTES } from '../rules/chart';

export type ChartReading = { ok: true; charts: Chart[] } | ChartRefusal;

export type ReadOptions = {
  /** The title of a song that states none. */
  fallbackTitle?: string;
  /** Overrides the stated or inferred language. */
  language?: Language;
};

/** Reads typed or pasted text in any known format. A success holds at least one chart. */
export function readCharts(text: string, options: ReadOptions = {}): ChartReading {
  if (text.length > MAX_CHART_BYTES) return refuse('tooLarge');
  const drafts = readTextDrafts(text).filter(({ title, sections }) => title || sections.length);
  if (drafts.length === 0) return refuse('empty');
  const charts = drafts.map((draft) =>
    finishDraft({
      ...draft,
      title: draft.title || (options.fallbackTitle ?? ''),
      language: options.language ?? draft.language,
    }),
  );
  return { ok: true, charts };
}

/** Reads a stored song's `chordPro`. It cannot fail: at worst the chart has no sections. */
export function parseChordPro(chordPro: string, language?: Language): Chart {
  const draft = readTextDrafts(chordPro)[0] ?? emptyDraft();
  return finishDraft({ ...draft, language: language ?? draft.language });
}
