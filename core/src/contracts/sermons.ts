import { z } from 'zod';

import { versionIdSchema } from './bible';
import { languageSchema, userText } from './common';
import { endpoint } from './endpoint';
import { MAX_BIBLE_QUERY_LENGTH } from '../rules/bible';
import { MAX_OUTLINE_POINTS, MAX_OUTLINE_TITLE_LENGTH, MAX_POINT_LENGTH } from '../rules/sermons';
import { syncEntity } from '../sync/entity';

const sermonOutlineSchema = z.object({
  id: z.uuid(),
  title: userText(MAX_OUTLINE_TITLE_LENGTH),
  /** A reference as the preacher typed it. */
  passage: userText(MAX_BIBLE_QUERY_LENGTH),
  points: z.array(userText(MAX_POINT_LENGTH)).max(MAX_OUTLINE_POINTS),
  updatedAt: z.iso.datetime(),
});
export type SermonOutline = z.infer<typeof sermonOutlineSchema>;
export type OutlineText = Pick<SermonOutline, 'title' | 'passage' | 'points'>;

export const outlineEntity = syncEntity({ name: 'sermonOutline', schema: sermonOutlineSchema });

const outlineDraftSchema = sermonOutlineSchema.pick({ title: true, points: true }).extend({
  /** How many of the model's references do not exist, and were taken out. */
  droppedReferences: z.int(),
  /** A stand-in made it, and no model. */
  sample: z.boolean(),
});
export type OutlineDraft = z.infer<typeof outlineDraftSchema>;

export const draftOutlineCall = endpoint({
  method: 'POST',
  path: '/ai/outline',
  summary: "Draft a sermon outline from a passage's text",
  body: sermonOutlineSchema
    .pick({ title: true, passage: true })
    .partial({ title: true })
    .extend({ version: versionIdSchema.optional(), language: languageSchema.optional() }),
  response: outlineDraftSchema,
});
