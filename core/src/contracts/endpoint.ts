import type { z } from 'zod';

/** One HTTP call, described once for the server that answers it and the app that makes it. */
export type Endpoint = {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: `/${string}`;
  summary: string;
  /** A session is needed unless this says otherwise. */
  access?: 'public' | 'moderator';
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  response: z.ZodType;
};

export const endpoint = <const Call extends Endpoint>(call: Call) => call;

type Part = 'params' | 'query' | 'body';

/** What a caller passes. */
export type CallInput<Call extends Endpoint> = {
  [Name in Part & keyof Call]: z.input<Call[Name]>;
};

/** What a handler receives, once validated. */
export type ParsedInput<Call extends Endpoint> = {
  [Name in Part & keyof Call]: z.output<Call[Name]>;
};

export type CallOutput<Call extends Endpoint> = z.output<Call['response']>;

/** `/songs/:id` with `{ id: 'a b' }` gives `/songs/a%20b`. */
export function fillPath(path: string, params: unknown): string {
  const values = params as Record<string, string | number>;
  return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(values[name]));
}
