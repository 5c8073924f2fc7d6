import { OK } from '@salterio/core/contracts/common';
import { healthCall } from '@salterio/core/contracts/health';

import type { Feature } from '../context';
import { isAnswering } from '../db/connect';
import { WEB_BUILD_DIR } from '../paths';
import { Refusal } from '../refusal';

const PUBLIC = { config: { access: 'public' } } as const;
const HASHED_FILE = /^(_expo|assets)\//;
const OTHER_FILE = /^[\w/-]+\.(js|json|ico|png|wasm)$/;

/** The health check, and the web build under `/app`. */
export const siteFeature: Feature = {
  routes({ fastify, handle }, { pool }) {
    handle(healthCall, async () => {
      if (await isAnswering(pool)) return OK;
      throw new Refusal(503, 'server-error', 'PostgreSQL does not answer');
    });

    fastify.get('/', PUBLIC, (_, reply) => reply.redirect('/app/'));
    fastify.get('/app', PUBLIC, (_, reply) => reply.redirect('/app/'));
    fastify.get<{ Params: { '*': string } }>('/app/*', PUBLIC, ({ params }, reply) => {
      const path = params['*'];
      return HASHED_FILE.test(path)
        ? reply.sendFile(path, WEB_BUILD_DIR, { immutable: true, maxAge: '1y' })
        : reply.sendFile(OTHER_FILE.test(path) ? path : 'index.html', WEB_BUILD_DIR);
    });
  },
};
