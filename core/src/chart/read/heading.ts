import { undecorated } from './clean';
import type { Field } from './fields';
import { nameLikeness, SURELY_A_NAME } from './names';
import { BLANK, hasChords, type Row } from './rows';
import { parseKey } from '../../music/key';
import { foldText } from '../../text/fold';

const MAX_HEADING_LINES = 3;
const MAX_TITLE_LENGTH = 100;

/** Under a title, these are a Bible passage, a rhythm or a version. */
const NO_ARTIST =
  /:|^(?:salmos?|sal|sl)\.? \d|^(?:balada|vals|valsa|marcha|cumbia|bolero|ao vivo|en vivo|ac[uú]stico)$|^vers(?:ión|ion|ão) /i;

const field = (name: Field, value: string): Row => ({ kind: 'field', field: name, value });

const textAt = (rows: Row[], at: number) => (rows[at].kind === 'text' ? rows[at].text : '');

const tidy = (text: string) =>
  undecorated(text)
    .replace(/^\d{1,2}\) /, '')
    .replace(/^(?:letra [ye] )?(?:acordes|cifra)(?: de|:) /i, '')
    .replace(
      / [-–|(] ?(?:cifra ?club|la ?cuerda|acordes|cifra|chords|letra [ye] (?:acordes|cifra))\)?$/i,
      '',
    )
    .replace(/ (?:chords|acordes)$/i, '')
    .replace(/^["“«'(]([^"“«(]*)["”»')]$/, '$1')
    .replace(/ {2,}/g, ' ')
    .trim();

/** "Title - Artist", "Artist - Title" (as Cifra Club saves it), "Title (Artist)" or "Title (G)". */
function titleRows(line: string, needsArtist: boolean, artistFirst: boolean): Row[] {
  const credited =
    /^(.+?)(?: (?:chords|acordes|tab)(?: \(ver \d+\))? (?:by|de|por)| by) (.+)$/i.exec(line);
  if (credited) return [field('title', credited[1]), field('artist', credited[2])];
  // A slash also parts the songs of a medley.
  const [song, singer = ''] = line.split(/ \/ (?!.* \/ )/);
  const namesSinger = nameLikeness(singer) - nameLikeness(song) > 2;
  if (needsArtist && namesSinger && !/ [-–—|(]/.test(line)) {
    return [field('title', song), field('artist', singer)];
  }
  const pair = /^(.+) [-–—|] (.+)$/.exec(line) ?? /^(.+) \(([^()]+)\)$/.exec(line);
  if (!pair) return [field('title', line)];
  const [left, right] = [tidy(pair[1]), tidy(pair[2])];
  if (parseKey(right)) return [...titleRows(left, needsArtist, artistFirst), field('key', right)];

  const lean = nameLikeness(left) - nameLikeness(right);
  const inParentheses = !/ [-–—|] /.test(line);
  const isOneTitle = /\d$/.test(left) && lean >= 0;
  if (!needsArtist || /^\W?\d+$/.test(left) || isOneTitle) return [field('title', line)];
  if (inParentheses && (nameLikeness(right) < 1 || /vivo|versi|versão/i.test(right))) {
    return [field('title', line)];
  }
  // Cifra Club capitalises its titles too, so there capitals alone prove nothing.
  const swaps = !inParentheses && (artistFirst ? lean >= -1 : lean > 0);
  return [field('title', swaps ? right : left), field('artist', swaps ? left : right)];
}

/** The runs of consecutive lines of text, as indexes, up to the first chord or label. */
function leadingParagraphs(rows: Row[]): { paragraphs: number[][]; end: number } {
  const paragraphs: number[][] = [];
  let end = 0;
  for (; end < rows.length; end++) {
    const { kind } = rows[end];
    if (kind === 'text') {
      if (rows[end - 1]?.kind === 'text') paragraphs[paragraphs.length - 1].push(end);
      else paragraphs.push([end]);
    } else if (!['blank', 'field', 'comment', 'directive'].includes(kind)) break;
  }
  return { paragraphs, end };
}

/** The lines at the top that name the song instead of starting it. */
function headingIndexes(rows: Row[]): number[] {
  const { paragraphs, end } = leadingParagraphs(rows);
  const [first, second] = paragraphs as (number[] | undefined)[];
  if (!first) return [];

  const lastField = rows.findLastIndex(
    (row, at) => at < end && row.kind === 'field' && (end < rows.length || row.field === 'key'),
  );
  const aboveFields = paragraphs.filter(([start]) => start < lastField);
  const isShort = (lines: number[]) => lines.length <= MAX_HEADING_LINES;
  if (!isShort(first)) return [];
  if (aboveFields.length > 0 && aboveFields.every(isShort)) return aboveFields.flat();

  const next: Row | undefined = rows[end];
  if (!second) return next ? first : [];
  // Nothing is sung before the introduction.
  if (next?.kind === 'label' && next.section === 'intro') return paragraphs.flat();
  const leadsIn = next && hasChords(next) && second[second.length - 1] === end - 1;
  if (leadsIn) return first;
  if (first.length === 1 && second.length === 1 && next) return [...first, ...second];
  if (next && first.length < MAX_HEADING_LINES && (second.length === 1 || hasChords(next)))
    return first;
  // In lyrics without chords, only a paragraph shorter than the next is no stanza.
  return first.length < Math.min(second.length, MAX_HEADING_LINES) ? first : [];
}

/** "Música:" and "Tema:" give the title when nothing else does. */
function readAmbiguousFields(rows: Row[]): void {
  const { paragraphs } = leadingParagraphs(rows);
  const isNamed = rows.some((row) => row.kind === 'field' && row.field === 'title');
  for (const at of paragraphs.flat().slice(0, MAX_HEADING_LINES + 1)) {
    const row = rows[at];
    const pair = row.kind === 'text' && /^(m[uú]sica|tema) ?: *(.+)$/i.exec(undecorated(row.text));
    if (!pair) continue;
    const other = /^t/i.test(pair[1]) ? 'themes' : 'composer';
    rows[at] = field(!isNamed && at === paragraphs[0][0] ? 'title' : other, pair[2]);
  }
}

/** Under LaCuerda's frame, a transcriber often types the title and the artist once more. */
function blankRepeatedNames(rows: Row[]): void {
  const stated = (name: Field) =>
    foldText(
      rows.flatMap((row) => (row.kind === 'field' && row.field === name ? row.value : []))[0] ?? '',
    );
  const [first] = leadingParagraphs(rows).paragraphs as (number[] | undefined)[];
  if (!first || hasChords(rows[first[first.length - 1] + 1] ?? BLANK) || !rows.some(hasChords))
    return;
  const [title, artist] = [stated('title'), stated('artist')];
  const names = [title, artist, `${title} ${artist}`, `${artist} ${title}`];
  if (title && first.every((at) => names.includes(foldText(textAt(rows, at))))) {
    for (const at of first) rows[at] = BLANK;
  }
}

/** Turns the bare lines at the top of a chart into its title and artist. */
export function readHeading(rows: Row[]): Row[] {
  readAmbiguousFields(rows);
  blankRepeatedNames(rows);
  const stated = (name: Field) =>
    rows.findIndex((row) => row.kind === 'field' && row.field === name);
  const indexes = headingIndexes(rows);
  const lines = indexes.map((at) => tidy(textAt(rows, at)));
  if (lines.length === 0 || lines[0].length > MAX_TITLE_LENGTH) return rows;

  const titleAt = stated('title');
  const needsArtist = stated('artist') < 0;
  const endsParagraph = !hasChords(rows[indexes[indexes.length - 1] + 1] ?? BLANK);
  // Past a stated title, only the very next line can still be part of the heading.
  if (titleAt >= 0 && (indexes[0] > titleAt + 1 || !endsParagraph)) return rows;

  const isName = (line: string) => nameLikeness(line) === SURELY_A_NAME;
  const artistLeads =
    lines.length > 1 && isName(lines[0]) && !isName(lines[1]) && !/ [-–—|(]| by /.test(lines[0]);
  if (titleAt < 0 && artistLeads) lines.unshift(...lines.splice(1, 1));
  const title = titleAt < 0 ? lines.shift() : undefined;
  const namesArtist = needsArtist && indexes[0] > titleAt && !NO_ARTIST.test(lines[0] ?? '');
  const artist = namesArtist ? lines.shift() : undefined;
  const hasLabel = (like: RegExp) =>
    rows.some((row) => row.kind === 'label' && like.test(row.text));
  // Ultimate Guitar brackets its labels too, but in English.
  const fromCifraClub = hasLabel(/^\[/) && !hasLabel(/^\[(?:verse|chorus)\b/i);
  const heading = new Set(indexes);
  const named = title ? titleRows(title, needsArtist && !artist, fromCifraClub) : [];
  // A printout repeats its heading on every page.
  const isRunningHead = (row: Row) =>
    title &&
    artist &&
    row.kind === 'text' &&
    row.text.includes(artist) &&
    row.text.replace(artist, '').includes(title) &&
    / [-–—|] /.test(row.text);
  return [
    ...named,
    ...(artist ? [field('artist', artist.replace(/^(?:[Pp]or|[Bb]y|de) /, ''))] : []),
    ...lines.filter(Boolean).map((text): Row => ({ kind: 'comment', text })),
    BLANK,
    ...rows.filter((row, at) => !heading.has(at) && !isRunningHead(row)),
  ];
}
