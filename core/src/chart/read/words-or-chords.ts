import { hasPlainChord, isSpread } from './chord-line';
import type { ChordRow, Row } from './rows';
import type { Chord } from '../../music/chord';

/** What can be said with chord names alone: "mi sol", "si la", "e em mim", "la la la". */
const PHRASE =
  /^(?:(?:l[aá] ){2,}|(?:sim? ){2,}|(?:(?:e|si|sim) )?(?:(?:a|em|ao) )?(?:(?:mi sol|mi|l[aá]|sol|mim|dom|si) )?)$/;

const chordsIn = (row: ChordRow) => row.tokens.flatMap(({ chord }) => chord ?? []);
const triad = ({ root, quality }: Chord) => `${root} ${quality.third}`;

const isPhrase = (chords: Chord[]) =>
  PHRASE.test(chords.map(({ text }) => `${text.toLowerCase()} `).join(''));

function isCertain(row: ChordRow): boolean {
  if (hasPlainChord(row.tokens)) return true;
  const chords = chordsIn(row);
  if (isPhrase(chords)) return row.alone && row.tokens[0].text !== '(';
  return row.alone || chords.length > 2 || isSpread(row.text);
}

/**
 * Settles each line that reads both as chords and as words, such as "MI SOL" or "Em". It goes by
 * how the chart's certain chords are written, by which they are, and by the lines around.
 */
export function settleWordsOrChords(rows: Row[]): void {
  const doubtful = new Set<Row>(rows.filter((row) => row.kind === 'chords' && !isCertain(row)));
  if (doubtful.size === 0) return;

  const certain = rows.flatMap((row) => {
    if (row.kind === 'inline') return row.segments.flatMap(({ chord }) => chord ?? []);
    return row.kind === 'chords' && !doubtful.has(row) ? chordsIn(row) : [];
  });
  const styles = new Set(certain.map(({ style }) => style));
  const triads = new Set(certain.map(triad));
  const onlyInline =
    certain.length > 0 && !rows.some((row) => row.kind === 'chords' && !doubtful.has(row));

  function isChords(row: ChordRow, above: Row | undefined, below: Row | undefined): boolean {
    const chords = chordsIn(row);
    const overWords = below?.kind === 'text' || (below !== undefined && doubtful.has(below));
    const underChords = above?.kind === 'chords' && !above.alone;
    if (chords.some(({ text }) => text === 'Ao')) return false;
    if (chords.every(({ text }) => /^(?:A|E|Em)-?$/.test(text))) {
      return styles.size === 0 || overWords || (styles.has('letter') && !/[,.…]/.test(row.text));
    }

    const isUsualStyle = styles.size
      ? chords.every(({ style }) => styles.has(style))
      : chords.every(({ style }) => style === chords[0].style) &&
        (doubtful.size > 1 || !/^(?:[a-z]|[DSM][oi]m$)/.test(chords[0].text));
    if (!isUsualStyle) return !underChords && overWords && /^ {2}|\S {2}/.test(row.text);
    if (!isPhrase(chords)) return true;
    if (onlyInline || /[,.…"]/.test(row.text)) return false;
    if (chords.some(({ style }) => style !== chords[0].style) && !isSpread(row.text)) return false;

    const isPlayedElsewhere = chords.every((chord) => triads.has(triad(chord)));
    if (underChords) return chords.length === 1 && isPlayedElsewhere && below?.kind === 'text';
    if (/^ {2}|\S {2}|-/.test(row.text)) return true;
    if (chords.length === 1) return overWords || isPlayedElsewhere;
    const isHummed = chords.every(({ root }) => root === chords[0].root);
    const opensStanza = above?.kind !== 'text';
    return !isHummed && isPlayedElsewhere && (below?.kind === 'text' || opensStanza);
  }

  rows.forEach((row, index) => {
    if (row.kind !== 'chords' || !doubtful.has(row)) return;
    if (!isChords(row, rows[index - 1], rows[index + 1]))
      rows[index] = { kind: 'text', text: row.text };
  });
}
