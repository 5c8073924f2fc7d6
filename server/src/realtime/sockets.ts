import type { Acknowledgement, ClientEvent, ServerEvent } from '@salterio/core/contracts/socket';
import {
  MAX_EVENT_BYTES,
  MAX_EVENTS_PER_SECOND,
  PING_INTERVAL_MS,
  PING_TIMEOUT_MS,
} from '@salterio/core/rules/realtime';
import type { Server as HttpServer } from 'node:http';
import type pg from 'pg';
import { Server, type DefaultEventsMap, type Socket } from 'socket.io';
import { z } from 'zod';

import { postgresAdapter } from './adapter';
import { sessionRoom, userRoom } from './rooms';
import type { Context } from '../context';
import { findCaller, type Caller } from '../features/accounts/sessions';
import { createLocalLimiter } from '../features/limits/limiter';
import type { CallerOf } from '../http/api';
import type { Log } from '../log';
import { asRefusal, Refusal, signInRequired } from '../refusal';

type Events = DefaultEventsMap;
/** The rest of an account may change while its socket is open, so a handler reads that anew. */
type Identity = Pick<Caller, 'id' | 'sessionId'>;
type SocketData = { user: Identity | null };
export type Io = Server<Events, Events, Events, SocketData>;
export type ClientSocket = Socket<Events, Events, Events, SocketData>;

type Handler<Event extends ClientEvent> = (input: {
  payload: z.output<Event['payload']>;
  user: CallerOf<Event, Identity>;
  socket: ClientSocket;
}) => Promise<z.output<Event['reply']>>;

export type Sockets = {
  handle: <Event extends ClientEvent>(event: Event, handler: Handler<Event>) => void;
};

/** Sends an event to a socket, or to rooms on every server process. */
export function emitEvent<Event extends ServerEvent>(
  audience: { emit: (name: string, payload: unknown) => unknown },
  event: Event,
  payload: z.output<Event['payload']>,
): void {
  audience.emit(event.name, payload);
}

/** Unlike disconnecting, this makes a client come back, join its rooms and read everything anew. */
const dropTransport = (socket: ClientSocket) => void socket.conn.close(true);

export function createIo(http: HttpServer, pool: pg.Pool, log: Log): Io {
  const io: Io = new Server(http, {
    // Without long polling, several processes need no sticky sessions.
    transports: ['websocket'],
    pingInterval: PING_INTERVAL_MS,
    pingTimeout: PING_TIMEOUT_MS,
    maxHttpBufferSize: MAX_EVENT_BYTES,
    adapter: postgresAdapter(pool, log, () => io.sockets.sockets.forEach(dropTransport)),
  });
  return io;
}

export function createSockets(context: Context): Sockets {
  const { io, log } = context;
  const limiter = createLocalLimiter({ points: MAX_EVENTS_PER_SECOND, seconds: 1 });
  const answers = new Map<string, (socket: ClientSocket, sent: unknown) => Promise<unknown>>();

  function refusalOf(error: unknown) {
    const { status, code, message } = asRefusal(error);
    if (status === 500) log.error({ err: error }, 'A socket event failed');
    return { ok: false, status, code, message } as const;
  }

  io.use(async (socket, next) => {
    const { token } = socket.handshake.auth;
    try {
      socket.data.user = typeof token === 'string' ? await findCaller(context, token) : null;
      next();
    } catch (error) {
      // A client never retries a refused connection, and PostgreSQL may be back in a moment.
      log.warn({ err: error }, 'Could not check the session of a socket');
      dropTransport(socket);
    }
  });

  io.on('connection', (socket) => {
    const { user } = socket.data;
    if (user) void socket.join([userRoom(user.id), sessionRoom(user.sessionId)]);
    for (const [name, answer] of answers) {
      socket.on(name, async (sent: unknown, acknowledge: unknown) => {
        const result: Acknowledgement<unknown> = await answer(socket, sent).then(
          (reply) => ({ ok: true, reply }) as const,
          refusalOf,
        );
        if (typeof acknowledge === 'function') acknowledge(result);
      });
    }
  });

  return {
    handle(event, handler) {
      answers.set(event.name, async (socket, sent) => {
        await limiter.take(socket.id);
        const { user } = socket.data;
        if (!user && event.access !== 'public') throw signInRequired();
        const parsed = event.payload.safeParse(sent);
        if (!parsed.success) throw new Refusal(400, 'invalid', z.prettifyError(parsed.error));
        return handler({ payload: parsed.data, user, socket } as never);
      });
    },
  };
}
