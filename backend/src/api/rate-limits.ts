import { API_PREFIX, MINUTE, routes } from '@delivery-ops/domain';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { RateLimits } from '../core/settings';

declare module 'fastify' {
  interface FastifyRequest {
    /** The sign-in that the request's token belongs to, also when that token has expired. */
    sessionId: string | null;
    wasRefused: boolean;
  }
}

/** The longest unheard is forgotten first, so made-up callers cannot fill the memory. */
const CALLERS_REMEMBERED = 20_000;
const AUTHORIZE_URL = API_PREFIX + routes.authorize.path;

/**
 * A request counts against its sign-in if it has one, and only otherwise against its address.
 * Refusals are counted apart, so that they use up nothing that others at that address need.
 */
export async function registerRateLimits(app: FastifyInstance, limits?: RateLimits): Promise<void> {
  app.decorateRequest('sessionId', null);
  app.decorateRequest('wasRefused', false);
  await app.register(rateLimit, {
    // After the access check, which finds out who is calling.
    hook: 'preParsing',
    cache: CALLERS_REMEMBERED,
    timeWindow: MINUTE,
    keyGenerator: (request) =>
      request.sessionId ??
      `${request.ip} ${request.wasRefused ? 'refused' : request.routeOptions.url}`,
    max: (request) => limits?.[limitOn(request)] ?? Infinity,
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
  });
}

function limitOn(request: FastifyRequest): keyof RateLimits {
  if (request.sessionId) return 'staff';
  const isStranger = request.wasRefused || request.routeOptions.url === AUTHORIZE_URL;
  return isStranger ? 'anonymous' : 'platform';
}

/** Counts a request unless it has been counted already, and rejects if it is one too many. */
export async function countRequest(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  await request.server.rateLimit().call(request.server, request, reply);
}
