import { mediaUrlOf } from '@salterio/core/contracts/media';
import { MEDIA_LINK_MINUTES } from '@salterio/core/rules/media';
import { MINUTE_MS } from '@salterio/core/time';
import { eq, getTableColumns } from 'drizzle-orm';
import { timingSafeEqual } from 'node:crypto';

import type { Context } from '../../context';
import { keyedHash } from '../../secrets';
import type { Caller } from '../accounts/sessions';
import { sessions, users } from '../accounts/tables';

const PASS = /^([\da-f-]{36})\.(\d{1,15})\.([\w-]{43})$/;

const sign = ({ config }: Context, ...parts: (string | number)[]) =>
  keyedHash(config, ['media-link', ...parts].join());

/** An address that stands for the viewer's session, for this one file and for a short time. */
export function linkTo(context: Context, mediaId: string, { sessionId }: Caller): string {
  const expires = context.clock.now().getTime() + MEDIA_LINK_MINUTES * MINUTE_MS;
  const pass = [sessionId, expires, sign(context, mediaId, sessionId, expires)].join('.');
  return `${mediaUrlOf(mediaId)}?pass=${pass}`;
}

/** Whom a link was made for, while it and their session last. */
export async function viewerOfLink(
  context: Context,
  mediaId: string,
  pass: string,
): Promise<Caller | null> {
  const match = PASS.exec(pass);
  if (!match) return null;
  const [, sessionId, expires, signature] = match;
  const expected = sign(context, mediaId, sessionId, expires);
  if (!timingSafeEqual(Buffer.from(signature), Buffer.from(expected))) return null;
  if (Number(expires) < context.clock.now().getTime()) return null;

  const [viewer] = await context.db
    .select({ ...getTableColumns(users), sessionId: sessions.id })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.id, sessionId));
  return viewer ?? null;
}
