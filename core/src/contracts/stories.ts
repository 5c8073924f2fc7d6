import { z } from 'zod';

import { idParamsSchema, okSchema } from './common';
import { endpoint } from './endpoint';
import { mediaKindSchema } from './media';
import { personSchema } from './person';

const storySchema = z.object({
  id: z.uuid(),
  authorId: z.uuid(),
  author: personSchema,
  mediaId: z.uuid(),
  mediaUrl: z.string(),
  mediaKind: mediaKindSchema,
  createdAt: z.iso.datetime(),
  expiresAt: z.iso.datetime(),
});
export type Story = z.infer<typeof storySchema>;

export const storyCalls = {
  list: endpoint({
    method: 'GET',
    path: '/stories',
    summary: "List the live stories of the people on the user's wall, newest first",
    response: z.object({ items: z.array(storySchema) }),
  }),
  create: endpoint({
    method: 'POST',
    path: '/stories',
    summary: 'Publish an upload as a story. Sending the same id again changes nothing',
    body: z.strictObject({ id: z.uuid(), mediaId: z.uuid() }),
    response: okSchema,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/stories/:id',
    summary: "Delete one of the user's stories",
    params: idParamsSchema,
    response: okSchema,
  }),
};
