import type { Chart } from './model';
import { cleanText } from './read/clean';
import { type Draft, finishDraft } from './read/draft';
import { readOpenLyrics } from './read/openlyrics';
import { readOpenSong, readOpenSongLyrics } from './read/opensong';
import { readTextSong, splitSongs } from './read/text';
import { elementsAt, parseXml } from './read/xml';
import { type ChartRefusal, refuse } from './refusal';
import type { Language } from '../contracts/common';
import { MAX_CHART_BYTES, MAX_SONGS_PER_FILE } from '../rules/chart';

export type ChartReading = { ok: true; charts: Chart[] } | ChartRefusal;

export type ReadOptions = {
  /** The title of a song that states none. */
  fallbackTitle?: string;
  /** Overrides the stated or inferred language. */
  language?: Language;
};

const XML = /^<(?:\?xml|song[\s>]|!--)/;
const OPENSONG_LYRICS = /^\[[A-Z]\d?\] *\n\..*\n[ \d]/;
const OTHER_FORMAT = /^(?:\{\\rtf|<!doctype|<html|(?:\[\s*)?\{\s*")/i;

function readDrafts(text: string): Draft[] | ChartRefusal {
  const start = text.trimStart();
  if (OTHER_FORMAT.test(start)) return refuse('unknownFormat');
  if (OPENSONG_LYRICS.test(start)) return [readOpenSongLyrics(start)];
  if (!XML.test(start)) {
    const songs = splitSongs(text);
    return songs.length > MAX_SONGS_PER_FILE ? refuse('tooManySongs') : songs.map(readTextSong);
  }
  const song = parseXml(start);
  if (!song) return refuse('badXml');
  if (song.name !== 'song') return refuse('unknownFormat');
  const isOpenLyrics =
    elementsAt(song, 'properties').length + elementsAt(song, 'lyrics', 'verse').length > 0;
  return [isOpenLyrics ? readOpenLyrics(song) : readOpenSong(song)];
}

/** Reads typed or pasted text in any known format. A success holds at least one chart. */
export function readCharts(text: string, options: ReadOptions = {}): ChartReading {
  if (text.length > MAX_CHART_BYTES) return refuse('tooLarge');
  const drafts = readDrafts(cleanText(text));
  if (!Array.isArray(drafts)) return drafts;
  const charts = drafts
    .filter(({ title, sections }) => title || sections.length > 0)
    .map((draft) =>
      finishDraft({
        ...draft,
        title: draft.title || (options.fallbackTitle ?? ''),
        language: options.language ?? draft.language,
      }),
    );
  return charts.length > 0 ? { ok: true, charts } : refuse('empty');
}

/** Reads a stored song's `chordPro`. It cannot fail: at worst the chart has no sections. */
export function parseChordPro(chordPro: string, language?: Language): Chart {
  const draft = readTextSong(splitSongs(cleanText(chordPro))[0] ?? []);
  return finishDraft({ ...draft, language: language ?? draft.language });
}
