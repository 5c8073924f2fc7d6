import type { Acknowledgement, ClientEvent, ServerEvent } from '@salterio/core/contracts/socket';
import { io, type Socket } from 'socket.io-client';
import type { z } from 'zod';
import { create } from 'zustand';

import { ApiError, noAnswer } from './api-error';
import { connectionActions } from './connection';
import { services } from './services';
import { sessionActions } from './session';

const ACK_TIMEOUT_MS = 8000;
const RETRY_MS = 2000;

const useStore = create(() => ({ connected: false }));
export const useSocketConnected = () => useStore((state) => state.connected);
export const onSocketLost = (listener: () => void) =>
  useStore.subscribe((now, before) => before.connected && !now.connected && listener());

let shared: Socket | undefined;
let holders = 0;

function openSocket(): Socket {
  const socket = io(services().serverUrl, {
    transports: ['websocket'],
    autoConnect: false,
    timeout: ACK_TIMEOUT_MS,
    reconnectionDelay: 500,
    reconnectionDelayMax: RETRY_MS,
    auth: (send) => send({ token: sessionActions.token() }),
  });
  const reopen = () => holders > 0 && socket.disconnect().connect();

  socket.on('connect', () => {
    useStore.setState({ connected: true });
    connectionActions.report(true);
  });
  socket.on('disconnect', () => useStore.setState({ connected: false }));
  // Socket.IO gives up when it is the server that refuses or ends a connection.
  for (const ending of ['disconnect', 'connect_error']) {
    socket.on(ending, () => {
      if (holders > 0 && !socket.active) setTimeout(() => socket.active || reopen(), RETRY_MS);
    });
  }
  sessionActions.onTokenChange(reopen);
  connectionActions.onChange((offline) => offline || socket.connected || reopen());
  return socket;
}

const appSocket = () => (shared ??= openSocket());

/**
 * Keeps the app's one socket connected until the returned function is called. `onConnect` runs at
 * every connection, which is when rooms must be joined again.
 */
export function holdSocket(onConnect: () => void = () => {}): () => void {
  const socket = appSocket();
  holders++;
  socket.on('connect', onConnect);
  if (socket.connected) onConnect();
  else if (!socket.active) socket.connect();
  return () => {
    socket.off('connect', onConnect);
    if (--holders === 0) socket.disconnect();
  };
}

export function onSocketEvent<Event extends ServerEvent>(
  event: Event,
  listener: (payload: z.output<Event['payload']>) => void,
): () => void {
  appSocket().on<string>(event.name, listener);
  return () => void appSocket().off<string>(event.name, listener);
}

/** Fails at once while disconnected: Socket.IO would replay the event later, out of date. */
export async function sendSocketEvent<Event extends ClientEvent>(
  event: Event,
  payload: z.input<Event['payload']>,
): Promise<z.output<Event['reply']>> {
  const socket = appSocket();
  if (!socket.connected) throw noAnswer();
  const result: Acknowledgement<z.output<Event['reply']>> = await socket
    .timeout(ACK_TIMEOUT_MS)
    .emitWithAck(event.name, payload)
    .catch(() => Promise.reject(noAnswer()));
  if (!result.ok) throw new ApiError(result.status, result.code, result.message);
  return result.reply;
}
