import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyBaseLogger, FastifyRequest } from 'fastify';
import { pino } from 'pino';

import type { Config } from './config';

export type Log = FastifyBaseLogger;

/** A failed query's own message lists its parameters, which are users' data. */
export const withoutParameters = (error: unknown) =>
  error instanceof DrizzleQueryError ? error.cause : error;

/** A mail server's refusal quotes the recipient. */
const withoutEmails = (text: unknown) =>
  typeof text === 'string' ? text.replace(/[^\s<(/]{1,64}@[\w-]+\.[\w.-]+/g, '…@…') : text;

export function createLog(config: Config): Log {
  return pino({
    level: config.LOG_LEVEL,
    serializers: {
      // The route's pattern stands for the address, which may hold a token or a code.
      req: (request: FastifyRequest) => ({
        method: request.method,
        route: request.routeOptions.url,
      }),
      err: (error: unknown) => {
        const { name, message, code, stack } = Object(withoutParameters(error));
        return { name, message: withoutEmails(message), code, stack: withoutEmails(stack) };
      },
    },
  });
}
