import { z } from 'zod';

import { pageOf, userText } from './common';
import { endpoint } from './endpoint';
import { BOOK_IDS } from '../bible/books';
import { MAX_BIBLE_QUERY_LENGTH, MAX_CHAPTER } from '../rules/bible';

export const bookIdSchema = z.enum(BOOK_IDS);
export const versionIdSchema = z.string().regex(/^[a-z0-9][a-z0-9-]{0,31}$/);

export const bibleVersionSchema = z.object({
  id: versionIdSchema,
  /** The short name that stands beside the text. */
  label: userText(16).min(1),
  name: userText(120).min(1),
  /** A BCP 47 tag. */
  language: z.string().regex(/^[a-z]{2,3}(-[A-Za-z0-9]{2,8})*$/),
  credit: userText(1000),
  /** Changes when the text does. */
  revision: z.string(),
});
export type BibleVersion = z.infer<typeof bibleVersionSchema>;

const versePlaceSchema = z.object({ chapter: z.int(), verse: z.int() });

/** A verse's words, the verse of the same book that holds them, or "" if the version has none. */
const verseSchema = z.union([z.string(), versePlaceSchema]);
export type Verse = z.infer<typeof verseSchema>;

/** `verses[0]` is verse 1. A chapter that the version lacks has no verses. */
const chapterSchema = z.object({
  title: z.string().optional(),
  verses: z.array(verseSchema),
});
export type Chapter = z.infer<typeof chapterSchema>;

const bookTextSchema = z.object({ chapters: z.array(chapterSchema) });

/** A whole version, as it is stored. */
export const bibleTextSchema = z.object({
  format: z.literal(1),
  books: z.partialRecord(bookIdSchema, z.array(chapterSchema)),
});
export type BibleText = z.infer<typeof bibleTextSchema>;

const verseHitSchema = versePlaceSchema.extend({ book: bookIdSchema, text: z.string() });
export type VerseHit = z.infer<typeof verseHitSchema>;

const versionParams = z.object({ version: versionIdSchema });
const bookParams = versionParams.extend({ book: bookIdSchema });

export const bibleCalls = {
  versions: endpoint({
    method: 'GET',
    path: '/bible',
    summary: 'List the Bible versions',
    access: 'public',
    response: z.object({ versions: z.array(bibleVersionSchema) }),
  }),
  search: endpoint({
    method: 'GET',
    path: '/bible/:version/search',
    summary: 'Find the verses that hold some words, ignoring accents',
    access: 'public',
    params: versionParams,
    query: z.object({
      q: userText(MAX_BIBLE_QUERY_LENGTH),
      testament: z.enum(['old', 'new']).optional(),
      cursor: z
        .string()
        .regex(/^\d{1,6}$/)
        .optional(),
    }),
    response: pageOf(verseHitSchema).extend({
      total: z.int(),
      /** No verse holds every word, and these hold most of them. */
      approximate: z.boolean(),
    }),
  }),
  book: endpoint({
    method: 'GET',
    path: '/bible/:version/:book',
    summary: 'Read a whole book, to keep it on a device',
    access: 'public',
    params: bookParams,
    response: bookTextSchema,
  }),
  chapter: endpoint({
    method: 'GET',
    path: '/bible/:version/:book/:chapter',
    summary: 'Read one chapter',
    access: 'public',
    params: bookParams.extend({
      chapter: z.coerce.number<number>().int().min(1).max(MAX_CHAPTER),
    }),
    response: chapterSchema,
  }),
};
