import { type Field, leadingKey } from './fields';
import { settleRemarks } from './remarks';
import { BLANK, hasChords, type Row, standsOver } from './rows';
import { settleWordsOrChords } from './words-or-chords';
import { pitchClass } from '../../music/note';

const isFretTable = (row: Row | undefined) =>
  row?.kind === 'text' && /^\s*\S{0,3}[\dxXoO |:-]+$/.test(row.text) && /\d/.test(row.text);

/** Copied from a web page, "Tom:" and its key land on two lines. */
function joinSplitKey(rows: Row[]): void {
  const at = rows.findIndex((row) => row.kind === 'field' && row.field === 'key' && !row.value);
  const next = rows.at(at + 1);
  if (at < 0 || !(next?.kind === 'chords' || next?.kind === 'text') || !leadingKey(next.text))
    return;
  rows.splice(at, 2, { kind: 'field', field: 'key', value: next.text.trim() });
}

const isListed = (row: Row, below: Row | undefined) =>
  row.kind === 'chords'
    ? below?.kind !== 'text' || isFretTable(below)
    : row.kind === 'tab' || isFretTable(row);

/** Drops a site's footer, and the chord names under a heading such as "Acordes". */
function withoutAppendices(rows: Row[]): Row[] {
  const lastChords = rows.findLastIndex(hasChords);
  const kept: Row[] = [];
  let legend: 'none' | 'opened' | 'listing' = 'none';
  for (let index = 0; index < rows.length; index++) {
    const row = rows[index];
    if (row.kind === 'banner' && lastChords >= 0 && index > lastChords) break;
    if (legend !== 'none' && isListed(row, rows[index + 1])) {
      legend = 'listing';
      continue;
    }
    if (row.kind === 'legend') legend = 'opened';
    else if (row.kind !== 'blank' || legend === 'listing') legend = 'none';
    kept.push(row.kind === 'banner' || row.kind === 'legend' ? BLANK : row);
  }
  return kept;
}

/** A site's buttons for transposing copy as a line of all twelve keys. */
function blankKeyButtons(rows: Row[]): void {
  const at = rows.findIndex(hasChords);
  const row: Row | undefined = rows[at];
  if (row?.kind !== 'chords' || rows[at + 1]?.kind === 'text') return;
  const keys = row.tokens.flatMap(({ chord }) => (chord ? pitchClass(chord.root) : []));
  if (new Set(keys).size === 12 && rows.findLastIndex(hasChords) > at) rows[at] = BLANK;
}

/** Some pastes put an empty line after every line, which parts the chords from their words. */
function singleSpaced(rows: Row[]): Row[] {
  const isParted = (at: number) =>
    standsOver(rows[at - 1]) && rows[at].kind === 'blank' && rows[at + 1]?.kind === 'text';
  if (rows.some((row, at) => row.kind === 'text' && standsOver(rows[at - 1]))) return rows;
  if (rows.filter((_, at) => isParted(at)).length < 2) return rows;

  const first = rows.findIndex(hasChords);
  const everyLine = !rows.some(
    (row, at) => at > first && standsOver(row) && rows[at - 1].kind === 'text',
  );
  return rows.filter((row, at) => {
    if (row.kind !== 'blank' || at < first) return true;
    return everyLine ? rows[at - 1].kind === 'blank' : !isParted(at);
  });
}

/** Holyrics hides each line of chords from the screen with "//", which takes up no columns. */
function withoutCommentSigns(rows: Row[]): Row[] {
  const isHidden = (row: Row) => row.kind !== 'chords' || /^\/\/(?!.*\/\/)/.test(row.text);
  if (!rows.every(isHidden)) return rows;
  return rows.map((row) =>
    row.kind === 'chords'
      ? {
          ...row,
          tokens: row.tokens.slice(1).map((token) => ({ ...token, column: token.column - 2 })),
        }
      : row,
  );
}

const EVERYDAY_WORD =
  /^\s*(?:[Ss]olo|final|fin|fim|parte|base|vuelta|salida|saída|entrada|inicio|início)\b[^:\d]*$/;
const OWN_LABEL = /^\s*([A-ZÀ-Ý][^\s:,]*(?: [^\s:,]+){0,2}):$/;

/** With a capital, "Fim" is sung only where the chords above end with it. */
function isSungUnder(chords: Row, text: string): boolean {
  const fits =
    chords.kind === 'chords' && chords.tokens.every(({ column }) => column < text.length);
  return EVERYDAY_WORD.test(fits && /[a-z]/.test(text) ? text.toLowerCase() : text);
}

const isAside = (text: string) => /^\s*\([^():]*\)$/.test(text);

const NEVER_SUNG: Field[] = ['key', 'statedCapo', 'tempo', 'time', 'composer', 'copyright', 'ccli'];

/** Rereads what only its neighbours can settle: a sung "solo" or "Canto: aleluya", and "Mujeres:". */
function reconsider(rows: Row[]): void {
  for (let at = 0; at < rows.length; at++) {
    const row = rows[at];
    const above: Row | undefined = rows[at - 1];
    const below: Row | undefined = rows[at + 1];
    if (row.kind === 'label' && standsOver(above)) {
      const sharesLine =
        below?.kind === 'text' &&
        below.text.length === row.text.length &&
        row.text.endsWith(below.text.trim());
      // In "Coro: Santo, santo" the chords above belong to the words after the label.
      if (sharesLine) [rows[at - 1], rows[at]] = [row, above];
      else if (row.text.trim() === row.label && isSungUnder(above, row.text)) {
        rows[at] = { kind: 'text', text: row.text };
      }
    } else if (row.kind === 'label' && above?.kind === 'label') {
      // "(Solo piano)" under "Verso 1:" says how to play that verse.
      if (isAside(row.text) && !isAside(above.text))
        rows[at] = { kind: 'comment', text: row.text.trim() };
    } else if (row.kind === 'field' && row.text && standsOver(above)) {
      if (!NEVER_SUNG.includes(row.field)) rows[at] = { kind: 'text', text: row.text };
    } else if (row.kind === 'text' && above?.kind === 'tab' && !/[a-zà-ÿ]{3}/i.test(row.text)) {
      // Fingers, strokes and palm mutes are written under the strings.
      rows[at] = { kind: 'tab', text: row.text };
    } else if (row.kind === 'text' && !standsOver(above)) {
      const opensStanza = above?.kind === 'blank' && below !== undefined && hasChords(below);
      const label = opensStanza && OWN_LABEL.exec(row.text)?.[1];
      if (label) rows[at] = { kind: 'label', label, section: 'part', text: row.text };
    }
  }
}

/** Corrects the rows of one song by what surrounds each. */
export function readInContext(judged: Row[]): Row[] {
  joinSplitKey(judged);
  blankKeyButtons(judged);
  const rows = singleSpaced(withoutCommentSigns(withoutAppendices(judged)));
  settleWordsOrChords(rows);
  reconsider(rows);
  settleRemarks(rows);
  return rows;
}
