import type { FastifyInstance, RouteOptions } from 'fastify';
import type { AddressInfo } from 'node:net';

import type { Config } from './config';
import type { Context, Feature } from './context';
import { openDatabase } from './db/connect';
import { migrateDatabase } from './db/migrate';
import { createApi } from './http/api';
import { createFastify } from './http/fastify';
import { runJobs } from './job-runner';
import { createLog } from './log';
import { createIo, createSockets } from './realtime/sockets';
import type { Services } from './services';
import { blame } from './setup-error';

export type RunningServer = {
  context: Context;
  fastify: FastifyInstance;
  routes: RouteOptions[];
  port: number;
  stop: () => Promise<void>;
};

export async function startServer(
  config: Config,
  services: Services,
  features: readonly Feature[],
): Promise<RunningServer> {
  const log = createLog(config);
  await services.media.withScratch(async () => {}).catch(blame('MEDIA_DIR'));
  const { db, pool } = await openDatabase(config.DATABASE_URL, (error) =>
    log.warn({ err: error }, 'Lost a connection to PostgreSQL'),
  );
  await migrateDatabase(pool, async () => {
    for (const feature of features) await feature.loadContent?.(db);
  });

  const fastify = await createFastify(config, log);
  const io = createIo(fastify.server, pool, log);
  const cleanUps: (() => unknown)[] = [];
  const onStop = (cleanUp: () => unknown) => void cleanUps.push(cleanUp);
  const context: Context = { ...services, config, db, pool, log, io, features, onStop };

  const routes: RouteOptions[] = [];
  fastify.addHook('onRoute', (route) => void routes.push(route));
  const api = createApi(fastify, context);
  const sockets = createSockets(context);
  for (const feature of features) {
    feature.routes?.(api, context);
    feature.sockets?.(sockets, context);
  }

  // Dropping the transports, unlike disconnecting, makes clients look for another process.
  fastify.addHook('preClose', async () => void io.engine.close());
  await fastify.listen({ host: config.HOST, port: config.PORT }).catch(blame('HOST and PORT'));
  const jobs = runJobs(context);

  async function stop() {
    const jobsStopped = jobs.stop();
    await fastify.close();
    await Promise.all([jobsStopped, ...cleanUps.map((cleanUp) => cleanUp())]);
    await io.sockets.adapter.close();
    await pool.end();
  }

  return { context, fastify, routes, port: (fastify.server.address() as AddressInfo).port, stop };
}
