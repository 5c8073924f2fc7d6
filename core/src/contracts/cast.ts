import { z } from 'zod';

import { okSchema, userText } from './common';
import { endpoint } from './endpoint';
import { serverEvent } from './socket';
import { CAST_THEME_IDS } from '../cast/themes';
import { MAX_CAPTION_LENGTH, MAX_SLIDE_LENGTH, MAX_SLIDES } from '../rules/cast';

const slideSchema = z.object({
  text: userText(MAX_SLIDE_LENGTH),
  /** Stands under the text: a reference with its version, or a song's title. */
  caption: userText(MAX_CAPTION_LENGTH),
});
export type Slide = z.infer<typeof slideSchema>;

export const deckSchema = z.object({
  kind: z.enum(['song', 'passage', 'sermon']),
  title: userText(MAX_CAPTION_LENGTH),
  slides: z.array(slideSchema).min(1).max(MAX_SLIDES),
});
export type Deck = z.infer<typeof deckSchema>;

const controlsSchema = z.object({
  deck: deckSchema.nullable(),
  index: z.int().min(0).max(MAX_SLIDES),
  theme: z.enum(CAST_THEME_IDS),
  blackout: z.boolean(),
  setlistId: z.uuid().nullable(),
  /** The linked setlist's Stage chooses the slide. */
  following: z.boolean(),
});
export type CastChange = Partial<z.infer<typeof controlsSchema>>;

const castSessionSchema = controlsSchema.extend({
  code: z.string(),
  ownerId: z.uuid(),
  /** Grows with every change. */
  seq: z.int(),
  screenConnected: z.boolean(),
  /** What to type into the screen's browser. */
  screenUrl: z.string(),
});
export type CastSession = z.infer<typeof castSessionSchema>;

/** All that the church screen learns of a session. */
const wallViewSchema = slideSchema.extend({
  seq: z.int(),
  colors: z.object({ top: z.string(), bottom: z.string(), text: z.string(), caption: z.string() }),
  /** Lyrics, whose lines had better shrink than wrap. */
  keepLines: z.boolean(),
});
export type WallView = z.infer<typeof wallViewSchema>;

const codeSchema = z.object({
  code: userText(32).overwrite((code) => code.replace(/[\s-]/g, '').toUpperCase()),
});

export const castCalls = {
  list: endpoint({
    method: 'GET',
    path: '/cast/sessions',
    summary: "List the caller's session and those linked to their setlists",
    response: z.object({ sessions: z.array(castSessionSchema) }),
  }),
  start: endpoint({
    method: 'POST',
    path: '/cast/sessions',
    summary: 'Start a session, or return the one that the caller has',
    response: castSessionSchema,
  }),
  change: endpoint({
    method: 'PATCH',
    path: '/cast/sessions/:code',
    summary: 'Push slides, move through them, black out, change the theme or link a setlist',
    params: codeSchema,
    body: controlsSchema.partial(),
    response: castSessionSchema,
  }),
  end: endpoint({
    method: 'DELETE',
    path: '/cast/sessions/:code',
    summary: "End one's own session",
    params: codeSchema,
    response: okSchema,
  }),
  join: endpoint({
    method: 'POST',
    path: '/cast/join',
    summary: "Trade a session's code for a token that can only watch",
    access: 'public',
    body: codeSchema,
    response: z.object({ token: z.string() }),
  }),
  watch: endpoint({
    method: 'POST',
    path: '/cast/watch',
    summary: 'Read what the screen shows, waiting for a change if it is still at `after`',
    access: 'public',
    body: z.object({ token: userText(64), after: z.int().optional() }),
    response: wallViewSchema,
  }),
};

export const castChangedEvent = serverEvent({
  name: 'cast:changed',
  summary: 'A session that the user may control has changed or ended',
  payload: castSessionSchema.pick({ code: true, seq: true }),
});
