import type { Section, SectionKind } from './model';
import type { Language } from '../contracts/common';
import { memoize } from '../music/memo';
import { foldText } from '../text/fold';

const NAMES: [SectionKind, string][] = [
  ['prechorus', 'pre ?(?:coro|refrao|estribillo|estribilho|chorus)|ante ?coro|pre'],
  ['chorus', 'coros?|refrao|refran|ref|estribillo|estribilho|estrib|chorus|refrain'],
  ['intro', 'intro|introd|introduccion|introducao|introduction|intr?|preludio|entrada|inicio'],
  ['verse', 'versos?|verse|estrofas?|estrofes?|estr|parte|part|stanza'],
  ['bridge', 'puente|ponte|bridge'],
  [
    'interlude',
    'interludio|interlude|inter|intermedio|instrumental|instr|solo|riff|punteo|requinto|arpegio|' +
      'dedilhado|passagem|pasaje|transicion|transicao|turnaround|vuelta|break|tab|tablatura|base',
  ],
  ['ending', 'final|fin|fim|finalizacao|outro|ending|end|coda|cierre|salida|saida|encerramento'],
  [
    'part',
    'tag|vamp|post? ?(?:coro|refrao|estribillo|chorus)|espontaneo|ministracion|ministracao|' +
      'modulacion|modulacao|rap|recitado|antifona|mid section|breakdown|misc',
  ],
];

const ORDINAL =
  '(?:primei?r[ao]?|segund[ao]|tercei?r[ao]?|[cq]uart[ao]|quint[ao]|sext[ao]|ultim[ao]|' +
  '\\d{1,2} ?(?:a|o|e?r[ao]?|d[ao]|t[ao])?)';
const QUALIFIER =
  '(?:\\d{1,2}[a-d]?|[ye] \\d|[ivx]{1,4}|[a-d]|uno|dos|tres|um|dois|final|inicial|instrumental|musical|' +
  'intro|solo|coro|refrao|suave|variacao|variacion|(?:de )?(?:guitarra|violao|piano|teclado|bajo|baixo))';

const PATTERNS = NAMES.map(([kind, names]) => ({
  kind,
  whole: new RegExp(`^(?:${ORDINAL} )?(?:${names})(?:\\d{1,2})?(?: ${QUALIFIER}){0,2}$`),
  start: new RegExp(`^(?:${ORDINAL} )?(?:${names})(?![a-z])`),
}));

/** The abbreviations of OpenSong and OpenLyrics. */
const CODES: Record<string, SectionKind> = {
  v: 'verse',
  c: 'chorus',
  p: 'prechorus',
  b: 'bridge',
  i: 'intro',
  e: 'ending',
};

/** The kind of a text that is a section's name and nothing else: "Coro 2", "1ª Parte". */
export const exactSectionKind = memoize<SectionKind>((text) => {
  const folded = foldText(text);
  return PATTERNS.find(({ whole }) => whole.test(folded))?.kind ?? null;
});

/** The kind of a text known to be a label: "Tab - Intro", "V1", "2". Null for an unknown name. */
export const sectionKind = memoize<SectionKind>((label) => {
  const folded = foldText(label);
  if (/^(?:\d+|ii+|iv|vi+)$/.test(folded)) return 'verse';
  if (/^[vcpbie](?:\d+[a-z]?)?$/.test(folded)) return CODES[folded[0]];
  return PATTERNS.find(({ start }) => start.test(folded))?.kind ?? null;
});

const FIRST_WORD = new RegExp(`^(?:${ORDINAL}|ante|post?|mid)$`);

/** A quick test of a line's first word, which rules out nearly every lyric. */
export const mayOpenSectionName = memoize<true>(
  (word) => sectionKind(word) !== null || FIRST_WORD.test(foldText(word)) || null,
);

export const isSung = (kind: SectionKind) =>
  kind !== 'intro' && kind !== 'interlude' && kind !== 'ending';

/** What a section without a label is called. */
export const DEFAULT_LABELS: Record<Language, Record<SectionKind, string>> = {
  es: {
    intro: 'Intro',
    verse: 'Estrofa',
    prechorus: 'Precoro',
    chorus: 'Coro',
    bridge: 'Puente',
    interlude: 'Interludio',
    ending: 'Final',
    part: 'Sección',
  },
  pt: {
    intro: 'Intro',
    verse: 'Estrofe',
    prechorus: 'Pré-refrão',
    chorus: 'Refrão',
    bridge: 'Ponte',
    interlude: 'Interlúdio',
    ending: 'Final',
    part: 'Seção',
  },
};

/** A name for each section: its label, with "", "2" and "V2" spelled out as "Estrofa 2". */
export function sectionTitles(sections: Section[], language: Language): string[] {
  let verses = 0;
  return sections.map(({ kind, label }) => {
    if (kind === 'verse') verses++;
    const code = /^[vcpbie]?(\d+[a-z]?)?$/i.exec(label);
    if (!code || (label && kind === 'part')) return label;
    const number = code[1] ?? (kind === 'verse' ? verses : '');
    return `${DEFAULT_LABELS[language][kind]} ${number}`.trim();
  });
}
