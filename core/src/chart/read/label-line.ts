import { hasPlainChord, REPEAT, scanChordLine } from './chord-line';
import { undecorated } from './clean';
import { type ChordParser, parseChord } from '../../music/chord';
import type { SectionKind } from '../model';
import { exactSectionKind, isSung, mayOpenSectionName, sectionKind } from '../section-names';

/** "Intro (x2): G D" is the label "Intro", the remark "(x2)" and the rest "G D". */
export type LabelLine = { label: string; section: SectionKind; remark: string; rest: string };

const MAX_LABEL_LENGTH = 48;
const MAX_LABEL_WORDS = 4;
const WORDS = /[\dA-Za-zÀ-ÿªº°]+/g;
const FIRST_WORD = new RegExp(WORDS.source);
/** "C O R O" */
const SPACED_OUT = /^(?:[A-ZÀ-Ý] ){3,}[A-Z]:?$/;
const ONLY_REPEAT = new RegExp(`^[([]?(?:${REPEAT})[)\\]]?$`, 'i');
/** Only after a name, since "Tres veces" and "Solo dos veces" may be sung. */
const TIMES_IN_WORDS = '(?<!^solo) (?:dos|duas|tr[eê]s|[cq]uatro) ve[cz]es';
const REMARK = new RegExp(
  ` ?(\\([^()]+\\)|\\[(?:${REPEAT})\\]| (?:${REPEAT})|${TIMES_IN_WORDS}|(?<!^pr[eé]) [-–] .+)$`,
  'i',
);

export const isRepeatSign = (text: string) => ONLY_REPEAT.test(text);

/** "[Primeira Parte]", and any other name alone in brackets. */
function bracketed(line: string): LabelLine | null {
  const match = /^\[([^[\]*][^[\]]{0,60})\]:?(.*)$/.exec(line);
  const label = match?.[1].trim().replace(/:$/, '');
  if (!match || !label || parseChord(label) || isRepeatSign(label)) return null;
  const section = sectionKind(label);
  if (!section && (scanChordLine(label, parseChord) || /^n\.?c\.?$/i.test(label))) return null;

  const rest = match[2].trim();
  if (rest === '' || isRepeatSign(rest)) {
    return { label, section: section ?? 'part', remark: rest, rest: '' };
  }
  const isName = section ? /[a-z]{3}/i.test(label) : scanChordLine(rest, parseChord) !== null;
  return isName ? { label, section: section ?? 'part', remark: '', rest } : null;
}

function bareName(text: string): string {
  const inner = undecorated(text).replace(/^[({["](.*)[)}\]"]$|^\/+|\/+$/g, '$1');
  return undecorated(inner).replace(/\.+$/, '');
}

/** "CORO", "(Coro)", "-- Verso 2 (suave) --", or the same before a colon. */
function named(head: string, rest: string, parse: ChordParser): LabelLine | null {
  const text = undecorated(head);
  if (text.length > MAX_LABEL_LENGTH) return null;
  const remark = REMARK.exec(text);
  const isRemark = remark && remark.index > 0 && !scanChordLine(remark[1], parse);
  const label = bareName(isRemark ? text.slice(0, remark.index) : text);
  const section = exactSectionKind(label);
  if (!section) return label === text || isRemark ? null : named(label, rest, parse);
  // "Parte A" is a name, but "Final A" ends on a chord.
  if (!rest && !isSung(section) && /[ ([][A-G][^a-z]*$/.test(label)) {
    if (scanChordLine(label.slice(label.lastIndexOf(' ')).replace(/[[\]]/g, ''), parse))
      return null;
  }
  return { label, section, remark: isRemark ? undecorated(remark[1]) : '', rest };
}

/** "INTRO G D Em": a name that runs into its chords. */
function beforeChords(line: string, parse: ChordParser): LabelLine | null {
  const words = [...line.slice(0, MAX_LABEL_LENGTH).matchAll(WORDS)].slice(0, MAX_LABEL_WORDS);
  for (const word of words.reverse()) {
    const end = word.index + word[0].length;
    const label = undecorated(line.slice(0, end)).replace(/^\(/, '');
    const section = parse(word[0]) ? null : exactSectionKind(label);
    const rest = line.slice(end).replace(/^[\s.)=>–—-]+/, '');
    const tokens = section && scanChordLine(rest.replace(/\[|\](?![A-Za-zÀ-ÿ])/g, ' '), parse);
    // "Solo a mi" and "Parte em mim" are sung.
    const isSungOn =
      /^(?:solo|parte|fin|fim|base)$/i.test(label) && /^(?:a|e|em|mi|la|si)\b/.test(rest);
    if (section && tokens && !isSungOn) return { label, section, remark: '', rest };
  }
  return null;
}

/** "Vuelta: G D" and "Intro y puente:", which only a colon and what is around it make labels. */
function freelyNamed(line: string, parse: ChordParser): LabelLine | null {
  const match = line.includes(':') && /^([^\s:|]+(?: [^\s:|]+){0,3}) ?: *(.*)$/.exec(line);
  if (!match || scanChordLine(match[1], parse)) return null;
  const [, label, rest] = match;
  const section = sectionKind(label);
  if (!rest) {
    const isName = section && !/^(?:solo|parte|fi[nm]|final) /i.test(label);
    return isName ? { label, section, remark: '', rest } : null;
  }
  const tokens = scanChordLine(rest, parse) ?? [];
  if (tokens.length > 0 && /^(?:termina|acaba|finaliza)/i.test(label)) {
    return { label, section: 'ending', remark: '', rest };
  }
  const isPlayed = hasPlainChord(tokens) && tokens.filter(({ chord }) => chord).length > 1;
  return isPlayed ? { label, section: section ?? 'interlude', remark: '', rest } : null;
}

/** Reads a trimmed line that opens a section. */
export function readLabelLine(line: string, parse: ChordParser): LabelLine | null {
  const text = line.replace(/^\(([^():]+:.*)\)$|^\[((?:int|solo|final)\S*: [^[\]]+)\]$/i, '$1$2');
  if (text[0] === '[') return bracketed(line);
  if (SPACED_OUT.test(text)) return named(text.replace(/[ :]/g, ''), '', parse);
  if (!mayOpenSectionName(FIRST_WORD.exec(line)?.[0] ?? '')) return freelyNamed(text, parse);

  const number = /^\(?(\d{1,2}|[IVX]{1,4})[.):ºª°-]{0,2}$/.exec(line)?.[1];
  if (number) return parse(line) ? null : { label: number, section: 'verse', remark: '', rest: '' };

  const code = /^(?:V\d:?|[PB]\d?:|C\d?:)$/.test(line) ? line.replace(':', '') : '';
  if (code) return { label: code, section: sectionKind(code) ?? 'part', remark: '', rest: '' };

  const colon = text.indexOf(':');
  const whole =
    colon < 0
      ? named(text, '', parse)
      : named(text.slice(0, colon), text.slice(colon + 1).replace(/^[\s*_]+/, ''), parse);
  return whole ?? freelyNamed(text, parse) ?? beforeChords(text, parse);
}
