import { wallViewOf } from '@salterio/core/cast/wall-view';
import { castCalls } from '@salterio/core/contracts/cast';
import { CAST_GUESS_RATE, SCREEN_WAIT_MS } from '@salterio/core/rules/cast';
import { and, eq, sql, type SQL } from 'drizzle-orm';

import { followStage, listensToStage } from './follow';
import { announce, hasScreen, isLive } from './sessions';
import { type CastRow, castSessions } from './tables';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { PUBLIC_DIR } from '../../paths';
import { found } from '../../refusal';
import { createLimiter } from '../limits/limiter';
import { networkOf } from '../limits/network';

const PAGE_FILES = {
  '/cast': 'cast/index.html',
  '/cast/': 'cast/index.html',
  '/cast/screen.css': 'cast/screen.css',
  '/cast/screen.js': 'cast/screen.js',
};

/** What the church screen calls: long polling, since an old television may lack WebSocket. */
export function screenRoutes({ fastify, handle }: Api, context: Context) {
  const { cast, clock, db } = context;
  const guesses = createLimiter(context, 'cast-guesses', CAST_GUESS_RATE);
  const waiting = new Set<() => void>();
  let closing = false;

  fastify.addHook('preClose', async () => {
    closing = true;
    for (const wake of waiting) wake();
  });

  async function readLive(which: SQL) {
    const [row] = await db
      .select()
      .from(castSessions)
      .where(and(which, isLive(clock.now())));
    return found(row);
  }

  /** A screen's arrival is news for the remotes, and its staying is not. */
  async function markSeen(row: CastRow) {
    const arrived = !hasScreen(row, clock.now());
    const [seen] = await db
      .update(castSessions)
      .set({ screenSeenAt: clock.now(), seq: sql`${castSessions.seq} + ${Number(arrived)}` })
      .where(eq(castSessions.code, row.code))
      .returning({ seq: castSessions.seq });
    if (arrived) await announce(context, { ...row, ...seen });
  }

  function nextChange(token: string) {
    let wake = () => {};
    const happened = new Promise<void>((resolve) => (wake = resolve));
    const timer = setTimeout(wake, SCREEN_WAIT_MS);
    const stopListening = cast.listen(token, wake);
    waiting.add(wake);
    function forget() {
      clearTimeout(timer);
      stopListening();
      waiting.delete(wake);
    }
    return { happened, forget };
  }

  for (const [url, file] of Object.entries(PAGE_FILES)) {
    fastify.get(url, { config: { access: 'public' } }, (_, reply) =>
      reply.sendFile(file, PUBLIC_DIR),
    );
  }

  handle(castCalls.join, async ({ body, request }) => {
    // Counted first, so that guesses sent together cannot slip past the limit.
    await guesses.take(networkOf(request.ip));
    const { screenToken } = await readLive(eq(castSessions.code, body.code));
    await guesses.refund(networkOf(request.ip));
    return { token: screenToken };
  });

  handle(castCalls.watch, async ({ body: { token, after }, reply }) => {
    const read = () => readLive(eq(castSessions.screenToken, token));
    // Listening comes before reading, so that no change falls between the two.
    const change = nextChange(token);
    try {
      const row = await read();
      await markSeen(row);
      // Mends what Stage's own call cannot: an edited song, or a process that died in between.
      if (listensToStage(row)) await followStage(context, row.code);
      if (row.seq === after && !closing) await change.happened;
      const view = wallViewOf(await read());
      // A connection that stayed open would hold up the shutdown.
      if (closing) reply.header('connection', 'close');
      return view;
    } finally {
      change.forget();
    }
  });
}
