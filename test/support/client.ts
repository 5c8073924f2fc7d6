import {
  fillPath,
  type CallInput,
  type CallOutput,
  type Endpoint,
} from '@salterio/core/contracts/endpoint';
import type { Acknowledgement, ClientEvent, ServerEvent } from '@salterio/core/contracts/socket';
import axios from 'axios';
import { io } from 'socket.io-client';
import type { z } from 'zod';

/** Match one with `rejects.toMatchObject({ status, code })`. */
const refused = (status: number, { code, message }: { code: string; message: string }) =>
  Object.assign(new Error(`${status} ${code}: ${message}`), { status, code });

export async function connectSocket(url: string, token?: string) {
  const socket = io(url, { transports: ['websocket'], auth: { token }, forceNew: true });
  await new Promise<void>((resolve, reject) =>
    socket.once('connect', resolve).once('connect_error', reject),
  );
  return {
    socket,
    async send<Event extends ClientEvent>(event: Event, payload: z.input<Event['payload']>) {
      const result: Acknowledgement<z.output<Event['reply']>> = await socket.emitWithAck(
        event.name,
        payload,
      );
      if (!result.ok) throw refused(result.status, result);
      return result.reply;
    },
    next: <Event extends ServerEvent>(event: Event) =>
      new Promise<z.output<Event['payload']>>((resolve) =>
        socket.once<string>(event.name, resolve),
      ),
    /** A list that grows with every such event from now on. */
    collect<Event extends ServerEvent>(event: Event) {
      const heard: z.output<Event['payload']>[] = [];
      socket.on<string>(event.name, (payload) => heard.push(payload));
      return heard;
    },
  };
}
export type TestSocket = Awaited<ReturnType<typeof connectSocket>>;

/** Calls the server over real HTTP, as the holder of `token`. */
export function createClient(url: string, token?: string) {
  const http = axios.create({
    baseURL: url,
    proxy: false,
    validateStatus: null,
    headers: token ? { authorization: `Bearer ${token}` } : {},
  });

  async function call<Call extends Endpoint>(endpoint: Call, input?: CallInput<Call>) {
    const { params, query, body } = (input ?? {}) as Record<string, unknown>;
    const { status, data } = await http.request({
      method: endpoint.method,
      url: fillPath(endpoint.path, params),
      params: query,
      data: body ?? (endpoint.method === 'GET' ? undefined : {}),
    });
    if (status >= 400) throw refused(status, data);
    return endpoint.response.parse(data) as CallOutput<Call>;
  }

  return { http, call };
}
