import { undecorated } from './clean';
import { type Field, fieldNamed, leadingKey } from './fields';
import { parseKey } from '../../music/key';

export type StatedField = { field: Field; value: string };

const CAPO = '(?:capo(?:traste|dastro)?|cejill[ao])';
const FRET =
  '(?:\\d{1,2}\\S{0,3}|[ivx]{1,4}|(?:primei?r|segund|tercei?r|[cq]uart|quint|sext|s[eé]p?tim)[ao]?)';
const LINKS = '(?:(?:n[ao]|e[nm]|el|al?|on|traste|casa|fret) ){0,3}';

/** Fields that people state with no colon. */
const PHRASES: [Field, RegExp][] = [
  [
    'statedCapo',
    new RegExp(`^(?:(?:co[nm]|usar|poner) )?${CAPO}[. -]{0,3}(${LINKS}${FRET})(?:[ ,.].*)?$`, 'i'),
  ],
  ['statedCapo', new RegExp(`^(sin|sem|no) ${CAPO}$`, 'i')],
  ['key', /^(?:to(?:m|no|nalidade?)|key)(?: original)?(?: de| en| em| of| -)? (.+)$/i],
  ['key', /^nota: ?(.+)$/i],
  ['tempo', /^(?:(?:tempo|bpm) )(\d{2,3})(?: ?bpm)?$/i],
  ['tempo', /^(\d{2,3}) ?bpm$/i],
  ['time', /^(?:comp[aá]s(?:so)? (?:de )?)?(\d{1,2}\/[248])$/i],
  [
    'composer',
    /^(?:composição|composición|letra [ye] música) de (.+?)(?:\. ¿?Es[st]a informa.*)?$/i,
  ],
  ['author', /^(?:\[[^\]]*arrangement\]|words (?:and|&) music) by (.+)$/i],
  ['copyright', /^((?:©|copyright |\(c\) \d{4}).*|dom[ií]nio p[uú]blico)$/i],
  ['ccli', /^ccli (?:song )?#? ?(\d+)$/i],
];

const MAY_STATE = /[:=©\d]|cap|cejill|\bto[mn]|key|compos|letra|copyright|blico|[\]c] by /i;

/** Where another field starts on the same line: "Tono: G | Capo 2", "Tom: A (capo 2)". */
const NEXT_FIELD = new RegExp(
  `(?:[|·•,;(]|(?<!time|tempo|comp[aá]s|compasso) [-–—/] | {2}) ?(?=(?:co[nm] )?${CAPO}|to[mn]|key|tempo|andamento|bpm|comp[aá]s|time|autor|artista|ritmo|\\d{2,3} ?bpm|\\d{1,2}/[248])` +
    `|(?<!original|transposed) (?=(?:${CAPO}|tono|tom|key|tempo|bpm|comp[aá]s(?:so)?|ritmo) ?(?::|\\d))`,
  'i',
);

/** Planning Center's "Title [Bb, 76 bpm, 4/4]". */
const KEY_AND_TEMPO = / [[(]([A-G][#b]?m?, \d{2,3} ?bpm[^\])]*)[\])]$/i;

const DASHED_PAIR = /^(tempo|bpm|time|comp[aá]s(?:so)?) [-–] (\d.*)$/i;

function readField(text: string): StatedField | null {
  const pair = /^([^:=]{1,24})[:=](.*)$/.exec(text) ?? DASHED_PAIR.exec(text);
  const named = pair && pair[1].length > 1 && fieldNamed(pair[1]);
  if (pair && named) {
    const value = pair[2].replace(/^[\s*_]+/, '').trim();
    // "Tag:" with nothing after it opens a section.
    if (named === 'themes' && !value) return null;
    return named === 'key' && value && !leadingKey(value) ? null : { field: named, value };
  }
  for (const [field, phrase] of PHRASES) {
    const value = phrase.exec(text)?.[1];
    if (value && (field !== 'key' || parseKey(value.split('(')[0]))) return { field, value };
  }
  return null;
}

function trimPart(part: string): string {
  const text = undecorated(part.includes('(') ? part : part.replace(')', ''));
  // The dash of "Tono: LA-" is a minor sign.
  return /^to[mn]/i.test(text) && part.trimEnd().endsWith(`${text}-`) ? `${text}-` : text;
}

/**
 * The fields that a line states, and what else it says: "Santo (Tono: G)" leaves "Santo".
 * Null for a line that states none.
 */
export function readFieldLine(line: string): { fields: StatedField[]; others: string[] } | null {
  if (!MAY_STATE.test(line)) return null;
  const text = line
    .replace(KEY_AND_TEMPO, ' | Key: $1')
    .replace(/^[([](.*)[)\]]$/, '$1')
    .replace(/\b(?:co[nm]|usar) (?=cap|cej)/i, '');
  const fields: StatedField[] = [];
  const others: string[] = [];
  for (const part of text.split(NEXT_FIELD).map(trimPart)) {
    const field = readField(part);
    if (field) fields.push(field);
    else if (part) others.push(part);
  }
  return fields.length > 0 ? { fields, others } : null;
}
