import {
  can,
  LIVE_TOKEN_PREFIX,
  roleForbids,
  routes,
  statusOfError,
  type Access,
  type RouteSpec,
} from '@delivery-ops/domain';
import type { FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';
import { enforce, Refusal } from '../core/errors';
import type { Context } from '../kernel/context';
import type { Actor } from '../kernel/write';
import { authenticatePlatform } from '../services/platform-keys/keys';
import { actorOf, findSession } from '../services/sign-in/sessions';
import { countRequest } from './rate-limits';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on routes that need a staff permission. */
    actor: Actor | null;
  }
}

/** Empty when the request has none. */
export function bearerOf({ headers }: FastifyRequest): string {
  const inHeader = /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
  const protocols = headers['sec-websocket-protocol']?.split(/, */);
  const inProtocol = protocols?.find((protocol) => protocol.startsWith(LIVE_TOKEN_PREFIX));
  return inHeader ?? inProtocol?.slice(LIVE_TOKEN_PREFIX.length) ?? '';
}

/** The options that keep a route to those who may call it, and within their rate limits. */
export function guardOf(context: Context, route: RouteSpec): RouteShorthandOptions {
  const { access } = route;
  if (access !== 'open') {
    return {
      errorHandler,
      onRequest: (request) => checkAccess(context, access, request),
    };
  }
  // The other open routes check a secret of their own, and a right one is never held to its address.
  return route === routes.authorize ? {} : { errorHandler, config: { rateLimit: false } };
}

/** Runs before the body is read, so a caller without permission learns nothing else. */
async function checkAccess(
  context: Context,
  access: Exclude<Access, 'open'>,
  request: FastifyRequest,
): Promise<void> {
  if (access === 'platform') return authenticatePlatform(context, bearerOf(request));
  const session = await findSession(context, bearerOf(request));
  request.sessionId = session?.sessionId ?? null;
  request.actor = actorOf(context, session);
  if (!can(request.actor.staff.role, access)) enforce(roleForbids);
}

/** Passes the error on to the server's handler, or a 429 in place of one refusal too many. */
function errorHandler(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  if (!(error instanceof Refusal) || statusOfError[error.code] >= 500) throw error;
  if (error.code === 'unauthenticated') reply.header('www-authenticate', 'Bearer');
  request.wasRefused = true;
  countRequest(request, reply).then(
    () => reply.send(error),
    (tooMany: unknown) => reply.send(tooMany),
  );
}
