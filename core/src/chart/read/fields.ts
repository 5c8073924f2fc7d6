import type { Draft } from './draft';
import { type Key, parseKey } from '../../music/key';
import { memoize } from '../../music/memo';
import { MAX_CAPO, MAX_TEMPO, MIN_TEMPO } from '../../rules/chart';
import { foldedWords, foldText } from '../../text/fold';
import type { CreditName } from '../model';

/** What each field is called in directives, XML elements and the headers of pasted charts. */
const NAMES = {
  title: 'title, t, titulo, cancion, cancao, canto, cantico, alabanza, louvor, nombre, nome, song',
  artist: 'artist, artista, interprete, cantante, cantor, cantora, band, banda, grupo, ministerio',
  author: 'author, autor, autora, autores, autoria, by, por, de',
  key: 'key, tono, tom, tonalidad, tonalidade, clave, tono original, tom original, original key',
  statedCapo: 'capo, capotraste, cejilla, cejillo, capodastro, traste, transporte',
  capo: 'x suggested capo',
  tempo: 'tempo, bpm, andamento, velocidad',
  time: 'time, time sig, timesignature, compas, compasso',
  language: 'language, lang, idioma',
  category: 'category, categoria',
  themes: 'tag, tags, theme, themes, topic, topics, keywords, temas',
  subtitle: 'subtitle, st, subtitulo',
  originalTitle: 'original title, originaltitle, titulo original, aka',
  lyricist: 'lyricist, words, letra',
  translator: 'translator, translation, traductor, traduccion, tradutor, traducao, trad',
  composer:
    'composer, music, compositor, compositores, composicion, composicao, composicao de, letra y musica, letra e musica',
  arranger: 'arranger, arreglo, arranjo',
  tune: 'tune, tonada, melodia',
  metre: 'metre, meter, metrica',
  album: 'album, disco, cd',
  year: 'year, ano, released',
  copyright: 'copyright, rights, derechos, direitos',
  ccli: 'ccli, cclino',
  source: 'source, fuente, fonte, book, himnario, hinario',
} satisfies Record<CreditName, string> & Record<string, string>;

export type Field = keyof typeof NAMES;

const FIELDS = new Map(
  Object.entries(NAMES).flatMap(([field, names]) =>
    names.split(', ').map((name) => [name, field as Field] as const),
  ),
);

export const fieldNamed = memoize<Field>((name) => FIELDS.get(foldText(name)) ?? null);

const ROMAN = ['i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix', 'x', 'xi'];
const ORDINALS = [/^primei?r/, /^segund/, /^tercei?r/, /^[cq]uart/, /^quint/, /^sext/, /^sep?tim/];

/** The fret in "2", "na 2ª casa", "3er traste", "III" or "segundo traste"; 0 for "sin capo". */
function parseFret(text: string): number {
  for (const word of foldedWords(text)) {
    const fret =
      parseInt(word, 10) ||
      ROMAN.indexOf(word) + 1 ||
      ORDINALS.findIndex((ordinal) => ordinal.test(word)) + 1;
    if (fret) return fret <= MAX_CAPO ? fret : 0;
  }
  return 0;
}

/** The key that a text starts with: "Sol mayor (G)", "[D]". */
export function leadingKey(text: string): Key | null {
  const words = text.split(/[\s()[\],.;/*_]+/, 5).filter(Boolean);
  for (let count = 3; count > 0; count--) {
    const key = parseKey(words.slice(0, count).join(' '));
    if (key) return key;
  }
  return null;
}

/** Cifra Club's "A (forma dos acordes no tom de G)", and its Spanish kin. */
const SHAPE_KEY =
  /\((?:com |con )?(?:formas?|posici\S+|acordes)\b[^()]{0,30} (?:de|e[nm]) ([^()]+)\)/i;

const joined = (known: string | undefined, value: string) => (known ? `${known}, ${value}` : value);

/** Stores one stated value. One that makes no sense for its field is ignored. */
export function setField(draft: Draft, field: Field, value: string): void {
  if (!value) return;
  switch (field) {
    case 'title':
      draft.title ||= value;
      break;
    case 'artist':
    case 'author':
      draft[field] = joined(draft[field], value);
      break;
    case 'key':
      draft.key ??= leadingKey(value);
      draft.shapeKey ??= leadingKey(SHAPE_KEY.exec(value)?.[1] ?? '');
      break;
    case 'capo':
    case 'statedCapo':
      draft[field] ||= parseFret(value);
      break;
    case 'tempo': {
      const tempo = Number(/\d+/.exec(value)?.[0]);
      if (tempo >= MIN_TEMPO && tempo <= MAX_TEMPO) draft.tempo ??= tempo;
      break;
    }
    case 'time':
      draft.time ||= /\b\d{1,2}\/\d{1,2}\b/.exec(value)?.[0] ?? '';
      break;
    case 'language':
      if (/^(?:es|spa)/i.test(value)) draft.language = 'es';
      if (/^(?:pt|por)/i.test(value)) draft.language = 'pt';
      break;
    case 'category':
      draft.category = /^(?:hymn|himno|hino)/i.test(value) ? 'hymn' : 'current';
      break;
    case 'themes':
      for (const theme of value.split(/[,;]/)) if (theme.trim()) draft.themes.push(theme.trim());
      break;
    default:
      draft.credits[field] = joined(draft.credits[field], value);
  }
}
