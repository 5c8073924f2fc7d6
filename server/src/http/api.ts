import type { Endpoint, ParsedInput } from '@salterio/core/contracts/endpoint';
import { WRITE_RATE } from '@salterio/core/rules/accounts';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';
import type { z } from 'zod';

import type { Context } from '../context';
import { findCaller, type Caller } from '../features/accounts/sessions';
import { createLocalLimiter } from '../features/limits/limiter';
import { refuseSuspended } from '../features/moderation/standing';
import { forbidden, signInRequired } from '../refusal';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Endpoint['access'];
  }
  interface FastifyRequest {
    user: Caller | null;
  }
}

export type CallerOf<Call, User = Caller> = Call extends { access: 'public' } ? User | null : User;

type Handler<Call extends Endpoint> = (
  input: ParsedInput<Call> & { user: CallerOf<Call>; request: FastifyRequest; reply: FastifyReply },
) => Promise<z.output<Call['response']>>;

export type Api = {
  /** Answers one of core's endpoints. */
  handle: <Call extends Endpoint>(
    call: Call,
    handler: Handler<Call>,
    options?: Pick<RouteShorthandOptions, 'bodyLimit'>,
  ) => void;
  /** For answers that are not JSON. These too need a session unless `config.access` is public. */
  fastify: FastifyInstance;
};

export function createApi(fastify: FastifyInstance, context: Context): Api {
  const writes = createLocalLimiter(WRITE_RATE);
  fastify.decorateRequest('user', null);
  fastify.addHook('onRequest', async (request) => {
    const token = request.headers.authorization?.replace(/^Bearer /i, '');
    request.user = token ? await findCaller(context, token) : null;
    const { access } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;
    if (!request.user) throw signInRequired();
    if (access === 'moderator') {
      if (request.user.role !== 'moderator') throw forbidden();
      refuseSuspended(request.user);
    }
    if (request.method !== 'GET')
      await writes.take(`${request.user.id} ${request.routeOptions.url}`);
  });

  return {
    fastify,
    handle(call, handler, options) {
      fastify.route({
        ...options,
        method: call.method,
        url: call.path,
        config: { access: call.access },
        schema: {
          summary: call.summary,
          ...(call.params && { params: call.params }),
          ...(call.query && { querystring: call.query }),
          ...(call.body && { body: call.body }),
          response: { '2xx': call.response },
        },
        handler(request, reply) {
          const { params, query, body, user } = request;
          // The schemas and the hook above have checked what the handler's type promises.
          return handler({ params, query, body, user, request, reply } as never);
        },
      });
    },
  };
}
