import { z } from 'zod';

import { idParamsSchema, languageSchema, pageOf, userText } from './common';
import { endpoint } from './endpoint';
import { MAX_QUERY_LENGTH } from '../rules/songs';

export const songCategorySchema = z.enum(['hymn', 'current']);
export type SongCategory = z.infer<typeof songCategorySchema>;

export const songSchema = z.object({
  id: z.uuid(),
  title: z.string(),
  artist: z.string(),
  language: languageSchema,
  category: songCategorySchema,
  originalKey: z.string(),
  bpm: z.int(),
  chordPro: z.string(),
  themes: z.array(z.string()),
  /** Null for a song of the public catalog. */
  ownerId: z.uuid().nullable(),
  /** The church that the owner shares it with. */
  churchId: z.uuid().nullable(),
  updatedAt: z.iso.datetime(),
});
export type Song = z.infer<typeof songSchema>;

export const songHitSchema = songSchema
  .pick({ id: true, title: true, artist: true, originalKey: true, category: true, ownerId: true })
  .extend({ matchedLine: z.string().optional() });
export type SongHit = z.infer<typeof songHitSchema>;

export const searchModeSchema = z.enum(['title', 'artist', 'lyrics']);
export type SearchMode = z.infer<typeof searchModeSchema>;

const queryText = userText(MAX_QUERY_LENGTH);
const bpmBound = z.coerce.number<number>().int().min(0).max(1000);

/** The filters of advanced search, which only paid plans may use. */
export const advancedFiltersSchema = z
  .object({
    title: queryText,
    artist: queryText,
    lyrics: queryText,
    theme: queryText,
    key: userText(8),
    bpmMin: bpmBound,
    bpmMax: bpmBound,
  })
  .partial();
export type AdvancedFilters = z.infer<typeof advancedFiltersSchema>;

const cursor = z
  .string()
  .regex(/^\d{1,6}$/)
  .optional();

export const songQuerySchema = advancedFiltersSchema.extend({
  mode: searchModeSchema.default('title'),
  q: queryText.default(''),
  language: languageSchema.optional(),
  category: songCategorySchema.optional(),
  cursor,
});
export type SongQuery = z.infer<typeof songQuerySchema>;

export const shelfIdSchema = z.enum(['worship', 'communion', 'christmas', 'easter', 'children']);
export type ShelfId = z.infer<typeof shelfIdSchema>;

export const songCalls = {
  search: endpoint({
    method: 'GET',
    path: '/songs',
    summary: 'Search or browse the songs that the caller may see',
    access: 'public',
    query: songQuerySchema,
    response: pageOf(songHitSchema),
  }),
  shelf: endpoint({
    method: 'GET',
    path: '/shelves/:id',
    summary: 'List the catalog songs of a theme or season',
    access: 'public',
    params: z.object({ id: shelfIdSchema }),
    query: z.object({ language: languageSchema.optional(), cursor }),
    response: pageOf(songHitSchema),
  }),
  read: endpoint({
    method: 'GET',
    path: '/songs/:id',
    summary: 'Read one song with its chart',
    access: 'public',
    params: idParamsSchema,
    response: songSchema,
  }),
};
