import { type Chord, type ChordParser, MAX_CHORD_LENGTH } from '../../music/chord';
import { isSolfege } from '../../music/note';

/** A chord, or a mark such as `x2`, and the column where it starts. */
export type Token = { column: number; text: string; chord: Chord | null };

export const REPEAT = '[x×] ?\\d{1,2}|\\d{1,2} ?(?:[x×]|ve[cz]es|vez|v)|bis';
/** Among the chords, Cifra Club names a passage that it gives in tablature. */
const PASSAGE = '(?:riff|frase|solo|dedilhado) \\d|riff';

const PIECES = new RegExp(`(?:${REPEAT}|${PASSAGE}|\\([^()]*\\))(?=\\s|$)|\\S+`, 'gi');
const KNOWN_MARK = new RegExp(
  `^\\(?(?:${REPEAT}|${PASSAGE}|n\\.? ?c\\.?|\\d{1,2}/\\d|[12][.ªº])\\)?$`,
  'i',
);
const SEPARATOR = /[-–—|‖/\\:;,.…()%*~_>→↓↑'"]/;
/** Separators that mean something to a player; dashes, commas and dots do not. */
const KEPT_SIGNS = /:?[|‖]+:?|\/+|[()%]/g;
const MISTYPED_CHORD = /^(?:[A-Z]\S{0,8}[\d#?]\S{0,6}|H[m7]?|[A-G]b?m?\/\S{1,3}|\?+)$/;

function longestChord(word: string, from: number, parse: ChordParser) {
  for (let end = Math.min(word.length, from + MAX_CHORD_LENGTH); end > from; end--) {
    const next = word.charAt(end);
    if (next && !SEPARATOR.test(next) && !/^x\d$/i.test(word.slice(end))) continue;
    // Inside a run a dash joins two chords; only at its end can it mean minor.
    if (next && next !== ')' && /[-–]/.test(word[end - 1])) continue;
    const text = word.slice(from, end);
    const chord = parse(text);
    if (chord) return { text, chord };
  }
  return null;
}

/** Splits "G-D-Em", "(Em7", "|:C" or "G/D/Em/C". Null when a part is neither chord nor sign. */
function splitRun(word: string, column: number, parse: ChordParser): Token[] | null {
  const parts = word.split('/').filter(Boolean);
  const slashesSeparate = parts.length > 2 && parts.every(parse);
  const parsePart: ChordParser = slashesSeparate
    ? (text) => (text.includes('/') ? null : parse(text))
    : parse;

  const tokens: Token[] = [];
  for (let at = 0; at < word.length;) {
    if (KNOWN_MARK.test(word.slice(at))) {
      return [...tokens, { column: column + at, text: word.slice(at), chord: null }];
    }
    const start = at;
    while (at < word.length && SEPARATOR.test(word[at])) at++;
    if (at > start) {
      for (const sign of word.slice(start, at).matchAll(KEPT_SIGNS)) {
        tokens.push({ column: column + start + sign.index, text: sign[0], chord: null });
      }
      continue;
    }
    const found = longestChord(word, at, parsePart);
    if (!found) return null;
    // A chord in parentheses stands where the parenthesis does.
    tokens.push({ column: column + (word[at - 1] === '(' ? at - 1 : at), ...found });
    at += found.text.length;
  }
  return tokens;
}

function readPiece(text: string, column: number, parse: ChordParser): Token[] | null {
  const chord = parse(text);
  if (chord || KNOWN_MARK.test(text)) return [{ column, text, chord }];
  if (/^\([^()]*\)$/.test(text) && text.includes(' ')) {
    const inner = scanChordLine(text.slice(1, -1), parse);
    if (!inner) return [{ column, text, chord: null }];
    return [
      { column, text: '(', chord: null },
      ...inner.map((token) => ({ ...token, column: column + 1 + token.column })),
      { column: column + text.length - 1, text: ')', chord: null },
    ];
  }
  const run = SEPARATOR.test(text) || /x\d$/i.test(text) ? splitRun(text, column, parse) : null;
  return run ?? (/^\(.+\)$/.test(text) ? [{ column, text, chord: null }] : null);
}

const ALSO_A_WORD = /^(?:[ae]|em|ao|d[oó]m?|r[eé]|[ms]im?|[fl][aá]|sol)-?$/i;

/** Whether some chord could not be a Spanish or Portuguese word, as "Mi", "La" and "Em" could. */
export const hasPlainChord = (tokens: Token[]) =>
  tokens.some(({ chord, text }) => chord && !ALSO_A_WORD.test(text));

/** Whether the line is spread out to stand over syllables. */
export const isSpread = (line: string) => /\S {2,}\S/.test(line);

const LOOSE_SUFFIX = /^(?:[#b]?m7?|[#b]7?|7|maj7|sus[24]?|add9|dim|menor|mayor)$/;

/** "FA# m" and "Si b": the chord that a piece completes, when one space parts it from its root. */
function completed(last: Token | undefined, text: string, column: number, parse: ChordParser) {
  if (!last?.chord || last.column + last.text.length + 1 !== column) return null;
  if (!LOOSE_SUFFIX.test(text) || (parse(text) && !isSolfege(last.chord.style))) return null;
  const chord = parse(last.text + text);
  return chord && { column: last.column, text: chord.text, chord };
}

/** The chords and marks of a line that may be a chord line; null for one that cannot be. */
export function scanChordLine(typed: string, parse: ChordParser): Token[] | null {
  // In "G- D- Em- C" the dashes join; a minor sign would not follow every chord, or an m.
  const line = /m- |\S- \S+- \S+- /.test(typed) ? typed.replace(/-(?= |$)/g, ' ') : typed;
  const tokens: Token[] = [];
  let chords = 0;
  let words = 0;
  let column = 0;
  for (const text of line.match(PIECES) ?? []) {
    column = line.indexOf(text, column);
    const whole = completed(tokens[tokens.length - 1], text, column, parse);
    if (whole) tokens[tokens.length - 1] = whole;
    const read = whole ? [] : readPiece(text, column, parse);
    if (!read && !MISTYPED_CHORD.test(text) && ++words > chords + 1) return null;
    for (const token of read ?? [{ column, text, chord: null }]) {
      tokens.push(token);
      if (token.chord) chords++;
    }
    column += text.length;
  }
  if (chords === 0) return null;
  if (words === 0) return tokens;
  const evidence = Number(hasPlainChord(tokens)) + Number(isSpread(line));
  return words * 2 <= chords * evidence ? tokens : null;
}
