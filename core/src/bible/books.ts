import type { Language } from '../contracts/common';
import { foldText } from '../text/fold';

/** The 66 books in order. `id` is the OSIS name. */
export const BOOKS = [
  { id: 'Gen', usfm: 'GEN', chapters: 50, es: 'Génesis', pt: 'Gênesis' },
  { id: 'Exod', usfm: 'EXO', chapters: 40, es: 'Éxodo', pt: 'Êxodo' },
  { id: 'Lev', usfm: 'LEV', chapters: 27, es: 'Levítico', pt: 'Levítico' },
  { id: 'Num', usfm: 'NUM', chapters: 36, es: 'Números', pt: 'Números' },
  { id: 'Deut', usfm: 'DEU', chapters: 34, es: 'Deuteronomio', pt: 'Deuteronômio' },
  { id: 'Josh', usfm: 'JOS', chapters: 24, es: 'Josué', pt: 'Josué' },
  { id: 'Judg', usfm: 'JDG', chapters: 21, es: 'Jueces', pt: 'Juízes' },
  { id: 'Ruth', usfm: 'RUT', chapters: 4, es: 'Rut', pt: 'Rute' },
  { id: '1Sam', usfm: '1SA', chapters: 31, es: '1 Samuel', pt: '1 Samuel' },
  { id: '2Sam', usfm: '2SA', chapters: 24, es: '2 Samuel', pt: '2 Samuel' },
  { id: '1Kgs', usfm: '1KI', chapters: 22, es: '1 Reyes', pt: '1 Reis' },
  { id: '2Kgs', usfm: '2KI', chapters: 25, es: '2 Reyes', pt: '2 Reis' },
  { id: '1Chr', usfm: '1CH', chapters: 29, es: '1 Crónicas', pt: '1 Crônicas' },
  { id: '2Chr', usfm: '2CH', chapters: 36, es: '2 Crónicas', pt: '2 Crônicas' },
  { id: 'Ezra', usfm: 'EZR', chapters: 10, es: 'Esdras', pt: 'Esdras' },
  { id: 'Neh', usfm: 'NEH', chapters: 13, es: 'Nehemías', pt: 'Neemias' },
  { id: 'Esth', usfm: 'EST', chapters: 10, es: 'Ester', pt: 'Ester' },
  { id: 'Job', usfm: 'JOB', chapters: 42, es: 'Job', pt: 'Jó' },
  { id: 'Ps', usfm: 'PSA', chapters: 150, es: 'Salmos', pt: 'Salmos' },
  { id: 'Prov', usfm: 'PRO', chapters: 31, es: 'Proverbios', pt: 'Provérbios' },
  { id: 'Eccl', usfm: 'ECC', chapters: 12, es: 'Eclesiastés', pt: 'Eclesiastes' },
  { id: 'Song', usfm: 'SNG', chapters: 8, es: 'Cantares', pt: 'Cânticos' },
  { id: 'Isa', usfm: 'ISA', chapters: 66, es: 'Isaías', pt: 'Isaías' },
  { id: 'Jer', usfm: 'JER', chapters: 52, es: 'Jeremías', pt: 'Jeremias' },
  { id: 'Lam', usfm: 'LAM', chapters: 5, es: 'Lamentaciones', pt: 'Lamentações' },
  { id: 'Ezek', usfm: 'EZK', chapters: 48, es: 'Ezequiel', pt: 'Ezequiel' },
  { id: 'Dan', usfm: 'DAN', chapters: 12, es: 'Daniel', pt: 'Daniel' },
  { id: 'Hos', usfm: 'HOS', chapters: 14, es: 'Oseas', pt: 'Oseias' },
  { id: 'Joel', usfm: 'JOL', chapters: 3, es: 'Joel', pt: 'Joel' },
  { id: 'Amos', usfm: 'AMO', chapters: 9, es: 'Amós', pt: 'Amós' },
  { id: 'Obad', usfm: 'OBA', chapters: 1, es: 'Abdías', pt: 'Obadias' },
  { id: 'Jonah', usfm: 'JON', chapters: 4, es: 'Jonás', pt: 'Jonas' },
  { id: 'Mic', usfm: 'MIC', chapters: 7, es: 'Miqueas', pt: 'Miqueias' },
  { id: 'Nah', usfm: 'NAM', chapters: 3, es: 'Nahúm', pt: 'Naum' },
  { id: 'Hab', usfm: 'HAB', chapters: 3, es: 'Habacuc', pt: 'Habacuque' },
  { id: 'Zeph', usfm: 'ZEP', chapters: 3, es: 'Sofonías', pt: 'Sofonias' },
  { id: 'Hag', usfm: 'HAG', chapters: 2, es: 'Hageo', pt: 'Ageu' },
  { id: 'Zech', usfm: 'ZEC', chapters: 14, es: 'Zacarías', pt: 'Zacarias' },
  { id: 'Mal', usfm: 'MAL', chapters: 4, es: 'Malaquías', pt: 'Malaquias' },
  { id: 'Matt', usfm: 'MAT', chapters: 28, es: 'Mateo', pt: 'Mateus' },
  { id: 'Mark', usfm: 'MRK', chapters: 16, es: 'Marcos', pt: 'Marcos' },
  { id: 'Luke', usfm: 'LUK', chapters: 24, es: 'Lucas', pt: 'Lucas' },
  { id: 'John', usfm: 'JHN', chapters: 21, es: 'Juan', pt: 'João' },
  { id: 'Acts', usfm: 'ACT', chapters: 28, es: 'Hechos', pt: 'Atos' },
  { id: 'Rom', usfm: 'ROM', chapters: 16, es: 'Romanos', pt: 'Romanos' },
  { id: '1Cor', usfm: '1CO', chapters: 16, es: '1 Corintios', pt: '1 Coríntios' },
  { id: '2Cor', usfm: '2CO', chapters: 13, es: '2 Corintios', pt: '2 Coríntios' },
  { id: 'Gal', usfm: 'GAL', chapters: 6, es: 'Gálatas', pt: 'Gálatas' },
  { id: 'Eph', usfm: 'EPH', chapters: 6, es: 'Efesios', pt: 'Efésios' },
  { id: 'Phil', usfm: 'PHP', chapters: 4, es: 'Filipenses', pt: 'Filipenses' },
  { id: 'Col', usfm: 'COL', chapters: 4, es: 'Colosenses', pt: 'Colossenses' },
  { id: '1Thess', usfm: '1TH', chapters: 5, es: '1 Tesalonicenses', pt: '1 Tessalonicenses' },
  { id: '2Thess', usfm: '2TH', chapters: 3, es: '2 Tesalonicenses', pt: '2 Tessalonicenses' },
  { id: '1Tim', usfm: '1TI', chapters: 6, es: '1 Timoteo', pt: '1 Timóteo' },
  { id: '2Tim', usfm: '2TI', chapters: 4, es: '2 Timoteo', pt: '2 Timóteo' },
  { id: 'Titus', usfm: 'TIT', chapters: 3, es: 'Tito', pt: 'Tito' },
  { id: 'Phlm', usfm: 'PHM', chapters: 1, es: 'Filemón', pt: 'Filemom' },
  { id: 'Heb', usfm: 'HEB', chapters: 13, es: 'Hebreos', pt: 'Hebreus' },
  { id: 'Jas', usfm: 'JAS', chapters: 5, es: 'Santiago', pt: 'Tiago' },
  { id: '1Pet', usfm: '1PE', chapters: 5, es: '1 Pedro', pt: '1 Pedro' },
  { id: '2Pet', usfm: '2PE', chapters: 3, es: '2 Pedro', pt: '2 Pedro' },
  { id: '1John', usfm: '1JN', chapters: 5, es: '1 Juan', pt: '1 João' },
  { id: '2John', usfm: '2JN', chapters: 1, es: '2 Juan', pt: '2 João' },
  { id: '3John', usfm: '3JN', chapters: 1, es: '3 Juan', pt: '3 João' },
  { id: 'Jude', usfm: 'JUD', chapters: 1, es: 'Judas', pt: 'Judas' },
  { id: 'Rev', usfm: 'REV', chapters: 22, es: 'Apocalipsis', pt: 'Apocalipse' },
] as const;

export type Book = (typeof BOOKS)[number];
export type BookId = Book['id'];

export const BOOK_IDS = BOOKS.map((book) => book.id);

const MATTHEW = BOOK_IDS.indexOf('Matt');
export const TESTAMENTS = { old: BOOKS.slice(0, MATTHEW), new: BOOKS.slice(MATTHEW) };
export type Testament = keyof typeof TESTAMENTS;

export const isBookId = (id: string): id is BookId => (BOOK_IDS as string[]).includes(id);
export const bookOf = (id: BookId): Book => BOOKS[BOOK_IDS.indexOf(id)];
export const testamentOf = (id: BookId): Testament =>
  BOOK_IDS.indexOf(id) < MATTHEW ? 'old' : 'new';

/** The books whose name, with or without its number, begins with `text`. */
export function booksStartingWith(text: string, language: Language): Book[] {
  const start = foldText(text);
  if (!start) return [];
  return BOOKS.filter((book) => ` ${foldText(book[language])}`.includes(` ${start}`));
}
