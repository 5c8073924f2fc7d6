import { fillPath } from '@salterio/core/contracts/endpoint';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import type { UserValues } from './people';
import type { TestServer, TestUser } from './server';

export type Scene = { server: TestServer; owner: TestUser; other: TestUser };

export type RouteRequest = {
  params?: Record<string, string | number>;
  query?: object;
  /** JSON or FormData. A function makes a fresh one for each caller. */
  body?: unknown;
  /** Text of the owner's that nobody else's answer may hold. */
  secret?: string;
};

/** One request, sent signed out, then by another user, then by its owner. */
export type RouteCase = {
  /** Creates what belongs to `owner`, and returns a request about it. */
  arrange?: (scene: Scene) => RouteRequest | Promise<RouteRequest>;
  /** The status without a session: 401 unless given. */
  signedOut?: number;
  /** The status for an unrelated user. */
  other: number;
  /** The status for the owner, which shows that the request itself is sound: 200 unless given. */
  owner?: number;
  ownerIs?: UserValues;
  /** The other user's request is meant to alter a row that names the owner, such as a counter. */
  altersOwner?: boolean;
};

/** Cases by route, written as `DELETE /posts/:id`. */
export type RouteTable = Record<string, RouteCase>;

export const OPEN_TO_ALL = { signedOut: 200, other: 200 };

type TopicFile = {
  routes: RouteTable;
  /** The tables that may still hold rows when every user is gone, each with its reason. */
  lastingTables?: Record<string, string>;
};

/** Joins every file of `test/server/access`. */
export async function loadAccessTable() {
  const folder = new URL('../server/access/', import.meta.url);
  const topics: TopicFile[] = await Promise.all(
    (await readdir(folder)).map((name) => import(fileURLToPath(new URL(name, folder)))),
  );
  return {
    cases: topics.flatMap(({ routes }) => Object.entries(routes)),
    lastingTables: topics.flatMap(({ lastingTables = {} }) => Object.keys(lastingTables)),
  };
}

/** Every route that the server has, without the HEAD that Fastify adds beside each GET. */
export const routeNames = (server: TestServer) =>
  server.routes
    .flatMap(({ method, url }) => [method].flat().map((name) => `${name} ${url}`))
    .filter((route) => !route.startsWith('HEAD '));

export async function arrangeCase(server: TestServer, route: string, routeCase: RouteCase) {
  const owner = await server.signUp({ displayName: `Líder ${randomUUID()}`, ...routeCase.ownerIs });
  const other = await server.signUp();
  const request = (await routeCase.arrange?.({ server, owner, other })) ?? {};
  const { params = {}, query, body = {}, secret } = request;
  const [method, path] = route.split(' ');

  const sendAs = async ({ http }: Pick<TestUser, 'http'>) =>
    http.request<string>({
      method,
      url: fillPath(path, params).replace('*', String(params['*'] ?? '')),
      params: query,
      ...(method !== 'GET' && { data: typeof body === 'function' ? await body() : body }),
      responseType: 'text',
      maxRedirects: 0,
    });

  return { owner, other, secret, sendAs };
}
