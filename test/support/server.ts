import { startServer } from '@salterio/server/app';
import { readConfig, type Environment } from '@salterio/server/config';
import type { Feature } from '@salterio/server/context';
import { FEATURES } from '@salterio/server/features';
import { realServices, type Services } from '@salterio/server/services';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { connectSocket, createClient, type TestSocket } from './client';
import { createScratchDatabase } from './database';
import { insertUser, type UserValues } from './people';
import { createMovableClock } from '../fakes/clock';
import { createOutbox } from '../fakes/mailer';

type Options = {
  /** Loads `content/`, as a real start does. */
  content?: boolean;
  services?: Partial<Services>;
  env?: Environment;
  extraFeatures?: Feature[];
};

/** Settings for a server with a database and a media folder of its own. */
export async function createScratchSettings() {
  const database = await createScratchDatabase();
  const env = {
    DATABASE_URL: database.url,
    MEDIA_DIR: await mkdtemp(join(tmpdir(), 'salterio-media-')),
    SMTP_URL: 'smtp://mail.invalid',
    SECRET: 'a secret that only the tests ever use',
    PUBLIC_URL: 'http://localhost',
    PORT: '0',
    LOG_LEVEL: 'error',
  };
  const remove = () => Promise.all([database.drop(), rm(env.MEDIA_DIR, { recursive: true })]);
  return { env, remove };
}

/** The real server on a free port, with a movable clock and a mailer that keeps its mail. */
export async function startTestServer(options: Options = {}) {
  const scratch = await createScratchSettings();
  const config = readConfig({ ...scratch.env, ...options.env });
  const clock = createMovableClock();
  const mailer = createOutbox();
  const features = [...FEATURES, ...(options.extraFeatures ?? [])].map((feature) =>
    options.content ? feature : { ...feature, loadContent: undefined },
  );
  const launch = (PORT: number) =>
    startServer(
      { ...config, PORT },
      { ...realServices(config), clock, mailer, ...options.services },
      features,
    );

  let running = await launch(0);
  const url = `http://127.0.0.1:${running.port}`;
  config.PUBLIC_URL = running.context.config.PUBLIC_URL = url;
  const sockets: TestSocket[] = [];

  const clientFor = (token?: string) => ({
    ...createClient(url, token),
    async connect(to = url) {
      const connection = await connectSocket(to, token);
      sockets.push(connection);
      return connection;
    },
  });

  return {
    url,
    clock,
    mailer,
    routes: running.routes,
    get context() {
      return running.context;
    },
    get db() {
      return running.context.db;
    },
    clientFor,
    anonymous: clientFor(),
    async signUp(values?: UserValues) {
      const { user, token } = await insertUser(running.context.db, values);
      return { user, token, ...clientFor(token) };
    },
    /** Stops the server, runs `whileDown`, and starts it again on the same port and data. */
    async restart(whileDown?: () => Promise<unknown>) {
      await running.stop();
      try {
        await whileDown?.();
      } finally {
        running = await launch(running.port);
      }
    },
    /** A second server on the same database. Stop it before this one. */
    async startSibling() {
      const sibling = await launch(0);
      return { ...sibling, url: `http://127.0.0.1:${sibling.port}` };
    },
    async stop() {
      for (const { socket } of sockets) socket.close();
      await running.stop();
      await scratch.remove();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer['signUp']>>;
