import { z } from 'zod';

import { idParamsSchema } from './common';
import { endpoint } from './endpoint';

export const mediaKindSchema = z.enum(['image', 'video', 'audio']);
export type MediaKind = z.infer<typeof mediaKindSchema>;

export const mediaSchema = z.object({
  id: z.uuid(),
  /** Relative to the server. Reading it takes a session. */
  url: z.string(),
  kind: mediaKindSchema,
  width: z.int().nullable(),
  height: z.int().nullable(),
  seconds: z.number().nullable(),
});
export type Media = z.infer<typeof mediaSchema>;

export const mediaUrlOf = (id: string) => `/media/${id}`;

export const mediaCalls = {
  upload: endpoint({
    method: 'POST',
    path: '/media',
    summary: 'Upload an image or a video, as the one file of a multipart form',
    response: mediaSchema,
  }),
  link: endpoint({
    method: 'GET',
    path: '/media/:id/link',
    summary: 'Get a short-lived address of a file, for a player that cannot send the session',
    params: idParamsSchema,
    response: z.object({ url: z.string() }),
  }),
};
