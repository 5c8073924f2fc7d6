import { hasWords, lineLyrics } from '../chart/lyrics';
import type { Chart, Line, Segment } from '../chart/model';
import { sectionTitles } from '../chart/section-names';
import { applyView, type ChartView, type NameOf } from '../chart/view';
import type { Language } from '../contracts/common';
import { keyName } from '../music/key';

export type PrintedSong = {
  chart: Chart;
  view?: ChartView;
  /** Lines under the title, such as the order of sections or a note for the team. */
  notes?: readonly string[];
};

export type PrintJob = {
  title: string;
  language: Language;
  /** With it, a first page gives the title, this line and the list of songs. */
  coverLine?: string;
  songs: readonly PrintedSong[];
};

const KEY_LABELS: Record<Language, string> = { es: 'Tono', pt: 'Tom' };
const LINES_ON_A_PAGE = 24;
const LETTERS_IN_A_COLUMN = 48;
/** A few wrapped lines are better than a page turn. */
const WRAPPED_SHARE = 0.2;

const STYLE = `
@page { margin: 14mm }
body { margin: 0; color: #000; font: 12pt/1.2 -apple-system, Roboto, Helvetica, Arial, sans-serif }
article + article { break-before: page }
h1 { margin: 0; font-size: 20pt; overflow-wrap: anywhere }
h2 { margin: 0 0 2pt; color: #555; font-size: 9pt; letter-spacing: 0.06em; text-transform: uppercase }
header { margin-bottom: 10pt; padding-bottom: 6pt; border-bottom: 0.5pt solid #999 }
header p, footer { margin: 3pt 0 0; color: #444; font-size: 10.5pt; white-space: pre-wrap }
footer { font-size: 8.5pt }
li { margin: 8pt 0 }
section { padding-bottom: 9pt; break-inside: avoid }
section p, pre { margin: 0 0 2pt; white-space: pre-wrap; overflow-wrap: anywhere; break-inside: avoid }
pre { margin: 0; font-size: 9pt }
.columns { columns: 2; column-gap: 8mm }
.word { display: inline-flex; align-items: flex-end; max-width: 100%; vertical-align: bottom }
.word span span { display: block; min-height: 1.2em }
.word b { display: block; padding-right: 0.4em; font-size: 11pt; white-space: pre }`;

const escaped = (text: string) => text.replace(/[&<>"]/g, (sign) => `&#${sign.charCodeAt(0)};`);
const element = (name: string, text: string) => (text ? `<${name}>${escaped(text)}</${name}>` : '');
const dotted = (parts: (string | number | null | undefined)[]) => parts.filter(Boolean).join(' · ');

/** A word is one box, so a line wraps between words and each chord stays on its syllable. */
function sungHtml(segments: Segment[], nameOf: NameOf): string {
  const sung = hasWords(segments);
  const words = [''];
  for (const { chord, mark = '', lyric } of segments) {
    (lyric.match(/\S+\s*|\s+/g) ?? ['']).forEach((piece, index) => {
      const above = index === 0 ? element('b', chord ? nameOf(chord) : mark) : '';
      const below = sung ? `<span>${escaped(piece)}</span>` : '';
      words[words.length - 1] += `<span>${above}${below}</span>`;
      if (!/\S$/.test(piece)) words.push('');
    });
  }
  return words.map((word) => word && `<span class="word">${word}</span>`).join('');
}

function lineHtml(line: Line, nameOf: NameOf): string {
  if (line.kind === 'lyrics') return `<p>${sungHtml(line.segments, nameOf)}</p>`;
  if (line.kind === 'gap') return '<br>';
  return line.kind === 'tab' ? element('pre', line.text) : `<p>${element('i', line.text)}</p>`;
}

function factsOf({ chart, view = {} }: PrintedSong, language: Language): string {
  const key = `${KEY_LABELS[language]}: ${keyName(view.key ?? chart.key, view.notation)}`;
  return dotted([
    key,
    view.capo && `Capo ${view.capo}`,
    chart.tempo && `${chart.tempo} BPM`,
    chart.time,
  ]);
}

function songHtml(song: PrintedSong, language: Language): string {
  const { shown, nameOf } = applyView(song.chart, song.view ?? {});
  const { sections, credits } = shown;
  const titles = sectionTitles(sections, shown.language);
  const lines = sections.flatMap((section) => section.lines);
  const tooLong = lines.filter((line) => lineLyrics(line).length > LETTERS_IN_A_COLUMN);
  const twoColumns =
    lines.length + sections.length > LINES_ON_A_PAGE &&
    tooLong.length <= lines.length * WRAPPED_SHARE &&
    lines.every((line) => line.kind !== 'tab');

  const under = [dotted([shown.artist, factsOf(song, language)]), ...(song.notes ?? [])];
  const body = sections.map(
    (section, index) =>
      `<section>${element('h2', titles[index])}${section.lines.map((line) => lineHtml(line, nameOf)).join('')}</section>`,
  );
  const owed = new Set([credits.lyricist, credits.translator, credits.composer, credits.copyright]);
  return `<article>
<header>${element('h1', shown.title)}${under.map((text) => element('p', text)).join('')}</header>
<div${twoColumns ? ' class="columns"' : ''}>${body.join('\n')}</div>
${element('footer', dotted([...owed]))}</article>`;
}

function coverHtml({ title, language, coverLine, songs }: PrintJob): string {
  if (coverLine === undefined) return '';
  const items = songs.map(
    (song) => `<li>${element('b', song.chart.title)}<br>${escaped(factsOf(song, language))}</li>`,
  );
  return `<article><header>${element('h1', title)}${element('p', coverLine)}</header>
<ol>${items.join('')}</ol></article>`;
}

/** A page of HTML to print as a PDF, in which each song starts a new sheet. */
export const printedHtml = (job: PrintJob) => `<!doctype html>
<html lang="${job.language}"><meta charset="utf-8">
<meta name="viewport" content="width=device-width">
${element('title', job.title)}<style>${STYLE}</style>
<body>${coverHtml(job)}${job.songs.map((song) => songHtml(song, job.language)).join('')}</body></html>`;
