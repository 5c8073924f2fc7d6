import type { z } from 'zod';

/** An event that the server sends. */
export type ServerEvent = { name: string; summary: string; payload: z.ZodType };

/** An event that a client sends, and the server acknowledges with `reply` or a refusal. */
export type ClientEvent = ServerEvent & { reply: z.ZodType; access?: 'public' };

export const serverEvent = <const Event extends ServerEvent>(event: Event) => event;
export const clientEvent = <const Event extends ClientEvent>(event: Event) => event;

export type Acknowledgement<Reply> =
  { ok: true; reply: Reply } | { ok: false; status: number; code: string; message: string };
