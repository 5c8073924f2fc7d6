import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import fastifyStatic from '@fastify/static';
import { MAX_REQUEST_MINUTES } from '@salterio/core/rules/requests';
import { MINUTE_MS } from '@salterio/core/time';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import { endConnectionsOnClose } from './connections';
import type { Config } from '../config';
import type { Log } from '../log';
import { asRefusal, notFound } from '../refusal';

export async function createFastify(config: Config, log: Log): Promise<FastifyInstance> {
  const fastify = Fastify({
    loggerInstance: log,
    trustProxy: config.TRUST_PROXY,
    requestTimeout: MAX_REQUEST_MINUTES * MINUTE_MS,
  });
  endConnectionsOnClose(fastify);
  fastify.setValidatorCompiler(validatorCompiler);
  fastify.setSerializerCompiler(serializerCompiler);

  fastify.setErrorHandler((error, request, reply) => {
    const { status, code, message, retryAfterSeconds } = asRefusal(error);
    if (status === 500) request.log.error({ err: error }, 'A request failed');
    if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
    return reply.status(status).type('application/json').send({ code, message });
  });
  fastify.setNotFoundHandler(() => Promise.reject(notFound()));

  // Sessions travel in a header and never in a cookie, so another origin gains nothing by calling.
  await fastify.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after'],
    maxAge: 86_400,
  });
  await fastify.register(helmet, {
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    contentSecurityPolicy: {
      directives: {
        // The QR decoder is WebAssembly, and the microphone's worklet comes from a blob.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'", 'blob:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        imgSrc: ["'self'", 'blob:', 'data:'],
        mediaSrc: ["'self'", 'blob:', 'data:'],
        // A church may serve its own network over plain HTTP.
        upgradeInsecureRequests: null,
      },
    },
  });
  await fastify.register(compress, { threshold: 8192, globalDecompression: false });
  await fastify.register(multipart);
  await fastify.register(fastifyStatic, { serve: false, preCompressed: true });
  return fastify;
}
