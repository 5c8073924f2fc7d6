import type { Chart } from '../chart/model';
import { parseChordPro, readCharts, type ChartReading } from '../chart/read-text';
import { writeChordPro } from '../chart/write-chordpro';
import { writeEditableText } from '../chart/write-text';

export const DRAFT_FORMATS = ['text', 'chordPro'] as const;
export type DraftFormat = (typeof DRAFT_FORMATS)[number];
export type Details = Partial<Omit<Chart, 'sections'>>;

/** A song in the editor: its text, and the details that stand over whatever the text implies. */
export type SongDraft = {
  text: string;
  format: DraftFormat;
  /** A pasted chart brings its own heading. In any other text, the first line is sung. */
  pasted: boolean;
  details: Details;
  reading: ChartReading;
};

export type TypedDraft = Omit<SongDraft, 'reading'>;

/** Several lines, or XML, in what was an empty field. */
const LOOKS_PASTED = /\n|^<./;
const KEY_LINE = /^\{?(?:key|tono|tom):.*/im;
const CHORDPRO_SIGNS = /^ *\{\w+[:}]|\[[A-G][^\]\s]{0,8}\][^\s[]/m;

export function readDraft(draft: TypedDraft): SongDraft {
  const { text, pasted, details } = draft;
  const options = { language: details.language };
  return {
    ...draft,
    reading: readCharts(pasted ? text : `{title: -}\n{artist: -}\n\n${text}`, options),
  };
}

export const blankDraft = () => readDraft({ text: '', format: 'text', pasted: false, details: {} });

export function draftOf(chart: Chart, format: DraftFormat = 'text'): SongDraft {
  const { sections, ...details } = chart;
  const whole = format === 'text' ? writeEditableText(chart) : writeChordPro(chart);
  const text = sections.length > 0 ? whole.slice(whole.indexOf('\n\n') + 2) : '';
  return readDraft({ text, format, pasted: false, details });
}

const firstChart = ({ reading }: SongDraft) => (reading.ok ? reading.charts[0] : parseChordPro(''));

export const songCountOf = ({ reading }: SongDraft) => (reading.ok ? reading.charts.length : 0);

export function withText(draft: SongDraft, text: string): SongDraft {
  const wasEmpty = draft.text.trim() === '';
  const { key, capo, ...details } = draft.details;
  if (wasEmpty && LOOKS_PASTED.test(text.trim())) {
    const typed = Object.entries(details).filter(([, value]) => value !== '');
    const format = CHORDPRO_SIGNS.test(text) ? 'chordPro' : 'text';
    return readDraft({ text, format, pasted: true, details: Object.fromEntries(typed) });
  }
  const next = readDraft({ ...draft, text, pasted: draft.pasted && !wasEmpty });
  // A key or a capo newly typed into the text outranks the key that the song came with.
  const keepsKey =
    firstChart(next).capo === firstChart(draft).capo &&
    KEY_LINE.exec(text)?.[0] === KEY_LINE.exec(draft.text)?.[0];
  return keepsKey ? next : { ...next, details };
}

/** Rewrites the text in the other format, unless it is not one song and so would be lost. */
export const withFormat = (draft: SongDraft, format: DraftFormat): SongDraft =>
  songCountOf(draft) === 1 && firstChart(draft).sections.length > 0
    ? draftOf(chartOfDraft(draft), format)
    : { ...draft, format };

export function withDetails(draft: SongDraft, changes: Details): SongDraft {
  const next = { ...draft, details: { ...draft.details, ...changes } };
  return changes.language ? readDraft(next) : next;
}

/** The song as it would be saved: the first one, should the text hold several. */
export function chartOfDraft(draft: SongDraft): Chart {
  const { details } = draft;
  const stated = draft.pasted ? firstChart(draft) : { ...firstChart(draft), title: '', artist: '' };
  return {
    ...stated,
    ...details,
    credits: { ...details.credits, ...stated.credits },
    directives: [...(details.directives ?? []), ...stated.directives],
  };
}
