import { z } from 'zod';

import { idParamsSchema, okSchema, userText } from './common';
import { endpoint } from './endpoint';
import { ALL_KEYS } from '../harmonizer/tonality';
import { HARMONY_PARTS, HARMONY_VOICES } from '../harmonizer/voices';
import { keyName } from '../music/key';
import { MAX_CLIP_TITLE_LENGTH } from '../rules/harmonizer';

const clipFailureSchema = z.enum(['silent', 'noMelody', 'tooLong', 'notAudio', 'internal']);
export type ClipFailure = z.infer<typeof clipFailureSchema>;

const keySchema = z.enum(ALL_KEYS.map((key) => keyName(key)));
const titleSchema = userText(MAX_CLIP_TITLE_LENGTH);

const arrangementSchema = z.object({
  version: z.literal(1),
  key: z.string(),
  tuningCents: z.int(),
  seconds: z.number(),
  parts: z.array(
    z.object({
      part: z.enum(HARMONY_PARTS),
      mediaId: z.uuid(),
      notes: z.array(z.object({ midi: z.int(), startSeconds: z.number(), seconds: z.number() })),
    }),
  ),
});
export type Arrangement = z.infer<typeof arrangementSchema>;

const clipSummarySchema = z.object({
  id: z.uuid(),
  title: z.string(),
  status: z.enum(['queued', 'done', 'failed']),
  voices: z.array(z.enum(HARMONY_VOICES)),
  saved: z.boolean(),
  createdAt: z.iso.datetime(),
});
export type ClipSummary = z.infer<typeof clipSummarySchema>;

const harmonyClipSchema = clipSummarySchema.extend({
  ownerId: z.uuid(),
  /** Null once the clip has failed: a recording that gave nothing is not kept. */
  sourceUrl: z.string().nullable(),
  /** The mix of all parts. */
  resultUrl: z.string().nullable(),
  /** The share of the work done, from 0 to 1. */
  progress: z.number(),
  /** On a clip that is done, why its last change of key was not made. */
  failure: clipFailureSchema.nullable(),
  arrangement: arrangementSchema.nullable(),
});
export type HarmonyClip = z.infer<typeof harmonyClipSchema>;

const voiceListSchema = z
  .string()
  .default(HARMONY_VOICES.join())
  .transform((list) => list.split(','))
  .pipe(z.array(z.enum(HARMONY_VOICES)))
  .transform((chosen) => HARMONY_VOICES.filter((voice) => chosen.includes(voice)));

export const harmonizerCalls = {
  create: endpoint({
    method: 'POST',
    path: '/ai/harmonize',
    summary: 'Queue harmonies for a melody, sent as the one file of a multipart form',
    query: z.object({
      /** Chosen by the app, so that sending again after a lost answer costs nothing. */
      id: z.uuid().optional(),
      voices: voiceListSchema,
      key: keySchema.optional(),
      title: titleSchema.default(''),
    }),
    response: harmonyClipSchema,
  }),
  list: endpoint({
    method: 'GET',
    path: '/ai/harmonize',
    summary: "List the caller's clips, and the generations left this month (null for no limit)",
    response: z.object({ clips: z.array(clipSummarySchema), remaining: z.int().nullable() }),
  }),
  read: endpoint({
    method: 'GET',
    path: '/ai/harmonize/:id',
    summary: 'Read a clip with its progress and its parts',
    params: idParamsSchema,
    response: harmonyClipSchema,
  }),
  save: endpoint({
    method: 'POST',
    path: '/ai/harmonize/:id/save',
    summary: 'Keep a clip for good, under a title',
    params: idParamsSchema,
    body: z.object({ title: titleSchema }),
    response: harmonyClipSchema,
  }),
  correctKey: endpoint({
    method: 'POST',
    path: '/ai/harmonize/:id/key',
    summary: 'Make the voices again in another key, without using a generation',
    params: idParamsSchema,
    body: z.object({ key: keySchema }),
    response: harmonyClipSchema,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/ai/harmonize/:id',
    summary: 'Delete a clip and its audio',
    params: idParamsSchema,
    response: okSchema,
  }),
};
