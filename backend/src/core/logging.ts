import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyServerOptions } from 'fastify';
import type { Settings } from './settings';

/** Queries and SQL parameters hold sign-in codes and people's details, so neither is logged. */
export function loggerOptions({ logLevel }: Settings): FastifyServerOptions['logger'] {
  return {
    level: logLevel,
    serializers: {
      req: ({ method, url, ip }) => ({ method, url: url.split('?')[0], remoteAddress: ip }),
      err(error: Error) {
        const isQuery = error instanceof DrizzleQueryError;
        const { name, message, stack = '' } = (isQuery && error.cause) || error;
        return { type: name, message, stack, query: isQuery ? error.query : undefined };
      },
    },
  };
}
