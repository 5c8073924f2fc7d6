import { idParamsSchema } from '@salterio/core/contracts/common';
import { mediaCalls } from '@salterio/core/contracts/media';
import { and, eq, getTableColumns, isNull } from 'drizzle-orm';
import { basename, dirname } from 'node:path';
import { z } from 'zod';

import { linkTo, viewerOfLink } from './links';
import { media, type MediaRow } from './tables';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { notFound, signInRequired } from '../../refusal';
import type { Caller } from '../accounts/sessions';
import { users } from '../accounts/tables';

/** A file that the viewer may not see is a 404, like one that does not exist. */
async function visibleFile(context: Context, id: string, viewer: Caller): Promise<MediaRow> {
  const [file] = await context.db
    .select(getTableColumns(media))
    .from(media)
    .innerJoin(users, and(eq(users.id, media.ownerId), isNull(users.deletedAt)))
    .where(eq(media.id, id));
  if (!file) throw notFound();

  const holder = context.features
    .flatMap((feature) => feature.mediaHolders ?? [])
    .find(({ name }) => name === file.holder);
  const shown = holder ? await holder.shows(file, viewer, context) : file.ownerId === viewer.id;
  if (!shown) throw notFound();
  return file;
}

export function serveMedia({ fastify, handle }: Api, context: Context) {
  handle(mediaCalls.link, async ({ params, user }) => {
    const { id } = await visibleFile(context, params.id, user);
    return { url: linkTo(context, id, user) };
  });

  fastify.get<{ Params: { id: string }; Querystring: { pass: string } }>(
    '/media/:id',
    {
      // A link may stand in for the session, so the handler asks for one or the other.
      config: { access: 'public' },
      compress: false,
      schema: {
        summary: 'Read a file or a range of it, with a session or a link',
        params: idParamsSchema,
        querystring: z.object({ pass: z.string().default('') }),
      },
    },
    async ({ params, query, user }, reply) => {
      const viewer = user ?? (await viewerOfLink(context, params.id, query.pass));
      if (!viewer) throw signInRequired();
      const file = await visibleFile(context, params.id, viewer);
      const path = context.media.pathOf(file.id);
      return reply
        .type(file.contentType)
        .header('cache-control', 'private, no-cache')
        .sendFile(basename(path), dirname(path), { cacheControl: false, contentType: false });
    },
  );
}
