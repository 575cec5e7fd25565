import { DrizzleQueryError } from 'drizzle-orm';
import {
  LogController,
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
} from 'fastify';
import type { Settings } from './settings';
import { errorOf } from './thrown';

const LOGGED_QUERY_LENGTH = 1000;

/** One line a request, when it ends, where Fastify would write two. */
export class RequestLog extends LogController {
  override incomingRequest(): void {
    // `requestCompleted` says it all.
  }

  override requestCompleted(
    err: Error | null | undefined,
    req: FastifyRequest,
    res: FastifyReply,
  ): void {
    const line = { req, res, responseTime: res.elapsedTime };
    if (err) res.log.error({ ...line, err }, 'Request broke off');
    else res.log.info(line, 'Request answered');
  }
}

/** Queries and SQL parameters hold sign-in codes and people's details, so neither is logged. */
export function loggerOptions({ logLevel }: Settings): FastifyServerOptions['logger'] {
  return {
    level: logLevel,
    serializers: {
      req: ({ method, url, ip }) => ({ method, url: url.split('?')[0], remoteAddress: ip }),
      err(thrown: unknown) {
        const { name, code, message, stack = '' } = errorOf(thrown);
        const query = thrown instanceof DrizzleQueryError ? thrown.query : undefined;
        return { type: name, code, message, stack, query: query?.slice(0, LOGGED_QUERY_LENGTH) };
      },
    },
  };
}
